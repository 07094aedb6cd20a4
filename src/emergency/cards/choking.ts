import type { CardStep, EmergencyCard } from './card';

const encourageCoughing: CardStep = {
  picture: 'emergency-cough-adult',
  text: {
    fr: 'La victime tousse ou parle : faites-la tousser.',
    en: 'Coughing or speaking: tell them to keep coughing.',
  },
  detail: {
    fr: 'Pas de claques, sauf si la toux devient inefficace. Appelez et surveillez.',
    en: 'No blows, unless the cough stops working. Call and keep watch.',
  },
};

const alternate: CardStep = {
  picture: 'choking-alternate',
  text: { fr: 'Alternez tant que l’air ne passe pas.', en: 'Alternate until air gets through.' },
  detail: {
    fr: 'Appelez le 15, même si l’objet est sorti.',
    en: 'Call 15, even if the object comes out.',
  },
};

const collapse: CardStep = {
  picture: 'choking-collapse',
  text: {
    fr: 'Plus de réaction : appelez et commencez le massage cardiaque.',
    en: 'No longer responding: call and start chest compressions.',
  },
  detail: { fr: 'Accompagnez la victime au sol.', en: 'Ease them down to the floor.' },
};

export const chokingAdult: EmergencyCard = {
  title: { fr: 'Étouffement : adulte', en: 'Choking: adult' },
  linkedGuideId: 'choking',
  opensCpr: true,
  age: 'adult',
  steps: [
    encourageCoughing,
    {
      picture: 'choking-back-blows',
      text: {
        fr: 'Aucun son : donnez 1 à 5 claques dans le dos.',
        en: 'No sound: give 1 to 5 back blows.',
      },
      detail: {
        fr: 'Penchez-la en avant. Frappez entre les omoplates, du talon de la main.',
        en: 'Lean them forward. Strike between the shoulder blades with the heel of your hand.',
      },
    },
    {
      picture: 'choking-abdominal-thrusts',
      text: {
        fr: 'Sans effet : faites 1 à 5 compressions abdominales.',
        en: 'Still blocked: give 1 to 5 abdominal thrusts.',
      },
      detail: {
        fr: 'Par-derrière, poing juste au-dessus du nombril, tirez d’un coup sec vers vous et vers le haut. Ventre impossible à entourer (grossesse, obésité) : poing sur la moitié basse du sternum, tirez droit vers vous.',
        en: 'From behind, fist just above the navel, pull sharply in and up. If your arms cannot go round (pregnancy, obesity): fist on the lower half of the breastbone, pull straight back.',
      },
    },
    alternate,
    collapse,
  ],
};

export const chokingChild: EmergencyCard = {
  title: { fr: 'Étouffement : enfant', en: 'Choking: child' },
  linkedGuideId: 'choking',
  opensCpr: true,
  age: 'child',
  steps: [
    { ...encourageCoughing, picture: 'emergency-cough-child' },
    {
      picture: 'emergency-child-back-blows',
      text: {
        fr: 'Aucun son : donnez 1 à 5 claques dans le dos.',
        en: 'No sound: give 1 to 5 back blows.',
      },
      detail: {
        fr: 'Entre les omoplates, du talon de la main. Penchez l’enfant en avant ou, s’il est petit, sur votre cuisse.',
        en: 'Between the shoulder blades, with the heel of your hand. Lean the child forward or, if small, across your thigh.',
      },
    },
    {
      picture: 'emergency-child-thrusts',
      text: {
        fr: 'Sans effet : faites 1 à 5 compressions abdominales.',
        en: 'Still blocked: give 1 to 5 abdominal thrusts.',
      },
      detail: {
        fr: 'À genoux derrière lui, poing juste au-dessus du nombril, tirez vers vous et vers le haut.',
        en: 'Kneel behind them, fist just above the navel, and pull in and up.',
      },
    },
    { ...alternate, picture: 'emergency-child-alternate' },
    { ...collapse, picture: 'cpr-child-compress' },
  ],
};

export const chokingBaby: EmergencyCard = {
  title: { fr: 'Étouffement : bébé', en: 'Choking: baby' },
  linkedGuideId: 'choking-baby',
  opensCpr: true,
  age: 'baby',
  steps: [
    {
      picture: 'emergency-cough-baby',
      text: {
        fr: 'Le bébé tousse fort : laissez-le tousser.',
        en: 'Coughing well: let the baby cough.',
      },
      detail: {
        fr: 'Pas de claques. Appelez et surveillez.',
        en: 'No blows. Call and keep watch.',
      },
    },
    {
      picture: 'choking-baby-back-blows',
      text: {
        fr: 'Ni cri ni toux : donnez 1 à 5 claques dans le dos.',
        en: 'Cannot cry or cough: give 1 to 5 back blows.',
      },
      detail: {
        fr: 'À plat ventre sur votre avant-bras, tête plus basse que la poitrine, tenue par la mâchoire. Frappez entre les omoplates, du talon de la main.',
        en: 'Face down on your forearm, head low and held by the jaw. Strike between the shoulder blades with the heel of your hand.',
      },
    },
    {
      picture: 'choking-baby-chest-thrusts',
      text: {
        fr: 'Sans effet : faites 1 à 5 compressions de la poitrine.',
        en: 'Still blocked: give 1 to 5 chest thrusts.',
      },
      detail: {
        fr: 'Sur le dos, sur vos cuisses, tête plus basse que le corps. Enfoncez profondément la moitié basse du sternum, deux pouces superposés.',
        en: 'Face up on your thighs, head low. Push deep on the lower half of the breastbone with two stacked thumbs.',
      },
    },
    { ...alternate, picture: 'choking-baby-alternate' },
    {
      ...collapse,
      picture: 'cpr-baby-compress',
      detail: { fr: 'Posez le bébé sur une surface dure.', en: 'Lay the baby on a firm surface.' },
    },
  ],
};
