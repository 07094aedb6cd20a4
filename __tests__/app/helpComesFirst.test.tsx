import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as rootNavigator from '@/app/navigation/RootNavigator';
import * as numberList from '@/components/calling/NumberList';
import * as cardSteps from '@/components/emergency/CardSteps';
import { createStandIns } from '@/dev/standIns';
import { launch, openTab, tap, wait } from '../support/app';
import { openTile, startCpr } from '../support/emergency';

function crash() {
  throw new Error('A fault in a screen');
}

describe.each(['working', 'hanging', 'failing'])(
  'a fresh install, offline, with storage %s',
  (health) => {
    async function launchFresh() {
      const phone = createStandIns();
      phone.storage.health = health;
      phone.network.setOnline(false);
      phone.location.access = 'denied';
      return launch(phone);
    }

    test('opens the dialer with 15 in two taps', async () => {
      const phone = await launchFresh();
      await tap('Emergency');
      await tap('Call 15');
      expect(phone.links.opened).toEqual(['tel:15']);
    });

    test('shows how to compress in two taps', async () => {
      await launchFresh();
      await tap('Emergency');
      await tap('Cardiac arrest');
      expect(screen.getByText(/push the centre of the chest down about 5 cm/)).toBeOnTheScreen();
    });

    test('plays the first beep in three taps', async () => {
      const phone = await launchFresh();
      await tap('Emergency');
      await tap('Cardiac arrest');
      await tap('Start');
      expect(phone.sound.playing).toBe('30-to-2');
    });
  },
);

test('maillon://urgence opens emergency mode before the introduction', async () => {
  Linking.getInitialURL.mockResolvedValue('maillon://urgence');
  await launch(createStandIns());
  expect(screen.getByText('What is happening?')).toBeOnTheScreen();
});

test('emergency mode opened by the link closes onto the app', async () => {
  Linking.getInitialURL.mockResolvedValue('maillon://urgence');
  await launch();
  await tap('Close');
  expect(screen.getByText('Level 1 · Novice')).toBeOnTheScreen();
});

test('the link opens emergency mode even when the phone is slow to pass it on', async () => {
  Linking.getInitialURL.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 500, 'maillon://urgence')),
  );
  await launch();
  await wait(500);
  expect(screen.getByText('What is happening?')).toBeOnTheScreen();
});

test('the link closes a sheet that would cover emergency mode', async () => {
  await launch();
  await openTab('Profile');
  await tap('Reset my progress');
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: 'maillon://urgence' }));
  expect(
    screen.queryByText('Erase everything?', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

describe('after a crash', () => {
  let spies;
  beforeEach(() => {
    spies = [jest.spyOn(console, 'error').mockImplementation(() => undefined)];
  });
  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  test('of one screen, the call buttons work', async () => {
    spies.push(jest.spyOn(cardSteps, 'CardSteps').mockImplementation(crash));
    const phone = await openTile('Burn');
    expect(screen.getByText('This screen cannot be shown')).toBeOnTheScreen();
    await tap('Call 15');
    expect(phone.links.opened).toEqual(['tel:15']);
  });

  test('of the call sheet, the beat goes on', async () => {
    spies.push(jest.spyOn(numberList, 'NumberList').mockImplementation(crash));
    const phone = await startCpr();
    await tap('Other numbers');
    expect(screen.getByText('This screen cannot be shown')).toBeOnTheScreen();
    expect(phone.sound.playing).toBe('30-to-2');
  });

  test('of the whole navigator, the call buttons work', async () => {
    spies.push(jest.spyOn(rootNavigator, 'RootNavigator').mockImplementation(crash));
    const phone = await launch();
    await tap(/^Call 112/);
    expect(phone.links.opened).toEqual(['tel:112']);
  });
});
