import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { spacing, type ColorName, type typography } from './tokens';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
  variant?: keyof typeof typography;
}

/** One item of a short list, with an icon for a bullet. */
export function IconLine({ icon, text, color = 'text', variant }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
