import { GUIDES } from '@/src/guides/guides';
import { recordQuiz } from '@/src/progress/learning';
import { FRESH_PROGRESS } from '@/src/progress/progress';

export const MONDAY = new Date('2027-01-04T10:00:00+01:00');

export function answersScoring(score, guideId = 'burns') {
  return GUIDES[guideId].quiz.map(({ id }, index) => ({ questionId: id, correct: index < score }));
}

/** The progress after taking the burns quiz on Monday, once for each score. */
export function afterBurnsQuiz(...scores) {
  return scores.reduce(
    (progress, score) => recordQuiz(progress, 'burns', answersScoring(score), MONDAY),
    FRESH_PROGRESS,
  );
}
