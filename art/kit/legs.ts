import type { DrawnLimb, Socket } from './arms';
import { builds } from './builds';
import type { Person } from './cast';
import { band, fill, FINE, line, place, rim, shape, type Drawing } from './drawing';
import { direction, towards, type Placement, type Point } from './geometry';
import { cuff, limb, resize, type Radii } from './limb';
import { colours } from './palette';
import { reach, type Bend, type Chain } from './reach';

export interface LegPose {
  /** Where the ankle goes: 9 above the floor for a standing man. */
  to?: Point;
  bend?: Bend;
  /** Places the knee outright, for a foreshortened leg. */
  knee?: Point;
  /** Where the toes point. By default the foot is flat under an upright shin. */
  angle?: number;
  /** How the foot is seen, when not like the body: in profile, from the front or not at all. */
  foot?: 'left' | 'right' | 'front' | 'hidden';
}

/** A man's ankle is this far above his sole. */
export const ANKLE_HEIGHT = 9;

/** Around the ankle. In profile the toes point right. */
const feet = {
  side: {
    shoe: 'M-6.5,-2 Q0,1 6,-3 Q12,1.5 20,2.6 Q26,4 25.5,9 H-7.5 Q-9,4 -6.5,-2Z',
    sole: 'M-8,6.6 H25.4 L25.5,9 H-7.5Z',
    laces: 'M8,0.6 L6.8,2.4 M11.6,2 L10.6,3.8',
    bare: 'M-5,-3 H5 Q10,2 20,4.6 Q25.5,5.4 24,8.4 Q18,9.6 11,8.6 Q5,7.6 -1,9 Q-10,9.6 -5,-3Z',
    toes: 'M19,6.8 L23,7.4',
  },
  front: {
    shoe: 'M-6,-1 Q0,-3.5 6,-1 Q9.5,6 8.4,11 Q0,13 -8.4,11 Q-9.5,6 -6,-1Z',
    sole: 'M-8.6,8.6 Q0,10.6 8.6,8.6 L8.4,11 Q0,13 -8.4,11Z',
    laces: 'M-2.4,1 H2.4 M-2.6,3.8 H2.6',
    bare: 'M-5,-2 H5 Q6,5 8,11 Q8,15 0,15.5 Q-8,16 -7.5,11 Q-5.5,5 -5,-2Z',
    toes: 'M-3.4,12 V15.4 M-0.2,12.4 V15.4 M2.8,12.2 V15 M5.4,11.6 V14.2',
  },
};

function footPlacement({ joint, end }: Chain, pose: LegPose, scale: number): Placement {
  const shin = direction(joint, end);
  if (pose.foot === 'front') return { at: end, rotate: (pose.angle ?? shin) - 90, scale };
  const mirror = pose.foot === 'left';
  if (pose.angle !== undefined)
    return { at: end, rotate: pose.angle - (mirror ? 180 : 0), scale, mirror };
  const isUpright = Math.abs(shin - 90) < 32;
  return { at: end, rotate: isUpright ? 0 : shin - 90 + (mirror ? -16 : 16), scale, mirror };
}

export function leg(person: Person, socket: Socket, pose: LegPose): DrawnLimb {
  const { root, rest, side, scale } = socket;
  const build = builds[person.build];
  const [upper, lower] = [build.leg.bones[0] * scale, build.leg.bones[1] * scale];
  const target = pose.to ?? towards(root, rest, upper + lower);
  const chain = pose.knee
    ? { root, joint: pose.knee, end: target }
    : reach(root, target, upper, lower, pose.bend ?? -side);

  const foot = pose.foot === 'front' ? feet.front : feet.side;
  const atAnkle = (drawing: Drawing): Drawing =>
    pose.foot !== 'hidden' && place(footPlacement(chain, pose, build.foot * scale), drawing);
  const isBarefoot = Boolean(person.barefoot);
  const footOutline = isBarefoot && atAnkle(rim(foot.bare));
  const footSkin =
    isBarefoot && atAnkle([fill(foot.bare, person.skin), line(foot.toes, colours.ink, FINE / 1.5)]);
  const shoe =
    !isBarefoot &&
    atAnkle([
      shape(foot.shoe, colours.charcoal),
      fill(foot.sole, colours.white),
      band(foot.laces, colours.white, 0.9),
    ]);

  const radii = resize(build.leg.radii, scale);
  const isInfant = person.build === 'infant';
  if (!person.shorts && !isInfant) {
    const end = isBarefoot
      ? towards(chain.end, direction(chain.end, chain.joint), radii[2])
      : chain.end;
    const trousers = limb({ ...chain, end }, radii, person.bottom);
    return {
      ...chain,
      stub: trousers.stub,
      drawing: [footOutline, footSkin, trousers.outline, trousers.colour, shoe],
    };
  }
  const slimmer: Radii = [radii[0] * 0.94, radii[1] * 0.92, radii[2] * 0.82];
  const bare = limb(chain, slimmer, person.skin);
  const shorts = cuff(chain, radii, person.bottom, isInfant ? 0.4 : 0.6);
  return {
    ...chain,
    stub: shorts.stub,
    drawing: [
      shorts.outline,
      footOutline,
      bare.outline,
      bare.colour,
      footSkin,
      shorts.colour,
      shoe,
    ],
  };
}
