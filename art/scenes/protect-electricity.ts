import {
  arrow,
  between,
  box,
  camera,
  casualty,
  CENTRE,
  circle,
  colours,
  dashed,
  floorShadow,
  forbidden,
  forearm,
  inset,
  lying,
  pain,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnHeels,
  standing,
  type Drawing,
  type Scenes,
} from '../kit';
import { drill, fuseBox, powerLine, powerPole, shockSign, spark } from './parts/hazards';

const lina = rescuer('lina');
const marc = casualty('marc');

function look(): Drawing {
  const helper = sideFigure(lina, {
    ...standing(lina, { at: [36, 262], scale: 0.6 }),
    lean: -5,
    face: 'worried',
  });
  return [
    floorShadow([200, 254], 440, 60),
    powerPole({ at: [364, 240] }),
    helper.all,
    place({ at: [326, 272], scale: 0.5 }, lying(marc, [0, 0]).all),
    powerLine('M340,76 C340,180 336,246 296,236'),
    spark({ at: [294, 234], scale: 1.1 }),
    dashed(`M${shift(helper.at.eye, 12, 2)} L240,150`, colours.red, 2.4),
    shockSign({ at: [284, 150], scale: 1.2 }),
    arrow([68, 256], [260, 256], { bothWays: true }),
  ];
}

function removeDanger(): Drawing {
  const helper = sideFigure(lina, {
    ...standing(lina, { at: [290, 280] }),
    nearArm: { to: [352, 104], hand: 'twoFingers', angle: 10 },
  });
  const finger = forearm(lina, { from: [-80, -4], to: [-11, 16], hand: 'point', scale: 0.9 });
  return [
    floorShadow([200, 264], 396, 56),
    place({ at: [114, 258], scale: 0.76 }, lying(marc, [0, 0]).all),
    powerLine('M172,280 C200,296 244,280 238,218'),
    shape(box([238, 214], 20, 20, 4), colours.white),
    shape([circle([238, 214], 5), box([238, 221], 2, 8)], colours.charcoal),
    drill({ at: [152, 264], rotate: -16, scale: 0.85 }),
    fuseBox({ at: [362, 90], scale: 0.85 }),
    helper.all,
    inset({ at: [130, 110], radius: 96, on: [2, 0], zoom: 1.8 }, [fuseBox({ at: [0, 0] }), finger]),
    arrow([198, 84], [198, 152], { width: 9 }),
  ];
}

function avoid(): Drawing {
  const man = lying(marc, [210, 260], { farArm: { to: [176, 184], elbow: [174, 226] } });
  const helper = sideFigure(lina, {
    ...sittingOnHeels(lina, { at: [266, 246], facing: 'left' }),
    lean: 30,
    face: 'worried',
    nearArm: { to: between(man.far.elbow, man.far.wrist, 0.5), hand: 'grip' },
    farArm: { to: man.far.elbow, hand: 'grip' },
  });
  return [
    camera({ on: [208, 192], zoom: 0.93 }, [
      floorShadow([208, 258], 240, 44),
      helper.farArm,
      helper.core,
      man.all,
      helper.nearArm,
      powerLine('M130,296 C160,276 196,330 222,268'),
      spark({ at: [220, 272], rotate: 180, scale: 0.9 }),
      pain(man.far.wrist, 22, [-210, -175]),
    ]),
    shockSign({ at: [284, 112], scale: 0.7 }),
    forbidden(CENTRE, 138),
  ];
}

export const scenes: Scenes = {
  'protect-look': look,
  'protect-remove-danger': removeDanger,
  'protect-avoid': avoid,
};
