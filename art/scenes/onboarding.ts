import {
  ambulance,
  band,
  between,
  box,
  bystander,
  camera,
  casualty,
  circle,
  colours,
  defibrillator,
  direction,
  floorShadow,
  frontFigure,
  halo,
  inset,
  lying,
  phoning,
  place,
  rescuer,
  shift,
  sound,
  towards,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import { twoHanded } from './parts/compressions';
import {
  bandageRoll,
  heart,
  medal,
  metronome,
  openKit,
  passedQuiz,
  plaster,
  sparkle,
} from './parts/onboardingProps';

const { blue, ink, red, teal, yellow } = colours;

interface Link {
  at: Point;
  radius: number;
  colour: string;
}

const outlinedBand = (path: string, colour: string, width: number): Drawing => [
  band(path, ink, width + 2.6),
  band(path, colour, width),
];

const ring = ({ at, radius, colour }: Link): Drawing => outlinedBand(circle(at, radius), colour, 9);

/** The small link that hooks one ring to the next. */
function shackle(from: Link, to: Link): Drawing {
  const rotate = direction(from.at, to.at);
  const at = between(towards(from.at, rotate, from.radius), towards(to.at, rotate, -to.radius));
  return place({ at, rotate }, outlinedBand(box([0, 0], 42, 17, 8.5), colours.paleGrey, 5.5));
}

/** Awa gives compressions to Henri, whose hips rest on [200, 260]. */
function resuscitation(): Drawing {
  const man = lying(casualty('henri'), [200, 260]);
  const helper = twoHanded(rescuer('awa'), man.at.breastbone);
  return [floorShadow([200, 258], 275, 26), helper.behind, man.all, helper.inFront];
}

function learn(): Drawing {
  const call: Link = { at: [96, 98], radius: 78, colour: blue };
  const compress: Link = { at: [216, 210], radius: 72, colour: red };
  const rescue: Link = { at: [322, 108], radius: 61, colour: yellow };
  const caller = phoning(bystander('claire'), { facing: 'right', hips: [0, 0] });
  return [
    inset({ ...call, on: [9, -84], zoom: 1.7 }, [
      caller.all,
      sound(shift(caller.at.mouth, 7, -4), -10, 0.8),
    ]),
    inset({ ...compress, on: [132, 194], zoom: 0.68 }, resuscitation()),
    inset({ ...rescue, on: [0, -44], zoom: 0.62 }, ambulance({ at: [0, 0] })),
    [call, compress, rescue].map(ring),
    shackle(call, compress),
    shackle(compress, rescue),
    heart({ at: [222, 62], rotate: 10, scale: 1.3 }),
    sparkle([72, 236], 1.4),
    sparkle([102, 262], 0.8, teal),
    sparkle([342, 228], 1.1, blue),
  ];
}

function quiz(): Drawing {
  const winner = frontFigure(rescuer('lina'), {
    hips: [0, 0],
    lean: -3,
    face: 'smile',
    headTilt: 8,
    leftArm: { elbow: [-45, -93], to: [-51, -131], hand: 'fist' },
    rightArm: { elbow: [39, -95], to: [45, -133], hand: 'fist' },
  });
  return [
    halo([200, 160], 140),
    camera({ on: [0, 0], zoom: 1.7, at: [126, 290] }, winner.all),
    passedQuiz({ at: [306, 146], rotate: 6 }),
    medal({ at: [352, 226], rotate: -10, scale: 1.1 }),
    sparkle([136, 40], 1.5),
    sparkle([98, 50], 0.9, teal),
    sparkle([200, 196], 0.8, red),
    sparkle([36, 196], 1.1),
  ];
}

const emergency = (): Drawing => [
  halo([190, 156], 138),
  metronome({ at: [312, 112], rotate: 6, scale: 0.8 }),
  camera({ on: [200, 260], zoom: 1.36, at: [200, 274] }, resuscitation()),
  sound([256, 92], 180, 2),
];

const shop = (): Drawing => [
  halo([200, 150], 138),
  floorShadow([200, 256], 370, 50),
  openKit({ at: [142, 244] }),
  defibrillator({ at: [312, 192], scale: 1.8 }),
  bandageRoll({ at: [216, 262], scale: 0.95 }),
  plaster({ at: [70, 258], rotate: 12 }),
  sparkle([296, 70], 1.5),
  sparkle([336, 94], 0.8, teal),
  sparkle([28, 62], 0.9, blue),
];

export const scenes: Scenes = {
  'onboarding-learn': learn,
  'onboarding-quiz': quiz,
  'onboarding-emergency': emergency,
  'onboarding-shop': shop,
};
