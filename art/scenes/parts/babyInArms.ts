import { casualty, frontFigure, rescuer, type Drawing } from '../../kit';

/**
 * A standing rescuer who holds an unconscious baby on the side, its back against her.
 * Drawn around her hips: from the waist up, she fits a circle of radius 68 around [0, -68].
 */
export function babyOnSide(): Drawing {
  const baby = frontFigure(casualty('noah'), {
    hips: [13, -43],
    lean: -88,
    scale: 0.9,
    face: 'closed',
    headTilt: -6,
    leftArm: { to: [-22, -21], elbow: [-11, -25] },
    rightArm: { to: [-6, -36], elbow: [-4, -51] },
    leftLeg: { knee: [30, -36], to: [45, -36] },
    rightLeg: { knee: [30, -45], to: [45, -44] },
  });
  const helper = frontFigure(rescuer('awa'), {
    hips: [0, 0],
    headTilt: -12,
    face: 'worried',
    leftArm: { elbow: [-33, -30], to: [8, -33], hand: 'edge', angle: -6, flip: true },
    rightArm: { elbow: [35, -25], to: [7, -39], hand: 'flat', angle: -150 },
  });
  return [helper.core, helper.leftArm, baby.all, helper.rightArm, baby.rightLeg];
}
