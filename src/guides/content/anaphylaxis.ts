import type { Guide } from '@/src/guides/guide';

export const anaphylaxis: Guide = {
  id: 'anaphylaxis',
  category: 'illness',
  title: { fr: 'Réaction allergique grave', en: 'Severe allergic reaction' },
  summary: {
    fr: 'Utiliser le stylo d’adrénaline et appeler',
    en: 'Use their adrenaline pen and call for help',
  },
  keywords: {
    fr: [
      'allergie',
      'anaphylaxie',
      'choc anaphylactique',
      'œdème de Quincke',
      'oedeme',
      'gorge qui gonfle',
      'urticaire',
      'abeille',
      'guêpe',
      'frelon',
      'cacahuète',
      'arachide',
      'auto-injecteur',
      'EpiPen',
      'Anapen',
    ],
    en: [
      'allergy',
      'anaphylaxis',
      'anaphylactic shock',
      'swollen throat',
      'swollen lips',
      'hives',
      'rash',
      'bee sting',
      'wasp',
      'peanut',
      'nuts',
      'auto-injector',
      'EpiPen',
      'Jext',
      'epinephrine',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR05 ; Premiers Secours en Équipe, juillet 2026, fiches 06AC07, 06PR07 et 06FT02 ; instructions des fabricants de stylos',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR05; reference for teams (Premiers Secours en Équipe), July 2026, sheets 06AC07, 06PR07 and 06FT02; pen makers’ instructions',
  },
  badge: { fr: 'Réflexe adrénaline', en: 'Adrenaline Ally' },
  steps: [
    {
      text: {
        fr: 'Repérez l’allergie grave : souffle court, voix rauque, bouche ou gorge gonflée, malaise.',
        en: 'Spot a severe allergy: breathlessness, hoarseness, a swollen mouth or throat, or collapse.',
      },
      detail: {
        fr: 'Elle suit un aliment, un médicament ou une piqûre, avec ou sans plaques rouges. Faites cesser le contact avec la cause.',
        en: 'It follows a food, medicine or sting, with or without a rash. End any contact with the trigger.',
      },
      imageAsset: 'anaphylaxis-signs',
      imageDescription: {
        fr: 'Une personne aux lèvres gonflées, des plaques rouges sur les bras, porte la main à sa gorge tandis qu’une guêpe s’éloigne.',
        en: 'A person with swollen lips and red patches on their arms holds their throat as a wasp flies away.',
      },
    },
    {
      text: {
        fr: 'Prenez aussitôt son stylo d’adrénaline, suivez ses dessins et ôtez le ou les capuchons.',
        en: 'Get their adrenaline pen now, follow its pictures and remove the cap or caps.',
      },
      detail: {
        fr: 'Agissez à sa demande ou à celle des secours ; si elle est trop mal ou trop jeune pour demander, n’attendez pas. Pas de stylo : appelez aussitôt le 15.',
        en: 'Help when they or the dispatcher ask; if they are too ill or young to ask, don’t wait. No pen: call 15 at once.',
      },
      imageAsset: 'anaphylaxis-cap',
      imageDescription: {
        fr: 'Gros plan : un poing tient le stylo d’adrénaline par le milieu, loin des extrémités, et l’autre main ôte le capuchon.',
        en: 'Close-up: a fist grips the adrenaline pen round the middle, clear of both ends, while the other hand pulls off the cap.',
      },
    },
    {
      text: {
        fr: 'Injectez sur l’extérieur de la cuisse, à mi-hauteur, à angle droit.',
        en: 'Inject into the outer thigh, halfway down, at a right angle.',
      },
      detail: {
        fr: 'Côté aiguille contre la cuisse, même à travers un tissu fin, poussez le stylo (ou pressez son bouton, s’il en a un) jusqu’au clic. Maintenez le temps indiqué (10 secondes dans le doute), retirez, frottez.',
        en: 'With the needle end on the thigh, even through thin clothes, push the pen (or press its button, if it has one) until it clicks. Hold as the label says (10 seconds if unsure), remove and rub.',
      },
      imageAsset: 'anaphylaxis-inject',
      imageDescription: {
        fr: 'Gros plan : un poing presse le stylo à angle droit sur l’extérieur d’une cuisse habillée, à mi-chemin entre hanche et genou.',
        en: 'Close-up: a fist presses the pen at a right angle into the outside of a clothed thigh, halfway between hip and knee.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15 ou le 112, même si la personne va mieux.',
        en: 'Call 15 or 112, even if the person feels better.',
      },
      detail: {
        fr: 'Le stylo ne remplace pas l’appel : la réaction peut reprendre. Notez l’heure de l’injection.',
        en: 'The pen doesn’t replace the call: the reaction can come back. Note the time of the injection.',
      },
      imageAsset: 'anaphylaxis-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15, le stylo utilisé posé au sol, près de la personne allongée aux bras marqués de plaques rouges.',
        en: 'The rescuer calls 15, the used pen on the ground, beside the person lying with red patches on their arms.',
      },
    },
    {
      text: {
        fr: 'Gardez-la allongée, jambes surélevées, ou assise si elle respire mal.',
        en: 'Keep them lying with legs raised, or sitting up if they are breathless.',
      },
      detail: {
        fr: 'Si elle ne répond plus mais respire normalement, tournez-la sur le côté. Sans réponse ni respiration normale, commencez le massage cardiaque.',
        en: 'If they stop responding but breathe normally, roll them onto their side. With no response and no normal breathing, start chest compressions.',
      },
      imageAsset: 'anaphylaxis-position',
      imageDescription: {
        fr: 'La personne est allongée sur le dos, les jambes surélevées sur un sac ; un médaillon la montre assise quand elle respire mal.',
        en: 'The person lies on their back with their legs raised on a bag, and an inset shows them sitting up when breathless.',
      },
      links: [{ to: 'cpr' }, { to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Après 5 minutes, sans amélioration ou si cela reprend, utilisez un second stylo.',
        en: 'After 5 minutes, if no better or worse again, use a second pen.',
      },
      detail: {
        fr: 'Prenez si possible l’avis du 15. Chaque stylo ne sert qu’une fois : remettez-les ensuite aux secours.',
        en: 'Ask the dispatcher’s advice if you can. Each pen works only once: hand the used ones to the crew.',
      },
      imageAsset: 'anaphylaxis-second-pen',
      imageDescription: {
        fr: 'Une flèche marquée 5 min mène du premier stylo au second, qu’une main approche de la cuisse.',
        en: 'An arrow marked 5 min leads from the first pen to the second, which a hand brings to the thigh.',
      },
    },
    {
      text: {
        fr: 'Ne la laissez ni se lever ni marcher.',
        en: 'Do not let them stand up or walk.',
      },
      detail: {
        fr: 'N’injectez pas dans la fesse et ne touchez pas le côté aiguille. Ne comptez pas sur un comprimé contre l’allergie ou un inhalateur.',
        en: 'Never inject into the buttock or touch the needle end. Don’t rely on an allergy tablet or an inhaler.',
      },
      imageAsset: 'anaphylaxis-avoid',
      imageDescription: {
        fr: 'Geste barré : une personne aux bras marqués de plaques rouges est debout et marche.',
        en: 'Struck through: a person with red patches on their arms is up and walking.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'anaphylaxis-signs',
      caption: { fr: 'Reconnaître l’allergie grave', en: 'Spot the severe allergy' },
    },
    { imageAsset: 'anaphylaxis-cap', caption: { fr: 'Retirer le capuchon', en: 'Remove the cap' } },
    {
      imageAsset: 'anaphylaxis-inject',
      caption: { fr: 'Injecter dans la cuisse', en: 'Inject into the thigh' },
    },
    {
      imageAsset: 'anaphylaxis-call',
      caption: { fr: 'Signaler l’injection au 15', en: 'Report the injection to 15' },
    },
  ],
  quiz: [
    {
      id: 'anaphylaxis-no-rash',
      prompt: {
        fr: 'Après un gâteau, une amie allergique respire mal et réclame son stylo. Elle n’a aucune plaque. Que faites-vous ?',
        en: 'After some cake, a friend with allergies struggles to breathe and asks for her pen. She has no rash. What do you do?',
      },
      choices: [
        { fr: 'Je l’aide à l’utiliser aussitôt', en: 'Help her use it at once' },
        { fr: 'J’attends de voir des plaques rouges', en: 'Wait for a rash to appear' },
        { fr: 'J’essaie un comprimé contre l’allergie', en: 'Try an allergy tablet first' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Une allergie grave peut survenir sans plaques. L’adrénaline se donne au plus tôt, et aucun comprimé ne la remplace.',
        en: 'A severe allergy can come without a rash. Adrenaline is needed as early as possible, and no tablet replaces it.',
      },
    },
    {
      id: 'anaphylaxis-site',
      prompt: {
        fr: 'Vous avez retiré le capuchon du stylo d’adrénaline. Où injectez-vous ?',
        en: 'You have taken the cap off the adrenaline pen. Where do you inject?',
      },
      choices: [
        { fr: 'Dans le haut de la fesse', en: 'In the top of the buttock' },
        { fr: 'Sur l’extérieur de la cuisse', en: 'In the outer side of the thigh' },
        { fr: 'Dans une veine du bras', en: 'In a vein in the arm' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le stylo est conçu pour l’extérieur de la cuisse, à mi-chemin entre la hanche et le genou.',
        en: 'The pen is made for the outer thigh, halfway between the hip and the knee.',
      },
    },
    {
      id: 'anaphylaxis-clothes',
      prompt: {
        fr: 'Un enfant a besoin de son stylo d’adrénaline. Il porte un pantalon fin. Que faites-vous ?',
        en: 'A child needs his adrenaline pen. He is wearing thin trousers. What do you do?',
      },
      choices: [
        { fr: 'Je le déshabille d’abord', en: 'Undress him first' },
        { fr: 'J’injecte plutôt dans son bras nu', en: 'Inject into his bare arm instead' },
        { fr: 'J’injecte à travers le tissu', en: 'Inject through the fabric' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'L’aiguille traverse un vêtement fin. Le déshabiller ferait perdre du temps.',
        en: 'The needle goes through thin clothing. Undressing him would waste time.',
      },
    },
    {
      id: 'anaphylaxis-feels-better',
      prompt: {
        fr: 'Après son injection d’adrénaline, votre frère se sent bien mieux. Que faites-vous ?',
        en: 'After his adrenaline injection, your brother feels much better. What do you do?',
      },
      choices: [
        { fr: 'J’appelle quand même le 15 ou le 112', en: 'Call 15 or 112 all the same' },
        { fr: 'Je le surveille à la maison', en: 'Keep an eye on him at home' },
        { fr: 'Je l’emmène à la pharmacie', en: 'Walk him to a pharmacy' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'La réaction peut reprendre. Le stylo ne remplace jamais l’appel aux secours.',
        en: 'The reaction can come back. The pen never replaces the call for help.',
      },
    },
    {
      id: 'anaphylaxis-second-dose',
      prompt: {
        fr: 'La première injection n’a rien changé. La personne a un second stylo. Quand l’utiliser ?',
        en: 'The first injection hasn’t helped. The person has a second pen. When should it be used?',
      },
      choices: [
        { fr: 'Après 30 minutes', en: 'After 30 minutes' },
        { fr: 'Après 5 minutes', en: 'After 5 minutes' },
        { fr: 'Jamais le même jour', en: 'Never on the same day' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Sans amélioration après 5 minutes, une dose n’a pas suffi. Faites la seconde, si possible sur avis du 15.',
        en: 'No improvement after 5 minutes means one dose wasn’t enough. Give the second, with the dispatcher’s advice if you can.',
      },
    },
    {
      id: 'anaphylaxis-breathless',
      prompt: {
        fr: 'L’injection est faite et les secours arrivent. La personne respire mal. Comment l’installez-vous ?',
        en: 'The injection is done and help is coming. The person is breathless. How do you position them?',
      },
      choices: [
        { fr: 'Debout devant une fenêtre', en: 'Standing at an open window' },
        { fr: 'À plat sur le dos', en: 'Flat on their back' },
        { fr: 'Assise, là où elle est', en: 'Sitting where they are' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'La position assise l’aide à respirer. Elle ne doit ni se lever ni marcher.',
        en: 'Sitting up helps them breathe. They must not stand or walk.',
      },
    },
  ],
};
