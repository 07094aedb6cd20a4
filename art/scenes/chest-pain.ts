import {
  arrow,
  band,
  box,
  bystander,
  camera,
  casualty,
  CENTRE,
  circle,
  clip,
  colours,
  defibrillator,
  drop,
  fill,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  halo,
  kneeling,
  label,
  motion,
  pain,
  phoning,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  sound,
  walking,
  type Drawing,
  type Scenes,
  type SideFigure,
  type SidePose,
} from '../kit';
import { bag } from './parts/bag';
import { medicineBox } from './parts/packaging';

const lina = rescuer('lina');
const odette = casualty('odette');

const room: Drawing = [
  floorShadow([190, 256], 250, 30),
  shape(box([75, 172], 14, 176, 2), colours.paleGrey),
];

/** On the floor with her back to the wall and a hand on her chest. */
function resting(changes: Partial<SidePose> = {}): SideFigure {
  const pose: SidePose = { ...sittingOnFloor(odette, { at: [112, 262] }), lean: -12, headTilt: 10 };
  const { breastbone } = sideFigure(odette, pose).at;
  return sideFigure(odette, {
    ...pose,
    face: 'pain',
    farLeg: { to: [216, 251] },
    nearArm: { to: shift(breastbone, -4, 2), elbow: [96, 222], hand: 'fist' },
    farArm: { to: [142, 238], hand: 'edge' },
    ...changes,
  });
}

const ache = ({ at }: SideFigure): Drawing => pain(at.breastbone, 17, [-40, 0, 40]);

function signs(): Drawing {
  const pose = { hips: [200, 320], scale: 2.35 } as const;
  const { on, at } = frontFigure(odette, pose);
  const woman = frontFigure(odette, {
    ...pose,
    face: 'pain',
    leftArm: { to: at.breastbone, elbow: on(-32, 0.44), hand: 'fist' },
  });
  return [
    halo([200, 160]),
    woman.core,
    woman.rightArm,
    fill(circle(at.breastbone, 42), colours.red, 0.3),
    fill(circle(at.breastbone, 30), colours.red, 0.6),
    woman.leftArm,
    arrow(on(0, 0.98), on(0, 1.25), { width: 5 }),
    arrow(on(13, 0.92), on(26, 0.66), { width: 5, bow: 12 }),
    arrow(on(-13, 0.92), on(-28, 0.68), { width: 5, bow: -12 }),
    [shift(at.head, -54, -14), shift(at.head, 52, -22), shift(at.head, 58, 8)].map((bead) =>
      drop({ at: bead, scale: 1.2 }, colours.water),
    ),
  ];
}

function rest(): Drawing {
  const woman = resting({
    farArm: { to: [160, 206], hand: 'grip' },
    nearLeg: { to: [204, 254], angle: -20 },
    farLeg: { to: [210, 252], angle: -20 },
  });
  const helper = sideFigure(lina, {
    ...kneeling(lina, { at: [208, 248], facing: 'left' }),
    lean: 40,
    headTilt: -6,
    nearArm: { to: shift(woman.near.shoulder, 6, 0), hand: 'grip' },
    farArm: { to: woman.far.hand, hand: 'grip' },
  });
  return [
    camera({ on: [186, 176], zoom: 1.42 }, [
      room,
      helper.farArm,
      helper.core,
      woman.all,
      helper.nearArm,
    ]),
    arrow([84, 16], [84, 68], { width: 8 }),
  ];
}

function call(): Drawing {
  const woman = resting();
  const helper = phoning(lina, {
    ...sittingOnHeels(lina, { at: [226, 246], facing: 'left' }),
    lean: 8,
    farArm: { to: [190, 214], hand: 'edge' },
  });
  return [
    camera({ on: [196, 176], zoom: 1.42 }, [room, helper.all, woman.all, ache(woman)]),
    label([336, 60], '15', { size: 28 }),
    label([336, 118], '112', { size: 28 }),
  ];
}

const prescription: Drawing = [
  shape(box([0, 0], 24, 32, 1.5), colours.white),
  band('M-8,-10 H2', colours.blue, 2.4),
  band('M-8,-4 H8 M-8,1 H8 M-8,6 H3', colours.grey, 1.3),
];

function medicine(): Drawing {
  const woman = resting({ face: 'worried', farArm: { to: [160, 194], hand: 'relaxed' } });
  const helper = sideFigure(lina, {
    ...sittingOnHeels(lina, { at: [250, 246], facing: 'left' }),
    lean: 16,
    nearArm: { to: [186, 182], hand: 'pinch' },
    farArm: { to: [186, 142], hand: 'pinch' },
  });
  return camera({ on: [198, 176], zoom: 1.42 }, [
    room,
    place({ at: shift(helper.far.hand, -7, -11), rotate: -8 }, prescription),
    medicineBox({ at: shift(helper.near.hand, -12, -4), scale: 0.5 }),
    helper.all,
    woman.all,
    bag({ at: [306, 262], scale: 0.7 }),
  ]);
}

/** Kneeling at the casualty's far side, a hand on her shoulder. */
function comforting(woman: SideFigure): { helper: SideFigure; both: Drawing } {
  const helper = sideFigure(lina, {
    ...sittingOnHeels(lina, { at: [196, 246], facing: 'left' }),
    lean: 20,
    face: 'speaking',
    nearArm: { to: shift(woman.near.shoulder, 5, 1), hand: 'grip' },
    farArm: { to: [162, 216], hand: 'edge' },
  });
  return { helper, both: [helper.farArm, helper.core, woman.all, helper.nearArm] };
}

function fetchDefibrillator(): Drawing {
  const marc = bystander('marc');
  const runner = sideFigure(marc, {
    ...walking(marc, { at: [334, 262], facing: 'left' }),
    lean: 14,
    nearArm: { to: [272, 132], hand: 'fist' },
    farArm: { to: [362, 140] },
  });
  return camera({ on: [232, 148], zoom: 1.08 }, [
    floorShadow([290, 256], 230, 30),
    room,
    comforting(resting()).both,
    runner.farArm,
    runner.core,
    defibrillator({ at: shift(runner.near.hand, -4, 36), scale: 0.85 }),
    runner.nearArm,
    motion([368, 76], 180),
  ]);
}

function watch(): Drawing {
  const { helper, both } = comforting(resting({ face: 'worried' }));
  return camera({ on: [186, 176], zoom: 1.5 }, [
    room,
    both,
    sound(shift(helper.at.mouth, -3, 1), 170, 0.8),
    defibrillator({ at: [274, 240], scale: 0.7 }),
  ]);
}

function avoid(): Drawing {
  const woman = resting();
  return [
    halo(),
    clip(circle(CENTRE, 132), [
      camera({ on: woman.at.breastbone, zoom: 1.7, at: [160, 226] }, [woman.all, ache(woman)]),
      shape(circle([236, 116], 17), colours.white),
      band('M236,103 V129', colours.grey, 2),
      forearm(lina, { from: [380, 150], to: [250, 116], hand: 'pinch', flip: true, scale: 2.4 }),
    ]),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'chest-pain-signs': signs,
  'chest-pain-rest': rest,
  'chest-pain-call': call,
  'chest-pain-medicine': medicine,
  'chest-pain-defibrillator': fetchDefibrillator,
  'chest-pain-watch': watch,
  'chest-pain-avoid': avoid,
};
