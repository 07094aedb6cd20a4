import {
  box,
  camera,
  capsule,
  casualty,
  circle,
  clip,
  colours,
  floorShadow,
  frontFigure,
  glass,
  kneeling,
  label,
  lying,
  mix,
  phoning,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  type Drawing,
  type Scenes,
  type SidePose,
} from '../kit';
import { electricFan, flushedCheek, sprayBottle, wrappedIce } from './parts/bodyTemperature';
import { drips } from './parts/waterside';
import { shadeTree, sun } from './parts/weather';

const WET_CLOTH = mix(colours.water, colours.white, 0.5);
const omar = rescuer('omar');
const runner = casualty('marc', { shorts: true });
const undressed = { ...runner, bareChest: true, barefoot: true };

const outdoors: Drawing = [shadeTree(), sun({ at: [352, 48] })];

function restInShade(): Drawing {
  const man = sideFigure(runner, {
    ...sittingOnFloor(runner, { at: [112, 262] }),
    lean: -10,
    headTilt: 10,
    face: 'pain',
    nearArm: { to: [140, 238], hand: 'edge' },
    farArm: { to: [166, 200], hand: 'grip' },
  });
  const helper = sideFigure(omar, {
    ...kneeling(omar, { at: [224, 250], facing: 'left' }),
    lean: 44,
    headTilt: -14,
    nearArm: { to: shift(man.near.shoulder, 8, -2), hand: 'grip' },
    farArm: { to: man.far.hand, hand: 'grip' },
  });
  return [
    outdoors,
    camera({ on: [196, 160], zoom: 1.26 }, [
      helper.farArm,
      helper.core,
      man.all,
      flushedCheek(man),
      helper.nearArm,
      drips([shift(man.at.head, 23, -14), shift(man.at.head, 12, -28)], 0.65),
    ]),
  ];
}

function cool(): Drawing {
  const man = frontFigure(undressed, {
    hips: [200, 244],
    lean: -90,
    face: 'worried',
    leftArm: { to: [200, 296], elbow: [158, 294] },
    rightArm: { to: [200, 194], elbow: [158, 196] },
  });
  const helper = sideFigure(omar, {
    ...sittingOnHeels(omar, { at: [66, 206], scale: 0.9 }),
    lean: 22,
    headTilt: 14,
    nearArm: { to: [138, 148], hand: 'fist', angle: 10 },
    farArm: { to: [100, 182], hand: 'edge' },
  });
  return camera({ on: [200, 184], zoom: 1.08 }, [
    floorShadow([196, 250], 372, 140),
    electricFan({ at: [330, 204], scale: 1.1 }),
    sprayBottle({ at: [142, 148], rotate: 48, mirror: true }),
    helper.all,
    man.all,
    drips([man.on(4, 0.6), man.on(-8, 0.42), man.on(11, 0.36), man.on(-2, 0.88)], 0.6),
    [-1, 1].map((side) => [
      wrappedIce({ at: man.on(17 * side, 1.22), rotate: 90 - 90 * side, scale: 0.75 }),
      wrappedIce({ at: man.on(28 * side, 0.68), rotate: 90, scale: 0.85 }),
    ]),
    wrappedIce({ at: man.on(0, -0.08), rotate: 90 }),
  ]);
}

function call(): Drawing {
  const man = lying(undressed, [200, 260], { face: 'pain' });
  const helper = phoning(omar, {
    ...sittingOnHeels(omar, { at: [226, 244], facing: 'left' }),
    lean: 30,
    headTilt: -10,
    farArm: { to: shift(man.at.breastbone, 10, -5), hand: 'flat', angle: 165 },
  });
  return [
    shadeTree(),
    camera({ on: [190, 170], zoom: 1.3 }, [
      helper.farArm,
      helper.core,
      man.core,
      flushedCheek(man),
      shape(box(man.on(6, 0.6), 44, 24, 5), WET_CLOTH),
      man.nearArm,
      helper.nearArm,
      clip(circle(helper.far.hand, 20), helper.farArm),
      drips([man.on(-20, 0.8), man.on(-24, 0.6), man.on(-22, 0.4)], 0.6),
    ]),
    label([320, 80], '15', { size: 36 }),
  ];
}

function sips(): Drawing {
  const pose: SidePose = { ...sittingOnFloor(undressed, { at: [112, 262] }), lean: -6 };
  const { at, on } = sideFigure(undressed, pose);
  const man = sideFigure(undressed, {
    ...pose,
    nearArm: { to: shift(at.mouth, 17, 12), hand: 'grip', angle: -70 },
    farArm: { to: [156, 207], hand: 'edge', angle: 10 },
  });
  const helper = sideFigure(omar, {
    ...sittingOnHeels(omar, { at: [268, 248], facing: 'left' }),
    lean: 16,
    nearArm: { to: [238, 220], hand: 'flat' },
    farArm: { to: [228, 222], hand: 'flat' },
  });
  return [
    outdoors,
    camera({ on: [192, 174], zoom: 1.45 }, [
      helper.all,
      man.farArm,
      man.core,
      flushedCheek(man),
      shape(capsule(on(-8, 1.2), 6, on(10, 1.02), 4.5), WET_CLOTH),
      glass({ at: shift(at.mouth, 11, 2), rotate: -52, scale: 0.65 }),
      man.nearArm,
    ]),
  ];
}

export const scenes: Scenes = {
  'heat-cold-shade': restInShade,
  'heat-cold-cool': cool,
  'heat-cold-call': call,
  'heat-cold-sips': sips,
};
