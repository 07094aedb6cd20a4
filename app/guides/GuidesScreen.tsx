import { useMemo, useState, type ReactElement } from 'react';
import { GuideRow } from '@/components/guides/GuideRow';
import { Page } from '@/components/layout/Page';
import { TrainerRow } from '@/components/training/TrainerRow';
import { Button, RowGroup, SearchField, Section, StateMessage } from '@/components/ui';
import { GUIDE_CATEGORIES } from '@/src/guides/guide';
import { ALL_GUIDES } from '@/src/guides/guides';
import { createGuideSearch } from '@/src/guides/search';
import { useI18n } from '@/src/i18n/I18nProvider';

export function GuidesScreen(): ReactElement {
  const { t, language } = useI18n();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createGuideSearch(ALL_GUIDES, language), [language]);
  const found = search(query);
  const groups = GUIDE_CATEGORIES.map((category) => ({
    category,
    guides: found.filter((guide) => guide.category === category),
  })).filter(({ guides }) => guides.length > 0);

  return (
    <Page title={t('guides.title')} exit="none">
      <SearchField
        label={t('guides.search')}
        placeholder={t('guides.searchExamples')}
        value={query}
        onChange={setQuery}
      />
      {groups.map(({ category, guides }) => (
        <Section key={category} title={t(`guides.${category}`)}>
          <RowGroup>
            {guides.map((guide) => (
              <GuideRow key={guide.id} guide={guide} />
            ))}
          </RowGroup>
          {category === 'cardiac' && query === '' && <TrainerRow />}
        </Section>
      ))}
      {found.length === 0 && (
        <StateMessage icon="search" title={t('guides.noMatch')} text={t('guides.noMatchHint')}>
          <Button look="secondary" label={t('guides.showAll')} onPress={() => setQuery('')} />
        </StateMessage>
      )}
    </Page>
  );
}
