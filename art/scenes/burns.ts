import {
  arrow,
  band,
  box,
  camera,
  casualty,
  chair,
  circle,
  colours,
  dashed,
  fill,
  floorShadow,
  forbidden,
  frontFigure,
  inset,
  kneeling,
  label,
  line,
  phoning,
  place,
  rescuer,
  shape,
  sideFigure,
  sittingOnChair,
  skinShade,
  standing,
  standingFront,
  stopwatch,
  type Drawing,
  type Scenes,
} from '../kit';
import { butter, iceCubes, needle, spiltCan, stainedShirt, toothpaste } from './parts/burnProps';
import { blisters, gauze, redness } from './parts/injuries';
import { along, armCloseUp, GLOVES, holdingArmOut, reachingIn } from './parts/limbCare';
import { shower, sink, stream } from './parts/rinsing';
import { drips, puddle } from './parts/waterside';
import { wristwatch } from './parts/wristwatch';

const claire = casualty('claire');
const omar = rescuer('omar');

const underTheTap = (): Drawing => [redness({ at: [0, 0] }), stream([0, -25], [0, 0])];

function cool(): Drawing {
  return [
    camera({ on: [14, -30], zoom: 2.25 }, [
      sink(),
      holdingArmOut(claire, { headTilt: 12 }).all,
      underTheTap(),
    ]),
    stopwatch({ at: [342, 124], scale: 1.3, elapsed: 1 / 3 }),
    label([296, 44], '10–20 min', { size: 26 }),
  ];
}

function jewellery(): Drawing {
  return [
    camera({ on: [10, -3], zoom: 3.3 }, [
      band('M0,-28 V-32 Q0,-39 8,-39 H90', colours.ink, 6),
      band('M0,-28 V-32 Q0,-39 8,-39 H90', colours.paleGrey, 5.2),
      shape(box([0, -27], 7, 3, 1), colours.grey),
      holdingArmOut(claire).all,
      underTheTap(),
      dashed(box([16, 0], 4, 9, 1), colours.ink),
      wristwatch({ at: [24, 26], scale: 0.19, rotate: -70 }),
      reachingIn(omar, [100, 34], { to: [33, 29], hand: 'pinch', flip: true }),
    ]),
    arrow([219, 176], [232, 216], { bow: -4 }),
  ];
}

function size(): Drawing {
  const halfPalm = 'M-5.6,-4.6 Q-3,-5.8 0,-5.8 V6.8 H-3.6 Q-6,2 -5.6,-4.6Z';
  return [
    camera({ on: [12, -38], zoom: 2.65 }, [
      holdingArmOut(claire).all,
      blisters({ at: [-3, 0], scale: 1.1 }),
    ]),
    inset({ at: [296, 102], radius: 90, on: [0, -2.5], zoom: 5.6 }, [
      reachingIn(claire, [0, 50], { to: [0, -1], hand: 'open', flip: true }),
      line('M4.6,-1.4 Q0.6,1 1.4,6 M4.6,-3 Q0,-1 -4,-1.6', skinShade(claire.skin, 0.4)),
      fill(halfPalm, colours.red, 0.6),
      line(halfPalm, colours.red, 2),
    ]),
    dashed('M164,238 L268,132', colours.red, 2.4),
    label([164, 140], '1/2', { size: 26 }),
  ];
}

function call(): Drawing {
  const seated = { ...claire, shorts: true, barefoot: true };
  const woman = sideFigure(seated, {
    ...sittingOnChair(seated, { at: [0, 0] }),
    face: 'pain',
    nearLeg: { to: [94, -14], angle: -30 },
    nearArm: { to: [28, -68], hand: 'edge' },
    farArm: { to: [34, -72], hand: 'edge' },
  });
  const burn = along(woman.near.knee, woman.near.ankle, 0.36);
  const helper = phoning(omar, {
    ...kneeling(omar, { at: [154, 0], facing: 'left' }),
    lean: 4,
    farArm: { to: [98, -95], hand: 'fist' },
  });
  return [
    camera({ on: [100, -96], zoom: 1.34 }, [
      floorShadow([100, 0], 272, 18),
      puddle([78, 0], 80, 10),
      chair({ at: [0, 0] }),
      woman.all,
      band('M102,-96 C132,-100 112,-14 256,-24', colours.grey, 2.6),
      band('M80,-92 L106,-97', colours.slate, 6),
      shower({ at: [76, -86], rotate: 14 }, 50),
      blisters({ ...burn, scale: 1.6 }),
      helper.all,
    ]),
    label([176, 48], '15', { size: 30 }),
  ];
}

function chemical(): Drawing {
  const karim = casualty('karim', { bareChest: true });
  const man = frontFigure(karim, {
    ...standingFront(karim, { at: [0, 0] }),
    face: 'pain',
    rightArm: { elbow: [46, -155], to: [68, -150], hand: 'hidden' },
  });
  const gloved = { ...omar, gloves: GLOVES, sleeves: 'long' } as const;
  const helper = sideFigure(gloved, {
    ...standing(gloved, { at: [166, 0], facing: 'left' }),
    lean: 4,
    nearArm: { to: [100, -150], hand: 'grip' },
    farArm: { to: [92, -165], hand: 'grip' },
  });
  return [
    camera({ on: [52, -172], zoom: 1.36 }, [
      band('M0,-262 V-290', colours.grey, 4),
      shower({ at: [0, -260], scale: 1.9 }, 110),
      man.all,
      drips(
        [
          [-12, -176],
          [10, -168],
          [-4, -150],
          [12, -140],
          [-28, -160],
          [-10, -104],
        ],
        0.6,
      ),
      stainedShirt({ at: [76, -164] }),
      helper.all,
      arrow([56, -90], [122, -90], { width: 5 }),
    ]),
    inset({ at: [52, 52], radius: 42, on: [13, -13], zoom: 0.92 }, spiltCan({ at: [0, 0] })),
  ];
}

function cover(): Drawing {
  return [
    armCloseUp([
      holdingArmOut(claire).all,
      redness({ at: [0, -0.5], scale: 0.62 }),
      gauze({ at: [1, -21], rotate: -6, scale: 1.2 }),
      reachingIn(omar, [70, -40], { to: [9, -22], hand: 'pinch', flip: true }),
    ]),
    arrow([208, 132], [208, 168], { width: 7 }),
  ];
}

function avoid(): Drawing {
  const remedies = [
    { at: [208, 58], drawing: iceCubes() },
    { at: [322, 58], drawing: butter() },
    { at: [208, 160], drawing: toothpaste() },
    { at: [322, 160], drawing: needle() },
  ] as const;
  return [
    camera({ on: [6, -38], zoom: 2.6 }, [
      holdingArmOut(claire, { face: 'worried' }).all,
      blisters({ at: [-1, 0], scale: 1.05 }),
    ]),
    remedies.map(({ at, drawing }) => [
      fill(circle(at, 44), colours.white),
      place({ at, scale: 1.1 }, drawing),
      forbidden(at, 44),
    ]),
  ];
}

export const scenes: Scenes = {
  'burns-cool': cool,
  'burns-jewellery': jewellery,
  'burns-size': size,
  'burns-call': call,
  'burns-chemical': chemical,
  'burns-cover': cover,
  'burns-avoid': avoid,
};
