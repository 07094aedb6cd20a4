import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

const LOOKS = {
  day: { track: 'muted', ink: 'textSecondary', chosenFill: 'primary', chosenInk: 'white' },
  night: { track: 'nightRaised', ink: 'white', chosenFill: 'white', chosenInk: 'text' },
} as const;

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  look?: keyof typeof LOOKS;
}

/** One choice among a few, side by side. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  look = 'day',
}: Props<Value>): ReactElement {
  const { track, ink, chosenFill, chosenInk } = LOOKS[look];
  const wraps = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, wraps && styles.wraps, { backgroundColor: colors[track] }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors[chosenFill] }]}
          >
            <AppText variant="control" color={chosen ? chosenInk : ink} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.lg },
  wraps: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
