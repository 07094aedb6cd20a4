import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { colors, radii, spacing } from './tokens';
import { useLargeText } from './useLargeText';

interface Props {
  icon: IconName | 'spinner';
  title: string;
  text?: string;
  /** The way out, usually a `Button`. */
  children?: ReactNode;
}

/** A loading, empty, offline or error state. */
export function StateMessage({ icon, title, text, children }: Props): ReactElement {
  // Large text would push the way out off the screen, so that comes before the explanation.
  const largeText = useLargeText();
  return (
    <Card style={styles.card}>
      {!largeText && (
        <View style={styles.disc}>
          {icon === 'spinner' ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name={icon} size={30} color="primary" />
          )}
        </View>
      )}
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      {largeText && children}
      {text ? (
        <AppText color="textSecondary" centered>
          {text}
        </AppText>
      ) : null}
      {!largeText && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  disc: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
