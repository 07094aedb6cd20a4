import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './tokens';
import { useLargeText } from './useLargeText';

/** A grid that shares out the height it is given. Large text gets a single column. */
export function TwoColumns({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = useLargeText() ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (cell) => (
        <View style={{ flexGrow: 1, flexBasis }}>{cell}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
  },
});
