import type { Age } from '@/src/cpr/age';
import type { TimerName } from '@/src/emergency/timers';
import type { GuideId } from '@/src/guides/guide';
import type { Localized } from '@/src/i18n/language';
import type { PictureId } from '@/src/pictures/pictureId';

export interface CardStep {
  picture: PictureId;
  text: Localized;
  detail: Localized;
  /** The button that the step needs at hand. */
  tool?: TimerName | 'poisonCentre' | 'tourniquetGuide';
}

export interface EmergencyCard {
  title: Localized;
  linkedGuideId: GuideId;
  /** Whether the way to the CPR assistant stays on screen. Otherwise it follows the steps. */
  opensCpr: boolean;
  /** Set where the card is for one age, which the CPR assistant then keeps. */
  age?: Age;
  steps: CardStep[];
}
