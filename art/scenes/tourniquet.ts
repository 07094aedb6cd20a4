import {
  arrow,
  band,
  blanket,
  box,
  camera,
  capsule,
  casualty,
  clip,
  colours,
  drop,
  ellipse,
  fill,
  floorShadow,
  forbidden,
  frontFigure,
  HEART,
  inset,
  kneelingFront,
  label,
  line,
  phone,
  place,
  polygon,
  rescuer,
  shade,
  shape,
  shift,
  text,
  tick,
  towards,
  type Drawing,
  type FrontFigure,
  type FrontPose,
  type Scenes,
} from '../kit';
import { bloodStain, foldedCloth, gash, trickle } from './parts/injuries';
import { reachingIn } from './parts/limbCare';
import {
  clothEnd,
  clothTourniquet,
  clothTurn,
  knot,
  legsFromAbove,
  lyingInShorts,
  rod,
  strapLoop,
  thighSites,
  twoTurns,
} from './parts/tourniquets';
import { wristwatch } from './parts/wristwatch';

const marc = casualty('marc');
const awa = rescuer('awa');
const legs = legsFromAbove(marc);
const { tie, wound } = thighSites(legs.hurt);
const man = lyingInShorts(marc, [200, 260], 'pain');
const inProfile = thighSites(man.near);

/** The legs from the waist to below the knees. The care is drawn around the tourniquet's place. */
const thighCloseUp = (care: Drawing): Drawing =>
  camera({ on: shift(tie.at, 2, 3), zoom: 3.9 }, [legs.all, gash(wound), place(tie, care)]);

const kneelingBehind = (pose: Partial<FrontPose>): FrontFigure =>
  frontFigure(awa, { ...kneelingFront(awa, { at: [226, 252] }), hips: [226, 226], ...pose });

function when(): Drawing {
  const spot = inProfile.wound.at;
  const helper = kneelingBehind({
    headView: 'right',
    headTilt: 20,
    leftArm: { to: [166, 160], hand: 'fist', bend: 'down' },
    rightArm: { to: shift(spot, 0, -9), hand: 'grip', elbow: [245, 196] },
  });
  return camera({ on: [198, 189], zoom: 1.48 }, [
    floorShadow([200, 262], 258, 36),
    helper.core,
    man.all,
    fill(ellipse(shift(spot, 8, 21), 22, 4.5), colours.red),
    trickle({ at: spot, scale: 2.3 }),
    foldedCloth({ at: shift(spot, 0, -5), scale: 1.2 }),
    bloodStain({ at: shift(spot, 0, -1), scale: 1.1 }),
    helper.rightArm,
    strapLoop({ at: [164, 158], scale: 1.25 }),
    helper.leftArm,
    drop({ at: shift(spot, 20, -20), scale: 0.7, rotate: -130 }),
    drop({ at: shift(spot, 28, -14), scale: 0.5, rotate: -110 }),
  ]);
}

function position(): Drawing {
  return [
    camera({ on: [50, 14], zoom: 2.55 }, [
      legs.all,
      gash(wound),
      place(tie, [
        clothEnd('M0,10 Q-2,22 -16,28 T-34,44'),
        clothTurn({ at: [0, 0] }),
        reachingIn(awa, [-44, 72], { to: [-16, 28], hand: 'fist' }),
        line('M3.4,14 V29 M14,9 V29', colours.red, 1.8),
      ]),
    ]),
    arrow([149, 200], [174, 200], { bothWays: true, width: 3.4 }),
    label([196, 238], '5–7 cm', { size: 24 }),
    place({ at: [34, 28], scale: 1.1 }, fill(HEART, colours.red)),
    arrow([116, 28], [62, 28]),
  ];
}

function tieRod(): Drawing {
  return [
    thighCloseUp([
      trickle({ at: [15, 1], scale: 0.7 }),
      twoTurns({ at: [0, 0] }),
      rod({ at: [0, 0], rotate: -12, scale: 0.92 }),
      clothEnd('M0,1 L-28,24 M0,1 L26,26'),
      knot({ at: [0, 0], rotate: -20, scale: 1.15 }),
      reachingIn(awa, [-36, 66], { to: [-23, 23], hand: 'fist', flip: true }),
      reachingIn(awa, [38, 66], { to: [22, 25], hand: 'fist' }),
    ]),
    arrow([70, 206], [26, 240]),
    arrow([314, 212], [358, 246]),
    arrow([146, 74], [146, 176], { bow: -22, width: 5 }),
    label([92, 112], '× 2', { size: 22 }),
  ];
}

