import { band, fill, FINE, line, place, shape, text, type Drawing } from './drawing';
import { between, shift, towards, type Placement, type Point } from './geometry';
import { sound } from './marks';
import { colours, shade } from './palette';
import { box, circle } from './paths';

const { charcoal, green, ink, paleGrey, red, water, white, wood } = colours;
const BOLT = 'M2,-9 L-5,1.5 H-0.8 L-2,9 L5,-2 H0.8Z';
export const HEART = 'M0,15 C-25,-1 -13,-20 0,-9 C13,-20 25,-1 0,15Z';

/** 30 by 54. In a hand, use a scale of about 0.45. */
export function phone({
  number = '',
  speaker = false,
  ...placement
}: Placement & { number?: string; speaker?: boolean }): Drawing {
  return place(placement, [
    shape(box([0, 0], 30, 54, 5), charcoal),
    fill(box([0, 0], 26.5, 50.5, 3.5), white),
    band('M-3,-22.5 H3', charcoal, 1.6),
    text([0, -7], number, number.length > 2 ? 13 : 16, red),
    fill(circle([0, 13], 7), green),
    band('M-2.8,10 Q-2.4,15.4 3,15.8', white, 1.7),
    band('M-2.4,9.8 l0.5,1 M3.2,15.4 l-1,-0.5', white, 2.6),
    speaker && [sound([14, 0], 0, 0.9), sound([-14, 0], 180, 0.9)],
  ]);
}

/** 60 by 62, under its handle. */
export const defibrillator = (placement: Placement): Drawing =>
  place(placement, [
    shape(
      'M-16,-30 V-35 Q-16,-41 -10,-41 H10 Q16,-41 16,-35 V-30 H11 V-36 H-11 V-30Z',
      shade(green, 0.3),
    ),
    shape(box([0, 0], 60, 62, 10), green),
    place({ at: [0, -8] }, [
      fill(HEART, white),
      place({ at: [0, 1.5], scale: 0.9 }, fill(BOLT, green)),
    ]),
    shape(circle([0, 19], 5.5), colours.orange),
    shape(circle([-18, 19], 3), white),
    band('M14,16 h8 M14,19.5 h8 M14,23 h8', shade(green, 0.5), 1.4),
  ]);

/** A defibrillator pad, at the size of a figure of the same scale. */
export const pad = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 12, 17, 3), white),
    place({ at: [0, 0], scale: 0.62 }, fill(BOLT, red)),
  ]);

export const cable = (from: Point, to: Point, sag = 30): Drawing =>
  line(`M${from} Q${shift(between(from, to, 0.35), 0, 2 * sag)} ${to}`, charcoal, 1.7);

/** 48 across. `elapsed` is the share of the dial that is shaded. */
export function stopwatch({
  elapsed = 1 / 6,
  ...placement
}: Placement & { elapsed?: number }): Drawing {
  const tip = towards([0, 0], Math.min(elapsed, 0.999) * 360 - 90, 19);
  return place(placement, [
    shape([box([0, -26], 5, 8), box([0, -31], 13, 5, 2), circle([0, 0], 24)], colours.slate),
    fill(circle([0, 0], 20.5), white),
    fill(`M0,0 V-19 A19,19 0 ${elapsed > 0.5 ? 1 : 0} 1 ${tip}Z`, colours.paleRed),
    band('M0,-18 v3 M18,0 h-3 M0,18 v-3 M-18,0 h3', ink, 1.3),
    band(`M0,0 L${between([0, 0], tip, 0.88)}`, red, 2.4),
    fill(circle([0, 0], 2.6), ink),
  ]);
}

/** In profile, facing right. `at` is the floor under the sitter's hips. */
export const chair = (placement: Placement): Drawing =>
  place(
    placement,
    shape([box([-21, -61], 6, 122, 3), box([35, -24], 6, 48, 2), box([9, -48], 64, 7, 3)], wood),
  );

/** 22 by 32. */
export const glass = (placement: Placement, drink: string = water): Drawing =>
  place(placement, [
    shape('M-11,-16 H11 L8.5,14 Q8.3,16 6,16 H-6 Q-8.3,16 -8.5,14Z', white),
    fill('M-9,-7 H9 L7.2,14 H-7.2Z', drink),
    band('M-5,-3 L-4,10', white, 1.5),
  ]);

/** A capsule and a tablet, 44 across. */
export const pills = (placement: Placement): Drawing =>
  place(placement, [
    place({ at: [-10, -2], rotate: -40 }, [
      shape(box([0, 0], 26, 11, 5.5), white),
      fill('M0,-5.5 H7.5 a5.5,5.5 0 0 1 0,11 H0Z', colours.blue),
    ]),
    shape(circle([13, 5], 8), white),
    line('M9,9 L17,1', colours.grey),
  ]);

/** 10 by 15. Blood, unless given another colour. */
export const drop = (placement: Placement, colour: string = red): Drawing => {
  const outline = 'M0,-9 C2,-4 5,-2 5,1.5 A5,5 0 0 1 -5,1.5 C-5,-2 -2,-4 0,-9Z';
  return place(placement, [fill(outline, colour), line(outline, shade(colour, 0.4), FINE)]);
};

/** 150 by 85, facing right. `at` is the road under its middle. It bears no protected emblem. */
export const ambulance = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([22, -79], 14, 10, 4), colours.blue),
    line('M22,-89 v-6 M11,-86 l-4,-4 M33,-86 l4,-4', colours.blue, 2),
    shape('M-75,-12 V-69 Q-75,-76 -68,-76 H32 Q39,-76 43,-69 L56,-46 Q75,-42 75,-30 V-12Z', white),
    fill('M-75,-36 H74 L75,-27 H-75Z', colours.yellow),
    fill('M-75,-27 H75 V-23 H-75Z', colours.blue),
    shape(['M20,-67 H35 L47,-46 H20Z', box([-30, -57], 62, 18, 3)], water),
    line('M12,-72 V-14', ink, FINE),
    [-44, 44].map((x) => [
      shape(circle([x, -12], 12), charcoal),
      fill(circle([x, -12], 5.5), paleGrey),
    ]),
  ]);
