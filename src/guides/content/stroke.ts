import type { Guide } from '@/src/guides/guide';

export const stroke: Guide = {
  id: 'stroke',
  category: 'illness',
  title: { fr: 'Attaque cérébrale (AVC)', en: 'Stroke' },
  summary: {
    fr: 'Accident vasculaire cérébral : appeler aussitôt',
    en: 'Face, arm, speech: one sign is enough to call',
  },
  keywords: {
    fr: [
      'AVC',
      'accident vasculaire cérébral',
      'AIT',
      'bouche de travers',
      'visage déformé',
      'paralysie',
      'bras engourdi',
      'mal à parler',
      'perte de la vue',
      'mal de tête violent',
      'perte d’équilibre',
      'cerveau',
    ],
    en: [
      'FAST',
      'mini-stroke',
      'TIA',
      'drooping face',
      'slurred speech',
      'weak arm',
      'numb',
      'paralysed',
      'loss of sight',
      'severe headache',
      'loss of balance',
      'brain',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR05 ; Premiers Secours en Équipe, juillet 2026, fiches 06AC03 et 06PR03 ; conseils de France AVC',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR05; reference for teams (Premiers Secours en Équipe), July 2026, sheets 06AC03 and 06PR03; advice from France AVC',
  },
  badge: { fr: 'Esprit vif', en: 'Quick Thinker' },
  steps: [
    {
      text: {
        fr: 'Regardez son visage, faites-lui tendre les bras et répéter une phrase.',
        en: 'Check their face; have them hold out both arms and repeat a sentence.',
      },
      detail: {
        fr: 'Visage de travers, bras faible ou engourdi, parole confuse : un seul signe soudain suffit.',
        en: 'A lopsided face, a weak or numb arm, garbled speech: one sudden sign is enough.',
      },
      imageAsset: 'stroke-signs',
      imageDescription: {
        fr: 'Une personne tend les bras devant elle, mais l’un retombe. Un coin de sa bouche est affaissé et sa bulle de parole est brouillée.',
        en: 'A person holds both arms out in front, but one sinks. One corner of their mouth droops, and their speech bubble is scribbled.',
      },
    },
    {
      text: {
        fr: 'Prenez tout autant au sérieux une perte soudaine de la vue ou de l’équilibre.',
        en: 'Take a sudden loss of sight or balance just as seriously.',
      },
      detail: {
        fr: 'Un mal de tête violent et inhabituel ou une chute inexpliquée doivent aussi vous alerter.',
        en: 'A violent, unusual headache or an unexplained fall is a warning too.',
      },
      imageAsset: 'stroke-other-signs',
      imageDescription: {
        fr: 'Une personne perd l’équilibre et se retient à un mur, une main sur sa tête douloureuse. À côté, un œil est à moitié plongé dans le noir.',
        en: 'A person loses their balance and leans on a wall, one hand on their aching head. Beside them, an eye is half in darkness.',
      },
    },
    {
      text: {
        fr: 'Appelez aussitôt le 15 ou le 112, même si les signes ont disparu.',
        en: 'Call 15 or 112 at once, even if the signs have gone.',
      },
      detail: {
        fr: 'Des signes passagers sont tout aussi urgents. Le traitement agit mieux dans les premières heures.',
        en: 'Signs that pass are just as urgent. Treatment works best in the first hours.',
      },
      imageAsset: 'stroke-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15 près d’une personne assise, la bouche de travers et un bras pendant.',
        en: 'The rescuer calls 15 beside a seated person with a lopsided mouth and one arm hanging limp.',
      },
    },
    {
      text: { fr: 'Allongez la personne.', en: 'Lay the person down.' },
      detail: {
        fr: 'Si elle a des nausées ou vomit, installez-la sur le côté.',
        en: 'If they feel sick or vomit, lay them on their side.',
      },
      imageAsset: 'stroke-lay-down',
      imageDescription: {
        fr: 'Près d’une chaise vide, le sauveteur pose doucement au sol la tête d’une personne allongée à plat sur le dos.',
        en: 'Beside an empty chair, the rescuer gently lowers the head of a person lying flat on their back.',
      },
    },
    {
      text: {
        fr: 'Notez l’heure à laquelle les signes ont commencé.',
        en: 'Note the time when the signs began.',
      },
      detail: {
        fr: 'Si vous l’ignorez, notez quand elle a été vue en forme pour la dernière fois. Rassemblez ensuite ses ordonnances.',
        en: 'If you don’t know, note when they were last seen well. Then gather their prescriptions.',
      },
      imageAsset: 'stroke-time',
      imageDescription: {
        fr: 'Gros plan : à côté d’une montre, une main écrit 14 h 05 sur un carnet.',
        en: 'Close-up: beside a watch, a hand writes 14:05 on a notepad.',
      },
    },
    {
      text: {
        fr: 'Surveillez ses réactions et sa respiration jusqu’à l’arrivée des secours.',
        en: 'Watch their response and breathing until help arrives.',
      },
      detail: {
        fr: 'Rappelez si son état s’aggrave. Si elle ne répond plus et ne respire pas normalement, commencez le massage cardiaque.',
        en: 'Call back if they get worse. If they stop responding and aren’t breathing normally, start chest compressions.',
      },
      imageAsset: 'stroke-watch',
      imageDescription: {
        fr: 'À genoux, le sauveteur tient la main de la personne allongée sous une couverture et regarde sa poitrine se soulever.',
        en: 'The kneeling rescuer holds the hand of the person lying under a blanket and watches their chest rise.',
      },
      links: [{ to: 'cpr' }, { to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Ne donnez ni boisson, ni nourriture, ni médicament, pas même de l’aspirine.',
        en: 'Do not give any food, drink or medicine, not even aspirin.',
      },
      detail: {
        fr: 'Ne la conduisez pas à l’hôpital. N’appelez pas d’abord son médecin et n’attendez pas que cela passe.',
        en: 'Don’t drive them to hospital. Don’t ring their own doctor first or wait for it to pass.',
      },
      imageAsset: 'stroke-avoid',
      imageDescription: {
        fr: 'Un verre d’eau, une assiette, des comprimés et une voiture, chacun barré.',
        en: 'A glass of water, a plate of food, tablets and a car, each struck through.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'stroke-signs',
      caption: { fr: 'Tester visage, bras, parole', en: 'Check face, arms, speech' },
    },
    { imageAsset: 'stroke-call', caption: { fr: 'Appeler le 15', en: 'Call 15' } },
    {
      imageAsset: 'stroke-time',
      caption: { fr: 'Préparer notes et ordonnances', en: 'Gather notes and prescriptions' },
    },
  ],
  quiz: [
    {
      id: 'stroke-one-sign',
      prompt: {
        fr: 'À table, la bouche de votre mère se déforme soudain. Elle n’a mal nulle part. Que faites-vous ?',
        en: 'At dinner, one side of your mother’s mouth suddenly droops. Nothing hurts. What do you do?',
      },
      choices: [
        { fr: 'J’attends un deuxième signe', en: 'Wait for a second sign' },
        { fr: 'J’appelle aussitôt le 15', en: 'Call 15 straight away' },
        { fr: 'J’appelle son médecin traitant', en: 'Ring her family doctor' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Un seul signe soudain suffit, même sans douleur. Tout détour retarde le traitement.',
        en: 'One sudden sign is enough, even without pain. Any detour delays treatment.',
      },
    },
    {
      id: 'stroke-check',
      prompt: {
        fr: 'Un ami bafouille et lâche sa tasse. Que lui demandez-vous pour repérer une attaque cérébrale ?',
        en: 'A friend slurs his words and drops his cup. What do you ask him to do to check for a stroke?',
      },
      choices: [
        {
          fr: 'Tendre les bras et répéter une phrase',
          en: 'Hold out both arms and repeat a sentence',
        },
        { fr: 'Boire un verre d’eau d’une traite', en: 'Drink a glass of water in one go' },
        { fr: 'Inspirer à fond et tousser fort', en: 'Take a deep breath and cough hard' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Un bras qui retombe ou une parole confuse évoque une attaque cérébrale. Ne le faites pas boire.',
        en: 'An arm that sinks or garbled speech points to a stroke. He must not drink anything.',
      },
    },
    {
      id: 'stroke-signs-gone',
      prompt: {
        fr: 'Votre voisin n’a pas pu bouger un bras pendant 5 minutes. Tout est rentré dans l’ordre. Que faire ?',
        en: 'Your neighbour couldn’t move one arm for 5 minutes. Now he seems fine. What do you do?',
      },
      choices: [
        { fr: 'Le laisser se reposer', en: 'Let him sleep it off' },
        { fr: 'Prendre rendez-vous pour demain', en: 'Book a doctor for tomorrow' },
        { fr: 'Appeler le 15 tout de suite', en: 'Call 15 or 112 right now' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Des signes qui disparaissent sont aussi urgents que des signes qui durent.',
        en: 'Signs that go away are just as urgent as signs that last.',
      },
    },
    {
      id: 'stroke-aspirin',
      prompt: {
        fr: 'Vous attendez les secours pour une probable attaque cérébrale. Que donnez-vous à la personne ?',
        en: 'You are waiting for help for a suspected stroke. What do you give the person?',
      },
      choices: [
        { fr: 'Un comprimé d’aspirine', en: 'An aspirin tablet' },
        { fr: 'Absolument rien', en: 'Nothing at all' },
        { fr: 'Un verre d’eau sucrée', en: 'A sugary drink' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Boisson, nourriture et médicaments, aspirine comprise, peuvent lui nuire. Le traitement revient aux médecins.',
        en: 'Food, drink and medicines, aspirin included, can do harm. Treatment is for the doctors to decide.',
      },
    },
    {
      id: 'stroke-unknown-start',
      prompt: {
        fr: 'Vous trouvez votre tante paralysée d’un côté, sans savoir depuis quand. Quelle heure notez-vous ?',
        en: 'You find your aunt weak down one side, and don’t know since when. Which time do you note?',
      },
      choices: [
        { fr: 'La dernière où on l’a vue en forme', en: 'When she was last seen well' },
        { fr: 'Celle de son dernier repas', en: 'When she last had a meal' },
        { fr: 'Celle de son réveil habituel', en: 'When she usually gets up' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Le traitement agit mieux dans les premières heures : ce repère aide les médecins à dater le début.',
        en: 'Treatment works best in the first hours, and this helps doctors work out when it began.',
      },
    },
    {
      id: 'stroke-hospital-nearby',
      prompt: {
        fr: 'Votre conjoint a des signes d’attaque cérébrale. L’hôpital est tout proche. Que faites-vous ?',
        en: 'Your partner shows signs of a stroke. The hospital is close by. What do you do?',
      },
      choices: [
        { fr: 'Je l’y conduis en voiture', en: 'Drive them there myself' },
        { fr: 'Je commande un taxi pour l’hôpital', en: 'Order a taxi to take us to hospital' },
        { fr: 'J’appelle le 15 et je l’allonge', en: 'Call 15 and lay them down' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Ne le transportez pas vous-même : il doit rester allongé et surveillé pendant que le 15 organise les soins.',
        en: 'Don’t take them yourself: they need to lie down and be watched while the dispatcher arranges care.',
      },
    },
  ],
};
