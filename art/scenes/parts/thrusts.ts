import {
  arrow,
  builds,
  circle,
  colours,
  fill,
  floorShadow,
  forearm,
  frontFigure,
  inset,
  kneeling,
  label,
  panels,
  shift,
  sideFigure,
  skinShade,
  standing,
  type Drawing,
  type FrontFigure,
  type FrontPose,
  type Person,
  type Point,
  type SideFigure,
  type SidePose,
} from '../../kit';

/** Someone seen from the front with both hands at the throat: the sign of choking. */
export function clutchingThroat(person: Person, pose: FrontPose): FrontFigure {
  const { on, scale } = frontFigure(person, pose);
  const { shoulder } = builds[person.build];
  const leftArm = {
    to: on(-3, 1.08),
    elbow: on(-shoulder * 1.55, 0.56),
    hand: 'grip',
    angle: -28,
  } as const;
  const rightArm = {
    to: on(2, 1.06),
    elbow: on(shoulder * 1.55, 0.56),
    hand: 'grip',
    angle: -152,
  } as const;
  const figure = frontFigure(person, { ...pose, face: 'distress', leftArm, rightArm });
  // A raised forearm passes in front of its own sleeve.
  const forearms = [
    forearm(person, { ...leftArm, from: leftArm.elbow, scale }),
    forearm(person, { ...rightArm, from: rightArm.elbow, scale, flip: true }),
  ];
  return { ...figure, all: [figure.all, forearms] };
}

/** Leaning forwards with a hand at the throat, which leaves the belly in view. */
function leaningForwards(person: Person, pose: SidePose): SideFigure {
  const leaning: SidePose = { ...pose, lean: 32, headTilt: -8, face: 'crying' };
  const { on, at } = sideFigure(person, leaning);
  const [upperArm] = builds[person.build].arm.bones;
  const nearArm = {
    to: shift(at.throat, 0, 4),
    elbow: on(upperArm * 0.85, 0.72),
    hand: 'grip',
  } as const;
  const farArm = { to: on(0, 0.6), elbow: on(0, 0.7), hand: 'hidden' } as const;
  const figure = sideFigure(person, { ...leaning, nearArm, farArm });
  const overSleeve = forearm(person, { ...nearArm, from: nearArm.elbow, scale: figure.scale });
  return { ...figure, nearArm: [figure.nearArm, overSleeve] };
}

/** The rescuer's arms go round the casualty from behind, and the hands lock on `spot`. */
function embrace(helper: Person, pose: SidePose, patient: SideFigure, spot: Point): Drawing {
  const giver = sideFigure(helper, {
    ...pose,
    nearArm: { to: shift(spot, -3, 0), hand: 'fist' },
    farArm: { to: shift(spot, 4, 0), hand: 'grip' },
  });
  return [giver.farArm, patient.farArm, giver.core, patient.core, giver.nearArm, patient.nearArm];
}

const inAndUp = (spot: Point, size: number): Drawing =>
  arrow(shift(spot, 42 * size, 46 * size), shift(spot, 6 * size, 12 * size), {
    bow: 5 * size,
    width: 5.5 * size,
  });

/** Both stand, facing right. The floor is at y = 280. */
export function abdominalThrust(helper: Person, person: Person): Drawing {
  const patient = leaningForwards(person, standing(person, { at: [200, 280] }));
  const stance: SidePose = {
    hips: [166, 166],
    facing: 'right',
    lean: 22,
    headTilt: -14,
    nearLeg: { to: [140, 271] },
    farLeg: { to: [178, 271] },
  };
  const { stomach } = patient.at;
  return [
    floorShadow([186, 280], 170, 18),
    embrace(helper, stance, patient, stomach),
    inAndUp(stomach, 1),
  ];
}

/** The rescuer kneels behind a standing child. The floor is at y = 280. */
export function kneelingThrust(helper: Person, child: Person): Drawing {
  const patient = leaningForwards(child, standing(child, { at: [200, 280], scale: 1.08 }));
  const stance = { ...kneeling(helper, { at: [166, 280] }), lean: 12 };
  const { stomach } = patient.at;
  return [
    floorShadow([172, 280], 170, 16),
    embrace(helper, stance, patient, stomach),
    inAndUp(stomach, 0.9),
  ];
}

/** Both stand upright, the rescuer's arms under the casualty's. The floor is at y = 280. */
export function chestThrust(helper: Person, person: Person): Drawing {
  const patient = sideFigure(person, {
    ...standing(person, { at: [200, 280] }),
    lean: 6,
    headTilt: 14,
    face: 'crying',
    nearArm: { to: [204, 178] },
  });
  const stance: SidePose = {
    hips: [164, 166],
    facing: 'right',
    lean: 6,
    headTilt: -8,
    nearLeg: { to: [140, 271] },
    farLeg: { to: [178, 271] },
  };
  const { breastbone } = patient.at;
  return [
    floorShadow([186, 280], 170, 18),
    embrace(helper, stance, patient, breastbone),
    arrow(shift(breastbone, 54, 0), shift(breastbone, 15, 0), { width: 5.5 }),
  ];
}

/** Two round close-ups down the right edge: the fist on its spot, then the other hand over it. */
export function gripCloseUps(
  helper: Person,
  person: Person,
  spot: 'stomach' | 'breastbone',
): Drawing {
  const torso = frontFigure(
    { ...person, bareChest: true },
    {
      hips: [0, 0],
      scale: builds.man.trunk / builds[person.build].trunk,
      leftArm: { to: [-80, -10] },
      rightArm: { to: [80, -10] },
    },
  );
  const on = torso.at[spot];
  const fist = [
    torso.all,
    fill(circle(torso.at.navel, 1.6), skinShade(person.skin, 0.7)),
    forearm(helper, { from: shift(on, -36, -2), to: on, hand: 'fist', scale: 0.85 }),
  ];
  const cover = forearm(helper, {
    from: shift(on, 38, -2),
    to: shift(on, 2, 0),
    hand: 'grip',
    flip: true,
    scale: 0.85,
  });
  const lens = { radius: 66, on, zoom: 2.3 };
  return [
    inset({ ...lens, at: [322, 79] }, fist),
    inset({ ...lens, at: [322, 221] }, [fist, cover]),
    label([274, 30], '1', { size: 18, colour: colours.ink }),
    label([274, 172], '2', { size: 18, colour: colours.ink }),
  ];
}

/** Two cards, each drawn around its own [0, 0], that follow each other round and round. */
export const alternating = (blows: Drawing, thrusts: Drawing): Drawing => [
  panels(blows, thrusts),
  arrow([164, 42], [236, 42], { bow: 14, width: 7 }),
  arrow([236, 258], [164, 258], { bow: 14, width: 7 }),
  label([58, 34], '× 1–5', { size: 18 }),
  label([342, 34], '× 1–5', { size: 18 }),
];
