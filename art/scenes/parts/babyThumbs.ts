import {
  capsule,
  colours,
  fill,
  FINE,
  frontFigure,
  line,
  locate,
  mix,
  place,
  rim,
  shape,
  shift,
  skinShade,
  type Drawing,
  type Expression,
  type Person,
  type Point,
  type SideFigure,
  type SidePose,
} from '../../kit';

/** The hand on the picture's right, from above. The thumb's pad is on [0, 0]. */
const HAND_FROM_ABOVE = `M37,80 L17.5,24 C13,20 10.5,15 9,10.5 Q4,6.5 -1.6,2 A2.6,2.6 0 0 1 1.4,-2.2
  Q7,0.6 12.4,5 Q13.4,1 12,-3.6 Q17,-4.4 19.6,1 C22.6,7 23,14 25,20 L51,74Z`;

function nail(skin: string): Drawing {
  const outline = capsule([0.2, 0.1], 1.4, [1.8, 1.2], 1.5);
  return [fill(outline, mix(skin, colours.white, 0.5)), line(outline, skinShade(skin, 0.5), FINE)];
}

/** A bare baby from above, with two hands round the chest and the thumbs stacked on [0, 0]. */
export function thumbsFromAbove(infant: Person, { skin }: Person, face: Expression): Drawing {
  const baby = frontFigure(infant, {
    hips: [0, 23],
    face,
    leftArm: { elbow: [-23, -12], to: [-24, -27] },
    rightArm: { elbow: [23, -12], to: [24, -27] },
    leftLeg: { knee: [-11, 41], to: [-8, 57] },
    rightLeg: { knee: [11, 41], to: [8, 57] },
  });
  const hand = [
    shape(HAND_FROM_ABOVE, skin),
    line('M12.6,-1.2 Q16,-0.6 17.4,4 M12.4,5 Q14,6.5 14.6,9 M6.4,2.6 L4.8,4.8', colours.ink, FINE),
  ];
  const palm = shape(capsule([11, 4], 4, [15, 17], 4), skinShade(skin));
  return [
    palm,
    place({ at: [0, 0], mirror: true }, palm),
    baby.all,
    place({ at: [0.8, 0.2], mirror: true }, hand),
    place({ at: [-0.6, -0.4] }, [hand, nail(skin)]),
  ];
}

/** The near hand's two edges in profile, with a gap between them for the wrist. */
const THUMB_EDGE = `M-0.2,8 Q3,3 7,-1 Q6.4,-4 4.4,-4.4 L1.6,-2.6 A2,2 0 0 1 -1.6,-5
  Q1.5,-9.4 6,-9.8 Q10,-10 14.6,-10.3`;
const HEEL_EDGE = '17.6,-4.2 Q14,2 11.4,8';
const WRIST: Point = [16, -7.2];

/**
 * Two hands round the chest of a baby who lies in profile, head to the left. Pose the rescuer
 * with `arms`, then draw `hands` over everything.
 */
export function thumbsInProfile(
  { skin }: Person,
  baby: SideFigure,
): { arms: Pick<SidePose, 'nearArm' | 'farArm'>; hands: Drawing } {
  const placement = { at: baby.on(9.8, 0.67), rotate: baby.rotate + 90, scale: baby.scale };
  const wrist = locate(placement, WRIST);
  const fingers = [0, 1, 2, 3].map((rank) =>
    shape(capsule([1.8 + rank * 2.8, 7], 1.6, [-4 + rank * 3.1, 17.6], 1.4), skin),
  );
  const lowerThumb = shape(capsule([8, -4], 2.4, [-0.4, -0.6], 1.9), skinShade(skin, 0.14));
  return {
    arms: {
      nearArm: { to: wrist, hand: 'hidden' },
      farArm: { to: shift(wrist, 0, 2), hand: 'hidden' },
    },
    hands: place(placement, [
      lowerThumb,
      fingers,
      rim(`${THUMB_EDGE} M${HEEL_EDGE}`),
      fill(`${THUMB_EDGE} L${HEEL_EDGE}`, skin),
    ]),
  };
}
