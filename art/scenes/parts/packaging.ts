import {
  band,
  box,
  circle,
  colours,
  fill,
  pills,
  place,
  polygon,
  shape,
  type Drawing,
  type Placement,
} from '../../kit';

/** 64 by 46. */
export const medicineBox = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 64, 46, 2), colours.white),
    fill(box([0, -17], 64, 12, 2), colours.green),
    band('M-24,-17 H4', colours.white, 3),
    pills({ at: [0, 5], scale: 0.9 }),
  ]);

/** A closed bottle of household product with a hazard sign, 50 by 112. `at` is under its base. */
export const productBottle = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, -105], 18, 14, 2), colours.white),
    band('M-4,-109 v8 M0,-109 v8 M4,-109 v8', colours.grey, 1),
    shape(
      'M-8,-98 H8 V-88 C8,-76 25,-76 25,-58 V-6 Q25,0 19,0 H-19 Q-25,0 -25,-6 V-58 C-25,-76 -8,-76 -8,-88Z',
      colours.teal,
    ),
    fill(box([0, -32], 42, 46, 4), colours.white),
    band(
      polygon([
        [0, -49],
        [17, -32],
        [0, -15],
        [-17, -32],
      ]),
      colours.red,
      3,
    ),
    band('M0,-40 V-31', colours.ink, 3.4),
    fill(circle([0, -25], 2), colours.ink),
  ]);
