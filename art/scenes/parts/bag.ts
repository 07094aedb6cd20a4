import {
  band,
  box,
  colours,
  line,
  place,
  shade,
  shape,
  type Drawing,
  type Placement,
} from '../../kit';

/** A holdall, 56 by 36. `at` is the floor under its middle. */
export const bag = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, -18], 56, 36, 10), colours.wood),
    line('M-23,-30 H23', shade(colours.wood, 0.5)),
    band('M-12,-26 C-12,-6 12,-6 12,-26', shade(colours.wood, 0.5), 3),
  ]);
