import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, radii, spacing } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { typeset } from '@/src/i18n/typeset';
import { formatPrice } from '@/src/shop/formatPrice';
import type { Product } from '@/src/shop/product';
import { CertifiedPill } from './CertifiedPill';
import { ProductPhoto } from './ProductPhoto';

/** Leaves the name and the price in view under the photo. */
const PHOTO_SHARE_OF_HEIGHT = 0.3;

export function ProductCard({ product }: { product: Product }): ReactElement {
  const { locale } = useI18n();
  const { height } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={[styles.photo, { maxWidth: height * PHOTO_SHARE_OF_HEIGHT }]}>
        <ProductPhoto product={product} />
      </View>
      <AppText role="heading" variant="title">
        {product.name}
      </AppText>
      <View style={styles.facts}>
        <AppText variant="instruction" color="primaryDark">
          {formatPrice(product.priceEuroCents, locale)}
        </AppText>
        {product.certified && <CertifiedPill />}
      </View>
      {product.description !== '' && (
        <AppText color="textSecondary">{typeset(product.description)}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet },
  photo: { width: '100%', alignSelf: 'center' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
