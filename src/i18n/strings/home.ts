import { defineStrings } from '../defineStrings';

export const home = defineStrings({
  fr: {
    title: 'Accueil',
    emergencyHint: 'Appeler et agir, même hors ligne',
    continue: 'Continuer',
    startHere: 'Pour commencer',
    seeAll: 'Tout voir',
  },
  en: {
    title: 'Home',
    emergencyHint: 'Call and act, even offline',
    continue: 'Continue',
    startHere: 'Start here',
    seeAll: 'See all',
  },
});
