import { availabilityAt } from '@/src/defibrillators/availability';
import { describeHours } from '@/src/defibrillators/describeHours';
import { isPublicHoliday } from '@/src/defibrillators/holidays';
import { createTranslator } from '@/src/i18n/translator';
import { OFFICE_HOURS } from '../../support/aeds';

const SUMMER_BREAK = { first: '07-06', last: '08-30', spans: [] };
const SCHOOL = { ...OFFICE_HOURS, holidays: [], seasons: [SUMMER_BREAK] };

test.each([
  ['closed', 'just before opening', '2027-01-07T08:59'],
  ['open', 'at opening time', '2027-01-07T09:00'],
  ['closed', 'at closing time', '2027-01-07T18:00'],
  ['closed', 'on a Sunday', '2027-01-10T10:00'],
  ['closed', 'on a public holiday', '2027-11-11T10:00'],
  ['closed', 'on the last day of its break', '2027-08-30T10:00'],
  ['open', 'on the day after its break', '2027-08-31T10:00'],
])('a school is %s %s', (availability, _when, time) => {
  expect(availabilityAt(SCHOOL, new Date(time))).toBe(availability);
});

test('a place that says nothing of holidays keeps its ordinary hours on one', () => {
  expect(availabilityAt(OFFICE_HOURS, new Date('2027-11-11T10:00'))).toBe('open');
});

test('of two seasons that hold a day, the last decides', () => {
  const camp = { first: '08-01', last: '08-10', spans: [{ from: 600, to: 720 }] };
  expect(
    availabilityAt({ ...SCHOOL, seasons: [SUMMER_BREAK, camp] }, new Date('2027-08-03T11:00')),
  ).toBe('open');
});

test.each([
  ['Easter Monday', '2027-03-29'],
  ['Ascension Day', '2027-05-06'],
  ['Whit Monday', '2027-05-17'],
  ['Easter Monday', '2028-04-17'],
  ['Easter Monday', '2049-04-19'],
])('%s, %s, is a public holiday', (_name, day) => {
  expect(isPublicHoliday(new Date(`${day}T10:00`))).toBe(true);
});

test('days with the same hours share a line, and exceptions follow', () => {
  const lines = describeHours({ ...SCHOOL, note: 'Sonner' }, createTranslator('en'));
  expect(lines.map((line) => line.replace(/\s/g, ' '))).toEqual([
    'Mon – Fri: 09:00–18:00',
    'Sat – Sun: closed',
    'Public holidays: closed',
    '6 Jul – 30 Aug: closed',
    'Sonner',
  ]);
});
