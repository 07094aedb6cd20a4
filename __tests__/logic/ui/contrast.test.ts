import { buttonLooks, colors, tones } from '@/components/ui/tokens';

/** As WCAG 2 defines it. */
function luminance(name) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(colors[name].slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, fill) {
  const both = [luminance(ink) + 0.05, luminance(fill) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

const pairs = (inks, fills) => inks.flatMap((ink) => fills.map((fill) => ({ ink, fill })));

test.each([
  ...Object.values(tones),
  ...Object.values(buttonLooks),
  ...pairs(
    ['text', 'textSecondary', 'primary', 'good', 'review', 'emergencyDeep'],
    ['card', 'page', 'pageCircle'],
  ),
  ...pairs(['gold'], ['primaryDark']),
])('$ink text on $fill has a contrast of 4.5:1', ({ ink, fill }) => {
  expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ...pairs(
    ['white'],
    ['night', 'nightRaised', 'nightControl', 'emergencyDark', 'primaryDark', 'good'],
  ),
  ...pairs(['text', 'textSecondary', 'emergencyDark'], ['card']),
  ...pairs(['nightTextSecondary'], ['night']),
])('an emergency instruction in $ink on $fill has a contrast of 7:1', ({ ink, fill }) => {
  expect(contrast(ink, fill)).toBeGreaterThanOrEqual(7);
});

test.each(pairs(['icon'], ['card', 'page', 'muted']))(
  'an icon on $fill has a contrast of 3:1',
  ({ ink, fill }) => {
    expect(contrast(ink, fill)).toBeGreaterThanOrEqual(3);
  },
);
