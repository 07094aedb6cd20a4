import {
  band,
  box,
  circle,
  colours,
  ellipse,
  fill,
  FINE,
  line,
  mix,
  place,
  shade,
  shape,
  type Drawing,
  type Placement,
  type Point,
} from '../../kit';

const { grey, paleGrey, red, white } = colours;
const DARK_BLOOD = shade(red, 0.45);
const PATCH =
  'M-10,0 C-10,-4 -5,-4.6 -2,-3.8 C2,-5 10,-4 10,-0.4 C10,3.4 5,4 2,3.4 C-3,4.8 -10,4 -10,0Z';

/** An open cut, 10 long. */
export const gash = (placement: Placement): Drawing =>
  place(placement, [
    fill(
      'M-6.5,0.6 L-3.4,-1.8 L-1.8,-1 L1,-2.2 L2.6,-1 L6.5,-0.8 L3.6,1.6 L1.6,1 L-1,2.2 L-3,1Z',
      red,
    ),
    band('M-4.4,0.2 L-3,-0.5 L-1.4,0.5 L1,-0.6 L3,0.3 L4.2,-0.2', DARK_BLOOD, 0.5),
  ]);

/** Blood that runs down from `at`, 10 long. */
export const trickle = (placement: Placement): Drawing =>
  place(
    placement,
    fill(
      'M-3.4,0 H3.4 Q2.4,3 2.8,6 a1,1 0 0 1 -2,0 Q0.4,2 0,5 V9 a1.2,1.2 0 0 1 -2.4,0 Q-2,3 -3.4,0Z',
      red,
    ),
  );

/** A pool on the floor or a stain on cloth, 20 by 8. */
export const bloodStain = (placement: Placement): Drawing => place(placement, fill(PATCH, red));

/** A cut on a patch of skin, seen through torn clothes. */
export const woundThroughClothes = (skin: string, placement: Placement): Drawing =>
  place(placement, [
    shape(
      'M-10,0 L-6,-3 L-5,-6 L-1,-4.5 L3,-6.5 L5,-3.5 L10,-1 L6,2.5 L5,6 L0,4.5 L-4,6.5 L-6,3Z',
      skin,
    ),
    gash({ at: [0, 0], scale: 1.2 }),
  ]);

/** A folded cloth, 20 by 13. */
export const foldedCloth = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0.6, 1], 20, 12, 2), paleGrey),
    shape(box([0, -0.6], 20, 12, 2), white),
  ]);

/** A square of gauze, 18 by 12. */
export const gauze = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 18, 12, 1.2), white),
    line(
      'M-7,-3 H7 M-7,0 H7 M-7,3 H7 M-4.5,-4.5 V4.5 M-1.5,-4.5 V4.5 M1.5,-4.5 V4.5 M4.5,-4.5 V4.5',
      mix(grey, white, 0.4),
      FINE,
    ),
  ]);

/** A piece of glass that stands in a wound, 22 tall. */
export const shard = (placement: Placement): Drawing =>
  place(placement, [
    shape('M-3,0 L-7,-13 L1,-24 L3,-17 L6,-15 L2.5,0Z', mix(colours.water, white, 0.35)),
    band('M-3.6,-12.5 L0,-18 M-1.6,-7 L1.6,-12', white, 0.9),
  ]);

/** Reddened skin, 20 by 8. */
export const redness = (placement: Placement): Drawing =>
  place(placement, [
    fill(PATCH, red, 0.5),
    place({ at: [0, 0], scale: 0.76 }, fill(PATCH, red, 0.6)),
  ]);

export function blisters(placement: Placement): Drawing {
  const domes = [
    ellipse([-3, -0.2], 3.4, 2.4),
    ellipse([3, -1.3], 1.9, 1.4),
    ellipse([4.6, 1.5], 1.4, 1),
  ];
  return [
    redness(placement),
    place(
      placement,
      domes.map((dome) => [fill(dome, '#FEF3C7'), line(dome, DARK_BLOOD, FINE)]),
    ),
  ];
}

export const graze = (placement: Placement): Drawing =>
  place(placement, [
    fill(ellipse([0, 0], 5, 4), red, 0.4),
    band('M-3.4,0 L-0.6,-2.6 M-2.4,2 L2,-2.2 M0.6,2.4 L3.4,-0.2', red, 0.9),
  ]);

/** The two arcs of punctures that jaws leave. */
export function toothMarks(placement: Placement): Drawing {
  const jaw: Point[] = [
    [2, -2.7],
    [4.8, -2],
    [6.6, 0],
    [4.8, 2],
    [2, 2.7],
  ];
  return place(placement, [
    fill(PATCH, red, 0.22),
    jaw.map(([x, y]) => [-x, x].map((side) => fill(circle([side, y], 0.95), red))),
  ]);
}
