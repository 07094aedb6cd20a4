import {
  arrow,
  backFigure,
  band,
  box,
  camera,
  capsule,
  casualty,
  colours,
  fill,
  frontFigure,
  inset,
  label,
  rescuer,
  shape,
  shift,
  sound,
  type Drawing,
  type FrontFigure,
  type FrontPose,
  type Path,
  type Point,
  type Scenes,
} from '../kit';
import { babyOnSide } from './parts/babyInArms';
import { recoveryPosition } from './parts/recoveryPosition';

const lina = casualty('lina', { hair: 'bob' });
const omar = rescuer('omar');
const NEAR_EAR: Point = [101, 137];

const floorFromAbove = fill(box([200, 150], 400, 300), colours.shadow);

const angleMark = (path: Path): Drawing => [
  band(path, colours.white, 5),
  band(path, colours.red, 3),
];

/** Seen from above, on her back with both arms in place for the roll. */
const readyToRoll = (pose: Partial<FrontPose> = {}): FrontFigure =>
  frontFigure(lina, {
    hips: [200, 120],
    lean: -90,
    face: 'closed',
    leftArm: { elbow: [131, 180], to: [87, 180], hand: 'open', flip: true },
    rightArm: { elbow: [143, 134], to: NEAR_EAR, hand: 'flat', angle: 184, flip: true },
    leftLeg: { to: [306, 128] },
    rightLeg: { to: [306, 112] },
    ...pose,
  });

/** Seen from above and behind, kneeling at the bottom of the picture. */
function kneelingBelow(hips: Point, pose: Partial<FrontPose>): FrontFigure {
  const foldedLeg = (side: number): FrontPose['leftLeg'] => ({
    knee: shift(hips, side * 17, -30),
    to: shift(hips, side * 12, 10),
    foot: 'hidden',
  });
  const figure = backFigure(omar, {
    hips,
    foreshorten: 0.55,
    leftLeg: foldedLeg(-1),
    rightLeg: foldedLeg(1),
    ...pose,
  });
  const { leftLeg, rightLeg, body, leftArm, rightArm, head } = figure;
  const soles = [-1, 1].map((side) =>
    shape(
      capsule(shift(hips, side * 12, 12), 5.5, shift(hips, side * 10, 28), 7),
      colours.charcoal,
    ),
  );
  return { ...figure, all: [leftLeg, rightLeg, soles, body, leftArm, rightArm, head] };
}

function onSide(): Drawing {
  const woman = recoveryPosition(lina, [200, 240]);
  return [
    camera({ on: [197, 240], at: [200, 222], zoom: 1.36 }, [woman.floor, woman.all]),
    inset({ at: [312, 86], radius: 74, on: [0, -72], zoom: 1.15 }, babyOnSide()),
  ];
}

function arms(): Drawing {
  const woman = readyToRoll();
  const helper = kneelingBelow([190, 226], {
    lean: -8,
    leftArm: { to: shift(NEAR_EAR, 4, 9), hand: 'flat', angle: 196, elbow: [146, 156] },
    rightArm: { to: [246, 158], elbow: [230, 188], hand: 'flat' },
  });
  return [
    floorFromAbove,
    camera({ on: [164, 158], zoom: 1.94 }, [
      woman.all,
      helper.all,
      angleMark('M131,164 V180 H113'),
    ]),
    label([112, 238], '90°', { size: 24 }),
  ];
}

function roll(): Drawing {
  const woman = readyToRoll({
    rightLeg: { knee: [240, 80], to: [278, 108], foot: 'right', angle: 0 },
  });
  const helper = kneelingBelow([192, 211], {
    leftArm: { to: shift(NEAR_EAR, 4, 7), hand: 'flat', angle: 195, bend: 'down' },
    rightArm: { to: shift(woman.right.knee, -4, 2), hand: 'grip', bend: 'right' },
  });
  return [
    floorFromAbove,
    camera({ on: [197, 154], zoom: 1.48 }, [
      woman.all,
      helper.all,
      arrow([254, 70], [254, 176], { bow: 24, width: 7 }),
    ]),
  ];
}

function settle(): Drawing {
  const woman = recoveryPosition(lina, [200, 240]);
  const { hip, knee, ankle } = woman.right;
  const angles = `M${shift(hip, -26, 0)} L${hip} L${knee} L${shift(ankle, -22, 0)}`;
  return [
    camera({ on: [197, 240], at: [200, 222], zoom: 1.36 }, [
      woman.floor,
      woman.all,
      angleMark(angles),
    ]),
    inset(
      { at: [124, 78], radius: 66, on: shift(woman.at.mouth, 0, 4), zoom: 2.1, from: [84, 178] },
      [woman.all, sound(shift(woman.at.mouth, 2, 2), 60, 0.9, colours.blue)],
    ),
    label([246, 142], '90°', { size: 22 }),
  ];
}

export const scenes: Scenes = {
  'unconscious-on-side': onSide,
  'unconscious-arms': arms,
  'unconscious-roll': roll,
  'unconscious-settle': settle,
};
