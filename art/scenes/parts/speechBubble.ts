import {
  circle,
  clip,
  colours,
  direction,
  place,
  polygon,
  shape,
  towards,
  type Drawing,
  type Point,
} from '../../kit';

/** A round bubble whose tail ends at `from`. Its content is drawn around [0, 0]. */
export function speechBubble(
  { at, radius, from }: { at: Point; radius: number; from: Point },
  content: Drawing,
): Drawing {
  const edge = (turn: number): Point => towards(at, direction(at, from) + turn, radius - 2);
  const disc = circle(at, radius);
  return [
    shape([disc, polygon([edge(-14), from, edge(14)])], colours.white),
    clip(disc, place({ at }, content)),
  ];
}
