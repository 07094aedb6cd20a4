import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { FRESH_PROGRESS, withProfile } from '@/src/progress/progress';
import { launch, openTab, tap, usedPhone, wait } from '../support/app';
import { answerQuestions, choose, openQuiz, storedProgress } from '../support/learning';
import { afterBurnsQuiz } from '../support/progress';

async function launchOnQuiz(progress = FRESH_PROGRESS) {
  const phone = await launch(usedPhone(progress));
  await openQuiz('burns');
  return phone;
}

async function reachTheLastAnswer() {
  for (let number = 1; number <= 6; number += 1) {
    await choose('burns', true);
    if (number < 6) await tap('Next');
  }
}

test('a first 6/6 adds 30 XP to the guide’s 20', async () => {
  const phone = await launchOnQuiz();
  await answerQuestions('burns', 6);
  expect(screen.getByText('+30 XP')).toBeOnTheScreen();
  expect(storedProgress(phone).profile.xp).toBe(50);
});

test('a 6/6 shows its badge in Profile', async () => {
  await launchOnQuiz();
  await answerQuestions('burns', 6);
  await tap('Back');
  await openTab('Profile');
  expect(screen.getByRole('button', { name: /earned. Open the guide Burns/ })).toBeOnTheScreen();
});

test('a 6/6 highlights nothing', async () => {
  await launchOnQuiz();
  await answerQuestions('burns', 6);
  await tap('Back');
  expect(screen.queryByText('To review')).not.toBeOnTheScreen();
});

test('a 4/6 highlights the guide in Guides', async () => {
  await launchOnQuiz();
  await answerQuestions('burns', 4);
  await tap('Back');
  expect(screen.getByRole('button', { name: 'To review' })).toHaveTextContent(/Burns/);
});

test('a 4/6 lists the guide on Home', async () => {
  await launchOnQuiz();
  await answerQuestions('burns', 4);
  await tap('Back');
  await openTab('Home');
  expect(screen.getByRole('button', { name: '4/6' })).toHaveTextContent(/Burns/);
});

test('a later 6/6 removes the highlight', async () => {
  await launch(usedPhone(afterBurnsQuiz(4)));
  await tap('Retry the quiz');
  await answerQuestions('burns', 6);
  await tap('Back');
  expect(screen.queryByText('To review')).not.toBeOnTheScreen();
});

test('from 95 XP, a pass reaches level 2', async () => {
  await launch(usedPhone(withProfile(afterBurnsQuiz(4), { xp: 95 })));
  await tap('Retry the quiz');
  await answerQuestions('burns', 5);
  expect(screen.getByText('New level')).toBeOnTheScreen();
  expect(screen.getByText('Level 2 · Bystander')).toBeOnTheScreen();
});

test('leaving a quiz midway saves nothing', async () => {
  const phone = await launchOnQuiz();
  const before = storedProgress(phone);
  await choose('burns', false);
  await tap('Close');
  expect(storedProgress(phone)).toEqual(before);
});

test('an answer cannot be changed once given', async () => {
  await launchOnQuiz();
  await choose('burns', false);
  await choose('burns', true);
  expect(screen.getByText('That’s not it')).toBeOnTheScreen();
});

test('a second tap on a choice does not answer the next question', async () => {
  await launchOnQuiz();
  await choose('burns', true);
  await choose('burns', true);
  await tap('Next');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a double tap on the last button counts one attempt', async () => {
  const phone = await launchOnQuiz();
  await reachTheLastAnswer();
  const button = screen.getByRole('button', { name: 'See the result' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await wait(100);
  expect(storedProgress(phone).guides.burns.attempts).toBe(1);
});

test('the tail of a double tap does not dismiss the result', async () => {
  await launchOnQuiz();
  await reachTheLastAnswer();
  await tap('See the result');
  await tap('Back');
  expect(screen.getByText('6/6')).toBeOnTheScreen();
});

test('a reward comes with a haptic tick', async () => {
  await launchOnQuiz();
  await reachTheLastAnswer();
  selectionAsync.mockClear();
  await tap('See the result');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('feedback is announced to screen readers', async () => {
  await launchOnQuiz();
  await choose('burns', true);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^That’s right/),
  );
});

test('Retry starts again at the first question', async () => {
  await launchOnQuiz();
  await answerQuestions('burns', 2);
  await tap('Retry');
  expect(screen.getByText('Question 1 of 6')).toBeOnTheScreen();
});
