import type { Localized } from '@/src/i18n/language';

export interface Level {
  number: number;
  name: Localized;
  minXp: number;
}

/** No name may be an official qualification, such as « secouriste » or « sauveteur ». */
export const LEVELS: [Level, ...Level[]] = [
  { number: 1, minXp: 0, name: { fr: 'Novice', en: 'Novice' } },
  { number: 2, minXp: 100, name: { fr: 'Témoin', en: 'Bystander' } },
  { number: 3, minXp: 250, name: { fr: 'Vigie', en: 'Lookout' } },
  { number: 4, minXp: 450, name: { fr: 'Relais', en: 'Helping hand' } },
  { number: 5, minXp: 700, name: { fr: 'Renfort', en: 'Ally' } },
  { number: 6, minXp: 1000, name: { fr: 'Sang-froid', en: 'Cool head' } },
  { number: 7, minXp: 1350, name: { fr: 'Main sûre', en: 'Safe hands' } },
  { number: 8, minXp: 1750, name: { fr: 'Pilier', en: 'Pillar' } },
  { number: 9, minXp: 2200, name: { fr: 'Maillon fort', en: 'Strong link' } },
  { number: 10, minXp: 2700, name: { fr: 'Expert', en: 'Expert' } },
];

export function levelAt(xp: number): Level {
  return LEVELS.reduce((highest, level) => (level.minXp <= xp ? level : highest));
}

/** Undefined at the top. */
export function levelAfter(xp: number): Level | undefined {
  return LEVELS.find((level) => level.minXp > xp);
}
