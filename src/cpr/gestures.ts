import type { GuideId } from '@/src/guides/guide';
import type { TextKey } from '@/src/i18n/translator';
import type { PictureId } from '@/src/pictures/pictureId';
import type { Age } from './age';

export interface Gesture {
  picture: PictureId;
  text: TextKey;
}

export const GESTURES: Record<Age, Record<'hands' | 'breaths' | 'pads', Gesture>> = {
  adult: {
    hands: { picture: 'cpr-adult-compress', text: 'cpr.adultHands' },
    breaths: { picture: 'cpr-adult-breaths', text: 'cpr.mouthBreaths' },
    pads: { picture: 'defibrillator-pads', text: 'cpr.adultPads' },
  },
  child: {
    hands: { picture: 'cpr-child-compress', text: 'cpr.childHands' },
    breaths: { picture: 'cpr-child-breaths', text: 'cpr.mouthBreaths' },
    pads: { picture: 'defibrillator-pads-child', text: 'cpr.smallPads' },
  },
  baby: {
    hands: { picture: 'cpr-baby-compress', text: 'cpr.babyHands' },
    breaths: { picture: 'cpr-baby-breaths', text: 'cpr.babyBreaths' },
    pads: { picture: 'emergency-baby-pads', text: 'cpr.smallPads' },
  },
};

export const CPR_GUIDES: Record<Age, GuideId> = {
  adult: 'cpr-adult',
  child: 'cpr-child',
  baby: 'cpr-baby',
};
