import {
  band,
  box,
  circle,
  colours,
  fill,
  FINE,
  line,
  mix,
  pain,
  place,
  polygon,
  shape,
  towards,
  type Drawing,
  type Path,
  type Placement,
} from '../../kit';

const { charcoal, grey, ink, orange, paleGrey, red, water, white, yellow } = colours;

/** 44 across. */
export function spark(placement: Placement): Drawing {
  const points = Array.from({ length: 16 }, (_, index) =>
    towards([0, 0], index * 22.5 + 8, index % 2 === 0 ? 15 : 6.5),
  );
  return place(placement, [
    band(polygon(points), orange, 3),
    fill(polygon(points), yellow),
    fill(circle([0, 0], 4), white),
    pain([0, 0], 19, [-160, -115, -65, -20]),
  ]);
}

export const powerLine = (path: Path): Drawing => band(path, ink, 3.6);

/** 200 tall, with wires that leave to the right. `at` is the ground under it. */
export const powerPole = (placement: Placement): Drawing =>
  place(placement, [
    line('M24,-198 q30,20 70,20 M24,-170 q30,20 70,20 M-20,-160 L0,-138 L20,-160', ink, 2),
    [-24, 24].map((x) => [-195, -167].map((y) => shape(box([x, y], 8, 10, 3), water))),
    shape([box([0, -95], 11, 190), box([0, -188], 60, 6), box([0, -160], 60, 6)], grey),
  ]);

/** A yellow triangle with a lightning bolt, 56 across. */
export const shockSign = (placement: Placement): Drawing =>
  place(placement, [
    fill('M0,-28 L28,20 H-28Z', yellow),
    band('M0,-28 L28,20 H-28Z', ink, 3.4),
    fill('M3,-14 L-7,4 H-1 L-3,16 L8,-1 H1.5Z', ink),
  ]);

/** 60 by 90. `at` is the floor under it. */
export function flames(placement: Placement): Drawing {
  const tongues =
    'M0,0 C-36,0 -36,-34 -22,-56 Q-20,-44 -13,-42 C-18,-64 -4,-76 4,-90 C6,-70 18,-64 17,-46 Q24,-50 25,-60 C38,-34 34,0 0,0Z';
  return place(placement, [
    shape(tongues, orange),
    place({ at: [0, -2], scale: 0.58, mirror: true }, fill(tongues, yellow)),
  ]);
}

/** Smoke or gas, 84 by 52. */
export const cloud = (placement: Placement, colour: string = grey): Drawing =>
  place(placement, [
    [circle([-25, 4], 17), circle([-5, -7], 20), circle([22, 0], 20), circle([0, 10], 17)].map(
      (puff) => fill(puff, colour),
    ),
    line('M-17,-6 q3,-13 16,-12 M14,10 q14,3 19,-9', mix(colour, white, 0.6), 2),
  ]);

/** 56 long, pointing left. Its lead leaves from [12, 24]. */
export const drill = (placement: Placement): Drawing =>
  place(placement, [
    shape([box([-27, 0], 18, 2), box([-17, 0], 9, 8, 2)], grey),
    shape('M4,4 H15 L18,24 H7Z', charcoal),
    shape(box([3, 0], 34, 15, 6), colours.green),
    line('M9,-3 v6 M13,-3 v6', ink, FINE),
  ]);

/** 60 by 76, with its main lever pulled down to [-12, 22]. */
export const fuseBox = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 60, 76, 5), white),
    [-20, -10, 0, 10, 20].map((x) => [
      fill(box([x, -22], 8.4, 18, 1), paleGrey),
      fill(box([x, -24], 5, 7, 1), charcoal),
    ]),
    shape(box([-12, 13], 18, 34, 3), paleGrey),
    fill(box([-12, 13], 6, 26, 2), charcoal),
    shape(box([-12, 22], 15, 7, 2), red),
    shockSign({ at: [14, 15], scale: 0.42 }),
  ]);

/** 150 by 200, with its door open. `at` is the ground under its middle. */
export const house = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, -70], 126, 140), white),
    shape('M-75,-138 L0,-200 L75,-138Z', '#C8694A'),
    shape(box([26, -54], 46, 108), charcoal),
    shape(box([-31, -88], 36, 42), water),
    line('M-31,-109 v42 M-49,-88 h36'),
  ]);

/** 30 by 52. `at` is the floor under it. */
export const gasCylinder = (placement: Placement): Drawing =>
  place(placement, [
    shape([box([0, -45], 6, 8), box([0, -50], 15, 4, 2), box([0, -3], 22, 6)], grey),
    shape(box([0, -23], 30, 38, 10), red),
    flames({ at: [0, -12], scale: 0.25 }),
  ]);
