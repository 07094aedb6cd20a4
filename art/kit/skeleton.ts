import { builds } from './builds';
import type { Person } from './cast';
import { place, type Drawing } from './drawing';
import type { Expression } from './faces';
import { direction, locate, towards, type Placement, type Point } from './geometry';
import { backHead, frontHead, headLandmarks, sideHead, type HeadLandmark } from './head';
import type { OnTrunk } from './trunk';

export type Facing = 'left' | 'right';
export type View = Facing | 'front' | 'back';

export interface BodyPose {
  hips: Point;
  /** Degrees from upright: forwards in profile (-90 lies face up), clockwise otherwise. */
  lean?: number;
  /** A point that the spine aims at, in place of `lean`. */
  shoulders?: Point;
  /** Below 1, shortens a trunk that leans towards the reader. */
  foreshorten?: number;
  scale?: number;
  face?: Expression;
  /** Degrees: chin down in profile (negative tips the head back), clockwise otherwise. */
  headTilt?: number;
  /** Turns the head away from the body's own view. */
  headView?: View;
  /** Places the head's centre outright, for someone bent low towards the reader. */
  headAt?: Point;
}

type TrunkLandmark =
  'hips' | 'shoulders' | 'throat' | 'breastbone' | 'stomach' | 'navel' | 'shoulderBlades';

export interface Skeleton {
  /** How far the trunk is turned clockwise. */
  rotate: number;
  scale: number;
  on: OnTrunk;
  /** For `place`, to draw on the head: centred on [0, 0], 28 wide and 38 tall, facing right. */
  onHead: Placement;
  neckTop?: readonly [Point, Point];
  head: Drawing;
  at: Record<TrunkLandmark | HeadLandmark, Point>;
}

const isProfile = (view: View): boolean => view === 'left' || view === 'right';

function drawHead(person: Person, view: View, face: Expression): Drawing {
  if (view === 'back') return backHead(person);
  return view === 'front' ? frontHead(person, face) : sideHead(person, face);
}

/** Lays out the spine and the head, which every view shares. */
export function skeleton(person: Person, view: View, pose: BodyPose): Skeleton {
  const { hips, lean = 0, scale = 1, foreshorten = 1, headTilt = 0, headView = view } = pose;
  const build = builds[person.build];
  const sign = view === 'left' ? -1 : 1;
  const rotate = pose.shoulders ? direction(hips, pose.shoulders) + 90 : lean * sign;
  const on: OnTrunk = (x, height) =>
    locate({ at: hips, rotate, scale }, [x * sign, -height * build.trunk * foreshorten]);

  // The neck takes a part of the tilt, so that the head never looks hinged.
  const neckLength = build.neckLength * scale * foreshorten ** 2;
  const pivot = towards(on(0, 1), rotate - 90 + headTilt * sign * 0.15, neckLength);
  const turned = {
    rotate: rotate + headTilt * sign,
    scale: build.head * scale,
    mirror: headView === 'left',
  };
  const onHead = {
    ...turned,
    at: pose.headAt ?? locate({ ...turned, at: pivot }, [isProfile(headView) ? 2.5 : 0, -11]),
  };
  const marks = headLandmarks[isProfile(headView) ? 'side' : 'front'];
  const mark = (name: HeadLandmark): Point => locate(onHead, marks[name]);
  const neckSide = (x: number): Point =>
    locate({ at: pivot, rotate: turned.rotate, scale }, [x * sign * 0.92, -4]);

  const surface = (depth: number, height: number): Point => on(isProfile(view) ? depth : 0, height);
  const { chest, waist } = build.depth;
  return {
    rotate,
    scale,
    on,
    onHead,
    neckTop: pose.headAt ? undefined : [neckSide(-build.neckRadius), neckSide(build.neckRadius)],
    head: place(onHead, drawHead(person, headView, pose.face ?? 'calm')),
    at: {
      hips,
      shoulders: on(0, 1),
      throat: surface(build.neckRadius, 1.17),
      breastbone: surface(chest + build.bust / 2, 0.73),
      stomach: surface(waist + 1 + build.belly, 0.42),
      navel: surface(waist + 1 + build.belly, 0.29),
      shoulderBlades: surface(-chest, 0.84),
      head: mark('head'),
      crown: mark('crown'),
      forehead: mark('forehead'),
      eye: mark('eye'),
      nose: mark('nose'),
      mouth: mark('mouth'),
      chin: mark('chin'),
      ear: mark('ear'),
    },
  };
}
