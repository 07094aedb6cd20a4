import {
  arrow,
  band,
  blanket,
  box,
  camera,
  casualty,
  chair,
  circle,
  colours,
  dashed,
  ellipse,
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
  pain,
  phoning,
  pills,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingFront,
  sittingOnHeels,
  standing,
  text,
  type Drawing,
  type FrontPose,
  type Placement,
  type Point,
  type Scenes,
} from '../kit';
import { car } from './parts/road';
import { speechBubble } from './parts/speechBubble';
import { wristwatch } from './parts/wristwatch';

const { blue, charcoal, grey, paleGrey, red, white, wood } = colours;
const claire = rescuer('claire');
const henri = casualty('henri');

/** `at` is the floor under the sitter's hips. */
const chairFromTheFront = (placement: Placement): Drawing =>
  place(
    placement,
    shape(
      [
        box([-31, -62], 6, 124, 3),
        box([31, -62], 6, 124, 3),
        box([0, -108], 62, 22),
        box([0, -54], 72, 8, 3),
      ],
      wood,
    ),
  );

const scribble = band(
  'M-28,6 C-20,-30 2,-14 -12,6 C-26,24 -22,-14 0,-12 C24,-10 4,26 -2,12 C-8,-6 22,-30 20,-6 C18,16 4,0 28,6',
  colours.ink,
  2.6,
);

function signs(): Drawing {
  const man = sideFigure(henri, {
    hips: [236, 286],
    facing: 'left',
    headView: 'front',
    scale: 1.95,
    face: 'drooping',
    farArm: { to: [68, 158], elbow: [154, 154], hand: 'edge' },
    nearArm: { to: [112, 250], elbow: [176, 204], angle: 130 },
  });
  const { head } = man.at;
  return [
    halo([210, 170]),
    man.all,
    arrow([50, 182], [70, 256], { bow: -8, width: 8 }),
    inset(
      { at: [92, 70], radius: 58, on: shift(head, 0, 8), zoom: 1.65, from: shift(head, -36, 0) },
      man.core,
    ),
    speechBubble({ at: [342, 68], radius: 44, from: [272, 104] }, scribble),
  ];
}

const blindEye: Drawing = [
  shape('M-34,0 Q0,-36 34,0 Q0,36 -34,0Z', white),
  fill(circle([0, 0], 15), colours.water),
  fill(circle([0, 0], 7), colours.ink),
  fill(box([28, 0], 56, 112), charcoal, 0.8),
];

function otherSigns(): Drawing {
  const pose: FrontPose = {
    hips: [166, 172],
    scale: 0.98,
    lean: -18,
    headTilt: -6,
    face: 'pain',
    leftLeg: { to: [168, 272], bend: 'left' },
    rightLeg: { to: [232, 266], bend: 'right' },
  };
  const { at } = frontFigure(henri, pose);
  const man = frontFigure(henri, {
    ...pose,
    leftArm: { to: [56, 112], bend: 'down', hand: 'flat', angle: -96 },
    rightArm: { to: shift(at.ear, 0, -6), bend: 'right', hand: 'flat' },
  });
  return [
    floorShadow([170, 282], 290, 22),
    shape(box([40, 152], 18, 264, 2), paleGrey),
    man.all,
    pain(at.head, 27, [-190, -155, -120, -85]),
    arrow([126, 164], [76, 212], { bow: -12 }),
    inset({ at: [314, 104], radius: 66, zoom: 1.4 }, blindEye),
  ];
}

function call(): Drawing {
  const man = frontFigure(henri, {
    ...sittingFront(henri, { at: [130, 280] }),
    lean: 5,
    face: 'drooping',
    leftArm: { to: [114, 208], bend: 'left' },
  });
  const helper = phoning(claire, {
    ...standing(claire, { at: [240, 280], facing: 'left' }),
    lean: 6,
  });
  return [
    camera({ on: [220, 164], zoom: 1.12 }, [
      floorShadow([184, 280], 230, 22),
      chairFromTheFront({ at: [130, 278] }),
      man.all,
      helper.all,
    ]),
    label([326, 92], '15', { size: 34 }),
    label([326, 164], '112', { size: 34 }),
  ];
}

