import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '@/components/ui';

const PRESSED_SCALE = 0.88;
const PRESS_MS = 50;
/** The pulse is the rhythm itself for someone who can't hear it. */
const reduceMotion = ReduceMotion.Never;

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
        reduceMotion,
        withTiming(PRESSED_SCALE, { duration: PRESS_MS, reduceMotion }),
        withTiming(1, { duration: durations.slow, reduceMotion }),
      ),
    );
  }, [count, scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, pulse]}>{children}</Animated.View>;
}
