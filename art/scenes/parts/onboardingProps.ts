import {
  band,
  box,
  capsule,
  circle,
  colours,
  ellipse,
  fill,
  line,
  mix,
  place,
  polygon,
  shade,
  shape,
  text,
  tick,
  towards,
  type Drawing,
  type Placement,
  type Point,
} from '../../kit';

const { blue, charcoal, green, grey, ink, navy, paleGrey, red, water, white, yellow } = colours;
const DRESSING = '#EFC297';
const PAD = '#FCEBD8';
const STITCH = '#B9824F';

/** 30 across. */
export const heart = (placement: Placement, colour: string = red): Drawing =>
  place(placement, fill('M0,13 L-12,1 A7.6,7.6 0 0 1 0,-8 A7.6,7.6 0 0 1 12,1Z', colour));

export const sparkle = (at: Point, scale: number, colour: string = yellow): Drawing =>
  place(
    { at, scale },
    fill('M0,-10 Q1.5,-1.5 10,0 Q1.5,1.5 0,10 Q-1.5,1.5 -10,0 Q-1.5,-1.5 0,-10Z', colour),
  );

/** 52 across, over two ribbons. */
export function medal(placement: Placement): Drawing {
  const star = Array.from({ length: 10 }, (_, index) =>
    towards([0, 0], index * 36 - 90, index % 2 === 0 ? 15 : 7),
  );
  return place(placement, [
    [24, -24].map((rotate) =>
      place({ at: [0, 0], rotate }, shape('M-9,0 V48 L0,41 L9,48 V0Z', blue)),
    ),
    shape(circle([0, 0], 26), yellow),
    fill(circle([0, 0], 20), mix(yellow, colours.orange, 0.45)),
    fill(polygon(star), white),
  ]);
}

/** A phone, 124 by 236, that shows `screen` around its centre. */
const largePhone = (placement: Placement, background: string, screen: Drawing): Drawing =>
  place(placement, [
    shape(box([0, 0], 124, 236, 20), charcoal),
    fill(box([0, 0], 114, 226, 15), background),
    band('M-11,-104 H11', charcoal, 6),
    screen,
  ]);

export const passedQuiz = (placement: Placement): Drawing =>
  largePhone(placement, white, [
    text([0, -72], '6/6', 34, green),
    [58, 44, 54, 38, 56, 46].map((length, row) => [
      tick([-36, row * 25 - 34], 9.5),
      band(`M-16,${row * 25 - 34} h${length}`, paleGrey, 8),
    ]),
  ]);

export const metronome = (placement: Placement): Drawing =>
  largePhone(placement, ink, [
    fill(circle([0, -36], 52), red, 0.2),
    fill(circle([0, -36], 43), red, 0.35),
    fill(circle([0, -36], 33), red),
    heart({ at: [0, -36], scale: 1.35 }, white),
    [-36, -18, 0, 18, 36].map((x) =>
      fill(circle([x, 42], x === 0 ? 7.5 : 5), white, x > 0 ? 0.3 : 1),
    ),
    fill(box([0, 86], 94, 32, 16), red),
    text([0, 86], '112', 20, white),
  ]);

/** 76 long. */
export const plaster = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 76, 24, 12), DRESSING),
    fill(box([0, 0], 26, 17, 3), PAD),
    [-28, -21, 21, 28].map((x) => [-4, 4].map((y) => fill(circle([x, y], 1.2), STITCH))),
  ]);

/** 40 across, with its loose end to the right. */
export const bandageRoll = (placement: Placement): Drawing =>
  place(placement, [
    shape('M0,2 H50 L42,18 H-8Z', DRESSING),
    shape(capsule([-10, 1], 17, [8, -8], 16), DRESSING),
    shape(circle([-10, 1], 17), PAD),
    line(
      'M-10,1 a2,2 0 0 1 4,0 a4.5,4.5 0 0 1 -9,0 a7,7 0 0 1 14,0 a9.5,9.5 0 0 1 -19,0 a12,12 0 0 1 24,0',
      STITCH,
    ),
  ]);

/** An open case, 190 wide, with its supplies standing in it. `at` is the floor under its middle. */
export const openKit = (placement: Placement): Drawing =>
  place(placement, [
    band('M-26,-186 v-8 q0,-8 8,-8 h36 q8,0 8,8 v8', ink, 8),
    shape(box([0, -128], 184, 120, 18), red),
    fill(box([0, -126], 164, 104, 11), colours.paleRed),
    place({ at: [-56, -104], rotate: -6 }, [
      shape(box([0, -40], 16, 18, 3), white),
      shape(box([0, 4], 36, 74, 10), colours.teal),
      fill(box([0, -2], 36, 26), white),
      fill(circle([0, -2], 7), water),
    ]),
    place({ at: [-2, -112], rotate: 4 }, [
      shape(box([0, 0], 54, 84, 4), white),
      fill(box([0, -31], 54, 12), blue),
      line('M-15,-8 h30 M-15,2 h30 M-15,12 h30 M-10,-13 v30 M0,-13 v30 M10,-13 v30', grey),
    ]),
    place({ at: [54, -112], rotate: 10 }, [
      shape(['M-8,-14 L10,40 L-1,-14Z', 'M8,-14 L-10,40 L1,-14Z'], paleGrey),
      [-10, 10].map((x) => band(ellipse([x, -24], 8, 11), navy, 4.5)),
    ]),
    shape(box([0, -43], 190, 86, 16), red),
    shape(box([0, -80], 196, 14, 6), shade(red, 0.2)),
    [-58, 58].map((x) => shape(box([x, -75], 18, 20, 4), paleGrey)),
    heart({ at: [0, -38], scale: 1.9 }, white),
  ]);
