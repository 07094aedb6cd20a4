import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { buttonLooks, colors, radii, spacing, targets } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof buttonLooks;
}

export function Button({ label, icon, look = 'primary', style, ...rest }: Props): ReactElement {
  const { ink, fill, border } = buttonLooks[look];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...rest}
    >
      {icon && <Icon name={icon} color={ink} />}
      <AppText variant="button" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targets.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
