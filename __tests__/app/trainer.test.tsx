import { fireEvent, screen } from '@testing-library/react-native';
import { launch, openTab, tap, wait } from '../support/app';
import { openGuide, readToTheEnd, storedProgress } from '../support/learning';
import { setAppState } from '../support/phone';

async function openTrainer() {
  const phone = await launch();
  await openTab('Guides');
  await tap('Practise the rhythm');
  return phone;
}

async function tapAt(rate, seconds) {
  const pad = screen.getByRole('button', { name: 'Tap for each compression' });
  for (let taps = 0; taps < (rate * seconds) / 60; taps += 1) {
    fireEvent.press(pad);
    await wait(Math.ceil(60_000 / rate));
  }
}

test.each([
  [80, 'Faster'],
  [110, 'Good'],
  [140, 'Slower'],
])('at %i a minute the gauge says %s', async (rate, advice) => {
  await openTrainer();
  await tapAt(rate, 3);
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('the beep helps at first, then stops', async () => {
  const phone = await openTrainer();
  await tapAt(110, 6);
  expect(phone.sound.playing).toBe('non-stop');
  await tapAt(110, 6);
  expect(phone.sound.playing).toBe(null);
});

test('thirty steady seconds score 100%', async () => {
  await openTrainer();
  await tapAt(110, 30);
  expect(screen.getByText('100%')).toBeOnTheScreen();
});

test('the result plots the rate', async () => {
  await openTrainer();
  await tapAt(110, 30);
  expect(screen.getByRole('img', { name: /plot of your rate/ })).toBeOnTheScreen();
});

test('a worse practice keeps the personal best', async () => {
  await openTrainer();
  await tapAt(110, 30);
  await wait(2000);
  await tap('Retry');
  await tapAt(60, 30);
  expect(screen.getByText('0%')).toBeOnTheScreen();
  expect(screen.getByText('Your best: 100%')).toBeOnTheScreen();
});

test('the result points to a real course', async () => {
  await openTrainer();
  await tapAt(110, 30);
  expect(screen.getByText(/rhythm, not depth.*PSC/)).toBeOnTheScreen();
});

test('opening emergency mode ends the practice beep', async () => {
  const phone = await openTrainer();
  await tapAt(110, 2);
  await tap('Emergency');
  expect(phone.sound.playing).toBe(null);
});

test('a practice cut short by leaving the app is not recorded', async () => {
  const phone = await openTrainer();
  await tapAt(110, 2);
  await setAppState('background');
  await wait(40_000);
  expect(storedProgress(phone).profile.bestRhythmShare).toBe(null);
});

test('a CPR guide ends by offering the trainer', async () => {
  await launch();
  await openGuide('cpr-child');
  await readToTheEnd();
  expect(screen.getByRole('button', { name: 'Practise the rhythm' })).toBeOnTheScreen();
});
