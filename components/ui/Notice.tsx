import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radii, spacing, tones, type Tone } from './tokens';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** What to do about it, usually a `Chip`. */
  children?: ReactNode;
}

export function Notice({ icon, text, tone = 'review', children }: Props): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={18} color={ink} />
      <View style={styles.body}>
        <AppText variant="captionStrong" color={ink}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
