import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { BEAT_MS, RHYTHMS, trackMs, type Rhythm } from '@/src/cpr/rhythm';

const SAMPLE_RATE = 11_025;
/** Samples of 8 bits are unsigned: silence is the middle value. */
const SILENCE = 128;
const FADE_MS = 3;
const BEEP = { hertz: 1320, ms: 90, amplitude: 124 };
const BREATHS_TONE = { hertz: 660, amplitude: 70 };
/** The long tone ends a little early, so that the next cycle's first beep stands out. */
const GAP_BEFORE_CYCLE_MS = 100;

const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE) / 1000);

function tone({ hertz, ms, amplitude }: typeof BEEP): number[] {
  const length = samplesIn(ms);
  return Array.from({ length }, (_, i) => {
    const fade = Math.min(1, Math.min(i, length - i) / samplesIn(FADE_MS));
    return (
      SILENCE + Math.round(amplitude * fade * Math.sin((2 * Math.PI * hertz * i) / SAMPLE_RATE))
    );
  });
}

function renderTrack(rhythm: Rhythm): Uint8Array {
  const { trackBeats, breathsMs } = RHYTHMS[rhythm];
  const samples = new Uint8Array(samplesIn(trackMs(rhythm))).fill(SILENCE);
  for (let beat = 0; beat < trackBeats; beat += 1) {
    samples.set(tone(BEEP), samplesIn(beat * BEAT_MS));
  }
  if (breathsMs > 0) {
    samples.set(
      tone({ ...BREATHS_TONE, ms: breathsMs - GAP_BEFORE_CYCLE_MS }),
      samplesIn(trackBeats * BEAT_MS),
    );
  }
  return samples;
}

for (const rhythm of Object.keys(RHYTHMS) as Rhythm[]) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '8', renderTrack(rhythm));
  writeFileSync(`assets/sounds/${rhythm}.wav`, wave.toBuffer());
}
