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

/** The country decides the public holidays. A position is needed only for sunrise and sunset. */
const FRANCE = { address: { country_code: 'fr' } } as Place;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
/** Monday to Sunday in January 2024: no public holiday, and no change of clocks. */
const ORDINARY_WEEK = [15, 16, 17, 18, 19, 20, 21].map((day) => new Date(2024, 0, day));
/** The 14th of July, on each day from Monday to Sunday. */
const HOLIDAYS = [2025, 2026, 2027, 2022, 2023, 2029, 2024].map((year) => new Date(year, 6, 14));

/** The rules that the weekly form can hold, as `prettifyValue` spells them. */
const WEEK_RULE = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|24\/7|\d\d:\d\d|off|closed|open|[ ,-])+$/;
const SEASON_RULE = /^(\w{3} \d\d)(?:-(\w{3} \d\d))?:? (off|closed|[\d:,-]+)$/;

/** Reads OpenStreetMap's `opening_hours` syntax. What the weekly form can't hold stays text. */
export function parseHours(text: string): Hours {
  if (text === '') return { kind: 'notGiven' };
  try {
    const weekly = readWeekly(text);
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
  const rules = new OpeningHours(text, FRANCE).prettifyValue().split('; ');
  const weekRules = rules.filter((rule) => WEEK_RULE.test(rule));
  const seasonRules = rules.filter((rule) => SEASON_RULE.test(rule));
  // A later rule overrides an earlier one, so the seasons must come last.
  if (!isDeepStrictEqual(rules, [...weekRules, ...seasonRules])) return undefined;

  const week = new OpeningHours(weekRules.join('; ') || 'off', FRANCE);
  const weekly: WeeklyHours = { kind: 'weekly', periods: periodsOf(week) };
  if (weekRules.some((rule) => rule.includes('PH'))) {
    const [holidays, ...others] = HOLIDAYS.map((day) => spansOn(day, week));
    if (!others.every((spans) => isDeepStrictEqual(spans, holidays))) return undefined;
    weekly.holidays = holidays;
  }
  if (seasonRules.length > 0) weekly.seasons = seasonRules.flatMap(seasonsOf);
  return weekly;
}

function periodsOf(week: OpeningHours): Period[] {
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

function seasonsOf(rule: string): Season[] {
  const [, firstDay = '', lastDay = firstDay, times = ''] = SEASON_RULE.exec(rule) ?? [];
  const first = monthDay(firstDay);
  const last = monthDay(lastDay);
  const everyDay = periodsOf(new OpeningHours(times, FRANCE));
  const spans = everyDay.map(({ from, to }) => ({ from, to }));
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
