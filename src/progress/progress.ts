import * as v from 'valibot';
import type { GuideId } from '@/src/guides/guide';

export const PROGRESS_VERSION = 1;
export const PERFECT_SCORE = 6;
export const PASS_SCORE = 5;
export const REMINDER_PERIODS = [0, 3, 6, 12] as const;

const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
const Score = v.pipe(Count, v.maxValue(PERFECT_SCORE));
const Moment = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

const ProfileSchema = v.object({
  xp: Count,
  onboardingDone: v.boolean(),
  lastGuideId: v.nullable(v.string()),
  lastActivityAt: Moment,
  reminderMonths: v.picklist(REMINDER_PERIODS),
  reminderOffered: v.boolean(),
  /** The rhythm trainer's best share of time at the right rate, from 0 to 1. */
  bestRhythmShare: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
});

const GuideProgressSchema = v.object({
  lastStep: Count,
  completedAt: Moment,
  attempts: Count,
  bestScore: Score,
  lastScore: v.nullable(Score),
  missedQuestionIds: v.array(v.string()),
  quizPassedAt: Moment,
  reviewsPassed: Count,
  lastReviewAt: Moment,
});

/**
 * All that is stored about the learner. Give a new field a default with `v.optional`, so that
 * older records still open. Level, badges, highlights and due dates are derived.
 */
export const ProgressSchema = v.object({
  version: v.literal(PROGRESS_VERSION),
  profile: ProfileSchema,
  guides: v.record(v.string(), GuideProgressSchema),
});

export type Progress = v.InferOutput<typeof ProgressSchema>;
export type Profile = Progress['profile'];
export type GuideProgress = v.InferOutput<typeof GuideProgressSchema>;
export type ReminderMonths = Profile['reminderMonths'];

export const FRESH_PROGRESS: Progress = {
  version: PROGRESS_VERSION,
  profile: {
    xp: 0,
    onboardingDone: false,
    lastGuideId: null,
    lastActivityAt: null,
    reminderMonths: 0,
    reminderOffered: false,
    bestRhythmShare: null,
  },
  guides: {},
};

const UNOPENED_GUIDE: GuideProgress = {
  lastStep: 0,
  completedAt: null,
  attempts: 0,
  bestScore: 0,
  lastScore: null,
  missedQuestionIds: [],
  quizPassedAt: null,
  reviewsPassed: 0,
  lastReviewAt: null,
};

export function progressOf(progress: Progress, guideId: GuideId): GuideProgress {
  return progress.guides[guideId] ?? UNOPENED_GUIDE;
}

export function hasBadge({ bestScore }: GuideProgress): boolean {
  return bestScore === PERFECT_SCORE;
}

export function isHighlighted({ lastScore }: GuideProgress): boolean {
  return lastScore !== null && lastScore < PERFECT_SCORE;
}

export function withProfile(progress: Progress, changes: Partial<Profile>): Progress {
  return { ...progress, profile: { ...progress.profile, ...changes } };
}

export function withGuide(
  progress: Progress,
  guideId: GuideId,
  changes: Partial<GuideProgress>,
): Progress {
  const guide = { ...progressOf(progress, guideId), ...changes };
  return { ...progress, guides: { ...progress.guides, [guideId]: guide } };
}

/** Something was finished just now, and may have earned XP. */
export function withActivity(progress: Progress, earnedXp: number, now: Date): Progress {
  return withProfile(progress, {
    xp: progress.profile.xp + earnedXp,
    lastActivityAt: now.toISOString(),
  });
}

export function finishOnboarding(progress: Progress): Progress {
  return withProfile(progress, { onboardingDone: true });
}

export function resetProgress({ profile }: Progress): Progress {
  return withProfile(FRESH_PROGRESS, { onboardingDone: profile.onboardingDone });
}
