import {
  arrow,
  backFigure,
  cable,
  camera,
  casualty,
  colours,
  dashed,
  forearm,
  frontFigure,
  halo,
  pad,
  panels,
  rescuer,
  shift,
  sideFigure,
  sound,
  tick,
  type Drawing,
  type FrontFigure,
  type FrontPose,
  type Scenes,
} from '../kit';
import { babyOnSide } from './parts/babyInArms';
import { airwayHands, lyingBaby, table } from './parts/babyLying';

function age(): Drawing {
  const helper = sideFigure(rescuer('marc'), {
    facing: 'right',
    hips: [0, 0],
    headTilt: 20,
    nearArm: { elbow: [18, -32], to: [66, -42], hand: 'edge', angle: -18, flip: true },
    farArm: { elbow: [16, -48], to: [42, -54], hand: 'edge', angle: -4 },
  });
  const baby = sideFigure(casualty('maya'), {
    facing: 'left',
    hips: [27, -42],
    lean: -82,
    scale: 0.85,
    nearArm: { to: [32, -42] },
    farArm: { to: [32, -44] },
    nearLeg: { knee: [19, -59], to: [7, -52] },
    farLeg: { knee: [23, -62], to: [10, -60] },
  });
  return [
    halo([200, 160], 140),
    camera({ on: [30, -70], zoom: 2.25 }, [
      helper.farArm,
      helper.core,
      helper.nearArm,
      baby.all,
      dashed('M16,-26 V-12 M83,-42 V-12'),
      arrow([17, -17], [82, -17], { bothWays: true, width: 2.6 }),
    ]),
  ];
}

function withPad(baby: FrontFigure): Drawing {
  const at = baby.on(0, 0.74);
  return camera({ on: [0, -13], zoom: 2.5, at: [0, 0] }, [
    baby.all,
    cable(shift(at, 0, 6), [44, 22], 8),
    pad({ at }),
  ]);
}

function pads(): Drawing {
  const maya = casualty('maya', { bareChest: true });
  const pose: FrontPose = {
    hips: [0, 0],
    face: 'closed',
    leftLeg: { knee: [-14, 16], to: [-10, 31] },
    rightLeg: { knee: [14, 16], to: [10, 31] },
  };
  return panels(withPad(frontFigure(maya, pose)), withPad(backFigure(maya, pose)));
}

const onSide = (): Drawing => [
  halo([200, 160], 140),
  camera({ on: [2, -70], zoom: 2.25 }, babyOnSide()),
  tick([320, 70], 24),
];

function onBack(): Drawing {
  const baby = lyingBaby(casualty('noah'));
  const { onHead, onChin } = airwayHands(baby);
  const awa = rescuer('awa');
  return camera({ on: [-20, -26], zoom: 3 }, [
    table(-76, 42),
    baby.all,
    forearm(awa, { ...onHead, from: [-100, -24] }),
    forearm(awa, { ...onChin, from: [12, -86], angle: 132 }),
    dashed(`M${shift(baby.at.ear, -15, 0)} h64`),
    sound(shift(baby.at.nose, 0, -1), -96, 0.8, colours.blue),
  ]);
}

export const scenes: Scenes = {
  'emergency-age-baby': age,
  'emergency-baby-pads': pads,
  'emergency-baby-on-side': onSide,
  'emergency-baby-on-back': onBack,
};
