import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radii, spacing, tones, type Tone } from './tokens';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in a word or two. For something to tap, see `Chip`. */
export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={ink} />}
      <AppText variant="captionStrong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
