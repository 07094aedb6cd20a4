import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '@/components/ui';

const PRESSED_SCALE = 0.88;
const PRESS_MS = 50;

interface Props {
  /** It pulses each time that this changes. */
  count: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Pulse({ count, style, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(PRESSED_SCALE, { duration: PRESS_MS }),
        withTiming(1, { duration: durations.slow }),
      ),
    );
  }, [count, scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, pulse]}>{children}</Animated.View>;
}
