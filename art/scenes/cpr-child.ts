import {
  arrow,
  bystander,
  camera,
  casualty,
  CENTRE,
  circle,
  colours,
  FINE,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  inset,
  kneelingFront,
  label,
  line,
  lying,
  phoning,
  place,
  rescuer,
  shape,
  shift,
  stopwatch,
  walking,
  type Drawing,
  type Point,
  type Scenes,
} from '../kit';
import { airwayCloseUp, checkingBreathing, givingBreaths } from './parts/airway';
import { heelCloseUp, oneHanded } from './parts/compressions';
import { device, switchingOn } from './parts/defibrillation';
import { shakingShoulders } from './parts/shoulderShake';

const helper = rescuer('marc');
const boy = casualty('leo');
const bareChested = casualty('leo', { bareChest: true });

const ball = (at: Point): Drawing =>
  place({ at }, [
    shape(circle([0, 0], 13), colours.orange),
    line('M-13,0 H13 M0,-13 V13 M-9,-9 Q-2,0 -9,9 M9,-9 Q2,0 9,9', colours.ink, FINE),
  ]);

function compressions(): Drawing {
  const child = lying(bareChested, [200, 260]);
  const { behind, inFront } = oneHanded(helper, child);
  return [behind, child.all, inFront];
}

function response(): Drawing {
  return camera({ on: [196, 198], zoom: 1.6 }, [shakingShoulders(helper, boy), ball([290, 232])]);
}

function breathing(): Drawing {
  return [
    airwayCloseUp(checkingBreathing(helper, boy), floorShadow([200, 256], 340, 36)),
    stopwatch({ at: [348, 50], scale: 1.05 }),
    label([348, 98], '≤ 10 s', { size: 19 }),
  ];
}

function call(): Drawing {
  const witness = bystander('awa');
  const stride = walking(witness, { at: [330, 226], facing: 'left', scale: 0.72 });
  const runner = phoning(witness, { ...stride, farArm: { to: [292, 128], hand: 'fist' } });
  const pointing = frontFigure(helper, {
    ...kneelingFront(helper, { at: [156, 250], scale: 0.9 }),
    headView: 'right',
    face: 'speaking',
    rightArm: { to: [266, 116], hand: 'point', flip: true },
  });
  return [
    camera({ on: [254, 158], zoom: 1.24 }, [
      floorShadow([250, 244], 310, 60),
      pointing.all,
      lying(boy, [200, 260]).all,
      device({ at: shift(runner.far.hand, 0, 24), scale: 0.58 }),
      runner.all,
    ]),
    ['15', '18', '112'].map((number, row) => label([360, 34 + row * 40], number, { size: 19 })),
  ];
}

function compress(): Drawing {
  return [
    camera({ on: [206, 190], zoom: 1.68 }, [floorShadow([194, 258], 210, 24), compressions()]),
    heelCloseUp(helper, boy, { at: [330, 142], radius: 60 }),
    arrow([158, 122], [158, 188], { width: 9 }),
    label([196, 40], '× 15', { size: 22 }),
    label([315, 40], '100–120/min', { size: 18 }),
    label([216, 146], '≈ 5 cm', { size: 19 }),
  ];
}

function breaths(): Drawing {
  return [
    airwayCloseUp(givingBreaths(helper, boy), floorShadow([200, 256], 340, 36)),
    label([350, 36], '× 2', { size: 26 }),
    label([350, 82], '≈ 1 s', { size: 19 }),
  ];
}

function keepGoing(): Drawing {
  return [
    camera({ on: [222, 174], zoom: 1.44 }, [
      floorShadow([222, 242], 274, 62),
      place(
        { at: [326, 208], scale: 0.84 },
        switchingOn(bystander('awa'), { at: [0, 0], scale: 0.72 }),
      ),
      compressions(),
    ]),
    arrow([146, 146], [146, 204], { width: 9 }),
    label([176, 38], '15 : 2', { size: 28 }),
  ];
}

function avoid(): Drawing {
  const child = lying(bareChested, [200, 260]);
  const { breastbone } = child.at;
  return [
    inset({ at: CENTRE, radius: 132, on: shift(breastbone, -14, 4), zoom: 2.5 }, [
      floorShadow([200, 260], 260, 20),
      child.all,
      forearm(helper, {
        from: shift(breastbone, 22, -78),
        to: breastbone,
        hand: 'twoFingers',
        angle: 98,
      }),
    ]),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'cpr-child-response': response,
  'cpr-child-breathing': breathing,
  'cpr-child-call': call,
  'cpr-child-compress': compress,
  'cpr-child-breaths': breaths,
  'cpr-child-continue': keepGoing,
  'cpr-child-avoid': avoid,
};
