import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { spacing } from './tokens';

type ButtonProps = ComponentProps<typeof Button>;

/** A lesser action on a third of the width, and the main one at the thumb. */
export function ButtonPair({
  lesser,
  main,
}: {
  lesser: ButtonProps;
  main: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.pair}>
      <Button look="secondary" style={styles.lesser} {...lesser} />
      <Button style={styles.main} {...main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  lesser: { minWidth: '33%' },
  main: { flex: 1 },
});
