import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useOnAppState } from '@/src/hooks/useOnAppState';
import { useProvided } from '@/src/hooks/useProvided';
import { BeatProvider } from './BeatProvider';
import { NEW_SESSION, nextSession, type CprEvent, type CprSession } from './session';

interface CprValue {
  session: CprSession;
  send: (event: CprEvent) => void;
}

const CprContext = createContext<CprValue | null>(null);

/** Holds the session above the screens, so that the beat goes on under a sheet or the finder. */
export function CprProvider({ children }: { children: ReactNode }): ReactElement {
  const [session, setSession] = useState(NEW_SESSION);
  const send = useCallback((event: CprEvent) => {
    const now = Date.now();
    setSession((previous) => nextSession(previous, event, now));
  }, []);

  useOnAppState('background', () => send({ type: 'leftApp' }));
  useOnAppState('active', () => send({ type: 'cameBack' }));

  const value = useMemo(() => ({ session, send }), [session, send]);
  return (
    <CprContext value={value}>
      <BeatProvider session={session}>{children}</BeatProvider>
    </CprContext>
  );
}

export function useCpr(): CprValue {
  return useProvided(CprContext);
}
