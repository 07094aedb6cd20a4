import { folded } from '../feeds/text';
import type { GeodaeRow } from './columns';
import { publicText } from './freeText';

const GROUND_FLOOR = /^(?:rdc|r\.d\.c\.?|rez[ -]de[ -]chaussee?)$/;
const NUMBERED_FLOOR = /^(?:r|niveau|etage)? ?([+-]?\d{1,2}) ?(?:e|er|ere|eme)?(?: etage)?$/;
/** What forms hold when a place has no street number. */
const PLACEHOLDER_NUMBER = /^(?:0+|9{4,}) /;
const REPEATED_NUMBER = /^(\d+) (?=\1(?!\d))/;

/** Where the device is, once at the address. */
export function readSpot(row: GeodaeRow): { floor: number | undefined; note: string } {
  const floorText = publicText(row('c_acc_etg'));
  const floor = readFloor(floorText);
  const note = publicText(row('c_acc_complt'));
  // The floor column is free text: "ACCUEIL" is no floor, but helps as much as the note.
  const addsToNote = floor === undefined && !note.includes(floorText);
  return { floor, note: addsToNote ? joined(floorText, note) : note };
}

export function readAddress(row: GeodaeRow): string {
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

function joined(first: string, second: string): string {
  return first && second ? `${first}, ${second}` : first || second;
}
