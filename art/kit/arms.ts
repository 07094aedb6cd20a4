import { builds } from './builds';
import type { Person } from './cast';
import { fill, FINE, line, rim, type Drawing } from './drawing';
import { direction, locate, shift, towards, type Point } from './geometry';
import { handContact, handLayers, handPlacement, type HandShape } from './hands';
import { cuff, limb, resize } from './limb';
import { colours } from './palette';
import { capsule, circle, type Path } from './paths';
import { reach, type Bend, type Chain } from './reach';

export interface ArmPose {
  /** Where the hand touches: its palm, or the tip of the fingers or thumb that it holds out. */
  to?: Point;
  bend?: Bend;
  /** Places the elbow outright, for an arm that is foreshortened or locked straight. */
  elbow?: Point;
  hand?: HandShape;
  /** Where the fingers point. They follow the forearm otherwise. */
  angle?: number;
  /** Puts the thumb on the other side. */
  flip?: boolean;
}

/** How a limb hangs from a trunk. */
export interface Socket {
  root: Point;
  /** The direction in which the limb rests. */
  rest: number;
  /** 1 when the limb belongs to a figure facing right or to the left of a front view, else -1. */
  side: number;
  scale: number;
}

export interface DrawnLimb extends Chain {
  stub: Path;
  drawing: Drawing;
}

/** Where the wrist must be for the hand to touch a target. */
function wristFor(
  target: Point,
  hand: HandShape,
  angle: number,
  size: number,
  flip: boolean,
): Point {
  const [dx, dy] = locate(handPlacement([0, 0], angle, size, flip), handContact(hand));
  return shift(target, -dx, -dy);
}

function dress(
  person: Person,
  chain: Chain,
  scale: number,
  hand: ReturnType<typeof handLayers>,
): Pick<DrawnLimb, 'stub' | 'drawing'> {
  const { radii } = builds[person.build].arm;
  const bare = limb(chain, resize(radii, scale), person.skin);
  const skin = [bare.outline, hand.outline, bare.colour, hand.skin];
  if (person.bareChest) return { stub: bare.stub, drawing: skin };

  const loose = resize(radii, scale, 0.6);
  if (person.sleeves === 'short') {
    const sleeve = cuff(chain, loose, person.top, 0.58);
    return { stub: sleeve.stub, drawing: [sleeve.outline, skin, sleeve.colour] };
  }
  const end = towards(chain.end, direction(chain.end, chain.joint), loose[2]);
  const sleeve = limb({ ...chain, end }, loose, person.top);
  const wrist = circle(chain.end, radii[2] * scale);
  return {
    stub: sleeve.stub,
    drawing: [
      sleeve.outline,
      rim(wrist),
      hand.outline,
      sleeve.colour,
      line(wrist, colours.ink, 2 * FINE),
      fill(wrist, person.gloves ?? person.skin),
      hand.skin,
    ],
  };
}

export function arm(
  person: Person,
  socket: Socket,
  pose: ArmPose = {},
): DrawnLimb & { hand: Point } {
  const { root, rest, side, scale } = socket;
  const build = builds[person.build];
  const [upper, lower] = [build.arm.bones[0] * scale, build.arm.bones[1] * scale];
  const { hand = 'relaxed', bend = side } = pose;
  const size = build.hand * scale;
  const flip = side < 0 !== Boolean(pose.flip);
  const lowerWithHand = lower + handContact(hand)[0] * size;
  const target = pose.to ?? towards(root, rest, (upper + lowerWithHand) * 0.988);

  const angle =
    pose.angle ??
    direction(pose.elbow ?? reach(root, target, upper, lowerWithHand, bend).joint, target);
  const wrist = wristFor(target, hand, angle, size, flip);
  const chain = pose.elbow
    ? { root, joint: pose.elbow, end: wrist }
    : reach(root, wrist, upper, lower, bend);
  const placement = handPlacement(chain.end, angle, size, flip);
  const layers = handLayers(hand, person.gloves ?? person.skin, placement);
  return {
    ...chain,
    ...dress(person, chain, scale, layers),
    hand: locate(placement, handContact(hand)),
  };
}

export interface ForearmPose extends Pick<ArmPose, 'hand' | 'angle' | 'flip'> {
  /** The elbow, usually outside the picture. */
  from: Point;
  to: Point;
  scale?: number;
}

/** A forearm and its hand with no body, reaching into a close-up. */
export function forearm(person: Person, pose: ForearmPose): Drawing {
  const { from, to, hand = 'flat', angle = direction(from, to), flip = false, scale = 1 } = pose;
  const build = builds[person.build];
  const [, elbowRadius, wristRadius] = resize(build.arm.radii, scale);
  const size = build.hand * scale;
  const wrist = wristFor(to, hand, angle, size, flip);
  const layers = handLayers(
    hand,
    person.gloves ?? person.skin,
    handPlacement(wrist, angle, size, flip),
  );
  const bone = capsule(from, elbowRadius * 1.1, wrist, wristRadius);
  return [rim(bone), layers.outline, fill(bone, person.skin), layers.skin];
}
