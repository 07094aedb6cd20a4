import type { Guide } from '@/src/guides/guide';

export const tourniquet: Guide = {
  id: 'tourniquet',
  category: 'bleeding',
  title: { fr: 'Poser un garrot', en: 'Applying a tourniquet' },
  summary: {
    fr: 'Bras ou jambe, quand appuyer ne suffit pas',
    en: 'For an arm or leg, when pressure is not enough',
  },
  keywords: {
    fr: [
      'garrot',
      'tourniquet',
      'hémorragie',
      'saigne toujours',
      'sang',
      'bras',
      'jambe',
      'artère',
      'amputation',
      'attentat',
      'tronçonneuse',
    ],
    en: [
      'tourniquet',
      'haemorrhage',
      'won’t stop bleeding',
      'blood',
      'arm',
      'leg',
      'artery',
      'amputation',
      'catastrophic bleeding',
      'chainsaw',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR01 et 02FT02 ; Premiers Secours en Équipe, juillet 2026, fiche 05FT04',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR01 and 02FT02; reference for teams (Premiers Secours en Équipe), July 2026, sheet 05FT04',
  },
  badge: { fr: 'Lien vital', en: 'Lifeline' },
  steps: [
    {
      text: {
        fr: 'Bras ou jambe seulement : posez un garrot si appuyer est inefficace ou impossible.',
        en: 'Arm or leg only: use a tourniquet if pressure fails or is impossible.',
      },
      detail: {
        fr: 'Appuyer sur un membre peut être impossible : objet planté, plaie inaccessible ou nombreuses victimes. Préférez un garrot du commerce et suivez sa notice.',
        en: 'Pressure on a limb can be impossible: an embedded object, a wound out of reach or many casualties. A manufactured tourniquet is best: follow its instructions.',
      },
      imageAsset: 'tourniquet-when',
      imageDescription: {
        fr: 'Le sauveteur saisit un garrot tandis que du sang coule encore sous son autre main, appuyée sur la cuisse d’une victime.',
        en: 'The rescuer picks up a tourniquet as blood still runs from under their other hand, pressed on a casualty’s thigh.',
      },
      productIds: ['tourniquet'],
      links: [{ to: 'guide', guideId: 'bleeding' }],
    },
    {
      text: {
        fr: 'Placez-le 5 à 7 cm au-dessus de la plaie, côté cœur.',
        en: 'Place it 5 to 7 cm above the wound, on the heart side.',
      },
      detail: {
        fr: 'Jamais sur une articulation. Pour en improviser un, prenez un tissu solide, non élastique, large de 3 à 5 cm et long d’au moins 1,5 m.',
        en: 'Never put it on a joint. To improvise one, use strong, non-stretch cloth, 3 to 5 cm wide and at least 1.5 m long.',
      },
      imageAsset: 'tourniquet-place',
      imageDescription: {
        fr: 'Gros plan sur une bande de tissu passée autour d’une cuisse, 5 à 7 cm au-dessus de la plaie, du côté de la hanche.',
        en: 'Close-up of a cloth band passed round a thigh, 5 to 7 cm above the wound, on the side nearer the hip.',
      },
    },
    {
      text: {
        fr: 'Faites deux tours et un nœud, puis attachez un bâton par-dessus.',
        en: 'Wrap it round twice, knot it, then tie a rod on top.',
      },
      detail: {
        fr: 'Fixez ce bâton rigide, de 10 à 20 cm, par deux autres nœuds. Sans bâton : passez le tissu plié en deux sous le membre, glissez un bout dans la boucle, tirez à fond sur les deux bouts, faites un double nœud.',
        en: 'Fix the rigid rod, 10 to 20 cm long, with two more knots. No rod: fold the band in two, pass it under the limb, thread one end through the loop, pull both ends as hard as you can and double-knot.',
      },
      imageAsset: 'tourniquet-knot',
      imageDescription: {
        fr: 'Gros plan sur deux mains qui nouent un court bâton sur le nœud d’une bande enroulée deux fois autour d’une cuisse.',
        en: 'Close-up of two hands tying a short rod onto the knot of a band wrapped twice round a thigh.',
      },
    },
    {
      text: {
        fr: 'Tournez le bâton jusqu’à ce que le saignement s’arrête.',
        en: 'Twist the rod until the bleeding stops.',
      },
      detail: {
        fr: 'Tenez-le ou attachez-le pour qu’il ne se desserre pas. Gardez le garrot serré, même si la douleur est très forte.',
        en: 'Hold it or tie it so that it can’t unwind. Keep the tourniquet tight, even if the pain is severe.',
      },
      imageAsset: 'tourniquet-twist',
      imageDescription: {
        fr: 'Gros plan sur une main qui tourne le bâton d’un garrot serré sur une cuisse, avec une flèche circulaire.',
        en: 'Close-up of a hand twisting the rod of a tourniquet tight on a thigh, with a circular arrow.',
      },
    },
    {
      text: { fr: 'Notez l’heure de la pose.', en: 'Write down the time you put it on.' },
      detail: {
        fr: 'Vous la donnerez aux secours à leur arrivée.',
        en: 'Tell the crew this time when they arrive.',
      },
      imageAsset: 'tourniquet-time',
      imageDescription: {
        fr: 'Une main écrit l’heure sur un papier, près d’une montre et d’une cuisse portant un garrot.',
        en: 'A hand writes 14:05 on a piece of paper, next to a watch and a thigh with a tourniquet on it.',
      },
    },
    {
      text: {
        fr: 'Gardez la victime allongée et appelez le 15, le 18 ou le 112.',
        en: 'Keep the casualty lying down and call 15, 18 or 112.',
      },
      detail: {
        fr: 'Dites qu’un garrot est posé, où et depuis quelle heure.',
        en: 'Say that a tourniquet is on, where it is and when you applied it.',
      },
      imageAsset: 'tourniquet-call',
      imageDescription: {
        fr: 'Le sauveteur téléphone à genoux près d’une victime allongée, une main tenant le bâton du garrot posé sur sa cuisse.',
        en: 'The rescuer kneels and makes a call beside a casualty lying down, one hand holding the rod of the tourniquet on their thigh.',
      },
    },
    {
      text: {
        fr: 'Couvrez la victime et vérifiez souvent que le saignement ne reprend pas.',
        en: 'Cover the casualty and keep checking that the bleeding hasn’t restarted.',
      },
      detail: {
        fr: 'S’il reprend, resserrez le garrot. Si cela ne suffit pas, posez-en un second, plus près du tronc.',
        en: 'If it has, tighten the tourniquet. If that is not enough, add a second one nearer the trunk.',
      },
      imageAsset: 'tourniquet-watch',
      imageDescription: {
        fr: 'Le sauveteur soulève le bord de la couverture d’une victime allongée pour regarder le garrot sur sa cuisse.',
        en: 'The rescuer lifts the edge of the blanket covering a casualty to look at the tourniquet on their thigh.',
      },
      productIds: ['foil-blanket'],
    },
    {
      text: {
        fr: 'Ne desserrez jamais un garrot : seul un médecin peut le décider.',
        en: 'Never loosen a tourniquet: only a doctor can make that decision.',
      },
      detail: {
        fr: 'N’utilisez ni ficelle, ni fil de fer, ni garrot élastique de prise de sang.',
        en: 'Do not use string, wire or the elastic kind made for blood tests.',
      },
      imageAsset: 'tourniquet-avoid',
      imageDescription: {
        fr: 'Un garrot serré sur une cuisse, avec un cadenas fermé ; un cadenas ouvert est barré.',
        en: 'A tight tourniquet on a thigh, with a closed padlock; an open padlock is struck through.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'tourniquet-place', caption: { fr: 'Placer le tissu', en: 'Position the band' } },
    { imageAsset: 'tourniquet-knot', caption: { fr: 'Attacher le bâton', en: 'Tie the rod on' } },
    {
      imageAsset: 'tourniquet-twist',
      caption: { fr: 'Tourner pour serrer', en: 'Twist to tighten' },
    },
    { imageAsset: 'tourniquet-time', caption: { fr: 'Noter l’heure', en: 'Write down the time' } },
  ],
  quiz: [
    {
      id: 'tourniquet-when',
      prompt: {
        fr: 'Dans quelle situation posez-vous un garrot ?',
        en: 'Which of these calls for a tourniquet?',
      },
      choices: [
        {
          fr: 'Une cuisse saigne malgré la compression',
          en: 'A thigh still bleeding despite pressure',
        },
        {
          fr: 'Un ventre saigne malgré la compression',
          en: 'A belly that bleeds despite pressure',
        },
        { fr: 'Un bras ne saigne plus quand on appuie', en: 'An arm where pressure has worked' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Le garrot est réservé aux bras et aux jambes, quand appuyer est inefficace ou impossible. Si la compression suffit, on la maintient.',
        en: 'A tourniquet is only for an arm or leg, when pressure fails or is impossible. If pressure is working, keep it up.',
      },
    },
    {
      id: 'tourniquet-position',
      prompt: {
        fr: 'Une plaie au milieu du mollet saigne malgré la compression. Où placez-vous le garrot ?',
        en: 'A wound in the middle of the calf keeps bleeding despite pressure. Where does the tourniquet go?',
      },
      choices: [
        { fr: '5 à 7 cm en dessous de la plaie', en: '5 to 7 cm below it, towards the foot' },
        { fr: '5 à 7 cm au-dessus de la plaie', en: '5 to 7 cm above it, below the knee' },
        { fr: 'Sur l’articulation du genou', en: 'Right on top of the knee joint' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le garrot se place entre la plaie et le cœur, pour couper l’arrivée du sang. On ne le pose jamais sur une articulation.',
        en: 'A tourniquet goes between the wound and the heart, to cut off the blood on its way there. It never goes on a joint.',
      },
    },
    {
      id: 'tourniquet-material',
      prompt: {
        fr: 'Vous devez improviser un garrot. Que prenez-vous ?',
        en: 'You have to improvise a tourniquet. What do you use?',
      },
      choices: [
        {
          fr: 'Un morceau de ficelle fine et résistante',
          en: 'A length of thin but very strong string',
        },
        {
          fr: 'Un élastique prévu pour les prises de sang',
          en: 'An elastic strap made for blood tests',
        },
        { fr: 'Une longue bande de tissu solide', en: 'A long band of strong cloth' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Il faut un tissu solide, non élastique, large de 3 à 5 cm et long d’au moins 1,5 m. La ficelle est trop fine et l’élastique ne serre pas assez.',
        en: 'You need strong, non-stretch cloth, 3 to 5 cm wide and at least 1.5 m long. String is too thin, and elastic doesn’t grip tightly enough.',
      },
    },
    {
      id: 'tourniquet-tighten',
      prompt: {
        fr: 'Vous tournez le bâton du garrot. Quand arrêtez-vous ?',
        en: 'You are twisting the rod of a tourniquet. When do you stop?',
      },
      choices: [
        { fr: 'Quand la victime a mal', en: 'When it starts to hurt' },
        { fr: 'Quand le sang ne coule plus', en: 'When the bleeding has stopped' },
        { fr: 'Quand j’ai fait deux tours', en: 'When I have done two turns' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Seul l’arrêt du saignement montre que le garrot est assez serré. La douleur, même forte, ne doit pas vous arrêter.',
        en: 'The tourniquet is only tight enough once the bleeding stops. Pain, even severe pain, is no reason to hold back.',
      },
    },
    {
      id: 'tourniquet-pain',
      prompt: {
        fr: 'Le garrot est posé depuis 15 minutes. La victime a très mal et vous demande de le desserrer. Que faites-vous ?',
        en: 'The tourniquet has been on for 15 minutes. The casualty is in great pain and asks you to loosen it. What do you do?',
      },
      choices: [
        { fr: 'Je le laisse bien serré', en: 'Keep it just as tight' },
        { fr: 'Je le desserre une minute', en: 'Loosen it for a minute' },
        { fr: 'Je le remplace par un pansement', en: 'Swap it for a dressing' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Desserrer le garrot ferait reprendre l’hémorragie. Seul un médecin peut en décider.',
        en: 'Loosening it would start the bleeding again. Only a doctor can make that decision.',
      },
    },
    {
      id: 'tourniquet-still-bleeding',
      prompt: {
        fr: 'Vous regardez sous la couverture : la plaie saigne de nouveau malgré le garrot. Que faites-vous ?',
        en: 'You look under the blanket: the wound is bleeding again despite the tourniquet. What do you do?',
      },
      choices: [
        { fr: 'Je le retire pour le poser de nouveau', en: 'Take it off and start again' },
        { fr: 'J’attends qu’il agisse', en: 'Give it more time' },
        { fr: 'Je le resserre aussitôt', en: 'Tighten it further' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Si le sang coule, le garrot n’est pas assez serré. Resserrez-le puis, si cela ne suffit pas, posez-en un second plus près du tronc.',
        en: 'If blood is flowing, the tourniquet is not tight enough. Tighten it and, if that fails, add a second one nearer the trunk.',
      },
    },
  ],
};
