import type { IconName } from '@/components/ui';
import type { GuideId } from '@/src/guides/guide';

/** Each guide's icon, which is also the emblem of its badge. */
export const GUIDE_ICONS: Record<GuideId, IconName> = {
  protect: 'shield-checkmark',
  alert: 'call',
  'cpr-adult': 'heart',
  'cpr-child': 'heart-half',
  'cpr-baby': 'heart-circle',
  defibrillator: 'flash',
  choking: 'restaurant',
  'choking-baby': 'extension-puzzle',
  bleeding: 'water',
  tourniquet: 'stopwatch',
  unconscious: 'bed',
  fainting: 'battery-half',
  stroke: 'sad',
  'chest-pain': 'pulse',
  anaphylaxis: 'bug',
  asthma: 'cloud',
  seizure: 'thunderstorm',
  burns: 'flame',
  wounds: 'bandage',
  fractures: 'body',
  drowning: 'help-buoy',
  'heat-cold': 'thermometer',
};
