import {
  band,
  box,
  capsule,
  colours,
  drop,
  fill,
  line,
  place,
  shape,
  shift,
  type Drawing,
  type Placement,
  type Point,
} from '../../kit';

const { blue, grey, paleGrey, water, white } = colours;

/** A tap whose spout opens at `at`, and whose pipe comes up from 44 lower and 44 to the right. */
const tap = (placement: Placement): Drawing =>
  place(placement, [
    shape(capsule([44, 36], 1.5, [54, 30], 1.3), grey),
    shape(
      'M-2.6,0 V-3 Q-2.6,-14 9,-14 H35 Q46.6,-14 46.6,-3 V44 H41.4 V-3 Q41.4,-8.8 35,-8.8 H9 Q2.6,-8.8 2.6,-3 V0Z',
      paleGrey,
    ),
    shape([box([0, -1], 7, 3, 1), box([44, 39], 8, 11, 1.5)], grey),
  ]);

/** A basin and its tap, round a forearm that is held at [0, 0]. */
export const sink = (): Drawing => [
  tap({ at: [0, -26] }),
  shape(box([16, 80], 20, 90), paleGrey),
  shape('M-20,20 H54 Q52,44 30,44 H4 Q-18,44 -20,20Z', white),
  shape(box([17, 20], 80, 5, 2), white),
];

/** Water that falls on a limb at `to`, spreads over it and runs off below. */
export function stream(from: Point, to: Point): Drawing {
  const top = from[1] - to[1];
  return place({ at: to }, [
    fill(`M-2.2,${top} V-10 Q-2.4,-6 -9,-5 H9 Q2.4,-6 2.2,-10 V${top}Z`, water),
    band('M-7,-5 Q-9,0 -6,6 M7,-5 Q9,0 6,5.4', water, 1.3),
    band('M-6,6 Q-4,10 -4,16 M0,6 V16.5 M6,5.4 Q4,10 4,16', water, 2),
    line(`M-0.6,${top + 3} V-9`, white, 1.4),
    [-1, 1].map((side) => drop({ at: [side * 9, -10], scale: 0.26, rotate: -side * 140 }, water)),
  ]);
}

/** A shower head that sprays downwards over this length. */
export const shower = (placement: Placement, length: number): Drawing =>
  place(placement, [
    fill(`M-9,0 H9 L${9 + length * 0.18},${length} H${-9 - length * 0.18}Z`, water, 0.25),
    [-1, -0.5, 0, 0.5, 1].map((side) =>
      line(`M${side * 8},0 L${shift([side * 8, 0], side * length * 0.18, length)}`, '#38BDF8', 1.6),
    ),
    shape('M-11,0 Q-10,-8 0,-8 Q10,-8 11,0Z', paleGrey),
  ]);

/** An open bottle, 40 long, with its mouth at `at` and its base to the right. */
export const waterBottle = (placement: Placement): Drawing =>
  place(placement, [
    shape('M0,-2.4 H5 Q8,-7 14,-7 H37 Q40,-7 40,-4 V4 Q40,7 37,7 H14 Q8,7 5,2.4 H0Z', water),
    fill(box([24, 0], 13, 14), white),
    shape(box([2, 0], 2, 6.4, 0.6), blue),
  ]);
