import {
  arrow,
  between,
  camera,
  casualty,
  colours,
  dashed,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  halo,
  inset,
  kneelingFront,
  label,
  line,
  lying,
  phone,
  rescuer,
  shift,
  sideFigure,
  sittingOnFloor,
  stopwatch,
  target,
  walking,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import { pen, penCap, penInFist } from './parts/adrenalinePen';
import { hives, swollenFace, wasp } from './parts/allergy';
import { lungs, wheeze } from './parts/asthmaProps';
import { bag } from './parts/bag';
import { clutchingThroat } from './parts/thrusts';

const karim = rescuer('karim');
const claire = casualty('claire');

function signs(): Drawing {
  const woman = clutchingThroat(claire, { hips: [180, 336], scale: 2.55 });
  return [
    halo([180, 160]),
    woman.all,
    hives(woman, woman.left),
    hives(woman, woman.right),
    swollenFace(woman),
    dashed('M266,172 Q312,160 306,124 Q302,104 314,92', colours.slate),
    wasp({ at: [342, 68], rotate: -30, scale: 1.25 }),
  ];
}

const cap = (): Drawing => [
  halo(),
  penInFist(karim, { at: [190, 288], scale: 4.4 }),
  penCap({ at: [190, 72], scale: 4.4 }),
  forearm(karim, { from: [470, 80], to: [204, 74], hand: 'pinch', angle: 180, scale: 4 }),
  arrow([140, 118], [140, 44], { width: 9 }),
];

/** Seen from above, on her back with her head to the left, and the spot on her outer thigh. */
function fromAbove(): { body: Drawing; site: Point } {
  const woman = frontFigure(claire, {
    hips: [204, 66],
    lean: -90,
    scale: 1.42,
    face: 'worried',
    leftArm: { to: [172, 64], elbow: [152, 112], hand: 'flat' },
    rightArm: { to: [226, 26] },
  });
  return {
    body: [woman.all, hives(woman, woman.left), hives(woman, woman.right)],
    site: shift(between(woman.left.hip, woman.left.knee), 0, 16),
  };
}

function inject(): Drawing {
  const { body, site } = fromAbove();
  return [
    body,
    inset({ at: [262, 205], radius: 84, on: shift(site, 0, 18), zoom: 1.9, from: site }, [
      body,
      penInFist(karim, { at: site, rotate: 180, scale: 1.42 }),
      line(`M${shift(site, -15, 0)} v9 h10`, colours.red, 2.6),
    ]),
    target(shift(site, 0, -2), 11),
    arrow([218, 256], [218, 200], { width: 7 }),
    label([124, 176], '90°', { size: 24 }),
    stopwatch({ at: [46, 244] }),
    label([124, 244], '10 s', { size: 24 }),
  ];
}

function call(): Drawing {
  const woman = lying(claire, [200, 260], { face: 'worried' });
  const helper = frontFigure(karim, {
    ...kneelingFront(karim, { at: [176, 250] }),
    hips: [176, 218],
    face: 'speaking',
    headView: 'left',
    headTilt: -12,
    leftArm: { to: [108, 160], elbow: [142, 186], hand: 'grip' },
    rightArm: { to: [254, 212], elbow: [212, 182], hand: 'point' },
  });
  return [
    camera({ on: [200, 180], zoom: 1.45 }, [
      floorShadow([200, 256], 265, 30),
      helper.all,
      phone({ at: shift(helper.left.hand, -3, -14), scale: 0.66, number: '15', speaker: true }),
      woman.all,
      hives(woman, woman.near),
      pen({ at: [312, 272], rotate: -90 }),
    ]),
    label([272, 44], '15', { size: 24 }),
    label([344, 44], '112', { size: 24 }),
  ];
}

function position(): Drawing {
  const woman = lying(claire, [200, 260], {
    face: 'worried',
    nearLeg: { to: [296, 207] },
    farLeg: { to: [296, 202] },
  });
  const seated = sideFigure(claire, {
    ...sittingOnFloor(claire, { at: [0, 0] }),
    lean: 8,
    face: 'distress',
    farLeg: { to: [104, -11] },
    nearArm: { to: [19, -66], elbow: [2, -38], hand: 'fist' },
    farArm: { to: [54, -28], hand: 'edge' },
  });
  return [
    camera({ on: [200, 172], zoom: 1.46 }, [
      floorShadow([200, 260], 262, 18),
      bag({ at: [282, 260], scale: 1.2 }),
      woman.all,
      hives(woman, woman.near),
    ]),
    arrow([300, 170], [300, 112], { width: 8 }),
    inset({ at: [112, 104], radius: 90, on: [46, -56], zoom: 0.9 }, [
      floorShadow([50, 0], 160, 14),
      seated.all,
      hives(seated, seated.near),
      wheeze({ at: seated.at.mouth, scale: 1.1 }),
      lungs({ at: [96, -76], scale: 1.5 }),
    ]),
  ];
}

function secondPen(): Drawing {
  const { body, site } = fromAbove();
  return [
    body,
    target(shift(site, 0, -2), 11),
    penInFist(karim, { at: shift(site, 0, 18), rotate: 180, scale: 3.2 }),
    pen({ at: [36, 160], rotate: 180, scale: 2.3 }),
    label([36, 270], '1', { size: 20, colour: colours.slate }),
    stopwatch({ at: [140, 184], elapsed: 5 / 60 }),
    arrow([62, 228], [222, 228], { width: 6, colour: colours.slate }),
    label([140, 266], '5 min', { size: 24 }),
    label([site[0], 270], '2', { size: 20, colour: colours.ink }),
  ];
}

function avoid(): Drawing {
  const woman = sideFigure(claire, {
    ...walking(claire, { at: [200, 280] }),
    lean: 12,
    face: 'pain',
    nearArm: { to: [270, 122] },
    farArm: { to: [172, 160] },
  });
  return [
    camera({ on: [200, 168], zoom: 0.98 }, [
      floorShadow([200, 278], 130, 12),
      woman.all,
      hives(woman, woman.near),
    ]),
    arrow([256, 164], [310, 164], { width: 7 }),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'anaphylaxis-signs': signs,
  'anaphylaxis-cap': cap,
  'anaphylaxis-inject': inject,
  'anaphylaxis-call': call,
  'anaphylaxis-position': position,
  'anaphylaxis-second-pen': secondPen,
  'anaphylaxis-avoid': avoid,
};
