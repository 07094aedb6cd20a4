import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { colors, spacing } from './tokens';

/** A card of rows, with a hairline between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
