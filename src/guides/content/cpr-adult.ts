import type { Guide } from '@/src/guides/guide';

export const cprAdult: Guide = {
  id: 'cpr-adult',
  category: 'cardiac',
  title: { fr: 'Arrêt cardiaque : adulte', en: 'Cardiac arrest: adult' },
  summary: { fr: 'Alerter, masser, défibriller', en: 'Call, push on the chest, defibrillate' },
  keywords: {
    fr: [
      'massage cardiaque',
      'ne respire plus',
      'cœur arrêté',
      'coeur',
      'réanimation',
      'RCP',
      'bouche-à-bouche',
      'compressions',
      'effondré',
      'mort subite',
    ],
    en: [
      'CPR',
      'not breathing',
      'heart stopped',
      'resuscitation',
      'chest compressions',
      'mouth-to-mouth',
      'kiss of life',
      'collapsed',
      'gasping',
      'no pulse',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR03 et 02FT06 à 02FT08 ; Premiers Secours en Équipe, juillet 2026, fiches 05PR04 et 05FT10',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR03 and 02FT06 to 02FT08; reference for teams (Premiers Secours en Équipe), July 2026, sheets 05PR04 and 05FT10',
  },
  badge: { fr: 'Cœur vaillant', en: 'Brave Heart' },
  steps: [
    {
      text: {
        fr: 'Vérifiez si la personne réagit : parlez-lui, secouez doucement ses épaules.',
        en: 'Check for a response: speak to them and gently shake their shoulders.',
      },
      detail: {
        fr: 'Demandez-lui de vous serrer la main ; sans réaction, criez à l’aide. Un arrêt cardiaque peut débuter par de brèves convulsions : vérifiez dès leur fin.',
        en: 'Ask them to squeeze your hand; if nothing happens, shout for help. Cardiac arrest can begin with brief jerks: check as soon as they end.',
      },
      imageAsset: 'cpr-adult-response',
      imageDescription: {
        fr: 'Le sauveteur, à genoux, parle à une personne étendue au sol, les yeux fermés, en lui secouant doucement les épaules.',
        en: 'The kneeling rescuer speaks to a person lying on the ground with closed eyes and gently shakes their shoulders.',
      },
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
      imageAsset: 'cpr-adult-breathing',
      imageDescription: {
        fr: 'Une main sur le front et deux doigts sous le menton, le sauveteur bascule la tête en arrière, approche l’oreille de la bouche et regarde la poitrine.',
        en: 'With one hand on the forehead and two fingers under the chin, the rescuer tilts the head back, brings an ear to the mouth and watches the chest.',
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
      imageAsset: 'cpr-adult-call',
      links: [{ to: 'cpr', age: 'adult' }],
      imageDescription: {
        fr: 'À genoux près de la victime, le sauveteur montre un défibrillateur mural à un témoin qui y court, téléphone à l’oreille.',
        en: 'Kneeling by the casualty, the rescuer points to a wall-mounted defibrillator as a bystander runs towards it, phone to their ear.',
      },
    },
    {
      text: {
        fr: 'Placez le talon d’une main au centre de la poitrine, l’autre main dessus.',
        en: 'Put the heel of one hand mid-chest, with your other hand on top.',
      },
      detail: {
        fr: 'Visez la moitié basse du sternum, doigts entrecroisés et décollés des côtes. Surface dure et poitrine nue, si cela ne vous retarde pas.',
        en: 'Aim for the lower half of the breastbone, fingers laced and off the ribs. Use a firm surface and bare the chest if that costs no time.',
      },
      imageAsset: 'cpr-adult-hands',
      imageDescription: {
        fr: 'Une cible marque la moitié basse du sternum. En gros plan, le talon d’une main y est posé, l’autre main dessus, doigts entrecroisés et relevés.',
        en: 'A target marks the lower half of the breastbone. In close-up, the heel of one hand rests on it, the other hand on top, fingers laced and lifted.',
      },
    },
    {
      text: {
        fr: 'Faites 30 compressions, au rythme de 100 à 120 par minute.',
        en: 'Give 30 compressions, at a rate of 100 to 120 a minute.',
      },
      detail: {
        fr: 'Bras tendus, enfoncez la poitrine d’environ 5 cm, sans dépasser 6 cm. Laissez-la remonter complètement, sans décoller les mains.',
        en: 'With straight arms, push down about 5 cm, never more than 6 cm. Let the chest come fully back up without lifting your hands off.',
      },
      imageAsset: 'cpr-adult-compress',
      imageDescription: {
        fr: 'À genoux contre une femme allongée sur le dos, bras tendus à la verticale, le sauveteur enfonce le centre de sa poitrine d’environ 5 cm.',
        en: 'Kneeling close to a woman lying on her back, arms straight and vertical, the rescuer pushes the centre of her chest down about 5 cm.',
      },
      links: [{ to: 'cpr', age: 'adult' }],
    },
    {
      text: {
        fr: 'Donnez 2 insufflations par bouche-à-bouche : tête basculée, menton levé, nez pincé.',
        en: 'Give 2 breaths, mouth to mouth: head tilted, chin lifted, nose pinched.',
      },
      detail: {
        fr: 'Soufflez environ 1 seconde, juste assez pour soulever la poitrine : 5 secondes au plus pour les deux. Si elle ne monte pas, replacez la tête et ôtez tout objet visible dans la bouche ; si vous ne pouvez pas souffler, massez sans arrêt.',
        en: 'Blow for about 1 second, just until the chest starts to rise: 5 seconds at most for both. If it doesn’t rise, reposition the head and remove any object you see in the mouth; if you can’t give breaths, push without stopping.',
      },
      imageAsset: 'cpr-adult-breaths',
      imageDescription: {
        fr: 'Le sauveteur pince le nez de la victime, lui soulève le menton et souffle dans sa bouche, tandis qu’une flèche montre la poitrine qui monte.',
        en: 'The rescuer pinches the casualty’s nose, lifts the chin and blows into the mouth, while an arrow shows the chest rising.',
      },
      productIds: ['face-shield'],
    },
    {
      text: {
        fr: 'Alternez 30 compressions et 2 insufflations jusqu’au relais des secours.',
        en: 'Keep giving 30 compressions and 2 breaths until the emergency crew takes over.',
      },
      detail: {
        fr: 'Dès que le défibrillateur arrive, allumez-le et suivez sa voix. À deux, relayez-vous environ toutes les 2 minutes.',
        en: 'As soon as the defibrillator arrives, switch it on and follow its voice. With a helper, swap about every 2 minutes.',
      },
      imageAsset: 'cpr-adult-continue',
      imageDescription: {
        fr: 'Le sauveteur masse la victime sous les chiffres 30 et 2, pendant qu’un témoin à genoux allume un défibrillateur.',
        en: 'The rescuer gives compressions under the figures 30 and 2, while a kneeling bystander switches a defibrillator on.',
      },
      productIds: ['aed'],
      links: [{ to: 'guide', guideId: 'defibrillator' }],
    },
    {
      text: {
        fr: 'N’arrêtez pas pour des râles, ni par peur de casser une côte.',
        en: 'Do not stop for gasps, or for fear of breaking a rib.',
      },
      detail: {
        fr: 'Ne mettez pas sur le côté une personne qui n’a que des râles. Si elle respire normalement, bouge ou ouvre les yeux, arrêtez, surveillez et reprenez au besoin.',
        en: 'Never roll someone who is only gasping onto their side. If they breathe normally, move or open their eyes, stop, watch and be ready to restart.',
      },
      imageAsset: 'cpr-adult-avoid',
      imageDescription: {
        fr: 'Le sauveteur poursuit les compressions sur une victime qui râle, bouche ouverte. Geste barré : la tourner sur le côté.',
        en: 'The rescuer keeps giving compressions to a gasping, open-mouthed casualty. Struck through: rolling them onto their side.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'cpr-adult-response',
      caption: { fr: 'Chercher une réaction', en: 'Check for a response' },
    },
    {
      imageAsset: 'cpr-adult-breathing',
      caption: { fr: 'Vérifier la respiration', en: 'Check the breathing' },
    },
    {
      imageAsset: 'cpr-adult-compress',
      caption: { fr: 'Comprimer la poitrine', en: 'Push on the chest' },
    },
    {
      imageAsset: 'cpr-adult-breaths',
      caption: { fr: 'Donner les insufflations', en: 'Give the breaths' },
    },
  ],
  quiz: [
    {
      id: 'cpr-adult-gasps',
      prompt: {
        fr: 'Un homme s’effondre. Il ne réagit pas et émet des râles lents et bruyants. Que faites-vous ?',
        en: 'A man collapses. He doesn’t respond and is taking slow, noisy gasps. What do you do?',
      },
      choices: [
        { fr: 'J’alerte et je le tourne sur le côté', en: 'Call and roll him onto his side' },
        { fr: 'J’alerte et je commence à masser', en: 'Call and start compressions' },
        { fr: 'J’alerte et je cherche d’abord son pouls', en: 'Call and feel for a pulse first' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Ces râles ne sont pas une respiration normale : c’est un arrêt cardiaque. Chercher le pouls ou le tourner ne ferait que retarder le massage.',
        en: 'Gasping is not normal breathing: this is cardiac arrest. Feeling for a pulse or rolling him over would only delay compressions.',
      },
    },
    {
      id: 'cpr-adult-hand-position',
      prompt: {
        fr: 'Votre voisine est en arrêt cardiaque. Où posez-vous le talon de la main ?',
        en: 'Your neighbour is in cardiac arrest. Where do you put the heel of your hand?',
      },
      choices: [
        { fr: 'Sur la moitié basse du sternum', en: 'On the lower half of the breastbone' },
        { fr: 'Sur le côté gauche du thorax', en: 'On the left-hand side of the chest' },
        { fr: 'Dans le creux de l’estomac', en: 'In the pit of the stomach' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'On appuie au centre de la poitrine, sur la moitié basse du sternum. À gauche ou plus bas, vous appuieriez sur les côtes ou le ventre.',
        en: 'Push in the centre of the chest, on the lower half of the breastbone. Further left or lower down, you would be pressing on the ribs or belly.',
      },
    },
    {
      id: 'cpr-adult-rate',
      prompt: {
        fr: 'Vous commencez à masser un adulte. Quel rythme tenez-vous ?',
        en: 'You start compressions on an adult. What rate do you keep?',
      },
      choices: [
        { fr: 'De 60 à 80 par minute', en: '60 to 80 a minute' },
        { fr: 'De 100 à 120 par minute', en: '100 to 120 a minute' },
        { fr: 'Le plus rapide possible pour moi', en: 'As fast as I can manage' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le bon rythme est de 100 à 120 par minute : assez vite pour faire circuler le sang, tout en laissant la poitrine remonter complètement.',
        en: 'The right rate is 100 to 120 a minute: fast enough to keep blood moving, while letting the chest come fully back up.',
      },
    },
    {
      id: 'cpr-adult-depth',
      prompt: {
        fr: 'Vous massez un adulte et craignez de lui casser une côte. Comment appuyez-vous ?',
        en: 'You are giving an adult compressions and fear breaking a rib. How deep do you push?',
      },
      choices: [
        { fr: 'D’environ 2 cm, par précaution', en: 'About 2 cm, to be on the safe side' },
        { fr: 'D’au moins 8 cm, avec force', en: 'At least 8 cm, with all my weight' },
        { fr: 'D’environ 5 cm, malgré ce risque', en: 'About 5 cm, even if a rib might break' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Un massage trop léger ne fait pas circuler le sang. Enfoncez la poitrine d’environ 5 cm, sans dépasser 6 cm, même si vous craignez pour ses côtes.',
        en: 'Shallow compressions don’t move the blood. Push down about 5 cm, never more than 6 cm, even if you are worried about the ribs.',
      },
    },
    {
      id: 'cpr-adult-no-breaths',
      prompt: {
        fr: 'La victime a vomi et vous ne pouvez pas faire le bouche-à-bouche. Que faites-vous ?',
        en: 'The casualty has vomited and you can’t give mouth-to-mouth. What do you do?',
      },
      choices: [
        { fr: 'J’arrête, car masser ne suffit pas', en: 'Stop, as compressions alone are useless' },
        {
          fr: 'Je fais une pause toutes les 30 compressions',
          en: 'Take a rest after every 30 compressions',
        },
        { fr: 'Je masse sans m’interrompre', en: 'Give compressions without a break' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Même sans insufflations, le massage reste utile. Comprimez sans arrêt, de 100 à 120 fois par minute.',
        en: 'Compressions still help without breaths. Push without stopping, 100 to 120 times a minute.',
      },
    },
    {
      id: 'cpr-adult-alone',
      prompt: {
        fr: 'Vous êtes sans témoin, avec votre téléphone, face à un arrêt cardiaque. Le défibrillateur est à 3 minutes. Que faites-vous ?',
        en: 'You are alone with someone in cardiac arrest and have your phone. The defibrillator is 3 minutes away. What do you do?',
      },
      choices: [
        { fr: 'Je cours chercher le défibrillateur', en: 'Run to fetch the defibrillator' },
        {
          fr: 'J’appelle sur haut-parleur en massant',
          en: 'Call on speaker while I start pushing',
        },
        {
          fr: 'Je masse 5 minutes avant de téléphoner',
          en: 'Give 5 minutes of compressions, then call',
        },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le haut-parleur permet d’alerter sans retarder le massage. Sans témoin, on ne va chercher un défibrillateur que si cela prend 10 secondes au plus.',
        en: 'Using the speaker gets help coming without delaying compressions. On your own, only fetch a defibrillator if it takes 10 seconds at most.',
      },
    },
  ],
};
