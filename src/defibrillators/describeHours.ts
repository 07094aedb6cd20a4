import type { Translator } from '@/src/i18n/translator';
import { spansOfWeekday } from './availability';
import type { Hours, Span, WeeklyHours } from './hours';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A leap year that starts on a Monday, to name weekdays and days of the year from. */
const MODEL_YEAR = 2024;

/** Declared hours as lines to read, such as "Mon – Fri: 09:00–18:00". */
export function describeHours(hours: Hours, translator: Translator): string[] {
  if (hours.kind === 'notGiven') return [translator.t('finder.noHoursDeclared')];
  if (hours.kind === 'text') return [hours.text];
  const lines =
    hours.kind === 'always' ? [translator.t('finder.dayAndNight')] : weeklyLines(hours, translator);
  return hours.note ? [...lines, hours.note] : lines;
}

function weeklyLines(hours: WeeklyHours, { t, locale }: Translator): string[] {
  const timesOf = (spans: Span[]): string => listSpans(spans) || t('finder.closedAllDay');
  const dayName = (monthDay: string): string =>
    new Date(`${MODEL_YEAR}-${monthDay}T12:00:00`).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'short',
    });

  const runs: { first: string; last: string; times: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const name = new Date(MODEL_YEAR, 0, weekday).toLocaleDateString(locale, { weekday: 'short' });
    const times = timesOf(spansOfWeekday(hours, weekday));
    const previous = runs.at(-1);
    if (previous?.times === times) previous.last = name;
    else runs.push({ first: name, last: name, times });
  }
  if (hours.holidays) {
    const name = t('finder.holidays');
    runs.push({ first: name, last: name, times: timesOf(hours.holidays) });
  }
  for (const { first, last, spans } of hours.seasons ?? []) {
    runs.push({ first: dayName(first), last: dayName(last), times: timesOf(spans) });
  }
  return runs.map(({ first, last, times }) =>
    t('finder.hoursLine', { days: first === last ? first : `${first} – ${last}`, times }),
  );
}

function listSpans(spans: Span[]): string {
  return [...spans]
    .sort((a, b) => a.from - b.from)
    .map(({ from, to }) => `${clockTime(from)}–${clockTime(to)}`)
    .join(', ');
}

function clockTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
