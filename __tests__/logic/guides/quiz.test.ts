import { GUIDES } from '@/src/guides/guides';
import { mixedKeySteps, quizQuestions, reviewQuestions } from '@/src/guides/quiz';

const { burns } = GUIDES;
const keepsOrder = () => 0.5;

function reversesOrder() {
  let rank = 1;
  return () => (rank *= 0.9);
}

test('choices are shuffled', () => {
  const [asked] = quizQuestions(burns, reversesOrder());
  expect(asked.choices.map(({ text }) => text)).toEqual(burns.quiz[0].choices.toReversed());
});

test('the right choice stays right once shuffled', () => {
  const rightChoices = quizQuestions(burns, reversesOrder()).map(
    ({ choices }) => choices.find(({ correct }) => correct).text,
  );
  expect(rightChoices).toEqual(
    burns.quiz.map(({ choices, correctIndex }) => choices[correctIndex]),
  );
});

test('a review asks three questions, those missed first', () => {
  const ids = burns.quiz.map(({ id }) => id);
  expect(reviewQuestions(burns, [ids[3], ids[5]], keepsOrder).map(({ id }) => id)).toEqual([
    ids[3],
    ids[5],
    ids[0],
  ]);
});

test('key steps are never dealt already in order', () => {
  expect(mixedKeySteps(burns, keepsOrder)).not.toEqual(burns.keySteps);
});
