import {
  band,
  between,
  builds,
  cable,
  circle,
  colours,
  contour,
  curve,
  defibrillator,
  drop,
  fill,
  forearm,
  frontFigure,
  line,
  locate,
  pad,
  place,
  shape,
  shift,
  sideFigure,
  sittingOnHeels,
  toSvg,
  type Drawing,
  type FrontFigure,
  type Person,
  type Placement,
  type Point,
} from '../../kit';
import { cuff, resize } from '../../kit/limb';

const POWER_BUTTON: Point = [-18, 19];

/** The defibrillator, with its power button marked. */
export const device = (placement: Placement): Drawing => [
  defibrillator(placement),
  place(
    placement,
    place({ at: POWER_BUTTON }, [
      shape(circle([0, 0], 7), colours.white),
      band('M-2.4,-2.6 A3.8,3.8 0 1 0 2.4,-2.6 M0,-4.4 V0', colours.green, 1.4),
    ]),
  ),
];

export const powerButton = (placement: Placement): Point => locate(placement, POWER_BUTTON);

/** Someone who kneels on the left of a defibrillator and presses its power button. */
export function switchingOn(person: Person, placement: Placement): Drawing {
  const figure = sideFigure(person, {
    ...sittingOnHeels(person, { at: shift(locate(placement, [-30, 31]), -66, -2) }),
    lean: 30,
    headTilt: 6,
    nearArm: { to: shift(powerButton(placement), -3, -3), hand: 'point' },
    farArm: { to: locate(placement, [-4, -40]), hand: 'grip' },
  });
  return [figure.farArm, figure.core, device(placement), figure.nearArm];
}

/** A woman's pads lie on bare skin, clear of her bra, whose right strap is slipped off. */
export function padsOnWoman(figure: FrontFigure): {
  upper: Placement;
  lower: Placement;
  slippedStrap: Drawing;
} {
  const { on, rotate, scale, person } = figure;
  const { chest } = builds[person.build].width;
  const shoulder = [on(-20.5, 1.1), on(-13.6, 1.146), on(-7, 1.19)];
  return {
    upper: { at: on(-chest * 0.52, 0.965), rotate: rotate + 90, scale: scale * 0.92 },
    lower: { at: on(chest * 0.77, 0.515), rotate: rotate + 10, scale: scale * 0.92 },
    slippedStrap: [
      fill(contour(shoulder, [on(-9, 0.89), on(-16, 0.89)]), person.skin),
      line(curve(shoulder)),
    ],
  };
}

const FLATTEN = 0.8;

/** On the back, head to the right, seen from high enough for both pads and their cables to show. */
export function wiredUp(
  person: Person,
  hips: Point,
  machine: Placement,
  sag = 14,
): { chest: Point; all: Drawing } {
  const figure = frontFigure(
    { ...person, bareChest: true },
    {
      hips,
      lean: 90,
      headView: 'left',
      face: 'closed',
      leftLeg: { foot: 'left' },
      rightLeg: { foot: 'left' },
    },
  );
  const { upper, lower, slippedStrap } = padsOnWoman(figure);
  const body = [
    figure.body,
    figure.leftLeg,
    figure.rightLeg,
    figure.leftArm,
    figure.rightArm,
    slippedStrap,
  ];
  const flattened =
    (drawing: Drawing): Drawing =>
    (zoom) =>
      `<g transform="matrix(1 0 0 ${FLATTEN} 0 ${hips[1] * (1 - FLATTEN)})">${toSvg(drawing, zoom)}</g>`;
  const cables = [upper, lower].map(({ at }) =>
    cable(between([at[0], hips[1]], at, FLATTEN), machine.at, sag),
  );
  return {
    chest: figure.at.breastbone,
    all: [
      flattened(body),
      figure.head,
      cables,
      flattened([pad(upper), pad(lower)]),
      device(machine),
    ],
  };
}

/** A shirt pulled wide open, on someone seen from the front. */
export function openShirt({ person, on, left, right, scale }: FrontFigure): Drawing {
  const { width, arm, neckRadius } = builds[person.build];
  return [
    { side: -1, joints: left },
    { side: 1, joints: right },
  ].map(({ side, joints }) => {
    const chain = { root: joints.shoulder, joint: joints.elbow, end: joints.wrist };
    const sleeve = cuff(chain, resize(arm.radii, scale, 1), person.top, 0.58);
    const front = contour(
      [
        on(side * (neckRadius + 3), 1.18),
        on(side * (width.chest - 3), 0.92),
        on(side * (width.waist - 1), 0.45),
        on(side * (width.hips - 3), 0.12),
      ],
      [
        on(side * (width.hips + 4), 0.14),
        on(side * (width.chest + 1), 0.6),
        on(side * (width.chest + 1), 1.11),
      ],
    );
    return [sleeve.outline, shape([front, sleeve.stub], person.top), sleeve.colour];
  });
}

/** A hand from the left wipes a wet chest with a towel. */
export function wipingChest(helper: Person, { on, at, scale }: FrontFigure): Drawing {
  const centre = shift(at.breastbone, -6 * scale, -12 * scale);
  const drops = [on(12, 0.98), on(11, 0.55), on(-9, 0.53), on(1, 0.5)];
  return [
    drops.map((spot) => drop({ at: spot, scale: scale * 0.42 }, colours.water)),
    place({ at: centre, scale, rotate: -12 }, [
      shape('M-15,-11 Q0,-14 15,-11 Q13,0 16,11 Q0,9 -14,13 Q-17,0 -15,-11Z', colours.white),
      band('M11.5,-11 Q9.5,0 12.4,10', colours.teal, 1.8),
    ]),
    forearm(helper, {
      from: shift(centre, -96 * scale, 26 * scale),
      to: shift(centre, -7 * scale, 2 * scale),
      scale,
    }),
  ];
}
