import {
  arrow,
  blanket,
  box,
  camera,
  casualty,
  CENTRE,
  colours,
  dashed,
  drop,
  fill,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  glass,
  halo,
  inset,
  label,
  line,
  lying,
  mix,
  pain,
  phone,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  standing,
  text,
  walking,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import { onLoudspeaker, watching } from './parts/attending';
import { clock } from './parts/clock';
import { struckCloseUp, wholeScene } from './parts/frames';
import { medicineBox } from './parts/packaging';

const marc = casualty('marc');
const awa = rescuer('awa');
const SPIRITS = '#B45309';

const dizziness = (at: Point): Drawing =>
  place(
    { at },
    line(
      'M-2,0 c4,-3 10,1 3,3 c-16,3 -20,-8 -1,-9 c24,0 22,13 0,14 c-12,0 -20,-3 -21,-8',
      colours.red,
      2,
    ),
  );

function rest(): Drawing {
  const man = sideFigure(marc, {
    ...sittingOnFloor(marc, { at: [200, 260] }),
    lean: -42,
    headTilt: 14,
    face: 'worried',
    nearArm: { to: [214, 230] },
    farArm: { to: [214, 226] },
  });
  const helper = sideFigure(awa, {
    ...watching(awa, [56, 256], 'right'),
    lean: 12,
    nearArm: { to: shift(man.at.shoulderBlades, -6, -4), hand: 'flat', angle: 20 },
    farArm: { to: shift(man.at.head, -14, 10), hand: 'flat', angle: -30 },
  });
  return camera({ on: [176, 192], zoom: 1.26 }, [
    floorShadow([176, 258], 312, 30),
    helper.farArm,
    helper.core,
    man.all,
    helper.nearArm,
    dizziness(shift(man.at.crown, 24, -18)),
    arrow([150, 238], [136, 270], { bow: -4 }),
  ]);
}

function signs(): Drawing {
  const pale = { ...marc, skin: mix(marc.skin, colours.paleGrey, 0.65) };
  const man = lying(pale, [200, 260], {
    face: 'worried',
    nearArm: { to: [176, 234], elbow: [160, 254], hand: 'flat', angle: -20 },
  });
  const helper = sideFigure(awa, { ...watching(awa, [262, 244]), lean: 34, headTilt: -4 });
  const beads: Point[] = [
    [-1, 8],
    [-5, -9],
    [7, -12],
    [17, 12],
  ];
  const sweating = [
    man.all,
    beads.map(([dx, dy]) =>
      drop({ at: shift(man.at.forehead, dx, dy), scale: 0.42 }, colours.water),
    ),
  ];
  return [
    wholeScene([
      helper.all,
      sweating,
      pain(man.at.navel, 14, [-140, -100, -60]),
      dashed(`M${shift(helper.at.eye, -8, 5)} L${shift(man.at.chin, 4, -10)}`),
    ]),
    inset(
      { at: [82, 84], radius: 68, on: shift(man.at.head, 2, -5), zoom: 2.3, from: [52, 196] },
      sweating,
    ),
    phone({ at: [332, 62], number: '15', speaker: true, scale: 1.7 }),
  ];
}

function ask(): Drawing {
  const man = lying(marc, [200, 260], { face: 'worried' });
  const helper = sideFigure(awa, {
    ...watching(awa, [256, 246]),
    face: 'speaking',
    farArm: { to: [184, 196], hand: 'open' },
  });
  return [
    wholeScene([helper.all, man.all]),
    shape([box([103, 66], 178, 88, 22), 'M180,80 L208,100 L170,104Z'], colours.white),
    clock({ at: [52, 66], scale: 1.1 }),
    medicineBox({ at: [118, 66], scale: 1 }),
    text([170, 66], '?', 44, colours.red),
  ];
}

function sugar(): Drawing {
  const man = sideFigure(marc, {
    ...sittingOnFloor(marc, { at: [120, 262] }),
    lean: -4,
    headTilt: 10,
    face: 'speaking',
    nearArm: { to: [176, 196], hand: 'pinch' },
    farArm: { to: [92, 254], hand: 'edge', angle: 180, flip: true },
  });
  const helper = sideFigure(awa, {
    ...watching(awa, [284, 250]),
    face: 'calm',
    headTilt: 0,
    nearArm: { to: [204, 204], hand: 'edge', angle: 180, flip: true },
  });
  const lumps = place({ at: [200, 200] }, [
    shape('M-17,0 H17 Q12,5 0,5 Q-12,5 -17,0Z', colours.teal),
    [-5.5, 5.5].map((x) => [-4, -11.5].map((y) => shape(box([x, y], 9.5, 6.5, 1), colours.white))),
  ]);
  return [
    camera({ on: [198, 176], zoom: 1.42 }, [
      floorShadow([200, 256], 276, 40),
      helper.all,
      man.all,
      lumps,
    ]),
    inset({ at: [180, 62], radius: 48, on: [200, 194], zoom: 2.2, from: [200, 158] }, [
      halo([200, 194], 30),
      lumps,
    ]),
    label([106, 32], '× 4', { size: 20 }),
  ];
}

function call(): Drawing {
  const man = lying(marc, [200, 260], { face: 'worried' });
  const helper = onLoudspeaker(awa, {
    ...watching(awa, [192, 248]),
    lean: 28,
    headTilt: 4,
    nearArm: { to: shift(man.near.shoulder, 10, -10), hand: 'flat' },
  });
  return [
    wholeScene([helper.farArm, helper.core, man.all, blanket(man), helper.nearArm]),
    label([290, 76], '15', { size: 32 }),
  ];
}

function tense(): Drawing {
  const man = frontFigure(marc, {
    hips: [200, 150],
    lean: -90,
    face: 'worried',
    leftArm: { elbow: [154, 198], to: [156, 155], hand: 'fist', angle: -90 },
    rightArm: { elbow: [154, 102], to: [152, 145], hand: 'fist', angle: 90, flip: true },
    leftLeg: { to: [310, 139] },
    rightLeg: { to: [309, 163] },
  });
  return [
    fill(box(CENTRE, 400, 300), colours.shadow),
    camera({ on: [197, 150], zoom: 1.44 }, [
      man.all,
      arrow([154, 90], [154, 56]),
      arrow([154, 210], [154, 244]),
      arrow([258, 96], [258, 130]),
      arrow([258, 204], [258, 170]),
    ]),
  ];
}

function avoid(): Drawing {
  const man = sideFigure(marc, {
    ...standing(marc, { at: [250, 330], facing: 'left' }),
    lean: -5,
    headTilt: 12,
    face: 'worried',
  });
  const bottle = place({ at: [118, 180] }, [
    shape('M-4,-40 h8 v18 q10,5 10,14 v40 h-28 v-40 q0,-9 10,-14Z', SPIRITS),
    fill(box([0, 10], 28, 22), colours.white),
    text([0, 10], '40°', 13),
  ]);
  const noAlcohol = struckCloseUp([
    camera({ on: man.at.head, at: [250, 104], zoom: 1.5 }, [
      man.all,
      dizziness(shift(man.at.crown, -6, -14)),
    ]),
    bottle,
    glass({ at: [176, 190], scale: 1.2 }, SPIRITS),
    forearm(awa, { from: [110, 280], to: [170, 212], hand: 'grip', scale: 1.5 }),
  ]);
  const walker = sideFigure(marc, { ...walking(marc, { at: [0, 280] }), face: 'worried' });
  return [
    camera({ on: [200, 150], at: [108, 112], zoom: 0.76 }, noAlcohol),
    inset({ at: [298, 196], radius: 92, on: [0, 152], zoom: 0.6 }, [
      walker.all,
      dizziness(shift(walker.at.crown, 0, -16)),
    ]),
    forbidden([298, 196], 92),
  ];
}

export const scenes: Scenes = {
  'fainting-rest': rest,
  'fainting-signs': signs,
  'fainting-ask': ask,
  'fainting-sugar': sugar,
  'fainting-call': call,
  'fainting-tense': tense,
  'fainting-avoid': avoid,
};
