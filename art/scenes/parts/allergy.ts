import {
  band,
  between,
  circle,
  clip,
  colours,
  direction,
  ellipse,
  fill,
  line,
  mix,
  place,
  shape,
  type Drawing,
  type Figure,
  type Joints,
  type Placement,
} from '../../kit';

/** Red patches down one bare forearm. */
export function hives({ person, scale }: Figure, { elbow, wrist }: Joints): Drawing {
  const blotch = [ellipse([0, -0.8], 2.4, 1.6), circle([1.6, 0.2], 1.3), circle([-2.6, 2], 0.9)];
  return [0.08, 0.34, 0.6, 0.84].map((share, index) =>
    place(
      { at: between(elbow, wrist, share), rotate: direction(elbow, wrist) + index * 180, scale },
      blotch.map((path) => fill(path, mix(person.skin, colours.red, 0.6))),
    ),
  );
}

/** Swollen lips and blotched cheeks, on a face seen from the front. */
export const swollenFace = ({ person, onHead }: Figure): Drawing =>
  place(onHead, [
    [
      circle([-10, 5], 1.3),
      circle([-7.6, 7.4], 0.9),
      circle([8.6, 7], 1.5),
      circle([11, 4], 0.9),
    ].map((path) => fill(path, mix(person.skin, colours.red, 0.5))),
    fill(
      'M-6,12.4 C-5,8 -2,8 0,8.9 C2,8 5,8 6,12.4 C5,17.4 -5,17.4 -6,12.4Z',
      mix(person.skin, colours.red, 0.55),
    ),
    fill(ellipse([0, 12.2], 3.4, 1.2), colours.ink),
  ]);

/** 44 long, flying to the right. */
export function wasp(placement: Placement): Drawing {
  const abdomen = 'M2,0 C0,-10 -16,-8 -22,3 C-12,11 0,9 2,0Z';
  return place(placement, [
    shape('M5,-3 C-14,-12 -10,-26 -2,-20 Q5,-14 5,-3Z', colours.white),
    shape('M6,-3 C2,-20 12,-26 13,-18 Q13,-10 6,-3Z', colours.white),
    line('M-22,3 l-5,2 M4,4 l-3,8 M8,4 l1,8 M17,-3 q2,-7 7,-7'),
    shape(abdomen, colours.yellow),
    clip(abdomen, band('M-4,-10 V10 M-10,-10 V10 M-16,-10 V10', colours.ink, 3)),
    shape([ellipse([6, 0], 5.5, 4.5), circle([15, 0], 3.8)], colours.charcoal),
  ]);
}
