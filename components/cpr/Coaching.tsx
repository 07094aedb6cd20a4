import type { ReactElement } from 'react';
import type { Age } from '@/src/cpr/age';
import { useCue } from '@/src/cpr/BeatProvider';
import { GESTURES } from '@/src/cpr/gestures';
import { useI18n } from '@/src/i18n/I18nProvider';
import { GestureRow } from './GestureRow';

/** Shows what the voice says, with the gesture of the moment. */
export function Coaching({ age }: { age: Age }): ReactElement {
  const { t } = useI18n();
  const cue = useCue();
  return (
    <GestureRow
      cue={t(`cpr.${cue}`)}
      gesture={GESTURES[age][cue === 'breaths' ? 'breaths' : 'hands']}
    />
  );
}
