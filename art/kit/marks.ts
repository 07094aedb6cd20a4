import { band, fill, line, place, text, type Drawing } from './drawing';
import { between, CENTRE, direction, distance, shift, towards, type Point } from './geometry';
import { colours } from './palette';
import { box, circle, ellipse, polygon, type Path } from './paths';

const { red, white } = colours;

interface ArrowStyle {
  /** How far the middle bulges to the left of the way travelled; negative for the right. */
  bow?: number;
  width?: number;
  colour?: string;
  bothWays?: boolean;
}

/** A white edge keeps the arrow readable across a figure. */
export function arrow(from: Point, to: Point, style: ArrowStyle = {}): Drawing {
  const { bow = 0, width = 6, colour = red, bothWays = false } = style;
  const control = towards(between(from, to), direction(from, to) - 90, 2 * bow);
  const length = Math.min(width * 2.5, distance(from, to) * 0.6);
  const base = (tip: Point): Point => towards(tip, direction(tip, control), length);
  const barb = (tip: Point, turn: number): Point =>
    towards(base(tip), direction(tip, control) + turn, length * 0.62);
  const heads = (bothWays ? [from, to] : [to])
    .map((tip) => polygon([tip, barb(tip, 90), barb(tip, -90)]))
    .join(' ');
  const shaft = `M${bothWays ? base(from) : from} Q${control} ${base(to)}`;
  return [
    band(shaft, white, width + 2.4),
    band(heads, white, 3.4),
    band(shaft, colour, width),
    fill(heads, colour),
    band(heads, colour, 1),
  ];
}

/** A pill holding digits and units. */
export function label(
  at: Point,
  value: string,
  { size = 17, colour = red }: { size?: number; colour?: string } = {},
): Drawing {
  const narrow = value.match(/[\s.,:/il°]/g)?.length ?? 0;
  const height = size * 1.7;
  const width = Math.max(height, size * (value.length * 0.66 - narrow * 0.36 + 1.05));
  return [fill(box(at, width, height, height / 2), colour), text(at, value, size, white)];
}

/** The struck-through ring over a gesture never to make. It fills the picture by default. */
export function forbidden(at: Point = CENTRE, radius = 132): Drawing {
  const sign = `${circle(at, radius)} M${towards(at, -135, radius)} L${towards(at, 45, radius)}`;
  const width = 3 + radius * 0.045;
  return [band(sign, white, width + 3), band(sign, red, width)];
}

export const tick = (at: Point, radius = 17): Drawing =>
  place({ at, scale: radius / 17 }, [
    fill(circle([0, 0], 17), colours.green),
    band('M-8,0 L-2.5,6 L8,-6', white, 4),
  ]);

/** Where to press, prick or look. */
export const target = (at: Point, radius = 10): Drawing => [
  fill(circle(at, radius), white, 0.6),
  band(circle(at, radius), red, radius * 0.22),
  fill(circle(at, radius * 0.45), red),
];

/** Zigzags that radiate from a sore place, `radius` away from it. */
export const pain = (at: Point, radius = 14, angles = [-150, -90, -30, 30, 90, 150]): Drawing =>
  angles.map((rotate) => place({ at, rotate }, line(`M${radius},0 l4,-2.5 l2,4 l5,-2.5`, red, 2)));

/** Streaks left behind by something that moves along the angle. */
export const motion = (at: Point, angle = 0, colour: string = red): Drawing =>
  place({ at, rotate: angle }, line('M-3,-8 h-13 M0,0 h-22 M-3,8 h-13', colour, 2));

/** Three ripples that spread along the angle: a voice, a breath, a shake. */
export function sound(at: Point, angle = 0, size = 1, colour: string = red): Drawing {
  const ripple = (radius: number): Path =>
    `M${towards(at, angle - 35, radius)} A${radius},${radius} 0 0 1 ${towards(at, angle + 35, radius)}`;
  return [7, 13, 19].map((radius) => line(ripple(radius * size), colour, 2));
}

/** The patch of floor that grounds a scene. */
export const floorShadow = (at: Point, width = 300, depth = 22): Drawing =>
  fill(ellipse(shift(at, 0, -1), width / 2, depth / 2), colours.shadow);

/** A soft disc behind a subject that stands on no floor. */
export const halo = (at: Point = CENTRE, radius = 130): Drawing =>
  fill(circle(at, radius), colours.shadow);
