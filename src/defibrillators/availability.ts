import { getISODay } from 'date-fns/getISODay';
import { isPublicHoliday, monthDay } from './holidays';
import type { Hours, Span, WeeklyHours } from './hours';

/** `text` is for hours that only a person can read. */
export type Availability = 'always' | 'open' | 'closed' | 'notGiven' | 'text';

/** By the phone's own clock: the user stands within 10 km of the device. */
export function availabilityAt(hours: Hours, now: Date): Availability {
  if (hours.kind !== 'weekly') return hours.kind;
  const minute = now.getHours() * 60 + now.getMinutes();
  return spansOn(hours, now).some(({ from, to }) => from <= minute && minute < to)
    ? 'open'
    : 'closed';
}

export function spansOfWeekday({ periods }: WeeklyHours, weekday: number): Span[] {
  return periods.filter(({ days }) => days.includes(weekday));
}

function spansOn(hours: WeeklyHours, date: Date): Span[] {
  const day = monthDay(date);
  const season = hours.seasons?.filter(({ first, last }) => first <= day && day <= last).pop();
  if (season) return season.spans;
  if (hours.holidays && isPublicHoliday(date)) return hours.holidays;
  return spansOfWeekday(hours, getISODay(date));
}
