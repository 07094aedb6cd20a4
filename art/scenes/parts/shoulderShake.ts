import {
  arrow,
  builds,
  floorShadow,
  lying,
  shift,
  sideFigure,
  sittingOnHeels,
  sound,
  type Drawing,
  type Person,
} from '../../kit';

/** A kneeling rescuer calls to a casualty and shakes both shoulders. The floor is at y = 260. */
export function shakingShoulders(helper: Person, person: Person): Drawing {
  const patient = lying(person, [130 + builds[person.build].trunk, 260]);
  const { shoulder } = patient.near;
  const figure = sideFigure(helper, {
    ...sittingOnHeels(helper, { at: shift(shoulder, 74, -14), facing: 'left' }),
    lean: 58,
    face: 'speaking',
    headTilt: -14,
    nearArm: { to: shift(shoulder, 7, 1), hand: 'grip', angle: 112 },
    farArm: { to: shift(shoulder, 1, -6), hand: 'grip', angle: 100 },
  });
  return [
    floorShadow([200, 248], 275, 50),
    figure.farArm,
    figure.core,
    patient.all,
    figure.nearArm,
    sound(shift(figure.at.mouth, -4, 4), 115, 0.9),
    arrow(shift(shoulder, -18, 28), shift(shoulder, 22, 28), { bothWays: true, width: 3.5 }),
  ];
}
