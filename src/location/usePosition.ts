import { useEffect, useReducer, useState } from 'react';
import { useNow } from '@/src/hooks/useNow';
import { useOnAppState } from '@/src/hooks/useOnAppState';
import { useServices } from '@/src/services/ServicesContext';
import { fixToShow, positionOf, type Position, type Stage } from './position';

export type { Position };

const FIX_LIMIT_MS = 12_000;
const AGE_CHECK_MS = 10_000;

/** Follows the user. The last known position serves until a new one comes, however late. */
export function usePosition(): { position: Position; retry: () => void } {
  const { location } = useServices();
  const now = useNow(AGE_CHECK_MS);
  const [attempt, setAttempt] = useState({ mayAsk: true });
  const [stage, setStage] = useState<Stage>('locating');
  const [fix, report] = useReducer(fixToShow, null);

  useEffect(() => {
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function follow(): Promise<(() => void) | void> {
      const access = await (attempt.mayAsk ? location.requestAccess() : location.checkAccess());
      if (!current) return;
      if (access !== 'granted') return setStage(access);
      timer = setTimeout(() => setStage('noFix'), FIX_LIMIT_MS);
      location.lastKnown().then(
        (lastKnown) => lastKnown && report(lastKnown),
        () => undefined,
      );
      return location.watch(report);
    }

    const following = follow().catch(() => {
      if (current) setStage('noFix');
    });
    return () => {
      current = false;
      clearTimeout(timer);
      void following.then((stop) => stop?.());
    };
  }, [attempt, location]);

  function tryAgain(mayAsk: boolean): void {
    setStage('locating');
    setAttempt({ mayAsk });
  }

  // Closing the permission prompt counts as coming back too, so asking here would loop.
  // With location switched off, there has been no prompt yet.
  useOnAppState('active', () => tryAgain(stage === 'switchedOff'));

  return { position: positionOf(stage, fix, now), retry: () => tryAgain(true) };
}
