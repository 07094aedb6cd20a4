import {
  ambulance,
  arrow,
  band,
  box,
  bystander,
  camera,
  casualty,
  circle,
  clip,
  colours,
  dashed,
  ellipse,
  fill,
  floorShadow,
  frontFigure,
  kneeling,
  label,
  line,
  phone,
  phoning,
  place,
  rescuer,
  shade,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  standing,
  standingFront,
  text,
  type Drawing,
  type Placement,
  type Point,
  type Scenes,
  type SideFigure,
} from '../kit';
import { productBottle } from './parts/packaging';
import { speechBubble } from './parts/speechBubble';
import { shore } from './parts/waterside';

const { charcoal, navy, red, white, wood } = colours;
const awa = rescuer('awa');
const henri = casualty('henri');

/** 84 by 230 with its house number. `at` is the ground under it. */
const frontDoor = (placement: Placement): Drawing =>
  place(placement, [
    shape(box([0, -95], 84, 190), white),
    shape(box([0, -92], 70, 184), wood),
    line(`${box([0, -136], 46, 66)} ${box([0, -44], 46, 58)}`, shade(wood, 0.4)),
    shape(circle([26, -88], 3.5), colours.paleGrey),
    shape(box([0, -214], 46, 32, 5), navy),
    text([0, -214], '42', 24, white),
  ]);

const mapPin: Drawing = [
  fill(ellipse([0, 27], 19, 5), colours.shadow),
  shape('M0,27 C-8,12 -19,2 -19,-10 A19,19 0 0 1 19,-10 C19,2 8,12 0,27Z', red),
  fill(circle([0, -10], 7.5), white),
];

/** On the ground facing left, with a hand on a sore knee. */
const seatedMan = (at: Point): SideFigure =>
  sideFigure(henri, {
    ...sittingOnFloor(henri, { at, facing: 'left' }),
    lean: 8,
    face: 'worried',
    nearArm: { to: shift(at, -46, -24), hand: 'flat' },
    farArm: { to: shift(at, -52, -58), hand: 'grip' },
  });

function explain(): Drawing {
  const helper = phoning(awa, {
    ...standing(awa, { at: [206, 280], facing: 'left' }),
    headTilt: -6,
    farArm: { to: [112, 56], hand: 'point' },
  });
  return [
    floorShadow([200, 272], 396, 36),
    frontDoor({ at: [60, 264], scale: 1.06 }),
    helper.all,
    seatedMan([362, 282]).all,
    speechBubble(
      { at: [310, 66], radius: 52, from: [236, 72] },
      place({ at: [0, 0], scale: 1.25 }, mapPin),
    ),
  ];
}

function dispatcher(): Drawing {
  const figure = frontFigure(bystander('karim'), { hips: [0, 164], scale: 1.6, face: 'speaking' });
  return [
    figure.all,
    place(figure.onHead, [
      band('M-16,0 C-20,-31 20,-31 16,0', colours.slate, 3),
      band('M16,4 Q16,13 8,13', charcoal, 1.6),
      shape([box([-16, 1], 6, 13, 3), box([16, 1], 6, 13, 3), box([8, 13], 5, 3, 1.5)], charcoal),
    ]),
  ];
}

function listen(): Drawing {
  const man = seatedMan([220, 262]);
  const helper = sideFigure(awa, {
    ...kneeling(awa, { at: [282, 260], facing: 'left' }),
    lean: 10,
    face: 'speaking',
    nearArm: { to: shift(man.near.shoulder, 4, -2), hand: 'grip' },
    farArm: { to: shift(man.at.shoulderBlades, 0, 14), hand: 'flat' },
  });
  return [
    camera({ on: [186, 160], zoom: 1.14 }, [
      floorShadow([206, 260], 310, 30),
      helper.farArm,
      helper.core,
      man.all,
      helper.nearArm,
    ]),
    phone({ at: [46, 234], scale: 1.05, number: '15', speaker: true }),
    speechBubble({ at: [86, 84], radius: 68, from: [48, 198] }, dispatcher()),
  ];
}

function meet(): Drawing {
  const marc = bystander('marc');
  const witness = frontFigure(marc, {
    ...standingFront(marc, { at: [138, 282], scale: 0.88 }),
    headView: 'right',
    face: 'speaking',
    leftArm: { to: [38, 158], hand: 'point', flip: true },
    rightArm: { to: [190, 50], bend: 'right', hand: 'open' },
  });
  return [
    floorShadow([200, 266], 400, 50),
    frontDoor({ at: [56, 256] }),
    ambulance({ at: [288, 262], scale: 1.28, mirror: true }),
    witness.all,
    arrow([160, 26], [226, 40], { bow: 9, bothWays: true, width: 5 }),
    arrow([360, 116], [280, 116], { width: 7 }),
  ];
}

function poison(): Drawing {
  const emma = casualty('emma');
  const child = sideFigure(emma, {
    ...sittingOnFloor(emma, { at: [104, 262] }),
    face: 'worried',
    nearArm: { to: [114, 232], elbow: [94, 228], hand: 'flat' },
    farArm: { to: [132, 230] },
  });
  const helper = phoning(awa, {
    ...sittingOnHeels(awa, { at: [214, 262] }),
    lean: 6,
    headTilt: 8,
    farArm: { to: [274, 184], hand: 'grip', angle: -20 },
  });
  return [
    camera({ on: [190, 182], zoom: 1.62 }, [
      floorShadow([190, 260], 230, 20),
      child.all,
      productBottle({ at: [288, 194], scale: 0.52 }),
      helper.all,
      dashed(`M${shift(helper.at.eye, 8, 3)} L274,166`),
    ]),
    label([122, 40], '01 45 42 59 59', { size: 24 }),
  ];
}

const capsizedBoat: Drawing = [
  clip(
    box([0, -60], 220, 120),
    place({ at: [-24, -8], rotate: 58 }, [
      line('M0,0 V-92', colours.ink, 3),
      shape('M-3,-90 L-42,-18 H-3Z', white),
      shape('M-46,-8 H46 Q36,14 20,14 H-30 Q-42,10 -46,-8Z', colours.orange),
    ]),
  ),
  line(`M-60,0 ${'q7,-7 14,0 '.repeat(8)}`, white, 3),
];

function atSea(): Drawing {
  const helper = phoning(awa, {
    ...standing(awa, { at: [70, 284], scale: 1.06 }),
    farArm: { to: [172, 122], hand: 'point' },
  });
  return [
    shore(130, 244),
    place({ at: [296, 196], scale: 1.35 }, capsizedBoat),
    helper.all,
    label([180, 50], '196', { size: 34 }),
  ];
}

export const scenes: Scenes = {
  'alert-explain': explain,
  'alert-listen': listen,
  'alert-meet': meet,
  'alert-poison': poison,
  'alert-other-numbers': atSea,
};
