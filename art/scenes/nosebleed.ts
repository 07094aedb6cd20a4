import {
  arrow,
  camera,
  capsule,
  casualty,
  chair,
  drop,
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
    drop({ at: [0, 4.4], scale: 0.3 }),
    shape(
      [
        capsule([-3, 0.6], 1.9, [-4.6, 7], 2.3),
        capsule([-4.6, 7], 2.3, [-1, 17], 3.6),
        capsule([3, 0.6], 1.8, [5, 6], 2),
        capsule([5, 6], 2, [6, 13], 2.4),
        capsule([8.4, 7], 1.8, [7.4, 16], 2.4),
        capsule([11, 10.4], 1.7, [8, 19], 2.4),
        capsule([1, 12.4], 6, [3, 19], 6.4),
        capsule([3, 19], 6.4, [4, 26], 4),
        capsule([4, 26], 4, [6, 44], 5),
      ],
      skin,
    ),
    line('M6.8,6.4 L6.4,12 M9.8,9.4 L8.8,14.4'),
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
      drop({ at: shift(nose, -5, 20), scale: 0.5 }),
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
