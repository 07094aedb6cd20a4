import { builds, type Build } from './builds';
import type { Person } from './cast';
import { band, fill, FINE, line, rim, shape, type Drawing } from './drawing';
import { between, type Point } from './geometry';
import { colours, shade, skinShade } from './palette';
import { circle, contour, curve, type Path } from './paths';

/**
 * Maps a place on the trunk into the picture. `x` is the distance from the spine (forwards in
 * profile); `height` runs from 0 at the hip joints to 1 at the shoulder joints.
 */
export type OnTrunk = (x: number, height: number) => Point;

export interface TrunkPose {
  view: 'side' | 'front' | 'back';
  on: OnTrunk;
  scale: number;
  /** Where the neck's two sides meet the head, unless the head hides it. */
  neckTop?: readonly [Point, Point];
  armStubs: Path[];
  legStubs: Path[];
}

const HEM = 0.19;
const BRA = '#F8FAFC';

const mirrored =
  (on: OnTrunk): OnTrunk =>
  (x, height) =>
    on(-x, height);

function flank({ width, shoulder, neckRadius, arm, trunk }: Build, on: OnTrunk): Point[] {
  const shoulderTop = 1 + arm.radii[0] / trunk;
  return [
    on(width.hips - 0.6, HEM),
    on(width.waist, 0.42),
    on(width.chest, 0.74),
    on(shoulder + 1, 0.95),
    on(shoulder + arm.radii[0] * 0.6, (1 + shoulderTop) / 2),
    on(shoulder + 1, shoulderTop),
    on((neckRadius + shoulder) * 0.45, shoulderTop + 0.045),
    on(neckRadius + 0.6, shoulderTop + 0.09),
  ];
}

/** The trunk's two edges, each from the hem up to the neck. */
function edges(build: Build, { view, on }: TrunkPose): [Point[], Point[]] {
  if (view !== 'side') return [flank(build, mirrored(on)), flank(build, on)];
  const { depth, bust, belly, neckRadius } = build;
  return [
    [
      on(-depth.hips + 0.6, HEM),
      on(-depth.waist, 0.41),
      on(-depth.chest, 0.76),
      on(-depth.chest * 0.88, 1),
      on(-neckRadius - 1, 1.19),
    ],
    [
      on(depth.hips - 1 + belly * 0.5, HEM),
      on(depth.waist + 0.6 + belly, 0.36),
      on(depth.waist + 1.6 + belly * 0.6, 0.55),
      on(depth.chest + bust, 0.73),
      on(depth.chest * 0.84, 0.97),
      on(neckRadius, 1.13),
    ],
  ];
}

function bra(build: Build, { view, on, scale }: TrunkPose): Drawing {
  const piece = (path: Path): Drawing => [fill(path, BRA), line(path, colours.ink, FINE)];
  const strap = (points: Point[]): Drawing => band(curve(points), BRA, 1.8 * scale);
  if (view === 'side') {
    const { chest, waist } = build.depth;
    return [
      strap([on(chest - 2, 0.88), on(6, 1.04), on(0, 1.1)]),
      piece(
        contour(
          [on(-chest + 0.6, 0.62), on(waist + 3.4, 0.59)],
          [on(waist + 3.4, 0.59), on(chest + build.bust + 0.4, 0.73), on(chest + 0.6, 0.91)],
          [on(chest - 2, 0.9), on(3, 0.73), on(-chest, 0.7)],
        ),
      ),
    ];
  }
  const { chest } = build.width;
  return [on, mirrored(on)].map((half) => [
    strap([half(chest * 0.6, 0.7), half(chest * 0.68, 1.13)]),
    piece(contour([half(0, 0.65), half(chest - 0.8, 0.65)], [half(chest, 0.71), half(0, 0.71)])),
    view === 'front' &&
      piece(
        contour(
          [
            half(0.6, 0.7),
            half(chest * 0.5, 0.63),
            half(chest * 0.92, 0.71),
            half(chest * 0.66, 0.86),
          ],
          [half(chest * 0.6, 0.86), half(chest * 0.25, 0.79), half(0.6, 0.7)],
        ),
      ),
  ]);
}

