const SLOWEST_SHOWN = 70;
const FASTEST_SHOWN = 150;

/** Where a rate sits on the gauge and the plot, from 0 to 1. */
export function placeOnScale(rate: number): number {
  return Math.min(1, Math.max(0, (rate - SLOWEST_SHOWN) / (FASTEST_SHOWN - SLOWEST_SHOWN)));
}

export const percent = (share: number): `${number}%` => `${100 * share}%`;
