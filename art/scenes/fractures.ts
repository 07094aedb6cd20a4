import {
  arrow,
  between,
  blanket,
  box,
  camera,
  casualty,
  circle,
  colours,
  dashed,
  ellipse,
  fill,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  halo,
  inset,
  label,
  line,
  locate,
  lying,
  mix,
  pain,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sound,
  stopwatch,
  type Drawing,
  type Person,
  type Point,
  type Scenes,
  type SideFigure,
  type SidePose,
} from '../kit';
import { holdingChinUp, onLoudspeaker, watching } from './parts/attending';
import { clock } from './parts/clock';
import { struckCloseUp, wholeScene } from './parts/frames';
import { stepladder } from './parts/stepladder';

const henri = casualty('henri', { shorts: true });
const lina = rescuer('lina');

const swelling = ({ skin }: Person, at: Point, radius: number): Drawing => [
  shape(ellipse(at, radius * 1.4, radius), mix(skin, colours.red, 0.25)),
  fill(ellipse(at, radius * 0.8, radius * 0.55), mix(skin, colours.red, 0.5)),
];

const fallen = (pose: Partial<SidePose> = {}): SideFigure =>
  lying(henri, [200, 260], { face: 'pain', ...pose });

function signs(): Drawing {
  const man = fallen();
  const shin = shift(between(man.near.knee, man.near.ankle, 0.5), 0, -3);
  const helper = sideFigure(lina, { ...watching(lina, [168, 234], 'right'), lean: 24 });
  const injured = [man.all, swelling(henri, shin, 9), pain(shin, 15, [-130, -90, -50])];
  return [
    wholeScene([
      stepladder({ at: [108, 204], rotate: -97, scale: 0.56 }),
      helper.all,
      injured,
      dashed(`M${shift(helper.at.eye, 7, 8)} L${shift(shin, -16, -30)}`),
    ]),
    inset(
      { at: [326, 78], radius: 60, on: shift(shin, 4, -8), zoom: 1.7, from: [322, 184] },
      injured,
    ),
  ];
}

function keepStill(): Drawing {
  const man = fallen();
  const helper = sideFigure(lina, {
    ...watching(lina, [200, 248]),
    lean: 36,
    headTilt: 4,
    nearArm: { to: [112, 192], hand: 'flat', angle: -112 },
  });
  const neck = shift(man.at.throat, -2, 7);
  const turningHead = [
    frontFigure(henri, { hips: [0, 102], face: 'worried' }).all,
    [-1, 1].map((side) => arrow([side * 20, -4], [side * 36, -4], { width: 3.5 })),
  ];
  return [
    wholeScene([
      helper.all,
      man.all,
      fill(circle(neck, 7), colours.red, 0.55),
      pain(neck, 15, [-95, -60, 70, 105]),
    ]),
    inset({ at: [318, 88], radius: 64, on: [0, -2], zoom: 1.5 }, turningHead),
    forbidden([318, 88], 64),
  ];
}

function call(): Drawing {
  const man = fallen({ face: 'worried' });
  const helper = onLoudspeaker(lina, watching(lina, [190, 238]));
  return [
    wholeScene([
      stepladder({ at: [284, 198], rotate: 97, scale: 0.6 }),
      helper.all,
      man.core,
      blanket(man, colours.foil),
      [160, 212, 268].map((x) => line(`M${x},252 l12,-18 m-4,18 l7,-11`, colours.white, 2.4)),
    ]),
    label([272, 52], '15', { size: 24 }),
    label([344, 52], '112', { size: 24 }),
  ];
}

const airway = (): Drawing =>
  camera({ on: [166, 198], zoom: 1.8 }, [
    floorShadow([206, 232], 330, 90),
    stepladder({ at: [230, 202], rotate: 97, scale: 0.56 }),
    holdingChinUp(lina, henri, [200, 260]),
  ]);

function watch(): Drawing {
  const leo = casualty('leo');
  const boy = lying(leo, [200, 260], { face: 'worried' });
  const bump = locate(boy.onHead, [13, -9]);
  const helper = sideFigure(lina, {
    ...watching(lina, [232, 250]),
    lean: 34,
    face: 'speaking',
    headTilt: 4,
  });
  return [
    camera({ on: [192, 190], zoom: 1.74 }, [
      floorShadow([196, 254], 212, 34),
      helper.all,
      boy.all,
      swelling(leo, bump, 3.4),
      pain(bump, 8, [-160, -120, -80]),
      sound(shift(helper.at.mouth, -6, 4), 135, 0.9),
    ]),
    clock({ at: [66, 66], scale: 1.7 }),
  ];
}

function cold(): Drawing {
  const man = frontFigure(casualty('omar'), {
    hips: [0, 0],
    face: 'worried',
    headTilt: 6,
    leftArm: { elbow: [-8, -34], to: [46, -54], hand: 'grip' },
    rightArm: { elbow: [27, -30], to: [78, -34] },
  });
  const pack = place({ at: shift(man.right.wrist, -10, -12), rotate: -5 }, [
    shape(box([0, -5], 21, 19, 4), colours.water),
    shape(box([0, 1], 26, 19, 3), colours.white),
    [0, 60, 120].map((rotate) =>
      place(
        { at: [-3, 1], rotate },
        line('M0,-6.5 V6.5 M-2,-6 l2,2 l2,-2 M-2,6 l2,-2 l2,2', colours.blue, 1.6),
      ),
    ),
  ]);
  return [
    halo([160, 160], 140),
    camera({ on: [0, -62], at: [120, 160], zoom: 2.1 }, [
      man.core,
      man.rightArm,
      man.leftArm,
      pack,
      pain(shift(man.right.wrist, -8, 0), 9, [50, 90, 130]),
    ]),
    stopwatch({ at: [326, 74], scale: 1.4, elapsed: 1 / 3 }),
    label([322, 138], '≤ 20 min', { size: 22 }),
  ];
}

function avoid(): Drawing {
  const man = fallen({ nearLeg: { knee: [252, 224], to: [300, 248] }, farLeg: { to: [310, 254] } });
  const shin = between(man.near.knee, man.near.ankle, 0.42);
  return struckCloseUp(
    place(
      { at: [222, 146], mirror: true },
      camera({ on: shin, at: [0, 0], zoom: 1.9 }, [
        floorShadow([260, 262], 220, 22),
        man.body,
        man.nearLeg,
        swelling(henri, shift(shin, 0, -2), 9),
        pain(shin, 14, [-75, -35]),
        forearm(lina, { from: [250, 140], to: shift(man.near.knee, -2, -8), hand: 'grip' }),
        forearm(lina, { from: [312, 310], to: shift(man.near.ankle, -7, -1), hand: 'grip' }),
        arrow([318, 252], [344, 252], { width: 5 }),
      ]),
    ),
  );
}

export const scenes: Scenes = {
  'fractures-signs': signs,
  'fractures-keep-still': keepStill,
  'fractures-call': call,
  'fractures-airway': airway,
  'fractures-watch': watch,
  'fractures-cold': cold,
  'fractures-avoid': avoid,
};
