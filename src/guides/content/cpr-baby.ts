import type { Guide } from '@/src/guides/guide';

export const cprBaby: Guide = {
  id: 'cpr-baby',
  category: 'cardiac',
  title: { fr: 'Arrêt cardiaque : bébé', en: 'Cardiac arrest: baby' },
  summary: {
    fr: 'Deux pouces, 15 compressions, 2 insufflations',
    en: 'Two thumbs, 15 compressions, 2 breaths',
  },
  keywords: {
    fr: [
      'bébé',
      'nourrisson',
      'massage cardiaque',
      'ne respire plus',
      'cœur arrêté',
      'coeur',
      'réanimation',
      'RCP',
      'bouche-à-bouche',
      'bébé tout mou',
      'mort subite',
    ],
    en: [
      'baby',
      'infant',
      'CPR',
      'not breathing',
      'heart stopped',
      'resuscitation',
      'chest compressions',
      'mouth-to-mouth',
      'floppy baby',
      'cot death',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR03 et 02FT06 à 02FT08 ; Premiers Secours en Équipe, juillet 2026, fiche 05PR04',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR03 and 02FT06 to 02FT08; reference for teams (Premiers Secours en Équipe), July 2026, sheet 05PR04',
  },
  badge: { fr: 'Pouces d’or', en: 'Golden Thumbs' },
  steps: [
    {
      text: {
        fr: 'Vérifiez si le bébé réagit : parlez-lui, touchez-le doucement.',
        en: 'Check for a response: speak to the baby and touch them gently.',
      },
      detail: {
        fr: 'Sans réaction, criez à l’aide. S’il est trop grand pour tenir sur votre avant-bras, suivez le guide de l’enfant.',
        en: 'If nothing happens, shout for help. Use the child guide if they are too big to fit on your forearm.',
      },
      imageAsset: 'cpr-baby-response',
      imageDescription: {
        fr: 'Le sauveteur parle à un bébé allongé sur une table, les yeux fermés, et pose doucement la main sur lui.',
        en: 'The rescuer speaks to a baby lying on a table with closed eyes and gently lays a hand on them.',
      },
      links: [{ to: 'guide', guideId: 'cpr-child' }],
    },
    {
      text: {
        fr: 'Vérifiez sa respiration, sur le dos, tête dans l’axe du corps, menton levé.',
        en: 'Check their breathing: face up, head in line with the body, chin lifted.',
      },
      detail: {
        fr: 'Regardez, écoutez, sentez, 10 secondes au plus : aucun souffle ou des râles lents et bruyants, c’est un arrêt cardiaque. Si la respiration est normale, ouvrez « Perte de connaissance ».',
        en: 'Look, listen and feel for 10 seconds at most: no breathing, or slow, noisy gasps, means cardiac arrest. If breathing is normal, see “Unconscious and breathing”.',
      },
      imageAsset: 'cpr-baby-breathing',
      imageDescription: {
        fr: 'Le sauveteur lève le menton d’un bébé dont la tête reste dans l’axe du corps et approche l’oreille de sa bouche.',
        en: 'The rescuer lifts a baby’s chin, keeping the head in line with the body, and brings an ear to the mouth.',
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
      imageAsset: 'cpr-baby-call',
      links: [{ to: 'cpr', age: 'baby' }],
      imageDescription: {
        fr: 'Le sauveteur masse un bébé allongé sur une table, à côté d’un téléphone sur haut-parleur, sous les numéros 15, 18 et 112.',
        en: 'The rescuer gives compressions to a baby on a table, next to a phone on speaker, under the numbers 15, 18 and 112.',
      },
    },
    {
      text: {
        fr: 'Faites 15 compressions avec vos deux pouces superposés, mains autour du thorax.',
        en: 'Give 15 compressions with two stacked thumbs, your hands around the chest.',
      },
      detail: {
        fr: 'Sur une table ou au sol, appuyez sur la moitié basse du sternum, 100 à 120 fois par minute. Enfoncez d’environ 4 cm (un tiers du thorax), puis laissez remonter.',
        en: 'With the baby on a table or the floor, push on the lower half of the breastbone, 100 to 120 times a minute. Go down about 4 cm (a third of the chest), then let it rise.',
      },
      imageAsset: 'cpr-baby-compress',
      imageDescription: {
        fr: 'Gros plan sur deux mains autour du thorax d’un bébé, les pouces l’un sur l’autre enfonçant la moitié basse du sternum d’environ 4 cm.',
        en: 'Close-up of two hands around a baby’s chest, one thumb on top of the other, pushing the lower half of the breastbone down about 4 cm.',
      },
      links: [{ to: 'cpr', age: 'baby' }],
    },
    {
      text: {
        fr: 'Donnez 2 insufflations, votre bouche couvrant sa bouche et son nez.',
        en: 'Give 2 breaths, with your mouth over their mouth and nose.',
      },
      detail: {
        fr: 'Soufflez environ 1 seconde, juste assez pour soulever la poitrine : 5 secondes au plus pour les deux. Si elle ne monte pas, replacez la tête et ôtez tout objet visible dans la bouche ; si vous ne pouvez pas souffler, massez sans arrêt.',
        en: 'Blow for about 1 second, just until the chest starts to rise: 5 seconds at most for both. If it doesn’t rise, reposition the head and remove any object you see in the mouth; if you can’t give breaths, push without stopping.',
      },
      imageAsset: 'cpr-baby-breaths',
      imageDescription: {
        fr: 'La bouche du sauveteur couvre la bouche et le nez d’un bébé, tête dans l’axe du corps, tandis qu’une petite flèche montre la poitrine qui monte.',
        en: 'The rescuer’s mouth covers the mouth and nose of a baby whose head is in line with the body, while a small arrow shows the chest rising.',
      },
    },
    {
      text: {
        fr: 'Alternez 15 compressions et 2 insufflations jusqu’au relais des secours.',
        en: 'Keep giving 15 compressions and 2 breaths until the emergency crew takes over.',
      },
      detail: {
        fr: 'Dès que le défibrillateur arrive, allumez-le et suivez sa voix. Si le bébé respire normalement, bouge ou ouvre les yeux, arrêtez, surveillez et reprenez au besoin.',
        en: 'As soon as the defibrillator arrives, switch it on and follow its voice. If the baby breathes normally, moves or opens their eyes, stop, watch and be ready to restart.',
      },
      imageAsset: 'cpr-baby-continue',
      imageDescription: {
        fr: 'Sous les chiffres 15 et 2, le sauveteur masse avec les pouces un bébé posé sur une table, pendant qu’un témoin apporte un défibrillateur.',
        en: 'Under the figures 15 and 2, the rescuer gives thumb compressions to a baby on a table, while a bystander brings a defibrillator.',
      },
      productIds: ['aed'],
      links: [{ to: 'guide', guideId: 'defibrillator' }],
    },
    {
      text: {
        fr: 'Ne secouez jamais un bébé et ne renversez pas sa tête en arrière.',
        en: 'Never shake a baby or tilt their head right back.',
      },
      detail: {
        fr: 'Une tête trop basculée gêne le passage de l’air. Ne soufflez pas tout l’air de vos poumons.',
        en: 'Tilting the head too far hinders the flow of air. Do not blow in a full lungful.',
      },
      imageAsset: 'cpr-baby-avoid',
      imageDescription: {
        fr: 'Geste barré : une main renverse loin en arrière la tête d’un bébé allongé sur le dos.',
        en: 'Struck through: a hand tilts the head of a baby, lying face up, right back.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'cpr-baby-response',
      caption: { fr: 'Chercher une réaction', en: 'Check for a response' },
    },
    {
      imageAsset: 'cpr-baby-breathing',
      caption: { fr: 'Vérifier la respiration', en: 'Check the breathing' },
    },
    {
      imageAsset: 'cpr-baby-compress',
      caption: { fr: 'Comprimer avec les pouces', en: 'Push with both thumbs' },
    },
  ],
  quiz: [
    {
      id: 'cpr-baby-head',
      prompt: {
        fr: 'Un bébé de 4 mois ne réagit pas. Comment placez-vous sa tête pour vérifier sa respiration ?',
        en: 'A 4-month-old baby doesn’t respond. How do you position the head to check for breathing?',
      },
      choices: [
        { fr: 'Renversée au maximum en arrière', en: 'Tilted back as far as it will go' },
        { fr: 'Dans l’axe du corps, menton levé', en: 'In line with the body, chin lifted' },
        {
          fr: 'Sur un oreiller, menton sur la poitrine',
          en: 'Up on a pillow, chin against the chest',
        },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Chez le bébé, l’air passe quand la tête reste dans l’axe du corps, menton levé. Trop la basculer gêne son passage.',
        en: 'A baby’s airway is open when the head is in line with the body and the chin is lifted. Tilting it far back hinders the flow of air.',
      },
    },
    {
      id: 'cpr-baby-thumbs',
      prompt: {
        fr: 'Un bébé est en arrêt cardiaque. Selon la référence française de 2026, avec quoi le massez-vous ?',
        en: 'A baby is in cardiac arrest. Under the 2026 French reference, what do you give compressions with?',
      },
      choices: [
        { fr: 'Deux pouces superposés', en: 'Two stacked thumbs' },
        { fr: 'Le bout de l’index et du majeur', en: 'The tips of two fingers' },
        { fr: 'Le talon d’une seule main', en: 'The heel of one hand' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'On entoure le thorax des deux mains, pouces l’un sur l’autre, sur la moitié basse du sternum. Ce geste remplace l’ancien massage à deux doigts.',
        en: 'Put both hands around the chest, one thumb on top of the other, on the lower half of the breastbone. This replaces the older two-finger method.',
      },
    },
    {
      id: 'cpr-baby-start',
      prompt: {
        fr: 'Un bébé ne réagit pas et ne respire pas ; un témoin appelle. Selon la référence française de 2026, par quoi commencez-vous ?',
        en: 'A baby is unresponsive and not breathing, and a bystander is calling. Under the 2026 French reference, how do you start?',
      },
      choices: [
        {
          fr: '5 insufflations avant de commencer à masser',
          en: '5 breaths before any compressions',
        },
        { fr: '30 compressions, comme un adulte', en: '30 compressions, like an adult' },
        { fr: '15 compressions, puis 2 insufflations', en: '15 compressions, then 2 breaths' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Depuis juillet 2026, on commence en France par 15 compressions, suivies de 2 insufflations. Si les secours vous donnent une autre consigne au téléphone, suivez-la.',
        en: 'Since July 2026, the French rule is to start with 15 compressions, followed by 2 breaths. If the dispatcher tells you otherwise, do as they say.',
      },
    },
    {
      id: 'cpr-baby-breaths',
      prompt: {
        fr: 'Vous allez donner 2 insufflations à un bébé. Où placez-vous votre bouche ?',
        en: 'You are about to give a baby 2 breaths. Where does your mouth go?',
      },
      choices: [
        { fr: 'Sur sa bouche, en lui pinçant le nez', en: 'Over the mouth, nose pinched' },
        { fr: 'Sur sa bouche et sur son nez à la fois', en: 'Over both the mouth and the nose' },
        { fr: 'Près de son visage, sans le toucher', en: 'Near the face, not touching it' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le visage d’un bébé est si petit que votre bouche couvre sa bouche et son nez. L’air entre ainsi sans fuite, sans pincer le nez.',
        en: 'A baby’s face is so small that your mouth covers both mouth and nose. That makes a seal with no need to pinch the nose.',
      },
    },
    {
      id: 'cpr-baby-air',
      prompt: {
        fr: 'Vous soufflez dans la bouche et le nez d’un bébé. Quand arrêtez-vous de souffler ?',
        en: 'You are blowing into a baby’s mouth and nose. When do you end the breath?',
      },
      choices: [
        { fr: 'Quand sa poitrine commence à monter', en: 'When the chest starts to rise' },
        { fr: 'Quand j’ai vidé mes poumons', en: 'When my lungs are empty' },
        { fr: 'Quand son ventre est bien gonflé', en: 'When the tummy swells up' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Les poumons d’un bébé sont tout petits. Soufflez environ 1 seconde et arrêtez dès que sa poitrine commence à se soulever.',
        en: 'A baby’s lungs are tiny. Blow for about 1 second and stop as soon as the chest starts to rise.',
      },
    },
    {
      id: 'cpr-baby-defibrillator',
      prompt: {
        fr: 'Vous réanimez un bébé de 8 mois. On vous tend un défibrillateur. Pouvez-vous l’utiliser ?',
        en: 'You are resuscitating an 8-month-old baby. Someone hands you a defibrillator. Can you use it?',
      },
      choices: [
        { fr: 'Non, pas avant l’âge de 1 an', en: 'No, not before the age of 1' },
        { fr: 'Oui, si un médecin est présent', en: 'Yes, if a doctor is present' },
        { fr: 'Oui, dès maintenant', en: 'Yes, straight away' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Le défibrillateur s’utilise à tout âge, même chez un bébé. Allumez-le dès qu’il arrive et suivez sa voix.',
        en: 'A defibrillator can be used at any age, even on a baby. Switch it on as soon as it arrives and follow its voice.',
      },
    },
  ],
};
