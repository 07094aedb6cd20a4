import {
  arrow,
  bareTorso,
  box,
  bystander,
  camera,
  casualty,
  colours,
  floorShadow,
  forbidden,
  frontFigure,
  inset,
  kneelingFront,
  label,
  lying,
  motion,
  phoning,
  place,
  rescuer,
  shape,
  shift,
  sound,
  stopwatch,
  target,
  tick,
  walking,
  type Drawing,
  type Scenes,
} from '../kit';
import { airwayCloseUp, checkingBreathing, givingBreaths } from './parts/airway';
import { breastbone, heelCloseUp, twoHanded } from './parts/compressions';
import { device, switchingOn } from './parts/defibrillation';
import { shakingShoulders } from './parts/shoulderShake';

function response(): Drawing {
  return camera({ on: [200, 200], zoom: 1.42 }, shakingShoulders(rescuer('awa'), casualty('marc')));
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
  const man = lying(casualty('marc'), [160, 304]);
  const helper = frontFigure(rescuer('awa'), {
    ...kneelingFront(rescuer('awa'), { at: [112, 286] }),
    headView: 'right',
    face: 'speaking',
    rightArm: { to: [228, 150], hand: 'point', flip: true },
  });
  const runner = phoning(bystander('karim'), {
    ...walking(bystander('karim'), { at: [292, 256], scale: 0.82 }),
    lean: 16,
  });
  return [
    camera({ on: [232, 176], zoom: 0.96 }, [
      floorShadow([232, 282], 410, 76),
      shape(box([394, 140], 64, 80, 8), colours.white),
      device({ at: [394, 144], scale: 0.8 }),
      helper.all,
      man.all,
      runner.all,
      motion([272, 112]),
    ]),
    label([40, 36], '15', { size: 22 }),
    label([100, 36], '18', { size: 22 }),
    label([168, 36], '112', { size: 22 }),
  ];
}

function hands(): Drawing {
  const man = bareTorso(casualty('marc'), { hips: [108, 308] });
  return [
    man.all,
    breastbone(man),
    heelCloseUp(rescuer('awa'), man.person, {
      at: [294, 112],
      radius: 96,
      from: man.at.breastbone,
    }),
    target(man.at.breastbone, 15),
  ];
}

function compress(): Drawing {
  const woman = lying(casualty('claire', { bareChest: true }), [200, 260]);
  const helper = twoHanded(rescuer('omar'), woman.at.breastbone);
  return [
    camera({ on: [198, 176], zoom: 1.5 }, [
      floorShadow([200, 258], 265, 26),
      helper.behind,
      woman.all,
      helper.inFront,
    ]),
    heelCloseUp(rescuer('omar'), woman.person, { at: [330, 156], radius: 60 }),
    arrow([186, 146], [186, 214], { width: 9 }),
    label([199, 36], '× 30', { size: 20 }),
    label([317, 36], '100–120/min', { size: 18 }),
    label([226, 118], '≈ 5 cm', { size: 19 }),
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
  const helper = twoHanded(rescuer('omar'), woman.at.breastbone);
  return [
    camera({ on: [208, 168], zoom: 1.38 }, [
      floorShadow([212, 238], 290, 70),
      place(
        { at: [316, 198], scale: 0.84 },
        switchingOn(bystander('lina'), { at: [0, 0], scale: 0.72 }),
      ),
      helper.behind,
      woman.all,
      helper.inFront,
    ]),
    label([204, 40], '30 : 2', { size: 28 }),
  ];
}

function rollingOntoSide(): Drawing {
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
    floorShadow([200, 262], 230, 44),
    helper.core,
    man.all,
    helper.leftArm,
    helper.rightArm,
    sound(shift(man.at.mouth, -8, -18), -110),
    arrow([240, 186], [256, 236], { bow: 12 }),
  ];
}

/** Compressions stand beside the ring, which alone would forbid the side position for everyone. */
function avoid(): Drawing {
  const man = lying(casualty('marc'), [200, 260], { face: 'gasping' });
  const helper = twoHanded(rescuer('awa'), man.at.breastbone);
  const ring = { at: [292, 110], radius: 94 } as const;
  return [
    camera({ on: [200, 260], at: [174, 278], zoom: 1.25 }, [
      floorShadow([204, 258], 265, 22),
      helper.behind,
      man.all,
      helper.inFront,
      sound(shift(man.at.mouth, -2, -2), -110),
      arrow(shift(man.at.breastbone, 21, -36), shift(man.at.breastbone, 21, -4)),
    ]),
    tick([40, 70], 22),
    inset({ ...ring, on: [184, 194], zoom: 0.74 }, rollingOntoSide()),
    forbidden(ring.at, ring.radius),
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
