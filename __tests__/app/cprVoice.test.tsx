import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { tap, usedPhone, wait } from '../support/app';
import { counter, openEmergency, startCpr } from '../support/emergency';

/** One long wait would render only its last moment, and skip the cues in between. */
async function compressFor(seconds) {
  for (let second = 0; second < seconds; second += 1) await wait(1000);
}

test('the voice says to push at the start and now and then, and calls the breaths', async () => {
  const phone = await startCpr();
  await compressFor(42);
  expect(phone.speech.spoken).toEqual([
    'Push hard',
    'Give 2 breaths',
    'Give 2 breaths',
    'Push hard',
  ]);
});

test('after two minutes it says and shows to swap', async () => {
  const phone = await startCpr();
  await wait(118_000);
  await compressFor(5);
  expect(phone.speech.spoken.at(-1)).toBe('Swap over if you can');
  expect(screen.getByText('Swap over if you can')).toBeOnTheScreen();
});

test.each([
  ['the voice switch', 'Voice', 'switch'],
  ['a call', 'Call 15', 'button'],
  ['the defibrillator', 'The defibrillator is here', 'button'],
])('%s silences the voice', async (_, name, role) => {
  const phone = await startCpr();
  await tap(name, role);
  expect(phone.speech.speaking).toBe(false);
  await compressFor(42);
  expect(phone.speech.spoken).toEqual(['Push hard']);
});

test('a call made before Start keeps the voice off', async () => {
  const phone = await openEmergency();
  await tap('Call 15');
  await tap('Cardiac arrest');
  await tap('Start');
  expect(phone.speech.spoken).toEqual([]);
});

test('after a call, the voice can be switched back on', async () => {
  const phone = await startCpr();
  await tap('Call 15');
  await tap('Voice', 'switch');
  await compressFor(17);
  expect(phone.speech.spoken.at(-1)).toBe('Give 2 breaths');
});

test('the voice cannot be switched on beside a defibrillator', async () => {
  await startCpr();
  await tap('The defibrillator is here');
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('a voice that fails does not hold up the beat', async () => {
  const phone = usedPhone();
  phone.speech.speak = () => {
    throw new Error('No voice installed');
  };
  await startCpr(phone);
  expect(counter().getByText('2')).toBeOnTheScreen();
});

test('the count says nothing to screen readers', async () => {
  await startCpr();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await compressFor(21);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
