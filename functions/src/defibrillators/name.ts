import { folded, shortened } from '../feeds/text';
import type { GeodaeRow } from './columns';
import { publicText } from './freeText';

const MAX_LENGTH = 100;

/** Words that describe the device, and so say nothing of where it is. */
const EQUIPMENT_WORDS = new Set(
  `dae dea dsa aed defib defibrillateur defibrillateurs defibrilateur defibrillator cardiaque
  auto automatique automatise semi entierement externe avec sans metronome option online wifi
  reconditionne pack plus pro view pad num serie modele
  schiller shiller fred fredpa fredeasy easy easyport port life skity zoll zollaed aedplus mindray
  beneheart philips heartstart frx heartsine heart sine start samaritan cardiac science sciences
  sience powerheart power physio control stryker medtronic lifepak lifepack defibtech lifeline saver
  one colson ipad mediana hearton nihon kohden cardiolife primedic heartsave bexen reanibex lifeaz
  clark nanoomtech patriot defisign`.split(/\s+/),
);

/** "DAE de la mairie" is at the "mairie". */
const LEADING_DEVICE = /^(?:dae|dea|dsa|d\.a\.e\.?|d[ée]fibrill?ateur)(?:[ _:–-]+|$)/i;
const LEADING_ARTICLE = /^(?:de la |de l['’ ]|du |des |de |d['’])/i;

const TITLE =
  /(?<![\p{L}\d.&'’])(?:(?:monsieur|madame|mademoiselle|docteur|mr|mme|mlle|dr)s?[ .]|m\.(?!\p{L}\.)|^(?:m|me|ma[iî]tre|pr) )(?![ .]*bricolage)/iu;
const STREET_NAMED_AFTER_A_DOCTOR =
  /\b(?:rue|avenue|av|boulevard|bd|place|all[ée]e|impasse|chemin|quai|square)\.? (?:du )?(?:docteur|dr)\b/gi;

/** A name to look for on arrival: the place, or else its operator, or else its address. */
export function readName(row: GeodaeRow, address: string): string {
  for (const column of ['c_nom', 'c_expt_rais'] as const) {
    const name = placeIn(publicText(row(column)));
    if (namesAPerson(name)) break;
    if (name !== '') return shortened(name.charAt(0).toUpperCase() + name.slice(1), MAX_LENGTH);
  }
  return shortened(address, MAX_LENGTH) || 'Défibrillateur';
}

/** Keeps the parts that name a place: "FRED PA-1 / RATP" gives "RATP", and a serial nothing. */
function placeIn(name: string): string {
  return name
    .replace(LEADING_DEVICE, '')
    .replace(LEADING_ARTICLE, '')
    .split(/ [-–/] |\/ /)
    .filter(hasPlaceWord)
    .join(' - ')
    .trim();
}

function hasPlaceWord(part: string): boolean {
  // Letters that run into a long number belong to a serial.
  const words = folded(part).match(/(?<![a-z])[a-z]{3,}(?![a-z]|\d{4})/g) ?? [];
  return words.some((word) => !EQUIPMENT_WORDS.has(word));
}

function namesAPerson(name: string): boolean {
  return TITLE.test(name.replace(STREET_NAMED_AFTER_A_DOCTOR, ''));
}
