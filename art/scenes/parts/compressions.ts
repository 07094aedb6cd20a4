import {
  band,
  box,
  builds,
  capsule,
  colours,
  compressing,
  fill,
  frontFigure,
  inset,
  mix,
  OUTLINE,
  shape,
  shift,
  toSvg,
  type Drawing,
  type FrontFigure,
  type LegPose,
  type Path,
  type Person,
  type Point,
  type SideFigure,
} from '../../kit';

type Bones = readonly [root: Path, knuckle: Path, tip: Path];

const BONE = '#FFF7EA';

/** Draw `behind`, then the casualty, then `inFront`. */
export interface Compressions {
  behind: Drawing;
  inFront: Drawing;
}

/** Two-handed compressions by someone who watches the casualty's face. */
export function twoHanded(
  person: Person,
  chest: Point,
  looks: 'left' | 'right' = 'left',
): Compressions {
  const { figure, inFront } = compressing(person, chest);
  const side = looks === 'left' ? -1 : 1;
  const { head } = frontFigure(person, {
    hips: figure.at.hips,
    face: 'worried',
    headView: looks,
    headTilt: 20 * side,
    headAt: shift(figure.at.head, 5 * side, 4),
  });
  return { behind: [figure.body, figure.leftLeg, figure.rightLeg, head], inFront };
}

/** A child's compressions: one locked arm on the breastbone, the other hand on the forehead. */
export function oneHanded(person: Person, { at }: SideFigure): Compressions {
  const { shoulder, arm, trunk } = builds[person.build];
  const from = (dx: number, dy: number): Point => shift(at.breastbone, dx, dy);
  const height = arm.bones[0] + arm.bones[1] + 3;
  const spine = -shoulder - 3;
  const foreshorten = 0.82;
  const foldedLeg = (dx: number): LegPose => ({
    knee: from(spine + dx, 10),
    to: from(spine + dx, 9),
    foot: 'hidden',
  });
  const figure = frontFigure(person, {
    hips: from(spine, trunk * foreshorten - height),
    foreshorten,
    face: 'worried',
    headView: 'right',
    headTilt: 22,
    leftArm: {
      to: shift(at.forehead, -6, 0),
      elbow: from(spine - 34, -38),
      hand: 'flat',
      angle: 96,
    },
    rightArm: {
      to: at.breastbone,
      elbow: from(-3, -height / 2),
      hand: 'heel',
      angle: -8,
      flip: true,
    },
    leftLeg: foldedLeg(-17),
    rightLeg: foldedLeg(19),
  });
  return { behind: figure.core, inFront: [figure.leftArm, figure.rightArm] };
}

/** A slice across the chest: the ribs meet at the breastbone, whose top is at [0, 0]. */
const chestSlice = ({ skin }: Person): Drawing => [
  shape('M-52,40 C-52,8 -30,0 0,0 C30,0 52,8 52,40Z', skin),
  band('M-8,5 C-30,5.5 -46,14 -46,40 M8,5 C30,5.5 46,14 46,40', BONE, 3),
  shape(box([0, 4.4], 13, 5, 2.5), colours.red),
];

/** A finger from its root, round its knuckle, to its tip. The root melts into the hand. */
function finger([root, knuckle, tip]: Bones, skin: string, width = 3.1): Drawing {
  const path = `M${root} Q${knuckle} ${tip}`;
  const outline: Drawing = (zoom) =>
    toSvg(band(path, colours.ink, width + (2 * OUTLINE) / zoom), zoom);
  return [outline, band(path, skin, width), band(`M${root} h0`, skin, width + 1.5)];
}

/** From the side, the heel at [0, 0] and the fingers raised to the right. */
function lowerHand(skin: string): Drawing {
  const outline =
    'M-2,-70 L-4.6,-12 Q-6,0 0,0 C6,0 10,-2 15,-4.2 L13,-16 Q7,-12 4.6,-13.5 L12,-70Z';
  return [
    shape(outline, skin),
    finger(['12,-14', '19,-18', '24,-22'], skin),
    finger(['13,-11.4', '22,-15', '28.5,-20'], skin),
    finger(['13,-8.4', '23,-11.4', '30.5,-16.4'], skin),
    finger(['12,-5.6', '23,-8.6', '29.5,-11.6'], skin),
  ];
}

/** Lies on the lower hand, and hooks its fingers down between those of that hand. */
function upperHand(skin: string): Drawing {
  const outline =
    'M-22,-70 L-7.4,-18 Q-6,-7 0,-7 Q7,-8 11,-11 L19,-18 Q19,-23.4 13,-22.6 Q5,-19 1.6,-21.5 L-8,-70Z';
  return [
    shape(outline, skin),
    finger(['14,-20.2', '22.6,-22', '24,-15.4'], skin),
    finger(['13,-18', '20,-19.4', '20.8,-11'], skin),
    finger(['11,-15', '16.6,-16', '17.2,-8'], skin),
    finger(['8,-11.8', '13,-12.6', '13.4,-6.6'], skin),
    finger(['-2,-11', '0,-5.6', '6,-4.6'], skin, 3.9),
  ];
}

/** A round close-up of the heel on the breastbone, with daylight between the fingers and the ribs. */
export function heelCloseUp(
  helper: Person,
  person: Person,
  disc: { at: Point; radius: number; from?: Point },
): Drawing {
  const hands =
    person.build === 'child'
      ? [lowerHand(helper.skin), finger(['2,-4.6', '9,-3.6', '17,-6.4'], helper.skin, 3.7)]
      : [lowerHand(helper.skin), upperHand(mix(helper.skin, colours.white, 0.12))];
  return inset({ ...disc, on: [7, -14], zoom: disc.radius / 33 }, [chestSlice(person), hands]);
}

/** The breastbone of someone seen from the front. */
export const breastbone = ({ on, scale }: FrontFigure): Drawing =>
  fill(capsule(on(0, 1), 3.6 * scale, on(0, 0.62), 2.4 * scale), BONE);
