import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSpeech } from '@/src/hooks/useSpeech';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useServices } from '@/src/services/ServicesContext';
import { cueAt, type Cue } from './cues';
import { startMetronome, type Tick } from './metronome';
import { rhythmFor, type Beat } from './rhythm';
import { maySpeak, type CprSession } from './session';
import { vibrate } from './vibrate';

interface SessionTick extends Tick {
  cue: Cue;
  /** The session that this tick belongs to. */
  startedAt: number | null;
}

const BEFORE_FIRST_TICK: SessionTick = {
  phase: 'compressing',
  count: 1,
  cycle: 1,
  silent: false,
  cue: 'steady',
  startedAt: null,
};

// Three contexts, so that a beat re-renders only what shows the count.
const BeatContext = createContext<Beat>(BEFORE_FIRST_TICK);
const CueContext = createContext(BEFORE_FIRST_TICK.cue);
const SilentContext = createContext(false);

export function BeatProvider({
  session,
  children,
}: {
  session: CprSession;
  children: ReactNode;
}): ReactElement {
  const { sound } = useServices();
  const { t } = useI18n();
  const [tick, setTick] = useState(BEFORE_FIRST_TICK);
  const { status, startedAt } = session;
  const rhythm = rhythmFor(session.age, session.mode);

  const countCyclesDone = useEffectEvent(() => (tick.startedAt === startedAt ? tick.cycle - 1 : 0));

  // Each resume or change of rhythm starts a new player, at compression 1 of the current cycle.
  useEffect(() => {
    if (status !== 'running' || startedAt === null) return;
    const cyclesDone = countCyclesDone();
    const stop = startMetronome(sound, rhythm, (beat) => {
      vibrate(beat);
      const cue = cueAt(beat, Date.now() - startedAt);
      setTick({ ...beat, cycle: cyclesDone + beat.cycle, cue, startedAt });
    });
    return () => {
      stop();
      setTick(({ cycle }) => ({ ...BEFORE_FIRST_TICK, cycle, startedAt }));
    };
  }, [rhythm, session.starts, sound, startedAt, status]);

  useSpeech(maySpeak(session) && tick.cue !== 'steady' ? t(`cpr.${tick.cue}`) : undefined);

  return (
    <BeatContext value={tick}>
      <CueContext value={tick.cue}>
        <SilentContext value={tick.silent}>{children}</SilentContext>
      </CueContext>
    </BeatContext>
  );
}

export const useBeat = (): Beat => useContext(BeatContext);
export const useCue = (): Cue => useContext(CueContext);
export const useSoundFailed = (): boolean => useContext(SilentContext);
