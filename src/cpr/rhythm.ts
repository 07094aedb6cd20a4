import type { Age } from './age';

const BEATS_PER_MINUTE = 110;
export const BEAT_MS = 60_000 / BEATS_PER_MINUTE;
const BREATHS_MS = 4000;

export type CprMode = 'breaths' | 'compressionsOnly';

/**
 * A cycle is `compressions` beats, then `breathsMs` of long tone. A track holds `trackBeats` beats
 * and that tone: one cycle, or a whole minute where nothing hides the loop's seam.
 */
export const RHYTHMS = {
  '30-to-2': { compressions: 30, breathsMs: BREATHS_MS, trackBeats: 30 },
  '15-to-2': { compressions: 15, breathsMs: BREATHS_MS, trackBeats: 15 },
  'non-stop': { compressions: 30, breathsMs: 0, trackBeats: BEATS_PER_MINUTE },
} as const;

export type Rhythm = keyof typeof RHYTHMS;

export interface Beat {
  phase: 'compressing' | 'breathing';
  /** From 1 in each cycle. It stays on the last compression during the breaths. */
  count: number;
  cycle: number;
}

export function rhythmFor(age: Age, mode: CprMode): Rhythm {
  if (mode === 'compressionsOnly') return 'non-stop';
  return age === 'adult' ? '30-to-2' : '15-to-2';
}

export function trackMs(rhythm: Rhythm): number {
  const { trackBeats, breathsMs } = RHYTHMS[rhythm];
  return trackBeats * BEAT_MS + breathsMs;
}

export function beatAt(elapsedMs: number, rhythm: Rhythm): Beat {
  const { compressions, breathsMs } = RHYTHMS[rhythm];
  const cycleMs = compressions * BEAT_MS + breathsMs;
  const cyclesDone = Math.floor(elapsedMs / cycleMs);
  const beatsDone = Math.floor((elapsedMs - cyclesDone * cycleMs) / BEAT_MS);
  return {
    phase: breathsMs > 0 && beatsDone >= compressions ? 'breathing' : 'compressing',
    count: Math.min(beatsDone + 1, compressions),
    cycle: cyclesDone + 1,
  };
}

export function isSameBeat(a: Beat, b: Beat): boolean {
  return a.phase === b.phase && a.count === b.count && a.cycle === b.cycle;
}
