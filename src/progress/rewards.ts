import { GUIDE_IDS, type GuideId } from '@/src/guides/guide';
import { quizXp, XP } from './learning';
import { levelAt, type Level } from './levels';
import { hasBadge, PERFECT_SCORE, progressOf, type Progress } from './progress';
import { REWARDED_REVIEWS } from './reviews';

export interface Rewards {
  xp: number;
  badge?: GuideId;
  level?: Level;
}

export function rewardsBetween(before: Progress, after: Progress): Rewards {
  const level = levelAt(after.profile.xp);
  return {
    xp: after.profile.xp - before.profile.xp,
    badge: GUIDE_IDS.find(
      (id) => hasBadge(progressOf(after, id)) && !hasBadge(progressOf(before, id)),
    ),
    level: level.minXp > before.profile.xp ? level : undefined,
  };
}

export function xpLeftToEarn(progress: Progress): Record<'guides' | 'quizzes' | 'reviews', number> {
  const left = { guides: 0, quizzes: 0, reviews: 0 };
  for (const guideId of GUIDE_IDS) {
    const { completedAt, bestScore, reviewsPassed } = progressOf(progress, guideId);
    left.guides += completedAt ? 0 : XP.guide;
    left.quizzes += quizXp(PERFECT_SCORE) - quizXp(bestScore);
    left.reviews += Math.max(0, REWARDED_REVIEWS - reviewsPassed) * XP.review;
  }
  return left;
}
