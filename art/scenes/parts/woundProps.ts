import {
  band,
  box,
  capsule,
  circle,
  colours,
  ellipse,
  fill,
  line,
  place,
  shade,
  shape,
  type Drawing,
  type Placement,
} from '../../kit';

const { green, ink, red, teal, water, white, wood } = colours;

/** 84 by 62, walking to the right. `at` is the ground under it. */
export const dog = (placement: Placement): Drawing =>
  place(placement, [
    shape(
      [
        capsule([-18, -30], 6, [-13, -15], 3),
        capsule([-13, -15], 3, [-12, -2], 2.6),
        capsule([14, -28], 5, [8, -2], 2.6),
      ],
      shade(wood, 0.25),
    ),
    shape(
      [
        'M-25,-38 Q-40,-42 -39,-56 Q-34,-45 -21,-43Z',
        capsule([-19, -35], 9, [13, -34], 11.5),
        capsule([-21, -32], 7.5, [-27, -15], 3.2),
        capsule([-27, -15], 3.2, [-30, -2], 2.6),
        capsule([-30, -2], 2.4, [-26, -2], 2.2),
        capsule([16, -30], 5.5, [24, -2], 2.6),
        capsule([24, -2], 2.4, [28, -2], 2.2),
        capsule([16, -37], 8.5, [27, -53], 8),
        capsule([29, -52], 6, [43, -49], 3.6),
      ],
      wood,
    ),
    band('M15,-49 L28,-41', red, 2.6),
    shape('M26,-61 Q17,-60 19,-48 Q27,-48 26,-61Z', shade(wood, 0.45)),
    fill(circle([32, -55], 1.2), ink),
    fill(circle([45.4, -50.6], 2), ink),
  ]);

export const soap = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 46, 26, 10), teal),
    band(box([0, 0], 30, 12, 6), white, 1.4),
    [circle([-14, -17], 7), circle([-2, -21], 5), circle([14, -24], 3.6)].map((bubble) => [
      fill(bubble, white),
      line(bubble, shade(water, 0.3)),
    ]),
  ]);

export const plaster = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 66, 22, 10), wood),
    fill(box([0, 0], 20, 16, 2), white),
    [-24, -17, 17, 24].map((x) => [-4, 4].map((y) => fill(circle([x, y], 1.1), shade(wood, 0.4)))),
  ]);

/** A tick, 13 tall, with its mouth in the skin at `at`. */
export const bitingTick = (placement: Placement): Drawing =>
  place(placement, [
    [false, true].map((mirror) =>
      place(
        { at: [0, 0], mirror },
        band(
          'M2,-5 l3,-0.4 l1.4,1.6 M2,-6 l4,-1 l2,1 M2,-7 l4,-2 l2,0 M2,-8 l3.4,-3 l1.6,-0.4',
          ink,
          0.55,
        ),
      ),
    ),
    shape(capsule([0, 0], 0.5, [0, -4], 1.3), ink),
    shape(ellipse([0, -8.6], 3.7, 4.8), '#7C3F24'),
    fill(ellipse([0, -5.8], 2.2, 1.9), ink),
  ]);

/** The hook's fork lies round `at`: its far prong goes behind the tick, the rest in front. */
export const tickRemover = (placement: Placement): Record<'behind' | 'inFront', Drawing> => ({
  behind: place(placement, shape('M-5,-2.6 L6,-4 V-1Z', shade(green, 0.25))),
  inFront: place(
    placement,
    shape('M-7,0.2 L5,-2.4 Q10,-3.4 10,-9 V-32 a1.7,1.7 0 0 1 3.4,0 V-8 Q13.4,0.6 5,0.6Z', green),
  ),
});

/** A large nail that stands in a wound, 24 tall. */
export const nail = (placement: Placement): Drawing =>
  place(placement, shape([box([0, -12], 2.8, 24), box([0, -24], 9, 2.2, 1)], colours.grey));
