import {
  arrow,
  bareTorso,
  cable,
  camera,
  casualty,
  CENTRE,
  colours,
  ellipse,
  fill,
  forbidden,
  inset,
  label,
  line,
  lying,
  pad,
  pain,
  phone,
  shade,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  stopwatch,
  type Drawing,
  type Placement,
  type Point,
  type Scenes,
} from '../kit';
import { airwayCloseUp, checkingBreathing } from './parts/airway';
import { twoHanded } from './parts/compressions';
import { device, openShirt, wipingChest } from './parts/defibrillation';
import { recoveryPosition } from './parts/recoveryPosition';
import { drips, drowningCast, lifebuoy, puddle, shore } from './parts/waterside';

const { helper, man } = drowningCast;

function breathing(): Drawing {
  return [
    shore(120, 172),
    airwayCloseUp(checkingBreathing(helper, man), puddle([180, 260], 250, 30)),
    drips([
      [250, 200],
      [340, 200],
      [226, 266],
      [108, 272],
    ]),
    stopwatch({ at: [348, 50], scale: 1.05 }),
    label([348, 98], '≤ 10 s', { size: 19 }),
  ];
}

function compress(): Drawing {
  const patient = lying({ ...man, bareChest: true }, [200, 260]);
  const pressing = twoHanded(helper, patient.at.breastbone);
  return [
    shore(104, 170),
    camera({ on: [201, 178], zoom: 1.45 }, [
      puddle([196, 258], 250, 26),
      pressing.behind,
      patient.all,
      pressing.inFront,
    ]),
    lifebuoy({ at: [340, 200] }),
    drips([
      [80, 276],
      [172, 244],
      [300, 260],
    ]),
    arrow([152, 172], [152, 222], { width: 9 }),
    label([290, 50], '30 : 2', { size: 28 }),
  ];
}

function dryChest(): Drawing {
  const patient = bareTorso(man, { hips: [150, 310] });
  const machine: Placement = { at: [326, 106], scale: 1.5 };
  const spots: Point[] = [
    [300, 226],
    [354, 226],
  ];
  return [
    shore(0, 30),
    patient.all,
    openShirt(patient),
    wipingChest(helper, patient),
    arrow([108, 199], [176, 187], { bothWays: true }),
    spots.map((at) => [cable(at, machine.at, 0), pad({ at, scale: 2.3 })]),
    device(machine),
  ];
}

function onSide(): Drawing {
  const patient = recoveryPosition(man, [206, 240]);
  const watcher = sideFigure(helper, {
    ...sittingOnHeels(helper, { at: [228, 222], facing: 'left' }),
    lean: 44,
    face: 'worried',
    headTilt: -6,
    nearArm: { to: shift(patient.right.shoulder, 12, -4), hand: 'flat' },
    farArm: { to: [190, 204] },
  });
  return [
    shore(64, 124),
    camera({ on: [202, 182], zoom: 1.34 }, [
      fill(ellipse([200, 234], 152, 54), colours.wood, 0.25),
      watcher.farArm,
      watcher.core,
      patient.all,
      watcher.nearArm,
    ]),
    lifebuoy({ at: [346, 146] }),
    drips([
      [162, 198],
      [160, 256],
      [316, 252],
    ]),
  ];
}

function warm(): Drawing {
  const child = casualty('emma', { bareChest: true, shorts: true, barefoot: true });
  const girl = sideFigure(child, {
    ...sittingOnFloor(child, { at: [206, 260] }),
    lean: 4,
    farLeg: { to: [276, 250] },
    face: 'worried',
  });
  const carer = sideFigure(helper, {
    ...sittingOnHeels(helper, { at: [136, 256] }),
    lean: 20,
    headTilt: 6,
    nearArm: { to: [200, 212], hand: 'flat' },
    farArm: { to: [206, 198], hand: 'flat' },
  });
  return [
    shore(84, 150),
    camera({ on: [216, 192], zoom: 1.64 }, [
      carer.farArm,
      carer.core,
      girl.core,
      shape(
        'M200,190 Q208,197 218,194 C228,204 228,226 240,232 Q256,236 262,261 H186 C186,230 186,202 200,190Z',
        colours.orange,
      ),
      line('M218,195 Q208,226 222,260 M200,226 Q197,244 200,256', shade(colours.orange, 0.4)),
      carer.nearArm,
      puddle([296, 214], 62, 26),
      shape(
        'M284,203 H291 Q297,207 303,203 H310 L320,210 L313,214 L309,211 L310,223 H283 L285,211 L280,214 L274,210Z',
        child.top,
      ),
      drips(
        [
          [296, 214],
          [320, 220],
          [274, 222],
        ],
        0.5,
      ),
    ]),
    phone({ at: [326, 62], number: '15', speaker: true, scale: 1.7 }),
  ];
}

function avoid(): Drawing {
  const patient = sideFigure(man, {
    hips: [214, 246],
    facing: 'left',
    lean: 90,
    face: 'gasping',
    headTilt: -12,
    nearArm: { to: [226, 260], hand: 'edge' },
    nearLeg: { to: [324, 252], angle: 14 },
    farLeg: { to: [322, 248], angle: 14 },
  });
  const back = patient.at.shoulderBlades;
  const slapper = sideFigure(helper, {
    ...sittingOnHeels(helper, { at: [242, 242], facing: 'left' }),
    lean: 42,
    face: 'worried',
    headTilt: -10,
    nearArm: { to: shift(back, 4, -4), hand: 'open', angle: 165 },
    farArm: { to: [200, 220] },
  });
  return [
    inset({ at: CENTRE, radius: 132, on: CENTRE }, [
      shore(70, 126),
      camera({ on: [180, 208], zoom: 1.12 }, [
        puddle([190, 260], 260, 30),
        slapper.farArm,
        slapper.core,
        patient.all,
        slapper.nearArm,
        arrow(shift(back, -22, -50), shift(back, -8, -14), { bow: -6, width: 5 }),
        pain(back, 13, [40, 90, 140]),
        drips(
          [
            [128, 272],
            [140, 280],
          ],
          0.7,
        ),
      ]),
    ]),
    forbidden(),
  ];
}

export const scenes: Scenes = {
  'drowning-breathing': breathing,
  'drowning-compress': compress,
  'drowning-dry-chest': dryChest,
  'drowning-side': onSide,
  'drowning-warm': warm,
  'drowning-avoid': avoid,
};
