import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { tick } from './tick';
import { durations } from './tokens';

/** How a reward arrives: a short swell, and a haptic tick. */
export function PopIn({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(0.7);
  useEffect(() => {
    tick();
    scale.set(withTiming(1, { duration: durations.slow, easing: Easing.out(Easing.back()) }));
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
