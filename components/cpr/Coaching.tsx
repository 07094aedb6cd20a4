import type { ReactElement } from 'react';
import { AppText, useShortScreen } from '@/components/ui';
import type { Age } from '@/src/cpr/age';
import { useCue } from '@/src/cpr/BeatProvider';
import { GESTURES } from '@/src/cpr/gestures';
import { useI18n } from '@/src/i18n/I18nProvider';
import { GestureRow } from './GestureRow';

/** Shows what the voice says, with the gesture of the moment. */
export function Coaching({ age }: { age: Age }): ReactElement {
  const { t } = useI18n();
  const cue = useCue();
  const short = useShortScreen();
  return (
    <>
      <AppText variant={short ? 'bar' : 'instruction'} color="white" centered>
        {t(`cpr.${cue}`)}
      </AppText>
      <GestureRow gesture={GESTURES[age][cue === 'breaths' ? 'breaths' : 'hands']} />
    </>
  );
}
