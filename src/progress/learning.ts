import type { GuideId } from '@/src/guides/guide';
import { scoreOf, type Answer } from '@/src/guides/quiz';
import {
  PASS_SCORE,
  PERFECT_SCORE,
  progressOf,
  withActivity,
  withGuide,
  withProfile,
  type Progress,
} from './progress';

export const XP = { guide: 20, pass: 10, perfect: 20, review: 20 } as const;

export function recordStep(progress: Progress, guideId: GuideId, step: number): Progress {
  return withGuide(withProfile(progress, { lastGuideId: guideId }), guideId, { lastStep: step });
}

export function completeGuide(progress: Progress, guideId: GuideId, now: Date): Progress {
  if (progressOf(progress, guideId).completedAt) return withActivity(progress, 0, now);
  const completed = withGuide(progress, guideId, { completedAt: now.toISOString() });
  return withActivity(completed, XP.guide, now);
}

/** What a quiz has earned in all, once its best score is `score`. */
export function quizXp(score: number): number {
  if (score === PERFECT_SCORE) return XP.pass + XP.perfect;
  return score >= PASS_SCORE ? XP.pass : 0;
}

export function recordQuiz(
  progress: Progress,
  guideId: GuideId,
  answers: Answer[],
  now: Date,
): Progress {
  const before = progressOf(progress, guideId);
  const score = scoreOf(answers);
  const bestScore = Math.max(before.bestScore, score);
  const recorded = withGuide(progress, guideId, {
    attempts: before.attempts + 1,
    bestScore,
    lastScore: score,
    missedQuestionIds: withMissed(before.missedQuestionIds, answers),
    quizPassedAt: before.quizPassedAt ?? (score >= PASS_SCORE ? now.toISOString() : null),
  });
  return withActivity(recorded, quizXp(bestScore) - quizXp(before.bestScore), now);
}

export function withMissed(questionIds: string[], answers: Answer[]): string[] {
  const missed = answers.filter(({ correct }) => !correct).map(({ questionId }) => questionId);
  return [...new Set([...questionIds, ...missed])];
}

export function recordPractice(progress: Progress, share: number, now: Date): Progress {
  const bestRhythmShare = Math.max(progress.profile.bestRhythmShare ?? 0, share);
  return withActivity(withProfile(progress, { bestRhythmShare }), 0, now);
}
