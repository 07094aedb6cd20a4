import {
  band,
  box,
  circle,
  colours,
  dashed,
  ellipse,
  fill,
  line,
  mix,
  place,
  shape,
  towards,
  type Drawing,
  type Figure,
  type Placement,
  type SideFigure,
} from '../../kit';
import { snowflake } from './weather';

const { blue, grey, orange, paleGrey, red, slate, teal, water, white } = colours;

/** Ice knotted in a cloth, 22 across. */
export const wrappedIce = (placement: Placement): Drawing =>
  place(placement, [
    shape(['M0,-7 L-6,-15 L0,-13 L6,-15Z', box([0, 0], 21, 18, 7)], mix(teal, white, 0.7)),
    band('M-4,-8 H4', teal, 2.4),
    place({ at: [0, 0], scale: 0.55 }, snowflake([0, 0])),
  ]);

/** A hot-water bottle rolled in a towel, 20 by 34. */
export const wrappedBottle = (placement: Placement): Drawing =>
  place(placement, [
    shape(['M-2.5,-12 L-5,-19 H5 L2.5,-12Z', box([0, 0], 17, 27, 6)], orange),
    shape(box([0, 3], 20, 22, 4), white),
    band('M-9,-3 H9 M-9,9 H9', colours.paleRed, 2.2),
  ]);

/** 110 tall, blowing to the left. `at` is the floor under it. */
export const electricFan = (placement: Placement): Drawing =>
  place(placement, [
    shape([box([0, -36], 6, 70), box([0, -3], 44, 7, 3)], slate),
    shape(circle([0, -80], 30), white),
    [0, 120, 240].map((rotate) =>
      place({ at: [0, -80], rotate }, fill(ellipse([3, -14], 9, 12), water)),
    ),
    shape(circle([0, -80], 5), grey),
    line(
      'M-40,-92 q-10,-3 -18,4 t-18,4 M-38,-76 q-10,-2 -18,6 t-18,6 M-32,-60 q-10,0 -16,8 t-16,8',
      slate,
      2,
    ),
  ]);

/** Held by its neck at `at`, spraying to the left. */
export const sprayBottle = (placement: Placement): Drawing =>
  place(placement, [
    shape('M-4,-8 H4 V4 Q11,10 11,28 H-11 Q-11,10 -4,4Z', water),
    shape('M-16,-17 H6 Q10,-12 6,-8 H-6 L-11,-1 L-10,-10 H-16Z', paleGrey),
    [156, 168, 180, 192, 204].map((angle) =>
      dashed(`M${towards([-16, -13], angle, 6)} L${towards([-16, -13], angle, 46)}`, blue, 1.8),
    ),
  ]);

export const flushedCheek = ({ onHead }: SideFigure): Drawing =>
  place(onHead, fill(ellipse([6, 6], 5.5, 4.2), red, 0.4));

/** Fits a head seen from the front or in profile. */
export const woollyHat = ({ onHead }: Figure): Drawing =>
  place(onHead, [
    shape(circle([0, -29], 5), white),
    shape('M-17,-10 C-17,-32 17,-32 17,-10Z', teal),
    shape(box([0, -10.5], 36, 8, 3), mix(teal, white, 0.45)),
  ]);
