import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { NoCatalog } from '@/components/shop/NoCatalog';
import { Storefront } from '@/components/shop/Storefront';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useCatalogCopy } from '@/src/shop/useCatalogCopy';

export function ShopScreen(): ReactElement {
  const { t } = useI18n();
  const { copy, loading, problem, refresh } = useCatalogCopy();
  return (
    <Page title={t('shop.title')} exit="none" scrolls={!copy}>
      {copy ? (
        <Storefront copy={copy} problem={problem} onRefresh={refresh} />
      ) : (
        <NoCatalog problem={loading ? null : problem} onRetry={refresh} />
      )}
    </Page>
  );
}
