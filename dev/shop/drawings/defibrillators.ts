import {
  BLUE,
  box,
  DEEP_GREEN,
  disc,
  GREEN,
  heartAndBolt,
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
  WHITE,
  YELLOW,
  type Drawing,
} from './shapes';

const POWER_BUTTON =
  disc(0, 0, 13, WHITE) +
  solid(disc(0, 0, 11, GREEN)) +
  line('M0-6V0M-4-3A5.2 5.2 0 1 0 4-3', WHITE, 1.8);

const SPEAKER = line('M-9-6H9M-12 0H12M-9 6H9', INK, 2.4);

function electrode(color: string): string {
  return (
    solid(box(-28, -40, 56, 80, 16, WHITE)) +
    box(-22, -34, 44, 68, 11, color) +
    place({ x: 0, y: 0, scale: 0.75 }, heartAndBolt(WHITE, color))
  );
}

export const DEFIBRILLATORS: Record<string, Drawing> = {
  'automatic-aed': [
    line('M74 62Q74 40 90 40H110Q126 40 126 62', DEEP_GREEN, 10),
    solid(box(44, 55, 112, 110, 28, GREEN)),
    solid(box(55, 66, 90, 58, 19, WHITE)),
    place({ y: 96, scale: 1.15 }, heartAndBolt(GREEN, WHITE)),
    place({ x: 76, y: 143 }, SPEAKER),
    place({ x: 124, y: 143 }, POWER_BUTTON),
  ],
  'semi-automatic-aed': [
    line('M146 84H164Q172 84 172 94V130Q172 140 164 140H146', INK, 9),
    solid(box(26, 58, 128, 107, 18, YELLOW)),
    solid(box(39, 70, 102, 52, 8, INK)),
    line('M48 98H70L76 88L84 112L93 79L101 104L106 98H132', '#5EEAD4', 2.6),
    place({ x: 53, y: 143 }, POWER_BUTTON),
    place({ x: 89, y: 143 }, SPEAKER),
    disc(126, 143, 15, WHITE),
    solid(disc(126, 143, 13, ORANGE)),
    shape('M129 134L120 145H125L123 152L132 141H127Z', WHITE),
  ],
  'compact-aed': [
    line('M62 110C14 18 186 18 138 110', SLATE, 6),
    line('M84 42Q100 39 116 42', INK, 11),
    solid(box(58, 72, 84, 93, 22, BLUE)),
    box(66, 80, 68, 50, 15, NAVY),
    place({ y: 106 }, heartAndBolt(WHITE, NAVY)),
    place({ y: 147, scale: 0.9 }, POWER_BUTTON),
    disc(126, 147, 3, '#86EFAC'),
  ],
  'outdoor-aed': [
    solid(box(116, 30, 20, 18, 8, ORANGE)),
    solid(box(45, 46, 110, 119, 12, '#F8FAFC')),
    solid(box(40, 42, 120, 30, 9, GREEN)),
    place({ y: 57, scale: 0.58 }, heartAndBolt(WHITE, GREEN)),
    box(56, 81, 78, 72, 9, SLATE),
    line('M85 100V92H105V100', INK, 5),
    solid(box(68, 99, 54, 50, 12, YELLOW)),
    place({ x: 95, y: 124, scale: 0.75 }, heartAndBolt(INK, YELLOW)),
    shape('M92 81H116L72 153H64Q56 153 56 140Z', '#FFFFFF30'),
    solid(box(141, 104, 6, 26, 3, STEEL)),
  ],
  'aed-pads': [
    line('M72 124C78 160 100 130 100 156M128 124C122 160 100 130 100 156', SLATE, 2.5),
    solid(box(90, 150, 20, 16, 4, ORANGE)),
    place({ x: 64, y: 90, turn: -11 }, electrode(BLUE)),
    place({ x: 136, y: 90, turn: 11 }, electrode(SKY)),
  ],
};
