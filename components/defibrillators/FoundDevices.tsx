import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText, Button, Chip, Notice, RowGroup, useAnnouncement } from '@/components/ui';
import type { Aed } from '@/src/defibrillators/aed';
import { formatDistance } from '@/src/defibrillators/directions';
import type { Point } from '@/src/defibrillators/grid';
import { rankDevices, recommend } from '@/src/defibrillators/recommend';
import { RADII_METRES, type Found } from '@/src/defibrillators/search';
import { useNow } from '@/src/hooks/useNow';
import { useI18n } from '@/src/i18n/I18nProvider';
import { AnswerCard } from './AnswerCard';
import { DeviceRow } from './DeviceRow';
import { MapPanel } from './MapPanel';
import { StoredNotice } from './StoredNotice';

/** A city centre has hundreds of devices within a kilometre. */
const PAGE_SIZE = 10;

interface Props {
  found: Found;
  updating: boolean;
  position: Point;
  /** Goes between the map and the list. */
  offers: ReactNode;
  onOpen: (aed: Aed) => void;
  onRetry: () => void;
}

/** The answer, what to know about it, then the map and the list. */
export function FoundDevices({
  found,
  updating,
  position,
  offers,
  onOpen,
  onRetry,
}: Props): ReactElement {
  const i18n = useI18n();
  const { t, formatDate } = i18n;
  const [listed, setListed] = useState(PAGE_SIZE);
  const devices = rankDevices(found.devices, new Date(useNow()));
  const { answer, surer } = recommend(devices);
  const shown = devices.filter(
    (device) => device.rank <= listed || device === answer || device === surer,
  );
  const radius = formatDistance(found.radius, i18n);
  useAnnouncement(answer?.aed.name);

  return (
    <>
      {answer && <AnswerCard device={answer} onOpen={onOpen} />}
      {found.partial && (
        <Notice icon="warning-outline" text={t('finder.partial')}>
          {!updating && <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />}
        </Notice>
      )}
      {answer?.availability === 'closed' && (
        <Notice icon="moon-outline" text={t('finder.allClosed')} />
      )}
      {found.radius > RADII_METRES[0] && (
        <Notice tone="primary" icon="expand-outline" text={t('finder.widened', { radius })} />
      )}
      <StoredNotice storedAt={found.storedAt} updating={updating} />
      {surer && <AnswerCard second device={surer} onOpen={onOpen} />}

      <MapPanel position={position} devices={shown} onOpen={onOpen} />
      {offers}
      <AppText role="heading" variant="captionStrong" color="nightTextSecondary">
        {t('finder.within', { count: devices.length, radius })}
      </AppText>
      <RowGroup>
        {shown.map((device) => (
          <DeviceRow key={device.aed.id} device={device} onOpen={onOpen} />
        ))}
      </RowGroup>
      {shown.length < devices.length && (
        <Button
          look="night"
          label={t('finder.showMore')}
          onPress={() => setListed(listed + PAGE_SIZE)}
        />
      )}
      {found.updatedAt && (
        <AppText variant="caption" color="nightTextSecondary">
          {t('finder.source', { date: formatDate(new Date(found.updatedAt)) })}
        </AppText>
      )}
    </>
  );
}
