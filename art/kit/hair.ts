import { towards, type Point } from './geometry';
import { circle, type Path } from './paths';

export type HairStyle = 'short' | 'curly' | 'bob' | 'bun' | 'ponytail' | 'balding' | 'wisp';

/** Outlines around a head centred on [0, 0]. In profile the head faces right. */
interface Hair {
  side: Path[];
  front: Path[];
  /** Seen from the front, behind the face. */
  behind: Path[];
  back: Path[];
}

function curls(centre: Point, radius: number, from: number, count: number): Path[] {
  return Array.from({ length: count }, (_, index) =>
    circle(towards(centre, from + index * 22, radius), 4.2),
  );
}

const backOfHead = 'M-14.6,0 C-18,-27 18,-27 14.6,0 Q13,9 7,13 Q0,15 -7,13 Q-13,9 -14.6,0Z';
const tiedSide =
  'M12.6,-12 C7,-24 -17,-23 -16.4,-3 Q-15.5,6 -9,10 Q-6,6 -5.5,-1 L1,-1 Q3,-9 12.6,-12Z';
const tiedFront = 'M-14.4,0 C-19,-27.5 19,-27.5 14.4,0 Q12,-9 2,-13 Q-11,-10 -14.4,0Z';
const bobBehind =
  'M-17,-3 C-18,-27 18,-27 17,-3 Q20,12 15,16 Q11,17.5 8,16 H-8 Q-11,17.5 -15,16 Q-20,12 -17,-3Z';
const temples = [
  'M-14.2,0 Q-17,-8 -11.5,-14 Q-11,-6 -14.2,0Z',
  'M14.2,0 Q17,-8 11.5,-14 Q11,-6 14.2,0Z',
];
const wisp = 'M-7,-17.5 Q0,-22 7,-17.8 Q5,-13 0,-12.5 Q2,-15 1,-16 Q-2,-14 -7,-17.5Z';

export const hairStyles: Record<HairStyle, Hair> = {
  short: {
    side: [
      'M14,-13 Q16,-19 9,-20.5 C-4,-24 -18,-18 -16.2,-2 Q-15,5 -9.5,10 Q-6.5,6 -5.5,-1 L0,-1.5 L0.6,2 H2.6 L3.4,-5 Q7.5,-7 7,-11.5 Q11,-11 14,-13Z',
    ],
    front: [
      'M-14.2,0 C-17,-10 -15,-18 -9,-19 C-2,-24 19,-23 14.2,0 L12.6,-2 Q12.4,-8 9.5,-12 Q0,-8.5 -9,-11.5 Q-12.4,-8 -12.6,-2Z',
    ],
    behind: [],
    back: [backOfHead],
  },
  curly: {
    side: [
      'M12,-12.5 C6,-24 -18,-22 -16,-2 Q-15,5 -9.5,9.5 Q-6.5,6 -5.5,-1 L2.4,0 L3.4,-6 Q7,-7 7,-11.5Z',
      ...curls([-0.5, -4.5], 14, 155, 8),
    ],
    front: ['M-14.2,0 C-18,-27 18,-27 14.2,0 L12.4,-3 L10.5,-10.5 Q0,-13 -10.5,-10.5 L-12.4,-3Z'],
    behind: curls([0, -6], 13, 193, 8),
    back: [backOfHead, ...curls([0, -6], 13, 193, 8)],
  },
  bob: {
    side: ['M14,-10 C11,-25 -17,-25 -17,-3 Q-18,9 -14,15 Q-6,18 1,13.5 Q-1,5 3,-3 Q6,-9 14,-10Z'],
    front: ['M-16,8 C-24,-30 24,-30 16,8 L13.8,8 Q14,-6 5.5,-12.5 Q-2,-6 -12.5,-4.5 L-13.8,8Z'],
    behind: [bobBehind],
    back: [bobBehind],
  },
  bun: {
    side: [tiedSide, circle([-11.5, -19], 6.6)],
    front: [tiedFront],
    behind: [circle([0, -22], 6.6)],
    back: [backOfHead, circle([0, -21], 6.6)],
  },
  ponytail: {
    side: [tiedSide, 'M-13,-13 C-25,-15 -22,4 -20,19 C-13,13 -14,2 -13,-13Z'],
    front: [tiedFront],
    behind: ['M10,-4 C20,2 19,14 16,23 C10,19 9,10 10,-4Z'],
    back: [backOfHead, 'M0,0 C8,6 5,20 0,27 C-5,20 -8,6 0,0Z'],
  },
  balding: {
    side: ['M2,-1 Q3,-9 -3,-10 Q-9,-10 -13.5,-12.5 Q-19,1 -9.5,9.5 Q-6.5,6 -5.5,-1Z'],
    front: temples,
    behind: [],
    back: ['M-14.6,-8 Q0,-1 14.6,-8 Q15,8 7,13 Q0,15 -7,13 Q-15,8 -14.6,-8Z'],
  },
  wisp: { side: [wisp], front: [wisp], behind: [], back: [wisp] },
};
