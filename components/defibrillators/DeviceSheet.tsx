import type { ReactElement } from 'react';
import { useCalling } from '@/components/calling/CallContext';
import { AppText, Button, Section, Sheet } from '@/components/ui';
import type { Aed } from '@/src/defibrillators/aed';
import { availabilityAt } from '@/src/defibrillators/availability';
import { describeHours } from '@/src/defibrillators/describeHours';
import type { Point } from '@/src/defibrillators/grid';
import { VOICE_NUMBERS } from '@/src/emergency/numbers';
import { useNow } from '@/src/hooks/useNow';
import { useI18n } from '@/src/i18n/I18nProvider';
import { metresBetween } from '@/src/location/distance';
import { AccessLines } from './AccessLines';
import { AvailabilityPill } from './AvailabilityPill';
import { Distance } from './Distance';
import { WalkButton } from './WalkButton';

const [MEDICAL_NUMBER] = VOICE_NUMBERS;

interface Props {
  aed: Aed;
  position: Point;
  onClose: () => void;
}

/** The Device card. It covers the call bar, so it has a call button of its own. */
export function DeviceSheet({ aed, position, onClose }: Props): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { call } = useCalling();
  const now = new Date(useNow());

  function callForHelp(): void {
    onClose();
    call(MEDICAL_NUMBER);
  }

  return (
    <Sheet title={aed.name} onClose={onClose}>
      <Distance metres={metresBetween(position, aed)} />
      <AvailabilityPill availability={availabilityAt(aed.hours, now)} />
      <WalkButton to={aed} />
      <Section title={t('finder.access')}>
        <AccessLines aed={aed} />
      </Section>
      <Section title={t('finder.hours')}>
        <AppText>{describeHours(aed.hours, i18n).join('\n')}</AppText>
      </Section>
      <Button
        look="emergency"
        icon="call"
        label={t('calling.call', { number: MEDICAL_NUMBER })}
        onPress={callForHelp}
      />
    </Sheet>
  );
}
