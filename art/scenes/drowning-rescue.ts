import {
  arrow,
  between,
  capsule,
  colours,
  dashed,
  label,
  phoning,
  shape,
  sideFigure,
  sittingOnHeels,
  standing,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import { bank, drowningCast, lifebuoy, openWater } from './parts/waterside';

const { helper, man } = drowningCast;

function call(): Drawing {
  const caller = phoning(helper, {
    ...standing(helper, { at: [70, 214], scale: 0.84 }),
    farArm: { to: [146, 108], hand: 'point' },
  });
  const swimmer = sideFigure(man, {
    hips: [310, 318],
    facing: 'left',
    scale: 0.9,
    headTilt: -42,
    face: 'distress',
    nearArm: { to: [262, 244], hand: 'open' },
    farArm: { to: [268, 220], hand: 'open' },
  });
  return [
    swimmer.all,
    openWater(),
    bank(140),
    caller.all,
    dashed('M156,114 L296,202'),
    label([256, 48], '18', { size: 28 }),
    label([340, 48], '112', { size: 28 }),
  ];
}

function reachOut(): Drawing {
  const onPole = (share: number): Point => between([84, 144], [306, 210], share);
  const holder = sideFigure(helper, {
    ...sittingOnHeels(helper, { at: [56, 214], scale: 1.12 }),
    lean: 14,
    face: 'speaking',
    nearArm: { to: onPole(0.14), hand: 'fist' },
    farArm: { to: onPole(0.28), hand: 'fist' },
  });
  const swimmer = sideFigure(man, {
    hips: [366, 298],
    facing: 'left',
    lean: 18,
    scale: 1.05,
    headTilt: -28,
    face: 'distress',
    nearArm: { to: onPole(0.93), hand: 'fist' },
    farArm: { to: onPole(0.8), hand: 'fist' },
  });
  return [
    swimmer.farArm,
    swimmer.core,
    holder.farArm,
    shape(capsule(onPole(0), 2.6, onPole(1), 2.6), colours.wood),
    swimmer.nearArm,
    openWater(),
    bank(150),
    holder.core,
    holder.nearArm,
    lifebuoy({ at: [266, 92], rotate: 20, scale: 1.25 }),
    arrow([140, 72], [226, 70], { bow: 14, width: 5 }),
  ];
}

export const scenes: Scenes = {
  'drowning-call': call,
  'drowning-reach': reachOut,
};
