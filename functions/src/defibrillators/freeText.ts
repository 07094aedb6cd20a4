import { oneLine, shortened } from '../feeds/text';

/** The longest real note has under 800 characters. */
const MAX_LENGTH = 1000;

const CONTACT_LABEL = /(?:\b(?:t[ée]l(?:[ée]phone)?|portable|e-?mail|mail|courriel)[ .:]{0,4})?/;
const EMAIL = /[^\s@<>()/,;:]{1,64} ?@ ?[\w-]+(?:\.[\w-]+)+/;
/** Ten digits and no more, which spares hours such as `08.30-12.00 14.00-18.00`. */
const NATIONAL_PHONE = /(?<!\d)0[1-9](?:(?:[ .-]{0,2}\d){8}|(?:\/\d\d){4})(?!\d|\.\d\d\b)/;
const INTERNATIONAL_PHONE =
  /(?:\(?\+|(?<!\d)00) ?(?:33|262|508|59[046]|68[179])\)?[ .-]?(?:\(0\)|0)?(?:[ .-]?\d){6,9}/;

const DETAIL = `(?:${EMAIL.source}|${INTERNATIONAL_PHONE.source}|${NATIONAL_PHONE.source})`;
const CONTACTS = new RegExp(`${CONTACT_LABEL.source}${DETAIL}(?: ?(?:ou|/) ?${DETAIL})*`, 'gi');

/** UTF-8 that an operator's software took for Latin-1, such as `Ã©` for `é`. */
const GARBLED_ACCENT = /Ã[\u00a0-\u00bf]|Â[\u00a0°]/g;

/** Spares most cells the work: an `@`, an unusual character, a double space or six digits. */
const NEEDS_CLEANING = /[^ -?A-~Ä-ÿÀ’°]| {2}|\d(?:[ ./-]{0,2}\d){5}/;

/** An operator's free text, fit to publish: on one line, without phone numbers or e-mails. */
export function publicText(cell: string): string {
  if (cell === '') return '';
  const text = NEEDS_CLEANING.test(cell)
    ? withoutContacts(oneLine(cell.replace(GARBLED_ACCENT, repairedAccent)))
    : cell;
  return shortened(text, MAX_LENGTH);
}

function repairedAccent(garbled: string): string {
  return Buffer.from(garbled, 'latin1').toString();
}

function withoutContacts(text: string): string {
  const stripped = text.replace(CONTACTS, ' ');
  if (stripped === text) return text;
  return oneLine(stripped.replace(/\( *\)/g, '')).replace(/^[ ,;:/-]+|[ ,;:/-]{1,20}$/g, '');
}
