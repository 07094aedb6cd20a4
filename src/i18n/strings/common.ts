import { defineStrings } from '../defineStrings';

export const common = defineStrings({
  fr: {
    appName: 'Maillon',
    tagline: 'Le premier maillon des secours, c’est vous',
    emergency: 'Urgence',
    back: 'Retour',
    previous: 'Précédent',
    next: 'Suivant',
    close: 'Fermer',
    cancel: 'Annuler',
    retry: 'Réessayer',
    clearSearch: 'Effacer la recherche',
    openSettings: 'Ouvrir les réglages',
    readAloud: 'Écouter',
    findAed: 'Trouver un défibrillateur',
  },
  en: {
    appName: 'Maillon',
    tagline: 'You are the first link in the rescue chain',
    emergency: 'Emergency',
    back: 'Back',
    previous: 'Previous',
    next: 'Next',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    clearSearch: 'Clear the search',
    openSettings: 'Open Settings',
    readAloud: 'Read aloud',
    findAed: 'Find a defibrillator',
  },
});
