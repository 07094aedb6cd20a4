import type { CardStep, EmergencyCard } from './card';

const checkBreathing: CardStep = {
  picture: 'cpr-adult-breathing',
  text: {
    fr: 'Vérifiez la respiration, 10 secondes au plus.',
    en: 'Check for breathing, 10 seconds at most.',
  },
  detail: {
    fr: 'Sur le dos, tête basculée en arrière, menton levé.',
    en: 'On their back, head tilted back, chin lifted.',
  },
};

const notBreathing: CardStep = {
  picture: 'cpr-adult-compress',
  text: {
    fr: 'Aucun souffle, ou des râles : massage cardiaque.',
    en: 'No breathing, or gasps: chest compressions.',
  },
  detail: { fr: 'Commencez tout de suite.', en: 'Start at once.' },
};

const onSide: CardStep = {
  picture: 'unconscious-on-side',
  text: {
    fr: 'Respire normalement, cause connue, sans blessure : sur le côté.',
    en: 'Breathing normally, known cause, no injury: on their side.',
  },
  detail: { fr: 'Ouvrez sa bouche.', en: 'Open their mouth.' },
};

const onBack: CardStep = {
  picture: 'unconscious-on-back',
  text: {
    fr: 'Respire normalement, blessure ou cause inconnue : sur le dos.',
    en: 'Breathing normally, injury or unknown cause: on their back.',
  },
  detail: {
    fr: 'Maintenez son menton levé. Sur le côté en cas de vomissement.',
    en: 'Keep the chin lifted. Onto their side if they vomit.',
  },
};

const call: CardStep = {
  picture: 'alert-call',
  text: { fr: 'Appelez le 15, le 18 ou le 112.', en: 'Call 15, 18 or 112.' },
  detail: {
    fr: 'Surveillez sa respiration sans arrêt.',
    en: 'Watch their breathing all the time.',
  },
};

export const unconsciousAdult: EmergencyCard = {
  title: { fr: 'Inconscient', en: 'Unconscious' },
  linkedGuideId: 'unconscious',
  opensCpr: true,
  age: 'adult',
  steps: [checkBreathing, notBreathing, onSide, onBack, call],
};

export const unconsciousChild: EmergencyCard = {
  title: { fr: 'Inconscient', en: 'Unconscious' },
  linkedGuideId: 'unconscious',
  opensCpr: true,
  age: 'child',
  steps: [
    { ...checkBreathing, picture: 'cpr-child-breathing' },
    { ...notBreathing, picture: 'cpr-child-compress' },
    onSide,
    onBack,
    call,
  ],
};

export const unconsciousBaby: EmergencyCard = {
  title: { fr: 'Inconscient', en: 'Unconscious' },
  linkedGuideId: 'unconscious',
  opensCpr: true,
  age: 'baby',
  steps: [
    {
      ...checkBreathing,
      picture: 'cpr-baby-breathing',
      detail: {
        fr: 'Sur le dos, tête dans l’axe du corps, menton levé.',
        en: 'On their back, head in line with the body, chin lifted.',
      },
    },
    { ...notBreathing, picture: 'cpr-baby-compress' },
    {
      ...onSide,
      picture: 'emergency-baby-on-side',
      detail: {
        fr: 'Dans vos bras, son dos contre vous.',
        en: 'In your arms, their back against you.',
      },
    },
    { ...onBack, picture: 'emergency-baby-on-back' },
    call,
  ],
};
