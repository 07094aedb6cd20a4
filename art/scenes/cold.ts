import {
  arrow,
  band,
  blanket,
  box,
  camera,
  casualty,
  circle,
  clip,
  colours,
  contour,
  fill,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  inset,
  kneeling,
  label,
  line,
  lying,
  mix,
  phoning,
  place,
  rescuer,
  shade,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  sound,
  text,
  type Drawing,
  type Placement,
  type Point,
  type Scenes,
} from '../kit';
import { woollyHat, wrappedBottle } from './parts/bodyTemperature';
import { drips } from './parts/waterside';
import { snowflake, snowShelter } from './parts/weather';

const FROSTBITE = '#A9B8DD';
const lina = rescuer('lina', { sleeves: 'long' });
const karim = casualty('karim');

/** Hangs from its collar at `at`. */
function wetJacket(placement: Placement): Drawing {
  const cloth = shade(colours.yellow, 0.22);
  return place(placement, [
    shape('M-8,0 H8 L22,6 L32,54 L22,56 L18,28 V62 H-18 V28 L-22,56 L-32,54 L-22,6Z', cloth),
    line('M-8,0 L0,10 L8,0 M0,10 V62 M-13,44 h8 M5,44 h8'),
    drips(
      [
        [-26, 68],
        [-8, 78],
        [10, 72],
        [27, 68],
        [-9, 28],
        [9, 32],
      ],
      0.6,
    ),
  ]);
}

function shelter(): Drawing {
  const man = sideFigure(
    { ...karim, bareChest: true },
    {
      ...sittingOnFloor(karim, { at: [96, 264] }),
      lean: 8,
      face: 'pain',
      nearArm: { to: [128, 192], elbow: [114, 218], hand: 'fist' },
      farArm: { to: [150, 204] },
    },
  );
  const helper = sideFigure(lina, {
    ...kneeling(lina, { at: [240, 252], facing: 'left' }),
    lean: 4,
    face: 'worried',
    nearArm: { to: [186, 128], hand: 'grip' },
    farArm: { to: [170, 126], hand: 'grip' },
  });
  const { on } = man;
  const towel = contour(
    [on(9, 1.14), on(-10, 1.22), on(-20, 0.95), on(-21, 0.2)],
    [on(4, 0.2), on(12, 0.6), on(18, 0.9)],
  );
  return [
    snowShelter(),
    camera({ on: [216, 156], zoom: 1.18 }, [
      helper.farArm,
      helper.core,
      wetJacket({ at: [178, 126], scale: 0.9 }),
      helper.nearArm,
      man.all,
      shape(towel, colours.white),
      band(`M${on(-19, 0.32)} L${on(4, 0.32)}`, colours.teal, 3),
      sound(on(-20, 0.8), 180, 0.8),
      sound(shift(man.at.head, -17, 0), 180, 0.8),
    ]),
    arrow([100, 94], [172, 78], { bow: 10 }),
  ];
}

const glint = (at: Point): Drawing =>
  line(`M${at} l6,-7 l3,6 l7,-7`, mix(colours.foil, colours.white, 0.75), 2);

function wrap(): Drawing {
  const man = lying(karim, [200, 256], { face: 'worried' });
  const helper = phoning(lina, {
    ...sittingOnHeels(lina, { at: [220, 240], facing: 'left' }),
    lean: 24,
    farArm: { to: [164, 218], hand: 'flat' },
  });
  return [
    camera({ on: [196, 182], zoom: 1.34 }, [
      floorShadow([196, 256], 300, 50),
      helper.all,
      shape(box([196, 262], 278, 12, 6), colours.green),
      man.core,
      shape(box(man.on(0, 0.96), 34, 37, 10), colours.foil),
      blanket(man, colours.foil),
      [156, 204, 256, 296].map((x) => glint([x, 248])),
      woollyHat(man),
    ]),
    label([320, 70], '15', { size: 36 }),
  ];
}

function warmBottles(): Drawing {
  const man = frontFigure(
    { ...karim, sleeves: 'long', gloves: colours.teal },
    {
      hips: [0, 0],
      face: 'closed',
      leftArm: { to: [-54, 6], elbow: [-48, -38] },
      rightArm: { to: [54, 6], elbow: [48, -38] },
    },
  );
  return camera({ on: [0, -56], zoom: 1.56 }, [
    shape(box([0, 0], 176, 294, 10), colours.green),
    shape('M-40,-112 H40 L104,-84 L80,60 H-80 L-104,-84Z', colours.paleGrey),
    man.all,
    woollyHat(man),
    [false, true].map((mirror) =>
      place({ at: [0, 0], mirror }, [
        shape('M104,-84 Q70,-60 62,-14 Q40,20 -40,30 V60 H84Z', colours.foil),
        line('M54,-68 q-4,-5 0,-10 t0,-10 M62,-64 q-4,-5 0,-10 t0,-10', colours.orange, 2),
        glint([70, -24]),
        glint([44, 26]),
        wrappedBottle({ at: [24, -92], rotate: 70, scale: 0.8 }),
        wrappedBottle({ at: [29, -47], rotate: 160, scale: 0.85 }),
      ]),
    ),
    wrappedBottle({ at: [0, 2], rotate: 90 }),
  ]);
}

const spirits: Drawing = [
  shape('M-18,-46 H-8 V-24 Q3,-18 3,-8 V42 H-29 V-8 Q-29,-18 -18,-24Z', '#2F6B45'),
  shape(box([-13, -43], 11, 10), '#7F1D3A'),
  fill(box([-13, 16], 32, 26), colours.white),
  text([-13, 16], '40%', 13),
  line('M25,14 V40 M15,41 H35', colours.ink, 2.4),
  shape('M13,-16 H37 C42,22 8,22 13,-16Z', colours.white),
  fill('M13.5,-4 H36.5 C34,17 16,17 13.5,-4Z', '#B45309'),
];

function rubbingWithSnow(): Drawing {
  const hand = { from: [-50, 150], to: [-16, 14], hand: 'open', scale: 5 } as const;
  return [
    forearm(karim, hand),
    clip(circle([0, -76], 56), forearm({ ...karim, skin: FROSTBITE }, hand)),
    shape([circle([34, -34], 17), circle([40, -12], 17), circle([52, -34], 18)], colours.white),
    forearm(lina, { from: [170, 40], to: [62, -16], hand: 'grip', flip: true, scale: 4 }),
    snowflake([62, 40]),
    snowflake([26, 74]),
    arrow([4, -88], [62, -68], { bothWays: true, width: 5 }),
  ];
}

const avoid = (): Drawing => [
  inset({ at: [128, 150], radius: 112 }, rubbingWithSnow()),
  forbidden([128, 150], 112),
  inset({ at: [322, 150], radius: 63 }, spirits),
  forbidden([322, 150], 63),
];

export const scenes: Scenes = {
  'heat-cold-shelter': shelter,
  'heat-cold-wrap': wrap,
  'heat-cold-warm-bottles': warmBottles,
  'heat-cold-avoid': avoid,
};
