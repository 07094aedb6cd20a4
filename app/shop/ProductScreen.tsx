import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Page } from '@/components/layout/Page';
import { OrderButton } from '@/components/shop/OrderButton';
import { ProductCard } from '@/components/shop/ProductCard';
import { Button, StateMessage, TextCard } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { hostOf } from '@/src/shop/hostOf';
import { useCatalogCopy } from '@/src/shop/useCatalogCopy';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>): ReactElement {
  const { t } = useI18n();
  const { copy } = useCatalogCopy();
  const product = copy?.products.find(({ id }) => id === route.params.productId);

  if (!product) {
    return (
      <Page title={t('shop.product')}>
        <StateMessage icon="bag-remove" title={t('shop.goneTitle')} text={t('shop.goneText')}>
          <Button look="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
        </StateMessage>
      </Page>
    );
  }

  const order = (): void => navigation.navigate('SellerPage', { url: product.pageUrl });
  return (
    <Page title={t('shop.product')} footer={<OrderButton onPress={order} />}>
      <ProductCard product={product} />
      <TextCard
        icon="storefront-outline"
        title={t('shop.sellerTitle')}
        text={t('shop.sellerText', { host: hostOf(product.pageUrl) })}
      />
    </Page>
  );
}
