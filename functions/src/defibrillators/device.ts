import type { PublishedAed } from '@/src/defibrillators/aed';
import type { Point } from '@/src/defibrillators/grid';
import type { Hours } from '@/src/defibrillators/hours';

import { copyOf } from '../feeds/text';
import { readAddress, readSpot } from './access';
import { readBoolean, type GeodaeRow } from './columns';
import { publicText } from './freeText';
import { readName } from './name';
import { withNote } from './parseHours';

export function toDevice(row: GeodaeRow, id: string, at: Point, declared: Hours): PublishedAed {
  const address = copyOf(readAddress(row));
  const { floor, note } = readSpot(row);
  const hours = withNote(declared, copyOf(publicText(row('c_disp_complt'))));
  const isFree = readBoolean(row('c_acc_lib'));

  const device: PublishedAed = {
    id,
    lat: at.lat,
    lon: at.lon,
    name: copyOf(readName(row, address)),
    address,
    access: copyOf(note),
    hours: hours.kind === 'notGiven' ? null : hours,
    indoor: !/^ext/i.test(row('c_acc')),
  };
  // Firestore has no `undefined`, so what the operator didn't say is left out.
  if (floor !== undefined) device.floor = floor;
  if (isFree !== undefined) device.restricted = !isFree;
  return device;
}
