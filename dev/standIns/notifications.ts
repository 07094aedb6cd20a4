import type { Notifications, Reminder } from '@/src/services/notifications';

export interface NotificationsStandIn extends Notifications {
  allowed: boolean;
  timesAsked: number;
  scheduled: Reminder | null;
  /** Before the app has started, this is the tap that launches it. */
  tap(): void;
}

export function createNotificationsStandIn(): NotificationsStandIn {
  let onTap: (() => void) | null = null;
  let launchedByTap = false;
  const notifications: NotificationsStandIn = {
    allowed: true,
    timesAsked: 0,
    scheduled: null,
    tap() {
      if (onTap) onTap();
      else launchedByTap = true;
    },
    async requestPermission() {
      notifications.timesAsked += 1;
      return notifications.allowed;
    },
    hasPermission: async () => notifications.allowed,
    async schedule(reminder) {
      notifications.scheduled = reminder;
    },
    async cancel() {
      notifications.scheduled = null;
    },
    watchTaps(listener) {
      onTap = listener;
      if (launchedByTap) listener();
      launchedByTap = false;
      return () => (onTap = null);
    },
  };
  return notifications;
}
