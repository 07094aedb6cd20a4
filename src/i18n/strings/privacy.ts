import { defineStrings } from '../defineStrings';

export const privacy = defineStrings({
  fr: {
    title: 'Vie privée',
    lead: 'Ni compte, ni publicité, ni mesure d’audience.',
    keptTitle: 'Reste sur ce téléphone',
    keptText:
      'Votre progression, votre rappel, les minuteurs, les zones gardées hors ligne et votre position exacte. Maillon ne les envoie à personne. Sur iPhone comme sur Android, ils sont exclus de la sauvegarde en ligne.',
    finderTitle: 'Défibrillateurs',
    finderText:
      'Maillon demande à son catalogue, hébergé par Google (Firebase), les cases d’une grille autour de vous, et celles des zones gardées quand il les actualise. Google voit votre adresse IP et ces cases. Elles vous situent dans une zone d’environ 5 km², ou plus petite si vous vous déplacez ou si la recherche s’élargit. Elles restent ensuite sur le téléphone, et s’effacent dans Profil.',
    mapTitle: 'Carte et itinéraire',
    mapText:
      'La carte vient d’Apple sur iPhone et de Google sur Android : ils voient la zone affichée, qui est autour de vous. « Y aller à pied » transmet la position du défibrillateur à votre application de plans, jamais la vôtre. Pour vous localiser, le téléphone peut lui aussi consulter Apple ou Google.',
    shopTitle: 'Boutique',
    shopText:
      'La liste des produits est demandée au même catalogue quand vous ouvrez la boutique ou un guide qui en recommande un. Vos recherches restent sur le téléphone. Le vendeur voit votre adresse IP et les photos affichées. Une commande se fait sur son site, avec ses propres règles et cookies, sans votre position.',
    callsTitle: 'Appels, SMS et voix',
    callsText:
      'Les appels et les SMS passent par votre téléphone, qui peut de lui-même vous localiser pour les secours. Maillon n’ajoute votre position à un SMS au 114 que si vous le demandez. Les textes lus à voix haute sont confiés à la synthèse vocale du téléphone.',
  },
  en: {
    title: 'Privacy',
    lead: 'No account, no advertising, no analytics.',
    keptTitle: 'Stays on this phone',
    keptText:
      'Your progress, your reminder, the timers, the areas kept offline and your exact position. Maillon sends them to nobody. On iPhone and Android alike, they are left out of cloud backups.',
    finderTitle: 'Defibrillators',
    finderText:
      'Maillon asks its catalog, hosted by Google (Firebase), for the squares of a grid around you, and for those of your kept areas when it refreshes them. Google sees your IP address and these squares. They place you within an area of about 5 km², or less if you move or the search widens. They then stay on the phone, and can be erased in Profile.',
    mapTitle: 'Map and route',
    mapText:
      'The map comes from Apple on iPhone and Google on Android: they see the area on screen, which is around you. “Walk there” hands the defibrillator’s position to your maps app, never yours. To locate you, the phone itself may consult Apple or Google.',
    shopTitle: 'Shop',
    shopText:
      'The product list is fetched from the same catalog when you open the shop or a guide that recommends a product. Your searches stay on the phone. The seller sees your IP address and which photos are shown. An order is placed on the seller’s site, with its own rules and cookies, and without your position.',
    callsTitle: 'Calls, texts and voice',
    callsText:
      'Calls and texts go through your phone, which may itself locate you for the emergency services. Maillon adds your position to a text to 114 only if you ask. What is read aloud is handed to the phone’s speech engine.',
  },
});
