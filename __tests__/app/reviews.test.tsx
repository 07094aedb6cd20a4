import { screen } from '@testing-library/react-native';
import { GUIDES } from '@/src/guides/guides';
import { launch, tap, usedPhone } from '../support/app';
import { answerQuestions, questionOnScreen } from '../support/learning';
import { afterBurnsQuiz } from '../support/progress';

const { keySteps, quiz } = GUIDES.burns;

async function openDueReview(score = 6) {
  jest.setSystemTime(new Date('2027-01-11T08:00:00+01:00'));
  await launch(usedPhone(afterBurnsQuiz(score)));
  await tap('Review');
}

async function putInOrder(steps) {
  for (const { caption } of steps) await tap(caption.en, 'checkbox');
  await tap('Next');
}

test('Home lists no review before its date', async () => {
  await launch(usedPhone(afterBurnsQuiz(6)));
  expect(screen.queryByText('To review')).not.toBeOnTheScreen();
});

test('the right order and three right answers pass the review', async () => {
  await openDueReview();
  await putInOrder(keySteps);
  await answerQuestions('burns', 3, 3);
  expect(screen.getByText('+20 XP')).toBeOnTheScreen();
});

test('a passed review gives the date of the next', async () => {
  await openDueReview();
  await putInOrder(keySteps);
  await answerQuestions('burns', 3, 3);
  expect(screen.getByText('Next review on 10 February 2027.')).toBeOnTheScreen();
});

test('a wrong order fails the review, whatever the answers', async () => {
  await openDueReview();
  await putInOrder(keySteps.toReversed());
  await answerQuestions('burns', 3, 3);
  expect(screen.getByText('Not yet')).toBeOnTheScreen();
});

test('a failed review can be passed at once', async () => {
  await openDueReview();
  await putInOrder(keySteps);
  await answerQuestions('burns', 2, 3);
  await tap('Retry');
  await putInOrder(keySteps);
  await answerQuestions('burns', 3, 3);
  expect(screen.getByText('+20 XP')).toBeOnTheScreen();
});

test('a second tap takes a picture back', async () => {
  await openDueReview();
  await tap(keySteps[1].caption.en, 'checkbox');
  await tap(keySteps[1].caption.en, 'checkbox');
  expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
});

test('the question missed in the quiz comes first', async () => {
  await openDueReview(5);
  await putInOrder(keySteps);
  expect(questionOnScreen('burns')).toBe(quiz[5]);
});
