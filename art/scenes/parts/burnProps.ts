import {
  band,
  box,
  circle,
  colours,
  ellipse,
  fill,
  mix,
  place,
  shape,
  type Drawing,
  type Placement,
} from '../../kit';

const { blue, grey, ink, paleGrey, red, teal, water, white } = colours;

const CHEMICAL = '#65A30D';

/** A casualty's shirt, soaked in a chemical, that hangs from its collar at `at`. */
export const stainedShirt = (placement: Placement): Drawing =>
  place(placement, [
    shape(
      'M-8,0 Q0,7 8,0 L20,3 L31,17 L22,24 L17,19 L19,58 Q0,54 -18,59 L-17,19 L-22,24 L-31,12 L-20,2Z',
      colours.yellow,
    ),
    fill('M-10,26 Q-3,14 5,25 T9,40 Q5,53 -2,43 Q-15,42 -10,26Z', CHEMICAL),
  ]);

/** A can with a hazard sign, on its side in its own spill. `at` is the floor under it. */
export const spiltCan = (placement: Placement): Drawing =>
  place(placement, [
    fill(ellipse([26, 1], 22, 4), CHEMICAL),
    band('M24,-9 Q30,-8 30,0', CHEMICAL, 4),
    shape([box([0, -16], 40, 32, 5), box([22, -9], 6, 8, 1)], white),
    band('M0,-28 L12,-16 L0,-4 L-12,-16Z', red, 2.4),
    band('M0,-22 V-15', ink, 2.6),
    fill(circle([0, -10.6], 1.5), ink),
  ]);

// Each home remedy is drawn around [0, 0], about 64 across.

export const iceCubes = (): Drawing =>
  [{ at: [12, -11], rotate: 14 } as const, { at: [-12, 11], rotate: -10 } as const].map(
    (placement) =>
      place(placement, [
        shape(box([0, 0], 27, 27, 6), mix(water, white, 0.3)),
        band('M-8,3 V-8 H3', white, 3),
      ]),
  );

export const butter = (): Drawing => [
  shape(ellipse([0, 11], 33, 10), paleGrey),
  shape('M-25,-4 L-14,-15 H25 V2 L14,13 H-25Z', '#FCD34D'),
  shape('M-25,-4 L-14,-15 H25 L14,-4Z', '#FEF3C7'),
  shape('M-25,-4 H14 V13 H-25Z', '#FDE68A'),
];

export const toothpaste = (): Drawing =>
  place({ at: [0, 0], rotate: -40 }, [
    band('M20,0 q4,-5 7,-1 t6,-1', teal, 5),
    shape(['M-31,-12 L11,-8 L16,-4 V4 L11,8 L-31,12Z', box([18, 0], 5, 7)], white),
    fill('M-25,-6 L8,-4 V0 H-25Z', blue),
    fill('M-25,6 L8,4 V0 H-25Z', teal),
    shape(box([-30, 0], 3, 24), paleGrey),
  ]);

export const needle = (): Drawing =>
  place({ at: [0, 0], rotate: -45 }, [
    shape('M-33,0 L-8,-2 L27,-3.4 A3.4,3.4 0 0 1 27,3.4 L-8,2Z', grey),
    fill(ellipse([23, 0], 5, 1.4), white),
  ]);
