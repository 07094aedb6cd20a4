import { paceFor, rateAt, rateOverTime, shareAtGoodRate } from '@/src/trainer/rate';

const tapsEvery = (ms, count) => Array.from({ length: count }, (_, tap) => tap * ms);

test.each([
  [99, 'faster'],
  [100, 'good'],
  [120, 'good'],
  [121, 'slower'],
])('%i a minute is told "%s"', (rate, pace) => {
  expect(paceFor(rate)).toBe(pace);
});

test('one late tap does not change the pace', () => {
  expect(rateAt([0, 540, 1080, 1750], 1750)).toBe(103);
});

test('a single tap has no rate', () => {
  expect(rateAt([0], 200)).toBe(0);
});

test('stopping halfway scores about half', () => {
  expect(shareAtGoodRate(rateOverTime(tapsEvery(545, 27)))).toBeCloseTo(0.5, 1);
});
