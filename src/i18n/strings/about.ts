import { defineStrings } from '../defineStrings';

export const about = defineStrings({
  fr: {
    title: 'À propos',
    version: 'Maillon, version %{version}',
    sourcesTitle: 'Sources des guides',
    sourcesText:
      'Références techniques nationales Premiers Secours Citoyen et Premiers Secours en Équipe, ministère de l’Intérieur, juillet 2026. Chaque guide cite ses fiches. Aucun médecin n’a encore relu le contenu de Maillon.',
    dataTitle: 'Défibrillateurs',
    dataText:
      'Géo’DAE, base nationale des défibrillateurs, ministère chargé de la Santé (data.gouv.fr), Licence Ouverte 2.0. La date des données figure sous chaque recherche. Maillon est indépendant de ces ministères.',
    licencesTitle: 'Licences',
    licencesText:
      'Inter, de The Inter Project Authors : SIL Open Font License 1.1.\nFirebase, de Google : Apache 2.0.\nIonicons, React, React Native, Expo, React Navigation, Reanimated, Reanimated Carousel, Gesture Handler, Screens, Safe Area Context, Bottom Sheet, AsyncStorage, Maps, SVG, WebView, TanStack Query, date-fns, i18n-js et Valibot : MIT.',
  },
  en: {
    title: 'About',
    version: 'Maillon, version %{version}',
    sourcesTitle: 'Sources of the guides',
    sourcesText:
      'France’s national first-aid references, Premiers Secours Citoyen and Premiers Secours en Équipe, Ministry of the Interior, July 2026. Each guide names its sheets. No physician has reviewed Maillon’s content yet.',
    dataTitle: 'Defibrillators',
    dataText:
      'Géo’DAE, the national defibrillator database, French Ministry of Health (data.gouv.fr), Licence Ouverte 2.0. The date of the data shows under each search. Maillon is independent of these ministries.',
    licencesTitle: 'Licences',
    licencesText:
      'Inter, by The Inter Project Authors: SIL Open Font License 1.1.\nFirebase, by Google: Apache 2.0.\nIonicons, React, React Native, Expo, React Navigation, Reanimated, Reanimated Carousel, Gesture Handler, Screens, Safe Area Context, Bottom Sheet, AsyncStorage, Maps, SVG, WebView, TanStack Query, date-fns, i18n-js and Valibot: MIT.',
  },
});
