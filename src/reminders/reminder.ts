import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import {
  withProfile,
  type Profile,
  type Progress,
  type ReminderMonths,
} from '@/src/progress/progress';

/** With no activity yet, the months count from the choice. */
export function chooseReminder(
  progress: Progress,
  reminderMonths: ReminderMonths,
  now: Date,
): Progress {
  if (reminderMonths === 0) return withProfile(progress, { reminderMonths });
  const lastActivityAt = progress.profile.lastActivityAt ?? now.toISOString();
  return withProfile(progress, { reminderMonths, lastActivityAt, reminderOffered: true });
}

export function reminderDueAt({
  reminderMonths,
  lastActivityAt,
}: Pick<Profile, 'reminderMonths' | 'lastActivityAt'>): Date | null {
  return reminderMonths > 0 && lastActivityAt ? addMonths(lastActivityAt, reminderMonths) : null;
}

/** A date already past would fail or fire at once, so it notifies the next day. */
export function notificationDate(dueAt: Date, now: Date): Date {
  return dueAt > now ? dueAt : addDays(now, 1);
}
