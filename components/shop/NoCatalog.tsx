import type { ReactElement } from 'react';
import { Button, StateMessage } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { CatalogProblem } from '@/src/shop/useCatalogCopy';

interface Props {
  /** Null while the products are loading. */
  problem: CatalogProblem | null;
  onRetry: () => void;
}

export function NoCatalog({ problem, onRetry }: Props): ReactElement {
  const { t } = useI18n();
  if (!problem) return <StateMessage icon="spinner" title={t('shop.loading')} />;
  return (
    <StateMessage
      icon="cloud-offline"
      title={t(`shop.${problem}Title`)}
      text={t(`shop.${problem}Text`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  );
}
