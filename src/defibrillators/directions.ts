/** The way to a device, in words and as a link. */
import type { Translator } from '@/src/i18n/translator';
import type { Aed } from './aed';
import type { Point } from './grid';

/** A hurried walk, at 6 km/h. */
const METRES_PER_MINUTE = 100;
/** Streets are longer than the straight line. */
const DETOUR = 1.3;

/** To the nearest 10 m, as neither position is known any better. */
export function formatDistance(metres: number, { t, locale }: Translator): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  if (rounded < 1000) return t('finder.metres', { metres: rounded });
  const km = (metres / 1000).toLocaleString(locale, { maximumFractionDigits: 1 });
  return t('finder.kilometres', { km });
}

export function formatRoundTrip(metres: number, { t }: Translator): string {
  const minutes = Math.max(1, Math.round((2 * metres * DETOUR) / METRES_PER_MINUTE));
  if (minutes < 60) return t('finder.roundTripMinutes', { minutes });
  const rough = Math.round(minutes / 10) * 10;
  return t('finder.roundTripHours', {
    hours: Math.floor(rough / 60),
    minutes: String(rough % 60).padStart(2, '0'),
  });
}

/** Such as "Indoors · Floor 2 · Restricted access", with only what the operator declared. */
export function describeSetting({ indoor, floor, restricted }: Aed, { t }: Translator): string {
  const parts = [t(indoor ? 'finder.indoors' : 'finder.outdoors')];
  if (floor === 0) parts.push(t('finder.groundFloor'));
  if (floor)
    parts.push(t(floor > 0 ? 'finder.floor' : 'finder.basement', { floor: Math.abs(floor) }));
  if (restricted !== undefined)
    parts.push(t(restricted ? 'finder.restricted' : 'finder.freeAccess'));
  return parts.join(' · ');
}

/** It names no origin: the maps app finds the user by itself. */
export function walkingUrl({ lat, lon }: Point, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=walking`;
}
