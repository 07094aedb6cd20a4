import {
  band,
  box,
  circle,
  colours,
  ellipse,
  fill,
  line,
  place,
  shade,
  shape,
  towards,
  type Drawing,
  type Placement,
  type Point,
} from '../../kit';

const { orange, white, wood, yellow } = colours;

/** 72 across. */
export const sun = (placement: Placement): Drawing =>
  place(placement, [
    [0, 45, 90, 135, 180, 225, 270, 315].map((angle) =>
      band(`M${towards([0, 0], angle, 27)} L${towards([0, 0], angle, 36)}`, orange, 3.5),
    ),
    fill(circle([0, 0], 20), yellow),
  ]);

/** Stands at the left edge of the picture and shades the ground under its branches. */
export const shadeTree = (): Drawing => [
  fill('M0,222 H400 V300 H0Z', '#FBEFC4'),
  fill(ellipse([150, 264], 226, 38), '#BFD3E6'),
  shape('M10,256 Q24,200 20,30 H50 Q46,200 60,256Z', shade(wood, 0.25)),
  shape(
    [circle([10, 24], 50), circle([78, 14], 52), circle([146, -2], 48), circle([208, -14], 42)],
    '#5DBB72',
  ),
];

/** 20 across. */
export const snowflake = (at: Point): Drawing =>
  [0, 60, 120].map((rotate) =>
    place(
      { at, rotate },
      line('M-11,0 H11 M-10,-3 L-6,0 L-10,3 M10,-3 L6,0 L10,3', '#38A5E0', 1.6),
    ),
  );

/** A hut that fills the picture but for a strip on the right, where snow falls. */
export const snowShelter = (): Drawing => [
  fill('M0,240 H400 V300 H0Z', white),
  fill('M0,10 L326,44 V300 H0Z', '#FBEBD3'),
  fill('M0,240 H326 V300 H0Z', '#EBD2AC'),
  shape([box([326, 176], 10, 264), 'M-4,8 L346,42 V54 L-4,20Z'], wood),
  shape('M-4,-6 L338,28 Q350,32 346,42 L-4,8Z', white),
  [30, 76, 122, 168, 214].map((y, index) => snowflake([index % 2 === 0 ? 378 : 354, y])),
];
