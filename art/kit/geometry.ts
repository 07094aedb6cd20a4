/** A place in the picture: x runs right, y runs down. */
export type Point = readonly [x: number, y: number];

export const WIDTH = 400;
export const HEIGHT = 300;
export const CENTRE: Point = [WIDTH / 2, HEIGHT / 2];

export const shift = ([x, y]: Point, dx: number, dy: number): Point => [x + dx, y + dy];

export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** The point a share of the way from a to b. */
export const between = (a: Point, b: Point, share = 0.5): Point =>
  shift(a, (b[0] - a[0]) * share, (b[1] - a[1]) * share);

/** In degrees: 0 is right, 90 down, 180 left, -90 up. */
export const direction = (from: Point, to: Point): number =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

export function towards(from: Point, angle: number, length: number): Point {
  const radians = (angle * Math.PI) / 180;
  return shift(from, Math.cos(radians) * length, Math.sin(radians) * length);
}

/** The angle in degrees that has this cosine, or the nearest one when there is none. */
export const arcCosine = (cosine: number): number =>
  (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;

/** Where something drawn around [0, 0] goes: mirrored left to right, scaled, turned clockwise. */
export interface Placement {
  at: Point;
  rotate?: number;
  scale?: number;
  mirror?: boolean;
}

/** Where a point of a placed drawing lands in the picture. */
export function locate({ at, rotate = 0, scale = 1, mirror }: Placement, [x, y]: Point): Point {
  return towards(towards(at, rotate, (mirror ? -x : x) * scale), rotate + 90, y * scale);
}
