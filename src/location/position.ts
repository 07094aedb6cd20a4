import type { Fix, LocationAccess } from '@/src/services/location';
import { metresBetween } from './distance';

const STEP_METRES = 25;
const APPROXIMATE_METRES = 100;
const RENEW_AFTER_MS = 20_000;
const OLD_AFTER_MS = 60_000;
const USELESS_AFTER_MS = 30 * 60_000;

export type Position =
  | { status: 'locating' | 'denied' | 'switchedOff' | 'noFix' }
  | { status: 'found'; fix: Fix; old: boolean; approximate: boolean };

/** How far the phone has got. `noFix` means that it has had its time. */
export type Stage = Exclude<LocationAccess, 'granted'> | 'locating' | 'noFix';

export function positionOf(stage: Stage, fix: Fix | null, now: number): Position {
  if (stage === 'denied' || stage === 'switchedOff') return { status: stage };
  if (!fix || now - fix.takenAt > USELESS_AFTER_MS) return { status: stage };
  return {
    status: 'found',
    fix,
    old: now - fix.takenAt > OLD_AFTER_MS,
    approximate: uncertainty(fix) > APPROXIMATE_METRES,
  };
}

/** A phone reports about once a second. Following each report would make the screen flicker. */
export function fixToShow(shown: Fix | null, reported: Fix): Fix {
  if (!shown) return reported;
  if (reported.takenAt < shown.takenAt) return shown;
  const isNews =
    metresBetween(shown, reported) >= STEP_METRES ||
    uncertainty(reported) < uncertainty(shown) / 2 ||
    reported.takenAt - shown.takenAt >= RENEW_AFTER_MS;
  return isNews ? reported : shown;
}

function uncertainty({ accuracy }: Fix): number {
  return accuracy ?? Infinity;
}
