import { addDays } from 'date-fns/addDays';

const FIXED_HOLIDAYS = ['01-01', '05-01', '05-08', '07-14', '08-15', '11-01', '11-11', '12-25'];

/** Easter Monday, Ascension Day and Whit Monday. */
const DAYS_AFTER_EASTER = [1, 39, 50];

/** The local day as `MM-DD`. */
export function monthDay(date: Date): string {
  return [date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** The eleven holidays that all of France shares. */
export function isPublicHoliday(date: Date): boolean {
  const easter = easterSunday(date.getFullYear());
  const movable = DAYS_AFTER_EASTER.map((days) => monthDay(addDays(easter, days)));
  return [...FIXED_HOLIDAYS, ...movable].includes(monthDay(date));
}

/** Gauss's method, with its constants for 1900 to 2099. */
function easterSunday(year: number): Date {
  const toFullMoon = (19 * (year % 19) + 24) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * toFullMoon + 5) % 7;
  const weekTooLate = toSunday === 6 && toFullMoon >= 28;
  return new Date(year, 2, 22 + toFullMoon + toSunday - (weekTooLate ? 7 : 0));
}
