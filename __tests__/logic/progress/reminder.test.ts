import { completeGuide } from '@/src/progress/learning';
import { FRESH_PROGRESS } from '@/src/progress/progress';
import { chooseReminder, notificationDate, reminderDueAt } from '@/src/reminders/reminder';
import { MONDAY } from '../../support/progress';

test.each([
  ['2026-08-31T10:00:00+02:00', 6, '2027-02-28T10:00:00+01:00'],
  ['2027-08-31T10:00:00+02:00', 6, '2028-02-29T10:00:00+01:00'],
  ['2028-02-29T10:00:00+01:00', 12, '2029-02-28T10:00:00+01:00'],
  ['2027-01-31T23:30:00+01:00', 3, '2027-04-30T23:30:00+02:00'],
])('%s plus %i calendar months is %s', (lastActivityAt, reminderMonths, dueAt) => {
  expect(reminderDueAt({ lastActivityAt, reminderMonths })).toEqual(new Date(dueAt));
});

test('with no activity yet, the months count from the choice', () => {
  expect(reminderDueAt(chooseReminder(FRESH_PROGRESS, 3, MONDAY).profile).toDateString()).toBe(
    'Sun Apr 04 2027',
  );
});

test('a clock set back leaves the notification on its date', () => {
  expect(notificationDate(MONDAY, new Date('2020-01-01'))).toEqual(MONDAY);
});

test('once a clock that ran years ahead is set back, new activity brings the reminder back too', () => {
  const chosenInTheFuture = chooseReminder(FRESH_PROGRESS, 3, new Date('2035-01-01'));
  expect(
    reminderDueAt(completeGuide(chosenInTheFuture, 'burns', MONDAY).profile).toDateString(),
  ).toBe('Sun Apr 04 2027');
});

test('choosing Off does not start the months counting', () => {
  expect(chooseReminder(FRESH_PROGRESS, 0, MONDAY).profile.lastActivityAt).toBe(null);
});
