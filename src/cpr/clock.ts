import { BEAT_MS } from './rhythm';

/** Longer than a player takes to load a track. */
const SILENCE_LIMIT_MS = 1500;

/** The time since the first beep, as the sound tells it. */
export interface Clock {
  elapsedMs: number;
  /** The last reading at which the player had moved. */
  heard: { positionMs: number; elapsedMs: number; at: number };
}

export function startClock(now: number): Clock {
  return { elapsedMs: 0, heard: { positionMs: 0, elapsedMs: 0, at: now } };
}

/**
 * The player's position gives the place within the track. The monotonic clock, `now`, only tells
 * how many loops have passed, and carries on alone while the player stands still.
 */
export function advanceClock(
  clock: Clock,
  reading: { positionMs: number | null; now: number },
  trackMs: number,
): Clock {
  const { positionMs, now } = reading;
  const expectedMs = clock.heard.elapsedMs + (now - clock.heard.at);
  if (positionMs === null || positionMs === clock.heard.positionMs) {
    return { ...clock, elapsedMs: withoutStutter(clock.elapsedMs, expectedMs) };
  }
  const loops = Math.max(0, Math.round((expectedMs - positionMs) / trackMs));
  const elapsedMs = loops * trackMs + positionMs;
  return {
    elapsedMs: withoutStutter(clock.elapsedMs, elapsedMs),
    heard: { positionMs, elapsedMs, at: now },
  };
}

/** A small step back would count one beat twice: wait for the sound to catch up instead. */
function withoutStutter(previousMs: number, nextMs: number): number {
  return previousMs - nextMs < BEAT_MS ? Math.max(previousMs, nextMs) : nextMs;
}

export function isSilent(clock: Clock, now: number): boolean {
  return now - clock.heard.at > SILENCE_LIMIT_MS;
}
