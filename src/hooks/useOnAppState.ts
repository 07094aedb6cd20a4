import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app (`active`) or leaves it. */
export function useOnAppState(state: 'active' | 'background', listener: () => void): void {
  const onEnter = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (next) => {
      if (next === state) onEnter();
    });
    return () => subscription.remove();
  }, [state]);
}
