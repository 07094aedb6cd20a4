import type { Page } from 'playwright-core';
import type { Translator } from '@/src/i18n/translator';
import { finishOnboarding, FRESH_PROGRESS, type Progress } from '@/src/progress/progress';
import { PROGRESS_KEY } from '@/src/progress/storedProgress';

/** Long enough for an animation to end, and for two taps not to count as a double tap. */
const SETTLE_MS = 450;

type Role = Parameters<Page['getByRole']>[0];

/** Someone who uses the preview, finding things by role and name. */
export interface Visitor extends Translator {
  page: Page;
  /** Starts the app with nothing stored but `progress`. `query` goes into the address. */
  open: (options?: { progress?: Progress; query?: Record<string, string> }) => Promise<void>;
  tap: (name: string | RegExp, role?: Role) => Promise<void>;
  shoot: (name: string) => Promise<void>;
}

export type Walk = (visitor: Visitor) => Promise<void>;

export function createVisitor(
  page: Page,
  translator: Translator,
  settings: { url: string; text: string; folder: string },
): Visitor {
  return {
    ...translator,
    page,
    async open({ progress = finishOnboarding(FRESH_PROGRESS), query } = {}) {
      const localStorage = [{ name: PROGRESS_KEY, value: JSON.stringify(progress) }];
      await page.goto('about:blank');
      await page
        .context()
        .setStorageState({ cookies: [], origins: [{ origin: settings.url, localStorage }] });
      await page.goto(
        `${settings.url}/?${new URLSearchParams({ text: settings.text, ...query })}`,
        { timeout: 180_000 },
      );
      await page.getByRole('heading').first().waitFor();
    },
    async tap(name, role = 'button') {
      await page.getByRole(role, { name }).last().click();
      await page.waitForTimeout(SETTLE_MS);
    },
    async shoot(name) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${settings.folder}/${name}.png` });
    },
  };
}
