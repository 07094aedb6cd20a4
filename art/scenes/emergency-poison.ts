import {
  ambulance,
  arrow,
  box,
  casualty,
  colours,
  drop,
  fill,
  floorShadow,
  forbidden,
  forearm,
  glass,
  inset,
  line,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import { medicineBox, productBottle } from './parts/packaging';

const milkCarton: Drawing = [
  shape('M-11,22 V-12 L-7,-20 V-24 H7 V-20 L11,-12 V22Z', colours.white),
  line('M-11,-12 H11 M-7,-20 H7'),
  fill(box([0, 8], 22, 22), colours.blue),
  drop({ at: [0, 9] }, colours.white),
];

/** A drawing made around [0, 0], in a struck-through disc. */
const banned = (at: Point, radius: number, drawing: Drawing): Drawing => [
  inset({ at, radius }, drawing),
  forbidden(at, radius),
];

function avoid(): Drawing {
  const child = sideFigure(casualty('emma'), {
    hips: [-72, 134],
    facing: 'right',
    lean: 20,
    headTilt: -20,
    scale: 2.6,
    face: 'crying',
  });
  const { mouth } = child.at;
  return [
    banned([128, 150], 112, [
      child.all,
      forearm(rescuer('awa'), {
        from: shift(mouth, 150, 20),
        to: shift(mouth, -6, 1),
        hand: 'twoFingers',
        flip: true,
        scale: 2.4,
      }),
    ]),
    banned([320, 80], 63, glass({ at: [0, 0], scale: 2.4 })),
    banned([320, 220], 63, place({ at: [0, 0], scale: 2 }, milkCarton)),
  ];
}

function packaging(): Drawing {
  const awa = rescuer('awa');
  return [
    productBottle({ at: [128, 176], scale: 1.45 }),
    forearm(awa, { from: [-40, 170], to: [86, 134], hand: 'grip', scale: 2.6 }),
    medicineBox({ at: [136, 240], scale: 1.6 }),
    forearm(awa, { from: [-40, 276], to: [80, 246], hand: 'grip', scale: 2.6 }),
    arrow([180, 160], [228, 160], { width: 9 }),
    floorShadow([312, 200], 160, 14),
    ambulance({ at: [312, 200] }),
  ];
}

export const scenes: Scenes = {
  'emergency-poison-avoid': avoid,
  'emergency-poison-packaging': packaging,
};
