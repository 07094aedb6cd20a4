import {
  arrow,
  backFigure,
  bareTorso,
  box,
  bystander,
  cable,
  camera,
  casualty,
  circle,
  clip,
  colours,
  dashed,
  fill,
  floorShadow,
  forbidden,
  forearm,
  frontFigure,
  halo,
  inset,
  kneelingFront,
  label,
  line,
  lying,
  pad,
  panels,
  place,
  rescuer,
  shape,
  shift,
  sound,
  standingFront,
  stopwatch,
  tick,
  WIDTH,
  type Drawing,
  type Placement,
  type Scenes,
} from '../kit';
import { twoHanded } from './parts/compressions';
import {
  padsOnWoman,
  device,
  openShirt,
  powerButton,
  wipingChest,
  wiredUp,
} from './parts/defibrillation';

const BOLT = 'M6,-26 L-14,4 H-2 L-6,26 L14,-6 H2Z';

const helper = rescuer('marc');
const witness = bystander('lina');
const woman = casualty('awa', { hair: 'bob', bareChest: true });

function switchOn(): Drawing {
  const patient = lying(woman, [200, 260]);
  const pressing = twoHanded(witness, patient.at.breastbone);
  const machine: Placement = { at: [308, 100], scale: 1.75 };
  return [
    camera({ on: [196, 260], at: [152, 250], zoom: 1.14 }, [
      floorShadow([200, 258], 255, 26),
      pressing.behind,
      patient.all,
      pressing.inFront,
    ]),
    device(machine),
    line(circle(powerButton(machine), 16), colours.red, 4),
    sound([361, 128], 0, 1.4),
    forearm(helper, {
      from: [390, 340],
      to: shift(powerButton(machine), 1, 7),
      hand: 'point',
      scale: 2.3,
    }),
  ];
}

function bareChest(): Drawing {
  const patient = bareTorso(woman, { hips: [200, 310] });
  return [
    halo(),
    patient.all,
    openShirt(patient),
    wipingChest(helper, patient),
    arrow([160, 205], [228, 193], { bothWays: true }),
  ];
}

function pads(): Drawing {
  const patient = bareTorso(woman, {
    hips: [186, 346],
    scale: 2.66,
    rightArm: { elbow: [342, 192], to: [450, 226] },
  });
  const { upper, lower, slippedStrap } = padsOnWoman(patient);
  const machine: Placement = { at: [44, 236], scale: 1 };
  return [
    halo(),
    patient.all,
    slippedStrap,
    cable(upper.at, machine.at, -22),
    cable(lower.at, machine.at, 30),
    [upper, lower].map(highlightedPad),
    device(machine),
    arrow([272, 194], [272, 238], { bothWays: true, width: 4 }),
    dashed('M254,240 H284'),
    label([338, 244], '5–10 cm', { size: 18 }),
  ];
}

const highlightedPad = (placement: Placement): Drawing => [
  place(placement, line(box([0, 0], 12, 17, 3), colours.red, 8)),
  pad(placement),
];

function childPads(): Drawing {
  const child = casualty('leo', { bareChest: true });
  const views = [frontFigure, backFigure].map((figure) => {
    const { all, on } = figure(child, { hips: [0, 122], scale: 2.5, face: 'closed' });
    const middle = on(0, 0.76);
    return [
      all,
      cable(middle, [figure === frontFigure ? 100 : -100, 120], 20),
      highlightedPad({ at: middle, scale: 2.5 }),
    ];
  });
  return panels(...views);
}

function standClear(): Drawing {
  const machine: Placement = { at: [358, 256], scale: 0.9 };
  const warning = frontFigure(helper, {
    ...kneelingFront(helper, { at: [250, 186], scale: 0.9 }),
    face: 'distress',
    leftArm: { to: [164, 56], hand: 'open', angle: -110, bend: 'down', flip: true },
    rightArm: { to: [336, 56], hand: 'open', angle: -70, bend: 'down', flip: true },
  });
  const backingOff = frontFigure(witness, {
    ...standingFront(witness, { at: [66, 182], scale: 0.7 }),
    face: 'worried',
    leftArm: { to: [32, 42], elbow: [38, 76], hand: 'open', flip: true },
    rightArm: { to: [100, 42], elbow: [94, 76], hand: 'open', flip: true },
  });
  const clearZone = box([166, 240], 300, 84, 42);
  return [
    fill(clearZone, colours.paleRed, 0.6),
    dashed(clearZone, colours.red, 2.6),
    floorShadow([250, 185], 90, 12),
    floorShadow([66, 184], 70, 10),
    warning.all,
    backingOff.all,
    wiredUp(woman, [166, 240], machine, 22).all,
    place({ at: [358, 184] }, shape(BOLT, colours.red)),
  ];
}

function resume(): Drawing {
  const patient = wiredUp(woman, [200, 250], { at: [140, 188], scale: 0.72 });
  const pressing = twoHanded(helper, patient.chest, 'right');
  return [
    camera({ on: [202, 198], zoom: 1.48 }, [
      floorShadow([200, 246], 270, 84),
      clip(box([200, 115], WIDTH, 230), pressing.behind),
      patient.all,
      pressing.inFront,
    ]),
    arrow([206, 100], [206, 170], { width: 9 }),
    stopwatch({ at: [44, 46], scale: 0.9, elapsed: 1 }),
    label([124, 46], '≈ 2 min', { size: 19 }),
  ];
}

/** A pad still stuck at its left end, which a hand lifts by the other. Drawn around its centre. */
const peelingPad: Drawing = [
  dashed(box([2, 0], 21, 12, 3), colours.white, 1.6),
  cable([-8, 2], [-34, 16], 2),
  shape(
    'M-5.5,-6 Q1,-6 3,-14 L11,-8 Q7,6 -5.5,6 Q-8.5,6 -8.5,3 V-3 Q-8.5,-6 -5.5,-6Z',
    colours.white,
  ),
  place({ at: [-0.5, -1.5], rotate: 55, scale: 0.2 }, fill(BOLT, colours.red)),
  forearm(helper, { from: [60, -24], to: [7, -10], hand: 'pinch', scale: 0.8 }),
  arrow([7, 12], [21, 3], { bow: -2, width: 2 }),
];

/** The pads left in place stand beside the ring, which alone would read as "no pads". */
function avoid(): Drawing {
  const patient = bareTorso(woman, { hips: [90, 310], scale: 2.2 });
  const { upper, lower, slippedStrap } = padsOnWoman(patient);
  const ring = { at: [286, 150], radius: 100 } as const;
  return [
    patient.all,
    slippedStrap,
    cable(upper.at, [-10, 250], 0),
    cable(lower.at, [-10, 270], 16),
    pad(upper),
    pad(lower),
    tick([160, 44], 22),
    inset({ ...ring, on: [-1, 4], zoom: 3.7 }, [fill(circle([0, 0], 40), woman.skin), peelingPad]),
    forbidden(ring.at, ring.radius),
  ];
}

export const scenes: Scenes = {
  'defibrillator-switch-on': switchOn,
  'defibrillator-bare-chest': bareChest,
  'defibrillator-pads': pads,
  'defibrillator-pads-child': childPads,
  'defibrillator-stand-clear': standClear,
  'defibrillator-resume': resume,
  'defibrillator-avoid': avoid,
};
