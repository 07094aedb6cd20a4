import type { ReactElement } from 'react';
import { Pill } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

export function CertifiedPill(): ReactElement {
  const { t } = useI18n();
  return <Pill tone="good" icon="shield-checkmark" label={t('shop.certified')} />;
}
