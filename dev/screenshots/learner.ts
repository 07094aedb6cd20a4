import { subDays } from 'date-fns/subDays';
import type { Guide, GuideId } from '@/src/guides/guide';
import { GUIDES } from '@/src/guides/guides';
import { completeGuide, recordQuiz, recordStep } from '@/src/progress/learning';
import { finishOnboarding, FRESH_PROGRESS, type Progress } from '@/src/progress/progress';
import type { Visitor } from './visitor';

const SCORES: [GuideId, number][] = [
  ['protect', 6],
  ['cpr-adult', 6],
  ['defibrillator', 6],
  ['bleeding', 4],
  ['burns', 5],
];

/** Someone ten days into the guides, with quizzes to retry and reviews due. */
export function learnerProgress(): Progress {
  const then = subDays(new Date(), 10);
  let progress = finishOnboarding(FRESH_PROGRESS);
  for (const [guideId, score] of SCORES) {
    const answers = GUIDES[guideId].quiz.map(({ id }, index) => ({
      questionId: id,
      correct: index < score,
    }));
    progress = recordQuiz(completeGuide(progress, guideId, then), guideId, answers, then);
  }
  return recordStep(progress, 'choking', 1);
}

/** Answers each question on screen rightly, up to the result. */
export async function answerAll(
  { page, tap, t, localize }: Visitor,
  guide: Guide,
  count: number,
): Promise<void> {
  for (let asked = 1; asked <= count; asked += 1) {
    for (const { prompt, choices, correctIndex } of guide.quiz) {
      const right = choices[correctIndex];
      if (right && (await page.getByText(localize(prompt)).isVisible()))
        await tap(localize(right), 'radio');
    }
    await tap(t(asked < count ? 'common.next' : 'quiz.seeResult'));
  }
}
