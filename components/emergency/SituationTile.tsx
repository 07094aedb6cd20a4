import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  colors,
  Icon,
  radii,
  spacing,
  Touchable,
  useLargeText,
  useShortScreen,
  type IconName,
} from '@/components/ui';

interface Props {
  icon: IconName;
  title: string;
  /** What one sees, since a bystander may not know the name for it. */
  signs: string;
  urgent: boolean;
  onPress: () => void;
}

export function SituationTile({ icon, title, signs, urgent, onPress }: Props): ReactElement {
  const largeText = useLargeText();
  const short = useShortScreen();
  const tight = short && !largeText;
  const ink = urgent ? 'white' : 'text';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, short && styles.short, urgent && styles.urgent]}
    >
      {!short && !largeText && (
        <Icon name={icon} size={32} color={urgent ? 'white' : 'emergencyDeep'} />
      )}
      <AppText variant={tight ? 'control' : 'button'} color={ink}>
        {title}
      </AppText>
      <AppText variant={tight ? 'caption' : 'control'} color={ink}>
        {signs}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  short: {
    justifyContent: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
  },
  urgent: { backgroundColor: colors.emergencyDark },
});
