import { availabilityAt, type Availability } from './availability';
import type { NearbyAed } from './search';

export interface RankedAed extends NearbyAed {
  /** Its number in the list and on the map: 1 is the nearest. */
  rank: number;
  availability: Availability;
}

export function rankDevices(nearestFirst: NearbyAed[], now: Date): RankedAed[] {
  return nearestFirst.map((device, index) => ({
    ...device,
    rank: index + 1,
    availability: availabilityAt(device.aed.hours, now),
  }));
}

/**
 * The device to go to: the nearest that isn't known to be closed, or the nearest if all are.
 * Unless it is known to be open it may be behind a locked door, and comes with a surer one.
 */
export function recommend(devices: RankedAed[]): { answer?: RankedAed; surer?: RankedAed } {
  const answer = devices.find(mayBeOpen) ?? devices[0];
  if (!answer || isOpen(answer)) return { answer };
  const reachable = devices.filter(
    (device) => device !== answer && (isOpen(device) || !device.aed.indoor),
  );
  return { answer, surer: reachable.find(mayBeOpen) ?? reachable[0] };
}

function isOpen({ availability }: RankedAed): boolean {
  return availability === 'always' || availability === 'open';
}

function mayBeOpen({ availability }: RankedAed): boolean {
  return availability !== 'closed';
}
