import {
  arrow,
  box,
  camera,
  casualty,
  clip,
  colours,
  floorShadow,
  frontFigure,
  label,
  line,
  lying,
  phone,
  phoning,
  place,
  rescuer,
  shade,
  shape,
  shift,
  sideFigure,
  standing,
  walking,
  type Drawing,
  type FrontPose,
  type Placement,
  type Scenes,
} from '../kit';
import { cloud, flames, gasCylinder, house } from './parts/hazards';
import {
  car,
  crashBarrier,
  hazardLights,
  roadway,
  safetyVest,
  warningTriangle,
} from './parts/road';

const GAS = '#B5D67A';
const karim = rescuer('karim');
const claire = casualty('claire');

const wreck = (placement: Placement): Drawing =>
  place(placement, [
    cloud({ at: [52, -60], scale: 0.26 }),
    cloud({ at: [42, -84], scale: 0.55 }),
    car({ at: [0, 0] }, colours.yellow, { crashed: true }),
  ]);

function road(): Drawing {
  const parked: Placement = { at: [326, 140], scale: 0.74 };
  const helper = frontFigure(karim, { hips: [300, 316], scale: 1.2, headView: 'left' });
  return [
    roadway(44, 148),
    warningTriangle({ at: [32, 140], scale: 0.95 }),
    car({ at: [162, 140], scale: 0.74 }, colours.yellow, { crashed: true }),
    cloud({ at: [204, 88], scale: 0.3 }),
    car(parked, colours.blue),
    hazardLights(parked),
    arrow([96, 84], [288, 88], { bow: 24 }),
    line('M32,150 V184 M110,150 V184', colours.slate),
    arrow([32, 184], [110, 184], { bothWays: true, width: 4 }),
    label([94, 222], '150–200 m', { size: 22 }),
    helper.all,
    safetyVest(helper),
  ];
}

function fire(): Drawing {
  const helper = sideFigure(karim, {
    hips: [96, 232],
    facing: 'right',
    lean: 48,
    headTilt: -34,
    face: 'worried',
    nearLeg: { to: [126, 275], angle: 0 },
    farLeg: { knee: [106, 274], to: [52, 268], angle: 130 },
    nearArm: { to: [234, 184], hand: 'flat', angle: -55 },
    farArm: { to: [170, 270], hand: 'edge', angle: 8 },
  });
  return [
    floorShadow([200, 280], 390, 26),
    shape(box([290, 156], 168, 240), colours.white),
    shape(box([290, 160], 152, 232), '#7C2D12'),
    clip(
      box([290, 160], 152, 232),
      [170, 226, 282].map((y) => flames({ at: [341, y], scale: 0.95 })),
    ),
    shape('M214,44 L318,36 V286 L214,276Z', colours.wood),
    line('M228,106 L304,104 V164 L228,164Z', shade(colours.wood, 0.4)),
    shape(box([302, 186], 18, 5, 2), colours.paleGrey),
    [20, 90, 160, 230, 300, 370].map((x, index) =>
      cloud({ at: [x, index % 2 === 0 ? 26 : 34], scale: 1.7 }),
    ),
    helper.all,
    arrow([230, 226], [310, 222], { bow: -10, width: 8 }),
    arrow([62, 100], [62, 176], { width: 8 }),
  ];
}

function gas(): Drawing {
  const woman = sideFigure(claire, {
    ...walking(claire, { at: [246, 282], scale: 0.86 }),
    face: 'worried',
  });
  const helper = phoning(karim, standing(karim, { at: [352, 284], scale: 0.86 }));
  return [
    floorShadow([200, 262], 400, 64),
    house({ at: [88, 246] }),
    cloud({ at: [84, 186], scale: 0.4 }, GAS),
    cloud({ at: [126, 168], scale: 0.8 }, GAS),
    cloud({ at: [152, 120], scale: 1.05 }, GAS),
    gasCylinder({ at: [54, 254], scale: 1.25 }),
    woman.all,
    helper.all,
    arrow([170, 36], [296, 36], { width: 9 }),
    label([350, 36], '18', { size: 24 }),
  ];
}

function drag(): Drawing {
  const woman = lying(claire, [222, 270], {
    lean: -62,
    headTilt: -22,
    nearArm: { to: [118, 156], elbow: [142, 190] },
    farArm: { to: [130, 150], elbow: [148, 186] },
  });
  const helper = sideFigure(karim, {
    hips: [34, 170],
    facing: 'right',
    lean: 26,
    headTilt: -14,
    face: 'worried',
    nearLeg: { to: [72, 262], angle: 0 },
    farLeg: { to: [2, 260], angle: 0 },
    nearArm: { to: woman.near.wrist, hand: 'grip' },
    farArm: { to: woman.far.wrist, hand: 'grip' },
  });
  return [
    camera({ on: [192, 160], zoom: 0.92 }, [
      floorShadow([200, 246], 500, 90),
      cloud({ at: [340, 60], scale: 1.2 }),
      flames({ at: [344, 230], scale: 1.45 }),
      woman.farArm,
      helper.farArm,
      helper.core,
      woman.core,
      woman.nearArm,
      woman.head,
      helper.nearArm,
    ]),
    arrow([280, 130], [180, 130], { width: 9 }),
  ];
}

function call(): Drawing {
  const pose: FrontPose = { hips: [300, 310], scale: 1.7, face: 'speaking' };
  const { at, on } = frontFigure(karim, pose);
  const helper = frontFigure(karim, {
    ...pose,
    rightArm: { to: shift(at.ear, 8, 16), elbow: on(44, 0.72), hand: 'grip' },
  });
  return [
    roadway(84, 186),
    wreck({ at: [88, 154] }),
    crashBarrier(208),
    helper.core,
    helper.leftArm,
    safetyVest(helper),
    phone({ at: shift(at.ear, 3, 4), scale: 0.75, rotate: 12 }),
    helper.rightArm,
    label([236, 42], '18', { size: 28 }),
    label([326, 42], '112', { size: 28 }),
  ];
}

export const scenes: Scenes = {
  'protect-road': road,
  'protect-fire': fire,
  'protect-gas': gas,
  'protect-drag': drag,
  'protect-call': call,
};
