import { screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import * as appText from '@/components/ui/AppText';
import { tap, usedPhone, wait } from '../support/app';
import { counter, openTile, startCpr } from '../support/emergency';

test.each([
  /Gasping is not breathing/,
  /put the speaker on and come back/,
  /Send someone for a defibrillator/,
])('before Start, it says %s', async (reminder) => {
  await openTile('Cardiac arrest');
  expect(screen.getByText(reminder)).toBeOnTheScreen();
});

test.each([
  ['Adult', /two hands.*5 cm/, '30-to-2'],
  ['Child', /one hand.*5 cm/, '15-to-2'],
  ['Baby', /stacked thumbs.*4 cm/, '15-to-2'],
])(
  '%s, chosen while it runs, has its instruction and its rhythm',
  async (age, instruction, rhythm) => {
    const phone = await startCpr();
    await tap(age, 'radio');
    expect(screen.getByText(instruction)).toBeOnTheScreen();
    expect(phone.sound.playing).toBe(rhythm);
  },
);

test('with no tap, 30 compressions and 4 s of breaths lead to cycle 2', async () => {
  await startCpr();
  await wait(15_400);
  expect(counter().getByText('30')).toBeOnTheScreen();
  await wait(500);
  expect(counter().getByText('Breaths')).toBeOnTheScreen();
  await wait(3500);
  expect(counter().getByText('Breaths')).toBeOnTheScreen();
  await wait(500);
  expect(counter().getByText('of 30 · cycle 2')).toBeOnTheScreen();
});

test('compressions only never pauses', async () => {
  await startCpr();
  impactAsync.mockClear();
  await tap('Compressions only', 'radio');
  await wait(59_500);
  expect(impactAsync).toHaveBeenCalledTimes(110);
});

test('each compression knocks, and the breaths have their own vibration', async () => {
  await startCpr();
  await wait(18_000);
  expect(impactAsync).toHaveBeenCalledTimes(30);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('the breaths show their own words and picture', async () => {
  await startCpr();
  await wait(17_000);
  expect(screen.getByText('Give 2 breaths')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /blows/ })).toBeOnTheScreen();
});

test('a beat re-renders the counter’s texts and no other', async () => {
  const AppText = jest.spyOn(appText, 'AppText');
  await startCpr();
  await wait(700);
  AppText.mockClear();
  await wait(400);
  expect(AppText.mock.calls.map(([{ children }]) => children)).toEqual([4, 'of 30 · cycle 1']);
  AppText.mockRestore();
});

test('with no sound, the count carries on and the screen says so', async () => {
  const phone = usedPhone();
  phone.sound.health = 'failing';
  await startCpr(phone);
  await wait(5000);
  expect(counter().getByText('11')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No sound' })).toBeOnTheScreen();
});

test('when the sound stalls, the haptics miss no beat', async () => {
  const phone = await startCpr();
  phone.sound.health = 'stalled';
  await wait(5000);
  expect(impactAsync).toHaveBeenCalledTimes(11);
});

test('a stalled sound can be restarted', async () => {
  const phone = await startCpr();
  phone.sound.health = 'stalled';
  await wait(3000);
  phone.sound.health = 'working';
  await tap('Restart the sound');
  expect(phone.sound.playersMade).toBe(2);
  expect(screen.queryByText(/No sound/)).not.toBeOnTheScreen();
});
