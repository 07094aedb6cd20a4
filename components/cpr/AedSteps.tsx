import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import type { Age } from '@/src/cpr/age';
import { GESTURES } from '@/src/cpr/gestures';
import { useI18n } from '@/src/i18n/I18nProvider';
import { LargeGesture } from './LargeGesture';
import { Reminders } from './Reminders';

export function AedSteps({ age }: { age: Age }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <AppText role="heading" variant="bar" color="white">
        {t('cpr.obeyAed')}
      </AppText>
      <LargeGesture gesture={GESTURES[age].pads} />
      <Reminders
        lines={[
          { icon: 'hand-left', text: 'cpr.handsOff' },
          { icon: 'heart', text: 'cpr.resumeAtOnce' },
        ]}
      />
    </>
  );
}
