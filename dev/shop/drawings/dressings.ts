import {
  BLUE,
  box,
  CREAM,
  disc,
  FIRST_AID_SIGN,
  line,
  place,
  shape,
  SKY,
  SLATE,
  solid,
  STEEL,
  TAN,
  TEAL,
  WHITE,
  type Drawing,
} from './shapes';

const PLASTER = [
  solid(box(-42, -12, 84, 24, 12, TAN)),
  box(-13, -9, 26, 18, 3, CREAM),
  line('M-32-4H-18M-32 4H-18M20-4H34M20 4H34', '#B9804E', 1.6, '0.1 6'),
].join('');

const GAUZE = [
  solid(box(-34, -34, 68, 68, 5, WHITE)),
  ...[-24, -16, -8, 0, 8, 16, 24].map((at) => line(`M${at}-30V30M-30 ${at}H30`, STEEL, 0.8)),
].join('');

/** Seen from its end, with its length going away to the right. */
function roll(side: string, end: string): string {
  return [
    solid(box(-25, -25, 76, 50, 25, side)),
    disc(0, 0, 25, end),
    line(
      'M0 0a3 3 0 0 1 6 0a6 6 0 0 1-12 0a9 9 0 0 1 18 0a12 12 0 0 1-24 0a15 15 0 0 1 30 0a18 18 0 0 1-36 0',
      side,
      1.6,
    ),
  ].join('');
}

export const DRESSINGS: Record<string, Drawing> = {
  'assorted-plasters': [
    place({ x: 78, y: 86, turn: 70 }, PLASTER),
    place({ x: 126, y: 84, turn: 112 }, PLASTER),
    place({ x: 102, y: 76, turn: 92 }, PLASTER),
    solid(box(48, 95, 104, 70, 7, BLUE)),
    shape('M48 146Q100 128 152 150V158Q152 165 145 165H55Q48 165 48 158Z', SKY),
    place({ y: 127, turn: -16, scale: 0.8 }, PLASTER),
  ],
  'sterile-pads': [
    place(
      { x: 84, y: 98, turn: -8 },
      solid(box(-44, -52, 88, 108, 5, TEAL)),
      line('M-38-46H38V50H-38Z', '#FFFFFF99', 1.5, '1 3'),
      place({ x: -14, y: -22, scale: 0.65 }, FIRST_AID_SIGN),
    ),
    place({ x: 128, y: 124, turn: 16 }, GAUZE),
    place({ x: 116, y: 127, turn: 2 }, GAUZE),
  ],
  'adhesive-dressings': [
    place({ x: 106, y: 96, turn: 10 }, solid(box(-60, -44, 120, 88, 5, SKY))),
    place(
      { x: 96, y: 116, turn: -7 },
      solid(box(-58, -41, 116, 82, 17, WHITE)),
      line(
        'M-42-32H42Q50-32 50-24V24Q50 32 42 32H-42Q-50 32-50 24V-24Q-50-32-42-32',
        STEEL,
        2,
        '0.1 5',
      ),
      solid(box(-34, -20, 68, 40, 6, CREAM)),
    ),
  ],
  'pressure-bandage': [
    place(
      { y: 110, turn: -14 },
      solid(box(-62, -27, 136, 54, 4, '#8A9A5B')),
      line('M-40-18H70M-40-6H70M-40 6H70M-40 18H70', '#6B7A41', 1, '3 2'),
      solid(box(-76, -33, 36, 66, 13, '#6B7A41')),
      place({ x: 8, y: 0, scale: 0.95 }, GAUZE),
      line('M66-33H74V33H66', SLATE, 5),
    ),
  ],
  'stretch-bandages': [
    place({ x: 116, y: 140 }, roll(TAN, CREAM)),
    place({ x: 58, y: 140 }, roll(STEEL, WHITE)),
    place({ x: 87, y: 93 }, roll(SKY, '#E0F2FE')),
  ],
};
