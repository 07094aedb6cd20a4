import {
  arrow,
  capsule,
  casualty,
  chair,
  openCapsule,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  type ArmPose,
  type Drawing,
  type SideFigure,
  type SidePose,
} from '../../kit';
import { thumbsInProfile } from './babyThumbs';

export const father = rescuer('marc');
export const infant = casualty('maya');

const BABY_SCALE = 0.9;

/** The rescuer sits facing left with his hips on [0, 0]. */
const seated = (pose: Partial<SidePose>): SideFigure =>
  sideFigure(father, {
    facing: 'left',
    hips: [0, 0],
    lean: 8,
    headTilt: 22,
    face: 'worried',
    nearLeg: { knee: [-56, 0], to: [-54, 55] },
    farLeg: { knee: [-58, 0], to: [-64, 55] },
    ...pose,
  });

const seat = chair({ at: [0, 65], mirror: true });

/** Stretched out, the legs make a slope that keeps the baby's head low. */
const slopingThighs: Partial<SidePose> = {
  nearLeg: { knee: [-68, 15], to: [-98, 55] },
  farLeg: { knee: [-72, 15], to: [-106, 55] },
};

export const faceDownBaby = sideFigure(infant, {
  facing: 'left',
  hips: [-40, -40],
  lean: 114,
  scale: BABY_SCALE,
  face: 'distress',
  headTilt: -8,
  nearArm: { elbow: [-55, -19], to: [-49, -4] },
  nearLeg: { knee: [-31, -26], to: [-16, -27] },
  farLeg: { knee: [-30, -26], to: [-16, -24] },
});

/** The baby lies astride the near forearm, whose hand holds the jaw. */
export function faceDown(freeArm: ArmPose): Drawing {
  const baby = faceDownBaby;
  const { chin } = baby.at;
  const thumb = shape(
    openCapsule(shift(chin, 6, 0.5), 2.4, shift(chin, -2, -3.5), 1.8),
    father.skin,
  );
  const helper = seated({
    nearArm: { elbow: [-24, -30], to: shift(chin, 14, -3), hand: 'edge', angle: 172, flip: true },
    farArm: freeArm,
  });
  return [
    seat,
    helper.farArm,
    baby.farLeg,
    helper.core,
    helper.nearArm,
    baby.body,
    baby.head,
    thumb,
    baby.nearLeg,
    baby.nearArm,
  ];
}

export function backBlow(): Drawing {
  const shoulderBlades = faceDownBaby.on(-8.4, 0.84);
  return [
    faceDown({ to: shoulderBlades, hand: 'heel', angle: 172, elbow: [-40, -62] }),
    arrow(shift(shoulderBlades, -14, -40), shift(shoulderBlades, -5, -12), { width: 4 }),
  ];
}

export const faceUpBaby = sideFigure(infant, {
  facing: 'right',
  hips: [-33, -12],
  lean: -109,
  scale: BABY_SCALE,
  face: 'distress',
  nearArm: { elbow: [-59, 9], to: [-64, 23] },
  nearLeg: { knee: [-18, -21], to: [-5, -14] },
  farLeg: { knee: [-20, -25], to: [-6, -20] },
});

function onThighs(helper: SideFigure): Drawing {
  const baby = faceUpBaby;
  return [
    seat,
    helper.farArm,
    baby.farLeg,
    helper.core,
    baby.body,
    baby.nearLeg,
    baby.head,
    baby.nearArm,
    helper.nearArm,
  ];
}

/** Fingers that come round the back of a head from its far side. */
const cuppedFingers = [-12, -7.5, -3, 1.5].map((y) =>
  shape(capsule([-17, y + 3], 2.5, [-8, y - 1], 2.2), father.skin),
);

/** The baby lies along the thighs, with a hand under the head. */
export const faceUp = (): Drawing => [
  onThighs(
    seated({
      ...slopingThighs,
      lean: 26,
      headTilt: 12,
      nearArm: { to: faceUpBaby.on(4, 0.3), hand: 'grip', angle: 140 },
      farArm: { to: faceUpBaby.at.head, hand: 'hidden' },
    }),
  ),
  place(faceUpBaby.onHead, cuppedFingers),
];

export function chestThrust(): Drawing {
  const { arms, hands } = thumbsInProfile(father, faceUpBaby);
  const { breastbone } = faceUpBaby.at;
  return [
    onThighs(seated({ ...slopingThighs, ...arms })),
    hands,
    arrow(shift(breastbone, -8, -36), shift(breastbone, 0, -9), { width: 4 }),
  ];
}
