import {
  arrow,
  box,
  camera,
  casualty,
  colours,
  floorShadow,
  inset,
  phone,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnChair,
  sittingOnHeels,
  type Drawing,
  type Scenes,
} from '../kit';
import { graze, redness, toothMarks } from './parts/injuries';
import { GLOVES, holdingArmOut, reachingIn } from './parts/limbCare';
import { stream, waterBottle } from './parts/rinsing';
import { bitingTick, dog, plaster, soap, tickRemover } from './parts/woundProps';

function bite(): Drawing {
  return [
    camera({ on: [14, -39], zoom: 2.45 }, [
      holdingArmOut(casualty('marc')).all,
      stream([0, -25], [0, 0]),
      toothMarks({ at: [0, 0], scale: 1.15 }),
      waterBottle({ at: [0, -25], rotate: -28 }),
      reachingIn(rescuer('karim', { gloves: GLOVES }), [90, -104], {
        to: [25, -40],
        hand: 'grip',
        angle: 120,
        flip: true,
      }),
    ]),
    floorShadow([340, 286], 104, 10),
    dog({ at: [340, 286], scale: 1 }),
    phone({ at: [336, 146], scale: 1.55, number: '15', speaker: true }),
  ];
}

function rinse(): Drawing {
  const emma = casualty('emma', { shorts: true });
  const child = sideFigure(emma, {
    ...sittingOnChair(emma, { at: [0, 0] }),
    face: 'worried',
    headTilt: 14,
    nearLeg: { to: [44, -7] },
    farLeg: { to: [28, -7] },
    nearArm: { to: [-10, -36] },
  });
  const knee = shift(child.near.knee, 0, 1);
  const mouth = shift(knee, 0, -26);
  const karim = rescuer('karim');
  const helper = sideFigure(karim, {
    ...sittingOnHeels(karim, { at: [130, 0], facing: 'left' }),
    lean: 14,
    headTilt: 10,
    nearArm: { to: shift(mouth, 19, -10), hand: 'grip' },
    farArm: { to: [92, -32], hand: 'edge' },
  });
  return [
    camera({ on: [66, -76], zoom: 1.72 }, [
      floorShadow([66, 0], 210, 14),
      shape(
        [box([-2, -30], 44, 5, 2), box([-18, -15], 5, 30, 1), box([14, -15], 5, 30, 1)],
        colours.wood,
      ),
      child.all,
      stream(mouth, knee),
      graze({ at: knee, scale: 1.1 }),
      helper.farArm,
      helper.core,
      waterBottle({ at: mouth, rotate: -28, scale: 0.8 }),
      helper.nearArm,
    ]),
    soap({ at: [356, 60] }),
    plaster({ at: [356, 118], rotate: -30 }),
  ];
}

function removeTick(): Drawing {
  const man = holdingArmOut(casualty('marc'), { face: 'worried', headTilt: 14 });
  const onSkin = { at: [0, -4.4], scale: 0.55 } as const;
  const hook = tickRemover(onSkin);
  const removal = [
    man.all,
    redness({ at: [0, -3.4], scale: 0.3 }),
    hook.behind,
    bitingTick(onSkin),
    hook.inFront,
    reachingIn(rescuer('karim'), [80, -28], { to: [5.4, -21], hand: 'pinch', flip: true }),
  ];
  return [
    camera({ on: [36, -50], zoom: 1.9 }, [
      man.all,
      redness({ at: [0, 0], scale: 0.5 }),
      bitingTick({ at: [0, 1], scale: 0.4 }),
    ]),
    inset({ at: [276, 122], radius: 110, on: [7, -13], zoom: 6.2, from: [136, 238] }, removal),
    arrow([340, 164], [290, 164], { width: 7 }),
  ];
}

export const scenes: Scenes = {
  'wounds-bite': bite,
  'wounds-rinse': rinse,
  'wounds-tick': removeTick,
};
