import {
  arrow,
  camera,
  casualty,
  colours,
  dashed,
  floorShadow,
  forbidden,
  forearm,
  halo,
  inset,
  kneeling,
  label,
  panels,
  phoning,
  place,
  rescuer,
  shift,
  sideFigure,
  sittingOnChair,
  sound,
  standing,
  stopwatch,
  walking,
  type Drawing,
  type Scenes,
  type SideFigure,
  type SidePose,
} from '../kit';
import {
  bench,
  inhaler,
  lungs,
  paperBag,
  pressedInhaler,
  smoke,
  spacer,
  wheeze,
} from './parts/asthmaProps';

const lina = casualty('lina');
const omar = rescuer('omar');
const seat = bench({ at: [0, 0] });

const seated = (pose: Partial<SidePose> = {}): SideFigure =>
  sideFigure(lina, {
    ...sittingOnChair(lina, { at: [0, 0] }),
    lean: 5,
    face: 'distress',
    nearArm: { to: [38, -72], hand: 'edge', angle: 8 },
    farArm: { to: [44, -72], hand: 'edge', angle: 8 },
    ...pose,
  });

function holdingInhaler(): SideFigure {
  const woman = seated({ face: 'worried', nearArm: { to: [44, -94], hand: 'grip', angle: -8 } });
  const held = inhaler({ at: shift(woman.near.hand, 17, 9), scale: 0.6, mirror: true });
  return { ...woman, all: [seat, woman.farArm, woman.core, held, woman.nearArm] };
}

function signs(): Drawing {
  const pose: SidePose = {
    ...standing(lina, { at: [0, 113] }),
    lean: 24,
    headTilt: -18,
    face: 'distress',
  };
  const { on } = sideFigure(lina, pose);
  const woman = sideFigure(lina, {
    ...pose,
    nearArm: { to: on(12, 0.8), elbow: [6, -28], hand: 'flat', angle: -42 },
  });
  return [
    halo([200, 160], 140),
    camera({ on: [36, -54], zoom: 2.2 }, [
      woman.core,
      woman.nearArm,
      wheeze({ at: woman.at.mouth, rotate: 8, scale: 1.2 }),
    ]),
  ];
}

function sit(): Drawing {
  const leaving = sideFigure(lina, { ...walking(lina, { at: [28, 0] }), face: 'distress' });
  const woman = seated();
  const helper = sideFigure(omar, {
    ...standing(omar, { at: [-66, 0] }),
    lean: 20,
    headTilt: 6,
    face: 'speaking',
    nearArm: { to: shift(woman.near.shoulder, -6, 0), hand: 'grip', angle: 16 },
  });
  return panels(
    camera({ on: [-8, -108], zoom: 0.92, at: [0, 0] }, [
      smoke({ at: [-66, 0] }),
      leaving.all,
      arrow([-10, 22], [80, 22], { width: 8 }),
    ]),
    camera({ on: [0, -108], zoom: 0.92, at: [0, 0] }, [
      floorShadow([0, 0], 190, 18),
      helper.core,
      seat,
      woman.all,
      helper.nearArm,
    ]),
  );
}

const shake = (): Drawing => [
  halo([150, 150], 128),
  inhaler({ at: [224, 206], scale: 3.7, mirror: true }),
  forearm(omar, { from: [-40, 196], to: [146, 146], hand: 'grip', scale: 4.4, angle: -4 }),
  arrow([250, 50], [250, 160], { bothWays: true, width: 9 }),
  spacer({ at: [312, 210], scale: 1.9, mirror: true }),
  arrow([320, 260], [236, 260], { width: 7 }),
];

function inhale(): Drawing {
  const { at } = seated({ lean: 0 });
  const woman = seated({
    lean: 0,
    face: 'gasping',
    nearArm: { to: shift(at.mouth, 25, 12), elbow: [34, -110], hand: 'hidden' },
  });
  return [
    halo([150, 160], 134),
    camera({ on: [0, -142], zoom: 2.65, at: [128, 158] }, [
      woman.core,
      woman.nearArm,
      pressedInhaler(lina, at.mouth),
      lungs({ at: woman.on(0, 0.62), scale: 0.6 }),
      arrow(shift(at.mouth, -5, 1), woman.on(0, 0.78), {
        bow: -5,
        width: 2.2,
        colour: colours.blue,
      }),
      arrow(shift(at.mouth, 9, -38), shift(at.mouth, 9, -24), { width: 2.6 }),
    ]),
    stopwatch({ at: [336, 124], scale: 1.4 }),
    label([336, 190], '10 s', { size: 24 }),
  ];
}

function call(): Drawing {
  const helper = phoning(omar, standing(omar, { at: [122, 0], facing: 'left' }));
  return [
    camera({ on: [56, -149], zoom: 1.32 }, [holdingInhaler().all, helper.all]),
    label([170, 48], '15', { size: 32 }),
  ];
}

function watch(): Drawing {
  const woman = seated({ face: 'worried' });
  const helper = sideFigure(omar, {
    ...kneeling(omar, { at: [122, 0], facing: 'left' }),
    lean: 10,
    headTilt: 6,
    nearArm: { to: [108, -50] },
  });
  return camera({ on: [82, -94], zoom: 1.38 }, [
    floorShadow([82, 0], 256, 16),
    seat,
    woman.all,
    helper.core,
    helper.nearArm,
    sound(shift(woman.at.mouth, 3, 0), 0, 0.8, colours.blue),
    dashed(`M${shift(helper.at.eye, -12, 4)} L${shift(woman.at.breastbone, 20, -12)}`),
    arrow(shift(woman.at.breastbone, 9, -22), shift(woman.at.breastbone, 9, 8), {
      bothWays: true,
      width: 3.5,
    }),
  ]);
}

function avoid(): Drawing {
  const woman = seated({
    lean: -58,
    headTilt: 14,
    nearArm: { to: [-20, -56] },
    farArm: { to: [-10, -74] },
  });
  const helper = sideFigure(omar, {
    ...standing(omar, { at: [44, -4], facing: 'left' }),
    lean: 52,
    headTilt: -14,
    nearArm: { to: woman.on(-2, 0.98), hand: 'grip' },
  });
  const pushing = place({ at: [0, 0], mirror: true }, [
    helper.core,
    bench({ at: [0, 0] }, 124),
    woman.all,
    helper.nearArm,
    arrow([-92, -88], [-96, -56], { width: 5.5 }),
  ]);
  return [
    inset({ at: [148, 150], radius: 130, on: [4, -106], zoom: 1.02 }, pushing),
    forbidden([148, 150], 130),
    paperBag({ at: [336, 222], scale: 1.15 }),
    forbidden([336, 222], 48),
  ];
}

export const scenes: Scenes = {
  'asthma-signs': signs,
  'asthma-sit': sit,
  'asthma-shake': shake,
  'asthma-inhale': inhale,
  'asthma-call': call,
  'asthma-watch': watch,
  'asthma-avoid': avoid,
};
