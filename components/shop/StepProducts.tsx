import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { ProductKey } from '@/src/shop/productKeys';
import { recommendedProduct } from '@/src/shop/ranking';
import { useCatalogCopy } from '@/src/shop/useCatalogCopy';

/**
 * A chip for each thing that a step uses and the seller has. It names the thing in the reader's
 * language, since a seller's own name for it can run to several lines.
 */
export function StepProducts({ productIds }: { productIds: ProductKey[] }): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { copy } = useCatalogCopy();
  return productIds.map((key) => {
    const product = copy && recommendedProduct(copy.products, key);
    if (!product) return null;
    return (
      <Chip
        key={key}
        icon="bag-outline"
        label={t('shop.recommended', { product: t(`shop.${key}`) })}
        onPress={() => navigation.navigate('Product', { productId: product.id })}
      />
    );
  });
}
