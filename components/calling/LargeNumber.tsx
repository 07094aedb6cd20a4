import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import { POISON_CENTRE_NUMBER } from '@/src/emergency/numbers';
import { useI18n } from '@/src/i18n/I18nProvider';

export function LargeNumber({ number }: { number: string }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <AppText>{t('calling.useAnotherPhone')}</AppText>
      <AppText
        variant={number === POISON_CENTRE_NUMBER ? 'display' : 'counter'}
        color="emergencyDark"
        centered
      >
        {number}
      </AppText>
    </>
  );
}