function layDown(): Drawing {
  const man = lying(henri, [240, 260], { face: 'drooping', lean: -84, headTilt: 0 });
  const helper = sideFigure(claire, {
    ...sittingOnHeels(claire, { at: [44, 258] }),
    lean: 42,
    face: 'worried',
    nearArm: { to: shift(man.at.head, -4, 17), hand: 'edge', angle: 12 },
    farArm: { to: shift(man.at.head, 0, 6), hand: 'edge' },
  });
  return [
    camera({ on: [194, 184], zoom: 1.06 }, [
      floorShadow([194, 240], 380, 80),
      chair({ at: [306, 218], scale: 0.92, mirror: true }),
      helper.farArm,
      helper.core,
      man.all,
      helper.nearArm,
    ]),
    arrow([272, 92], [176, 160], { bow: -22, width: 9 }),
  ];
}

const time = (): Drawing => [
  halo(),
  wristwatch({ at: [76, 150], scale: 1.6 }),
  place({ at: [244, 146], rotate: -4 }, [
    shape(box([0, 0], 164, 212, 8), white),
    [-60, -30, 0, 30, 60].map((x) => band(`M${x},-114 v20`, charcoal, 5)),
    band('M-66,-10 H66 M-66,26 H66 M-66,62 H66', paleGrey, 3),
    text([0, -40], '14:05', 46, red),
  ]),
  place({ at: [306, 124], rotate: -24 }, [
    shape('M0,0 L16,-5 V5Z', grey),
    shape(box([52, 0], 72, 10, 3), blue),
  ]),
  forearm(claire, { from: [372, 320], to: [328, 116], hand: 'pinch', scale: 4 }),
];

function watch(): Drawing {
  const man = lying(henri, [200, 260], {
    face: 'drooping',
    farArm: { to: [190, 206], elbow: [168, 238], hand: 'grip' },
  });
  const helper = sideFigure(claire, {
    ...sittingOnHeels(claire, { at: [256, 240], facing: 'left' }),
    lean: 28,
    headTilt: 4,
    nearArm: { to: man.far.hand, hand: 'grip' },
    farArm: { to: [222, 216], hand: 'edge' },
  });
  return camera({ on: [204, 184], zoom: 1.42 }, [
    floorShadow([204, 250], 280, 46),
    helper.farArm,
    helper.core,
    man.farArm,
    man.core,
    blanket(man),
    helper.nearArm,
    dashed(`M${shift(helper.at.eye, -10, 8)} L${shift(man.at.breastbone, -4, -8)}`, red, 2),
    [-5, 3].map((x) => line(`M${shift(man.at.mouth, x, -9)} q-4,-6 0,-12 t0,-12`, blue, 2)),
  ]);
}

const meal: Drawing = [
  shape(circle([0, 0], 28), white),
  line(circle([0, 0], 21), grey),
  shape(ellipse([5, -7], 11, 7), '#C8694A'),
  shape([circle([-10, 6], 5), circle([-3, 11], 5)], colours.green),
  band('M-39,24 V-24 M-44,-24 v12 q5,8 10,0 v-12', colours.slate, 2.6),
  shape('M37,24 V-24 Q46,-14 43,4 H39 V24Z', grey),
];

function avoid(): Drawing {
  const items: [Point, Drawing][] = [
    [[122, 79], glass({ at: [0, 0], scale: 2.4 })],
    [[278, 79], meal],
    [[122, 221], pills({ at: [0, 0], rotate: -50, scale: 2.1 })],
    [[278, 221], car({ at: [0, 22], scale: 0.72 }, blue)],
  ];
  return items.map(([at, item]) => [inset({ at, radius: 63 }, item), forbidden(at, 63)]);
}

export const scenes: Scenes = {
  'stroke-signs': signs,
  'stroke-other-signs': otherSigns,
  'stroke-call': call,
  'stroke-lay-down': layDown,
  'stroke-time': time,
  'stroke-watch': watch,
  'stroke-avoid': avoid,
};
