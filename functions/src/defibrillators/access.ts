import type { Aed } from '@/src/defibrillators/aed';

import { folded } from '../feeds/text';
import { readBoolean, type GeodaeRow } from './columns';
import { publicText } from './freeText';

type Access = Pick<Aed, 'address' | 'floor' | 'access' | 'restricted' | 'indoor'>;

const GROUND_FLOOR = /^(?:rdc|r\.d\.c\.?|rez[ -]de[ -]chaussee?)$/;
const NUMBERED_FLOOR = /^(?:r|niveau|etage)? ?([+-]?\d{1,2}) ?(?:e|er|ere|eme)?(?: etage)?$/;
/** What forms hold when a place has no street number. */
const PLACEHOLDER_NUMBER = /^(?:0+|9{4,}) /;
const REPEATED_NUMBER = /^(\d+) (?=\1(?!\d))/;

/** The way to a device. What the operator didn't say is left out, as Firestore has no `undefined`. */
export function readAccess(row: GeodaeRow): Access {
  const floorText = publicText(row('c_acc_etg'));
  const floor = readFloor(floorText);
  const note = publicText(row('c_acc_complt'));
  const isFree = readBoolean(row('c_acc_lib'));

  const access: Access = {
    address: readAddress(row),
    // The floor column is free text: "ACCUEIL" is no floor, but helps as much as the note.
    access: floor === undefined && !note.includes(floorText) ? joined(floorText, note) : note,
    indoor: !/^ext/i.test(row('c_acc')),
  };
  if (floor !== undefined) access.floor = floor;
  if (isFree !== undefined) access.restricted = !isFree;
  return access;
}

function readAddress(row: GeodaeRow): string {
  const number = publicText(row('c_adr_num'));
  const street = publicText(row('c_adr_voie'));
  const needsNumber = number !== '' && street !== '' && !street.startsWith(`${number} `);
  const line = (needsNumber ? `${number} ${street}` : street)
    .replace(REPEATED_NUMBER, '')
    .replace(PLACEHOLDER_NUMBER, '');
  return joined(line, publicText(row('c_com_nom')));
}

function readFloor(text: string): number | undefined {
  if (text === '') return undefined;
  const words = folded(text);
  if (GROUND_FLOOR.test(words)) return 0;
  const number = NUMBERED_FLOOR.exec(words)?.[1];
  return number === undefined ? undefined : Number(number);
}

function joined(...parts: string[]): string {
  return parts.filter((part) => part !== '').join(', ');
}
