import type { ReactElement } from 'react';
import { AppText, Chip, Notice, Segments } from '@/components/ui';
import { useNow } from '@/src/hooks/useNow';
import { useI18n } from '@/src/i18n/I18nProvider';
import { REMINDER_PERIODS, type ReminderMonths } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import { chooseReminder, reminderDueAt } from '@/src/reminders/reminder';
import {
  useAskForNotifications,
  useNotificationsAllowed,
} from '@/src/reminders/useNotificationsAllowed';
import { useServices } from '@/src/services/ServicesContext';

export function ReminderSetting(): ReactElement {
  const { links } = useServices();
  const { t, formatDate } = useI18n();
  const { progress, update } = useProgress();
  const allowed = useNotificationsAllowed();
  const askForNotifications = useAskForNotifications();
  const now = useNow();
  const dueAt = reminderDueAt(progress.profile);

  async function choose(months: ReminderMonths): Promise<void> {
    if (months > 0) await askForNotifications();
    update((current) => chooseReminder(current, months, new Date()));
  }

  return (
    <>
      <Segments
        label={t('reminder.title')}
        options={REMINDER_PERIODS.map((months) => ({
          value: months,
          label: months === 0 ? t('reminder.off') : t('reminder.months', { months }),
        }))}
        value={progress.profile.reminderMonths}
        onChange={choose}
      />
      <AppText variant="caption" color="textSecondary">
        {dueAt
          ? t(dueAt.getTime() > now ? 'reminder.next' : 'reminder.due', { date: formatDate(dueAt) })
          : t('reminder.explanation')}
      </AppText>
      {dueAt && !allowed && (
        <Notice icon="notifications-off" text={t('reminder.blocked')}>
          <Chip
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={() => void links.openSettings()}
          />
        </Notice>
      )}
    </>
  );
}
