const MINUTE_MS = 60_000;
const COOLING_MINUTES = { atLeast: 10, ideal: 20 };

/** Past this, a stored time belongs to another emergency. */
const KEPT_FOR_MS = { tourniquet: 6 * 60 * MINUTE_MS, cooling: 60 * MINUTE_MS };

export type TimerName = keyof typeof KEPT_FOR_MS;

export const timerKey = (name: TimerName): string => `maillon.timer.${name}`;

/** The distance counts both ways, since the phone's clock can be set back. */
export function isFromThisEmergency(name: TimerName, startedAt: number, now: number): boolean {
  return Math.abs(now - startedAt) < KEPT_FOR_MS[name];
}

export function coolingStage(
  elapsedMs: number,
): 'coolingUnder10' | 'coolingPast10' | 'coolingPast20' {
  if (elapsedMs >= COOLING_MINUTES.ideal * MINUTE_MS) return 'coolingPast20';
  return elapsedMs >= COOLING_MINUTES.atLeast * MINUTE_MS ? 'coolingPast10' : 'coolingUnder10';
}

export function coolingShare(elapsedMs: number): number {
  return Math.min(1, elapsedMs / (COOLING_MINUTES.ideal * MINUTE_MS));
}
