import {
  BLUE,
  box,
  CREAM,
  DEEP_GREEN,
  disc,
  FIRST_AID_SIGN,
  GREEN,
  INK,
  line,
  NAVY,
  ORANGE,
  place,
  shape,
  SLATE,
  solid,
  STEEL,
  TEAL,
  YELLOW,
  type Drawing,
} from './shapes';

function zip(from: number, to: number, y: number): string {
  const track = `M${from} ${y}H${to}`;
  return (
    line(track, INK, 4) +
    line(track, STEEL, 1.6, '0.6 2.6') +
    solid(box(to - 16, y - 1, 6, 17, 3, YELLOW))
  );
}

export const KITS: Record<string, Drawing> = {
  'home-kit': [
    line('M76 70V58Q76 47 87 47H113Q124 47 124 58V70', DEEP_GREEN, 8),
    solid(box(34, 66, 132, 99, 18, GREEN)),
    line('M43 94V146Q43 156 53 156H147Q157 156 157 146V94', '#FFFFFF77', 1, '3 3'),
    zip(38, 162, 84),
    place({ y: 122, scale: 1.1 }, FIRST_AID_SIGN),
  ],
  'car-kit': [
    line('M62 94C62 48 138 48 138 94', INK, 7),
    solid(box(20, 88, 160, 77, 26, NAVY)),
    box(20, 128, 160, 9, 0, STEEL),
    box(57, 88, 10, 77, 0, INK),
    box(133, 88, 10, 77, 0, INK),
    zip(27, 173, 102),
    place({ y: 133 }, FIRST_AID_SIGN),
  ],
  'hiking-kit': [
    line('M62 66C52 30 148 30 138 66', INK, 5),
    solid(box(89, 33, 22, 12, 3, SLATE)),
    solid(
      shape('M60 66H140Q152 112 146 150Q144 165 128 165H72Q56 165 54 150Q48 112 60 66Z', ORANGE),
    ),
    shape('M53.4 146H146.6Q145 165 128 165H72Q55 165 53.4 146Z', INK),
    line('M70 76L66 94M130 76L134 94', '#C2410C', 2),
    solid(box(54, 59, 92, 17, 8, '#DD5A0C')),
    place({ y: 112 }, FIRST_AID_SIGN),
  ],
  'child-kit': [
    ...[60, 140].map((x) => solid(disc(x, 66, 19, YELLOW)) + disc(x, 66, 10, CREAM)),
    solid(box(38, 60, 124, 105, 44, YELLOW)),
    ...[78, 122].map((x) => disc(x, 100, 5, INK)),
    disc(100, 122, 20, CREAM),
    box(93, 111, 14, 9, 4.5, INK),
    line('M100 119V126M91 127Q96 132 100 126Q104 132 109 127', INK, 2),
    place({ x: 148, y: 143, turn: 10, scale: 0.85 }, FIRST_AID_SIGN),
  ],
  'work-case': [
    line('M78 62V48H122V62', INK, 8),
    ...[42, 138].map((x) => box(x, 156, 20, 9, 3, INK)),
    solid(box(25, 60, 150, 101, 10, '#F8FAFC')),
    solid(box(25, 60, 150, 24, 10, TEAL)),
    ...[48, 136].map((x) => solid(box(x, 72, 16, 22, 3, SLATE))),
    line('M42 108V146M53 108V146M147 108V146M158 108V146', STEEL, 3),
    place({ y: 122, scale: 1.25 }, FIRST_AID_SIGN),
  ],
  'pocket-kit': [
    place(
      { y: 116, turn: 10 },
      line('M-7-52C-24-84 20-90 13-62Q10-46 0-47Q-5-47-7-52Z', ORANGE, 4.5),
      box(-5, -51, 10, 16, 2, INK),
      solid(box(-40, -39, 80, 84, 22, BLUE)),
      zip(-36, 36, -22),
      place({ x: 0, y: 13, scale: 0.85 }, FIRST_AID_SIGN),
    ),
  ],
};
