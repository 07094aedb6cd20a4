import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { startMetronome } from '@/src/cpr/metronome';
import { vibrate } from '@/src/cpr/vibrate';
import { useOnAppState } from '@/src/hooks/useOnAppState';
import { useServices } from '@/src/services/ServicesContext';
import { BEEP_HELP_MS, PRACTICE_MS, rateAt } from './rate';

const REFRESH_MS = 250;

interface Run {
  startedAt: number;
  elapsedMs: number;
  tapTimes: number[];
}

interface Practice {
  phase: 'ready' | 'withBeep' | 'withoutBeep';
  elapsedMs: number;
  /** Null until the second tap. */
  rate: number | null;
  tap: () => void;
}

/** Thirty seconds that start at the first tap. Leaving the screen or the app abandons them. */
export function usePractice(onFinish: (tapTimes: number[]) => void): Practice {
  const { sound } = useServices();
  const [run, setRun] = useState<Run | null>(null);
  const focused = useIsFocused();
  if (run && !focused) setRun(null);
  useOnAppState('background', () => setRun(null));

  const running = run !== null;
  const beeping = running && run.elapsedMs < BEEP_HELP_MS;
  useEffect(
    () => (beeping ? startMetronome(sound, 'non-stop', vibrate) : undefined),
    [beeping, sound],
  );

  const refresh = useEffectEvent(() => {
    if (!run) return;
    const elapsedMs = performance.now() - run.startedAt;
    if (elapsedMs >= PRACTICE_MS) onFinish(run.tapTimes);
    else setRun((current) => current && { ...current, elapsedMs });
  });
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => refresh(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [running]);

  function tap(): void {
    const now = performance.now();
    setRun((current) => {
      const { startedAt, tapTimes } = current ?? { startedAt: now, tapTimes: [] };
      return { startedAt, elapsedMs: now - startedAt, tapTimes: [...tapTimes, now - startedAt] };
    });
  }

  if (!run) return { phase: 'ready', elapsedMs: 0, rate: null, tap };
  const rate = run.tapTimes.length > 1 ? rateAt(run.tapTimes, run.elapsedMs) : null;
  return { phase: beeping ? 'withBeep' : 'withoutBeep', elapsedMs: run.elapsedMs, rate, tap };
}
