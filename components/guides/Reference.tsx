import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import type { Guide } from '@/src/guides/guide';
import { useI18n } from '@/src/i18n/I18nProvider';

export function Reference({ guide }: { guide: Guide }): ReactElement {
  const { t, localize } = useI18n();
  return (
    <AppText variant="caption" color="textSecondary">
      {t('guides.reference', { reference: localize(guide.reference) })}
    </AppText>
  );
}
