import * as fc from 'fast-check';
import { completeGuide, recordPractice, recordStep } from '@/src/progress/learning';
import { levelAt, LEVELS } from '@/src/progress/levels';
import { FRESH_PROGRESS, hasBadge, isHighlighted } from '@/src/progress/progress';
import { rewardsBetween, xpLeftToEarn } from '@/src/progress/rewards';
import { afterBurnsQuiz, MONDAY } from '../../support/progress';

test.each([
  [[4], 0],
  [[5], 10],
  [[6], 30],
  [[5, 5], 10],
  [[5, 6], 30],
  [[6, 6], 30],
  [[6, 2, 5], 30],
])('quiz scores of %j earn %i XP in all', (scores, xp) => {
  expect(afterBurnsQuiz(...scores).profile.xp).toBe(xp);
});

test('the order of the attempts never changes the XP', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 6 })), (scores) => {
      expect(afterBurnsQuiz(...scores).profile.xp).toBe(
        afterBurnsQuiz(...scores.toSorted()).profile.xp,
      );
    }),
    { seed: 15 },
  );
});

test.each([
  [[5], true],
  [[6], false],
  [[4, 6], false],
  [[6, 5], true],
])('after scores of %j, highlighted is %s', (scores, highlighted) => {
  expect(isHighlighted(afterBurnsQuiz(...scores).guides.burns)).toBe(highlighted);
});

test('a 5/6 earns no badge', () => {
  expect(hasBadge(afterBurnsQuiz(5).guides.burns)).toBe(false);
});

test('a badge is never lost', () => {
  expect(hasBadge(afterBurnsQuiz(6, 0).guides.burns)).toBe(true);
});

test('a badge is new only once', () => {
  expect(rewardsBetween(afterBurnsQuiz(6), afterBurnsQuiz(6, 6))).toEqual({ xp: 0 });
});

test.each([
  ['a guide', completeGuide(FRESH_PROGRESS, 'burns', MONDAY)],
  ['a failed quiz', afterBurnsQuiz(0)],
  ['a practice', recordPractice(FRESH_PROGRESS, 0.5, MONDAY)],
])('finishing %s is activity', (_, progress) => {
  expect(progress.profile.lastActivityAt).toBe('2027-01-04T09:00:00.000Z');
});

test('turning a page is not activity', () => {
  expect(recordStep(FRESH_PROGRESS, 'burns', 2).profile.lastActivityAt).toBe(null);
});

test('the ten levels have their thresholds', () => {
  expect(LEVELS.map(({ minXp }) => minXp)).toEqual([
    0, 100, 250, 450, 700, 1000, 1350, 1750, 2200, 2700,
  ]);
});

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [2699, 9],
  [2860, 10],
])('%i XP is level %i', (xp, number) => {
  expect(levelAt(xp).number).toBe(number);
});

test('a new learner has 2,860 XP to earn', () => {
  expect(xpLeftToEarn(FRESH_PROGRESS)).toEqual({ guides: 440, quizzes: 660, reviews: 1760 });
});
