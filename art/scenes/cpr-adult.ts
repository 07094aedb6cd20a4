import {
  arrow,
  bareTorso,
  box,
  bystander,
  camera,
  casualty,
  colours,
  compressing,
  defibrillator,
  floorShadow,
  forbidden,
  frontFigure,
  halo,
  inset,
  kneeling,
  kneelingFront,
  label,
  lying,
  motion,
  phone,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnHeels,
  sound,
  stopwatch,
  target,
  walking,
  type Drawing,
  type Scenes,
} from '../kit';
import { airwayCloseUp, checkingBreathing, givingBreaths } from './parts/airway';

function response(): Drawing {
  const man = lying(casualty('marc'), [200, 260]);
  const awa = rescuer('awa');
  const helper = sideFigure(awa, {
    ...kneeling(awa, { at: [212, 248], facing: 'left' }),
    lean: 66,
    face: 'speaking',
    headTilt: -18,
    nearArm: { to: shift(man.near.shoulder, 2, -5), hand: 'grip' },
    farArm: { to: shift(man.far.shoulder, -6, -16), hand: 'grip' },
  });
  return camera({ on: [198, 200], zoom: 1.42 }, [
    floorShadow([200, 256], 275, 34),
    helper.farArm,
    helper.core,
    man.all,
    helper.nearArm,
    sound(shift(helper.at.mouth, -6, 4), 135, 0.8),
    arrow(shift(man.near.shoulder, -18, 27), shift(man.near.shoulder, 20, 27), {
      bothWays: true,
      width: 3.5,
    }),
  ]);
}

function breathing(): Drawing {
  return [
    airwayCloseUp(
      checkingBreathing(rescuer('awa'), casualty('marc')),
      floorShadow([180, 252], 340, 36),
    ),
    stopwatch({ at: [348, 50], scale: 1.05 }),
    label([348, 98], '≤ 10 s', { size: 19 }),
  ];
}

function call(): Drawing {
  const man = lying(casualty('marc'), [150, 300]);
  const helper = frontFigure(rescuer('awa'), {
    ...kneelingFront(rescuer('awa'), { at: [105, 286] }),
    headView: 'right',
    face: 'speaking',
    rightArm: { to: [222, 135], hand: 'point', flip: true },
  });
  const stride = { ...walking(bystander('karim'), { at: [335, 280] }), lean: 14 };
  const { ear } = sideFigure(bystander('karim'), stride).at;
  const runner = sideFigure(bystander('karim'), {
    ...stride,
    face: 'speaking',
    nearArm: { to: shift(ear, 2, 12), hand: 'grip', bend: 'right' },
  });
  return [
    camera({ on: [250, 160], zoom: 0.8 }, [
      floorShadow([230, 292], 450, 50),
      shape(box([448, 100], 66, 80, 8), colours.white),
      defibrillator({ at: [448, 104], scale: 0.8 }),
      helper.all,
      man.all,
      runner.farArm,
      runner.core,
      phone({ at: shift(ear, 2, 4), scale: 0.42, rotate: -15 }),
      runner.nearArm,
      motion([305, 115]),
    ]),
    label([48, 42], '15'),
    label([98, 42], '18'),
    label([154, 42], '112'),
  ];
}

function hands(): Drawing {
  const man = bareTorso(casualty('marc'), { hips: [108, 304] });
  const profile = lying(casualty('marc', { bareChest: true }), [200, 260]);
  const helper = compressing(rescuer('awa'), profile.at.breastbone);
  return [
    halo([120, 160]),
    man.all,
    inset(
      {
        at: [300, 116],
        radius: 90,
        on: shift(profile.at.breastbone, -8, -8),
        zoom: 2.2,
        from: man.at.breastbone,
      },
      [profile.all, helper.inFront],
    ),
    target(man.at.breastbone, 15),
  ];
}

function compress(): Drawing {
  const woman = lying(casualty('claire', { bareChest: true }), [200, 260]);
  const helper = compressing(rescuer('omar'), woman.at.breastbone);
  return [
    camera({ on: [200, 176], zoom: 1.48 }, [
      floorShadow([200, 258], 265, 26),
      helper.behind,
      woman.all,
      helper.inFront,
    ]),
    arrow([192, 140], [192, 212], { width: 8 }),
    label([300, 70], '× 30', { size: 24 }),
    label([300, 122], '100–120/min'),
    label([256, 176], '≈ 5 cm'),
  ];
}

function breaths(): Drawing {
  return [
    airwayCloseUp(
      givingBreaths(rescuer('omar'), casualty('claire')),
      floorShadow([180, 252], 340, 36),
    ),
    label([350, 36], '× 2', { size: 26 }),
    label([350, 82], '≈ 1 s', { size: 19 }),
  ];
}

function keepGoing(): Drawing {
  const woman = lying(casualty('claire', { bareChest: true }), [200, 260]);
  const helper = compressing(rescuer('omar'), woman.at.breastbone);
  const witness = sideFigure(bystander('lina'), {
    ...sittingOnHeels(bystander('lina'), { at: [312, 234], facing: 'left' }),
    lean: 18,
    headTilt: 8,
    nearArm: { to: [238, 208], hand: 'point' },
    farArm: { to: [236, 180], hand: 'grip' },
  });
  return [
    camera({ on: [212, 165], zoom: 1.34 }, [
      floorShadow([212, 246], 290, 54),
      helper.behind,
      witness.farArm,
      witness.core,
      defibrillator({ at: [226, 204], scale: 0.62 }),
      witness.nearArm,
      woman.all,
      helper.inFront,
    ]),
    label([232, 42], '30 : 2', { size: 26 }),
  ];
}

function avoid(): Drawing {
  const man = frontFigure(casualty('marc'), {
    hips: [205, 236],
    lean: -90,
    face: 'gasping',
    headTilt: -14,
    leftArm: { to: [92, 274], elbow: [135, 276] },
    rightArm: { to: [150, 262], bend: 'right' },
    leftLeg: { foot: 'left' },
    rightLeg: { knee: [250, 260], to: [300, 266], foot: 'left' },
  });
  const helper = frontFigure(rescuer('awa'), {
    ...kneelingFront(rescuer('awa'), { at: [175, 250] }),
    hips: [175, 208],
    leftArm: { to: shift(man.right.shoulder, 2, -2), hand: 'grip' },
    rightArm: { to: shift(man.right.hip, 4, -8), hand: 'grip' },
  });
  return [
    camera({ on: [196, 196], zoom: 1.1 }, [
      floorShadow([200, 264], 290, 44),
      helper.core,
      man.all,
      helper.leftArm,
      helper.rightArm,
      sound(shift(man.at.mouth, -8, -18), -110),
      arrow([240, 186], [256, 236], { bow: 12 }),
    ]),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'cpr-adult-response': response,
  'cpr-adult-breathing': breathing,
  'cpr-adult-call': call,
  'cpr-adult-hands': hands,
  'cpr-adult-compress': compress,
  'cpr-adult-breaths': breaths,
  'cpr-adult-continue': keepGoing,
  'cpr-adult-avoid': avoid,
};
