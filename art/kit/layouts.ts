import { clip, fill, line, place, type Drawing } from './drawing';
import { CENTRE, direction, HEIGHT, shift, towards, WIDTH, type Point } from './geometry';
import { colours } from './palette';
import { box, circle } from './paths';

/** Magnifies a drawing around `on`, and brings that point to `at` (the centre by default). */
export function camera(
  { on, zoom, at = CENTRE }: { on: Point; zoom: number; at?: Point },
  drawing: Drawing,
): Drawing {
  return place({ at: shift(at, -on[0] * zoom, -on[1] * zoom), scale: zoom }, drawing);
}

interface Inset {
  at: Point;
  radius: number;
  /** The point of the drawing shown at the centre. */
  on?: Point;
  zoom?: number;
  /** The place in the picture that the inset enlarges, joined to it by a line. */
  from?: Point;
}

export function inset(
  { at, radius, on = [0, 0], zoom = 1, from }: Inset,
  drawing: Drawing,
): Drawing {
  const disc = circle(at, radius);
  return [
    from !== undefined &&
      line(`M${from} L${towards(at, direction(at, from), radius)}`, colours.slate),
    fill(disc, colours.white),
    clip(disc, camera({ on, zoom, at }, drawing)),
    line(disc, colours.white, 6),
    line(disc, colours.ink, 1.8),
  ];
}

const GUTTER = 8;

/** Cards side by side, each drawn around its own [0, 0]: 284 tall, and 188 or 123 wide. */
export function panels(...drawings: Drawing[]): Drawing {
  const width = (WIDTH - GUTTER) / drawings.length - GUTTER;
  return drawings.map((drawing, index) => {
    const at: Point = [GUTTER + index * (width + GUTTER) + width / 2, HEIGHT / 2];
    const card = box(at, width, HEIGHT - 2 * GUTTER, 16);
    return [fill(card, colours.white), clip(card, place({ at }, drawing))];
  });
}
