import {
  band,
  box,
  circle,
  colours,
  place,
  shape,
  towards,
  type Drawing,
  type Placement,
} from '../../kit';

/** Unbuckled, 116 tall, at five past two. */
export const wristwatch = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 0], 30, 116, 8), colours.charcoal),
    shape([circle([0, 0], 36), box([38, 0], 8, 10, 2)], colours.grey),
    shape(circle([0, 0], 30), colours.white),
    band('M0,-27 v4 M27,0 h-4 M0,27 v-4 M-27,0 h4', colours.slate, 2),
    band(`M${towards([0, 0], -27.5, 16)} L0,0 L${towards([0, 0], -60, 25)}`, colours.ink, 3),
  ]);
