import {
  arrow,
  blanket,
  box,
  camera,
  casualty,
  colours,
  drop,
  ellipse,
  floorShadow,
  forbidden,
  frontFigure,
  kneelingFront,
  label,
  line,
  lying,
  phone,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  type Drawing,
  type FrontFigure,
  type FrontPose,
  type Scenes,
  type SideFigure,
} from '../kit';
import { bloodStain, foldedCloth, gash, shard, trickle } from './parts/injuries';
import { armCloseUp, GLOVES, holdingArmOut, onForearm, reachingIn } from './parts/limbCare';
import { strapTourniquet } from './parts/tourniquets';

const karim = casualty('karim');
const claire = rescuer('claire', { gloves: GLOVES });
const BANDAGE = '#F3E8D2';

/** On the back, with the injured forearm resting on the belly. */
const lyingDown = (): SideFigure =>
  lying(karim, [200, 260], {
    face: 'worried',
    nearArm: { elbow: [164, 240], to: [210, 234], hand: 'edge' },
  });

/** On the casualty's far side, so that she hides none of him. */
const kneelingBehind = (pose: Partial<FrontPose>): FrontFigure =>
  frontFigure(claire, {
    ...kneelingFront(claire, { at: [180, 254] }),
    hips: [180, 218],
    headView: 'left',
    headTilt: -16,
    ...pose,
  });

function press(): Drawing {
  return [
    armCloseUp([
      reachingIn(claire, [66, 30], { to: [14, 4], hand: 'edge', angle: 184 }),
      holdingArmOut(karim).all,
      trickle({ at: [-6, 4] }),
      drop({ at: [-7, 20], scale: 0.42 }),
      foldedCloth({ at: [-1, -2], scale: 1.2 }),
      bloodStain({ at: [-2, 1], scale: 0.95 }),
      reachingIn(claire, [34, -58], { to: [2, -6], hand: 'grip', angle: 128, flip: true }),
    ]),
    arrow([168, 26], [168, 118], { width: 11 }),
  ];
}

function layDown(): Drawing {
  const man = sideFigure(karim, {
    ...sittingOnFloor(karim, { at: [200, 260] }),
    lean: -56,
    headTilt: 16,
    face: 'pain',
    nearArm: { elbow: [178, 224], to: [224, 228], hand: 'edge' },
    farArm: { elbow: [175, 232], to: [205, 245], hand: 'hidden' },
    farLeg: { to: [309, 249] },
  });
  const wound = onForearm(man.near);
  const helper = frontFigure(claire, {
    ...kneelingFront(claire, { at: [178, 252] }),
    hips: [178, 212],
    lean: -6,
    headView: 'left',
    headTilt: -12,
    leftArm: {
      to: shift(man.at.shoulderBlades, -2, -3),
      elbow: [124, 186],
      hand: 'flat',
      angle: 40,
    },
    rightArm: { to: shift(wound.at, 1, -3), elbow: [204, 182], hand: 'grip' },
  });
  return camera({ on: [211, 184], zoom: 1.52 }, [
    floorShadow([210, 257], 250, 24),
    helper.core,
    helper.leftArm,
    man.all,
    foldedCloth({ ...wound, scale: 1.15 }),
    bloodStain({ at: shift(wound.at, 0, 2), scale: 0.9 }),
    helper.rightArm,
    arrow([110, 214], [106, 252], { bow: -6, width: 5 }),
  ]);
}

function call(): Drawing {
  const man = lyingDown();
  const wound = onForearm(man.near);
  const helper = kneelingBehind({
    face: 'speaking',
    leftArm: { to: [116, 166], elbow: [148, 188], hand: 'grip' },
    rightArm: { to: shift(wound.at, 3, -5), elbow: [194, 190], hand: 'grip' },
  });
  return [
    camera({ on: [200, 184], zoom: 1.42 }, [
      floorShadow([200, 258], 270, 28),
      helper.core,
      man.all,
      foldedCloth({ ...wound, scale: 1.15 }),
      bloodStain({ at: shift(wound.at, 0, 2), scale: 0.9 }),
      helper.leftArm,
      helper.rightArm,
      phone({ at: shift(helper.left.hand, -1, -12), scale: 0.66, number: '15', speaker: true }),
    ]),
    ['15', '18', '112'].map((number, row) => label([330, 40 + 46 * row], number, { size: 22 })),
  ];
}

function tourniquet(): Drawing {
  return [
    armCloseUp([
      holdingArmOut(karim).all,
      gash({ at: [9, 0], rotate: 75, scale: 0.85 }),
      strapTourniquet({ at: [-6, 0] }, 12.4),
      line('M-3.3,-8 V-17 M7,-7 V-17', colours.red, 1.6),
    ]),
    arrow([197, 128], [232, 128], { bothWays: true, width: 4 }),
    label([222, 88], '5–7 cm', { size: 24 }),
  ];
}

function dressing(): Drawing {
  return [
    armCloseUp([
      reachingIn(claire, [62, 40], { to: [24, 4], hand: 'edge', angle: 190 }),
      holdingArmOut(karim).all,
      foldedCloth({ at: [1, -3], scale: 0.9 }),
      [-10, -5.5].map((x) =>
        shape(`M${x - 3},-9 h7 q1,8 -1.5,15.4 h-7 q2.5,-7 1.5,-15.4Z`, BANDAGE),
      ),
      shape('M-5.5,6 h7.5 Q4,0 8,-26 h-7.5 Q-3,0 -5.5,6Z', BANDAGE),
      place({ at: [4.4, -28], rotate: 8 }, [
        shape(box([0, 0], 11, 9, 2), BANDAGE),
        shape(ellipse([-4.6, 0], 2.4, 4.5), BANDAGE),
        line(ellipse([-4.6, 0], 0.9, 2)),
      ]),
      reachingIn(claire, [66, -38], { to: [6, -28], hand: 'pinch', flip: true }),
    ]),
    arrow([176, 126], [186, 52], { width: 7 }),
    arrow([222, 216], [156, 216], { bow: 22, width: 7 }),
  ];
}

function warm(): Drawing {
  const man = lyingDown();
  const wound = onForearm(man.near);
  const helper = kneelingBehind({
    lean: -10,
    leftArm: { to: shift(man.at.breastbone, -6, -2), hand: 'grip' },
    rightArm: { to: shift(wound.at, 1, -4), elbow: [190, 186], hand: 'grip' },
  });
  return camera({ on: [203, 192], zoom: 1.42 }, [
    floorShadow([202, 260], 270, 30),
    helper.core,
    man.core,
    blanket(man),
    man.nearArm,
    foldedCloth({ ...wound, scale: 1.15 }),
    bloodStain({ at: shift(wound.at, 0, 2), scale: 0.9 }),
    helper.leftArm,
    helper.rightArm,
    arrow([296, 246], [236, 246], { width: 5 }),
  ]);
}

function avoid(): Drawing {
  return [
    armCloseUp([
      holdingArmOut(karim).all,
      gash({ at: [0, -0.5] }),
      trickle({ at: [0, 0], scale: 0.8 }),
      shard({ at: [0, -0.5] }),
      reachingIn(claire, [62, -34], { to: [2, -18], hand: 'pinch', flip: true }),
    ]),
    arrow([168, 124], [168, 62], { width: 7 }),
    forbidden([160, 166], 124),
  ];
}

export const scenes: Scenes = {
  'bleeding-press': press,
  'bleeding-lay-down': layDown,
  'bleeding-call': call,
  'bleeding-tourniquet': tourniquet,
  'bleeding-dressing': dressing,
  'bleeding-warm': warm,
  'bleeding-avoid': avoid,
};
