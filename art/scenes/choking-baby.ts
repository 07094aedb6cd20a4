import {
  arrow,
  band,
  box,
  camera,
  circle,
  clip,
  colours,
  dashed,
  ellipse,
  fill,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  halo,
  inset,
  label,
  phone,
  place,
  shape,
  shift,
  sound,
  text,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import {
  backBlow,
  chestThrust,
  faceDown,
  faceDownBaby,
  faceUp,
  father,
  infant,
} from './parts/babyOnLap';
import { thumbsFromAbove } from './parts/babyThumbs';

const BLUE_LIPS = '#5B6FC4';

const bead = (at: Point, colour: string): Drawing => shape(circle(at, 2.4), colour);

const block = (at: Point, digit: string, colour: string): Drawing => [
  shape(box(at, 12, 12, 2), colour),
  text(at, digit, 8, colours.white),
];

/** A struck-through loudspeaker: the baby makes no sound. */
const silence = (at: Point): Drawing =>
  place({ at }, [
    fill(circle([0, 0], 36), colours.white),
    fill('M-22,-8 H-12 L2,-19 V19 L-12,8 H-22Z', colours.charcoal),
    sound([2, 0], 0, 1.2, colours.charcoal),
    forbidden([0, 0], 36),
  ]);

function recognise(): Drawing {
  const baby = frontFigure(infant, {
    hips: [0, 0],
    face: 'distress',
    leftArm: { elbow: [-22, -24], to: [-29, -38], hand: 'open' },
    rightArm: { elbow: [22, -24], to: [29, -38], hand: 'open' },
    leftLeg: { knee: [-21, 3], to: [-9, 10] },
    rightLeg: { knee: [21, 3], to: [9, 10] },
  });
  return [
    halo([200, 145], 132),
    camera({ on: [0, -26], zoom: 3.1 }, [
      floorShadow([0, 10], 120, 18),
      block([-43, 5], '1', colours.teal),
      block([-42, -7], '2', colours.orange),
      baby.all,
      place(baby.onHead, band(ellipse([0, 11.9], 3.4, 3.8), BLUE_LIPS, 1.5)),
      bead([34, 12], colours.red),
      bead([46, 10], colours.teal),
      bead([53, 7], colours.red),
    ]),
    silence([296, 48]),
  ];
}

const heldFaceDown = (): Drawing =>
  faceDown({ to: faceDownBaby.on(-9.5, 0.3), hand: 'edge', angle: 156 });

function layFaceDown(): Drawing {
  const hold = heldFaceDown();
  return [
    camera({ on: [-56, -54], zoom: 2 }, hold),
    inset({ at: [82, 82], radius: 68, on: shift(faceDownBaby.at.chin, -4, -3), zoom: 3.3 }, hold),
    dashed('M96,170 H172'),
    arrow([106, 174], [106, 218]),
  ];
}

const backBlows = (): Drawing => [
  camera({ on: [-48, -54], zoom: 2 }, backBlow()),
  label([78, 56], '× 1–5', { size: 26 }),
];

const turnOver = (): Drawing => [
  camera({ on: [-72, -42], zoom: 1.8 }, faceUp()),
  inset({ at: [82, 82], radius: 68, on: [-60, -28], zoom: 1.5 }, heldFaceDown()),
  arrow([82, 162], [158, 232], { bow: -20, width: 8 }),
];

const chestThrusts = (): Drawing => [
  camera({ on: [-76, -46], zoom: 1.8 }, chestThrust()),
  inset(
    { at: [92, 92], radius: 80, on: [0, -10], zoom: 2.4 },
    thumbsFromAbove(infant, father, 'distress'),
  ),
  label([72, 212], '× 1–5', { size: 26 }),
];

const alternate = (): Drawing => [
  inset({ at: [102, 130], radius: 92, on: [-58, -32], zoom: 1.85 }, backBlow()),
  inset({ at: [298, 170], radius: 92, on: [-53, -14], zoom: 1.85 }, chestThrust()),
  arrow([172, 44], [284, 62], { bow: 20, width: 8 }),
  arrow([228, 256], [116, 238], { bow: 20, width: 8 }),
];

function call(): Drawing {
  const baby = frontFigure(infant, {
    hips: [20, -34],
    lean: 8,
    scale: 0.9,
    face: 'crying',
    leftArm: { to: [-6, -60], bend: 'down' },
    rightArm: { elbow: [39, -50], to: [27, -48] },
    leftLeg: { knee: [8, -22], to: [8, -8] },
    rightLeg: { knee: [24, -19], to: [22, -5] },
  });
  const helper = frontFigure(father, {
    hips: [0, 0],
    face: 'worried',
    leftArm: { elbow: [-52, -60], to: [-20, -94], hand: 'grip', flip: true },
    rightArm: { elbow: [46, -32], to: [14, -30], hand: 'flat' },
  });
  return [
    halo([150, 160], 134),
    camera({ on: [0, -62], zoom: 2.05, at: [146, 152] }, [
      helper.core,
      phone({ at: [-17, -101], scale: 0.45, rotate: -12 }),
      helper.leftArm,
      helper.rightArm,
      baby.all,
      clip(box([20, -28], 70, 26), helper.rightArm),
    ]),
    label([336, 110], '15', { size: 30 }),
    label([336, 176], '112', { size: 30 }),
  ];
}

function avoid(): Drawing {
  const baby = frontFigure(infant, { hips: [0, 0], face: 'distress' });
  return [
    inset({ at: [200, 150], radius: 132, on: [6, -21], zoom: 2.6 }, [
      baby.all,
      forearm(father, {
        from: [-52, 4],
        to: shift(baby.at.navel, -2, 0),
        hand: 'fist',
        scale: 0.9,
      }),
      arrow([0, 16], [0, -2], { width: 3 }),
    ]),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'choking-baby-recognise': recognise,
  'choking-baby-face-down': layFaceDown,
  'choking-baby-back-blows': backBlows,
  'choking-baby-turn-over': turnOver,
  'choking-baby-chest-thrusts': chestThrusts,
  'choking-baby-alternate': alternate,
  'choking-baby-call': call,
  'choking-baby-avoid': avoid,
};
