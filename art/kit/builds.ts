/** A two-bone limb: the bones' lengths, and its radius at the root, the joint and the end. */
export interface LimbSize {
  bones: readonly [upper: number, lower: number];
  radii: readonly [root: number, joint: number, end: number];
}

/** Half the trunk's size at three heights. */
interface Girth {
  hips: number;
  waist: number;
  chest: number;
}

export interface Build {
  /** From the hip joints up to the shoulder joints. */
  trunk: number;
  /** From the shoulder joints up to where the head pivots. */
  neckLength: number;
  neckRadius: number;
  /** From the spine out to a shoulder joint. */
  shoulder: number;
  width: Girth;
  depth: Girth;
  bust: number;
  belly: number;
  arm: LimbSize;
  leg: LimbSize;
  /** Sizes relative to a man's. */
  head: number;
  hand: number;
  foot: number;
}

const man: Build = {
  trunk: 72,
  neckLength: 24,
  neckRadius: 7.4,
  shoulder: 23.5,
  width: { hips: 22.5, waist: 20, chest: 23 },
  depth: { hips: 15, waist: 13.5, chest: 16.5 },
  bust: 0,
  belly: 0,
  arm: { bones: [42, 36], radii: [7.8, 5.9, 3.9] },
  leg: { bones: [57, 55], radii: [13.5, 9, 6] },
  head: 1,
  hand: 1,
  foot: 1,
};

const woman: Build = {
  trunk: 68,
  neckLength: 23,
  neckRadius: 6,
  shoulder: 20,
  width: { hips: 22.5, waist: 16, chest: 20 },
  depth: { hips: 15, waist: 11, chest: 13.5 },
  bust: 5.5,
  belly: 0,
  arm: { bones: [40, 34], radii: [6.6, 5, 3.4] },
  leg: { bones: [54, 52], radii: [13.5, 8.2, 5] },
  head: 0.96,
  hand: 0.9,
  foot: 0.88,
};

const child: Build = {
  trunk: 48,
  neckLength: 17,
  neckRadius: 5.2,
  shoulder: 15.5,
  width: { hips: 15.5, waist: 14.2, chest: 15.5 },
  depth: { hips: 11, waist: 10.4, chest: 11.5 },
  bust: 0,
  belly: 0.5,
  arm: { bones: [28, 24], radii: [5.4, 4.3, 3] },
  leg: { bones: [37, 35], radii: [9.6, 6.6, 4.6] },
  head: 0.88,
  hand: 0.72,
  foot: 0.72,
};

const infant: Build = {
  trunk: 33,
  neckLength: 9.5,
  neckRadius: 5,
  shoulder: 11,
  width: { hips: 12, waist: 12.2, chest: 12 },
  depth: { hips: 9.5, waist: 9.4, chest: 9.8 },
  bust: 0,
  belly: 1.4,
  arm: { bones: [15, 13], radii: [4.4, 3.9, 2.7] },
  leg: { bones: [19, 17], radii: [7, 5.1, 3.2] },
  head: 0.72,
  hand: 0.48,
  foot: 0.44,
};

export const builds = {
  man,
  woman,
  pregnant: { ...woman, belly: 15, width: { hips: 23.5, waist: 22, chest: 20 } },
  elderly: {
    ...man,
    trunk: 69,
    neckLength: 22,
    shoulder: 22,
    belly: 4,
    width: { hips: 22.5, waist: 21.5, chest: 22 },
  },
  child,
  infant,
} satisfies Record<string, Build>;
