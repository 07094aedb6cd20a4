import {
  ambulance,
  arrow,
  box,
  casualty,
  colours,
  drop,
  fill,
  forbidden,
  forearm,
  glass,
  halo,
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

const packaging = (): Drawing => [
  halo(),
  productBottle({ at: [68, 240], scale: 1.5 }),
  medicineBox({ at: [156, 216], scale: 1.1 }),
  arrow([130, 140], [270, 140], { bow: 30, width: 8 }),
  ambulance({ at: [306, 244], scale: 1.05 }),
];

export const scenes: Scenes = {
  'emergency-poison-avoid': avoid,
  'emergency-poison-packaging': packaging,
};
