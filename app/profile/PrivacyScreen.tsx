import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { AppText, TextCard } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

const TOPICS = [
  { name: 'kept', icon: 'phone-portrait' },
  { name: 'finder', icon: 'flash' },
  { name: 'map', icon: 'map' },
  { name: 'shop', icon: 'bag' },
  { name: 'calls', icon: 'call' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Page title={t('privacy.title')}>
      <AppText variant="title">{t('privacy.lead')}</AppText>
      {TOPICS.map(({ name, icon }) => (
        <TextCard
          key={name}
          icon={icon}
          title={t(`privacy.${name}Title`)}
          text={t(`privacy.${name}Text`)}
        />
      ))}
    </Page>
  );
}
