import type { Guide } from '@/src/guides/guide';

export const fainting: Guide = {
  id: 'fainting',
  category: 'illness',
  title: { fr: 'Malaise', en: 'Feeling faint or unwell' },
  summary: {
    fr: 'Mettre au repos et repérer les signes d’alerte',
    en: 'Help them rest and spot the warning signs',
  },
  keywords: {
    fr: [
      'tomber dans les pommes',
      'évanouissement',
      's’évanouir',
      'malaise vagal',
      'tête qui tourne',
      'vertige',
      'se sentir mal',
      'syncope',
      'pâleur',
      'sueurs',
      'hypoglycémie',
      'diabète',
      'sucre',
    ],
    en: [
      'fainting',
      'fainted',
      'passing out',
      'passed out',
      'dizzy',
      'light-headed',
      'feeling sick',
      'funny turn',
      'pale',
      'sweating',
      'low blood sugar',
      'hypo',
      'diabetes',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR05 et 02FT11 ; Premiers Secours en Équipe, juillet 2026, fiche 06PR06',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR05 and 02FT11; reference for teams (Premiers Secours en Équipe), July 2026, sheet 06PR06',
  },
  badge: { fr: 'Épaule solide', en: 'Steady Shoulder' },
  steps: [
    {
      text: {
        fr: 'Allongez la personne, ou asseyez-la si elle respire mal.',
        en: 'Lay the person down, or sit them up if they are breathless.',
      },
      detail: {
        fr: 'Si elle préfère une autre position, laissez-la choisir. Si elle ne répond pas, vérifiez aussitôt sa respiration.',
        en: 'If they prefer another position, let them choose. If they don’t respond, check their breathing at once.',
      },
      imageAsset: 'fainting-rest',
      imageDescription: {
        fr: 'À genoux, le sauveteur soutient les épaules d’une personne prise de vertige et l’aide à s’allonger au sol.',
        en: 'A kneeling rescuer supports a dizzy person’s shoulders and helps them lie back on the floor.',
      },
      links: [{ to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Cherchez un signe d’alerte : même bref, il impose d’appeler le 15.',
        en: 'Look for warning signs: even a brief one means calling 15.',
      },
      detail: {
        fr: 'Douleur dans la poitrine, visage déformé, bras faible, difficulté à parler ou à respirer. Ou encore mal de tête violent, perte de la vue ou de l’équilibre, sueurs abondantes, grande pâleur, fort mal de ventre, fièvre.',
        en: 'Chest pain, a drooping face, a weak arm, trouble speaking or breathing. Also a violent headache, loss of sight or balance, heavy sweating, very pale skin, severe belly pain or fever.',
      },
      imageAsset: 'fainting-signs',
      imageDescription: {
        fr: 'Le sauveteur observe une personne allongée, les yeux ouverts, très pâle et en sueur, une main sur le ventre.',
        en: 'The rescuer looks closely at a person lying with eyes open, very pale and sweating, one hand on their belly.',
      },
      links: [
        { to: 'guide', guideId: 'chest-pain' },
        { to: 'guide', guideId: 'stroke' },
      ],
    },
    {
      text: {
        fr: 'Demandez-lui son âge et depuis quand elle se sent mal.',
        en: 'Ask their age and how long they have felt unwell.',
      },
      detail: {
        fr: 'Est-ce déjà arrivé ? A-t-elle une maladie, un traitement, une hospitalisation ou une blessure récente ?',
        en: 'Has it happened before? Any illnesses, medicines, or a recent hospital stay or injury?',
      },
      imageAsset: 'fainting-ask',
      imageDescription: {
        fr: 'Le sauveteur questionne la personne allongée ; sa bulle montre une horloge et une boîte de médicaments.',
        en: 'The rescuer questions the person lying down, with a speech bubble showing a clock and a medicine box.',
      },
    },
    {
      text: {
        fr: 'Aidez-la à prendre son traitement prescrit ou du sucre, si elle le demande.',
        en: 'Help them take their own prescribed medicine, or sugar, if they ask.',
      },
      detail: {
        fr: 'Faites de même si les secours le demandent. Diabétique en manque de sucre, éveillé et capable d’avaler : 4 morceaux, 2 à 3 pour un enfant.',
        en: 'Do the same if the dispatcher asks. For someone with diabetes and low sugar, awake and able to swallow: 4 lumps, or 2 to 3 for a child.',
      },
      imageAsset: 'fainting-sugar',
      imageDescription: {
        fr: 'Le sauveteur tend quatre morceaux de sucre à une personne assise au sol, bien éveillée, qui avance la main.',
        en: 'The rescuer offers four sugar lumps to a person sitting on the floor, wide awake and reaching for them.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15 au moindre doute, puis restez auprès d’elle.',
        en: 'Call 15 if in any doubt, then stay with them.',
      },
      detail: {
        fr: 'Transmettez ses réponses et rappelez si son état s’aggrave. Si elle ne répond plus et ne respire pas normalement, commencez le massage cardiaque.',
        en: 'Pass on their answers and call back if they get worse. If they stop responding and aren’t breathing normally, start chest compressions.',
      },
      imageAsset: 'fainting-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15, une main sur l’épaule de la personne allongée sous une couverture.',
        en: 'The rescuer calls 15, one hand on the shoulder of the person lying under a blanket.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Si elle sent venir son malaise vagal habituel, faites-lui croiser et contracter les jambes.',
        en: 'If they feel a familiar faint coming, have them cross and tense their legs.',
      },
      detail: {
        fr: 'Allongée si possible, elle serre aussi les fesses et le ventre. Elle peut également crocheter ses doigts et tirer vers l’extérieur.',
        en: 'Lying down if possible, they tense their buttocks and belly too. They can also hook their fingers together and pull outwards.',
      },
      imageAsset: 'fainting-tense',
      imageDescription: {
        fr: 'Allongée, une personne serre ses jambes croisées et tire sur ses doigts crochetés, deux flèches écartant ses coudes.',
        en: 'A person lies with legs crossed and tensed, pulling on their hooked fingers, with two arrows pointing out from the elbows.',
      },
    },
    {
      text: {
        fr: 'Ne la faites pas marcher et ne lui donnez pas d’alcool.',
        en: 'Do not make them walk it off or give them alcohol.',
      },
      detail: {
        fr: 'Ne prêtez jamais vos médicaments. Ne négligez pas un signe d’alerte parce qu’il a disparu.',
        en: 'Never lend your own medicines. Don’t dismiss a warning sign because it has passed.',
      },
      imageAsset: 'fainting-avoid',
      imageDescription: {
        fr: 'Barrés : un verre d’alcool tendu à une personne prise de vertige, et la même personne qui marche.',
        en: 'Struck through: a glass of spirits offered to a dizzy person, and the same person walking.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'fainting-rest', caption: { fr: 'Mettre au repos', en: 'Help them rest' } },
    {
      imageAsset: 'fainting-ask',
      caption: { fr: 'Questionner la personne', en: 'Ask them questions' },
    },
    { imageAsset: 'fainting-call', caption: { fr: 'Renseigner le 15', en: 'Report to 15' } },
  ],
  quiz: [
    {
      id: 'fainting-dizzy-colleague',
      prompt: {
        fr: 'Une collègue a la tête qui tourne. Elle respire bien. Que faites-vous d’abord ?',
        en: 'A colleague feels dizzy. She is breathing easily. What do you do first?',
      },
      choices: [
        { fr: 'Je l’aide à s’allonger', en: 'Help her lie down' },
        { fr: 'Je la fais marcher un peu', en: 'Walk her around a little' },
        { fr: 'Je lui sers un alcool fort', en: 'Pour her a stiff drink' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Le repos vient en premier, en général allongé. Ni la marche ni l’alcool ne font passer un malaise.',
        en: 'Rest comes first, usually lying down. Neither walking nor alcohol helps someone who feels faint.',
      },
    },
    {
      id: 'fainting-breathless',
      prompt: {
        fr: 'Un homme se sent mal et peine à respirer. Comment l’installez-vous ?',
        en: 'A man feels unwell and is short of breath. How do you position him?',
      },
      choices: [
        { fr: 'À plat sur le dos', en: 'Flat on his back' },
        { fr: 'En position assise', en: 'Sitting up, at rest' },
        { fr: 'Debout, les bras levés', en: 'Standing, arms raised' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'On allonge une personne qui fait un malaise, sauf si elle respire mal : on l’assoit pour l’aider à respirer.',
        en: 'Someone unwell should lie down, unless they are breathless: sitting up makes breathing easier.',
      },
    },
    {
      id: 'fainting-sign-passed',
      prompt: {
        fr: 'Votre père est devenu très pâle et trempé de sueur. Il dit que c’est passé. Que faites-vous ?',
        en: 'Your father went very pale and was drenched in sweat. He says it has passed. What do you do?',
      },
      choices: [
        { fr: 'J’attends que cela revienne', en: 'See if it happens again' },
        { fr: 'Je l’envoie faire une sieste', en: 'Send him off for a nap' },
        { fr: 'Je l’allonge et j’appelle le 15', en: 'Lay him down and call 15' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Une grande pâleur et des sueurs abondantes sont des signes d’alerte, même si elles ne durent pas.',
        en: 'Very pale skin and heavy sweating are warning signs, even when they don’t last.',
      },
    },
    {
      id: 'fainting-medicine',
      prompt: {
        fr: 'Une voisine fait un malaise et réclame un médicament. Lequel pouvez-vous l’aider à prendre ?',
        en: 'A neighbour feels unwell and asks for medicine. Which can you help her take?',
      },
      choices: [
        { fr: 'Celui qui lui a été prescrit', en: 'The one prescribed for her' },
        { fr: 'Une simple aspirine', en: 'An ordinary aspirin' },
        { fr: 'Le mien, si j’ai la même maladie', en: 'Mine, if I have the same illness' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Vous l’aidez seulement à prendre son propre traitement, à sa demande ou à celle des secours.',
        en: 'You only help with her own prescribed medicine, when she or the dispatcher asks.',
      },
    },
    {
      id: 'fainting-familiar-faint',
      prompt: {
        fr: 'Un ami sujet aux malaises vagaux en sent venir un et s’allonge. Que lui conseillez-vous ?',
        en: 'A friend who often faints feels it coming on and lies down. What do you suggest?',
      },
      choices: [
        { fr: 'Se relever et marcher', en: 'Getting up to walk it off' },
        { fr: 'Croiser et contracter les jambes', en: 'Crossing and tensing his legs' },
        { fr: 'Relâcher tous ses muscles', en: 'Relaxing all his muscles' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Contracter les jambes croisées, les fesses et le ventre aide à éviter la perte de connaissance.',
        en: 'Tensing crossed legs, buttocks and belly helps him avoid passing out.',
      },
    },
    {
      id: 'fainting-low-sugar',
      prompt: {
        fr: 'Une adulte diabétique, éveillée et capable d’avaler, dit manquer de sucre. Que lui donnez-vous ?',
        en: 'An adult with diabetes, awake and able to swallow, says her sugar is low. What do you give her?',
      },
      choices: [
        { fr: 'Un verre de soda sans sucre', en: 'A glass of diet cola' },
        { fr: 'Une injection d’insuline', en: 'An insulin injection' },
        { fr: '4 morceaux de sucre', en: '4 lumps of sugar' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Il lui faut du vrai sucre, qui agit en 10 à 15 minutes. Sans amélioration rapide, appelez le 15.',
        en: 'She needs real sugar, which works in 10 to 15 minutes. If she doesn’t improve quickly, call 15.',
      },
    },
  ],
};
