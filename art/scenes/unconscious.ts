import {
  arrow,
  band,
  camera,
  casualty,
  colours,
  dashed,
  floorShadow,
  forearm,
  glass,
  inset,
  label,
  lying,
  place,
  rescuer,
  shift,
  sideFigure,
  sound,
  stopwatch,
  type Drawing,
  type Scenes,
} from '../kit';
import { airwayCloseUp, checkingBreathing } from './parts/airway';
import { holdingChinUp, onLoudspeaker, watching } from './parts/attending';
import { struckCloseUp, wholeScene } from './parts/frames';
import { recoveryPosition } from './parts/recoveryPosition';
import { stepladder } from './parts/stepladder';

const lina = casualty('lina', { hair: 'bob' });
const omar = rescuer('omar');

function response(): Drawing {
  const woman = lying(lina, [200, 260], { nearArm: { elbow: [168, 238], to: [186, 200] } });
  const helper = sideFigure(omar, {
    ...watching(omar, [268, 248]),
    lean: 34,
    headTilt: -6,
    face: 'speaking',
    nearArm: { to: shift(woman.near.hand, 3, 4), hand: 'grip', angle: 175, bend: 'right' },
  });
  const hands = woman.near.hand;
  const squeeze = [
    woman.nearArm,
    helper.nearArm,
    arrow(shift(hands, -2, -26), shift(hands, -1, -11), { width: 2.6 }),
    arrow(shift(hands, 8, 28), shift(hands, 5, 13), { width: 2.6 }),
  ];
  return [
    wholeScene([
      helper.farArm,
      helper.core,
      woman.all,
      helper.nearArm,
      sound(shift(helper.at.mouth, -6, 3), 155, 1.3),
    ]),
    inset({ at: [84, 82], radius: 66, on: hands, zoom: 2.2 }, squeeze),
  ];
}

const breathing = (): Drawing => [
  airwayCloseUp(checkingBreathing(omar, lina), floorShadow([190, 258], 310, 26)),
  stopwatch({ at: [340, 56], scale: 1.15 }),
  label([340, 110], '≤ 10 s', { size: 20 }),
];

const onBack = (): Drawing =>
  camera({ on: [164, 196], zoom: 1.7 }, [
    floorShadow([206, 230], 330, 96),
    stepladder({ at: [233, 204], rotate: 97, scale: 0.6 }),
    holdingChinUp(omar, casualty('marc'), [200, 260]),
  ]);

function call(): Drawing {
  const woman = recoveryPosition(lina, [200, 250]);
  const helper = onLoudspeaker(omar, {
    ...watching(omar, [244, 230]),
    lean: 26,
    headTilt: 10,
    nearArm: { to: [226, 190] },
  });
  return [
    camera({ on: [197, 186], zoom: 1.28 }, [
      woman.floor,
      helper.all,
      woman.all,
      dashed(`M${shift(helper.at.eye, -7, 9)} L${woman.on(22, 0.6)}`),
    ]),
    label([48, 36], '15', { size: 20 }),
    label([48, 78], '18', { size: 20 }),
    label([48, 120], '112', { size: 20 }),
  ];
}

function avoid(): Drawing {
  const woman = lying(lina, [200, 260], { face: 'gasping' });
  const cup = shift(woman.at.mouth, 17, -21);
  return struckCloseUp(
    place(
      { at: [246, 146], mirror: true },
      camera({ on: woman.at.mouth, at: [0, 0], zoom: 2.3 }, [
        floorShadow([190, 260], 310, 26),
        woman.all,
        band(`M${shift(cup, -11, 2)} q-6,2 -6,20`, colours.water, 3.4),
        glass({ at: cup, rotate: -62, scale: 0.75 }),
        forearm(omar, {
          from: shift(cup, 42, -44),
          to: shift(cup, 12, -3),
          hand: 'grip',
          angle: 115,
        }),
      ]),
    ),
  );
}

export const scenes: Scenes = {
  'unconscious-response': response,
  'unconscious-breathing': breathing,
  'unconscious-on-back': onBack,
  'unconscious-call': call,
  'unconscious-avoid': avoid,
};
