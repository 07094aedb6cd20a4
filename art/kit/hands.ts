import { fill, FINE, line, place, rim, type Drawing } from './drawing';
import type { Placement, Point } from './geometry';
import { colours } from './palette';
import { capsule, openCapsule, type Path } from './paths';

type Finger = readonly [
  x: number,
  y: number,
  midX: number,
  midY: number,
  tipX: number,
  tipY: number,
];

/** The wrist is at [0, 0], the fingers point right and the thumb is on top. */
interface HandOutline {
  palm: Path;
  /** Back to front. */
  fingers: Finger[];
  thumb: Finger;
  /** The part that lands on an arm's target. */
  contact: Point;
}

const BACK = 'M0,-3.8 C4,-4.4 7,-6.4 14,-6.2 Q16.5,0 13.5,6.3 C7,6.6 4,4.6 0,3.8';
const EDGE = 'M0,-3.8 Q7,-3.6 14,-2.8 Q16.5,0 14,3.4 Q5,5.4 0,3.8';
const curled: Finger[] = [
  [12, 4.7, 14, 4.7, 16, 4.6],
  [12.5, 1.6, 15, 1.6, 17.2, 1.6],
  [12.5, -1.5, 15, -1.5, 17.8, -1.5],
  [12.5, -4.6, 15, -4.6, 17.2, -4.6],
];
const straight: Finger[] = [
  [13.5, 4.7, 18, 4.8, 22, 4.7],
  [14.5, 1.6, 20, 1.7, 25, 1.6],
  [14.5, -1.5, 20, -1.5, 26.2, -1.5],
  [14.5, -4.6, 20, -4.7, 25, -4.6],
];
const tuckedThumb: Finger = [4, -2.4, 9, -7, 14, -6.2];

const outlines = {
  relaxed: {
    palm: BACK,
    fingers: [
      [13, 4.7, 17.5, 4.7, 21, 3.4],
      [14, 1.6, 19.5, 1.7, 23.6, 0],
      [14, -1.5, 20, -1.5, 24.5, -3.3],
      [14, -4.6, 19, -4.7, 22.8, -6.4],
    ],
    thumb: [3.5, -2, 8.5, -7, 14, -9.4],
    contact: [10, 0],
  },
  flat: { palm: BACK, fingers: straight, thumb: [3.5, -2, 8, -7.4, 13.5, -10.6], contact: [10, 0] },
  open: {
    palm: BACK,
    fingers: [
      [12.5, 4.6, 17, 7.2, 20.4, 9.4],
      [14, 1.6, 19.5, 3, 24.6, 4.2],
      [14, -1.5, 20, -1.8, 26, -2],
      [13.5, -4.5, 19, -6.4, 24, -8],
    ],
    thumb: [3.5, -2, 7, -8, 11, -13],
    contact: [10, 0],
  },
  edge: {
    palm: EDGE,
    fingers: [
      [14, -1.1, 20, -0.4, 25, 0.6],
      [14, 1.6, 20, 1.9, 26, 2.3],
    ],
    thumb: [3.5, 1.4, 8.5, 2.7, 14, 3.2],
    contact: [9, 4.5],
  },
  heel: {
    palm: 'M0,-3.8 Q6,-4 12,-7 Q16,-5 14.5,-1 Q6,6.4 0,3.8',
    fingers: [
      [12.5, -5.4, 17.5, -8, 22, -10.4],
      [13.5, -3.6, 19, -6, 24.5, -8.2],
      [14, -2, 19, -3.6, 23.6, -5.2],
    ],
    thumb: [3.5, 1.4, 9, 1.6, 14.5, 0.6],
    contact: [3.5, 4.5],
  },
  fist: { palm: BACK, fingers: curled, thumb: tuckedThumb, contact: [10, 0] },
  grip: {
    palm: BACK,
    fingers: [
      [13, 4.7, 16.5, 4.9, 18.6, 5.3],
      [13.5, 1.6, 18, 1.6, 20.6, 2.2],
      [13.5, -1.5, 18, -1.6, 21.4, -1],
      [13.5, -4.6, 18, -4.8, 20.6, -4.2],
    ],
    thumb: [3.5, -2, 8.5, -8, 15, -9.8],
    contact: [14, 0],
  },
  point: {
    palm: BACK,
    fingers: [...curled.slice(0, 3), [13, -4.6, 20, -4.6, 26.5, -4.6]],
    thumb: tuckedThumb,
    contact: [28, -4.6],
  },
  twoFingers: {
    palm: BACK,
    fingers: [...curled.slice(0, 2), ...straight.slice(2)],
    thumb: tuckedThumb,
    contact: [27, -3],
  },
  thumb: { palm: BACK, fingers: curled, thumb: [5, -2, 8.5, -9, 9, -15.5], contact: [9, -16.5] },
  pinch: {
    palm: BACK,
    fingers: [
      [12, 4.7, 17, 7.6, 21, 7.6],
      [13, 3, 19, 5.2, 23.4, 3.6],
      [13.5, 1, 20, 2, 24, -2],
    ],
    thumb: [5, -2.5, 14, -7.4, 22.4, -6.6],
    contact: [24, -4.2],
  },
} satisfies Record<string, HandOutline>;

export type HandShape = keyof typeof outlines | 'hidden';

export const handContact = (hand: HandShape): Point =>
  hand === 'hidden' ? [0, 0] : outlines[hand].contact;

function bones(
  [x, y, midX, midY, tipX, tipY]: Finger,
  root: number,
  tip: number,
  draw = capsule,
): Path[] {
  const middle = (root + 2 * tip) / 3;
  return [draw([x, y], root, [midX, midY], middle), draw([midX, midY], middle, [tipX, tipY], tip)];
}

/** A hand's outline and its skin, apart, so that an arm can go between them and leave no seam. */
export function handLayers(
  hand: HandShape,
  colour: string,
  placement: Placement,
): { outline: Drawing; skin: Drawing } {
  if (hand === 'hidden') return { outline: false, skin: false };
  const { palm, fingers, thumb }: HandOutline = outlines[hand];
  const digits = [
    ...fingers.map((finger) => ({ finger, root: 1.7, tip: 1.5 })),
    { finger: thumb, root: 2.7, tip: 1.8 },
  ];
  const silhouette = [palm, ...digits.flatMap(({ finger, root, tip }) => bones(finger, root, tip))];
  const separated = digits.map(({ finger, root, tip }) => {
    const edges = bones(finger, root, tip, openCapsule).slice(finger === thumb ? 1 : 0);
    return [
      edges.map((path) => line(path, colours.ink, 1.5 * FINE)),
      bones(finger, root, tip).map((path) => fill(path, colour)),
    ];
  });
  return {
    outline: place(placement, silhouette.map(rim)),
    skin: place(placement, [fill(palm, colour), separated]),
  };
}

/** Turns a hand so that its fingers point along the angle, with the thumb on either side. */
export function handPlacement(
  wrist: Point,
  angle: number,
  scale: number,
  flip: boolean,
): Placement {
  return { at: wrist, rotate: flip ? angle + 180 : angle, scale, mirror: flip };
}
