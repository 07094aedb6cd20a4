import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { BackHandler } from 'react-native';
import { tap, wait } from '../support/app';
import { counter, openTile, startCpr } from '../support/emergency';
import { setAppState } from '../support/phone';

async function pauseForTheDefibrillator() {
  const phone = await startCpr();
  await tap('The defibrillator is here');
  await wait(1000);
  await tap('Pause');
  await wait(1000);
  return phone;
}

test('Stop ends the sound and the haptics', async () => {
  const phone = await startCpr();
  await tap('Stop');
  impactAsync.mockClear();
  await wait(3000);
  expect(phone.sound.playing).toBe(null);
  expect(impactAsync).not.toHaveBeenCalled();
});

test('the tail of a double tap on Start does not stop the beat', async () => {
  const phone = await openTile('Cardiac arrest');
  await tap('Start');
  await tap('Stop');
  expect(phone.sound.playing).toBe('30-to-2');
});

test('leaving the app pauses', async () => {
  const phone = await startCpr();
  await setAppState('background');
  expect(phone.sound.playing).toBe(null);
});

test('a banner or the call prompt does not pause', async () => {
  const phone = await startCpr();
  await setAppState('inactive');
  expect(phone.sound.playing).toBe('30-to-2');
});

test('coming back resumes with no tap, at compression 1 of the same cycle', async () => {
  const phone = await startCpr();
  await wait(25_000);
  await setAppState('background');
  await wait(40_000);
  await setAppState('active');
  expect(phone.sound.playing).toBe('30-to-2');
  expect(counter().getByText('1')).toBeOnTheScreen();
  expect(counter().getByText('of 30 · cycle 2')).toBeOnTheScreen();
});

test('the call sheet does not stop the beat', async () => {
  const phone = await startCpr();
  await tap('Other numbers');
  expect(phone.sound).toMatchObject({ playing: '30-to-2', playersMade: 1 });
});

test('the beat goes on, in view, in the finder', async () => {
  const phone = await startCpr();
  await tap('Find a defibrillator');
  await wait(1500);
  expect(counter().getByText('5')).toBeOnTheScreen();
  expect(phone.sound).toMatchObject({ playing: '30-to-2', playersMade: 1 });
});

test('coming back from the finder keeps the age', async () => {
  await startCpr();
  await tap('Baby', 'radio');
  await tap('Find a defibrillator');
  await tap('Back to compressions');
  expect(screen.getByRole('radio', { name: 'Baby' })).toBeChecked();
});

test('a stray back gesture does not leave the assistant', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startCpr();
  await act(async () => listen.mock.calls.forEach(([, onBack]) => onBack()));
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('after Stop, it still shows when CPR began and how long it lasted', async () => {
  await startCpr();
  await wait(125_000);
  await tap('Stop');
  await wait(60_000);
  expect(screen.getByText('Began at 14:30 · 2 min 05 s')).toBeOnTheScreen();
});

test('another day’s emergency starts with no trace of this one', async () => {
  await startCpr();
  await tap('Stop');
  await tap('Back');
  jest.setSystemTime(new Date('2027-01-08T09:00:00+01:00'));
  await tap('Cardiac arrest');
  expect(screen.queryByText(/Began at/)).not.toBeOnTheScreen();
});

test.each([
  ['Adult', /under their right collarbone, the other on their left side/],
  ['Child', /one mid-chest, one mid-back/],
  ['Baby', /one mid-chest, one mid-back/],
])('the defibrillator’s pads are shown for the %s', async (age, placement) => {
  await startCpr();
  await tap(age, 'radio');
  await tap('The defibrillator is here');
  expect(screen.getByText('Switch it on and obey its voice.')).toBeOnTheScreen();
  expect(screen.getByText(placement)).toBeOnTheScreen();
});

test('Pause holds the beat, even after leaving the app and coming back', async () => {
  const phone = await pauseForTheDefibrillator();
  await setAppState('background');
  await setAppState('active');
  expect(phone.sound.playing).toBe(null);
});

test('Resume restarts at compression 1', async () => {
  const phone = await pauseForTheDefibrillator();
  await tap('Resume');
  expect(phone.sound.playing).toBe('30-to-2');
  expect(counter().getByText('1')).toBeOnTheScreen();
});

test('Start keeps the age on screen, however long it has waited', async () => {
  const phone = await openTile('Cardiac arrest');
  await tap('Baby', 'radio');
  jest.setSystemTime(new Date('2027-01-07T16:00:00+01:00'));
  await tap('Start');
  expect(phone.sound.playing).toBe('15-to-2');
});

test('after a baby’s compressions, Unconscious opens on the baby’s card', async () => {
  await startCpr();
  await tap('Baby', 'radio');
  await tap('Stop');
  await tap('Back');
  await tap('Unconscious');
  expect(screen.getByRole('radio', { name: 'Baby' })).toBeChecked();
});

test('a tap on the review reminder does not hide the assistant', async () => {
  const phone = await startCpr();
  await act(async () => phone.notifications.tap());
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
