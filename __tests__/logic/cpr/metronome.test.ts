import { createSoundStandIn } from '@/dev/standIns/sound';
import { advanceClock, startClock } from '@/src/cpr/clock';
import { startMetronome } from '@/src/cpr/metronome';

function listen(sound, rhythm = '30-to-2') {
  const ticks = [];
  startMetronome(sound, rhythm, (tick) => ticks.push(tick));
  return ticks;
}

function soundWhosePositionIs(positionAt) {
  const startedAt = performance.now();
  return {
    loop: () => ({ positionMs: () => positionAt(performance.now() - startedAt), stop() {} }),
  };
}

const counts = (ticks) => ticks.map(({ count }) => count);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('after 30 minutes the count is on the sound’s beat, not on the phone clock’s', () => {
  const sound = createSoundStandIn();
  sound.speed = 1.001;
  const ticks = listen(sound);
  jest.advanceTimersByTime(30 * 60_000);
  // 1,801.8 s of sound are 88 cycles and 9.8 s. The phone's clock would give compression 15.
  expect(ticks.at(-1)).toMatchObject({ cycle: 89, count: 18 });
});

test('the count waits for a player that is slow to start', () => {
  const ticks = listen(soundWhosePositionIs((ms) => Math.max(0, ms - 300)));
  jest.advanceTimersByTime(820);
  expect(counts(ticks)).toEqual([1]);
  jest.advanceTimersByTime(60);
  expect(counts(ticks)).toEqual([1, 2]);
});

test('a position reported late and coarsely counts no beat twice', () => {
  const ticks = listen(
    soundWhosePositionIs((ms) => Math.max(0, Math.floor(ms / 70) * 70 - (ms % 140 < 70 ? 50 : 0))),
  );
  jest.advanceTimersByTime(4200);
  expect(counts(ticks)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('beats missed while the app was stalled are skipped', () => {
  const ticks = listen(createSoundStandIn());
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 3000);
  jest.advanceTimersByTime(20);
  expect(counts(ticks)).toEqual([1, 6]);
});

test('whole loops missed in a stall are counted', () => {
  expect(advanceClock(startClock(0), { positionMs: 5000, now: 45_100 }, 20_000).elapsedMs).toBe(
    45_000,
  );
});

test('a player that throws leaves the beat going, reported as silent', () => {
  const ticks = listen(
    soundWhosePositionIs(() => {
      throw new Error('The player was released');
    }),
  );
  jest.advanceTimersByTime(2300);
  expect(ticks.at(-1)).toMatchObject({ count: 5, silent: true });
});

test('a child’s breaths come after 15 compressions', () => {
  const ticks = listen(createSoundStandIn(), '15-to-2');
  jest.advanceTimersByTime(9000);
  expect(ticks.findIndex(({ phase }) => phase === 'breathing')).toBe(15);
});
