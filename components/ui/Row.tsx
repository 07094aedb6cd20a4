import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radii, spacing, tones, type Tone } from './tokens';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

interface Props {
  /** What the tile shows: an icon, or a rank in a numbered list. */
  icon: IconName | number;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Usually a `Pill`. */
  status?: ReactNode;
  onPress: () => void;
  /** More to show under the subtitle. */
  children?: ReactNode;
}

export function Row({
  icon,
  tone = 'primary',
  title,
  subtitle,
  status,
  onPress,
  children,
}: Props): ReactElement {
  const stacked = useLargeText();
  const { ink, fill } = tones[tone];
  const tile = (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      {typeof icon === 'number' ? (
        <AppText variant="button" color={ink}>
          {icon}
        </AppText>
      ) : (
        <Icon name={icon} color={ink} />
      )}
    </View>
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!stacked && tile}
      <View style={styles.texts}>
        {stacked && tile}
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {stacked && status}
        {children}
      </View>
      {!stacked && status}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
