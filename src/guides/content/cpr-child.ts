import type { Guide } from '@/src/guides/guide';

export const cprChild: Guide = {
  id: 'cpr-child',
  category: 'cardiac',
  title: { fr: 'Arrêt cardiaque : enfant', en: 'Cardiac arrest: child' },
  summary: {
    fr: 'Une main, 15 compressions, 2 insufflations',
    en: 'One hand, 15 compressions, 2 breaths',
  },
  keywords: {
    fr: [
      'enfant',
      'massage cardiaque',
      'ne respire plus',
      'cœur arrêté',
      'coeur',
      'réanimation',
      'RCP',
      'bouche-à-bouche',
      'compressions',
      'pédiatrique',
    ],
    en: [
      'child',
      'kid',
      'toddler',
      'CPR',
      'not breathing',
      'heart stopped',
      'resuscitation',
      'chest compressions',
      'mouth-to-mouth',
      'paediatric',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR03 et 02FT06 à 02FT08 ; Premiers Secours en Équipe, juillet 2026, fiche 05PR04',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR03 and 02FT06 to 02FT08; reference for teams (Premiers Secours en Équipe), July 2026, sheet 05PR04',
  },
  badge: { fr: 'Main sur le cœur', en: 'Hand on Heart' },
  steps: [
    {
      text: {
        fr: 'Vérifiez si l’enfant réagit : parlez-lui, secouez doucement ses épaules.',
        en: 'Check for a response: speak to the child and gently shake their shoulders.',
      },
      detail: {
        fr: 'Sans réaction, criez à l’aide. S’il tient sur votre avant-bras, suivez le guide du bébé ; s’il a un gabarit d’adulte, celui de l’adulte.',
        en: 'If nothing happens, shout for help. Use the baby guide if they fit on your forearm, and the adult guide if they have an adult’s build.',
      },
      imageAsset: 'cpr-child-response',
      imageDescription: {
        fr: 'Le sauveteur, à genoux près d’un ballon, parle à un enfant étendu les yeux fermés et lui touche les épaules.',
        en: 'Kneeling near a ball, the rescuer speaks to a child lying with closed eyes and touches their shoulders.',
      },
      links: [
        { to: 'guide', guideId: 'cpr-baby' },
        { to: 'guide', guideId: 'cpr-adult' },
      ],
    },
    {
      text: {
        fr: 'Vérifiez sa respiration, sur le dos, tête basculée en arrière, menton levé.',
        en: 'Check their breathing: on their back, head tilted back, chin lifted.',
      },
      detail: {
        fr: 'Regardez, écoutez, sentez, 10 secondes au plus : aucun souffle ou des râles lents et bruyants, c’est un arrêt cardiaque. Si la respiration est normale, ouvrez « Perte de connaissance ».',
        en: 'Look, listen and feel for 10 seconds at most: no breathing, or slow, noisy gasps, means cardiac arrest. If breathing is normal, see “Unconscious and breathing”.',
      },
      imageAsset: 'cpr-child-breathing',
      imageDescription: {
        fr: 'Le sauveteur bascule la tête d’un enfant en arrière, lui lève le menton et approche l’oreille de sa bouche en regardant sa poitrine.',
        en: 'The rescuer tilts a child’s head back, lifts the chin and brings an ear to the mouth while watching the chest.',
      },
      links: [{ to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Faites appeler le 15, le 18 ou le 112 et apporter un défibrillateur.',
        en: 'Have someone call 15, 18 or 112 and bring a defibrillator.',
      },
      detail: {
        fr: 'Sans témoin, appelez sur haut-parleur en massant ; sans téléphone, allez donner l’alerte et revenez. N’allez chercher un défibrillateur que si cela prend 10 secondes au plus.',
        en: 'On your own, call on speaker as you start compressions; with no phone, go for help and come back. Only fetch a defibrillator yourself if it takes 10 seconds at most.',
      },
      imageAsset: 'cpr-child-call',
      links: [{ to: 'cpr', age: 'child' }],
      imageDescription: {
        fr: 'À genoux près d’un enfant allongé, le sauveteur désigne un témoin qui apporte un défibrillateur, téléphone à l’oreille.',
        en: 'Kneeling by a child lying on their back, the rescuer points to a bystander who is bringing a defibrillator, phone to their ear.',
      },
    },
    {
      text: {
        fr: 'Faites 15 compressions au centre de la poitrine, avec le talon d’une main.',
        en: 'Give 15 compressions mid-chest, with the heel of one hand.',
      },
      detail: {
        fr: 'Bras tendu, enfoncez la moitié basse du sternum d’environ 5 cm (un tiers du thorax) et laissez remonter, 100 à 120 fois par minute. S’il est grand ou si vous êtes de petit gabarit, mettez deux mains.',
        en: 'Arm straight, push the lower half of the breastbone down about 5 cm (a third of the chest) and let it rise, 100 to 120 times a minute. Use both hands if the child is big or you are small.',
      },
      imageAsset: 'cpr-child-compress',
      imageDescription: {
        fr: 'Bras tendu et doigts relevés, le sauveteur enfonce d’environ 5 cm le centre de la poitrine d’un enfant avec le talon d’une seule main.',
        en: 'With a straight arm and raised fingers, the rescuer pushes the centre of a child’s chest down about 5 cm with the heel of one hand.',
      },
      links: [{ to: 'cpr', age: 'child' }],
    },
    {
      text: {
        fr: 'Donnez 2 insufflations par bouche-à-bouche : tête basculée, menton levé, nez pincé.',
        en: 'Give 2 breaths, mouth to mouth: head tilted, chin lifted, nose pinched.',
      },
      detail: {
        fr: 'Soufflez environ 1 seconde, juste assez pour soulever la poitrine : 5 secondes au plus pour les deux. L’enfant en a grand besoin, mais si c’est impossible, massez sans arrêt.',
        en: 'Blow for about 1 second, just until the chest starts to rise: 5 seconds at most for both. A child badly needs them, but if you can’t, push without stopping.',
      },
      imageAsset: 'cpr-child-breaths',
      imageDescription: {
        fr: 'Le sauveteur pince le nez d’un enfant, lui soulève le menton et souffle dans sa bouche, tandis qu’une flèche montre la poitrine qui monte.',
        en: 'The rescuer pinches a child’s nose, lifts the chin and blows into the mouth, while an arrow shows the chest rising.',
      },
      productIds: ['face-shield'],
    },
    {
      text: {
        fr: 'Alternez 15 compressions et 2 insufflations jusqu’au relais des secours.',
        en: 'Keep giving 15 compressions and 2 breaths until the emergency crew takes over.',
      },
      detail: {
        fr: 'Si souffler ne soulève pas la poitrine, replacez la tête et ôtez tout objet visible dans la bouche. Dès que le défibrillateur arrive, allumez-le et suivez sa voix.',
        en: 'If breaths don’t raise the chest, reposition the head and remove any object you see in the mouth. As soon as the defibrillator arrives, switch it on and follow its voice.',
      },
      imageAsset: 'cpr-child-continue',
      imageDescription: {
        fr: 'Le sauveteur masse un enfant d’une main sous les chiffres 15 et 2, pendant qu’un témoin allume un défibrillateur.',
        en: 'The rescuer gives a child one-handed compressions under the figures 15 and 2, while a bystander switches a defibrillator on.',
      },
      productIds: ['aed'],
      links: [{ to: 'guide', guideId: 'defibrillator' }],
    },
    {
      text: {
        fr: 'N’ayez pas peur d’appuyer fort : le bout des doigts ne suffit pas.',
        en: 'Do not be afraid to push hard: fingertips are not enough.',
      },
      detail: {
        fr: 'N’arrêtez pas pour des râles. Si l’enfant respire normalement, bouge ou ouvre les yeux, arrêtez, surveillez et reprenez au besoin.',
        en: 'Do not stop for gasps. If the child breathes normally, moves or opens their eyes, stop, watch and be ready to restart.',
      },
      imageAsset: 'cpr-child-avoid',
      imageDescription: {
        fr: 'Geste barré : deux doigts effleurent la poitrine d’un enfant allongé sur le dos.',
        en: 'Struck through: two fingertips barely press on the chest of a child lying on their back.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'cpr-child-response',
      caption: { fr: 'Chercher une réaction', en: 'Check for a response' },
    },
    {
      imageAsset: 'cpr-child-breathing',
      caption: { fr: 'Vérifier la respiration', en: 'Check the breathing' },
    },
    {
      imageAsset: 'cpr-child-compress',
      caption: { fr: 'Comprimer d’une main', en: 'Push with one hand' },
    },
  ],
  quiz: [
    {
      id: 'cpr-child-first-action',
      prompt: {
        fr: 'Une fillette de 6 ans ne réagit pas et ne respire pas. Vous êtes sans témoin, téléphone en poche. Que faites-vous ?',
        en: 'A 6-year-old girl is unresponsive and not breathing. You are alone, with your phone in your pocket. What do you do?',
      },
      choices: [
        {
          fr: 'J’appelle sur haut-parleur en massant',
          en: 'Call on speaker while I start pushing',
        },
        {
          fr: 'Je masse 5 minutes avant de téléphoner',
          en: 'Give 5 minutes of compressions, then call',
        },
        {
          fr: 'J’appelle, puis j’attends l’arrivée des secours',
          en: 'Call, then wait for the ambulance to arrive',
        },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Ni l’alerte ni le massage ne peuvent attendre. Le haut-parleur permet de faire les deux à la fois.',
        en: 'Neither the call nor the compressions can wait. Using the speaker lets you do both at once.',
      },
    },
    {
      id: 'cpr-child-ratio',
      prompt: {
        fr: 'Vous réanimez un enfant. Selon la référence française de 2026, combien de compressions faites-vous pour 2 insufflations ?',
        en: 'You are resuscitating a child. Under the 2026 French reference, how many compressions go with every 2 breaths?',
      },
      choices: [
        { fr: 'Cinq compressions', en: 'Five compressions' },
        { fr: 'Quinze compressions', en: 'Fifteen compressions' },
        { fr: 'Trente compressions', en: 'Thirty compressions' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Chez l’enfant, on alterne 15 compressions et 2 insufflations, avec ou sans aide. Son arrêt cardiaque vient le plus souvent d’un problème respiratoire.',
        en: 'A child gets 15 compressions and 2 breaths, whether or not you have help. Their cardiac arrest usually starts with a breathing problem.',
      },
    },
    {
      id: 'cpr-child-technique',
      prompt: {
        fr: 'Un garçon de 5 ans est en arrêt cardiaque. Avec quoi appuyez-vous sur son sternum ?',
        en: 'A 5-year-old boy is in cardiac arrest. What do you push on his breastbone with?',
      },
      choices: [
        { fr: 'Le bout de deux doigts', en: 'The tips of two fingers' },
        { fr: 'Le poing fermé', en: 'A clenched fist' },
        { fr: 'Le talon d’une main', en: 'The heel of one hand' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Deux doigts ne suffisent pas. Appuyez avec le talon d’une main, bras tendu, ou à deux mains si l’enfant est grand ou si vous êtes de petit gabarit.',
        en: 'Two fingers are not enough. Use the heel of one hand with your arm straight, or both hands if the child is big or you are small.',
      },
    },
    {
      id: 'cpr-child-depth',
      prompt: {
        fr: 'Vous massez un enfant et avez peur de lui faire mal. De combien enfoncez-vous sa poitrine ?',
        en: 'You are giving a child compressions and are afraid of hurting them. How far down do you push?',
      },
      choices: [
        { fr: 'D’environ 1 cm, en l’effleurant', en: 'About 1 cm, barely pressing' },
        { fr: 'D’environ 5 cm, un tiers du thorax', en: 'About 5 cm, a third of the chest' },
        { fr: 'D’environ 2 cm, vu son jeune âge', en: 'About 2 cm, given their age' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Un massage léger ne fait pas circuler le sang. Il faut enfoncer la poitrine d’un tiers de son épaisseur, soit environ 5 cm.',
        en: 'Light compressions don’t move the blood. The chest must go down by a third of its depth, which is about 5 cm.',
      },
    },
    {
      id: 'cpr-child-defibrillator',
      prompt: {
        fr: 'Vous massez un enfant de 4 ans. Un témoin apporte un défibrillateur. Qu’en faites-vous ?',
        en: 'You are giving a 4-year-old compressions. A bystander brings a defibrillator. What do you do with it?',
      },
      choices: [
        {
          fr: 'Je l’écarte : il est réservé aux adultes',
          en: 'Put it aside: it is only meant for adults',
        },
        {
          fr: 'Je le garde pour l’arrivée du médecin',
          en: 'Keep it ready for when the doctor arrives',
        },
        { fr: 'Je l’allume et je suis ses consignes', en: 'Switch it on and follow its voice' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Le défibrillateur s’utilise à tout âge, sans formation. Allumez-le dès qu’il arrive : sa voix vous guide.',
        en: 'A defibrillator can be used at any age, without training. Switch it on as soon as it arrives: its voice guides you.',
      },
    },
    {
      id: 'cpr-child-gasps',
      prompt: {
        fr: 'Pendant le massage, l’enfant émet quelques râles, sans bouger ni ouvrir les yeux. Que faites-vous ?',
        en: 'During compressions the child gasps a few times, but doesn’t move or open their eyes. What do you do?',
      },
      choices: [
        { fr: 'Je poursuis la réanimation', en: 'Carry on resuscitating' },
        { fr: 'Je le tourne sur le côté', en: 'Roll them onto their side' },
        { fr: 'Je m’arrête pour le laisser respirer', en: 'Stop to let them breathe' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Des râles ne sont pas une respiration normale. Continuez tant que l’enfant ne respire pas normalement, ne bouge pas et n’ouvre pas les yeux.',
        en: 'Gasps are not normal breathing. Keep going unless the child breathes normally, moves or opens their eyes.',
      },
    },
  ],
};
