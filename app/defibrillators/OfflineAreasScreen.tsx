import type { ReactElement } from 'react';
import { AreaRow } from '@/components/defibrillators/AreaRow';
import { StoredData } from '@/components/defibrillators/StoredData';
import { Page } from '@/components/layout/Page';
import { AppText, Button, RowGroup, StateMessage } from '@/components/ui';
import { PLACES } from '@/src/defibrillators/keptAreas';
import { useOfflineAreas } from '@/src/defibrillators/useOfflineAreas';
import { useI18n } from '@/src/i18n/I18nProvider';

export function OfflineAreasScreen(): ReactElement {
  const { t } = useI18n();
  const { data, isError, refetch } = useOfflineAreas();
  return (
    <Page title={t('finder.areasTitle')}>
      <AppText color="textSecondary">{t('finder.areasLead')}</AppText>
      {isError && (
        <StateMessage icon="warning-outline" title={t('finder.storageFailed')}>
          <Button label={t('common.retry')} onPress={() => void refetch()} />
        </StateMessage>
      )}
      {data && (
        <>
          <RowGroup>
            {PLACES.map((place) => (
              <AreaRow
                key={place}
                place={place}
                area={data.areas.find((area) => area.place === place)}
                stored={data.stored}
              />
            ))}
          </RowGroup>
          <StoredData stored={data.stored} />
        </>
      )}
    </Page>
  );
}
