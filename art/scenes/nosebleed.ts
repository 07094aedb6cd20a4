import {
  arrow,
  camera,
  capsule,
  casualty,
  chair,
  floorShadow,
  frontFigure,
  inset,
  label,
  line,
  place,
  shape,
  shift,
  sideFigure,
  sittingOnChair,
  stopwatch,
  type Drawing,
  type Person,
  type Point,
  type Scenes,
} from '../kit';

/** From the front: a thumb on one nostril and a forefinger on the other. */
const pinchedNostrils = ({ skin }: Person, nose: Point): Drawing =>
  place({ at: nose }, [
    shape(
      [
        capsule([-3.4, 0], 1.8, [-7, 8], 2.1),
        capsule([-7, 8], 2.1, [-2, 18], 3.4),
        capsule([3.4, -0.4], 1.6, [8.4, 4], 1.8),
        capsule([8.4, 4], 1.8, [8, 13], 2.2),
        capsule([11, 8], 1.8, [9, 17], 2.4),
        capsule([13, 12], 1.7, [9, 20], 2.4),
        capsule([3.6, 18], 6.4, [4, 26], 4),
        capsule([4, 26], 4, [6, 44], 5),
      ],
      skin,
    ),
    line('M10,7 L9.4,13 M12.4,11 L10.8,16'),
  ]);

function nosebleed(): Drawing {
  const lina = casualty('lina');
  const seated = {
    ...sittingOnChair(lina, { at: [0, 0] }),
    lean: 22,
    headTilt: 20,
    face: 'worried',
  } as const;
  const { nose, crown } = sideFigure(lina, seated).at;
  const woman = sideFigure(lina, {
    ...seated,
    nearArm: { to: shift(nose, -1, -1), hand: 'pinch', angle: -112, bend: 'down' },
    farArm: { to: [48, -72], hand: 'edge' },
  });
  const front = frontFigure(lina, { hips: [0, 0], face: 'worried' });
  return [
    camera({ on: [78, -88], zoom: 1.44 }, [
      floorShadow([28, 0], 140, 14),
      chair({ at: [0, 0] }),
      woman.all,
      arrow(shift(crown, 6, -8), shift(crown, 22, 22), { bow: 6, width: 4 }),
    ]),
    inset({ at: [310, 90], radius: 76, on: shift(front.at.nose, 0, 1), zoom: 2.6 }, [
      front.core,
      pinchedNostrils(lina, front.at.nose),
    ]),
    stopwatch({ at: [310, 212], elapsed: 1 / 6 }),
    label([310, 264], '10 min', { size: 22 }),
  ];
}

export const scenes: Scenes = { 'bleeding-nosebleed': nosebleed };
