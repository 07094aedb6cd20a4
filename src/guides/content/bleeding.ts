import type { Guide } from '@/src/guides/guide';

export const bleeding: Guide = {
  id: 'bleeding',
  category: 'bleeding',
  title: { fr: 'Saignement abondant', en: 'Severe bleeding' },
  summary: { fr: 'Appuyer fort, allonger, alerter', en: 'Press hard, lay them down, call' },
  keywords: {
    fr: [
      'hémorragie',
      'sang',
      'saigne beaucoup',
      'coupure profonde',
      'artère',
      'couteau',
      'pansement compressif',
      'compression',
      'saigne du nez',
      'saignement de nez',
    ],
    en: [
      'haemorrhage',
      'blood',
      'bleeding heavily',
      'deep cut',
      'artery',
      'knife',
      'pressure dressing',
      'blood loss',
      'nosebleed',
      'spurting',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR01 et 02FT01',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR01 and 02FT01',
  },
  badge: { fr: 'Main ferme', en: 'Steady Hand' },
  steps: [
    {
      text: {
        fr: 'Découvrez l’endroit qui saigne et appuyez fort dessus, sans relâcher.',
        en: 'Expose the spot that is bleeding and press hard, without letting go.',
      },
      detail: {
        fr: 'Faites appuyer la victime si elle le peut, sinon appuyez vous-même, avec un linge et un gant ou un sac plastique s’ils sont à portée. N’appuyez pas sur un objet planté.',
        en: 'Have the casualty press if they can; if not, do it yourself, with a cloth and a glove or plastic bag if they are to hand. Do not press on an embedded object.',
      },
      imageAsset: 'bleeding-press',
      imageDescription: {
        fr: 'La main gantée du sauveteur appuie fort avec un linge sur un avant-bras qui saigne, son autre main le soutenant.',
        en: 'The rescuer’s gloved hand presses a cloth hard onto a bleeding forearm, while the other hand supports it.',
      },
      productIds: ['gloves'],
    },
    {
      text: {
        fr: 'Allongez la victime en continuant d’appuyer.',
        en: 'Lay the casualty down while you keep pressing.',
      },
      detail: {
        fr: 'Un saignement qui imbibe un mouchoir en quelques secondes ne s’arrêtera pas seul. Un manteau ou la position du corps peut en cacher un autre.',
        en: 'Bleeding that soaks a handkerchief in seconds won’t stop by itself. A coat or the way they are lying can hide more of it.',
      },
      imageAsset: 'bleeding-lay-down',
      imageDescription: {
        fr: 'Le sauveteur aide une victime à s’allonger, une main dans son dos, l’autre toujours appuyée sur son avant-bras blessé.',
        en: 'The rescuer helps a casualty to lie back, one hand behind them and the other still pressing on their injured forearm.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15, le 18 ou le 112 sans cesser d’appuyer.',
        en: 'Call 15, 18 or 112 without releasing the pressure.',
      },
      detail: {
        fr: 'Mettez le haut-parleur ou demandez à un témoin d’appeler. Si une personne vomit ou crache du sang, appelez aussi et laissez-la choisir sa position.',
        en: 'Put your phone on speaker or have a bystander call. If someone vomits or coughs up blood, call too and let them choose their position.',
      },
      imageAsset: 'bleeding-call',
      imageDescription: {
        fr: 'Le sauveteur appuie d’une main sur l’avant-bras d’une victime allongée et tient de l’autre un téléphone en haut-parleur.',
        en: 'The rescuer presses one hand on the forearm of a casualty lying down and holds a phone on speaker in the other.',
      },
    },
    {
      text: {
        fr: 'Bras ou jambe : posez un garrot si appuyer est inefficace ou impossible.',
        en: 'On an arm or leg, use a tourniquet if pressure fails or is impossible.',
      },
      detail: {
        fr: 'Placez-le 5 à 7 cm au-dessus de la plaie, côté cœur, jamais sur une articulation, et serrez jusqu’à l’arrêt du saignement. Notez l’heure et ne le desserrez pas.',
        en: 'Put it 5 to 7 cm above the wound, on the heart side, never on a joint, and tighten until the bleeding stops. Note the time and do not loosen it.',
      },
      imageAsset: 'bleeding-tourniquet',
      imageDescription: {
        fr: 'Gros plan sur un garrot serré autour d’un avant-bras, 5 à 7 cm au-dessus de la plaie, sous le coude.',
        en: 'Close-up of a tourniquet tightened round a forearm, between the elbow and the wound, 5 to 7 cm from the wound.',
      },
      productIds: ['tourniquet'],
      links: [{ to: 'guide', guideId: 'tourniquet' }],
    },
    {
      text: {
        fr: 'Si appuyer suffit mais qu’il faut libérer vos mains, posez un pansement compressif.',
        en: 'If pressure has worked and you need your hands, apply a pressure dressing.',
      },
      detail: {
        fr: 'Seulement si la victime ne peut pas appuyer ; jamais sur le cou, la tête, le thorax ou le ventre. Serrez un linge sur toute la plaie avec une bande large ; si le sang traverse, appuyez dessus.',
        en: 'Only if the casualty can’t press, and never on the neck, head, chest or belly. Tie a pad firmly over the whole wound with a wide band; if blood comes through, press on top.',
      },
      imageAsset: 'bleeding-dressing',
      imageDescription: {
        fr: 'Le sauveteur serre une bande large autour d’un avant-bras, par-dessus un linge plié qui couvre toute la plaie.',
        en: 'The rescuer winds a wide band firmly round a forearm, over a folded pad that covers the whole wound.',
      },
      productIds: ['pressure-dressing'],
    },
    {
      text: {
        fr: 'Réchauffez la victime et surveillez-la : le froid aggrave le saignement.',
        en: 'Keep the casualty warm and watch them: cold makes bleeding worse.',
      },
      detail: {
        fr: 'Rappelez les secours si elle transpire beaucoup, a froid, pâlit ou perd connaissance. Si elle ne réagit plus et ne respire pas normalement, commencez le massage cardiaque.',
        en: 'Call back if they sweat heavily, feel cold, turn very pale or pass out. If they are unresponsive and not breathing normally, start chest compressions.',
      },
      imageAsset: 'bleeding-warm',
      imageDescription: {
        fr: 'D’une main, le sauveteur étend une couverture sur une victime allongée, l’autre main restant appuyée sur l’avant-bras blessé.',
        en: 'With one hand the rescuer draws a blanket over a casualty lying down, while the other keeps pressing on the injured forearm.',
      },
      productIds: ['foil-blanket'],
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Saignement de nez : faites asseoir la personne, tête penchée en avant.',
        en: 'For a nosebleed, sit the person down with their head forward.',
      },
      detail: {
        fr: 'Elle se mouche fort, puis pince ses deux narines 10 minutes sans relâcher. Demandez un avis médical si cela persiste, reprend, suit un choc ou si elle prend des médicaments.',
        en: 'Have them blow their nose hard, then pinch both nostrils for a full 10 minutes. Get medical advice if it goes on, comes back or follows a knock, or if they take medicines.',
      },
      imageAsset: 'bleeding-nosebleed',
      imageDescription: {
        fr: 'Une personne assise, tête penchée en avant, se pince les deux narines à côté d’un minuteur qui indique 10 min.',
        en: 'A seated person leans their head forward and pinches both nostrils, next to a timer showing 10 min.',
      },
    },
    {
      text: {
        fr: 'Ne retirez pas un objet planté dans la plaie et n’appuyez pas dessus.',
        en: 'Do not pull out or press on an object stuck in the wound.',
      },
      detail: {
        fr: 'Ne soulevez pas le linge pour regarder et ne perdez pas de temps à désinfecter. Lavez-vous ensuite, et consultez vite si du sang a touché votre visage ou une coupure.',
        en: 'Do not lift the pad to look, or lose time disinfecting. Wash afterwards, and get prompt medical advice if blood reached your face or a cut.',
      },
      imageAsset: 'bleeding-avoid',
      imageDescription: {
        fr: 'Geste barré : une main retire un éclat de verre planté dans un avant-bras.',
        en: 'Struck through: a hand pulls a shard of glass out of a forearm.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'bleeding-press',
      caption: { fr: 'Appuyer sur la plaie', en: 'Press on the wound' },
    },
    {
      imageAsset: 'bleeding-lay-down',
      caption: { fr: 'Allonger la victime', en: 'Lay the casualty down' },
    },
    {
      imageAsset: 'bleeding-warm',
      caption: { fr: 'Couvrir et surveiller', en: 'Cover and keep watch' },
    },
  ],
  quiz: [
    {
      id: 'bleeding-first-action',
      prompt: {
        fr: 'Un collègue s’entaille l’avant-bras. Le sang imbibe un mouchoir en quelques secondes. Que faites-vous d’abord ?',
        en: 'A colleague gashes his forearm. Blood soaks a handkerchief in seconds. What do you do first?',
      },
      choices: [
        { fr: 'Je désinfecte la plaie', en: 'Disinfect the wound' },
        { fr: 'J’appuie fort sur la plaie', en: 'Press hard on the wound' },
        { fr: 'Je pose tout de suite un garrot', en: 'Put a tourniquet on at once' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Appuyer fort et tout de suite est le premier geste. Le garrot ne sert que si la compression échoue ou est impossible.',
        en: 'Hard, immediate pressure comes first. A tourniquet is only for when pressure fails or is impossible.',
      },
    },
    {
      id: 'bleeding-hold',
      prompt: {
        fr: 'Vous appuyez sur une plaie avec un linge et le sang semble ne plus couler. Les secours sont en route. Que faites-vous ?',
        en: 'You are pressing a cloth on a wound and the bleeding seems to have stopped. Help is on its way. What do you do?',
      },
      choices: [
        { fr: 'Je continue d’appuyer', en: 'Keep pressing firmly' },
        { fr: 'Je soulève le linge pour voir', en: 'Lift the cloth to check' },
        { fr: 'Je lâche et je lève le membre', en: 'Let go and raise the limb' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'C’est votre pression qui retient le sang. Si vous relâchez ou soulevez le linge, le saignement peut reprendre.',
        en: 'Your pressure is what holds the blood back. If you let go or lift the cloth, the bleeding can start again.',
      },
    },
    {
      id: 'bleeding-object',
      prompt: {
        fr: 'Un éclat de verre est planté dans un mollet qui saigne abondamment. Que faites-vous de cet éclat ?',
        en: 'A shard of glass is stuck in someone’s calf, which is bleeding heavily. What do you do about the shard?',
      },
      choices: [
        { fr: 'Je le retire, puis j’appuie', en: 'Pull it out so that I can press' },
        { fr: 'Je le couvre et j’appuie dessus', en: 'Cover it and press down on it' },
        { fr: 'Je le laisse et je pose un garrot', en: 'Leave it in and use a tourniquet' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'On ne retire pas un objet planté et on n’appuie pas dessus. Sur un membre, quand la compression est impossible, on pose un garrot.',
        en: 'Never pull out an embedded object or press on it. When pressure is impossible on a limb, use a tourniquet.',
      },
    },
    {
      id: 'bleeding-soaked',
      prompt: {
        fr: 'Du sang traverse le pansement compressif que vous venez de poser. Que faites-vous ?',
        en: 'Blood is coming through the pressure dressing that you have just put on. What do you do?',
      },
      choices: [
        { fr: 'Je l’enlève pour en poser un propre', en: 'Take it off and put on a clean one' },
        { fr: 'J’appuie à la main par-dessus', en: 'Press on top of it by hand' },
        { fr: 'Je me contente de lever le membre', en: 'Simply raise the injured limb' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le pansement ne suffit plus : appuyez par-dessus. L’enlever relâcherait la pression, et lever le membre ne suffit pas.',
        en: 'The dressing is no longer enough, so press on top of it. Taking it off would release the pressure, and raising the limb is not enough.',
      },
    },
    {
      id: 'bleeding-waiting',
      prompt: {
        fr: 'Le saignement est maîtrisé et les secours sont en route. Comment installez-vous la victime ?',
        en: 'The bleeding is under control and help is on its way. How should the casualty wait?',
      },
      choices: [
        { fr: 'Allongée et bien couverte', en: 'Lying down and kept warm' },
        { fr: 'Allongée et gardée au frais', en: 'Lying down and kept quite cool' },
        { fr: 'Debout, en marchant', en: 'Up and walking about' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Une personne qui a beaucoup saigné reste allongée et au chaud. Le froid aggrave le saignement.',
        en: 'Someone who has bled heavily should stay lying down and warm. Cold makes bleeding worse.',
      },
    },
    {
      id: 'bleeding-nosebleed',
      prompt: {
        fr: 'Un enfant saigne du nez, sans avoir reçu de coup. Il s’est mouché. Comment l’installez-vous ?',
        en: 'A child has a nosebleed, with no knock or fall, and has blown their nose. How do you position them?',
      },
      choices: [
        {
          fr: 'Assis, tête en arrière, deux narines pincées',
          en: 'Sitting, head back, nostrils pinched',
        },
        { fr: 'Allongé, du coton dans les narines', en: 'Lying down, cotton wool in the nose' },
        {
          fr: 'Assis, tête en avant, deux narines pincées',
          en: 'Sitting, head forward, nostrils pinched',
        },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Tête en avant, le sang ne coule pas dans la gorge. Pincer les deux narines 10 minutes sans relâcher comprime l’endroit qui saigne.',
        en: 'With the head forward, blood doesn’t run down the throat. Pinching both nostrils for a full 10 minutes puts pressure on the bleeding spot.',
      },
    },
  ],
};
