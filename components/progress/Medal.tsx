import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radii, type IconName } from '@/components/ui';

export function Medal({
  icon,
  locked = false,
}: {
  icon: IconName;
  locked?: boolean;
}): ReactElement {
  return (
    <View style={[styles.medal, locked && styles.locked]}>
      <Icon name={icon} size={26} color={locked ? 'icon' : 'white'} />
      {locked && (
        <View style={styles.padlock}>
          <Icon name="lock-closed" size={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.gold,
    backgroundColor: colors.primary,
  },
  locked: { borderColor: colors.hairline, backgroundColor: colors.muted },
  padlock: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
