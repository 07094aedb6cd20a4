import { useWindowDimensions } from 'react-native';

/** True on a phone so short that what must show without scrolling has to be drawn smaller. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < 740;
}
