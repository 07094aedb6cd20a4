import type { Guide } from '@/src/guides/guide';

export const chestPain: Guide = {
  id: 'chest-pain',
  category: 'illness',
  title: { fr: 'Douleur dans la poitrine', en: 'Chest pain' },
  summary: {
    fr: 'Penser à l’infarctus et appeler sans attendre',
    en: 'Think heart attack and call without delay',
  },
  keywords: {
    fr: [
      'crise cardiaque',
      'infarctus',
      'cœur',
      'coeur',
      'malaise cardiaque',
      'douleur thoracique',
      'poitrine serrée',
      'oppression',
      'angine de poitrine',
      'bras gauche',
      'mâchoire',
      'essoufflement',
    ],
    en: [
      'heart attack',
      'heart',
      'angina',
      'coronary',
      'tight chest',
      'crushing pain',
      'chest pressure',
      'left arm',
      'jaw pain',
      'short of breath',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR05 ; Premiers Secours en Équipe, juillet 2026, fiches 06AC02 et 06PR02',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR05; reference for teams (Premiers Secours en Équipe), July 2026, sheets 06AC02 and 06PR02',
  },
  badge: { fr: 'Cœur attentif', en: 'Heart Listener' },
  steps: [
    {
      text: {
        fr: 'Pensez à l’infarctus si une douleur serre, écrase, brûle ou transperce la poitrine.',
        en: 'Suspect a heart attack if the chest feels tight, heavy, burning or painful.',
      },
      detail: {
        fr: 'Elle peut gagner la mâchoire, les bras, le dos ou l’estomac, avec pâleur et sueurs. Chez une femme, épuisement, essoufflement et nausées dominent parfois.',
        en: 'Pain may reach the jaw, arms, back or upper belly, with pale, sweaty skin. Women may mainly feel exhausted, breathless and sick.',
      },
      imageAsset: 'chest-pain-signs',
      imageDescription: {
        fr: 'Une femme en sueur serre le poing sur sa poitrine, d’où la douleur rayonne vers la mâchoire et les deux bras.',
        en: 'A sweating woman presses a fist to her chest, from which pain spreads to her jaw and both arms.',
      },
    },
    {
      text: {
        fr: 'Faites cesser tout effort et mettez la personne au repos.',
        en: 'Have the person stop all effort and rest.',
      },
      detail: {
        fr: 'Allongez-la, ou asseyez-la si elle respire mal. Si elle préfère une autre position, laissez-la choisir.',
        en: 'Lay them down, or sit them up if they are breathless. If they prefer another position, let them choose.',
      },
      imageAsset: 'chest-pain-rest',
      imageDescription: {
        fr: 'Le sauveteur aide une personne essoufflée, la main sur la poitrine, à s’asseoir au sol contre un mur.',
        en: 'The rescuer helps a breathless person, hand on chest, to sit on the floor against a wall.',
      },
    },
    {
      text: {
        fr: 'Appelez aussitôt le 15 ou le 112, même si la douleur passe.',
        en: 'Call 15 or 112 at once, even if the pain passes.',
      },
      detail: {
        fr: 'Indiquez l’heure du début de la douleur, ses maladies et ses traitements.',
        en: 'Say when the pain began, and mention their illnesses and medicines.',
      },
      imageAsset: 'chest-pain-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15, à genoux près de la personne adossée au mur qui se tient la poitrine.',
        en: 'The rescuer calls 15, kneeling by the person who sits against the wall clutching their chest.',
      },
    },
    {
      text: {
        fr: 'Aidez-la à prendre son traitement, à sa demande ou à celle des secours.',
        en: 'Help them take their own medicine if they or the dispatcher ask.',
      },
      detail: {
        fr: 'Il doit lui avoir été prescrit. Ne prêtez jamais le vôtre.',
        en: 'It must have been prescribed for them. Never lend your own.',
      },
      imageAsset: 'chest-pain-medicine',
      imageDescription: {
        fr: 'Le sauveteur lit l’ordonnance de la personne assise et lui tend son médicament, sorti de son sac.',
        en: 'The rescuer reads the seated person’s prescription and hands them their medicine, taken from their bag.',
      },
    },
    {
      text: {
        fr: 'Demandez à un témoin de trouver un défibrillateur.',
        en: 'Ask a bystander to find a defibrillator.',
      },
      detail: {
        fr: 'Un infarctus n’est pas un arrêt cardiaque, mais il peut en provoquer un. L’appareil ne servira que dans ce cas.',
        en: 'A heart attack is not a cardiac arrest, but it can lead to one. The device is only for that.',
      },
      imageAsset: 'chest-pain-defibrillator',
      imageDescription: {
        fr: 'Un témoin accourt avec un défibrillateur vers le sauveteur, resté près de la personne assise qui se tient la poitrine.',
        en: 'A bystander runs up with a defibrillator while the rescuer stays by the seated person clutching their chest.',
      },
      productIds: ['aed'],
      links: [{ to: 'guide', guideId: 'defibrillator' }],
    },
    {
      text: {
        fr: 'Restez auprès d’elle, parlez-lui et surveillez sa respiration.',
        en: 'Stay with them, keep talking and watch their breathing.',
      },
      detail: {
        fr: 'Rappelez si son état s’aggrave. Si elle ne répond plus et ne respire pas normalement, commencez le massage cardiaque.',
        en: 'Call back if they get worse. If they stop responding and aren’t breathing normally, start chest compressions.',
      },
      imageAsset: 'chest-pain-watch',
      imageDescription: {
        fr: 'Le sauveteur parle à la personne assise, une main sur son épaule, un défibrillateur fermé posé à côté.',
        en: 'The rescuer talks to the seated person, a hand on their shoulder, with a closed defibrillator beside them.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Ne donnez pas d’aspirine, sauf si le médecin du 15 le demande.',
        en: 'Do not give aspirin unless the emergency doctor tells you to.',
      },
      detail: {
        fr: 'Ne la laissez ni marcher ni conduire. Ne faites pas de massage cardiaque à une personne qui répond.',
        en: 'Don’t let them walk or drive. Never give chest compressions to someone who responds.',
      },
      imageAsset: 'chest-pain-avoid',
      imageDescription: {
        fr: 'Geste barré : une main tend un comprimé à une personne qui se tient la poitrine.',
        en: 'Struck through: a hand offers a tablet to a person clutching their chest.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'chest-pain-signs',
      caption: { fr: 'Reconnaître la douleur', en: 'Recognise the pain' },
    },
    {
      imageAsset: 'chest-pain-rest',
      caption: { fr: 'Faire cesser tout effort', en: 'Stop all effort' },
    },
    { imageAsset: 'chest-pain-call', caption: { fr: 'Appeler le 15', en: 'Call 15' } },
  ],
  quiz: [
    {
      id: 'chest-pain-when-to-call',
      prompt: {
        fr: 'En jardinant, votre oncle sent un étau dans la poitrine. Quand appelez-vous le 15 ?',
        en: 'While gardening, your uncle feels a crushing pain in his chest. When do you call 15?',
      },
      choices: [
        { fr: 'Si cela dure plus d’une heure', en: 'If it lasts over an hour' },
        { fr: 'Si cela gagne le bras gauche', en: 'If it reaches his left arm' },
        { fr: 'Dès qu’il se plaint', en: 'As soon as it starts' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Il n’y a pas de durée à attendre, et un infarctus ne touche pas toujours le bras gauche.',
        en: 'There is no minimum time to wait, and a heart attack doesn’t always affect the left arm.',
      },
    },
    {
      id: 'chest-pain-women',
      prompt: {
        fr: 'Une amie est soudain épuisée, essoufflée et nauséeuse. Peut-il s’agir d’un infarctus ?',
        en: 'A friend is suddenly exhausted, breathless and nauseous. Could she be having a heart attack?',
      },
      choices: [
        {
          fr: 'Oui, même sans forte douleur à la poitrine',
          en: 'Yes, even without strong chest pain',
        },
        { fr: 'Non, cela ne touche que les hommes', en: 'No, it only happens to men' },
        { fr: 'Non, elle aurait mal au bras gauche', en: 'No, her left arm would hurt' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Chez une femme, ces signes sont parfois les principaux. Mettez-la au repos et appelez le 15.',
        en: 'In women these can be the main signs. Have her rest and call 15.',
      },
    },
    {
      id: 'chest-pain-aspirin',
      prompt: {
        fr: 'Un collègue a mal à la poitrine. Selon la référence française de 2026, quand lui donner de l’aspirine ?',
        en: 'A colleague has chest pain. Under the 2026 French reference, when do you give him aspirin?',
      },
      choices: [
        { fr: 'Dès le début de la douleur', en: 'As soon as the pain begins' },
        { fr: 'Si le médecin du 15 le demande', en: 'If the emergency doctor says so' },
        { fr: 'Si le repos ne calme pas la douleur', en: 'If resting doesn’t relieve the pain' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'En France, un témoin ne donne pas d’aspirine de lui-même : c’est au médecin d’en décider.',
        en: 'In France, bystanders don’t give aspirin on their own initiative: the doctor decides.',
      },
    },
    {
      id: 'chest-pain-responsive',
      prompt: {
        fr: 'Un homme essoufflé vous dit que sa poitrine le serre. Le 15 est prévenu. Que faites-vous ?',
        en: 'A breathless man tells you his chest is tight. Help is on its way. What do you do?',
      },
      choices: [
        { fr: 'Je le garde assis, au repos', en: 'Keep him sitting still' },
        { fr: 'Je commence un massage cardiaque', en: 'Start chest compressions' },
        { fr: 'Je le fais tousser très fort', en: 'Get him to cough very hard' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Il doit éviter tout effort. On ne masse pas une personne qui répond, et tousser ne soigne pas un infarctus.',
        en: 'He must avoid all effort. Compressions aren’t for someone who responds, and coughing doesn’t treat a heart attack.',
      },
    },
    {
      id: 'chest-pain-bystander',
      prompt: {
        fr: 'Vous avez appelé le 15 pour une douleur à la poitrine. Un témoin veut aider. Que lui demandez-vous ?',
        en: 'You have called 15 about someone’s chest pain. A bystander offers to help. What do you ask for?',
      },
      choices: [
        { fr: 'D’apporter un café', en: 'A cup of strong coffee' },
        { fr: 'De trouver un défibrillateur', en: 'The nearest defibrillator' },
        { fr: 'De nous conduire aux urgences', en: 'A lift to the nearest hospital' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Un infarctus peut provoquer un arrêt cardiaque : mieux vaut avoir déjà trouvé le défibrillateur.',
        en: 'A heart attack can lead to cardiac arrest, so it helps to have found a defibrillator already.',
      },
    },
    {
      id: 'chest-pain-collapse',
      prompt: {
        fr: 'Une femme qui avait mal à la poitrine ne répond plus et ne respire pas normalement. Que faites-vous ?',
        en: 'A woman who had chest pain stops responding and isn’t breathing normally. What do you do?',
      },
      choices: [
        { fr: 'Je la tourne sur le côté', en: 'Roll her onto her side' },
        { fr: 'Je lui donne son traitement', en: 'Give her the medicine' },
        { fr: 'Je commence le massage cardiaque', en: 'Start chest compressions' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Sans réponse ni respiration normale, c’est un arrêt cardiaque. Massez et faites prévenir les secours.',
        en: 'No response and no normal breathing means cardiac arrest. Start compressions and have the dispatcher told.',
      },
    },
  ],
};
