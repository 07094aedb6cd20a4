import { useWindowDimensions } from 'react-native';

/** True when the phone's text size is so large that what sits side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
