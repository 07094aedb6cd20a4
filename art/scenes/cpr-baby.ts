import {
  arrow,
  bystander,
  camera,
  casualty,
  colours,
  defibrillator,
  ellipse,
  fill,
  forbidden,
  forearm,
  frontFigure,
  halo,
  inset,
  label,
  line,
  phone,
  place,
  rescuer,
  shift,
  sideFigure,
  sound,
  standing,
  stopwatch,
  walking,
  type Drawing,
  type Scenes,
  type SideFigure,
  type SidePose,
} from '../kit';
import { airwayHands, lyingBaby, table } from './parts/babyLying';
import { thumbsFromAbove, thumbsInProfile } from './parts/babyThumbs';

const awa = rescuer('awa');
const noah = casualty('noah');
const bareNoah = casualty('noah', { bareChest: true });

const standingAtFeet = (pose: Partial<SidePose>): SideFigure =>
  sideFigure(awa, {
    ...standing(awa, { at: [68, 102], facing: 'left' }),
    lean: 36,
    headTilt: 8,
    face: 'worried',
    ...pose,
  });

function response(): Drawing {
  const baby = lyingBaby(noah);
  const helper = standingAtFeet({
    face: 'speaking',
    nearArm: { to: shift(baby.at.navel, 1, 8), hand: 'edge', angle: 176 },
  });
  return camera({ on: [10, -54], zoom: 2.05 }, [
    helper.core,
    table(-72, 50),
    baby.all,
    helper.nearArm,
    sound(shift(helper.at.mouth, -5, 4), 140, 0.8),
  ]);
}

/** The rescuer bends over the table from behind it: a hand on the forehead, a finger under the chin. */
function overAirway(
  baby: SideFigure,
  head: Pick<SidePose, 'headAt' | 'headTilt' | 'headView' | 'face'>,
): Drawing {
  const { onHead, onChin } = airwayHands(baby);
  const helper = frontFigure(awa, {
    hips: [-47, 4],
    foreshorten: 0.74,
    ...head,
    leftArm: { ...onHead, elbow: [-98, -20] },
    rightArm: { ...onChin, elbow: [13, -38] },
  });
  return [helper.core, table(-106, 50), baby.all, helper.leftArm, helper.rightArm, helper.head];
}

function breathing(): Drawing {
  const baby = lyingBaby(noah);
  return [
    camera({ on: [-29, -36], zoom: 2.4 }, [
      overAirway(baby, {
        headAt: shift(baby.at.mouth, -4, -25),
        headView: 'right',
        headTilt: 20,
        face: 'worried',
      }),
    ]),
    stopwatch({ at: [252, 58], scale: 1.2 }),
    label([340, 58], '≤ 10 s', { size: 22 }),
  ];
}

function atTheTable(): Drawing {
  const baby = lyingBaby(bareNoah, { nearArm: { elbow: [-40, 1], to: [-56, 2] } });
  const { arms, hands } = thumbsInProfile(awa, baby);
  const helper = standingAtFeet(arms);
  return [helper.farArm, helper.core, table(-110, 50), baby.all, helper.nearArm, hands];
}

const pressArrow = arrow([-23, -54], [-23, -30], { width: 4.5 });

function call(): Drawing {
  return [
    camera({ on: [-14, -52], zoom: 1.88 }, [
      atTheTable(),
      pressArrow,
      phone({ at: [-90, -19.5], number: '15', speaker: true, scale: 0.7 }),
    ]),
    label([42, 36], '15', { size: 20 }),
    label([98, 36], '18', { size: 20 }),
    label([161, 36], '112', { size: 20 }),
  ];
}

function compress(): Drawing {
  return [
    halo([126, 150], 120),
    camera({ on: [0, 0], zoom: 3.7, at: [126, 172] }, thumbsFromAbove(bareNoah, awa, 'closed')),
    inset({ at: [318, 180], radius: 64, on: [-24, -21], zoom: 2.4 }, atTheTable()),
    arrow([318, 124], [318, 164]),
    label([318, 36], '× 15', { size: 24 }),
    label([314, 86], '100–120/min', { size: 18 }),
    label([318, 270], '≈ 4 cm', { size: 19 }),
  ];
}

function breaths(): Drawing {
  const baby = lyingBaby(bareNoah);
  const fromAbove = frontFigure(bareNoah, { hips: [0, 0], face: 'gasping' });
  const seal = ellipse([0, 9.4], 7.4, 7);
  return [
    camera({ on: [-29, -42], zoom: 2.4 }, [
      overAirway(baby, {
        headAt: shift(baby.at.mouth, -2, -15),
        headView: 'right',
        headTilt: 50,
        face: 'speaking',
      }),
      arrow([-22, -9], [-22, -23], { width: 2.6 }),
    ]),
    inset({ at: [328, 72], radius: 60, on: fromAbove.at.head, zoom: 3.6 }, [
      fromAbove.all,
      place(fromAbove.onHead, [fill(seal, colours.red, 0.15), line(seal, colours.red, 3)]),
    ]),
    label([56, 46], '× 2', { size: 24 }),
    label([140, 46], '≈ 1 s', { size: 24 }),
  ];
}

function keepGoing(): Drawing {
  const karim = bystander('karim');
  const witness = sideFigure(karim, {
    ...walking(karim, { at: [-146, 102] }),
    nearArm: { to: [-97, -68], hand: 'fist', angle: 20 },
    farArm: { to: [-162, -14] },
  });
  return [
    camera({ on: [-48, -48], zoom: 1.42 }, [
      witness.farArm,
      witness.core,
      atTheTable(),
      pressArrow,
      defibrillator({ at: [-94, -43], scale: 0.6 }),
      witness.nearArm,
    ]),
    label([186, 40], '15 : 2', { size: 26 }),
  ];
}

function avoid(): Drawing {
  const baby = lyingBaby(noah, { headTilt: -52, lean: -80 });
  const hand = forearm(awa, {
    from: [-108, -38],
    to: shift(baby.at.forehead, -9, 0),
    hand: 'flat',
  });
  return [
    inset({ at: [200, 150], radius: 132, on: [-42, -27], zoom: 3 }, [
      table(-106, 50),
      baby.all,
      hand,
    ]),
    arrow([160, 138], [112, 140], { bow: -12 }),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'cpr-baby-response': response,
  'cpr-baby-breathing': breathing,
  'cpr-baby-call': call,
  'cpr-baby-compress': compress,
  'cpr-baby-breaths': breaths,
  'cpr-baby-continue': keepGoing,
  'cpr-baby-avoid': avoid,
};
