import { camera, CENTRE, circle, clip, floorShadow, forbidden, type Drawing } from '../../kit';

/** Frames someone lying at [200, 260] from head to foot, with room for a rescuer behind. */
export const wholeScene = (drawing: Drawing): Drawing =>
  camera({ on: [199, 182], zoom: 1.4 }, [floorShadow([199, 244], 280, 66), drawing]);

/** A close-up cropped to the ring that forbids it. */
export const struckCloseUp = (drawing: Drawing): Drawing => [
  clip(circle(CENTRE, 132), drawing),
  forbidden(),
];
