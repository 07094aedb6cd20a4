import {
  arrow,
  circle,
  clip,
  lying,
  phone,
  shift,
  sideFigure,
  sittingOnHeels,
  type Drawing,
  type Person,
  type Point,
  type SideFigure,
  type SidePose,
} from '../../kit';

/** Sitting on the heels, hands on the thighs, looking down at someone on the floor. */
export function watching(person: Person, at: Point, facing: SidePose['facing'] = 'left'): SidePose {
  const forwards = facing === 'right' ? 1 : -1;
  return {
    ...sittingOnHeels(person, { at, facing }),
    lean: 18,
    headTilt: 14,
    face: 'worried',
    nearArm: { to: shift(at, 28 * forwards, -28), hand: 'flat' },
    farArm: { to: shift(at, 38 * forwards, -26), hand: 'flat' },
  };
}

/** Someone facing left who talks into a phone on loudspeaker, held clear of the face. */
export function onLoudspeaker(person: Person, pose: SidePose): SideFigure {
  const handset = shift(sideFigure(person, pose).at.mouth, -34, 0);
  const figure = sideFigure(person, {
    ...pose,
    face: 'speaking',
    farArm: { to: shift(handset, 2, 14), hand: 'grip', angle: -130 },
  });
  const farArm = [figure.farArm, phone({ at: handset, scale: 0.56, number: '15', speaker: true })];
  return { ...figure, farArm, all: [farArm, figure.core, figure.nearArm] };
}

/**
 * A rescuer who kneels beside someone on the back and keeps their airway open.
 * `at` is the floor under the casualty's hips.
 */
export function holdingChinUp(helper: Person, person: Person, at: Point): Drawing {
  const patient = lying(person, at, { headTilt: -28, face: 'gasping' });
  const { forehead, chin } = patient.at;
  const figure = sideFigure(helper, {
    ...watching(helper, shift(at, -28, -10)),
    lean: 54,
    headTilt: -6,
    farArm: { to: shift(forehead, -1.5, 1), bend: 'up', hand: 'flat', angle: 96 },
    nearArm: { to: shift(chin, 1.5, 1), bend: 'right', hand: 'twoFingers', angle: 160 },
  });
  const handOnForehead = clip(circle(forehead, 26), figure.farArm);
  const tilt = arrow(shift(chin, -4, -12), shift(forehead, -16, 2), { bow: -10, width: 3 });
  return [figure.farArm, figure.core, patient.all, handOnForehead, figure.nearArm, tilt];
}
