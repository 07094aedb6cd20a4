import { useState, type ReactElement } from 'react';
import { AppText, Button, Row, Sheet } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useProgress } from '@/src/progress/ProgressProvider';

export function ResetRow(): ReactElement {
  const { t } = useI18n();
  const { reset } = useProgress();
  const [confirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);

  function confirm(): void {
    reset();
    close();
  }

  return (
    <>
      <Row
        icon="trash"
        tone="emergency"
        title={t('profile.reset')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Sheet title={t('profile.resetTitle')} onClose={close}>
          <AppText>{t('profile.resetText')}</AppText>
          <Button look="emergency" label={t('profile.resetConfirm')} onPress={confirm} />
          <Button look="secondary" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
