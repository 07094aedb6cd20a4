import {
  arrow,
  box,
  camera,
  capsule,
  casualty,
  chair,
  colours,
  drop,
  ellipse,
  FINE,
  floorShadow,
  forearm,
  frontFigure,
  label,
  line,
  locate,
  lying,
  place,
  rescuer,
  shade,
  shape,
  shift,
  sideFigure,
  sittingOnHeels,
  sound,
  stopwatch,
  text,
  walking,
  type Drawing,
  type Placement,
  type Scenes,
  type SideFigure,
} from '../kit';
import { airwayCloseUp, checkingBreathing } from './parts/airway';
import { onLoudspeaker, watching } from './parts/attending';
import { struckCloseUp } from './parts/frames';
import { recoveryPosition } from './parts/recoveryPosition';

const karim = casualty('karim');
const claire = rescuer('claire');

const foldedJacket = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, 3.5], 56, 8, 4), shade(colours.teal)),
    shape(box([0, -3], 54, 8, 4), colours.teal),
    line('M-22,-3 H8 M14,-7 l5,5 l5,-5', colours.ink, FINE),
  ]);

/** On his back, stiff and jerking, with ripples round the limbs. */
function convulsing(headTilt = -10): SideFigure {
  const man = lying(karim, [200, 260], {
    face: 'pain',
    headTilt,
    nearArm: { elbow: [168, 254], to: [196, 220], hand: 'fist' },
    farArm: { elbow: [164, 248], to: [174, 206], hand: 'fist' },
    nearLeg: { to: [308, 251] },
    farLeg: { to: [294, 246] },
  });
  const jerks = [
    sound(shift(man.far.hand, 2, -7), -70, 0.8),
    sound(shift(man.near.hand, 4, -6), -50, 0.8),
    sound(shift(man.far.knee, 0, -8), -90, 0.8),
    sound(shift(man.near.ankle, 6, -26), -80, 0.8),
  ];
  return { ...man, all: [man.all, jerks] };
}

function clear(): Drawing {
  const helper = sideFigure(claire, {
    ...walking(claire, { at: [218, 204], scale: 0.66 }),
    lean: 24,
    face: 'worried',
    nearArm: { to: [272, 130], hand: 'grip' },
    farArm: { to: [273, 122], hand: 'grip' },
  });
  return camera({ on: [208, 176], zoom: 1.2 }, [
    floorShadow([208, 238], 328, 112),
    helper.farArm,
    chair({ at: [288, 202], scale: 0.68 }),
    helper.core,
    helper.nearArm,
    place({ at: [-8, 22] }, convulsing().all),
    arrow([292, 128], [348, 128], { width: 7 }),
  ]);
}

function cushion(): Drawing {
  const helper = sideFigure(claire, {
    ...sittingOnHeels(claire, { at: [-12, 266] }),
    lean: 48,
    face: 'worried',
    headTilt: -6,
    nearArm: { to: [66, 256], hand: 'grip', angle: 20 },
    farArm: { to: [68, 250], hand: 'grip', angle: 20 },
  });
  return [
    camera({ on: [84, 200], zoom: 1.44 }, [
      floorShadow([140, 264], 400, 34),
      helper.farArm,
      helper.core,
      foldedJacket({ at: [90, 262] }),
      convulsing(6).all,
      helper.nearArm,
      arrow([56, 282], [108, 282], { width: 5 }),
    ]),
    stopwatch({ at: [318, 64], scale: 1.4 }),
  ];
}

const breathing = (): Drawing => [
  airwayCloseUp(checkingBreathing(claire, karim), floorShadow([190, 262], 310, 34)),
  foldedJacket({ at: [56, 278], scale: 1.4 }),
  stopwatch({ at: [340, 56], scale: 1.15 }),
  label([344, 110], '≤ 10 s', { size: 20 }),
];

function side(): Drawing {
  const man = recoveryPosition(karim, [200, 250]);
  const helper = sideFigure(claire, {
    ...watching(claire, [214, 222]),
    lean: 36,
    headTilt: 4,
    nearArm: { to: shift(man.right.shoulder, 3, -3), hand: 'flat' },
  });
  return camera({ on: [198, 190], zoom: 1.3 }, [
    man.floor,
    helper.farArm,
    helper.core,
    man.all,
    helper.nearArm,
  ]);
}

function call(): Drawing {
  const helper = onLoudspeaker(claire, watching(claire, [258, 218]));
  return [
    camera({ on: [198, 182], zoom: 1.24 }, [
      floorShadow([198, 248], 316, 100),
      helper.all,
      foldedJacket({ at: [90, 280] }),
      place({ at: [0, 20] }, convulsing(6).all),
    ]),
    label([104, 60], '15', { size: 28 }),
    stopwatch({ at: [346, 60], scale: 1.25, elapsed: 1 / 12 }),
  ];
}

function baby(): Drawing {
  const infant = frontFigure(casualty('maya', { bareChest: true }), {
    hips: [0, -12],
    lean: -90,
    headTilt: -6,
    face: 'closed',
    leftArm: { elbow: [-33, 10], to: [-48, 12] },
    rightArm: { elbow: [-23, -12], to: [-24, 4] },
    leftLeg: { knee: [18, -4], to: [34, -7], foot: 'left', angle: 60 },
    rightLeg: { knee: [10, -1], to: [26, 3], foot: 'left', angle: 70 },
  });
  const cloth = place(infant.onHead, [
    shape(box([0, -12], 33, 12, 3), colours.water),
    line('M-13,-9 H13', colours.white, 2),
  ]);
  const thermometer = place({ at: [290, 70], rotate: -20 }, [
    shape(capsule([-62, 0], 3, [-44, 0], 3), colours.grey),
    shape(capsule([-46, 0], 4, [44, 0], 14), colours.white),
    shape(box([26, 0], 34, 16, 3), colours.paleRed),
    text([26, 0], '°C', 14, colours.red),
  ]);
  const temple = locate(infant.onHead, [16, -12]);
  return [
    camera({ on: [-14, -26], zoom: 3 }, [
      shape(box([-14, 0], 124, 38, 10), colours.white),
      infant.all,
      cloth,
      forearm(claire, { from: shift(temple, 22, -62), to: shift(temple, 1, -12), scale: 0.85 }),
    ]),
    drop({ at: [34, 132], scale: 1.2 }, colours.water),
    drop({ at: [22, 160] }, colours.water),
    thermometer,
  ];
}

function avoid(): Drawing {
  const man = lying(karim, [200, 260], { face: 'pain' });
  const { mouth } = man.at;
  const spoon = place(
    { at: shift(mouth, 3, -10), rotate: -70 },
    shape([ellipse([0, 0], 8, 5), capsule([6, 0], 1.2, [46, 0], 2)], colours.grey),
  );
  return struckCloseUp(
    camera({ on: mouth, at: [160, 186], zoom: 1.8 }, [
      floorShadow([190, 260], 310, 26),
      man.all,
      spoon,
      forearm(claire, { from: shift(mouth, 50, -100), to: shift(mouth, 15, -43), hand: 'pinch' }),
      forearm(claire, {
        from: shift(mouth, 92, -54),
        to: shift(man.near.shoulder, 2, -9),
        hand: 'open',
      }),
    ]),
  );
}

export const scenes: Scenes = {
  'seizure-clear': clear,
  'seizure-cushion': cushion,
  'seizure-breathing': breathing,
  'seizure-side': side,
  'seizure-call': call,
  'seizure-baby': baby,
  'seizure-avoid': avoid,
};
