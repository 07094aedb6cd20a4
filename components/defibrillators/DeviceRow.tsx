import type { ReactElement } from 'react';
import { Row } from '@/components/ui';
import type { Aed } from '@/src/defibrillators/aed';
import { formatDistance, formatRoundTrip } from '@/src/defibrillators/directions';
import type { RankedAed } from '@/src/defibrillators/recommend';
import { useI18n } from '@/src/i18n/I18nProvider';
import { AVAILABILITY_LOOKS, AvailabilityPill } from './AvailabilityPill';

export function DeviceRow({
  device,
  onOpen,
}: {
  device: RankedAed;
  onOpen: (aed: Aed) => void;
}): ReactElement {
  const i18n = useI18n();
  const { aed, metres, rank, availability } = device;
  const facts = [
    formatDistance(metres, i18n),
    i18n.t(aed.indoor ? 'finder.indoors' : 'finder.outdoors'),
    formatRoundTrip(metres, i18n),
  ];
  return (
    <Row
      icon={rank}
      tone={AVAILABILITY_LOOKS[availability].tone}
      title={aed.name}
      subtitle={facts.join(' · ')}
      onPress={() => onOpen(aed)}
    >
      <AvailabilityPill availability={availability} />
    </Row>
  );
}
