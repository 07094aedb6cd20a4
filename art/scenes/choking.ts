import {
  arrow,
  camera,
  casualty,
  CENTRE,
  chair,
  circle,
  clip,
  colours,
  dashed,
  defibrillator,
  floorShadow,
  forbidden,
  forearm,
  halo,
  label,
  lying,
  phone,
  phoning,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnChair,
  sound,
  standing,
  standingFront,
  type Drawing,
  type Scenes,
} from '../kit';
import { backBlow, blowCloseUps } from './parts/backBlows';
import { twoHanded } from './parts/compressions';
import {
  abdominalThrust,
  alternating,
  chestThrust,
  clutchingThroat,
  gripCloseUps,
} from './parts/thrusts';

const omar = rescuer('omar', { sleeves: 'long' });
const henri = casualty('henri');

function recognise(): Drawing {
  const man = clutchingThroat(henri, standingFront(henri, { at: [232, 280] }));
  const helper = sideFigure(omar, {
    ...standing(omar, { at: [128, 280] }),
    lean: 6,
    face: 'speaking',
    nearArm: { to: [150, 168], hand: 'relaxed' },
  });
  return camera({ on: [192, 108], zoom: 1.65 }, [
    man.all,
    helper.all,
    sound(shift(helper.at.mouth, 3, 0)),
  ]);
}

const backBlows = (): Drawing => [
  camera({ on: [284, 128], zoom: 1.32 }, backBlow(omar, henri)),
  blowCloseUps(omar, henri),
  label([54, 32], '× 1–5', { size: 20 }),
];

const abdominalThrusts = (): Drawing => [
  camera({ on: [262, 130], zoom: 1.48 }, abdominalThrust(omar, henri)),
  gripCloseUps(omar, henri, 'stomach'),
  label([196, 271], '× 1–5', { size: 20 }),
];

const chestThrusts = (): Drawing => [
  camera({ on: [254, 120], zoom: 1.55 }, chestThrust(omar, casualty('sofia'))),
  gripCloseUps(omar, casualty('sofia'), 'breastbone'),
  label([200, 262], '× 1–5', { size: 22 }),
];

const alternate = (): Drawing =>
  alternating(
    camera({ on: [228, 152], zoom: 0.9, at: [0, 14] }, backBlow(omar, henri)),
    camera({ on: [204, 152], zoom: 0.9, at: [12, 10] }, abdominalThrust(omar, henri)),
  );

function call(): Drawing {
  const man = sideFigure(henri, {
    ...sittingOnChair(henri, { at: [196, 280] }),
    lean: 12,
    face: 'worried',
    nearArm: { to: [236, 206], hand: 'edge', angle: 8 },
    farArm: { to: [244, 202], hand: 'edge' },
  });
  const helper = phoning(omar, {
    ...standing(omar, { at: [136, 280] }),
    lean: 6,
    farArm: { to: shift(man.near.shoulder, -4, 0), hand: 'grip' },
  });
  return [
    camera({ on: [214, 156], zoom: 1.06 }, [
      floorShadow([205, 280], 240, 18),
      chair({ at: [196, 280] }),
      man.all,
      helper.all,
      dashed(`M${shift(man.at.mouth, 6, 0)} Q296,128 301,264`),
      shape('M296,279 l-1,-5 l4,-4 l5,1 l4,3 l-2,5Z', colours.wood),
    ]),
    label([318, 64], '15', { size: 28 }),
    label([318, 128], '112', { size: 28 }),
  ];
}

function collapse(): Drawing {
  const man = lying(henri, [200, 260]);
  const helper = twoHanded(omar, man.at.breastbone);
  return [
    camera({ on: [200, 174], zoom: 1.42 }, [
      floorShadow([200, 258], 265, 26),
      helper.behind,
      man.all,
      helper.inFront,
    ]),
    arrow([129, 112], [129, 186], { width: 8 }),
    phone({ at: [250, 100], scale: 1.55, number: '15', speaker: true }),
    defibrillator({ at: [348, 106], scale: 1.1 }),
  ];
}

function avoid(): Drawing {
  const man = sideFigure(henri, {
    hips: [200, 160],
    facing: 'right',
    face: 'distress',
    headTilt: -8,
  });
  const { mouth } = man.at;
  return [
    halo(),
    clip(
      circle(CENTRE, 132),
      camera({ on: shift(mouth, -6, 8), zoom: 2.6 }, [
        man.all,
        forearm(omar, {
          from: shift(mouth, 66, 16),
          to: shift(mouth, -4, 0),
          hand: 'point',
          flip: true,
        }),
      ]),
    ),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'choking-recognise': recognise,
  'choking-back-blows': backBlows,
  'choking-abdominal-thrusts': abdominalThrusts,
  'choking-chest-thrusts': chestThrusts,
  'choking-alternate': alternate,
  'choking-call': call,
  'choking-collapse': collapse,
  'choking-avoid': avoid,
};
