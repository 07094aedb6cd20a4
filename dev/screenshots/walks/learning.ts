import { GUIDES } from '@/src/guides/guides';
import { FRESH_PROGRESS } from '@/src/progress/progress';
import { answerAll, learnerProgress } from '../learner';
import type { Walk } from '../visitor';

export const learningWalk: Walk = async (visitor) => {
  const { page, open, tap, shoot, t, localize } = visitor;
  await open({ progress: FRESH_PROGRESS });
  for (const number of [1, 2, 3, 4]) {
    await shoot(`onboarding-${number}`);
    await tap(t(number < 4 ? 'common.next' : 'onboarding.done'));
  }
  await shoot('home-fresh');

  await open({ progress: learnerProgress() });
  await shoot('home');
  await tap(t('guides.title'), 'tab');
  await shoot('guides');
  await page.getByRole('searchbox').fill('zzz');
  await shoot('guides-no-match');

  await tap(t('home.title'), 'tab');
  await tap(localize(GUIDES.choking.title));
  await shoot('guide');
  await tap(t('guides.allSteps'));
  await shoot('guide-all-steps');
  await tap(t('common.back'));
  for (let step = 2; step < GUIDES.choking.steps.length; step += 1) await tap(t('common.next'));
  await shoot('guide-last-step');

  await tap(t('guides.takeQuiz'));
  await answerAll(visitor, GUIDES.choking, 6);
  await shoot('quiz-result');
  await tap(t('common.retry'));
  await tap(/./, 'radio');
  await shoot('quiz');
};
