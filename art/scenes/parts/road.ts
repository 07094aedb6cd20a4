import {
  band,
  box,
  circle,
  clip,
  colours,
  fill,
  FINE,
  line,
  mix,
  place,
  polygon,
  shape,
  type Drawing,
  type FrontFigure,
  type Placement,
  type Point,
} from '../../kit';

const { charcoal, grey, ink, orange, paleGrey, red, water, white } = colours;
const HIGH_VISIBILITY = '#D4F531';
const CABIN = 'M-70,-10 V-30 Q-70,-36 -64,-38 L-52,-57 Q-49,-61 -42,-61 H8 Q15,-61 19,-56 L35,-39';

/** 140 by 62, facing right. `at` is the road under its middle. */
export function car(placement: Placement, colour: string, { crashed = false } = {}): Drawing {
  const bonnet = crashed
    ? 'L46,-50 L53,-38 L62,-41 L56,-29 L64,-22 L57,-17 L61,-10Z'
    : 'Q70,-36 70,-24 V-10Z';
  return place(placement, [
    shape(`${CABIN} ${bonnet}`, colour),
    shape(['M-55,-39 L-45,-55 H-20 V-39Z', 'M-14,-55 H11 L26,-39 H-14Z'], mix(water, white, 0.5)),
    line('M-17,-36 V-13 M-11,-32 h7', ink, FINE),
    fill(box([-67, -28], 6, 8, 2), red),
    crashed
      ? line('M8,-46 l-9,-6 M8,-46 l-12,4 M8,-46 l2,-8 M8,-46 l9,5 M8,-46 l-2,7', ink, FINE)
      : fill(box([64, -26], 9, 6, 3), white),
    [-42, 40].map((x) => [
      shape(circle([x, -12], 12), charcoal),
      fill(circle([x, -12], 5.5), paleGrey),
    ]),
  ]);
}

/** Goes over a `car` with the same placement. */
export const hazardLights = (placement: Placement): Drawing =>
  place(
    placement,
    [-67, 67].map((x) =>
      place({ at: [x, -27], mirror: x < 0 }, [
        fill(circle([0, 0], 12), colours.yellow, 0.55),
        shape(circle([0, 0], 5.5), orange),
        line('M15,0 h7 M11,-11 l5,-5 M11,11 l5,5', orange, 2.6),
      ]),
    ),
  );

/** 40 across. `at` is the road under it. */
export const warningTriangle = (placement: Placement): Drawing =>
  place(placement, [
    line('M-10,-6 l-8,6 M10,-6 l8,6', ink, 2),
    fill('M0,-38 L18,-8 H-18Z', white),
    band('M0,-38 L18,-8 H-18Z', red, 5.5),
  ]);

/** Crosses the picture between two heights, with a grass verge below it. */
export const roadway = (top: number, bottom: number): Drawing => [
  fill(`M0,${top} H400 V300 H0Z`, '#CBD5E1'),
  fill(`M0,${bottom} H400 V300 H0Z`, '#CDEBC5'),
  [20, 100, 180, 260, 340].map((x) => band(`M${x},${(top + bottom) / 2} h40`, white, 3)),
];

/** Crosses the picture, with its posts planted at this height. */
export const crashBarrier = (ground: number): Drawing => [
  [30, 115, 200, 285, 370].map((x) => shape(box([x, ground - 18], 7, 36), grey)),
  shape(box([200, ground - 32], 410, 20), paleGrey),
  band(`M0,${ground - 32} H400`, grey, 4),
];

/** Goes over the trunk of someone seen from the front. */
export const safetyVest = ({ on, scale }: FrontFigure): Drawing =>
  [-1, 1].map((side) => {
    const spot = (x: number, height: number): Point => on(x * side, height);
    const panel = polygon([
      spot(0, 0.12),
      spot(23.5, 0.12),
      spot(21.5, 0.45),
      spot(22, 0.72),
      spot(18, 0.86),
      spot(19, 1.13),
      spot(9, 1.19),
      spot(0, 0.8),
    ]);
    const stripes = [0.32, 0.56]
      .map((height) => `M${spot(0, height)} L${spot(24, height)}`)
      .join(' ');
    return [
      shape(panel, HIGH_VISIBILITY),
      clip(panel, [band(stripes, grey, 8 * scale), band(stripes, white, 6 * scale)]),
    ];
  });
