/** Casualties are sorted by build: a baby fits on a forearm, a child across a thigh. */
export const AGES = ['adult', 'child', 'baby'] as const;

export type Age = (typeof AGES)[number];
