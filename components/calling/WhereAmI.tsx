import type { ReactElement } from 'react';
import { AppText, Button, Section } from '@/components/ui';
import { PositionStatus } from '@/components/location/PositionStatus';
import { accuracyOf, spokenCoordinates } from '@/src/emergency/coordinates';
import { useI18n } from '@/src/i18n/I18nProvider';
import { usePosition } from '@/src/location/usePosition';
import type { Fix } from '@/src/services/location';
import { CallBar } from './CallBar';
import { useCalling } from './CallContext';

export function WhereAmI(): ReactElement {
  const { position, retry } = usePosition();
  return (
    <>
      <PositionStatus position={position} onRetry={retry} />
      {position.status === 'found' && <Coordinates fix={position.fix} />}
      <CallBar />
    </>
  );
}

function Coordinates({ fix }: { fix: Fix }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { text114 } = useCalling();
  const { latitude, longitude } = spokenCoordinates(fix, i18n);
  return (
    <>
      <Section title={t('calling.latitude')}>
        <AppText variant="display" selectable>
          {latitude}
        </AppText>
      </Section>
      <Section title={t('calling.longitude')}>
        <AppText variant="display" selectable>
          {longitude}
        </AppText>
      </Section>
      <AppText variant="title">{accuracyOf(fix, t)}</AppText>
      <AppText>{t('calling.readOut')}</AppText>
      <Button
        look="secondary"
        icon="chatbubble-outline"
        label={t('calling.smsWithPosition')}
        onPress={() => text114(fix)}
      />
    </>
  );
}
