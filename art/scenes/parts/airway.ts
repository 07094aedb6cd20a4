import {
  arrow,
  builds,
  camera,
  capsule,
  colours,
  dashed,
  ellipse,
  fill,
  FINE,
  line,
  locate,
  lying,
  place,
  shade,
  shape,
  shift,
  skinShade,
  type ArmPose,
  type Drawing,
  type Expression,
  type Person,
  type Placement,
  type Point,
  type SideFigure,
} from '../../kit';
import { arm } from '../../kit/arms';
import { headLandmarks, sideHead } from '../../kit/head';

/** A casualty on the back, head to the left, and a rescuer who kneels behind and bends low. */
export interface AirwayScene {
  patient: SideFigure;
  all: Drawing;
}

/** Everything in a stoop is measured from the casualty's mouth. */
interface Stoop {
  head: Placement;
  face: Expression;
  foreheadHand: ArmPose;
  pinch?: Drawing;
}

const FLOOR: Point = [200, 260];
const BACK = 'M-38,-18 C-52,-22 -58,-36 -52,-48 C-42,-66 -12,-64 8,-54 L8,-38 Q-10,-10 -38,-18Z';
const LEGS = [capsule([-44, -32], 15, [-38, 14], 10), capsule([-24, -30], 15, [-12, 12], 10)];
const COLLAR: Placement = { at: [-13, -28], rotate: 36 };

function neck(person: Person, head: Placement): Drawing {
  const { neckRadius } = builds[person.build];
  return [
    place(COLLAR, fill(ellipse([0, 0], neckRadius + 3.4, neckRadius + 4), shade(person.top, 0.3))),
    shape(
      capsule(COLLAR.at, neckRadius + 1, locate(head, [-2, 6]), neckRadius + 0.6),
      skinShade(person.skin, 0.08),
    ),
  ];
}

/** The rescuer's face goes behind the casualty's, so that the nose and the chin stay in view. */
function stoopOver(
  person: Person,
  patient: SideFigure,
  { head, face, foreheadHand, pinch = false }: Stoop,
): Drawing {
  const nearArm = arm(person, { root: [-35, -30], rest: 90, side: 1, scale: 1 }, foreheadHand);
  const farArm = arm(
    person,
    { root: [6, -48], rest: 90, side: -1, scale: 1 },
    {
      to: shift(fromMouth(patient, patient.at.chin), 1.8, 2.2),
      elbow: [42, -38],
      hand: 'twoFingers',
      angle: 163,
      flip: true,
    },
  );
  return [
    place({ at: patient.at.mouth }, [
      shape(LEGS, person.bottom),
      shape([BACK, nearArm.stub, farArm.stub], person.top),
      line('M-21,-42 Q-28,-51 -39,-52', shade(person.top, 0.28), FINE),
      farArm.drawing,
      neck(person, head),
      place({ ...head, scale: builds[person.build].head }, sideHead(person, face)),
    ]),
    patient.all,
    place({ at: patient.at.mouth }, [nearArm.drawing, pinch]),
  ];
}

/** A thumb and a forefinger closed on the nostrils, the other fingers curled over the forehead. */
function pinchingHand(person: Person, nose: Point): Drawing {
  const skin = person.gloves ?? person.skin;
  const back = 'M-23,-3.6 Q-19,-5 -15,-8.5 L-11,-6 Q-14,-2 -11,2 Q-16,7 -23,3.6';
  const forefinger = [
    capsule([-14, -7.4], 2.2, [-6, -7.4], 1.8),
    capsule([-6, -7.4], 1.8, [-0.6, -2], 1.6),
  ];
  const thumb = [capsule([-17, 1.6], 3.4, [-8, 2], 2.2), capsule([-8, 2], 2.2, [0.6, 3], 1.9)];
  return place({ at: nose }, [
    shape(
      [capsule([-12, -5], 1.7, [-7, -3.6], 1.5), capsule([-13, -2], 1.7, [-8.4, -0.8], 1.5)],
      skinShade(skin),
    ),
    shape([back, ...forefinger, ...thumb], skin),
    fill(capsule([-26, 0], 3.4, [-21, 0], 3.6), skin),
  ]);
}

function fromMouth({ at }: SideFigure, point: Point): Point {
  return shift(point, -at.mouth[0], -at.mouth[1]);
}

/** Head tilted, chin lifted, a cheek over the mouth and the eyes on the chest. */
export function checkingBreathing(helper: Person, person: Person, at: Point = FLOOR): AirwayScene {
  const patient = lying(person, at, { headTilt: -28, face: 'gasping' });
  const head: Placement = { at: [4, -26], rotate: 34 };
  const foreheadHand: ArmPose = {
    to: shift(fromMouth(patient, patient.at.forehead), -3, 3),
    elbow: [-57, -4],
    hand: 'flat',
    angle: 52,
    flip: true,
  };
  const eye = locate({ at: patient.at.mouth }, locate(head, headLandmarks.side.eye));
  return {
    patient,
    all: [
      stoopOver(helper, patient, { head, face: 'worried', foreheadHand }),
      dashed(`M${shift(eye, 9, 3)} L${shift(patient.at.stomach, 0, -3)}`),
    ],
  };
}

/** Mouth to mouth: head tilted, chin lifted, nose pinched, and an arrow for the rising chest. */
export function givingBreaths(helper: Person, person: Person, at: Point = FLOOR): AirwayScene {
  const patient = lying(person, at, { headTilt: -28 });
  const head: Placement = { at: [1, -17], rotate: 56 };
  const nose = fromMouth(patient, patient.at.nose);
  const pinch = pinchingHand(helper, nose);
  const foreheadHand: ArmPose = {
    to: shift(nose, -22, 0),
    elbow: [-60, 0],
    hand: 'hidden',
  };
  return {
    patient,
    all: [
      stoopOver(helper, patient, { head, face: 'calm', foreheadHand, pinch }),
      arrow(shift(patient.at.mouth, -4, -7), shift(patient.at.mouth, 14, 15), {
        bow: -3,
        width: 3,
        colour: colours.blue,
      }),
      arrow(shift(patient.at.breastbone, 5, 8), shift(patient.at.breastbone, 5, -12), {
        width: 3.4,
      }),
    ],
  };
}

/** Frames the faces and the chest, and leaves the top right corner free for labels. */
export const airwayCloseUp = ({ patient, all }: AirwayScene, ground: Drawing = false): Drawing =>
  camera({ on: patient.at.mouth, at: [176, 190], zoom: 2.45 }, [ground, all]);
