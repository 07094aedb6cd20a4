import { selectionAsync } from 'expo-haptics';

/** A light haptic tick. A device that cannot vibrate goes without. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
