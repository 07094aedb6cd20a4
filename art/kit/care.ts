import { builds } from './builds';
import type { Person } from './cast';
import { fill, FINE, line, place, shape, type Drawing } from './drawing';
import {
  frontFigure,
  sideFigure,
  type FrontFigure,
  type FrontPose,
  type SideFigure,
  type SidePose,
} from './figure';
import { shift, towards, type Placement, type Point } from './geometry';
import { colours, mix, shade, skinShade } from './palette';
import { box, capsule, contour, curve, openCapsule } from './paths';
import { lyingOnBack } from './poses';

/** Someone on the back in profile, head to the left. `at` is the floor under the hips. */
export const lying = (person: Person, at: Point, pose: Partial<SidePose> = {}): SideFigure =>
  sideFigure(person, { ...lyingOnBack(person, { at }), ...pose });

/** Someone in profile who holds a phone to the ear with the near hand. */
export function phoning(person: Person, pose: SidePose): SideFigure {
  const { at, scale } = sideFigure(person, pose);
  const forwards = pose.facing === 'right' ? scale : -scale;
  const nearArm = { to: shift(at.ear, forwards, 19 * scale), hand: 'grip' } as const;
  const figure = sideFigure(person, { ...pose, face: 'speaking', nearArm });
  const handset = place(
    { at: shift(at.ear, -forwards, 4 * scale), scale, rotate: -15 * Math.sign(forwards) },
    shape(box([0, 0], 9, 21, 2), colours.slate),
  );
  const holding = [handset, figure.nearArm];
  return { ...figure, nearArm: holding, all: [figure.farArm, figure.core, holding] };
}

/** A bare chest from the front that fills the picture, from the head to the hips. */
export function bareTorso(person: Person, pose: Partial<FrontPose> = {}): FrontFigure {
  const { trunk, neckLength, head } = builds[person.build];
  const scale = 292 / (trunk + neckLength + 34 * head);
  return frontFigure(
    { ...person, bareChest: true },
    { hips: [200, 304], scale, face: 'closed', ...pose },
  );
}

/** Two stacked hands with laced fingers, seen from the fingertips. `at` is under the lower heel. */
function lacedHands(person: Person, placement: Placement): Drawing {
  const skin = person.gloves ?? person.skin;
  const fingers = [-5.7, -1.9, 1.9, 5.7].map((x) =>
    openCapsule([x * 0.9, -10], 1.7, [x, -3.6], 1.5),
  );
  return place(placement, [
    shape(capsule([-6, -4], 4, [6, -4], 4), skinShade(skin, 0.12)),
    shape('M-7.6,-17 Q-11,-11 -8,-7.5 H8 Q11,-11 7.6,-17', skin),
    fill('M-7,-19 H7 L7.6,-15 H-7.6Z', skin),
    fingers.map((finger) => [line(finger, colours.ink, 1.6 * FINE), fill(finger, skin)]),
  ]);
}

/**
 * Someone who faces the reader, kneels behind a casualty and presses on `chest` with locked arms.
 * Draw `behind`, then the casualty, then `inFront`.
 */
export function compressing(
  person: Person,
  chest: Point,
  scale = 1,
): { figure: FrontFigure; behind: Drawing; inFront: Drawing } {
  const { arm, trunk, shoulder, hand } = builds[person.build];
  const from = (dx: number, dy: number): Point => shift(chest, dx * scale, dy * scale);
  const height = arm.bones[0] + arm.bones[1] + 12;
  const foreshorten = 0.88;
  const lockedArm = (side: number): FrontPose['leftArm'] => ({
    elbow: from(side * (shoulder / 2 + 1.5), -height * 0.56),
    to: from(side * 3.6 * hand, -18 * hand),
    hand: 'hidden',
  });
  const foldedLeg = (side: number): FrontPose['leftLeg'] => ({
    knee: from(side * 21, 15),
    to: from(side * 20, 14),
    foot: 'hidden',
  });
  const figure = frontFigure(person, {
    hips: from(0, trunk * foreshorten - height),
    foreshorten,
    scale,
    leftArm: lockedArm(-1),
    rightArm: lockedArm(1),
    leftLeg: foldedLeg(-1),
    rightLeg: foldedLeg(1),
  });
  return {
    figure,
    behind: figure.core,
    inFront: [
      figure.leftArm,
      figure.rightArm,
      lacedHands(person, { at: chest, scale: scale * hand }),
    ],
  };
}

/** Covers someone who lies on the back in profile, from the chest to past the feet. */
export function blanket(
  { person, on, near, rotate, scale }: SideFigure,
  colour: string = colours.teal,
): Drawing {
  const { depth, bust, belly, foot } = builds[person.build];
  const [top, ground] = [depth.chest + bust + 3, -depth.chest - 3];
  const end = towards(near.ankle, rotate + 90, 21 * foot * scale);
  const toes = shift(towards(near.ankle, rotate + 90, 10 * foot * scale), 0, -29 * foot * scale);
  const ridge = [
    on(top - 2, 0.9),
    on(top, 0.68),
    on(depth.hips + belly + 4, 0.3),
    shift(near.knee, 0, -21 * foot * scale),
    toes,
    shift(end, 0, -16 * foot * scale),
  ];
  return [
    shape(
      contour([...ridge, [end[0], on(ground, 0)[1]]], [on(ground, 0), on(ground, 0.9)]),
      colour,
    ),
    shape(
      contour([on(top - 1.5, 0.92), on(top + 0.5, 0.76)], [on(ground, 0.76), on(ground, 0.92)]),
      mix(colour, colours.white, 0.45),
    ),
    [0.2, -0.5].map((height) =>
      line(
        curve([on(8, height), on(-2, height - 0.14), on(ground + 4, height - 0.18)]),
        shade(colour, 0.3),
        FINE,
      ),
    ),
  ];
}
