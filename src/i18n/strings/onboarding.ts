import { defineStrings } from '../defineStrings';

export const onboarding = defineStrings({
  fr: {
    skip: 'Passer',
    done: 'Commencer',
    learnTitle: 'Le premier maillon des secours, c’est vous',
    learnText:
      'Apprenez les gestes qui sauvent avec 22 guides illustrés. Maillon ne remplace ni une formation ni les consignes des secours.',
    quizTitle: 'Six questions pour que ça reste',
    quizText:
      'Chaque guide se termine par un quiz. Gagnez des points d’expérience (XP), des niveaux et des badges.',
    emergencyTitle: 'Le jour venu, touchez Urgence',
    emergencyText:
      'Appelez les secours, massez en rythme, trouvez un défibrillateur. Les gestes s’affichent même sans réseau.',
    shopTitle: 'Ayez le bon matériel sous la main',
    shopText:
      'Trousses, pansements, défibrillateurs : trouvez du matériel certifié et commandez-le chez le vendeur.',
  },
  en: {
    skip: 'Skip',
    done: 'Done',
    learnTitle: 'You are the first link in the rescue chain',
    learnText:
      'Learn to save a life with 22 illustrated guides. Maillon does not replace a course or the dispatcher’s instructions.',
    quizTitle: 'Six questions to make it stick',
    quizText: 'Each guide ends with a quiz. Earn experience points (XP), levels and badges.',
    emergencyTitle: 'When it happens, tap Emergency',
    emergencyText:
      'Call for help, push to the beat, find a defibrillator. What to do shows even with no network.',
    shopTitle: 'Have the right equipment at hand',
    shopText:
      'Kits, dressings, defibrillators: find certified equipment and order it from the seller.',
  },
});
