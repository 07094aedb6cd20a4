import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { openURL } from 'expo-linking';
import { requestForegroundPermissionsAsync } from 'expo-location';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { phoneServices } from '@/src/services/phoneServices';
import { createPhoneSound } from '@/src/services/sound';
import { launch, tap, wait } from '../support/app';

const mockImported = [];
jest.mock('firebase/app', () => mockImported.push('firebase'));
jest.mock('firebase/firestore/lite', () => mockImported.push('firestore'));
jest.mock('react-native-maps', () => mockImported.push('map'));
jest.mock('react-native-webview', () => mockImported.push('web view'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

async function startTheBeat() {
  await launch(phoneServices);
  await tap('Emergency');
  await tap('Cardiac arrest');
  await tap('Start');
  return createAudioPlayer.mock.results[0].value;
}

describe('the production app, with no settings at all', () => {
  test('starts without loading Firebase, the map or the web view', async () => {
    await launch(phoneServices);
    expect(mockImported).toEqual([]);
  });

  test('calls', async () => {
    await launch(phoneServices);
    await tap('Emergency');
    await tap('Call 15');
    expect(openURL).toHaveBeenCalledWith('tel:15');
  });

  test('keeps the beat with a looping player', async () => {
    const player = await startTheBeat();
    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('silences the player on Stop', async () => {
    const player = await startTheBeat();
    await wait(1000);
    await tap('Stop');
    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  test('has a map on iOS only', () => {
    expect(phoneServices.MapView !== null).toBe(Platform.OS === 'ios');
  });

  test('finds the catalog unreachable', async () => {
    await expect(phoneServices.catalog.readProducts()).rejects.toThrow(
      'The Firebase settings are missing.',
    );
  });
});

test('sound is set to play on silent and during a call', () => {
  createPhoneSound();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
});

test('every reminder is scheduled under one identifier, so that there is never a second', async () => {
  await phoneServices.notifications.schedule({ date: new Date('2027-04-01') });
  await phoneServices.notifications.schedule({ date: new Date('2027-07-01') });
  const identifiers = ExpoNotifications.scheduleNotificationAsync.mock.calls.map(
    ([{ identifier }]) => identifier,
  );
  expect(identifiers).toEqual(['review-reminder', 'review-reminder']);
});

test('the notification channel exists before permission is asked for', async () => {
  await phoneServices.notifications.requestPermission('Review reminder');
  const [channelMadeAt] = ExpoNotifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [askedAt] = ExpoNotifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelMadeAt).toBeLessThan(askedAt);
});

test('a location permission already granted is not requested again', async () => {
  expect(await phoneServices.location.requestAccess()).toBe('granted');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
