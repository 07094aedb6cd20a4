import { defineStrings } from '../defineStrings';

export const quiz = defineStrings({
  fr: {
    questionOf: 'Question %{question} sur %{total}',
    right: 'Bonne réponse',
    wrong: 'Ce n’est pas cela',
    rightAnswer: 'La bonne réponse : %{answer}',
    seeResult: 'Voir le résultat',
    perfectTitle: 'Sans faute !',
    perfectText: 'Vous connaissez ces gestes. Une courte révision vous aidera à les garder.',
    passedTitle: 'Quiz réussi',
    passedText: 'Une seule erreur. Réessayez pour faire un sans-faute.',
    failedTitle: 'Pas encore',
    failedText: 'Il faut 5 bonnes réponses. Réessayez autant de fois que vous voulez.',
  },
  en: {
    questionOf: 'Question %{question} of %{total}',
    right: 'That’s right',
    wrong: 'That’s not it',
    rightAnswer: 'The right answer: %{answer}',
    seeResult: 'See the result',
    perfectTitle: 'A perfect score!',
    perfectText: 'You know what to do. A short review will help you keep it fresh.',
    passedTitle: 'Quiz passed',
    passedText: 'Just one mistake. Try again for a perfect score.',
    failedTitle: 'Not yet',
    failedText: 'It takes 5 right answers. Try as often as you like.',
  },
});
