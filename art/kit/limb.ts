import { fill, FINE, line, rim, type Drawing } from './drawing';
import { between, direction, distance, towards, type Point } from './geometry';
import { colours } from './palette';
import { capsule, openCapsule, type Path } from './paths';
import type { Chain } from './reach';

export type Radii = readonly [root: number, joint: number, end: number];

/**
 * A limb has no outline across its root. The trunk draws the `stub` as part of its own
 * silhouette, so that the two join with no seam whichever is in front.
 */
export interface LimbLayers {
  stub: Path;
  outline: Drawing;
  colour: Drawing;
}

export const resize = ([root, joint, end]: Radii, scale: number, ease = 0): Radii => [
  (root + ease) * scale,
  (joint + ease) * scale,
  (end + ease) * scale,
];

/** How far down the upper bone a limb's own outline starts. */
const freeShare = ({ root, joint }: Chain, radius: number): number =>
  Math.min(0.45, radius / Math.max(distance(root, joint), 1));

/** A whole limb, which swells a little at the forearm or the calf. */
export function limb(chain: Chain, radii: Radii, colour: string): LimbLayers {
  const { root, joint, end } = chain;
  const [rootRadius, jointRadius, endRadius] = radii;
  const radiusAt = (share: number): number => rootRadius + (jointRadius - rootRadius) * share;
  const upperFrom = (share: number): Path =>
    openCapsule(between(root, joint, share), radiusAt(share), joint, jointRadius);
  const free = freeShare(chain, rootRadius);
  const swell = between(joint, end, 0.28);
  const lower = [
    capsule(joint, jointRadius, swell, jointRadius),
    capsule(swell, jointRadius, end, endRadius),
  ];
  return {
    stub: capsule(root, rootRadius, between(root, joint, free), radiusAt(free)),
    outline: [upperFrom(free), ...lower].map(rim),
    colour: [upperFrom(free * 0.8), ...lower].map((path) => fill(path, colour)),
  };
}

/** A short sleeve or a leg of shorts, hemmed a share of the way down the upper bone. */
export function cuff(
  chain: Chain,
  [rootRadius, jointRadius]: Radii,
  colour: string,
  hem: number,
): LimbLayers {
  const { root, joint } = chain;
  const axis = direction(root, joint);
  const edge = (share: number, side: number): Point =>
    towards(
      between(root, joint, share),
      axis + 90 * side,
      rootRadius + (jointRadius - rootRadius) * share * 0.6,
    );
  const tube = (from: number): Path =>
    `M${edge(from, -1)} L${edge(hem, -1)} L${edge(hem, 1)} L${edge(from, 1)}`;
  const free = freeShare(chain, rootRadius);
  return {
    stub: `${tube(0)} A${rootRadius},${rootRadius} 0 0 1 ${edge(0, -1)}Z`,
    outline: rim(tube(free)),
    colour: [
      fill(tube(free * 0.65), colour),
      line(`M${edge(hem, -1)} L${edge(hem, 1)}`, colours.ink, FINE),
    ],
  };
}
