import {
  arrow,
  backFigure,
  box,
  circle,
  clip,
  colours,
  floorShadow,
  forearm,
  frontFigure,
  inset,
  shape,
  shift,
  sideFigure,
  sittingFront,
  standing,
  target,
  towards,
  type Drawing,
  type Person,
} from '../../kit';

/** The rescuer stands at the far side of an adult who is bent forwards. The floor is at y = 280. */
export function backBlow(helper: Person, person: Person): Drawing {
  const patient = sideFigure(person, {
    ...standing(person, { at: [180, 280] }),
    lean: 74,
    headTilt: -16,
    face: 'crying',
    nearLeg: { to: [176, 271] },
    farLeg: { to: [188, 269] },
    nearArm: { to: [284, 212], elbow: [270, 174] },
    farArm: { to: [296, 206], elbow: [274, 172] },
  });
  const { shoulderBlades, breastbone } = patient.at;
  const giver = frontFigure(helper, {
    hips: [204, 152],
    lean: 11,
    headView: 'right',
    headTilt: 14,
    leftLeg: { knee: [196, 208], to: [200, 258] },
    rightLeg: { knee: [222, 210], to: [228, 260] },
    leftArm: { to: shoulderBlades, elbow: [196, 112], hand: 'heel', angle: -10 },
    rightArm: {
      to: shift(breastbone, -4, 4),
      elbow: [226, 132],
      hand: 'flat',
      angle: -22,
      flip: true,
    },
  });
  return [
    floorShadow([214, 274], 160, 26),
    giver.core,
    giver.rightArm,
    patient.farArm,
    patient.core,
    // The supporting arm passes behind the casualty, and only its hand comes round in front.
    clip(
      circle(shift(breastbone, 3, 2), 15),
      forearm(helper, {
        from: towards(giver.right.hand, 158, 40),
        to: giver.right.hand,
        flip: true,
      }),
    ),
    patient.nearArm,
    giver.leftArm,
    arrow(shift(shoulderBlades, 30, -60), shift(shoulderBlades, 5, -14), { width: 5.5 }),
  ];
}

/** A small child lies face down across the seated rescuer's thigh. The floor is at y = 280. */
export function backBlowOnLap(helper: Person, child: Person): Drawing {
  const patient = sideFigure(child, {
    hips: [198, 193],
    facing: 'right',
    lean: 104,
    headTilt: -22,
    face: 'crying',
    nearLeg: { knee: [170, 217], to: [152, 247] },
    farLeg: { knee: [166, 212], to: [140, 236] },
    nearArm: { to: [262, 260] },
    farArm: { to: [272, 255] },
  });
  const { shoulderBlades, breastbone } = patient.at;
  const giver = frontFigure(helper, {
    ...sittingFront(helper, { at: [196, 280] }),
    lean: 8,
    headView: 'right',
    headTilt: 20,
    leftArm: { to: shoulderBlades, elbow: [204, 170], hand: 'heel', angle: 8 },
    rightArm: { to: shift(breastbone, 2, 0), elbow: [240, 186], hand: 'flat', angle: 150 },
  });
  const stool = [box([196, 224], 78, 7, 3), box([163, 250], 6, 52, 2), box([229, 250], 6, 52, 2)];
  return [
    floorShadow([208, 279], 160, 18),
    shape(stool, colours.wood),
    giver.core,
    giver.rightArm,
    patient.all,
    giver.leftArm,
    arrow(shift(shoulderBlades, 20, -54), shift(shoulderBlades, 4, -13), { width: 5 }),
  ];
}

/** Two round close-ups down the right edge: where to strike, and with which part of the hand. */
export function blowCloseUps(helper: Person, person: Person): Drawing {
  const back = backFigure({ ...person, bareChest: true }, { hips: [0, 0] });
  return [
    inset({ at: [322, 79], radius: 66, on: back.on(0, 0.98), zoom: 1.43 }, [
      back.all,
      target(back.at.shoulderBlades, 7),
    ]),
    inset({ at: [322, 221], radius: 66, zoom: 3.3 }, [
      forearm(helper, { from: [0, 50], to: [0, 0] }),
      target([0, 4.4], 3.8),
    ]),
  ];
}
