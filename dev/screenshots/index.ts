import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { LANGUAGES } from '@/src/i18n/language';
import { createTranslator } from '@/src/i18n/translator';
import { launchChromium } from './chromium';
import { createVisitor } from './visitor';
import { cprWalk } from './walks/cpr';
import { emergencyWalk } from './walks/emergency';
import { finderWalk } from './walks/finder';
import { learningWalk } from './walks/learning';
import { profileWalk } from './walks/profile';
import { shopWalk } from './walks/shop';
import { trainingWalk } from './walks/training';

const WALKS = {
  learning: learningWalk,
  emergency: emergencyWalk,
  cpr: cprWalk,
  finder: finderWalk,
  shop: shopWalk,
  training: trainingWalk,
  profile: profileWalk,
};

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: 'string', default: 'http://localhost:8081' },
      device: { type: 'string', default: 'phone' },
      language: { type: 'string', default: 'fr' },
      text: { type: 'string', default: '1' },
    },
  });
  const { viewport, insets } =
    DEVICES[v.parse(v.picklist(['small', 'phone', 'tablet']), values.device)];
  const translator = createTranslator(v.parse(v.picklist(LANGUAGES), values.language));
  const folder = `screenshots/${values.device}-${values.language}-${values.text}`;

  const browser = await launchChromium();
  try {
    for (const [name, walk] of Object.entries(WALKS)) {
      if (positionals.length > 0 && !positionals.includes(name)) continue;
      const page = await browser.newPage({
        viewport,
        deviceScaleFactor: 2,
        locale: translator.locale,
        timezoneId: 'Europe/Paris',
      });
      page.on('pageerror', (error) => console.error(error));
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await walk(createVisitor(page, translator, { ...values, folder }));
      await page.close();
    }
    console.log(`Saved in ${folder}`);
  } finally {
    await browser.close();
  }
}

void main();
