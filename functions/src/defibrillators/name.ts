import { shortened } from '../feeds/text';
import type { GeodaeRow } from './columns';
import { namesAPlace, withoutLeadingModel } from './equipment';
import { publicText } from './freeText';

const MAX_LENGTH = 100;

/** "DAE de la mairie" is at the "mairie". */
const LEADING_DEVICE = /^(?:dae|dea|dsa|d\.a\.e\.?|d[ée]fib(?:rill?ateur)?)(?:[ _:–-]+|$)/i;
const LEADING_ARTICLE = /^(?:de la |de l['’ ]|du |des |de |d['’])/i;
const PART_SEPARATOR = / [-–/] |\/ /;

const TITLE = /(?:^|[ (/-])(?:monsieur|madame|mademoiselle|docteur|mr|mme|mlle|dr)s?[ .]/i;
/** Titles that are also initials or plain words, so they count only where little else fits. */
const SHORT_TITLE = /(?:^|[ (/-])m\.(?![a-z]\.)|(?:^| - )(?:m|me|melle|ma[iî]tre|pr) [a-zé]{3}/i;
/** A DIY chain, and streets named after a doctor. */
const NOT_A_PERSON =
  /\bmr?[ .]+bricolage|\b(?:rue|avenue|av|boulevard|bd|place|all[ée]e|impasse|chemin|quai|square)\.? (?:du )?(?:docteur|dr)\b/gi;

/** A name to look for on arrival: the place, or else its operator, or else its address. */
export function readName(row: GeodaeRow, address: string): string {
  const place = placeIn(publicText(row('c_nom'))) || placeIn(publicText(row('c_expt_rais')));
  const name = (place === '' || namesAPerson(place) ? address : place) || 'Défibrillateur';
  return shortened(name.charAt(0).toUpperCase() + name.slice(1), MAX_LENGTH);
}

/** Keeps the parts that name a place: "FRED PA-1 / RATP" gives "RATP", and a serial nothing. */
function placeIn(name: string): string {
  const parts = name.replace(LEADING_DEVICE, '').replace(LEADING_ARTICLE, '').split(PART_SEPARATOR);
  return withoutLeadingModel(parts.filter(namesAPlace).join(' - '));
}

function namesAPerson(name: string): boolean {
  const text = name.replace(NOT_A_PERSON, '');
  return TITLE.test(text) || SHORT_TITLE.test(text);
}
