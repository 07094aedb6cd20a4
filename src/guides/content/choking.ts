import type { Guide } from '@/src/guides/guide';

export const choking: Guide = {
  id: 'choking',
  category: 'choking',
  title: { fr: 'Étouffement', en: 'Choking' },
  summary: {
    fr: 'Adulte ou enfant : claques, puis compressions',
    en: 'Adult or child: back blows, then thrusts',
  },
  keywords: {
    fr: [
      'avalé de travers',
      's’étouffe',
      'fausse route',
      'Heimlich',
      'coincé dans la gorge',
      'obstruction',
      'claques dans le dos',
      's’étrangle',
      'cacahuète',
      'enfant',
      'tousse',
    ],
    en: [
      'choking',
      'went down the wrong way',
      'Heimlich',
      'stuck in throat',
      'blocked airway',
      'back blows',
      'abdominal thrusts',
      'can’t breathe',
      'food',
      'child',
      'coughing',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR02 et 02FT03 à 02FT05',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR02 and 02FT03 to 02FT05',
  },
  badge: { fr: 'Second souffle', en: 'Second Wind' },
  steps: [
    {
      text: {
        fr: 'Demandez à la personne si elle s’étouffe et dites-lui de tousser.',
        en: 'Ask the person if they are choking and tell them to cough.',
      },
      detail: {
        fr: 'Si elle parle ou tousse bien, encouragez sa toux, appelez le 15 et surveillez-la. Aucun son, ou toux devenue inefficace : agissez tout de suite.',
        en: 'If they can speak or cough well, keep them coughing, call 15 and watch. No sound, or a cough that stops working: act at once.',
      },
      imageAsset: 'choking-recognise',
      imageDescription: {
        fr: 'Un homme debout, bouche ouverte, porte les deux mains à sa gorge pendant que le sauveteur l’interroge.',
        en: 'A standing man clutches his throat with both hands, mouth open, while the rescuer asks him a question.',
      },
      links: [{ to: 'guide', guideId: 'choking-baby' }],
    },
    {
      text: {
        fr: 'Donnez 1 à 5 claques vigoureuses dans le dos, entre les omoplates.',
        en: 'Give 1 to 5 hard back blows between the shoulder blades.',
      },
      detail: {
        fr: 'Placez-vous à son côté, soutenez sa poitrine, penchez-la en avant et frappez du talon de la main. Petit enfant : asseyez-vous et basculez-le à plat ventre sur votre cuisse.',
        en: 'Stand beside them, support their chest, lean them forward and strike with the heel of your hand. For a small child, sit and lay them face down across your thigh.',
      },
      imageAsset: 'choking-back-blows',
      imageDescription: {
        fr: 'Debout à côté d’une personne penchée en avant, le sauveteur lui soutient la poitrine et frappe entre ses omoplates avec le talon de la main.',
        en: 'Standing beside a person who is leaning forward, the rescuer supports their chest and strikes between the shoulder blades with the heel of one hand.',
      },
    },
    {
      text: {
        fr: 'Si cela échoue, faites 1 à 5 compressions abdominales, jamais sur un bébé.',
        en: 'If that fails, give 1 to 5 abdominal thrusts, never to a baby.',
      },
      detail: {
        fr: 'Derrière elle (à genoux pour un enfant), penchez-la et placez un poing juste au-dessus du nombril, l’autre main dessus. Tirez d’un coup sec vers vous et vers le haut, sans appuyer sur les côtes, puis relâchez.',
        en: 'From behind (kneel for a child), lean them forward and put a fist just above the navel, your other hand over it. Pull sharply in and up, clear of the ribs, then release.',
      },
      imageAsset: 'choking-abdominal-thrusts',
      imageDescription: {
        fr: 'Derrière une personne penchée en avant, le sauveteur tire vers lui et vers le haut, un gros plan montrant son poing juste au-dessus du nombril, couvert par l’autre main.',
        en: 'Behind a person leaning forward, the rescuer pulls in and up, with a close-up of one fist just above the navel and the other hand over it.',
      },
    },
    {
      text: {
        fr: 'Ventre impossible à entourer (grossesse, obésité) : comprimez plutôt la poitrine.',
        en: 'If you can’t reach round the belly (pregnancy, obesity), give chest thrusts instead.',
      },
      detail: {
        fr: 'Par-derrière, placez le poing sur la moitié basse du sternum, pas sur sa pointe, et tirez droit vers vous, 1 à 5 fois. Personne couchée, difficile à déplacer : appuyez comme pour un massage cardiaque.',
        en: 'From behind, put your fist on the lower half of the breastbone, not on its tip, and pull straight back, 1 to 5 times. If they are lying and hard to move, press as for chest compressions.',
      },
      imageAsset: 'choking-chest-thrusts',
      imageDescription: {
        fr: 'Derrière une femme enceinte, le sauveteur tire droit vers lui, poing posé sur la moitié basse du sternum.',
        en: 'Behind a pregnant woman, the rescuer pulls straight back with a fist on the lower half of her breastbone.',
      },
    },
    {
      text: {
        fr: 'Alternez claques et compressions tant que l’air ne passe pas.',
        en: 'Alternate back blows and thrusts until the blockage clears.',
      },
      detail: {
        fr: 'Arrêtez dès que l’objet sort ou que la personne tousse bien, crie ou respire. S’il y a un témoin, demandez-lui d’appeler les secours dès le début.',
        en: 'Stop as soon as the object comes out or they cough well, cry or breathe. If anyone else is there, have them call for help from the start.',
      },
      imageAsset: 'choking-alternate',
      imageDescription: {
        fr: 'Deux flèches en cercle relient deux vignettes : une claque dans le dos et une compression abdominale.',
        en: 'Two circling arrows link two small scenes: a back blow and an abdominal thrust.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15 ou le 112, même si l’objet est sorti.',
        en: 'Call 15 or 112, even if the object has come out.',
      },
      detail: {
        fr: 'Un fragment a pu être inhalé, ou les gestes ont pu causer une lésion interne. Restez auprès de la personne et surveillez-la.',
        en: 'They may have breathed in a fragment or have an internal injury. Stay with them and keep watching.',
      },
      imageAsset: 'choking-call',
      imageDescription: {
        fr: 'Le sauveteur téléphone, une main sur l’épaule d’une personne assise qui vient de recracher un morceau d’aliment.',
        en: 'The rescuer makes a call, one hand on the shoulder of a seated person who has just coughed out a piece of food.',
      },
    },
    {
      text: {
        fr: 'Si elle perd connaissance, accompagnez-la au sol et commencez le massage cardiaque.',
        en: 'If they collapse, ease them to the floor and start chest compressions.',
      },
      detail: {
        fr: 'Faites appeler le 15, le 18 ou le 112 et apporter un défibrillateur. Sans témoin, appelez sur haut-parleur tout en massant.',
        en: 'Have someone call 15, 18 or 112 and bring a defibrillator. On your own, call on speaker while you push.',
      },
      imageAsset: 'choking-collapse',
      imageDescription: {
        fr: 'Le sauveteur à genoux comprime la poitrine de l’homme allongé sur le dos ; à côté, un téléphone qui appelle le 15 et un défibrillateur.',
        en: 'The kneeling rescuer pushes on the chest of the man lying on his back, next to a phone calling 15 and a defibrillator.',
      },
      links: [
        { to: 'cpr', age: 'adult' },
        { to: 'cpr', age: 'child' },
      ],
    },
    {
      text: {
        fr: 'Ne cherchez pas l’objet à l’aveugle avec les doigts.',
        en: 'Do not feel blindly for the object with your fingers.',
      },
      detail: {
        fr: 'Ne donnez ni eau ni pain. Ni claques ni compressions tant que la personne tousse bien.',
        en: 'Do not give water or bread. No blows or thrusts while they are coughing well.',
      },
      imageAsset: 'choking-avoid',
      imageDescription: {
        fr: 'Geste barré : le sauveteur enfonce un doigt dans la bouche d’une personne qui s’étouffe.',
        en: 'Struck through: the rescuer pokes a finger into the mouth of a choking person.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'choking-recognise',
      caption: { fr: 'Demander de tousser', en: 'Tell them to cough' },
    },
    {
      imageAsset: 'choking-back-blows',
      caption: { fr: 'Claques dans le dos', en: 'Give back blows' },
    },
    {
      imageAsset: 'choking-abdominal-thrusts',
      caption: { fr: 'Compressions abdominales', en: 'Give abdominal thrusts' },
    },
  ],
  quiz: [
    {
      id: 'choking-coughing',
      prompt: {
        fr: 'À table, votre ami avale de travers. Il tousse fort et arrive à parler. Que faites-vous ?',
        en: 'At dinner, your friend’s food goes down the wrong way. He is coughing hard and can speak. What do you do?',
      },
      choices: [
        { fr: 'Je l’encourage à tousser', en: 'Urge him to keep coughing' },
        { fr: 'Je lui tape fort dans le dos', en: 'Slap him firmly on the back' },
        { fr: 'Je lui fais boire un verre d’eau', en: 'Give him a glass of water to drink' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'S’il parle et tousse, l’air passe encore et la toux peut chasser l’aliment. Ni claques ni boisson : appelez et surveillez-le.',
        en: 'If he can speak and cough, air is still getting through and coughing may clear the food. No blows and no drink: call and watch him.',
      },
    },
    {
      id: 'choking-silent',
      prompt: {
        fr: 'Une femme s’étouffe : bouche ouverte, elle n’émet aucun son et ne tousse pas. Par quoi commencez-vous ?',
        en: 'A woman is choking: her mouth is open, and she can’t cough or make a sound. What do you do first?',
      },
      choices: [
        { fr: 'Lui lever les bras bien haut', en: 'Raise both her arms above her head' },
        { fr: 'Lui donner des claques dans le dos', en: 'Strike her between the shoulder blades' },
        { fr: 'Lui comprimer le haut du ventre', en: 'Give her sharp abdominal thrusts' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'L’air ne passe plus : commencez par 1 à 5 claques entre les omoplates. Les compressions abdominales ne viennent que si elles échouent.',
        en: 'No air is getting through: start with 1 to 5 blows between the shoulder blades. Abdominal thrusts only follow if those fail.',
      },
    },
    {
      id: 'choking-fist',
      prompt: {
        fr: 'Cinq claques dans le dos n’ont rien changé. Où placez-vous le poing pour les compressions abdominales ?',
        en: 'Five back blows have made no difference. Where does your fist go for abdominal thrusts?',
      },
      choices: [
        { fr: 'Juste en dessous du nombril', en: 'On the belly, below the navel' },
        { fr: 'Sur les dernières côtes', en: 'On the lowest ribs' },
        { fr: 'Juste au-dessus du nombril', en: 'Just above the navel' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Le poing se place juste au-dessus du nombril, sans appuyer sur les côtes. Tirer vers vous et vers le haut aide à expulser l’objet.',
        en: 'Your fist goes just above the navel, clear of the ribs. Pulling in and up helps to force the object out.',
      },
    },
    {
      id: 'choking-pregnant',
      prompt: {
        fr: 'Une femme enceinte s’étouffe. Les claques échouent et vos bras ne font pas le tour de son ventre. Que faites-vous ?',
        en: 'A pregnant woman is choking. Back blows have failed and your arms won’t go round her belly. What do you do?',
      },
      choices: [
        {
          fr: 'Je comprime sa poitrine, poing sur le sternum',
          en: 'Give chest thrusts, fist on her breastbone',
        },
        {
          fr: 'Je comprime son ventre, mais doucement',
          en: 'Give abdominal thrusts, but more gently',
        },
        { fr: 'Je m’en tiens aux claques dans le dos', en: 'Keep to back blows and nothing else' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Quand on ne peut pas entourer le ventre, on comprime la poitrine. Le poing se place sur la moitié basse du sternum et l’on tire droit vers soi.',
        en: 'When you can’t reach round the belly, chest thrusts take over. Put your fist on the lower half of the breastbone and pull straight back.',
      },
    },
    {
      id: 'choking-cleared',
      prompt: {
        fr: 'À la deuxième compression, le morceau sort et la personne respire. Que faites-vous ?',
        en: 'On the second thrust the food comes out and the person can breathe. What do you do?',
      },
      choices: [
        {
          fr: 'Je termine la série de cinq compressions',
          en: 'Finish the full set of five thrusts',
        },
        { fr: 'J’arrête et j’appelle les secours', en: 'Stop and call for medical help' },
        { fr: 'Je la laisse finir son repas', en: 'Let them finish their meal' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'On arrête dès que l’air passe, mais on appelle toujours. Un fragment inhalé ou une lésion interne restent possibles.',
        en: 'Stop as soon as the blockage clears, but always call. They may have breathed in a fragment or have an internal injury.',
      },
    },
    {
      id: 'choking-collapse',
      prompt: {
        fr: 'Malgré vos gestes, l’homme qui s’étouffait perd connaissance. Vous l’allongez au sol. Et ensuite ?',
        en: 'Despite your efforts, a choking man loses consciousness. You ease him to the floor. What next?',
      },
      choices: [
        { fr: 'J’alerte et je le tourne sur le côté', en: 'Call and roll him onto his side' },
        {
          fr: 'J’alerte et je fouille sa gorge du doigt',
          en: 'Call and feel around in his throat',
        },
        { fr: 'J’alerte et je commence à masser', en: 'Call and start compressions' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Une personne qui s’étouffe et perd connaissance a besoin d’un massage cardiaque immédiat. Sur le côté, elle ne respirerait pas davantage.',
        en: 'Someone who collapses while choking needs chest compressions at once. On his side, he would still be unable to breathe.',
      },
    },
  ],
};
