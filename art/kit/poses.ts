import { builds } from './builds';
import type { Person } from './cast';
import type { FrontPose, SidePose } from './figure';
import { shift, type Point } from './geometry';
import { ANKLE_HEIGHT, type LegPose } from './legs';
import type { Facing } from './skeleton';

/** `at` is the point of the floor under the hips. */
export interface Spot {
  at: Point;
  facing?: Facing;
  scale?: number;
}

interface Measures {
  /** The point so far forwards of the spot and so far above the floor. */
  point: (forwards: number, up: number) => Point;
  /** A direction given for a figure facing right, mirrored if it faces left. */
  aim: (angle: number) => number;
  thigh: number;
  shin: number;
  /** Heights above the floor of a joint, or of the spine, that rests on it. */
  ankle: number;
  knee: number;
  back: number;
  halfWidth: number;
}

function measure(person: Person, { at, facing = 'right', scale = 1 }: Spot): Measures {
  const { leg, foot, depth, width } = builds[person.build];
  return {
    point: (forwards, up) =>
      shift(at, (facing === 'right' ? forwards : -forwards) * scale, -up * scale),
    aim: (angle) => (facing === 'right' ? angle : 180 - angle),
    thigh: leg.bones[0],
    shin: leg.bones[1],
    ankle: ANKLE_HEIGHT * foot,
    knee: leg.radii[1],
    back: depth.hips,
    halfWidth: width.hips,
  };
}

type Ready<Pose> = (person: Person, spot: Spot) => Pose;

function inProfile(pose: (measures: Measures) => Omit<SidePose, 'facing'>): Ready<SidePose> {
  return (person, spot) => ({
    facing: spot.facing ?? 'right',
    scale: spot.scale,
    ...pose(measure(person, spot)),
  });
}

function fromTheFront(
  hipHeight: (measures: Measures) => number,
  leg: (measures: Measures) => LegPose,
): Ready<FrontPose> {
  return (person, spot) => {
    const right = measure(person, { ...spot, facing: 'right' });
    const left = measure(person, { ...spot, facing: 'left' });
    return {
      scale: spot.scale,
      hips: right.point(0, hipHeight(right)),
      leftLeg: leg(left),
      rightLeg: leg(right),
    };
  };
}

export const standing = inProfile(({ point, thigh, shin, ankle }) => ({
  hips: point(0, (thigh + shin) * 0.992 + ankle),
  nearLeg: { to: point(-thigh * 0.17, ankle) },
  farLeg: { to: point(thigh * 0.17, ankle) },
}));

export const walking = inProfile(({ point, aim, thigh, shin, ankle }) => ({
  hips: point(0, (thigh + shin) * 0.94 + ankle),
  lean: 6,
  nearLeg: { to: point(thigh * 0.6, ankle) },
  farLeg: { to: point(-thigh * 0.8, ankle * 2.2), angle: aim(30) },
  nearArm: { to: point(-thigh * 0.42, (thigh + shin) * 1.01) },
  farArm: { to: point(thigh * 0.85, (thigh + shin) * 1.1) },
}));

export const kneeling = inProfile(({ point, aim, thigh, shin, knee }) => ({
  hips: point(0, thigh * 0.98 + knee),
  nearLeg: { knee: point(8, knee), to: point(8 - shin, knee + 2), angle: aim(160) },
  farLeg: { knee: point(15, knee), to: point(15 - shin, knee + 3), angle: aim(160) },
}));

export const sittingOnHeels = inProfile(({ point, aim, thigh, shin, knee }) => ({
  hips: point(0, thigh * 0.45 + knee),
  nearLeg: {
    knee: point(thigh * 0.88, knee),
    to: point(thigh * 0.88 - shin, knee),
    angle: aim(166),
  },
  farLeg: { knee: point(thigh * 0.97, knee + 1), to: point(thigh - shin, knee), angle: aim(166) },
}));

/** An adult's seat matches `chair` placed on the same spot. */
export const sittingOnChair = inProfile(({ point, thigh, shin, ankle }) => ({
  hips: point(0, shin + ankle + 2),
  nearLeg: { to: point(thigh * 0.9, ankle) },
  farLeg: { to: point(thigh * 1.15, ankle) },
}));

export const sittingOnFloor = inProfile(({ point, aim, thigh, shin, ankle, knee, back }) => ({
  hips: point(0, back),
  nearLeg: { to: point((thigh + shin) * 0.995, knee) },
  farLeg: { to: point((thigh + shin) * 0.72, ankle), angle: aim(0) },
}));

/** The feet point the way of `facing`, so the head is at the other end. */
export const lyingOnBack = inProfile(({ point, thigh, shin, knee, back }) => ({
  hips: point(0, back),
  lean: -90,
  face: 'closed',
  headTilt: -6,
  nearArm: { to: point(thigh * 0.28, 0), hand: 'edge' },
  farArm: { to: point(thigh * 0.2, back * 0.8), elbow: point(-thigh * 0.6, back), hand: 'edge' },
  nearLeg: { to: point(thigh + shin, knee - 1) },
  farLeg: { to: point((thigh + shin) * 0.985, knee + 2) },
}));

export const standingFront = fromTheFront(
  ({ thigh, shin, ankle }) => thigh + shin + ankle,
  ({ point, halfWidth, ankle }) => ({ to: point(halfWidth * 0.68, ankle) }),
);

export const kneelingFront = fromTheFront(
  ({ thigh, knee }) => thigh * 0.9 + knee,
  ({ point, halfWidth, knee }) => ({
    knee: point(halfWidth * 0.8, knee),
    to: point(halfWidth * 0.75, knee + 2),
    foot: 'hidden',
  }),
);

export const sittingFront = fromTheFront(
  ({ shin, ankle }) => shin + ankle + 8,
  ({ point, halfWidth, shin, ankle }) => ({
    knee: point(halfWidth * 0.85, shin + ankle - 6),
    to: point(halfWidth * 0.7, ankle),
  }),
);
