import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  role?: 'button' | 'switch' | 'radio';
  /** For a switch or a radio. */
  checked?: boolean;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role = 'button',
  checked,
  iconOnly,
  onPress,
}: Props): ReactElement {
  const ink = checked ? 'white' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      {!iconOnly && (
        <AppText variant="control" color={ink} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
