import type { ReactElement } from 'react';
import { Pill, Wrap, type IconName, type Tone } from '@/components/ui';
import type { Availability } from '@/src/defibrillators/availability';
import { useI18n } from '@/src/i18n/I18nProvider';

export const AVAILABILITY_LOOKS: Record<Availability, { tone: Tone; icon: IconName }> = {
  always: { tone: 'good', icon: 'checkmark-circle' },
  open: { tone: 'good', icon: 'checkmark-circle' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
  notGiven: { tone: 'review', icon: 'help-circle' },
  text: { tone: 'review', icon: 'help-circle' },
};

export function AvailabilityPill({ availability }: { availability: Availability }): ReactElement {
  const { t } = useI18n();
  return (
    <Wrap>
      <Pill label={t(`finder.${availability}`)} {...AVAILABILITY_LOOKS[availability]} />
    </Wrap>
  );
}
