import type { ReactElement } from 'react';
import { Chip, Notice } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { CatalogCopy } from '@/src/shop/catalogCopy';
import type { CatalogProblem } from '@/src/shop/useCatalogCopy';

interface Props {
  copy: CatalogCopy;
  problem: CatalogProblem | null;
  onRefresh: () => void;
}

/** Says so when the products shown may not be all that the seller offers today. */
export function CopyBanner({ copy, problem, onRefresh }: Props): ReactElement | null {
  const { t, formatDate } = useI18n();
  if (problem) {
    const date = formatDate(new Date(copy.fetchedAt));
    return (
      <Notice icon="cloud-offline" text={t(`shop.${problem}Banner`, { date })}>
        {problem === 'unreachable' && (
          <Chip icon="refresh" label={t('common.retry')} onPress={onRefresh} />
        )}
      </Notice>
    );
  }
  if (!copy.abridged) return null;
  return (
    <Notice icon="information-circle" tone="primary" text={t('shop.abridgedBanner')}>
      <Chip icon="refresh" label={t('shop.loadAll')} onPress={onRefresh} />
    </Notice>
  );
}
