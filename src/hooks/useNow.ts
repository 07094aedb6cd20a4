import { useEffect, useState } from 'react';
import { useOnAppState } from './useOnAppState';

/** The time in milliseconds since 1970, renewed every `everyMs` and on coming back to the app. */
export function useNow(everyMs = 60_000): number {
  const [now, setNow] = useState(() => Date.now());
  useOnAppState('active', () => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
