import {
  builds,
  colours,
  floorShadow,
  line,
  lying,
  place,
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
    ...sittingOnHeels(helper, { at: shift(shoulder, 74, -2), facing: 'left' }),
    lean: 48,
    face: 'speaking',
    headTilt: -14,
    nearArm: { to: shift(shoulder, 7, 1), hand: 'grip', angle: 112 },
    farArm: { to: shift(shoulder, 9, -4), hand: 'grip', angle: 100 },
  });
  return [
    floorShadow([200, 248], 275, 50),
    figure.farArm,
    figure.core,
    patient.all,
    figure.nearArm,
    sound(shift(figure.at.mouth, -4, 4), 115, 0.9),
    place(
      { at: [shoulder[0] + 4, 269] },
      line('M-16,0 l4,-4 l6,7 l6,-7 l6,7 l6,-7 l4,4', colours.red, 2.4),
    ),
  ];
}
