import { arcCosine, between, direction, distance, towards, type Point } from './geometry';

/** The side of the picture towards which an elbow or a knee sticks out. */
export type Bend = 'left' | 'right' | 'up' | 'down';

export interface Chain {
  root: Point;
  joint: Point;
  end: Point;
}

const bendAngles: Record<Bend, number> = { right: 0, down: 90, left: 180, up: -90 };

/** A limb lengthens this much, which nobody notices, before it falls short of its target. */
const MAX_STRETCH = 1.15;

/** Two-bone inverse kinematics. A bend of 1 or -1 swings the joint clockwise or anticlockwise. */
export function reach(
  root: Point,
  target: Point,
  upper: number,
  lower: number,
  bend: Bend | number,
): Chain {
  const axis = direction(root, target);
  const span = Math.max(1, Math.min(distance(root, target), (upper + lower) * MAX_STRETCH));
  const end = towards(root, axis, span);
  if (span >= upper + lower)
    return { root, joint: between(root, end, upper / (upper + lower)), end };

  const swing = arcCosine((upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span));
  const side =
    typeof bend === 'number' ? bend : Math.sin(((bendAngles[bend] - axis) * Math.PI) / 180);
  return { root, joint: towards(root, side >= 0 ? axis + swing : axis - swing, upper), end };
}
