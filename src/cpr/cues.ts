import type { Beat } from './rhythm';

const SWAP_EVERY_MS = 120_000;
const SWAP_SHOWS_FOR_MS = 8000;
const PUSH_EVERY_CYCLES = 2;
const PUSH_SHOWS_FOR_BEATS = 10;

/** What the rescuer is told. Each is shown; all but `steady` are spoken as they begin. */
export type Cue = 'push' | 'steady' | 'breaths' | 'swap';

export function cueAt({ phase, count, cycle }: Beat, sinceStartMs: number): Cue {
  if (phase === 'breathing') return 'breaths';
  if (sinceStartMs >= SWAP_EVERY_MS && sinceStartMs % SWAP_EVERY_MS < SWAP_SHOWS_FOR_MS)
    return 'swap';
  return cycle % PUSH_EVERY_CYCLES === 1 && count <= PUSH_SHOWS_FOR_BEATS ? 'push' : 'steady';
}
