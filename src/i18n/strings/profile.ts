import { defineStrings } from '../defineStrings';

export const profile = defineStrings({
  fr: {
    title: 'Profil',
    language: 'Langue',
    phoneLanguage: 'Auto',
    app: 'Application',
    offlineAreas: 'Défibrillateurs hors ligne',
    replay: 'Revoir l’introduction',
    reset: 'Réinitialiser ma progression',
    resetTitle: 'Tout effacer ?',
    resetText: 'Vos XP, badges, scores, révisions et votre rappel seront effacés. C’est définitif.',
    resetConfirm: 'Effacer ma progression',
  },
  en: {
    title: 'Profile',
    language: 'Language',
    phoneLanguage: 'Auto',
    app: 'App',
    offlineAreas: 'Offline defibrillators',
    replay: 'Replay the introduction',
    reset: 'Reset my progress',
    resetTitle: 'Erase everything?',
    resetText:
      'Your XP, badges, scores, reviews and reminder will be erased. This cannot be undone.',
    resetConfirm: 'Erase my progress',
  },
});
