import {
  band,
  box,
  colours,
  fill,
  forearm,
  place,
  shape,
  type Drawing,
  type Person,
  type Placement,
} from '../../kit';

/** From the needle end to where the fist closes. */
const PEN_GRIP = 21;

/** 38 long and uncapped. `at` is the needle end, which points down. */
export const pen = (placement: Placement): Drawing =>
  place(placement, [
    shape('M-3.4,-8 H3.4 L2.5,0 H-2.5Z', colours.orange),
    shape(box([0, -22.5], 8, 31, 2), colours.white),
    fill(box([0, -24], 8, 19), colours.paleGrey),
    band('M0,-13 V-9 M-1.8,-10.6 L0,-8.8 L1.8,-10.6', colours.ink, 0.7),
  ]);

/** The safety cap, which comes off the end opposite the needle. */
export const penCap = (placement: Placement): Drawing =>
  place(placement, shape([box([0, 0], 8, 7, 2), box([0, 5], 1.6, 4, 0.6)], colours.blue));

/** For a close-up: a fist round the middle of the pen, with the arm coming from the left. */
export const penInFist = (person: Person, placement: Placement): Drawing =>
  place(placement, [
    pen({ at: [0, 0] }),
    forearm(person, { from: [-62, -PEN_GRIP - 4], to: [-2, -PEN_GRIP], hand: 'fist', angle: 0 }),
  ]);
