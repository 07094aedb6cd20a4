import type { ReactElement } from 'react';
import { GESTURES } from '@/src/cpr/gestures';
import type { Age } from '@/src/cpr/age';
import { LargeGesture } from './LargeGesture';
import { Reminders } from './Reminders';

/** What to know before the first compression. */
export function Briefing({ age }: { age: Age }): ReactElement {
  return (
    <>
      <LargeGesture gesture={GESTURES[age].hands} />
      <Reminders
        lines={[
          { icon: 'alert-circle', text: 'cpr.gasping' },
          { icon: 'call', text: 'cpr.callFirst' },
          { icon: 'flash', text: 'cpr.sendForAed' },
        ]}
      />
    </>
  );
}
