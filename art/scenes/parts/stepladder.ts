import { box, colours, place, shade, shape, type Drawing, type Placement } from '../../kit';

/** 62 by 132 and upright around its middle: turn it by 80 or so for one that has toppled. */
export const stepladder = (placement: Placement): Drawing =>
  place(placement, [
    [-36, -10, 16, 42].map((y) => shape(box([0, y], 40 + y * 0.24, 7, 1), colours.paleGrey)),
    [-1, 1].map((side) =>
      place({ at: [side * 20, 0], rotate: side * -7 }, [
        shape(box([0, 0], 6, 128, 2), colours.grey),
        shape(box([0, 61], 8, 9, 2), colours.charcoal),
      ]),
    ),
    shape(box([0, -62], 38, 9, 3), shade(colours.orange, 0.05)),
  ]);
