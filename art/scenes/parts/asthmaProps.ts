import {
  band,
  box,
  capsule,
  circle,
  colours,
  fill,
  line,
  mix,
  place,
  shade,
  shape,
  type Drawing,
  type Placement,
  type Person,
  type Point,
} from '../../kit';

const { grey, paleGrey, water, white, wood } = colours;
const RELIEVER = '#38A3E8';

/** 44 tall. The mouthpiece opens to the left, on [0, 0]. */
export const inhaler = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([18, -29], 10, 16, 2.5), paleGrey),
    shape('M0,-4.5 H9 Q11,-4.5 11,-7 V-28 H25 V0 Q25,6 19,6 H0Z', RELIEVER),
    fill('M0,-4.5 H6 V6 H0Z', shade(RELIEVER, 0.3)),
    band('M14.5,-24 V-10', mix(RELIEVER, white, 0.6), 1.6),
  ]);

/** An inhaler at the lips of someone facing right: thumb under it, forefinger on the canister. */
export function pressedInhaler({ skin }: Person, lips: Point): Drawing {
  const hand = `M21.6,12 Q16,9 7,7 A1.8,1.8 0 0 1 7.4,3.4 Q13,4 16,2 Q19,-3 17.6,-11 Q16,-17.6 8,-17.6
    A1.6,1.6 0 0 1 8,-20.8 Q18,-21.4 21.4,-13 Q28,-2 28.4,12`;
  return place({ at: lips }, [
    [-10, -6.6, -3.2].map((y) => shape(capsule([21, y + 3], 1.7, [11, y], 1.5), skin)),
    inhaler({ at: [-2, 0.2], scale: 0.48 }),
    shape(hand, skin),
  ]);
}

/** 72 long, with its mouthpiece to the left. */
export const spacer = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([-32, 0], 14, 9, 2), RELIEVER),
    shape('M28,-12 H-16 Q-28,-12 -28,0 Q-28,12 -16,12 H28Z', mix(water, white, 0.7)),
    shape(box([30, 0], 7, 27, 2.5), RELIEVER),
    band('M-15,-7 H20', white, 2),
  ]);

/** A seat with no back, as high as `chair`. `at` is the floor under the sitter's hips. */
export const bench = (placement: Placement, length = 64): Drawing =>
  place(placement, [
    shape([box([44 - length, -23], 6, 46, 2), box([24, -23], 6, 46, 2)], shade(wood)),
    shape(box([34 - length / 2, -46], length, 7, 3), wood),
  ]);

/** Rises 130 from `at`. */
export const smoke = (placement: Placement): Drawing =>
  place(placement, [
    [
      circle([0, -104], 24),
      circle([-20, -88], 18),
      circle([20, -86], 19),
      circle([0, -72], 18),
      circle([4, -50], 11),
    ].map((puff) => fill(puff, grey)),
    line('M-14,-92 q2,-14 16,-12 M4,-76 q12,2 16,-10', paleGrey, 2),
    shape(
      'M0,-38 C4,-26 15,-24 13,-13 Q11,-4 0,-4 Q-14,-4 -13,-17 Q-12,-22 -8,-26 L-6,-21Z',
      colours.orange,
    ),
    fill('M0,-22 C8,-12 7,-6 0,-6 C-7,-6 -7,-13 0,-22Z', colours.yellow),
    shape(box([0, -3], 40, 7, 3.5), shade(wood, 0.3)),
  ]);

/** A thin, whistling breath that leaves [0, 0] to the right. */
export const wheeze = (placement: Placement): Drawing =>
  place(
    placement,
    [-16, 2, 20].map((rotate) =>
      place({ at: [0, 0], rotate }, line('M7,0 q2.5,-3 5,0 t5,0 t5,0 t5,0 t5,0', colours.red, 2.2)),
    ),
  );

/** 36 across, under a windpipe that starts 16 above [0, 0]. */
export function lungs(placement: Placement): Drawing {
  const lung = [
    shape('M3,-4 C3,-16 16,-10 18,10 Q19,20 10,17 Q3,15 3,8Z', colours.paleRed),
    band('M0,-16 V-5 L8,2 L10,11 M8,2 L13,3', colours.red, 1.6),
  ];
  return place(placement, [lung, place({ at: [0, 0], mirror: true }, lung)]);
}

export const paperBag = (placement: Placement): Drawing =>
  place(placement, [
    shape(
      'M-14,-26 l4.7,3 l4.6,-3 l4.7,3 l4.7,-3 l4.6,3 l4.7,-3 L12,-12 L19,2 V26 H-19 V2 L-12,-12Z',
      wood,
    ),
    line('M-12,-12 H12 M7,-12 L11,2 V26 M11,18 L19,26', shade(wood, 0.4)),
  ]);
