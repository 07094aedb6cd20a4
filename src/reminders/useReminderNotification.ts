import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCpr } from '@/src/cpr/CprProvider';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useProgress } from '@/src/progress/ProgressProvider';
import { useServices } from '@/src/services/ServicesContext';
import { notificationDate, reminderDueAt } from './reminder';
import { useNotificationsAllowed } from './useNotificationsAllowed';

/**
 * Keeps the one notification in step with the profile, and opens the reviews when it is tapped.
 * It schedules at each launch too, since a force-stop or a restore drops alarms.
 */
export function useReminderNotification(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { t } = useI18n();
  const { progress, status } = useProgress();
  const { reminderMonths, lastActivityAt } = progress.profile;
  const { session } = useCpr();
  const allowed = useNotificationsAllowed();

  useEffect(() => {
    if (status !== 'read') return;
    const dueAt = reminderDueAt({ reminderMonths, lastActivityAt });
    const request =
      dueAt && allowed
        ? notifications.schedule({
            title: t('reminder.notificationTitle'),
            body: t('reminder.notificationBody'),
            date: notificationDate(dueAt, new Date()),
          })
        : notifications.cancel();
    // The next launch or activity tries again.
    request.catch(() => undefined);
  }, [allowed, lastActivityAt, notifications, reminderMonths, status, t]);

  const openReviews = useEffectEvent(() => {
    if (session.status === 'idle') navigation.navigate('ToReview');
  });
  useEffect(() => notifications.watchTaps(() => openReviews()), [notifications]);
}
