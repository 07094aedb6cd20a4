import type { Translator } from '@/src/i18n/translator';
import type { Fix } from '@/src/services/location';

/** Five decimals place a point within about a metre. */
const DECIMALS = 5;

/** To be read out. Compass points replace the minus sign, which is easily left unsaid. */
export function spokenCoordinates(
  { lat, lon }: Fix,
  { t, locale }: Translator,
): { latitude: string; longitude: string } {
  const degrees = (value: number): string =>
    Math.abs(value).toLocaleString(locale, {
      minimumFractionDigits: DECIMALS,
      maximumFractionDigits: DECIMALS,
    });
  return {
    latitude: t(lat < 0 ? 'calling.south' : 'calling.north', { degrees: degrees(lat) }),
    longitude: t(lon < 0 ? 'calling.west' : 'calling.east', { degrees: degrees(lon) }),
  };
}

/** The headings that 114 asks for, then the position if the user chose to add it. */
export function smsBody({ t, formatTime }: Translator, fix?: Fix): string {
  if (!fix) return t('calling.smsHeadings');
  const coordinates = `${fix.lat.toFixed(DECIMALS)}, ${fix.lon.toFixed(DECIMALS)}`;
  return [
    t('calling.smsHeadings'),
    t('calling.smsPosition', { coordinates, time: formatTime(new Date(fix.takenAt)) }),
    accuracyOf(fix, t),
  ].join('\n');
}

export function accuracyOf({ accuracy }: Fix, t: Translator['t']): string {
  return accuracy === null
    ? t('calling.accuracyUnknown')
    : t('calling.accuracy', { metres: Math.ceil(accuracy) });
}
