import {
  arrow,
  box,
  camera,
  casualty,
  circle,
  colours,
  drop,
  fill,
  floorShadow,
  forbidden,
  frontFigure,
  halo,
  inset,
  label,
  line,
  lying,
  phoning,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  type Drawing,
  type Scenes,
  type SideFigure,
} from '../kit';
import { bloodStain, foldedCloth, gash, trickle, woundThroughClothes } from './parts/injuries';
import { along, GLOVES, reachingIn } from './parts/limbCare';
import { nail } from './parts/woundProps';

const lina = casualty('lina');
const karim = rescuer('karim', { gloves: GLOVES });

/** Seated on the floor with a bare leg stretched out. */
function showingLeg(): SideFigure {
  const person = { ...lina, shorts: true };
  return sideFigure(person, {
    ...sittingOnFloor(person, { at: [0, 0] }),
    lean: -30,
    nearLeg: { to: [102, -8], angle: -58 },
    farLeg: { to: [102, -8], foot: 'hidden' },
  });
}

function bellyWound(): Drawing {
  const woman = lying(lina, [0, 0], {
    face: 'worried',
    nearArm: { elbow: [-30, 1], to: [12, 8], hand: 'edge' },
    farArm: { elbow: [-40, -14], to: [-10, -14], hand: 'hidden' },
    nearLeg: { to: [62, -8], bend: 'up', angle: 0 },
    farLeg: { to: [72, -8], bend: 'up', angle: 0 },
  });
  return [woman.all, woundThroughClothes(lina.skin, { at: woman.on(4, 0.4) })];
}

function serious(): Drawing {
  const man = frontFigure(casualty('marc'), { hips: [200, 286], scale: 2.1, face: 'worried' });
  const [chest, belly] = [man.on(-6, 0.8), man.on(3, 0.35)];
  return [
    halo([200, 156], 138),
    man.all,
    [chest, belly].map((at) =>
      woundThroughClothes(man.person.skin, { at, scale: 1.9, rotate: -20 }),
    ),
    gash({ at: shift(man.at.eye, 3, 8), rotate: -20 }),
    [circle(man.at.eye, 17), circle(chest, 28), circle(belly, 28)].map((ring) => [
      line(ring, colours.white, 7),
      line(ring, colours.red, 4.4),
    ]),
  ];
}

function press(): Drawing {
  const woman = showingLeg();
  const calf = along(woman.near.knee, woman.near.ankle, 0.42);
  return [
    camera({ on: [68, -30], zoom: 3.3 }, [
      floorShadow([60, 0], 150, 12),
      woman.core,
      trickle({ at: shift(calf.at, -3, 5) }),
      drop({ at: shift(calf.at, -4, 18.6), scale: 0.3 }),
      foldedCloth({ ...calf, scale: 1.2 }),
      bloodStain({ ...calf, at: shift(calf.at, -1, 2) }),
      reachingIn(karim, shift(calf.at, 22, -64), {
        to: shift(calf.at, 2, -5),
        hand: 'grip',
        flip: true,
      }),
    ]),
    arrow([200, 40], [188, 132], { width: 11 }),
  ];
}

function position(): Drawing {
  const henri = casualty('henri');
  const man = sideFigure(henri, {
    ...sittingOnFloor(henri, { at: [0, 0] }),
    lean: -4,
    face: 'worried',
    nearArm: { elbow: [-14, -42], to: [2, -2], hand: 'edge', angle: 10 },
    farLeg: { to: [109, -11] },
  });
  const seated = [
    man.core,
    man.nearArm,
    woundThroughClothes(henri.skin, { at: man.on(10.5, 0.74), rotate: -80, scale: 0.85 }),
  ];
  return [
    fill(box([200, 88], 384, 160, 16), colours.white),
    fill(box([200, 234], 384, 116, 16), colours.white),
    camera({ on: [0, 0], at: [100, 158], zoom: 1.02 }, [
      floorShadow([50, 0], 180, 12),
      shape(box([-27, -64], 10, 128, 1), colours.paleGrey),
      seated,
    ]),
    inset({ at: [304, 88], radius: 64, on: man.on(6, 0.76), zoom: 2.6, from: [116, 92] }, seated),
    camera({ on: [0, 0], at: [218, 274], zoom: 1.42 }, [
      floorShadow([-12, 2], 240, 16),
      bellyWound(),
    ]),
  ];
}

function call(): Drawing {
  const helper = phoning(karim, {
    ...sittingOnHeels(karim, { at: [-190, 0] }),
    lean: 24,
    headTilt: 12,
    farArm: { to: [-156, -28], hand: 'edge' },
  });
  return [
    camera({ on: [-64, -74], zoom: 1.18 }, [
      floorShadow([-64, 2], 330, 32),
      helper.all,
      bellyWound(),
    ]),
    label([276, 50], '15', { size: 24 }),
    label([348, 50], '112', { size: 24 }),
  ];
}

function avoid(): Drawing {
  const woman = showingLeg();
  const calf = along(woman.near.knee, woman.near.ankle, 0.42);
  return [
    camera({ on: [64, -22], zoom: 3 }, [
      floorShadow([60, 0], 150, 12),
      woman.core,
      gash({ ...calf, scale: 0.8 }),
      trickle({ at: calf.at, scale: 0.8 }),
      nail({ at: calf.at, rotate: 14, scale: 1.2 }),
      reachingIn(karim, shift(calf.at, 80, -36), {
        to: shift(calf.at, 5, -22),
        hand: 'pinch',
        flip: true,
      }),
    ]),
    arrow([204, 118], [218, 60], { width: 7 }),
    forbidden([186, 156]),
  ];
}

export const scenes: Scenes = {
  'wounds-serious': serious,
  'wounds-press': press,
  'wounds-position': position,
  'wounds-call': call,
  'wounds-avoid': avoid,
};
