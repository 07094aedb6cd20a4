import { BEAT_MS } from '@/src/cpr/rhythm';
import { GUIDES } from '@/src/guides/guides';
import { PRACTICE_MS } from '@/src/trainer/rate';
import { answerAll, learnerProgress } from '../learner';
import type { Walk } from '../visitor';

export const trainingWalk: Walk = async (visitor) => {
  const { page, open, tap, shoot, t, localize } = visitor;
  await open({ progress: learnerProgress() });
  await tap(t('home.seeAll'));
  await shoot('review-list');
  await tap(localize(GUIDES['cpr-adult'].title));
  for (const { caption } of GUIDES['cpr-adult'].keySteps) await tap(localize(caption), 'checkbox');
  await shoot('review-order');
  await tap(t('common.next'));
  await answerAll(visitor, GUIDES['cpr-adult'], 3);
  await shoot('review-result');

  await tap(t('common.close'));
  await tap(t('trainer.invitation'));
  await shoot('trainer-ready');
  const pad = page.getByRole('button', { name: t('trainer.pad') });
  const startedAt = Date.now();
  for (let beat = 1; beat * BEAT_MS < PRACTICE_MS; beat += 1) {
    await pad.dispatchEvent('click');
    if (beat === 20) await shoot('trainer-running');
    await page.waitForTimeout(Math.max(0, startedAt + beat * BEAT_MS - Date.now()));
  }
  await page.getByText(t('trainer.inBand')).waitFor();
  await shoot('trainer-result');
};