function twist(): Drawing {
  return thighCloseUp([
    clothTourniquet({ at: [0, 0] }, -48),
    reachingIn(awa, [-36, 62], { to: towards([0, 0], 132, 10.5), hand: 'pinch', flip: true }),
    place({ at: [0, 0], scale: 0.25 }, [
      arrow([-72, -14], [30, -68], { bow: 28, width: 8 }),
      arrow([76, 34], [-4, 80], { bow: 18, width: 8 }),
    ]),
  ]);
}

function time(): Drawing {
  return [
    camera({ on: [50, 26], zoom: 2.4 }, [legs.all, gash(wound), clothTourniquet(tie)]),
    wristwatch({ at: [62, 222] }),
    shape(box([200, 226], 150, 96, 6), colours.white),
    text([190, 226], '14:05', 38, colours.red),
    place({ at: [248, 242], scale: 2.8 }, [
      shape(
        polygon([
          [0, 0],
          [1, -4.4],
          [3.6, -2.6],
        ]),
        colours.ink,
      ),
      shape(capsule([2.8, -4.2], 1.5, [17, -26], 1.5), colours.navy),
      reachingIn(awa, [66, 10], { to: [5, -9], hand: 'pinch', flip: true }),
    ]),
  ];
}

function call(): Drawing {
  const { ear } = kneelingBehind({}).at;
  const helper = kneelingBehind({
    face: 'speaking',
    leftArm: { to: shift(inProfile.tie.at, -8, -12), hand: 'grip' },
    rightArm: { to: shift(ear, 5, 12), elbow: [268, 182], hand: 'grip' },
  });
  return [
    camera({ on: [198, 187], zoom: 1.48 }, [
      floorShadow([200, 260], 258, 28),
      helper.core,
      man.all,
      gash(inProfile.wound),
      clothTourniquet(inProfile.tie, 50),
      helper.leftArm,
      phone({ at: shift(ear, 3, 2), scale: 0.45, rotate: 10 }),
      helper.rightArm,
    ]),
    label([40, 44], '15', { size: 22 }),
    label([97, 44], '18', { size: 22 }),
    label([161, 44], '112', { size: 22 }),
  ];
}

function watch(): Drawing {
  const liftedEdge = 'M188,226 Q226,222 246,200 Q258,224 280,227';
  const thigh = [man.core, gash(inProfile.wound), clothTourniquet(inProfile.tie, 50)];
  const opening = 'M198,264.5 Q206,230 245,212 Q264,232 270,264.5Z';
  const helper = kneelingBehind({
    headView: 'right',
    headTilt: 34,
    lean: -8,
    leftArm: { to: [176, 222], hand: 'flat' },
    rightArm: { to: [247, 208], elbow: [272, 180], hand: 'grip' },
  });
  return camera({ on: [203, 188], zoom: 1.43 }, [
    floorShadow([204, 260], 268, 28),
    helper.core,
    man.core,
    blanket(man),
    fill(`${liftedEdge} V240 H188Z`, colours.teal),
    line(liftedEdge),
    shape(opening, shade(colours.teal, 0.55)),
    clip(opening, thigh),
    helper.leftArm,
    helper.rightArm,
    arrow([296, 216], [296, 184], { width: 4.5 }),
    inset({ at: [118, 140], radius: 46, on: shift(inProfile.tie.at, 6, 0), zoom: 1.9 }, thigh),
  ]);
}

const padlock = (shackle: string): Drawing => [
  band(shackle, colours.slate, 7),
  shape(box([0, 12], 46, 36, 6), colours.orange),
  fill(capsule([0, 8], 4, [0, 18], 2), colours.ink),
];

/** A tourniquet that is struck through reads as "use none", so only its undoing is. */
const avoid = (): Drawing => [
  camera({ on: shift(tie.at, 14, 16), zoom: 3.6 }, [legs.all, gash(wound), clothTourniquet(tie)]),
  place({ at: [150, 180], scale: 1.3 }, padlock('M-13,-4 V-18 A13,13 0 0 1 13,-18 V-4')),
  tick([76, 204], 26),
  inset(
    { at: [306, 218], radius: 66, on: [8, -2], zoom: 1.3 },
    padlock('M13,-4 V-24 A13,13 0 0 1 39,-24 V-16'),
  ),
  forbidden([306, 218], 66),
];

export const scenes: Scenes = {
  'tourniquet-when': when,
  'tourniquet-place': position,
  'tourniquet-knot': tieRod,
  'tourniquet-twist': twist,
  'tourniquet-time': time,
  'tourniquet-call': call,
  'tourniquet-watch': watch,
  'tourniquet-avoid': avoid,
};
