import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { phoneNetwork } from '@/src/services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function watch(firstReading) {
  const heard = [];
  getNetworkStateAsync.mockResolvedValue(firstReading);
  phoneNetwork.watch((online) => heard.push(online));
  return heard;
}

test('a Wi-Fi network that doesn’t reach the internet counts as offline', async () => {
  const heard = watch({ isConnected: true, isInternetReachable: false });
  await jest.runAllTimersAsync();
  expect(heard).toEqual([false]);
});

test('a phone that can’t tell counts as online', async () => {
  const heard = watch({});
  await jest.runAllTimersAsync();
  expect(heard).toEqual([true]);
});

test('a late first reading does not undo a change', async () => {
  const heard = watch({ isInternetReachable: false });
  const [onChange] = addNetworkStateListener.mock.lastCall;
  onChange({ isInternetReachable: true });
  await jest.runAllTimersAsync();
  expect(heard).toEqual([true]);
});
