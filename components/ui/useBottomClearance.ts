import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';

/** The padding that keeps the end of a screen clear of the floating tab bar or the home bar. */
export function useBottomClearance(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return (tabBarHeight ?? bottom) + spacing.md;
}
