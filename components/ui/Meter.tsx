import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { colors, durations, radii } from './tokens';

/** A bar filled to `share`, from 0 to 1. The text beside it gives the figures. */
export function Meter({ share }: { share: number }): ReactElement {
  const percent = useDerivedValue(() => withTiming(100 * share, { duration: durations.slow }));
  const filled = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});
