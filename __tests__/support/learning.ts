import { screen } from '@testing-library/react-native';
import { GUIDES } from '@/src/guides/guides';
import { PROGRESS_KEY } from '@/src/progress/storedProgress';
import { openTab, press, tap, wait } from './app';

export const storedProgress = (phone) => JSON.parse(phone.storage.items.get(PROGRESS_KEY));

export async function openGuide(guideId) {
  await openTab('Guides');
  await press(screen.getByText(GUIDES[guideId].summary.en));
}

export async function readToTheEnd() {
  while (screen.queryByRole('button', { name: 'Next' })) await tap('Next');
}

export async function openQuiz(guideId) {
  await openGuide(guideId);
  await readToTheEnd();
  await tap('Take the quiz');
}

export function questionOnScreen(guideId) {
  return GUIDES[guideId].quiz.find(({ prompt }) => screen.queryByText(prompt.en));
}

export async function choose(guideId, rightly) {
  const { choices, correctIndex } = questionOnScreen(guideId);
  const choice = choices.find((_, index) => (index === correctIndex) === rightly);
  await tap(choice.en, 'radio');
}

/** Answers the first `score` questions rightly and the others wrongly, up to the result. */
export async function answerQuestions(guideId, score, outOf = 6) {
  for (let number = 1; number <= outOf; number += 1) {
    await choose(guideId, number <= score);
    await tap(number < outOf ? 'Next' : 'See the result');
  }
  await wait(1000);
}
