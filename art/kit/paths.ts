import { arcCosine, direction, distance, shift, towards, type Point } from './geometry';

/** SVG path data. A point prints as "x,y", so it goes straight into a template. */
export type Path = string;

export const ellipse = ([x, y]: Point, rx: number, ry: number): Path =>
  `M${x - rx},${y} a${rx},${ry} 0 1 0 ${2 * rx},0 a${rx},${ry} 0 1 0 ${-2 * rx},0Z`;

export const circle = (centre: Point, radius: number): Path => ellipse(centre, radius, radius);

/** A rectangle around its centre, with rounded corners. */
export function box([x, y]: Point, width: number, height: number, radius = 0): Path {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string =>
    `a${radius},${radius} 0 0 1 ${dx * radius},${dy * radius}`;
  return `M${x - across / 2},${y - height / 2} h${across} ${corner(1, 1)} v${down} ${corner(-1, 1)}
    h${-across} ${corner(-1, -1)} v${-down} ${corner(1, -1)}Z`;
}

export const polygon = (points: readonly Point[]): Path => `M${points.join(' L')}Z`;

/** Smooth segments from the first point, where the pen already is, through the others. */
function through(points: readonly Point[]): string {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index] ?? end;
    const before = points[index - 1] ?? start;
    const after = points[index + 2] ?? end;
    const leaving = shift(start, (end[0] - before[0]) / 6, (end[1] - before[1]) / 6);
    const arriving = shift(end, (start[0] - after[0]) / 6, (start[1] - after[1]) / 6);
    return `C${leaving} ${arriving} ${end}`;
  });
  return segments.join(' ');
}

/** A smooth open curve through the points. */
export const curve = (points: readonly Point[]): Path => `M${points[0]} ${through(points)}`;

/** A closed outline: smooth along each run of points, with a corner between two runs. */
export const contour = (...runs: (readonly Point[])[]): Path =>
  `M${runs.map((run) => `${run[0]} ${through(run)}`).join(' L')}Z`;

/** Two sides and a round tip, left open at the start so that it grows out of something else. */
export function openCapsule(from: Point, fromRadius: number, to: Point, toRadius: number): Path {
  const axis = direction(from, to);
  const spread = arcCosine((fromRadius - toRadius) / Math.max(distance(from, to), 0.001));
  const arc = `A${toRadius},${toRadius} 0 0 1`;
  return `M${towards(from, axis - spread, fromRadius)} L${towards(to, axis - spread, toRadius)}
    ${arc} ${towards(to, axis, toRadius)} ${arc} ${towards(to, axis + spread, toRadius)}
    L${towards(from, axis + spread, fromRadius)}`;
}

/** A tapered bar with two round ends: a limb, a finger, a handle. */
export function capsule(from: Point, fromRadius: number, to: Point, toRadius: number): Path {
  const back = openCapsule(to, toRadius, from, fromRadius).replace('M', 'L');
  return `${openCapsule(from, fromRadius, to, toRadius)} ${back}Z`;
}
