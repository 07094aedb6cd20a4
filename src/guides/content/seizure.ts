import type { Guide } from '@/src/guides/guide';

export const seizure: Guide = {
  id: 'seizure',
  category: 'illness',
  title: { fr: 'Convulsions', en: 'Seizure' },
  summary: {
    fr: 'Protéger, chronométrer, vérifier la respiration',
    en: 'Protect them, time it, check their breathing',
  },
  keywords: {
    fr: [
      'épilepsie',
      'crise d’épilepsie',
      'épileptique',
      'crise convulsive',
      'convulse',
      'secousses',
      'tremblements',
      'spasmes',
      'yeux révulsés',
      'bave',
      'avaler sa langue',
      'fièvre du bébé',
    ],
    en: [
      'fit',
      'fitting',
      'epilepsy',
      'epileptic',
      'convulsions',
      'jerking',
      'shaking',
      'eyes rolled back',
      'foaming at the mouth',
      'swallowing the tongue',
      'febrile',
      'baby with a fever',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR03 ; Premiers Secours en Équipe, juillet 2026, fiches 06AC04, 06PR04 et 08FT03',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR03; reference for teams (Premiers Secours en Équipe), July 2026, sheets 06AC04, 06PR04 and 08FT03',
  },
  badge: { fr: 'Calme dans l’orage', en: 'Calm in the Storm' },
  steps: [
    {
      text: {
        fr: 'Allongez la personne au sol et écartez objets et curieux.',
        en: 'Ease the person to the floor and clear away objects and onlookers.',
      },
      detail: {
        fr: 'Pendant une crise, elle perd connaissance, se raidit, puis est prise de secousses. Cela dure en général moins de 5 minutes.',
        en: 'In a seizure they lose consciousness, stiffen, then jerk. It usually lasts under 5 minutes.',
      },
      imageAsset: 'seizure-clear',
      imageDescription: {
        fr: 'Le sauveteur éloigne une chaise d’une personne allongée au sol, bras et jambes agités de secousses.',
        en: 'The rescuer pushes a chair away from a person lying on the floor with jerking arms and legs.',
      },
    },
    {
      text: {
        fr: 'Glissez un vêtement plié sous sa tête et chronométrez la crise.',
        en: 'Slide something soft under their head and time the seizure.',
      },
      detail: {
        fr: 'Laissez les secousses se faire, sans rien mettre dans sa bouche. Un témoin peut déjà appeler le 15.',
        en: 'Let the jerking run its course, and put nothing in their mouth. A bystander can call 15 meanwhile.',
      },
      imageAsset: 'seizure-cushion',
      imageDescription: {
        fr: 'Sous un chronomètre, le sauveteur glisse une veste pliée sous la tête de la personne qui convulse, sans la retenir.',
        en: 'Under a stopwatch, the rescuer slides a folded jacket beneath the jerking person’s head without holding them.',
      },
    },
    {
      text: {
        fr: 'Dès la fin des secousses, vérifiez sa respiration, 10 secondes au plus.',
        en: 'As soon as the jerking stops, check their breathing for 10 seconds at most.',
      },
      detail: {
        fr: 'Ôtez le vêtement plié, basculez sa tête en arrière (bébé : dans l’axe) et levez son menton. Sans réponse ni respiration normale, appelez ou faites appeler, et commencez le massage cardiaque.',
        en: 'Take the padding away, tilt the head back (keep a baby’s level) and lift the chin. With no response and no normal breathing, call or have someone call, and start chest compressions.',
      },
      imageAsset: 'seizure-breathing',
      imageDescription: {
        fr: 'La veste pliée mise de côté, le sauveteur bascule la tête de la personne immobile, lève son menton et écoute son souffle, sous la mention 10 s.',
        en: 'With the folded jacket set aside, the rescuer tilts the still person’s head, lifts the chin and listens for breath, under the label 10 s.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Si elle respire normalement mais ne répond pas, tournez-la sur le côté.',
        en: 'If they breathe normally but don’t respond, roll them onto their side.',
      },
      detail: {
        fr: 'Si elle s’est blessée en tombant, gardez-la sur le dos, menton levé, sauf si elle vomit. Surveillez-la et rassurez-la jusqu’au réveil complet.',
        en: 'If they were hurt in the fall, keep them on their back, chin lifted, unless they vomit. Watch and reassure them until fully alert.',
      },
      imageAsset: 'seizure-side',
      imageDescription: {
        fr: 'La personne est couchée sur le côté, main sous la joue et genou du dessus plié. Le sauveteur la surveille, une main sur son épaule.',
        en: 'The person lies on their side, hand under the cheek and top knee bent. The rescuer keeps watch, a hand on their shoulder.',
      },
      links: [{ to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Appelez toujours le 15 ; si la crise dépasse 5 minutes, n’attendez pas sa fin.',
        en: 'Always call 15; past 5 minutes, don’t wait for the seizure to end.',
      },
      detail: {
        fr: 'C’est indispensable pour une première crise, une crise qui recommence ou l’absence de réveil. De même en cas de blessure, de grossesse ou de crise dans l’eau.',
        en: 'Calling is essential for a first seizure, a repeat seizure or if they don’t wake. The same goes for injury, pregnancy or a seizure in water.',
      },
      imageAsset: 'seizure-call',
      imageDescription: {
        fr: 'Près d’un chronomètre, le sauveteur appelle le 15 pendant que la personne convulse encore, la tête sur une veste pliée.',
        en: 'Beside a stopwatch, the rescuer calls 15 while the person is still jerking, their head on a folded jacket.',
      },
    },
    {
      text: {
        fr: 'Pour un bébé fiévreux, faites de même, puis découvrez-le et rafraîchissez-le.',
        en: 'For a feverish baby, do the same, then undress and cool them.',
      },
      detail: {
        fr: 'Prenez sa température et posez sur lui des linges humides. Appelez toujours le 15, même si la crise est finie.',
        en: 'Take their temperature and use damp cloths. Always call 15, even if the seizure is over.',
      },
      imageAsset: 'seizure-baby',
      imageDescription: {
        fr: 'Le sauveteur pose un linge humide sur le front d’un bébé en couche, couché sur le côté près d’un thermomètre.',
        en: 'The rescuer lays a damp cloth on the forehead of a baby in a nappy, lying on their side next to a thermometer.',
      },
    },
    {
      text: {
        fr: 'Ne mettez rien dans sa bouche et ne bloquez pas ses mouvements.',
        en: 'Do not put anything in their mouth or hold them down.',
      },
      detail: {
        fr: 'On ne peut pas avaler sa langue. Ne donnez ni boisson ni comprimé, et ne déplacez la personne qu’en cas de danger.',
        en: 'Nobody can swallow their tongue. Give no drink or tablets, and only move them if they are in danger.',
      },
      imageAsset: 'seizure-avoid',
      imageDescription: {
        fr: 'Geste barré : le sauveteur plaque au sol l’épaule d’une personne qui convulse et approche une cuillère de sa bouche.',
        en: 'Struck through: the rescuer pins down a jerking person’s shoulder and brings a spoon to their mouth.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'seizure-cushion', caption: { fr: 'Protéger la tête', en: 'Cushion the head' } },
    {
      imageAsset: 'seizure-breathing',
      caption: { fr: 'Vérifier la respiration', en: 'Check the breathing' },
    },
    {
      imageAsset: 'seizure-side',
      caption: { fr: 'Tourner sur le côté', en: 'Roll onto the side' },
    },
  ],
  quiz: [
    {
      id: 'seizure-during',
      prompt: {
        fr: 'Au café, un homme tombe et convulse entre les chaises. Que faites-vous ?',
        en: 'In a café, a man falls and starts jerking among the chairs. What do you do?',
      },
      choices: [
        {
          fr: 'J’écarte les chaises et protège sa tête',
          en: 'Move the chairs and cushion his head',
        },
        { fr: 'Je lui tiens les bras et les jambes', en: 'Hold his arms and legs still' },
        { fr: 'Je l’asperge d’eau bien froide', en: 'Splash him with cold water' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Ni la force ni l’eau froide n’arrêtent une crise. Votre rôle est d’éviter qu’il se blesse.',
        en: 'Neither force nor cold water stops a seizure. Your job is to keep him from getting hurt.',
      },
    },
    {
      id: 'seizure-mouth',
      prompt: {
        fr: 'Une femme convulse. Un témoin craint qu’elle avale sa langue. Que mettez-vous entre ses dents ?',
        en: 'A woman is having a seizure. A bystander fears she will swallow her tongue. What do you put between her teeth?',
      },
      choices: [
        { fr: 'Un manche de cuillère', en: 'The handle of a spoon' },
        { fr: 'Absolument rien', en: 'Nothing at all' },
        { fr: 'Un mouchoir plié', en: 'A folded handkerchief' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'On ne peut pas avaler sa langue. Un objet dans la bouche ne ferait qu’ajouter un danger.',
        en: 'Nobody can swallow their tongue. An object in the mouth would only add a danger.',
      },
    },
    {
      id: 'seizure-after',
      prompt: {
        fr: 'Les secousses cessent. La personne ne répond pas. Que faites-vous d’abord ?',
        en: 'The jerking stops. The person doesn’t respond. What do you do first?',
      },
      choices: [
        { fr: 'Je la laisse dormir', en: 'Leave them to sleep' },
        { fr: 'Je lui donne ses comprimés', en: 'Give them their usual tablets' },
        { fr: 'Je vérifie sa respiration', en: 'Check their breathing' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Un arrêt cardiaque peut commencer par des secousses. Si elle ne respire pas normalement, il faut masser.',
        en: 'A cardiac arrest can begin with jerking. If they aren’t breathing normally, they need chest compressions.',
      },
    },
    {
      id: 'seizure-breathing-normally',
      prompt: {
        fr: 'Après sa crise, un ami ne répond pas mais respire normalement. Il n’est pas blessé. Comment l’installez-vous ?',
        en: 'After a seizure, a friend is unresponsive but breathing normally. He isn’t hurt. How do you position him?',
      },
      choices: [
        { fr: 'Couché sur le côté', en: 'Lying on his side' },
        { fr: 'Sur le dos, avec un oreiller', en: 'On his back with a pillow' },
        { fr: 'Assis bien droit', en: 'Sitting upright' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Sur le côté, sa gorge reste dégagée et les liquides s’écoulent. Surveillez-le jusqu’au réveil complet.',
        en: 'On his side, his throat stays clear and fluids drain out. Watch him until he is fully alert.',
      },
    },
    {
      id: 'seizure-first-time',
      prompt: {
        fr: 'Votre sœur a convulsé 2 minutes, pour la première fois. Elle se réveille. Faut-il appeler le 15 ?',
        en: 'Your sister has had her first ever seizure, lasting 2 minutes. She is waking up. Should you call 15?',
      },
      choices: [
        { fr: 'Non, la crise a été brève', en: 'No, it was only a short one' },
        { fr: 'Oui, c’est sa première crise', en: 'Yes, it was her first seizure' },
        { fr: 'Non, sauf si cela reprend', en: 'No, unless it happens again' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Une première crise impose toujours d’appeler, même si elle dure moins de 5 minutes.',
        en: 'A first seizure always needs a call, even when it lasts under 5 minutes.',
      },
    },
    {
      id: 'seizure-feverish-baby',
      prompt: {
        fr: 'Votre bébé fiévreux vient de convulser. Il respire normalement. Que faites-vous ?',
        en: 'Your feverish baby has just had a seizure and is breathing normally. What do you do?',
      },
      choices: [
        { fr: 'Je le couvre bien et j’appelle le 15', en: 'Wrap them up warmly and call 15' },
        { fr: 'Je le découvre et j’attends demain', en: 'Undress them and wait until morning' },
        { fr: 'Je le découvre et j’appelle le 15', en: 'Undress them and call 15' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Le découvrir aide à le rafraîchir. Chez un bébé, toute convulsion impose d’appeler le 15.',
        en: 'Undressing helps to cool them. Any seizure in a baby needs a call to 15.',
      },
    },
  ],
};
