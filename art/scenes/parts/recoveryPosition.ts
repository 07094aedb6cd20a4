import {
  band,
  builds,
  colours,
  floorShadow,
  frontFigure,
  locate,
  shade,
  shift,
  type Drawing,
  type FrontFigure,
  type FrontPose,
  type Person,
  type Point,
} from '../../kit';

export interface RecoveryFigure extends FrontFigure {
  /** The ground under the whole body. Draw it first: without it the limbs seem to hang. */
  floor: Drawing;
}

/**
 * Someone in the recovery position who faces the reader, head to the left, seen from a little
 * above. `at` is the floor under the hips. The `left` limbs are the lower ones.
 * A man reaches 140 to either side of `at`, 55 above it and 40 below.
 */
export function recoveryPosition(person: Person, at: Point): RecoveryFigure {
  const size = builds[person.build].trunk / builds.man.trunk;
  const from = (dx: number, dy: number): Point => shift(at, dx * size, dy * size);
  const body: FrontPose = { hips: from(0, -21), lean: -90, headTilt: -17, face: 'gasping' };
  const underCheek = locate(frontFigure(person, body).onHead, [-17.5, 7]);
  const figure = frontFigure(person, {
    ...body,
    leftArm: { elbow: from(-77, 25), to: from(-122, 24), hand: 'flat', flip: true },
    rightArm: { elbow: from(-59, -3), to: underCheek, hand: 'flat', angle: 176, flip: true },
    leftLeg: { to: from(112, -11), angle: 58, foot: 'left' },
    rightLeg: { knee: from(3, 17), to: from(58, 17), angle: 62, foot: 'left' },
  });
  const { leftArm, leftLeg, rightArm, rightLeg, head, left, right } = figure;
  const contact = (...points: Point[]): Drawing =>
    band(
      `M${points.map((point) => shift(point, 0, 6 * size)).join(' L')}`,
      shade(colours.shadow, 0.12),
      15 * size,
    );
  return {
    ...figure,
    all: [figure.body, leftArm, leftLeg, rightLeg, rightArm, head],
    floor: [
      floorShadow(from(-6, 8), 310 * size, 104 * size),
      contact(shift(underCheek, -16 * size, 0), left.shoulder, at, left.knee, left.ankle),
      contact(left.shoulder, left.elbow, shift(left.hand, -8 * size, 0)),
      contact(right.knee, right.ankle),
    ],
  };
}
