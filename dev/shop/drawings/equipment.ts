import {
  BLUE,
  box,
  disc,
  GREEN,
  INK,
  line,
  NAVY,
  ORANGE,
  place,
  shape,
  SKY,
  SLATE,
  solid,
  STEEL,
  TEAL,
  WHITE,
  YELLOW,
  type Drawing,
} from './shapes';

const GLOVE =
  'M-19 58L-18 30L-40 2C-46-8-36-14-29-6L-21 3V-42C-21-51-10-51-10-42V-14H-8V-51C-8-60 3-60 3-51' +
  'V-14H5V-45C5-54 16-54 16-45V-12H18V-31C18-39 28-39 28-31V8Q28 22 20 32L21 58Z';

const TICK_HOOK = 'M-5-52Q0-60 5-52V26Q5 48-18 50L-40 50L-20 43L-40 39L-20 35Q-5 35-5 22Z';

const SNOWFLAKE = [0, 60, 120, 180, 240, 300]
  .map((turn) => place({ x: 0, y: 0, turn }, line('M0 0V-27M-7-23L0-16L7-23', WHITE, 3.4)))
  .join('');

function glove(color: string): string {
  return solid(shape(GLOVE, color)) + solid(box(-22, 54, 46, 7, 3.5, color));
}

function tickHook(color: string): string {
  return (
    solid(shape(TICK_HOOK, color)) +
    solid(box(-8, -58, 16, 44, 8, color)) +
    line('M-3-46H3M-3-38H3M-3-30H3', WHITE, 1.6)
  );
}

export const EQUIPMENT: Record<string, Drawing> = {
  'windlass-tourniquet': [
    line('M70 92C14 104 34 155 100 155C166 155 186 104 130 92', INK, 19),
    line('M70 92C14 104 34 155 100 155C166 155 186 104 130 92', '#94A3B8', 1, '3 3'),
    solid(box(58, 78, 84, 28, 7, SLATE)),
    solid(box(122, 74, 22, 36, 4, WHITE)),
    line('M133 85a7 7 0 1 0 0.1 0M133 88V92H136', INK, 1.4),
    place(
      { x: 92, y: 88, turn: -52 },
      solid(box(-50, -6, 100, 12, 6, ORANGE)),
      line('M-40-3V3M-34-3V3M34-3V3M40-3V3', INK, 1.5),
      solid(box(-9, -9, 18, 18, 4, INK)),
    ),
    solid(box(86, 142, 28, 26, 5, STEEL)),
    box(92, 147, 16, 16, 2, INK),
  ],
  'pocket-mask': [
    solid(box(92, 48, 80, 98, 34, YELLOW)),
    line('M120 60H144', '#B45309', 3),
    solid(shape('M86 62C108 62 142 124 138 144C134 170 38 170 34 144C30 124 64 62 86 62Z', SKY)),
    shape('M86 78C100 78 126 124 123 138C120 154 52 154 49 138C46 124 72 78 86 78Z', '#E8F6FF'),
    line('M60 128Q62 110 74 94', WHITE, 4),
    solid(disc(86, 124, 17, WHITE)),
    solid(disc(86, 124, 11, BLUE)),
    disc(86, 124, 6, NAVY),
  ],
  'nitrile-gloves': [
    place({ x: 80, y: 102, turn: -14 }, glove('#818CF8')),
    place({ x: 128, y: 104, turn: 12 }, glove(BLUE)),
  ],
  'emergency-blanket': [
    place(
      { y: 108, turn: -9 },
      solid(box(-58, -40, 124, 90, 4, STEEL)),
      solid(shape('M-64-48H30L60-18V42H-64Z', YELLOW)),
      shape('M-64-48L-22-4L-64 20ZM-22-48L18-4L-22 42ZM18-4L60 10L36 42Z', '#FFFFFF55'),
      shape('M-22-4L-44 42H-22ZM18-48V-4L-4-48ZM18-4V42L2 42Z', '#B4530933'),
      line('M-22-47V41M18-47V41M-63-4H59', '#D9930D', 1),
      solid(shape('M30-48L60-18H30Z', '#F1F5F9')),
    ),
  ],
  'instant-cold-pack': [
    place(
      { y: 102, turn: 8 },
      solid(box(-47, -60, 94, 120, 7, WHITE)),
      line('M-40-54H40M-40 54H40', STEEL, 3, '0.1 5'),
      solid(box(-42, -48, 84, 96, 16, '#1DA1F0')),
      SNOWFLAKE,
    ),
  ],
  'tick-hooks': [
    place({ x: 90, y: 104, turn: 18, scale: 1.15 }, tickHook(GREEN)),
    place({ x: 142, y: 120, turn: 18, scale: 0.85 }, tickHook(ORANGE)),
  ],
  'hi-vis-vest': [
    shape('M80 42Q100 52 120 42V100H80Z', '#A9BD12'),
    solid(
      shape('M62 46L80 40L100 88L120 40L138 46Q136 88 154 96V165H46V96Q64 88 62 46Z', '#E1F523'),
    ),
    ...[68, 122].map((x) => box(x, 47, 10, 68, 0, '#B6C2D1')),
    ...[112, 138].map((y) => solid(box(46, y, 108, 11, 0, STEEL))),
    line('M80 41L100 88L120 41M100 88V164', SLATE, 2.5),
  ],
  'rescue-shears': [
    place(
      { x: 106, y: 98, turn: 38 },
      solid(shape('M-14 20L-5-20L22-58Q29-60 28-52L9-10L-4 24Z', '#94A3B8')),
      solid(shape('M14 20L7-18L-4-62Q-12-66-14-58L-9-8L4 24Z', STEEL)),
      line('M-16-62H-2', '#94A3B8', 5),
      line('M-8 20C-48 22-46 68-22 66C-6 64-6 40-8 20Z', TEAL, 9),
      line('M9 20C42 20 44 56 24 56C10 56 8 38 9 20Z', TEAL, 9),
      solid(disc(0, -4, 4.5, SLATE)),
    ),
  ],
};
