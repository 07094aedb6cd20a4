import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from './tokens';

interface Props {
  index: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

/** One segment for each page, filled up to the current one. */
export function StepBar({ index, total, style }: Props): ReactElement {
  return (
    <View style={[styles.bar, style]}>
      {Array.from({ length: total }, (_, segment) => (
        <View key={segment} style={[styles.segment, segment <= index && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
});
