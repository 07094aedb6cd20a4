import type { Walk } from '../visitor';

export const cprWalk: Walk = async ({ page, open, tap, shoot, t }) => {
  await open();
  await tap(t('common.emergency'));
  await tap(t('emergency.cardiacArrest'));
  await shoot('cpr-briefing');
  await tap(t('cpr.start'));
  await page.getByText('7', { exact: true }).waitFor();
  await shoot('cpr-running');
  await tap(t('cpr.baby'), 'radio');
  await page.getByText(t('cpr.breaths')).waitFor();
  await shoot('cpr-breaths');
  await tap(t('cpr.adult'), 'radio');
  await tap(t('cpr.aedHere'));
  await shoot('cpr-defibrillator');
  await tap(t('cpr.pause'));
  await shoot('cpr-paused');
  await tap(t('cpr.aedNotHere'));
  await tap(t('cpr.stop'));
  await shoot('cpr-stopped');
};
