import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Search } from '@/components/defibrillators/Search';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { PositionStatus } from '@/components/location/PositionStatus';
import { IconLine, Row, RowGroup } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { usePosition } from '@/src/location/usePosition';
import { useServices } from '@/src/services/ServicesContext';

export function FinderScreen({ navigation, route }: ScreenProps<'Finder'>): ReactElement {
  const { t } = useI18n();
  const { links } = useServices();
  const { position, retry } = usePosition();
  const approximate = position.status === 'found' && position.approximate;
  const fromHome = route.params.from === 'home';

  const offers = (approximate || fromHome) && (
    <RowGroup>
      {approximate && (
        <Row
          icon="locate"
          tone="review"
          title={t('finder.allowPrecise')}
          onPress={() => void links.openSettings()}
        />
      )}
      {fromHome && (
        <Row
          icon="cloud-download"
          title={t('finder.keepArea')}
          subtitle={t('finder.keepAreaHint')}
          onPress={() => navigation.navigate('OfflineAreas')}
        />
      )}
    </RowGroup>
  );

  return (
    <EmergencyPage title={t('finder.title')}>
      <IconLine icon="alert-circle" text={t('finder.alone')} color="white" variant="control" />
      <PositionStatus position={position} onRetry={retry} />
      {position.status === 'found' && <Search position={position.fix} offers={offers} />}
    </EmergencyPage>
  );
}