/** Collarbones, chest, the arch of the ribs and the navel: what hands and pads are placed by. */
function anatomy(person: Person, { view, on, scale }: TrunkPose): Drawing {
  const { width, depth, bust } = builds[person.build];
  const tone = skinShade(person.skin, 0.34);
  const mark = (...points: Point[]): Drawing => line(curve(points), tone, 1.1);
  const dot = (at: Point): Drawing => fill(circle(at, width.chest * 0.055 * scale), tone);
  const { chest } = width;
  if (view === 'side') return bust === 0 && dot(on(depth.chest * 0.72, 0.73));
  const halves = [on, mirrored(on)];
  if (view === 'back') {
    return [
      mark(on(0, 0.35), on(0, 0.95)),
      halves.map((half) =>
        mark(half(chest * 0.3, 0.98), half(chest * 0.32, 0.8), half(chest * 0.62, 0.73)),
      ),
    ];
  }
  const isGrownMan = person.build === 'man' || person.build === 'elderly';
  return [
    halves.map((half) => [
      mark(half(chest * 0.12, 1.05), half(chest * 0.4, 1.08), half(chest * 0.76, 1.075)),
      mark(half(0, 0.6), half(chest * 0.22, 0.53), half(chest * 0.55, 0.46)),
      isGrownMan &&
        mark(half(chest * 0.2, 0.7), half(chest * 0.52, 0.66), half(chest * 0.84, 0.72)),
      bust === 0 && dot(half(chest * 0.56, 0.75)),
    ]),
    dot(on(0, 0.29)),
  ];
}

function folds(person: Person, { view, on }: TrunkPose): Drawing {
  const { width, bust } = builds[person.build];
  const fold = (...points: Point[]): Drawing => line(curve(points), shade(person.top, 0.28), FINE);
  return (
    view === 'front' && [
      bust > 0 &&
        [on, mirrored(on)].map((half) =>
          fold(half(5, 0.67), half(11, 0.635), half(width.chest - 3.5, 0.68)),
        ),
      person.build === 'pregnant' &&
        fold(on(-17, 0.4), on(-11, 0.27), on(0, 0.23), on(11, 0.27), on(17, 0.4)),
    ]
  );
}

/** The hips, the trunk and the neck. */
export function trunk(person: Person, pose: TrunkPose): Drawing {
  const build = builds[person.build];
  const { view, on, neckTop, armStubs, legStubs } = pose;
  const [first, second] = edges(build, pose);
  const top = contour(first, [...second].reverse());
  const hips = view === 'side' ? build.depth.hips : build.width.hips;
  const seat = contour([
    on(-hips + 1.6, HEM + 0.02),
    on(-hips - 0.4, 0.02),
    on(-hips * 0.6, -0.15),
    on(hips * 0.5, -0.15),
    on(hips - 1, 0.02),
    on(hips - 1.8, HEM + 0.02),
  ]);
  const lower = shape([seat, ...legStubs], person.bottom);
  const upper = shape([top, ...armStubs], person.bareChest ? person.skin : person.top);
  if (!neckTop) return [lower, upper];

  const [left, right] = [first.at(-1) ?? neckTop[0], second.at(-1) ?? neckTop[1]];
  const dip = view === 'front' ? 1.04 : 1.11;
  const collar = `M${left} C${on(-build.neckRadius * 0.8, dip)} ${on(build.neckRadius * 0.8, dip)} ${right}`;
  const neck = `${collar} L${neckTop[1]} L${neckTop[0]}Z`;
  const underChin = `M${neckTop[0]} L${between(neckTop[0], left, 0.55)} Q${on(0, 1.14)} ${between(neckTop[1], right, 0.7)} L${neckTop[1]}Z`;
  return [
    lower,
    rim(neck),
    upper,
    fill(neck, person.skin),
    fill(underChin, skinShade(person.skin)),
    person.bareChest
      ? [anatomy(person, pose), build.bust > 0 && bra(build, pose)]
      : [line(collar, colours.ink, FINE), folds(person, pose)],
  ];
}
