import { band, circle, colours, fill, place, shape, type Drawing, type Placement } from '../../kit';

/** A wall clock, 48 across. */
export const clock = (placement: Placement): Drawing =>
  place(placement, [
    shape(circle([0, 0], 24), colours.slate),
    fill(circle([0, 0], 20.5), colours.white),
    band('M0,-18 v3 M18,0 h-3 M0,18 v-3 M-18,0 h3', colours.ink, 1.3),
    band('M0,-12 V0 L8,5', colours.ink, 2.4),
  ]);
