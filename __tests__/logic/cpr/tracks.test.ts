import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { trackMs } from '@/src/cpr/rhythm';

const SILENCE = 128;
const ONE_BEAT_MS = 60_000 / 110;

/** A sound is a run of samples off the silent value, with no gap of 20 ms in it. */
function readTrack(name) {
  const wave = new WaveFile(readFileSync(`assets/sounds/${name}.wav`));
  const samples = wave.getSamples();
  const msAt = (index) => (1000 * index) / wave.fmt.sampleRate;
  const sounds = [];
  samples.forEach((sample, index) => {
    if (sample === SILENCE) return;
    if (sounds.length === 0 || msAt(index) - sounds.at(-1).end > 20)
      sounds.push({ start: msAt(index) });
    sounds.at(-1).end = msAt(index);
  });
  return {
    lengthMs: msAt(samples.length),
    beeps: sounds.filter(({ start, end }) => end - start < 200),
    tones: sounds.filter(({ start, end }) => end - start >= 200),
  };
}

describe.each([
  { name: '30-to-2', beeps: 30, toneSeconds: [4], lengthMs: 20_363.6 },
  { name: '15-to-2', beeps: 15, toneSeconds: [4], lengthMs: 12_181.8 },
  { name: 'non-stop', beeps: 110, toneSeconds: [], lengthMs: 60_000 },
])('the $name track', ({ name, beeps, toneSeconds, lengthMs }) => {
  const track = readTrack(name);

  test(`has ${beeps} beeps`, () => {
    expect(track.beeps).toHaveLength(beeps);
  });

  test('has every beep within 1 ms of its place at 110 a minute', () => {
    const errors = track.beeps.map(({ start }, beat) => Math.abs(start - beat * ONE_BEAT_MS));
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  test('has a long tone only for breaths', () => {
    expect(track.tones.map(({ start, end }) => Math.round((end - start) / 1000))).toEqual(
      toneSeconds,
    );
  });

  test('lasts as long as the counters take it to', () => {
    expect(track.lengthMs).toBeCloseTo(lengthMs, 0);
    expect(trackMs(name)).toBeCloseTo(lengthMs, 0);
  });
});
