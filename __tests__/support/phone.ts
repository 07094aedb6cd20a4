import { act } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AppState, Dimensions, Linking } from 'react-native';

const appStateListeners = new Set();

export function setPhoneLanguage(languageCode) {
  useLocales.mockReturnValue([{ languageCode }]);
}

export function setScreen({ width = 390, height = 844, fontScale = 1 }) {
  Dimensions.set({ window: { width, height, fontScale, scale: 3 } });
}

export function resetPhone() {
  setPhoneLanguage('en');
  setScreen({});
  Linking.getInitialURL.mockResolvedValue(null);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}
