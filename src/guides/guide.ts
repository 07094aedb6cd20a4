import type { Age } from '@/src/cpr/age';
import type { Language, Localized } from '@/src/i18n/language';
import type { PictureId } from '@/src/pictures/pictureId';
import type { ProductKey } from '@/src/shop/productKeys';

/** In reading order. Progress is stored under these ids: never rename one. */
export const GUIDE_IDS = [
  'protect',
  'alert',
  'cpr-adult',
  'cpr-child',
  'cpr-baby',
  'defibrillator',
  'choking',
  'choking-baby',
  'bleeding',
  'tourniquet',
  'unconscious',
  'fainting',
  'stroke',
  'chest-pain',
  'anaphylaxis',
  'asthma',
  'seizure',
  'burns',
  'wounds',
  'fractures',
  'drowning',
  'heat-cold',
] as const;

export type GuideId = (typeof GUIDE_IDS)[number];

export const GUIDE_CATEGORIES = [
  'basics',
  'cardiac',
  'choking',
  'bleeding',
  'illness',
  'injury',
  'environment',
] as const;

export type GuideCategory = (typeof GUIDE_CATEGORIES)[number];

export type StepLink = { to: 'cpr'; age?: Age } | { to: 'guide'; guideId: GuideId };

export interface Step {
  /** One imperative of at most 14 words. */
  text: Localized;
  /** At most two short sentences. */
  detail: Localized;
  imageAsset: PictureId;
  /** What the picture shows, for screen readers. */
  imageDescription: Localized;
  productIds?: ProductKey[];
  links?: StepLink[];
}

export interface QuizQuestion {
  /** Missed questions are stored under this id: never rename one. */
  id: string;
  prompt: Localized;
  choices: Localized[];
  correctIndex: number;
  explanation: Localized;
}

/** A step whose place in the sequence matters, as a review shows it. */
export interface KeyStep {
  imageAsset: PictureId;
  /** Two to five words that name the gesture without hinting at its rank. */
  caption: Localized;
}

export interface Guide {
  id: GuideId;
  category: GuideCategory;
  title: Localized;
  summary: Localized;
  /** Everyday words that people search for. */
  keywords: Record<Language, string[]>;
  /** The reference that the guide follows, with its edition. */
  reference: Localized;
  /** The name of the badge that a perfect quiz earns. The badge's id is the guide's. */
  badge: Localized;
  /** The last step says what not to do. */
  steps: [Step, ...Step[]];
  /** Three or four steps, in the only right order. */
  keySteps: KeyStep[];
  quiz: QuizQuestion[];
}
