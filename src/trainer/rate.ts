export const PRACTICE_MS = 30_000;
export const BEEP_HELP_MS = 10_000;
export const GOOD_RATE = { min: 100, max: 120 };

/** The rate is a mean over this many intervals: one uneven tap is not a change of pace. */
const INTERVALS_AVERAGED = 3;
/** With no tap for this long, the learner has stopped. */
const STOPPED_AFTER_MS = 1500;
/** A rate needs two taps, so the first second is not scored. */
const FIRST_SAMPLE_MS = 1000;
const SAMPLE_EVERY_MS = 250;

export type Pace = 'faster' | 'good' | 'slower';

export interface Sample {
  atMs: number;
  rate: number;
}

/** Compressions a minute at `atMs`. Times count from the first tap. */
export function rateAt(tapTimes: number[], atMs: number): number {
  const recent = tapTimes.filter((time) => time <= atMs).slice(-INTERVALS_AVERAGED - 1);
  const first = Math.min(...recent);
  const last = Math.max(...recent);
  if (last <= first || atMs - last > STOPPED_AFTER_MS) return 0;
  return Math.round((60_000 * (recent.length - 1)) / (last - first));
}

/** What the learner is told to do at this rate. */
export function paceFor(rate: number): Pace {
  if (rate < GOOD_RATE.min) return 'faster';
  return rate > GOOD_RATE.max ? 'slower' : 'good';
}

export function rateOverTime(tapTimes: number[]): Sample[] {
  const samples: Sample[] = [];
  for (let atMs = FIRST_SAMPLE_MS; atMs <= PRACTICE_MS; atMs += SAMPLE_EVERY_MS) {
    samples.push({ atMs, rate: rateAt(tapTimes, atMs) });
  }
  return samples;
}

export function shareAtGoodRate(samples: Sample[]): number {
  return samples.filter(({ rate }) => paceFor(rate) === 'good').length / samples.length;
}
