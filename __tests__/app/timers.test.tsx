import { screen } from '@testing-library/react-native';
import { relaunch, tap, usedPhone, wait } from '../support/app';
import { openTile } from '../support/emergency';
import { setAppState } from '../support/phone';

async function skipMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await wait(1000);
}

describe.each([
  { tile: 'Bleeding', start: 'I have just put it on' },
  { tile: 'Burn', start: 'Start the timer' },
])('the timer on the $tile card', ({ tile, start }) => {
  async function startTimer(phone = usedPhone()) {
    await openTile(tile, phone);
    await tap(start);
    return phone;
  }

  async function restartOnTheCard(phone) {
    await relaunch(phone);
    await tap('Emergency');
    await tap(tile);
  }

  test.each(['working', 'failing', 'hanging'])(
    'survives leaving the card, with storage %s',
    async (health) => {
      const phone = usedPhone();
      phone.storage.health = health;
      await startTimer(phone);
      await tap('Back');
      await skipMinutes(7);
      await tap(tile);
      expect(screen.getByText(/^7 min/)).toBeOnTheScreen();
    },
  );

  test('counts through a phone call', async () => {
    await startTimer();
    await setAppState('background');
    await skipMinutes(3);
    await setAppState('active');
    expect(screen.getByText(/^3 min/)).toBeOnTheScreen();
  });

  test('survives a restart of the app', async () => {
    const phone = await startTimer();
    await skipMinutes(4);
    await restartOnTheCard(phone);
    expect(screen.getByText(/^4 min/)).toBeOnTheScreen();
  });

  test('survives midnight', async () => {
    jest.setSystemTime(new Date('2027-01-07T23:58:00+01:00'));
    await startTimer();
    await skipMinutes(5);
    expect(screen.getByText(/^5 min/)).toBeOnTheScreen();
  });

  test('does not show in the next day’s emergency', async () => {
    const phone = await startTimer();
    jest.setSystemTime(new Date('2027-01-08T08:00:00+01:00'));
    await restartOnTheCard(phone);
    expect(screen.getByRole('button', { name: start })).toBeOnTheScreen();
  });

  test('is not cleared by one stray tap', async () => {
    await startTimer();
    await tap('Clear');
    expect(screen.getByText(/^0 min/)).toBeOnTheScreen();
  });

  test('is cleared for good once that is confirmed', async () => {
    const phone = await startTimer();
    await tap('Clear');
    await tap('Yes, clear it');
    await restartOnTheCard(phone);
    expect(screen.getByRole('button', { name: start })).toBeOnTheScreen();
  });
});

test('one tap notes the tourniquet’s time of day', async () => {
  await openTile('Bleeding');
  await tap('I have just put it on');
  expect(screen.getByText('Tourniquet on at 14:30')).toBeOnTheScreen();
});

test('the tourniquet’s time still shows when help takes five hours to come', async () => {
  await openTile('Bleeding');
  await tap('I have just put it on');
  await skipMinutes(5 * 60);
  expect(screen.getByText('Tourniquet on at 14:30')).toBeOnTheScreen();
});

test.each([
  [9, /^Keep going/],
  [10, /^10 minutes done/],
  [20, /^20 minutes done/],
])('after %i minutes of cooling it says %s', async (minutes, advice) => {
  await openTile('Burn');
  await tap('Start the timer');
  await skipMinutes(minutes);
  expect(screen.getByText(advice)).toBeOnTheScreen();
});
