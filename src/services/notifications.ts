import * as ExpoNotifications from 'expo-notifications';

export interface Reminder {
  title: string;
  body: string;
  date: Date;
}

export interface Notifications {
  /** Asks the user if need be. Android shows `channelName` in its settings. */
  requestPermission(channelName: string): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the reminder that was scheduled, if any. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(): Promise<void>;
  /** Reports each tap on the reminder, one that launched the app too. Returns how to stop. */
  watchTaps(listener: () => void): () => void;
}

/** Names both the Android channel and the one notification, so that scheduling replaces. */
const REMINDER_ID = 'review-reminder';

export const phoneNotifications: Notifications = {
  async requestPermission(channelName) {
    // Android shows no permission prompt until a channel exists.
    await ExpoNotifications.setNotificationChannelAsync(REMINDER_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
    return (await ExpoNotifications.requestPermissionsAsync()).granted;
  },
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
  async schedule({ title, body, date }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: REMINDER_ID,
      },
    });
  },
  cancel: () => ExpoNotifications.cancelScheduledNotificationAsync(REMINDER_ID),
  watchTaps(listener) {
    function report(): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }
    if (ExpoNotifications.getLastNotificationResponse()) report();
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
