import { band, fill, place, type Drawing } from './drawing';
import { colours } from './palette';
import { circle, ellipse } from './paths';

const MOUTH = '#7A2A2A';
const stroke = (path: string): Drawing => band(path, colours.ink, 0.9);
const lips = (path: string): Drawing => band(path, '#57201C', 0.9);

/** Each is drawn around the pupil, with the nose to its right. */
const eyes = {
  open: [
    fill(ellipse([0, 0], 1.4, 1.75), colours.ink),
    fill(circle([0.45, -0.6], 0.45), colours.white),
  ],
  wide: [
    fill(ellipse([0, 0], 2.4, 2.3), colours.white),
    band(ellipse([0, 0], 2.4, 2.3), colours.ink, 0.5),
    fill(circle([0.2, 0], 1.35), colours.ink),
  ],
  closed: stroke('M-2.5,0 Q0,2.2 2.4,0'),
  squeezed: stroke('M-2.3,-1.1 L2,0.4 L-2.3,1.4'),
  sagging: [fill(ellipse([0, 1.6], 1.3, 1.2), colours.ink), stroke('M-2.8,1.8 L2.3,0')],
};

const brows = {
  level: stroke('M-3,-3.7 Q0,-5.3 2.7,-4.3'),
  worried: stroke('M-3,-3.6 Q0.5,-3.9 2.7,-5.7'),
  sagging: stroke('M-3.4,-1.2 Q-0.5,-3.2 2.5,-3.3'),
};

/** From the front around the lips' centre; in profile around the point where they meet. */
const mouths = {
  level: { front: lips('M-3.2,0.5 Q0,0.1 3.2,0.5'), side: lips('M0,0 Q-2,0.1 -4,0.6') },
  smile: { front: lips('M-4.4,-0.7 Q0,3.2 4.4,-0.7'), side: lips('M0,0 Q-3,0.6 -5,-1.5') },
  down: { front: lips('M-3.6,1.2 Q0,-1.2 3.6,1.2'), side: lips('M0,0 Q-2.5,-0.3 -4.3,1.4') },
  lopsided: { front: lips('M-4.6,-1.2 C-1,1.2 2,-0.6 5,3.6'), side: lips('M0,0 Q-3,0 -4.3,2.6') },
  clenched: {
    front: [
      fill('M-4.4,1.8 C-4,-2 4,-2 4.4,1.8Z', colours.white),
      lips('M-4.4,1.8 C-4,-2 4,-2 4.4,1.8Z'),
    ],
    side: [fill('M0,-0.8 Q-4,-1 -5,1.7 H-0.3', colours.white), lips('M0,-0.8 Q-4,-1 -5,1.7 H-0.3')],
  },
  // An open mouth in profile is a notch in the head's own outline.
  gaping: { front: fill(ellipse([0, 0.9], 2.8, 3.2), MOUTH), side: false },
  talking: {
    front: [
      fill('M-3.8,-1 H3.8 C3.6,5 -3.6,5 -3.8,-1Z', MOUTH),
      fill('M-2.8,-0.7 H2.8 L2.4,0.5 H-2.4Z', colours.white),
    ],
    side: false,
  },
} satisfies Record<string, { front: Drawing; side: Drawing }>;

const expressions = {
  calm: { eye: [eyes.open, brows.level], mouth: mouths.level },
  smile: { eye: [eyes.open, brows.level], mouth: mouths.smile },
  worried: { eye: [eyes.open, brows.worried], mouth: mouths.down },
  closed: { eye: [eyes.closed, brows.level], mouth: mouths.level },
  gasping: { eye: [eyes.closed, brows.level], mouth: mouths.gaping },
  pain: { eye: [eyes.squeezed, brows.worried], mouth: mouths.clenched },
  crying: { eye: [eyes.squeezed, brows.worried], mouth: mouths.gaping },
  distress: { eye: [eyes.wide, brows.worried], mouth: mouths.gaping },
  speaking: { eye: [eyes.open, brows.level], mouth: mouths.talking },
  drooping: { eye: [eyes.open, brows.level], mouth: mouths.lopsided },
};

export type Expression = keyof typeof expressions;

export const opensMouth = (face: Expression): boolean => expressions[face].mouth.side === false;

export function frontFeatures(face: Expression): Drawing {
  const { eye, mouth } = expressions[face];
  const otherEye = face === 'drooping' ? [eyes.sagging, brows.sagging] : eye;
  return [
    place({ at: [-5.8, 0] }, eye),
    place({ at: [5.8, 0], mirror: true }, otherEye),
    place({ at: [0, 11] }, mouth.front),
  ];
}

export function sideFeatures(face: Expression): Drawing {
  const { eye, mouth } = expressions[face];
  return [place({ at: [9.4, -0.8] }, eye), place({ at: [14.4, 11] }, mouth.side)];
}
