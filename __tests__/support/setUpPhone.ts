import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';
import { resetPhone } from './phone';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T14:30:00+01:00') });
  resetPhone();
});

// Views have no native handle in Jest, and the bottom sheet says so each time that it opens.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).includes('scrollable node handle')) warn(message, ...rest);
};
