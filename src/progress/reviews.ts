import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { GUIDE_IDS, type GuideId } from '@/src/guides/guide';
import type { Answer } from '@/src/guides/quiz';
import { withMissed, XP } from './learning';
import {
  isHighlighted,
  progressOf,
  withActivity,
  withGuide,
  type GuideProgress,
  type Progress,
} from './progress';

const FIRST_INTERVALS_IN_DAYS = [7, 30, 90];
const LATER_INTERVAL_IN_DAYS = 180;
export const REWARDED_REVIEWS = 4;

export interface ReviewResult {
  orderCorrect: boolean;
  answers: Answer[];
}

export interface Revisit {
  guideId: GuideId;
  kind: 'retry' | 'review';
}

/** The start of the day on which the next review falls due. Null until the quiz is passed. */
export function reviewDueAt(guide: GuideProgress): Date | null {
  const lastPassedAt = guide.lastReviewAt ?? guide.quizPassedAt;
  if (!lastPassedAt) return null;
  const days = FIRST_INTERVALS_IN_DAYS[guide.reviewsPassed] ?? LATER_INTERVAL_IN_DAYS;
  return startOfDay(addDays(lastPassedAt, days));
}

function isReviewDue(guide: GuideProgress, now: Date): boolean {
  const dueAt = reviewDueAt(guide);
  return dueAt !== null && dueAt <= now;
}

export function passesReview({ orderCorrect, answers }: ReviewResult): boolean {
  return orderCorrect && answers.every(({ correct }) => correct);
}

/** Only a review passed on or after its date moves the schedule and earns XP. */
export function recordReview(
  progress: Progress,
  guideId: GuideId,
  result: ReviewResult,
  now: Date,
): Progress {
  const before = progressOf(progress, guideId);
  const asked = result.answers.map(({ questionId }) => questionId);
  const missedButNotAsked = before.missedQuestionIds.filter((id) => !asked.includes(id));
  const answered = withGuide(progress, guideId, {
    missedQuestionIds: withMissed(missedButNotAsked, result.answers),
  });
  if (!passesReview(result) || !isReviewDue(before, now)) return withActivity(answered, 0, now);

  const advanced = withGuide(answered, guideId, {
    reviewsPassed: before.reviewsPassed + 1,
    lastReviewAt: now.toISOString(),
  });
  return withActivity(advanced, before.reviewsPassed < REWARDED_REVIEWS ? XP.review : 0, now);
}

/** Every guide that has a review ahead or overdue, the earliest first. */
export function reviewSchedule(progress: Progress): { guideId: GuideId; dueAt: Date }[] {
  return GUIDE_IDS.flatMap((guideId) => {
    const dueAt = reviewDueAt(progressOf(progress, guideId));
    return dueAt ? [{ guideId, dueAt }] : [];
  }).sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime());
}

/** Quizzes to retry, then reviews that are due. */
export function toRevisit(progress: Progress, now: Date): Revisit[] {
  const retries = GUIDE_IDS.filter((guideId) => isHighlighted(progressOf(progress, guideId)));
  const reviews = reviewSchedule(progress).filter(({ dueAt }) => dueAt <= now);
  return [
    ...retries.map((guideId): Revisit => ({ guideId, kind: 'retry' })),
    ...reviews.map(({ guideId }): Revisit => ({ guideId, kind: 'review' })),
  ];
}
