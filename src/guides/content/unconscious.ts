import type { Guide } from '@/src/guides/guide';

export const unconscious: Guide = {
  id: 'unconscious',
  category: 'illness',
  title: { fr: 'Perte de connaissance', en: 'Unconscious and breathing' },
  summary: {
    fr: 'Ne réagit pas, mais respire normalement',
    en: 'No response, but breathing normally',
  },
  keywords: {
    fr: [
      'PLS',
      'position latérale de sécurité',
      'inconscient',
      'inanimé',
      'ne répond pas',
      'ne se réveille pas',
      'sur le côté',
      'coma',
      'dans les pommes',
      'évanoui',
    ],
    en: [
      'recovery position',
      'unconscious',
      'unresponsive',
      'won’t wake up',
      'passed out',
      'on their side',
      'coma',
      'knocked out',
      'collapsed',
      'blackout',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR04, 02FT06 et 02FT10',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR04, 02FT06 and 02FT10',
  },
  badge: { fr: 'Ange gardien', en: 'Guardian Angel' },
  steps: [
    {
      text: {
        fr: 'Vérifiez si la personne réagit : parlez-lui, demandez-lui de vous serrer la main.',
        en: 'Check for a response: speak to them, ask them to squeeze your hand.',
      },
      detail: {
        fr: 'Secouez doucement ses épaules ; pour un bébé, contentez-vous de le toucher. Sans réaction, criez à l’aide.',
        en: 'Gently shake their shoulders; with a baby, just touch them. If nothing happens, shout for help.',
      },
      imageAsset: 'unconscious-response',
      imageDescription: {
        fr: 'Le sauveteur, à genoux, parle à une personne étendue les yeux fermés et tient sa main, qui reste molle.',
        en: 'The kneeling rescuer speaks to a person lying with closed eyes and holds their hand, which stays limp.',
      },
    },
    {
      text: {
        fr: 'Vérifiez sa respiration, sur le dos, pendant 10 secondes au plus.',
        en: 'With them on their back, check their breathing for 10 seconds at most.',
      },
      detail: {
        fr: 'Basculez sa tête en arrière (bébé : gardez-la dans l’axe) et levez son menton. Pas de respiration, ou seulement des râles : appelez les secours et commencez le massage cardiaque.',
        en: 'Tilt the head back (for a baby, keep it in line) and lift the chin. No breathing, or only gasps: call 15, 18 or 112 and start chest compressions.',
      },
      imageAsset: 'unconscious-breathing',
      imageDescription: {
        fr: 'Le sauveteur bascule la tête en arrière, lève le menton, approche sa joue de la bouche et regarde la poitrine, 10 secondes au plus.',
        en: 'The rescuer tilts the head back, lifts the chin, brings a cheek to the mouth and watches the chest for 10 seconds at most.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Blessure ou cause inconnue : laissez-la sur le dos et maintenez son menton levé.',
        en: 'Injury or unknown cause: keep them on their back and hold the chin up.',
      },
      detail: {
        fr: 'Appelez le 15, le 18 ou le 112. Ne la tournez sur le côté, tête, cou et tronc alignés, que si elle vomit ou régurgite, ou si les secours le demandent.',
        en: 'Call 15, 18 or 112. Only turn them onto their side, with head, neck and trunk in line, if they vomit or bring anything up, or if the dispatcher says so.',
      },
      imageAsset: 'unconscious-on-back',
      imageDescription: {
        fr: 'Près d’un escabeau renversé, le sauveteur garde une victime sur le dos, une main sur son front et deux doigts sous son menton.',
        en: 'Next to a fallen stepladder, the rescuer keeps a casualty on their back, one hand on the forehead and two fingers under the chin.',
      },
    },
    {
      text: {
        fr: 'Cause connue et aucune blessure : mettez-la sur le côté.',
        en: 'Known cause and no injury: put them on their side.',
      },
      detail: {
        fr: 'C’est la position latérale de sécurité, détaillée ci-après : côté gauche en cas de grossesse ou d’obésité. Tenez un bébé sur le côté dans vos bras, son dos contre vous.',
        en: 'This is the recovery position, shown in the next steps: use the left side in pregnancy or obesity. Hold a baby on their side in your arms, their back against you.',
      },
      imageAsset: 'unconscious-on-side',
      imageDescription: {
        fr: 'Deux vignettes : un adulte couché sur le côté, joue sur la main et genou plié, et un bébé tenu sur le côté dans les bras du sauveteur, dos contre lui.',
        en: 'Two small scenes: an adult lying on their side, cheek on hand and knee bent, and a baby held on their side in the rescuer’s arms, facing outwards.',
      },
    },
    {
      text: {
        fr: 'Placez son bras le plus proche à angle droit, coude plié, paume en l’air.',
        en: 'Put their near arm out at a right angle, elbow bent, palm up.',
      },
      detail: {
        fr: 'Retirez d’abord ses lunettes et rapprochez ses jambes. Une fois le bras placé, tenez le dos de son autre main contre son oreille, de votre côté, paume contre paume.',
        en: 'First take off their glasses and bring their legs together. With the arm in place, hold the back of their far hand against their near ear, your palm on theirs.',
      },
      imageAsset: 'unconscious-arms',
      imageDescription: {
        fr: 'Vue de dessus : la victime est sur le dos, un bras à angle droit, paume en l’air, et le sauveteur, à genoux de ce côté, tient son autre main contre l’oreille la plus proche.',
        en: 'From above: the casualty lies face up, one arm at a right angle with the palm up, and the rescuer, kneeling on that side, holds their other hand against the near ear.',
      },
    },
    {
      text: {
        fr: 'Relevez son genou opposé, puis tirez-le pour la faire rouler vers vous.',
        en: 'Raise their far knee, then pull it to roll them towards you.',
      },
      detail: {
        fr: 'Son pied reste au sol quand vous relevez le genou. Tournez-la d’un seul mouvement, sans brusquerie, sa main toujours contre l’oreille.',
        en: 'Their foot stays on the floor as you raise the knee. Roll them in one smooth move, still holding their hand to their ear.',
      },
      imageAsset: 'unconscious-roll',
      imageDescription: {
        fr: 'Le sauveteur à genoux tire vers lui le genou relevé de la victime, dont il tient la main contre l’oreille, une flèche montrant la rotation.',
        en: 'The kneeling rescuer pulls the casualty’s raised far knee over, holding their hand to their ear, with an arrow showing the roll.',
      },
    },
    {
      text: {
        fr: 'Pliez hanche et genou du dessus à angle droit, puis ouvrez sa bouche.',
        en: 'Bend their top hip and knee to right angles, then open their mouth.',
      },
      detail: {
        fr: 'Retirez d’abord doucement votre main de sous sa tête. La tête reste basculée en arrière et ne bouge pas.',
        en: 'First ease your hand out from under their head. The head stays tilted back and does not move.',
      },
      imageAsset: 'unconscious-settle',
      imageDescription: {
        fr: 'La victime repose sur le côté, hanche et genou du dessus à angle droit ; en gros plan, sa bouche ouverte.',
        en: 'The casualty rests on their side, top hip and knee at right angles, with a close-up of the open mouth.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15, le 18 ou le 112 et surveillez sa respiration.',
        en: 'Call 15, 18 or 112 and watch their breathing constantly.',
      },
      detail: {
        fr: 'Abritez-la et ne la quittez pas des yeux. Si sa respiration s’arrête ou devient anormale, mettez-la sur le dos, commencez le massage cardiaque et prévenez les secours.',
        en: 'Shelter them from the weather and stay close. If their breathing stops or turns abnormal, put them on their back, start chest compressions and tell the dispatcher.',
      },
      imageAsset: 'unconscious-call',
      imageDescription: {
        fr: 'À genoux, le sauveteur appelle le 15, le 18 ou le 112 en surveillant la poitrine de la victime couchée sur le côté.',
        en: 'The kneeling rescuer calls 15, 18 or 112, watching the chest of a casualty lying on their side.',
      },
      productIds: ['foil-blanket'],
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Ne lui donnez rien à boire ni à manger, pas même du sucre.',
        en: 'Do not give them anything to eat or drink, not even sugar.',
      },
      detail: {
        fr: 'Ni gifle, ni eau au visage, ni oreiller sous la tête. Ne tirez pas sur sa langue et ne la laissez pas seule.',
        en: 'No slapping, no splashing and no pillow under the head. Do not pull their tongue out or leave them alone.',
      },
      imageAsset: 'unconscious-avoid',
      imageDescription: {
        fr: 'Geste barré : une main verse un verre d’eau dans la bouche d’une personne inconsciente.',
        en: 'Struck through: a hand pours a glass of water into the mouth of an unconscious person.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'unconscious-breathing',
      caption: { fr: 'Vérifier la respiration', en: 'Check the breathing' },
    },
    { imageAsset: 'unconscious-arms', caption: { fr: 'Placer les bras', en: 'Position the arms' } },
    {
      imageAsset: 'unconscious-roll',
      caption: { fr: 'Faire rouler vers soi', en: 'Roll them towards you' },
    },
    { imageAsset: 'unconscious-settle', caption: { fr: 'Ouvrir la bouche', en: 'Open the mouth' } },
  ],
  quiz: [
    {
      id: 'unconscious-known-cause',
      prompt: {
        fr: 'Après avoir trop bu devant vous, un ami s’allonge, sans chute. Il ne réagit plus mais respire normalement. Comment l’installez-vous ?',
        en: 'You saw a friend drink too much and lie down, without falling. He is now unresponsive but breathing normally. How do you position him?',
      },
      choices: [
        { fr: 'Sur le côté, avec la bouche ouverte', en: 'On his side, with his mouth open' },
        { fr: 'Sur le dos, tête sur un oreiller', en: 'On his back, head on a pillow' },
        { fr: 'Assis, le dos contre un mur', en: 'Sitting up against a wall' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'La cause est connue et il n’est pas blessé : mettez-le sur le côté, puis appelez. Sa langue et les liquides ne bloqueront pas sa gorge.',
        en: 'The cause is known and he is not injured, so put him on his side, then call. That stops his tongue or fluids from blocking his throat.',
      },
    },
    {
      id: 'unconscious-unknown-cause',
      prompt: {
        fr: 'Vous trouvez une inconnue au sol. Elle ne réagit pas mais respire normalement. Selon la référence française de 2026, comment l’installez-vous ?',
        en: 'You find a stranger on the ground, unresponsive but breathing normally. Under the 2026 French reference, how do you position her?',
      },
      choices: [
        { fr: 'Sur le côté, bouche ouverte', en: 'On her side, with her mouth open' },
        { fr: 'Sur le dos, menton levé', en: 'On her back, chin held up' },
        { fr: 'Sur le dos, tête sur un manteau', en: 'On her back, head on a coat' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'La cause est inconnue : elle est peut-être blessée. Gardez-la sur le dos, menton levé pour que l’air passe, et appelez.',
        en: 'The cause is unknown, so she may be injured. Keep her on her back, hold her chin up so that air can pass, and call.',
      },
    },
    {
      id: 'unconscious-vomit',
      prompt: {
        fr: 'Tombé d’une échelle, un homme est sans connaissance et respire. Vous le gardez sur le dos, mais il vomit. Que faites-vous ?',
        en: 'A man who fell off a ladder is unconscious and breathing. You are keeping him on his back when he vomits. What do you do?',
      },
      choices: [
        {
          fr: 'Je le laisse sur le dos, sans y toucher',
          en: 'Leave him on his back, without moving him',
        },
        { fr: 'Je lui tourne seulement la tête', en: 'Turn only his head to one side' },
        { fr: 'Je le tourne sur le côté, bien aligné', en: 'Roll him onto his side, body in line' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Les vomissements peuvent bloquer sa gorge. Tournez-le sur le côté en gardant la tête, le cou et le tronc alignés.',
        en: 'Vomit can block his throat. Turn him onto his side, keeping his head, neck and trunk in line.',
      },
    },
    {
      id: 'unconscious-check',
      prompt: {
        fr: 'Une personne ne réagit ni à votre voix ni à votre toucher. Vous avez crié à l’aide. Que faites-vous ensuite ?',
        en: 'Someone doesn’t respond to your voice or touch. You have shouted for help. What do you do next?',
      },
      choices: [
        { fr: 'Je lui asperge le visage d’eau', en: 'Splash water on their face' },
        { fr: 'Je vérifie sa respiration', en: 'Check their breathing' },
        { fr: 'Je lui glisse un sucre dans la bouche', en: 'Put sugar in their mouth' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Toute la suite dépend de sa respiration. Vérifiez-la sur le dos, menton levé, pendant 10 secondes au plus.',
        en: 'Everything that follows depends on their breathing. Check it with them on their back, chin lifted, for 10 seconds at most.',
      },
    },
    {
      id: 'unconscious-pregnant',
      prompt: {
        fr: 'Une femme enceinte a perdu connaissance pour une cause connue, sans blessure. Elle respire. Comment l’installez-vous ?',
        en: 'A pregnant woman is unconscious from a known cause, with no injury. She is breathing. How do you position her?',
      },
      choices: [
        { fr: 'Couchée sur le côté gauche', en: 'Lying on her left side' },
        { fr: 'Couchée sur le côté droit', en: 'Lying on her right side' },
        { fr: 'Assise contre un mur', en: 'Sitting upright' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'La cause est connue et elle n’est pas blessée : on la met sur le côté. En cas de grossesse ou d’obésité, c’est le côté gauche.',
        en: 'With a known cause and no injury, she goes on her side. In pregnancy or obesity, that means the left side.',
      },
    },
    {
      id: 'unconscious-gasps',
      prompt: {
        fr: 'Vous surveillez une victime couchée sur le côté. Sa respiration fait place à des râles lents. Que faites-vous ?',
        en: 'You are watching a casualty who is lying on their side. Their breathing turns into slow gasps. What do you do?',
      },
      choices: [
        {
          fr: 'Je la laisse sur le côté et je la surveille',
          en: 'Leave them on their side and watch',
        },
        { fr: 'Je dégage sa langue avec les doigts', en: 'Pull their tongue out of the way' },
        {
          fr: 'Je la remets sur le dos et je la réanime',
          en: 'Roll them back and start compressions',
        },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Des râles ne sont pas une respiration normale : c’est un arrêt cardiaque. Remettez-la sur le dos, commencez le massage cardiaque et prévenez les secours.',
        en: 'Gasping is not normal breathing: this is cardiac arrest. Give compressions with them on their back, and tell the dispatcher.',
      },
    },
  ],
};
