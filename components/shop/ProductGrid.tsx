import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useBottomClearance, useLargeText } from '@/components/ui';
import type { Product } from '@/src/shop/product';
import { ProductTile } from './ProductTile';

const TABLET_WIDTH = 600;
/** Few screens of tiles are kept mounted, as each keystroke can replace them all. */
const MOUNTED_SCREENS = 5;

interface Props {
  products: Product[];
  refreshing: boolean;
  onRefresh: () => void;
  /** Shown above the products, and scrolls with them. */
  children: ReactNode;
}

export function ProductGrid({ products, refreshing, onRefresh, children }: Props): ReactElement {
  const usualColumns = useWindowDimensions().width >= TABLET_WIDTH ? 4 : 2;
  const columns = useLargeText() ? usualColumns / 2 : usualColumns;
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      // A mounted list can't change its number of columns.
      key={columns}
      numColumns={columns}
      data={products}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <ProductTile product={item} />
        </View>
      )}
      windowSize={MOUNTED_SCREENS}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      refreshing={refreshing}
      onRefresh={onRefresh}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  header: { gap: spacing.sm, padding: spacing.xs },
  cell: { padding: spacing.xs },
});
