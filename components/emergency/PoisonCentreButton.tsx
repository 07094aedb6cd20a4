import type { ReactElement } from 'react';
import { useCalling } from '@/components/calling/CallContext';
import { Button } from '@/components/ui';
import { POISON_CENTRE_NUMBER } from '@/src/emergency/numbers';
import { useI18n } from '@/src/i18n/I18nProvider';

export function PoisonCentreButton(): ReactElement {
  const { t } = useI18n();
  const { call } = useCalling();
  return (
    <Button
      icon="call"
      label={POISON_CENTRE_NUMBER}
      aria-label={t('calling.call', { number: POISON_CENTRE_NUMBER })}
      onPress={() => call(POISON_CENTRE_NUMBER)}
    />
  );
}
