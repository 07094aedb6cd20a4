import type { Walk } from '../visitor';

const AFTERNOON = new Date('2027-01-07T14:30:00+01:00');
const NIGHT = new Date('2027-01-07T23:30:00+01:00');
const TWO_DAYS_LATER = new Date('2027-01-09T14:30:00+01:00');

const STATES: Record<string, Record<string, string>> = {
  widened: { position: 'fiveKm' },
  none: { position: 'nothingNear' },
  approximate: { position: 'approximate' },
  old: { position: 'old' },
  denied: { permission: 'denied' },
  'switched-off': { permission: 'switchedOff' },
  offline: { network: 'offline' },
  searching: { network: 'slow' },
  locating: { position: 'noFix' },
};

export const finderWalk: Walk = async ({ page, open, tap, shoot, t }) => {
  async function openFinder(query: Record<string, string> = {}): Promise<void> {
    await open({ query });
    await tap(t('common.findAed'));
  }
  const scrollTo = (name: string): Promise<void> =>
    page
      .getByRole('button', { name })
      .last()
      .evaluate((button) => button.scrollIntoView({ block: 'end' }));

  await page.clock.setSystemTime(NIGHT);
  await openFinder({ position: 'nextStreet' });
  await page.getByText(t('finder.surer')).waitFor();
  await shoot('finder-night');

  await page.clock.setSystemTime(AFTERNOON);
  for (const [name, query] of Object.entries(STATES)) {
    await openFinder(query);
    await shoot(`finder-${name}`);
  }
  await page.getByText(t('finder.noFixTitle')).waitFor();
  await shoot('finder-no-fix');

  await open();
  await tap(t('common.emergency'));
  await tap(t('emergency.cardiacArrest'));
  await tap(t('cpr.start'));
  await tap(t('common.findAed'));
  await shoot('finder-beat');

  const launch = page.waitForRequest(/\?text=/);
  await openFinder();
  await shoot('finder');
  await scrollTo(t('finder.keepArea'));
  await shoot('finder-map');
  await page.getByText('Licence Ouverte').scrollIntoViewIfNeeded();
  await shoot('finder-list');
  await tap('École élémentaire');
  await shoot('finder-device');
  await tap(t('common.close'));
  await tap(t('finder.keepArea'));
  await tap(new RegExp(`^${t('finder.home')}`));
  await shoot('finder-keep');
  await tap(t('finder.keepArea'));
  await page.getByText(t('finder.keptStatus')).waitFor();
  await shoot('finder-areas');

  // Unlike `open`, going to an address keeps what is stored.
  await page.clock.setSystemTime(TWO_DAYS_LATER);
  await page.goto(`${(await launch).url()}&network=offline`);
  await tap(t('common.findAed'));
  await shoot('finder-stored');
  await page.clock.setSystemTime(new Date());
};
