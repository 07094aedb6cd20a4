import type { Guide } from '@/src/guides/guide';

export const drowning: Guide = {
  id: 'drowning',
  category: 'environment',
  title: { fr: 'Noyade', en: 'Drowning' },
  summary: {
    fr: 'Alerter et secourir sans se mettre en danger',
    en: 'Raise the alarm and help from a safe place',
  },
  keywords: {
    fr: [
      'noyé',
      'se noie',
      'se noyer',
      'boire la tasse',
      'tombé à l’eau',
      'couler',
      'piscine',
      'mer',
      'plage',
      'lac',
      'rivière',
      'baignoire',
      'baignade',
    ],
    en: [
      'drowned',
      'fell in the water',
      'underwater',
      'swallowed water',
      'can’t swim',
      'swimming pool',
      'sea',
      'beach',
      'lake',
      'river',
      'bath',
      'lifeguard',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours en Équipe, juillet 2026, fiches 08AC02 et 08PR02',
    en: 'French national first-aid reference for teams (Premiers Secours en Équipe), July 2026, sheets 08AC02 and 08PR02',
  },
  badge: { fr: 'Perche tendue', en: 'Safe Harbour' },
  steps: [
    {
      text: {
        fr: 'Alertez aussitôt les maîtres-nageurs, ou appelez le 18 ou le 112.',
        en: 'Alert the lifeguards at once, or call 18 or 112.',
      },
      detail: {
        fr: 'Pour une personne en mer, appelez le 196. Une noyade peut être rapide et silencieuse, sans cris ni grands gestes.',
        en: 'For someone in the sea, call 196. Drowning can be quick and silent, with no shouting or waving.',
      },
      imageAsset: 'drowning-call',
      imageDescription: {
        fr: 'Depuis la berge, le sauveteur appelle le 18 en montrant une personne dont la tête dépasse à peine de l’eau.',
        en: 'From the bank, the rescuer calls 18 and points at a person whose head is barely above the water.',
      },
    },
    {
      text: {
        fr: 'Restez au bord : tendez une perche, lancez une bouée ou une corde.',
        en: 'Stay on land: reach with a pole, or throw a lifebuoy or rope.',
      },
      detail: {
        fr: 'Parlez à la personne. S’il faut vraiment entrer dans l’eau, prenez un objet flottant, faites-vous accompagner et ne plongez jamais tête la première.',
        en: 'Keep talking to the person. If you really must go in, take a float, don’t go alone and never dive head first.',
      },
      imageAsset: 'drowning-reach',
      imageDescription: {
        fr: 'À genoux sur la berge, le sauveteur tend une perche à la personne dans l’eau, vers laquelle une bouée est lancée.',
        en: 'Kneeling on the bank, the rescuer holds out a pole to the person in the water, as a lifebuoy flies towards them.',
      },
    },
    {
      text: {
        fr: 'Sortez-la vite de l’eau, puis vérifiez si elle répond et respire.',
        en: 'Get them out quickly, then check whether they respond and are breathing.',
      },
      detail: {
        fr: 'Sans réponse, mettez-la sur le dos, tête en arrière (bébé : dans l’axe), menton levé. Regardez, écoutez, sentez son souffle, 10 secondes au plus.',
        en: 'If there is no response, lay them on their back, head tilted back (level for a baby), chin lifted. Look, listen and feel for 10 seconds at most.',
      },
      imageAsset: 'drowning-breathing',
      imageDescription: {
        fr: 'Au bord de l’eau, le sauveteur lève le menton de la victime trempée, allongée sur le dos, et écoute son souffle, sous la mention 10 s.',
        en: 'At the water’s edge, the rescuer lifts the chin of the soaked casualty lying on their back and listens for breath, under the label 10 s.',
      },
    },
    {
      text: {
        fr: 'Sans réponse ni respiration normale, commencez le massage cardiaque, puis les insufflations.',
        en: 'With no response and no normal breathing, start chest compressions, then give breaths.',
      },
      detail: {
        fr: 'Elle manque d’oxygène : alternez 30 compressions (15 pour un enfant ou un bébé) et 2 insufflations. Sans témoin, s’il faut partir pour appeler, faites 5 cycles avant d’aller alerter.',
        en: 'They lack oxygen: alternate 30 compressions (15 for a child or baby) and 2 breaths. If you are alone and must leave to call, do 5 cycles first.',
      },
      imageAsset: 'drowning-compress',
      imageDescription: {
        fr: 'Sur la terre ferme, au bord de l’eau, le sauveteur comprime bras tendus le centre de la poitrine de la victime trempée.',
        en: 'On firm ground by the water, the rescuer pushes with straight arms on the centre of the soaked casualty’s chest.',
      },
      productIds: ['face-shield'],
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Pendant la réanimation, séchez sa poitrine avant de poser les électrodes du défibrillateur.',
        en: 'During resuscitation, dry their chest before sticking on the defibrillator pads.',
      },
      detail: {
        fr: 'Ne vous arrêtez pas pour de la mousse aux lèvres. Si des vomissements gênent, tournez-la sur le côté, dégagez sa bouche et reprenez.',
        en: 'Don’t stop for froth at the mouth. If vomit gets in the way, roll them onto their side, clear the mouth and resume.',
      },
      imageAsset: 'drowning-dry-chest',
      imageDescription: {
        fr: 'Gros plan : une main sèche avec une serviette la poitrine mouillée de la victime, près d’un défibrillateur aux électrodes prêtes.',
        en: 'Close-up: a hand dries the casualty’s wet chest with a towel, next to a defibrillator with its pads ready.',
      },
      productIds: ['aed'],
      links: [{ to: 'guide', guideId: 'defibrillator' }],
    },
    {
      text: {
        fr: 'Si elle respire normalement mais ne répond pas, tournez-la sur le côté.',
        en: 'If they breathe normally but don’t respond, roll them onto their side.',
      },
      detail: {
        fr: 'Si elle est blessée, après un plongeon par exemple, gardez-la sur le dos, menton levé, sauf si elle vomit. Surveillez sa respiration sans relâche.',
        en: 'If they are injured, as after a dive, keep them on their back, chin lifted, unless they vomit. Watch their breathing constantly.',
      },
      imageAsset: 'drowning-side',
      imageDescription: {
        fr: 'Sur la berge, près d’une bouée, la victime trempée repose sur le côté, bouche ouverte et genou du dessus plié, sous le regard du sauveteur.',
        en: 'On the bank near a lifebuoy, the soaked casualty lies on their side, mouth open and top knee bent, watched by the rescuer.',
      },
      links: [{ to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Si elle répond, ôtez ses vêtements mouillés, séchez-la sans frotter et couvrez-la.',
        en: 'If they respond, remove wet clothes, pat them dry and wrap them up.',
      },
      detail: {
        fr: 'Installez-la confortablement, à l’abri du vent. Demandez un avis médical au 15, même si elle semble aller bien.',
        en: 'Make them comfortable, out of the wind. Call 15 for medical advice, even if they seem fine.',
      },
      imageAsset: 'drowning-warm',
      imageDescription: {
        fr: 'Sur la berge, le sauveteur entoure d’une couverture un enfant assis, son tee-shirt trempé posé à côté.',
        en: 'On the bank, the rescuer wraps a blanket round a seated child, whose soaked T-shirt lies nearby.',
      },
      productIds: ['foil-blanket'],
      links: [{ to: 'guide', guideId: 'heat-cold' }],
    },
    {
      text: {
        fr: 'N’essayez pas de vider l’eau de ses poumons.',
        en: 'Do not try to drain the water from their lungs.',
      },
      detail: {
        fr: 'Ne tapez pas dans son dos et n’appuyez pas sur son ventre. Ne suspendez jamais un enfant par les pieds.',
        en: 'Don’t slap their back or push on their belly. Never hang a child upside down.',
      },
      imageAsset: 'drowning-avoid',
      imageDescription: {
        fr: 'Geste barré : au bord de l’eau, le sauveteur tape dans le dos d’une victime trempée, couchée à plat ventre.',
        en: 'Struck through: at the water’s edge, the rescuer slaps the back of a soaked casualty lying face down.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'drowning-call', caption: { fr: 'Donner l’alerte', en: 'Raise the alarm' } },
    {
      imageAsset: 'drowning-reach',
      caption: { fr: 'Ramener au bord', en: 'Bring them to the bank' },
    },
    {
      imageAsset: 'drowning-breathing',
      caption: { fr: 'Vérifier la respiration', en: 'Check the breathing' },
    },
    {
      imageAsset: 'drowning-compress',
      caption: { fr: 'Masser et insuffler', en: 'Give compressions and breaths' },
    },
  ],
  quiz: [
    {
      id: 'drowning-silent',
      prompt: {
        fr: 'À la piscine, un enfant peine à garder la tête hors de l’eau, sans un bruit. Peut-il être en train de se noyer ?',
        en: 'At the pool, a child is struggling to keep his head above water, without a sound. Could he be drowning?',
      },
      choices: [
        { fr: 'Non, il appellerait à l’aide', en: 'No, he would shout for help' },
        { fr: 'Oui, on peut se noyer en silence', en: 'Yes, people can drown in silence' },
        { fr: 'Non, il ferait de grands gestes', en: 'No, he would wave his arms' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Une noyade peut être rapide et silencieuse. Alertez aussitôt, sans attendre des cris.',
        en: 'Drowning can be quick and silent. Raise the alarm at once, without waiting for a shout.',
      },
    },
    {
      id: 'drowning-from-the-bank',
      prompt: {
        fr: 'Un homme se débat dans un canal, près du bord. L’alerte est donnée. Que faites-vous ?',
        en: 'A man is struggling in a canal, close to the bank. The alarm has been raised. What do you do?',
      },
      choices: [
        { fr: 'Je lui lance une bouée', en: 'Throw him a lifebuoy' },
        { fr: 'Je plonge pour le ramener', en: 'Dive in to bring him back' },
        { fr: 'J’entre dans l’eau le chercher', en: 'Wade in and grab his hand' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Aidez depuis le bord chaque fois que possible : dans l’eau, vous risquez de vous noyer aussi.',
        en: 'Help from the bank whenever you can: in the water, you could drown too.',
      },
    },
    {
      id: 'drowning-sea-number',
      prompt: {
        fr: 'Depuis une plage sans surveillance, vous voyez un nageur en détresse. Quel numéro est dédié aux urgences en mer ?',
        en: 'From a beach with no lifeguard, you see a swimmer in trouble. Which number is for emergencies at sea?',
      },
      choices: [
        { fr: 'Le 17', en: '17' },
        { fr: 'Le 3114', en: '3114' },
        { fr: 'Le 196', en: '196' },
        { fr: 'Le 114', en: '114' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Le 196 vous relie aux secours en mer. Ailleurs, appelez le 18 ou le 112.',
        en: '196 puts you through to sea rescue. Anywhere else, call 18 or 112.',
      },
    },
    {
      id: 'drowning-breaths-matter',
      prompt: {
        fr: 'Vous massez une femme sortie de l’eau. Pourquoi les insufflations comptent-elles autant ?',
        en: 'You are giving compressions to a woman pulled from the water. Why do breaths matter so much?',
      },
      choices: [
        {
          fr: 'Elles apportent l’oxygène qui lui manque',
          en: 'They bring the oxygen she is short of',
        },
        { fr: 'Elles chassent l’eau de ses poumons', en: 'They push water out of her lungs' },
        { fr: 'Elles la réchauffent de l’intérieur', en: 'They warm her up from the inside' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Dans une noyade, le cœur s’arrête par manque d’oxygène. Alternez donc compressions et insufflations.',
        en: 'In drowning, the heart stops for lack of oxygen. That is why you alternate compressions and breaths.',
      },
    },
    {
      id: 'drowning-draining-water',
      prompt: {
        fr: 'Sorti de l’eau, un enfant ne répond pas et ne respire pas. Un témoin appelle. Que faites-vous ?',
        en: 'A child pulled from the water is unresponsive and not breathing. A bystander is calling. What do you do?',
      },
      choices: [
        { fr: 'Je le suspends par les pieds', en: 'Hold him upside down by the feet' },
        { fr: 'Je commence la réanimation', en: 'Start resuscitating him' },
        { fr: 'J’appuie sur son ventre', en: 'Push on his belly' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Chercher à vider l’eau fait perdre un temps vital. Chez l’enfant, alternez 15 compressions et 2 insufflations.',
        en: 'Trying to drain the water wastes vital time. For a child, alternate 15 compressions and 2 breaths.',
      },
    },
    {
      id: 'drowning-seems-fine',
      prompt: {
        fr: 'Une amie a failli se noyer. Séchée et couverte, elle dit aller bien. Que faites-vous ?',
        en: 'A friend nearly drowned. Now dry and wrapped up, she says she is fine. What do you do?',
      },
      choices: [
        { fr: 'Je la ramène se reposer chez elle', en: 'Take her home to get some rest' },
        { fr: 'Je lui tape dans le dos pour vider l’eau', en: 'Slap her back to drain the water' },
        { fr: 'Je demande un avis médical', en: 'Get medical advice' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Après un début de noyade, sembler aller bien ne suffit pas : il faut toujours un avis médical.',
        en: 'After nearly drowning, seeming fine isn’t enough: medical advice is always needed.',
      },
    },
  ],
};
