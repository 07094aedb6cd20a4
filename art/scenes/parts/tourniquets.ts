import {
  band,
  box,
  builds,
  capsule,
  colours,
  ellipse,
  FINE,
  frontFigure,
  line,
  lying,
  place,
  shade,
  shape,
  skinShade,
  type Drawing,
  type Expression,
  type Joints,
  type Person,
  type Placement,
  type Point,
  type SideFigure,
} from '../../kit';
import { cuff } from '../../kit/limb';
import { along } from './limbCare';

const CLOTH = colours.white;

/** A manufactured tourniquet across a level limb that is `girth` thick. */
export const strapTourniquet = (placement: Placement, girth: number): Drawing =>
  place(placement, [
    shape(box([0, girth / 2 + 2], 4.4, 7, 1.6), colours.orange),
    shape(box([0, 0], 5.4, girth, 1), colours.charcoal),
    shape(capsule([-6.5, 4], 1.1, [6.5, -4], 1.1), colours.grey),
    shape(box([0, 0], 3.4, 4, 1), colours.charcoal),
  ]);

/** The same tourniquet before it is fitted: an open loop that hangs from `at`. */
export const strapLoop = (placement: Placement): Drawing =>
  place(placement, [
    band(ellipse([0, 17], 11, 17), colours.charcoal, 5),
    strapTourniquet({ at: [-11, 18], scale: 1.4 }, 16),
  ]);

/** One turn of cloth round a thigh. */
export const clothTurn = (placement: Placement): Drawing =>
  place(placement, shape('M-2.6,-12 H2.6 Q4,0 2.6,12 H-2.6 Q-1.2,0 -2.6,-12Z', CLOTH));

/** A free end of the cloth. */
export const clothEnd = (path: string): Drawing => [
  band(path, colours.ink, 4.2),
  band(path, CLOTH, 3.4),
];

export const rod = (placement: Placement): Drawing =>
  place(placement, shape(box([0, 0], 26, 3.2, 1.2), shade(colours.orange, 0.3)));

export const knot = (placement: Placement): Drawing =>
  place(
    placement,
    [-1.3, 1.3].map((x) => shape(ellipse([x, 0], 1.7, 3.2), CLOTH)),
  );

export const twoTurns = (placement: Placement): Drawing =>
  place(placement, [clothTurn({ at: [-2, 0], rotate: -3 }), clothTurn({ at: [0, 0] })]);

/** Two turns, and the rod knotted on top at an angle. */
export const clothTourniquet = (placement: Placement, angle = -35): Drawing => [
  twoTurns(placement),
  place(placement, [rod({ at: [0, 0], rotate: angle }), knot({ at: [0, 0], rotate: angle })]),
];

/** Where the tourniquet and the wound are: about 6 cm of skin lies between them. */
export const thighSites = ({ hip, knee }: Joints): Record<'tie' | 'wound', Placement> => ({
  tie: along(hip, knee, 0.46),
  wound: { ...along(hip, knee, 0.73), rotate: -68, scale: 1.2 },
});

/** A kneecap, and a leg of shorts that is cut high enough to leave the thigh bare. */
function thighDetails(person: Person, { hip, knee, ankle }: Joints): Drawing {
  const { radii } = builds[person.build].leg;
  const shorts = cuff({ root: hip, joint: knee, end: ankle }, radii, person.bottom, 0.27);
  return [
    shorts.outline,
    shorts.colour,
    place(
      along(hip, knee, 1),
      line('M-2,-4 Q-5,0 -2,4 M3,-3.4 Q5.4,0 3,3.4', skinShade(person.skin, 0.4), FINE),
    ),
  ];
}

/** On the back in shorts and seen from above, head to the left, with the lower thigh level. */
export function legsFromAbove(person: Person): { all: Drawing; hurt: Joints } {
  const pose = {
    hips: [0, 0],
    lean: -90,
    leftLeg: { to: [112, 10] },
    rightLeg: { to: [110, -30] },
    leftArm: { to: [-70, 110] },
    rightArm: { to: [-70, -110] },
  } as const;
  const dressed = frontFigure(person, pose);
  const bare = frontFigure({ ...person, bottom: person.skin }, pose);
  return {
    all: [
      dressed.body,
      bare.rightLeg,
      thighDetails(person, bare.right),
      bare.leftLeg,
      thighDetails(person, bare.left),
    ],
    hurt: bare.left,
  };
}

/** The same person in profile. */
export function lyingInShorts(person: Person, at: Point, face: Expression): SideFigure {
  const [x, y] = at;
  const pose = {
    face,
    nearArm: { elbow: [x - 36, y + 1], to: [x + 8, y + 11], hand: 'edge' },
  } as const;
  const dressed = lying(person, at, pose);
  const bare = lying({ ...person, bottom: person.skin }, at, pose);
  const core = [
    bare.farLeg,
    thighDetails(person, bare.far),
    dressed.body,
    bare.nearLeg,
    thighDetails(person, bare.near),
    dressed.head,
  ];
  return { ...dressed, core, all: [core, dressed.nearArm] };
}
