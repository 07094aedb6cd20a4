import type { Sound } from '@/src/services/sound';
import { advanceClock, isSilent, startClock } from './clock';
import { beatAt, isSameBeat, trackMs, type Beat, type Rhythm } from './rhythm';

const READ_EVERY_MS = 20;

export interface Tick extends Beat {
  /** The sound has failed or stalled, and the beat goes on without it. */
  silent: boolean;
}

/** No failure of the player may stop the beat. It shows as a position that doesn't move. */
function orNull<Result>(askThePlayer: () => Result): Result | null {
  try {
    return askThePlayer();
  } catch {
    return null;
  }
}

/** Loops the rhythm's track and reports each beat as the sound reaches it. Returns how to stop. */
export function startMetronome(
  sound: Sound,
  rhythm: Rhythm,
  onTick: (tick: Tick) => void,
): () => void {
  const loop = orNull(() => sound.loop(rhythm));
  let clock = startClock(performance.now());
  let lastBeat = beatAt(0, rhythm);
  onTick({ ...lastBeat, silent: false });

  const timer = setInterval(() => {
    const now = performance.now();
    const positionMs = loop && orNull(() => loop.positionMs());
    clock = advanceClock(clock, { positionMs, now }, trackMs(rhythm));
    const beat = beatAt(clock.elapsedMs, rhythm);
    if (isSameBeat(beat, lastBeat)) return;
    lastBeat = beat;
    onTick({ ...beat, silent: isSilent(clock, now) });
  }, READ_EVERY_MS);

  return () => {
    clearInterval(timer);
    orNull(() => loop?.stop());
  };
}
