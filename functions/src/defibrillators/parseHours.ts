import { isDeepStrictEqual } from 'node:util';
import OpeningHours, { type nominatim_object as Place } from 'opening_hours';

import {
  MINUTES_PER_DAY,
  type Hours,
  type Period,
  type Season,
  type Span,
  type WeeklyHours,
} from '@/src/defibrillators/hours';

/** The library's type also asks for a position, which only sunrise and sunset need. */
const FRANCE = { address: { country_code: 'fr' } } as Place;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
/** Monday to Sunday in January 2024: no public holiday, and no change of clocks. */
const ORDINARY_WEEK = [15, 16, 17, 18, 19, 20, 21].map((day) => new Date(2024, 0, day));

/** The rules that the weekly form can hold, in the standard spelling. */
const WEEK_RULE = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|24\/7|\d\d:\d\d|off|closed|open|[ ,-])+$/;
const TIMES = '(off|closed|[0-9:,-]+)';
const HOLIDAY_RULE = new RegExp(`^PH ${TIMES}$`);
const DATE = `(?:${MONTHS.join('|')}) [0-3][0-9]`;
const SEASON_RULE = new RegExp(`^(${DATE})(?:-(${DATE}))?:? ${TIMES}$`);

/** Reads OpenStreetMap's `opening_hours` syntax. What the weekly form can't hold stays text. */
export function parseHours(text: string): Hours {
  if (text === '') return { kind: 'notGiven' };
  try {
    // Nearly every text is already in the standard spelling, and respelling is slow.
    const weekly = readWeekly(text) ?? readWeekly(new OpeningHours(text, FRANCE).prettifyValue());
    return weekly ? simplified(weekly) : { kind: 'text', text };
  } catch {
    return { kind: 'text', text };
  }
}

/** Adds the operator's remark, which is often the only place where the hours are given. */
export function withNote(hours: Hours, note: string): Hours {
  if (note === '') return hours;
  if (hours.kind === 'notGiven') return { kind: 'text', text: note };
  if (hours.kind === 'text') return { kind: 'text', text: `${hours.text} (${note})` };
  return { ...hours, note };
}

function readWeekly(text: string): WeeklyHours | undefined {
  // "Su,PH off" is two rules in one.
  const rules = text.replace(/,PH ([^;]+)/, ' $1; PH $1').split('; ');
  const weekRules = rules.filter((rule) => WEEK_RULE.test(rule));
  const holidayRules = rules.filter((rule) => HOLIDAY_RULE.test(rule));
  const seasonRules = rules.filter((rule) => SEASON_RULE.test(rule));
  // A later rule overrides an earlier one, and the weekly form has only this order.
  if (!isDeepStrictEqual(rules, [...weekRules, ...holidayRules, ...seasonRules])) return undefined;

  const weekly: WeeklyHours = { kind: 'weekly', periods: periodsOf(weekRules.join('; ')) };
  for (const rule of holidayRules) weekly.holidays = spansOf(rule.replace('PH ', ''));
  if (seasonRules.length > 0) weekly.seasons = seasonRules.flatMap(seasonsOf);
  return weekly;
}

function periodsOf(rules: string): Period[] {
  if (rules === '' || rules === 'off') return [];
  const week = new OpeningHours(rules, FRANCE);
  const periods: Period[] = [];
  ORDINARY_WEEK.forEach((day, index) => {
    for (const { from, to } of spansOn(day, week)) {
      const same = periods.find((period) => period.from === from && period.to === to);
      if (same) same.days.push(index + 1);
      else periods.push({ days: [index + 1], from, to });
    }
  });
  return periods;
}

function spansOf(times: string): Span[] {
  return periodsOf(times).map(({ from, to }) => ({ from, to }));
}

function seasonsOf(rule: string): Season[] {
  const [, firstDay = '', lastDay = firstDay, times = ''] = SEASON_RULE.exec(rule) ?? [];
  const first = monthDay(firstDay);
  const last = monthDay(lastDay);
  const spans = spansOf(times);
  if (first <= last) return [{ first, last, spans }];
  return [
    { first, last: '12-31', spans },
    { first: '01-01', last, spans },
  ];
}

/** "Aug 01" gives "08-01". */
function monthDay(day: string): string {
  const month = MONTHS.indexOf(day.slice(0, 3)) + 1;
  return `${String(month).padStart(2, '0')}-${day.slice(4)}`;
}

function spansOn(midnight: Date, hours: OpeningHours): Span[] {
  const minutesTo = (time: Date): number => (time.getTime() - midnight.getTime()) / 60_000;
  const nextMidnight = new Date(midnight.getTime() + MINUTES_PER_DAY * 60_000);
  return hours.getOpenIntervals(midnight, nextMidnight).map(([opens, closes]) => ({
    from: minutesTo(opens),
    // The register writes 23:59 for midnight.
    to: minutesTo(closes) === MINUTES_PER_DAY - 1 ? MINUTES_PER_DAY : minutesTo(closes),
  }));
}

function simplified(weekly: WeeklyHours): Hours {
  const { periods, holidays, seasons = [] } = weekly;
  const kindsOfDay: Span[][] = [
    ...[1, 2, 3, 4, 5, 6, 7].map((day) => periods.filter(({ days }) => days.includes(day))),
    ...(holidays ? [holidays] : []),
    ...seasons.map(({ spans }) => spans),
  ];
  // `Mo-Su off` is what the register holds when its form was left blank.
  if (kindsOfDay.every((spans) => spans.length === 0)) return { kind: 'notGiven' };
  if (kindsOfDay.every(([span]) => span?.from === 0 && span.to === MINUTES_PER_DAY)) {
    return { kind: 'always' };
  }
  return weekly;
}
