import {
  between,
  camera,
  direction,
  sideFigure,
  standing,
  towards,
  type ArmPose,
  type Drawing,
  type Joints,
  type Person,
  type Placement,
  type Point,
  type SideFigure,
  type SidePose,
} from '../../kit';
import { arm } from '../../kit/arms';

export const GLOVES = '#C4B5FD';

/** A place on a bone, for something drawn with the heart to its left. */
export const along = (from: Point, to: Point, share: number): Placement => ({
  at: between(from, to, share),
  rotate: direction(from, to),
});

export const onForearm = ({ elbow, wrist }: Joints, share = 0.5): Placement =>
  along(elbow, wrist, share);

/** Someone who faces right and holds a forearm out level, with its middle at [0, 0]. */
export function holdingArmOut(person: Person, pose: Partial<SidePose> = {}): SideFigure {
  const upright = sideFigure(person, standing(person, { at: [0, 0] }));
  return sideFigure(person, {
    ...standing(person, { at: [-42, -33 - upright.near.shoulder[1]] }),
    face: 'pain',
    nearArm: { elbow: [-18, 0], to: [28, 0], hand: 'flat' },
    ...pose,
  });
}

/** Frames an arm that is held out, from the shoulder to the fingertips. */
export const armCloseUp = (drawing: Drawing): Drawing =>
  camera({ on: [-2, -8], zoom: 3.8 }, drawing);

/** A sleeved arm that reaches into a close-up from an elbow outside the picture. */
export function reachingIn(person: Person, elbow: Point, pose: ArmPose & { to: Point }): Drawing {
  const root = towards(elbow, direction(pose.to, elbow), 60);
  const socket = { root, rest: 0, side: 1, scale: 1 };
  return arm({ ...person, sleeves: 'long' }, socket, { ...pose, elbow }).drawing;
}
