import { arm, type ArmPose, type DrawnLimb, type Socket } from './arms';
import { builds } from './builds';
import type { Person } from './cast';
import type { Drawing } from './drawing';
import type { Point } from './geometry';
import { leg, type LegPose } from './legs';
import { shade, skinShade } from './palette';
import { skeleton, type BodyPose, type Facing, type Skeleton } from './skeleton';
import { trunk } from './trunk';

export interface SidePose extends BodyPose {
  facing: Facing;
  nearArm?: ArmPose;
  farArm?: ArmPose;
  nearLeg?: LegPose;
  farLeg?: LegPose;
}

/** Left and right are the picture's when the figure is upright, not the person's own. */
export interface FrontPose extends BodyPose {
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  leftLeg?: LegPose;
  rightLeg?: LegPose;
}

export type Joints = Record<
  'shoulder' | 'elbow' | 'wrist' | 'hand' | 'hip' | 'knee' | 'ankle',
  Point
>;

export interface Figure extends Skeleton {
  person: Person;
  /** The hips, the trunk and the neck. */
  body: Drawing;
  /** Every layer, in the usual order. */
  all: Drawing;
}

export interface SideFigure
  extends Figure, Record<'farArm' | 'farLeg' | 'nearLeg' | 'nearArm', Drawing> {
  /** Everything but the arms. */
  core: Drawing;
  near: Joints;
  far: Joints;
}

export interface FrontFigure
  extends Figure, Record<'leftArm' | 'rightArm' | 'leftLeg' | 'rightLeg', Drawing> {
  /** Everything but the arms. */
  core: Drawing;
  left: Joints;
  right: Joints;
}

function joints(upper: ReturnType<typeof arm>, lower: DrawnLimb): Joints {
  return {
    shoulder: upper.root,
    elbow: upper.joint,
    wrist: upper.end,
    hand: upper.hand,
    hip: lower.root,
    knee: lower.joint,
    ankle: lower.end,
  };
}

/** A person in profile, at any rotation. */
export function sideFigure(person: Person, pose: SidePose): SideFigure {
  const frame = skeleton(person, pose.facing, pose);
  const { on, rotate, scale } = frame;
  const side = pose.facing === 'right' ? 1 : -1;
  const socket = (root: Point, swing: number): Socket => ({
    root,
    rest: rotate + 90 - swing * side,
    side,
    scale,
  });
  const shaded = {
    ...person,
    skin: skinShade(person.skin, 0.1),
    bottom: shade(person.bottom, person.build === 'infant' ? 0 : 0.2),
  };

  const nearArm = arm(person, socket(on(-1, 0.98), 0), pose.nearArm);
  const farArm = arm(shaded, socket(on(0, 0.98), 1), pose.farArm);
  const nearLeg = leg(person, socket(pose.hips, -1), { foot: pose.facing, ...pose.nearLeg });
  const farLeg = leg(shaded, socket(pose.hips, 2), { foot: pose.facing, ...pose.farLeg });
  const body = trunk(person, {
    ...frame,
    view: 'side',
    armStubs: [nearArm.stub],
    legStubs: [nearLeg.stub],
  });
  const core = [farLeg.drawing, body, nearLeg.drawing, frame.head];
  return {
    ...frame,
    person,
    body,
    core,
    farArm: farArm.drawing,
    farLeg: farLeg.drawing,
    nearLeg: nearLeg.drawing,
    nearArm: nearArm.drawing,
    all: [farArm.drawing, core, nearArm.drawing],
    near: joints(nearArm, nearLeg),
    far: joints(farArm, farLeg),
  };
}

function symmetricFigure(person: Person, view: 'front' | 'back', pose: FrontPose): FrontFigure {
  const frame = skeleton(person, view, pose);
  const { on, rotate, scale } = frame;
  const build = builds[person.build];
  const hip = build.width.hips - build.leg.radii[0] + 0.6;
  const socket = (root: Point, splay: number, side: number): Socket => ({
    root,
    rest: rotate + 90 + splay,
    side,
    scale,
  });
  const splay = person.build === 'infant' ? { arm: 30, leg: 14 } : { arm: 9, leg: 3 };

  const leftArm = arm(person, socket(on(-build.shoulder, 1), splay.arm, 1), pose.leftArm);
  const rightArm = arm(person, socket(on(build.shoulder, 1), -splay.arm, -1), pose.rightArm);
  const leftLeg = leg(person, socket(on(-hip, 0), splay.leg, -1), {
    foot: 'front',
    ...pose.leftLeg,
  });
  const rightLeg = leg(person, socket(on(hip, 0), -splay.leg, 1), {
    foot: 'front',
    ...pose.rightLeg,
  });
  const body = trunk(person, {
    ...frame,
    view,
    armStubs: [leftArm.stub, rightArm.stub],
    legStubs: [leftLeg.stub, rightLeg.stub],
  });
  const core = [body, leftLeg.drawing, rightLeg.drawing, frame.head];
  return {
    ...frame,
    person,
    body,
    core,
    leftArm: leftArm.drawing,
    rightArm: rightArm.drawing,
    leftLeg: leftLeg.drawing,
    rightLeg: rightLeg.drawing,
    all: [core, leftArm.drawing, rightArm.drawing],
    left: joints(leftArm, leftLeg),
    right: joints(rightArm, rightLeg),
  };
}

/** A person from the front, or lying on the back and seen from above. */
export const frontFigure = (person: Person, pose: FrontPose): FrontFigure =>
  symmetricFigure(person, 'front', pose);

export const backFigure = (person: Person, pose: FrontPose): FrontFigure =>
  symmetricFigure(person, 'back', pose);
