import {
  camera,
  casualty,
  frontFigure,
  halo,
  label,
  rescuer,
  standingFront,
  type Drawing,
  type Scenes,
} from '../kit';
import { backBlowOnLap, blowCloseUps } from './parts/backBlows';
import { alternating, clutchingThroat, gripCloseUps, kneelingThrust } from './parts/thrusts';

const marc = rescuer('marc', { sleeves: 'long' });
const leo = casualty('leo');

function adult(): Drawing {
  const man = clutchingThroat(casualty('karim'), { hips: [200, 300], scale: 2.2 });
  return [halo([200, 160]), man.all];
}

function child(): Drawing {
  const boy = clutchingThroat(leo, standingFront(leo, { at: [232, 280] }));
  const helper = frontFigure(marc, {
    ...standingFront(marc, { at: [156, 278] }),
    headView: 'right',
    headTilt: 22,
    face: 'worried',
  });
  return [halo([200, 160]), camera({ on: [186, 126], zoom: 1.38 }, [helper.all, boy.all])];
}

const backBlows = (): Drawing => [
  camera({ on: [262, 182], zoom: 1.34 }, backBlowOnLap(marc, leo)),
  blowCloseUps(marc, leo),
  label([62, 32], '× 1–5', { size: 20 }),
];

const thrusts = (): Drawing => [
  camera({ on: [236, 170], zoom: 1.24 }, kneelingThrust(marc, leo)),
  gripCloseUps(marc, leo, 'stomach'),
  label([62, 32], '× 1–5', { size: 20 }),
];

const alternate = (): Drawing =>
  alternating(
    camera({ on: [210, 184], zoom: 0.98, at: [0, 0] }, backBlowOnLap(marc, leo)),
    camera({ on: [180, 180], zoom: 0.98, at: [0, -2] }, kneelingThrust(marc, leo)),
  );

export const scenes: Scenes = {
  'emergency-age-adult': adult,
  'emergency-age-child': child,
  'emergency-child-back-blows': backBlows,
  'emergency-child-thrusts': thrusts,
  'emergency-child-alternate': alternate,
};
