import {
  box,
  colours,
  shade,
  shape,
  shift,
  sideFigure,
  type ArmPose,
  type Point,
  type Drawing,
  type Person,
  type SideFigure,
  type SidePose,
} from '../../kit';

/** A limp baby on the back in profile, head neutral and to the left. [0, 0] is under the hips. */
export const lyingBaby = (person: Person, pose: Partial<SidePose> = {}): SideFigure =>
  sideFigure(person, {
    facing: 'right',
    hips: [0, -9.5],
    lean: -89,
    face: 'closed',
    headTilt: -7,
    nearArm: { to: [-2, -3], elbow: [-18, -4.5] },
    farArm: { to: [-4, -8], elbow: [-18, -8] },
    nearLeg: { to: [33, -4] },
    farLeg: { to: [28, -4] },
    ...pose,
  });

type HandPose = ArmPose & { to: Point };

/** A hand steadies the top of the head, and one fingertip lifts the bone of the chin. */
export const airwayHands = ({ at }: SideFigure): Record<'onHead' | 'onChin', HandPose> => ({
  onHead: { to: shift(at.crown, 1.5, -1), hand: 'edge', angle: -40 },
  onChin: { to: shift(at.chin, 0.5, -0.5), hand: 'point', angle: 156 },
});

/** A table in profile, with its top along y = 0. */
export function table(left: number, right: number): Drawing {
  const legs = [left + 10, right - 10].map((x) => box([x, 52], 7, 100, 2));
  return [
    shape(legs, shade(colours.wood)),
    shape(box([(left + right) / 2, 3.4], right - left, 6, 2), colours.wood),
  ];
}
