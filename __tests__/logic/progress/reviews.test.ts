import { GUIDE_IDS } from '@/src/guides/guide';
import { completeGuide, recordQuiz } from '@/src/progress/learning';
import { levelAt } from '@/src/progress/levels';
import { FRESH_PROGRESS } from '@/src/progress/progress';
import { recordReview, reviewDueAt, toRevisit } from '@/src/progress/reviews';
import { afterBurnsQuiz, answersScoring, MONDAY } from '../../support/progress';

const PASSED = { orderCorrect: true, answers: answersScoring(6).slice(3) };
const FAILED = { orderCorrect: true, answers: answersScoring(5).slice(3) };
const A_MONTH_LATER = new Date('2027-02-04T10:00:00+01:00');

function passReviewsOnTime(start, times, guideId = 'burns') {
  let progress = start;
  for (let review = 0; review < times; review += 1) {
    progress = recordReview(progress, guideId, PASSED, reviewDueAt(progress.guides[guideId]));
  }
  return progress;
}

const dueDay = (progress) => reviewDueAt(progress.guides.burns).toDateString();

test('a failed quiz schedules no review', () => {
  expect(reviewDueAt(afterBurnsQuiz(4).guides.burns)).toBe(null);
});

test('reviews fall due after 7, 30, 90, then every 180 days', () => {
  const days = [0, 1, 2, 3, 4].map((times) => dueDay(passReviewsOnTime(afterBurnsQuiz(5), times)));
  expect(days).toEqual([
    'Mon Jan 11 2027',
    'Wed Feb 10 2027',
    'Tue May 11 2027',
    'Sun Nov 07 2027',
    'Fri May 05 2028',
  ]);
});

test.each([
  ['a leap day', '2028-02-22T12:00:00+01:00', '2028-02-29T00:00:00+01:00'],
  ['the spring clock change', '2027-03-24T23:30:00+01:00', '2027-03-31T00:00:00+02:00'],
  ['the autumn clock change', '2027-10-28T00:30:00+02:00', '2027-11-04T00:00:00+01:00'],
])('seven days are calendar days across %s', (_, passedAt, dueAt) => {
  const progress = recordQuiz(FRESH_PROGRESS, 'burns', answersScoring(6), new Date(passedAt));
  expect(reviewDueAt(progress.guides.burns)).toEqual(new Date(dueAt));
});

test('passing the quiz again does not put the review off', () => {
  expect(dueDay(recordQuiz(afterBurnsQuiz(5), 'burns', answersScoring(6), A_MONTH_LATER))).toBe(
    'Mon Jan 11 2027',
  );
});

test('only the first four reviews earn XP', () => {
  expect(passReviewsOnTime(afterBurnsQuiz(6), 6).profile.xp).toBe(110);
});

describe.each([
  ['passed early', PASSED, new Date('2027-01-10T23:59:00+01:00')],
  ['failed', FAILED, A_MONTH_LATER],
])('a review %s', (_, result, now) => {
  const reviewed = () => recordReview(afterBurnsQuiz(6), 'burns', result, now);

  test('adds nothing to the quiz’s 30 XP', () => {
    expect(reviewed().profile.xp).toBe(30);
  });

  test('stays due on its date', () => {
    expect(dueDay(reviewed())).toBe('Mon Jan 11 2027');
  });
});

test('setting the clock back does not make a review count twice', () => {
  const reviewed = recordReview(afterBurnsQuiz(6), 'burns', PASSED, A_MONTH_LATER);
  expect(recordReview(reviewed, 'burns', PASSED, new Date('2027-01-12')).profile.xp).toBe(50);
});

test('a review changes no quiz score', () => {
  expect(passReviewsOnTime(afterBurnsQuiz(5), 1).guides.burns).toMatchObject({
    bestScore: 5,
    lastScore: 5,
    attempts: 1,
  });
});

test('a failed review is activity too', () => {
  expect(
    recordReview(afterBurnsQuiz(6), 'burns', FAILED, A_MONTH_LATER).profile.lastActivityAt,
  ).toBe('2027-02-04T09:00:00.000Z');
});

test('a question answered rightly in a review no longer counts as missed', () => {
  expect(passReviewsOnTime(afterBurnsQuiz(5), 1).guides.burns.missedQuestionIds).toEqual([]);
});

test('retries are listed before reviews', () => {
  const progress = recordQuiz(afterBurnsQuiz(4), 'protect', answersScoring(6, 'protect'), MONDAY);
  expect(toRevisit(progress, A_MONTH_LATER)).toEqual([
    { guideId: 'burns', kind: 'retry' },
    { guideId: 'protect', kind: 'review' },
  ]);
});

test('every guide, quiz and review takes a learner from 0 XP to Expert', () => {
  let progress = FRESH_PROGRESS;
  for (const guideId of GUIDE_IDS) {
    progress = completeGuide(progress, guideId, MONDAY);
    progress = recordQuiz(progress, guideId, answersScoring(6, guideId), MONDAY);
    progress = passReviewsOnTime(progress, 4, guideId);
  }
  expect(progress.profile.xp).toBe(2860);
  expect(levelAt(progress.profile.xp).name.en).toBe('Expert');
});
