import { usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { AedSteps } from '@/components/cpr/AedSteps';
import { Briefing } from '@/components/cpr/Briefing';
import { Coaching } from '@/components/cpr/Coaching';
import { Controls } from '@/components/cpr/Controls';
import { Counter } from '@/components/cpr/Counter';
import { SessionTimes } from '@/components/cpr/SessionTimes';
import { SmallCounter } from '@/components/cpr/SmallCounter';
import { SoundNotice } from '@/components/cpr/SoundNotice';
import { VoiceSwitch } from '@/components/cpr/VoiceSwitch';
import { AgeSegments } from '@/components/emergency/AgeSegments';
import { FindAedButton } from '@/components/emergency/FindAedButton';
import { FullGuideButton } from '@/components/emergency/FullGuideButton';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { Button, Segments } from '@/components/ui';
import { useSoundFailed } from '@/src/cpr/BeatProvider';
import { useCpr } from '@/src/cpr/CprProvider';
import { CPR_GUIDES } from '@/src/cpr/gestures';
import { rhythmFor, type CprMode } from '@/src/cpr/rhythm';
import { useI18n } from '@/src/i18n/I18nProvider';

export function CprScreen({ route }: ScreenProps<'Cpr'>): ReactElement {
  const { t } = useI18n();
  const { session, send } = useCpr();
  const { status, age, mode, aedPresent, startedAt, stoppedAt } = session;
  const underWay = status !== 'idle';
  // On a small phone the notice under the cue is out of view, so the title says it too.
  const title = useSoundFailed() ? 'cpr.noSound' : 'cpr.title';

  useLayoutEffect(() => send({ type: 'opened', age: route.params.age }), [route.params, send]);
  // Only Stop ends it: a back gesture made by a hand on the phone does nothing.
  usePreventRemove(underWay, () => undefined);

  return (
    <EmergencyPage
      title={t(status === 'paused' ? 'cpr.paused' : title)}
      exit={underWay ? 'none' : 'back'}
      headerEnd={aedPresent ? status === 'running' && <SmallCounter /> : <VoiceSwitch />}
      contentKey={`${underWay} ${aedPresent}`}
      actions={
        <>
          {startedAt !== null && <SessionTimes startedAt={startedAt} stoppedAt={stoppedAt} />}
          <Controls />
        </>
      }
    >
      <AgeSegments age={age} onChange={(chosen) => send({ type: 'choseAge', age: chosen })} />
      {aedPresent && <AedSteps age={age} />}
      {!aedPresent && !underWay && <Briefing age={age} />}
      {!aedPresent && underWay && <Counter rhythm={rhythmFor(age, mode)} />}
      {!aedPresent && underWay && <Coaching age={age} />}
      <SoundNotice />
      <Segments<CprMode>
        look="night"
        label={t('cpr.mode')}
        options={[
          { value: 'breaths', label: t('cpr.withBreaths') },
          { value: 'compressionsOnly', label: t('cpr.compressionsOnly') },
        ]}
        value={mode}
        onChange={(chosen) => send({ type: 'choseMode', mode: chosen })}
      />
      {aedPresent ? (
        <Button
          look="night"
          label={t('cpr.aedNotHere')}
          onPress={() => send({ type: 'aedDismissed' })}
        />
      ) : (
        <FindAedButton look="night" />
      )}
      {(aedPresent || !underWay) && (
        <FullGuideButton guideId={aedPresent ? 'defibrillator' : CPR_GUIDES[age]} />
      )}
    </EmergencyPage>
  );
}
