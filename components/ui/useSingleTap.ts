import { useRef } from 'react';

export const DOUBLE_TAP_MS = 400;

/** Ignores the second tap of a double tap, where the first puts another control under the finger. */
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
