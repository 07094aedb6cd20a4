import { useMemo, useState, type ReactElement } from 'react';
import { SearchField, Section, useAnnouncement } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { CatalogCopy } from '@/src/shop/catalogCopy';
import { createProductSearch, type CategoryFilter } from '@/src/shop/search';
import type { CatalogProblem } from '@/src/shop/useCatalogCopy';
import { CategoryChips } from './CategoryChips';
import { CopyBanner } from './CopyBanner';
import { NoMatch } from './NoMatch';
import { ProductGrid } from './ProductGrid';

interface Props {
  copy: CatalogCopy;
  problem: CatalogProblem | null;
  onRefresh: () => Promise<unknown>;
}

/** The search field, the categories, and the products that they leave. */
export function Storefront({ copy, problem, onRefresh }: Props): ReactElement {
  const { t } = useI18n();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [refreshing, setRefreshing] = useState(false);

  const search = useMemo(() => createProductSearch(copy.products), [copy.products]);
  const { matches, matchesElsewhere, suggestions } = search(query, category);
  const found = matches.length > 0;
  const outcome = found ? t('shop.count', { count: matches.length }) : t('shop.noMatch');
  useAnnouncement(query !== '' || category !== 'all' ? outcome : undefined);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <ProductGrid
      products={found ? matches : suggestions}
      refreshing={refreshing}
      onRefresh={refresh}
    >
      <SearchField
        label={t('shop.search')}
        placeholder={t('shop.searchExamples')}
        value={query}
        onChange={setQuery}
      />
      <CategoryChips value={category} onChange={setCategory} />
      <CopyBanner copy={copy} problem={problem} onRefresh={refresh} />
      {!found && <NoMatch matchesElsewhere={matchesElsewhere} onWiden={() => setCategory('all')} />}
      <Section title={found ? outcome : t('shop.suggestions')} />
    </ProductGrid>
  );
}
