import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, spacing, Touchable } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { formatPrice } from '@/src/shop/formatPrice';
import type { Product } from '@/src/shop/product';
import { CertifiedPill } from './CertifiedPill';
import { ProductPhoto } from './ProductPhoto';

export const ProductTile = memo(function ProductTile({
  product,
}: {
  product: Product;
}): ReactElement {
  const navigation = useNavigation();
  const { t, locale } = useI18n();
  const price = formatPrice(product.priceEuroCents, locale);
  const facts = product.certified ? [price, t('shop.certified')] : [price];
  return (
    <Touchable
      aria-label={[product.name, ...facts].join(', ')}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      style={styles.grow}
    >
      <Card style={styles.card}>
        <ProductPhoto product={product} />
        <View style={styles.texts}>
          <AppText variant="captionStrong" numberOfLines={4} style={styles.grow}>
            {product.name}
          </AppText>
          {product.certified && <CertifiedPill />}
          <AppText variant="button" color="primaryDark">
            {price}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  texts: { flexGrow: 1, alignItems: 'flex-start', gap: spacing.xs, padding: spacing.xs },
});
