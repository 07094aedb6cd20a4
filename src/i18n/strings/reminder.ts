import { defineStrings } from '../defineStrings';

export const reminder = defineStrings({
  fr: {
    title: 'Rappel de révision',
    off: 'Aucun',
    months: '%{months} mois',
    explanation: 'Une seule notification, après cette durée sans activité.',
    next: 'Prochain rappel le %{date}.',
    due: 'Révision attendue depuis le %{date}.',
    blocked: 'Notifications bloquées',
    offer: 'Les gestes s’oublient en quelques mois. Voulez-vous un rappel ?',
    notificationTitle: 'Une minute pour réviser ?',
    notificationBody: 'Gardez les gestes qui sauvent en mémoire.',
  },
  en: {
    title: 'Review reminder',
    off: 'Off',
    months: '%{months} months',
    explanation: 'A single notification, after this long without activity.',
    next: 'Next reminder on %{date}.',
    due: 'Review due since %{date}.',
    blocked: 'Notifications blocked',
    offer: 'Skills fade within months. Would you like a reminder?',
    notificationTitle: 'A minute to review?',
    notificationBody: 'Keep your first-aid skills fresh.',
  },
});
