import { useRef, useState } from 'react';

// A shaking hand taps twice, and the first tap may have put another control under the finger.
const DOUBLE_TAP_MS = 350;

/** Ignores a tap that follows the last one at once. */
export function useSingleTap<Argument>(
  action: (argument: Argument) => void,
): (argument: Argument) => void {
  const lastTapAt = useRef(-Infinity);
  return (argument) => {
    const now = performance.now();
    if (now - lastTapAt.current < DOUBLE_TAP_MS) return;
    lastTapAt.current = now;
    action(argument);
  };
}

/** Wraps the actions of a screen so that they ignore the end of the double tap that opened it. */
export function useUnlessStray(): (action: () => void) => () => void {
  const [shownAt] = useState(() => performance.now());
  return (action) => () => {
    if (performance.now() - shownAt >= DOUBLE_TAP_MS) action();
  };
}
