import { useState, type ReactElement } from 'react';
import { AppText, Button, Card, Section, Sheet } from '@/components/ui';
import { eraseOfflineData } from '@/src/defibrillators/offlineAreas';
import { MAX_CACHE_BYTES, type CacheEntry } from '@/src/defibrillators/tileCache';
import { useI18n } from '@/src/i18n/I18nProvider';
import { ChangeButton } from './ChangeButton';

/** The room that the tiles take, and the way to erase them. */
export function StoredData({ stored }: { stored: CacheEntry[] }): ReactElement {
  const { t, locale } = useI18n();
  const [confirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);
  const used = stored.reduce((total, { bytes }) => total + bytes, 0);
  // Rounded up to a tenth, so that a little never reads as nothing.
  const megabytes = (bytes: number): string =>
    (Math.ceil(bytes / 100_000) / 10).toLocaleString(locale);
  return (
    <Section title={t('finder.storageTitle')}>
      <Card>
        <AppText variant="strong">
          {used > 0
            ? t('finder.storageUsed', { used: megabytes(used), most: megabytes(MAX_CACHE_BYTES) })
            : t('finder.storageEmpty')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('finder.storageText')}
        </AppText>
        {used > 0 && (
          <Button
            look="secondary"
            icon="trash-outline"
            label={t('finder.erase')}
            onPress={() => setConfirming(true)}
          />
        )}
      </Card>
      {confirming && (
        <Sheet title={t('finder.eraseTitle')} onClose={close}>
          <AppText>{t('finder.eraseText')}</AppText>
          <ChangeButton
            look="emergency"
            label={t('finder.eraseConfirm')}
            failure={t('finder.storageFailed')}
            change={eraseOfflineData}
            onDone={close}
          />
          <Button look="secondary" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </Section>
  );
}
