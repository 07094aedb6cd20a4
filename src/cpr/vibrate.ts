import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Beat } from './rhythm';

/** One knock for a compression, a double buzz for the breaths. */
export function vibrate({ phase }: Beat): void {
  const vibration =
    phase === 'breathing'
      ? notificationAsync(NotificationFeedbackType.Warning)
      : impactAsync(ImpactFeedbackStyle.Heavy);
  vibration.catch(() => undefined);
}
