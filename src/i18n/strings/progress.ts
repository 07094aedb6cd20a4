import { defineStrings } from '../defineStrings';

export const progress = defineStrings({
  fr: {
    level: 'Niveau %{number} · %{name}',
    xp: '%{xp} XP',
    xpOutOf: '%{xp} / %{next} XP',
    xpGained: '+%{xp} XP',
    noXpGained: 'Pas de nouveaux XP cette fois',
    newBadge: 'Nouveau badge',
    newLevel: 'Nouveau niveau',
    badges: 'Badges · %{earned} sur %{total}',
    badgeEarned: '%{badge}, obtenu. Ouvrir le guide %{guide}',
    badgeLocked: '%{badge}, à gagner. Ouvrir le guide %{guide}',
    levels: 'Les dix niveaux',
    levelsHint: 'Et ce qu’il reste à gagner',
    reached: 'Atteint',
    leftToEarn: 'Reste à gagner',
    guides: 'Guides',
    quizzes: 'Quiz',
    reviews: 'Révisions',
    howToEarn:
      'Un guide terminé rapporte %{guide} points d’expérience (XP), son quiz réussi %{pass}, un sans-faute %{perfect} de plus, et chacune de ses quatre premières révisions %{review}, à partir de sa date.',
    damaged:
      'Votre progression enregistrée est illisible. Elle est laissée telle quelle, et rien de nouveau n’est enregistré. Pour repartir de zéro, réinitialisez-la dans Profil.',
    newer:
      'Votre progression vient d’une version plus récente de Maillon. Mettez l’application à jour pour la retrouver. D’ici là, rien de nouveau n’est enregistré.',
    storageDown:
      'Le stockage du téléphone ne répond pas. Votre progression est laissée telle quelle, et rien de nouveau n’est enregistré.',
    saveFailed:
      'Votre progression n’a pas pu être enregistrée. Libérez de l’espace, puis réessayez.',
  },
  en: {
    level: 'Level %{number} · %{name}',
    xp: '%{xp} XP',
    xpOutOf: '%{xp} / %{next} XP',
    xpGained: '+%{xp} XP',
    noXpGained: 'No new XP this time',
    newBadge: 'New badge',
    newLevel: 'New level',
    badges: 'Badges · %{earned} of %{total}',
    badgeEarned: '%{badge}, earned. Open the guide %{guide}',
    badgeLocked: '%{badge}, locked. Open the guide %{guide}',
    levels: 'The ten levels',
    levelsHint: 'And what is left to earn',
    reached: 'Reached',
    leftToEarn: 'Left to earn',
    guides: 'Guides',
    quizzes: 'Quizzes',
    reviews: 'Reviews',
    howToEarn:
      'Completing a guide earns %{guide} experience points (XP), passing its quiz %{pass}, a perfect score %{perfect} more, and each of its first four reviews %{review}, from its date onwards.',
    damaged:
      'Your saved progress cannot be read. It is left as it is, and nothing new is saved. To start afresh, reset it in Profile.',
    newer:
      'Your progress comes from a newer version of Maillon. Update the app to get it back. Until then, nothing new is saved.',
    storageDown:
      'The phone’s storage is not answering. Your progress is left as it is, and nothing new is saved.',
    saveFailed: 'Your progress could not be saved. Free some space, then retry.',
  },
});
