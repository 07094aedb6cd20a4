import { formatDistance, formatRoundTrip } from '@/src/defibrillators/directions';
import { createTranslator } from '@/src/i18n/translator';
import { metresBetween } from '@/src/location/distance';

const french = createTranslator('fr');
const plain = (text) => text.replace(/\s/g, ' ');

test('Paris is 391 km from Lyon', () => {
  const metres = metresBetween({ lat: 48.8566, lon: 2.3522 }, { lat: 45.764, lon: 4.8357 });
  expect(Math.floor(metres / 1000)).toBe(391);
});

test.each([
  [2, '10 m'],
  [41, '40 m'],
  [996, '1 km'],
  [1240, '1,2 km'],
])('%i m reads as %s', (metres, text) => {
  expect(plain(formatDistance(metres, french))).toBe(text);
});

test.each([
  [5, '≈ 1 min aller-retour'],
  [300, '≈ 8 min aller-retour'],
  [4600, '≈ 2 h 00 aller-retour'],
])('fetching a device %i m away takes %s', (metres, text) => {
  expect(plain(formatRoundTrip(metres, french))).toBe(text);
});
