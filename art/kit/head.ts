import type { Person } from './cast';
import { band, fill, FINE, line, rim, shape, type Drawing } from './drawing';
import { frontFeatures, opensMouth, sideFeatures, type Expression } from './faces';
import type { Point } from './geometry';
import { hairStyles } from './hair';
import { colours, hairColours, mix, skinShade } from './palette';
import { ellipse, type Path } from './paths';

export type HeadLandmark =
  'head' | 'crown' | 'forehead' | 'eye' | 'nose' | 'mouth' | 'chin' | 'ear';

/** Around a head centred on [0, 0]. In profile the head faces right. */
export const headLandmarks: Record<'side' | 'front', Record<HeadLandmark, Point>> = {
  side: {
    head: [0, 0],
    crown: [0, -20],
    forehead: [13, -10],
    eye: [9.4, -1],
    nose: [17.5, 5],
    mouth: [14.5, 11],
    chin: [11.5, 19],
    ear: [-2.5, 2],
  },
  front: {
    head: [0, 0],
    crown: [0, -20],
    forehead: [0, -9],
    eye: [5.8, 0],
    nose: [0, 5.5],
    mouth: [0, 11],
    chin: [0, 19],
    ear: [14.5, 2],
  },
};

const FACE = 'M-14,-3 C-14,-24.5 14,-24.5 14,-3 C14,11 8,19 0,19 C-8,19 -14,11 -14,-3Z';
const ROUND_FACE =
  'M-14.6,-3 C-16,-24.5 16,-24.5 14.6,-3 C17,13 9,18.5 0,18.5 C-9,18.5 -17,13 -14.6,-3Z';

const isYoung = ({ build }: Person): boolean => build === 'infant' || build === 'child';
const blush = ({ skin }: Person, at: Point): Drawing =>
  fill(ellipse(at, 2.9, 2.1), mix(skin, '#E8604C', 0.17));
const crease = ({ skin }: Person, path: Path): Drawing => band(path, skinShade(skin, 0.55), 0.7);
const wrinkles = (person: Person, path: Path): Drawing =>
  person.hairColour === hairColours.grey && band(path, skinShade(person.skin, 0.3), 0.55);

function profile(person: Person, face: Expression): Path {
  const nose = isYoung(person)
    ? 'Q14,1.5 16.3,3.6 Q17.4,6 14.8,7'
    : 'Q15.4,1 17.4,3.8 Q18.4,6.2 14.7,7';
  const mouth = opensMouth(face)
    ? 'L14.8,8.8 L9.6,10.4 Q9,12.4 13.4,14.6'
    : 'Q15.4,9.6 14.4,11 Q14.9,12.4 13.7,14';
  return `M-15,-3 C-16,-14 -8,-19 0,-19 C9,-19 15,-13 14,-2 ${nose} ${mouth}
    Q14,19.4 8.5,18.8 C3,18 -2,15.5 -5,11 C-10,9.5 -14.5,4 -15,-3Z`;
}

/** Hair over skin: a full outline around both, and only a fine line where they meet. */
function withHair(person: Person, skin: Path[], hair: Path[]): Drawing {
  return [
    hair.map(rim),
    shape(skin, person.skin),
    hair.map((path) => line(path, colours.ink, 1.5 * FINE)),
    hair.map((path) => fill(path, person.hairColour)),
  ];
}

export function sideHead(person: Person, face: Expression): Drawing {
  const ear = 'M0,-0.5 C-2,-4 -6.5,-2.5 -5.8,2 C-5.4,5.5 -2,7.5 -0.2,5.5';
  return [
    opensMouth(face) && fill('M14.4,8.5 L8,9 V14 L13.2,15Z', '#7A2A2A'),
    withHair(person, [profile(person, face)], hairStyles[person.hair].side),
    person.hair !== 'bob' && [
      fill(ear, person.skin),
      line(ear, colours.ink, FINE),
      crease(person, 'M-2,0.2 Q-4.4,0.6 -2.6,3.8'),
    ],
    blush(person, [7, 6]),
    wrinkles(person, 'M12.5,6.5 Q9.5,8 8.6,11.5 M8,-9 H12 M5.6,0 L4,1'),
    sideFeatures(face),
  ];
}

const ears = [ellipse([-14.5, 2], 2.4, 3.8), ellipse([14.5, 2], 2.4, 3.8)];

export function frontHead(person: Person, face: Expression): Drawing {
  const hair = hairStyles[person.hair];
  const skin = [isYoung(person) ? ROUND_FACE : FACE, ...(person.hair === 'bob' ? [] : ears)];
  return [
    shape([...hair.behind, ...hair.front], person.hairColour),
    shape(skin, person.skin),
    hair.front.map((path) => fill(path, person.hairColour)),
    blush(person, [-8.4, 6.4]),
    blush(person, [8.4, 6.4]),
    crease(person, 'M-2,5.6 Q0,7.4 2,5.6'),
    wrinkles(person, 'M-4,7 Q-6.4,9 -6.4,12 M4,7 Q6.4,9 6.4,12 M-5,-8 Q0,-9 5,-8'),
    frontFeatures(face),
  ];
}

export const backHead = (person: Person): Drawing =>
  withHair(person, [ellipse([0, -2], 14.4, 17), ...ears], hairStyles[person.hair].back);
