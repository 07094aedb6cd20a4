import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { AppText, TextCard } from '@/components/ui';
import manifest from '@/package.json';
import { useI18n } from '@/src/i18n/I18nProvider';

export function AboutScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Page title={t('about.title')}>
      <AppText variant="title">{t('common.tagline')}</AppText>
      <AppText color="textSecondary">{t('about.version', { version: manifest.version })}</AppText>
      <TextCard icon="book" title={t('about.sourcesTitle')} text={t('about.sourcesText')} />
      <TextCard icon="flash" title={t('about.dataTitle')} text={t('about.dataText')} />
      <TextCard icon="code-slash" title={t('about.licencesTitle')} text={t('about.licencesText')} />
    </Page>
  );
}
