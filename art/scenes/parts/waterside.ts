import {
  band,
  casualty,
  colours,
  drop,
  ellipse,
  fill,
  line,
  place,
  rescuer,
  shape,
  type Drawing,
  type Placement,
  type Point,
} from '../../kit';

const SAND = '#F3E6CB';
const DEEP_WATER = '#38A5E0';

export const drowningCast = {
  helper: rescuer('claire'),
  man: casualty('karim', { shorts: true, barefoot: true }),
};

const ripple = (at: Point): Drawing =>
  line(`M${at} q6,-6 12,0 q6,-6 12,0 q6,-6 12,0`, colours.white, 2);

/** Seen from the land: water from `horizon` down to `edge`, then firm ground. */
export const shore = (horizon: number, edge: number): Drawing => [
  fill(`M0,${horizon} H400 V300 H0Z`, colours.water),
  [14, 104, 186, 268, 350].map((x, index) =>
    ripple([x, horizon + (edge - horizon) * (index % 2 === 0 ? 0.35 : 0.62)]),
  ),
  fill(`M0,${edge} q100,-12 200,0 t200,0 V300 H0Z`, SAND),
];

/** In profile, a bank on the left whose top is at y = 214. */
export const bank = (width: number): Drawing =>
  shape(`M-4,214 H${width - 12} q12,0 13,14 l8,76 H-4Z`, SAND);

/** In profile, water up to y = 228. Drawn over a swimmer, it lets the body show through. */
export const openWater = (): Drawing => [
  fill(`M0,228 ${'q10,6 20,0 '.repeat(20)} V300 H0Z`, colours.water, 0.8),
  ripple([190, 262]),
  ripple([232, 286]),
];

export const lifebuoy = (placement: Placement): Drawing => {
  const ring = ellipse([0, 0], 22, 9);
  return place(placement, [
    band(ring, colours.ink, 12),
    band(ring, colours.orange, 9.6),
    band('M-14,-10 l3,5 M14,-10 l-3,5 M-14,10 l3,-5 M14,10 l-3,-5', colours.white, 3.6),
  ]);
};

/** The drops that say someone is soaked. */
export const drips = (spots: Point[], scale = 0.8): Drawing =>
  spots.map((at) => drop({ at, scale }, DEEP_WATER));

export const puddle = (at: Point, width: number, depth: number): Drawing =>
  fill(ellipse(at, width / 2, depth / 2), colours.water, 0.45);
