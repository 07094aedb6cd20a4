import type { ReactElement } from 'react';
import { Button, IconLine } from '@/components/ui';
import { useOnline } from '@/src/hooks/useOnline';
import { useI18n } from '@/src/i18n/I18nProvider';

export function OrderButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useI18n();
  const online = useOnline();
  return (
    <>
      {!online && (
        <IconLine
          icon="cloud-offline"
          variant="control"
          color="review"
          text={t('shop.orderOffline')}
        />
      )}
      <Button icon="bag-handle" label={t('shop.order')} disabled={!online} onPress={onPress} />
    </>
  );
}
