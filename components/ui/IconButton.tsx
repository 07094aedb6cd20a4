import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The name that a screen reader gives the button. */
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
