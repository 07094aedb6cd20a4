import type { EmergencyCard } from './card';

export const bleeding: EmergencyCard = {
  title: { fr: 'Saignement', en: 'Bleeding' },
  linkedGuideId: 'bleeding',
  opensCpr: false,
  steps: [
    {
      picture: 'bleeding-press',
      text: {
        fr: 'Appuyez fort sur la plaie, sans relâcher.',
        en: 'Press hard on the wound and keep pressing.',
      },
      detail: {
        fr: 'Objet planté : laissez-le en place, n’appuyez pas dessus.',
        en: 'Leave any object in place and do not press on it.',
      },
    },
    {
      picture: 'bleeding-call',
      text: {
        fr: 'Allongez la victime et appelez le 15, le 18 ou le 112.',
        en: 'Lay them down and call 15, 18 or 112.',
      },
      detail: { fr: 'Continuez d’appuyer.', en: 'Keep pressing.' },
    },
    {
      picture: 'tourniquet-place',
      text: {
        fr: 'Bras ou jambe, si appuyer est inefficace ou impossible : garrot.',
        en: 'Arm or leg, and pressure fails or is impossible: tourniquet.',
      },
      detail: {
        fr: '5 à 7 cm au-dessus de la plaie, côté cœur, jamais sur une articulation. Serrez jusqu’à l’arrêt du saignement.',
        en: '5 to 7 cm above the wound, on the heart side, never on a joint. Tighten until the bleeding stops.',
      },
      tool: 'tourniquetGuide',
    },
    {
      picture: 'tourniquet-avoid',
      text: { fr: 'Notez l’heure du garrot.', en: 'Note the time of the tourniquet.' },
      detail: { fr: 'Ne le desserrez jamais.', en: 'Never loosen it.' },
      tool: 'tourniquet',
    },
    {
      picture: 'bleeding-warm',
      text: { fr: 'Réchauffez la victime et surveillez-la.', en: 'Keep them warm and watch them.' },
      detail: {
        fr: 'Rappelez si son état s’aggrave. Ni réponse ni respiration normale : massage cardiaque.',
        en: 'Call back if they get worse. No response, no normal breathing: chest compressions.',
      },
    },
  ],
};

export const burn: EmergencyCard = {
  title: { fr: 'Brûlure', en: 'Burn' },
  linkedGuideId: 'burns',
  opensCpr: false,
  steps: [
    {
      picture: 'protect-remove-danger',
      text: { fr: 'Écartez le danger.', en: 'Make it safe.' },
      detail: {
        fr: 'Courant coupé, aucun contact avec un produit chimique.',
        en: 'Power off, no contact with chemicals.',
      },
    },
    {
      picture: 'burns-cool',
      text: {
        fr: 'Faites couler doucement de l’eau tempérée, tout de suite.',
        en: 'Cool it now under gently running water, cool to lukewarm.',
      },
      detail: {
        fr: 'Au moins 10 minutes, 20 dans l’idéal.',
        en: 'At least 10 minutes, ideally 20.',
      },
      tool: 'cooling',
    },
    {
      picture: 'burns-jewellery',
      text: {
        fr: 'Retirez bijoux et vêtements, sauf s’ils collent.',
        en: 'Take off jewellery and clothes, unless stuck.',
      },
      detail: { fr: 'Faites-le sous l’eau.', en: 'Do it while the water runs.' },
    },
    {
      picture: 'burns-call',
      text: {
        fr: 'Si c’est grave, appelez tout en refroidissant.',
        en: 'If it is serious, call while cooling.',
      },
      detail: {
        fr: 'Cloques dépassant au total la moitié de sa paume ; peau blanche ou noire ; visage, cou, main, articulation ou orifice ; tour d’un membre ; produit chimique ou électricité ; enfant ; le moindre doute.',
        en: 'Blisters totalling over half their palm; white or black skin; face, neck, hand, joint or body opening; all round a limb; chemical or electrical; a child; any doubt.',
      },
    },
    {
      picture: 'burns-avoid',
      text: { fr: 'Ni glace ni crème.', en: 'No ice, no cream.' },
      detail: { fr: 'Ne percez pas les cloques.', en: 'Leave blisters intact.' },
    },
  ],
};

export const injury: EmergencyCard = {
  title: { fr: 'Chute, choc', en: 'Injury' },
  linkedGuideId: 'fractures',
  opensCpr: false,
  steps: [
    {
      picture: 'fractures-keep-still',
      text: { fr: 'Ne déplacez pas la victime.', en: 'Do not move them.' },
      detail: {
        fr: 'Arrêtez d’abord tout saignement abondant. La partie blessée reste immobile ; mal au cou : dites-lui de ne pas bouger la tête.',
        en: 'Stop any heavy bleeding first. The injured part stays still; for neck pain, tell them not to move their head.',
      },
    },
    {
      picture: 'fractures-call',
      text: { fr: 'Appelez le 15, le 18 ou le 112.', en: 'Call 15, 18 or 112.' },
      detail: {
        fr: 'Protégez-la du froid ou de la chaleur, parlez-lui.',
        en: 'Shelter them from cold or heat, and talk to them.',
      },
    },
    {
      picture: 'fractures-airway',
      text: {
        fr: 'Ne répond pas mais respire normalement : sur le dos, menton levé.',
        en: 'Unresponsive but breathing normally: on their back, chin lifted.',
      },
      detail: {
        fr: 'Sur le côté si elle vomit, tête, cou et tronc alignés. Sans respiration normale : massage cardiaque.',
        en: 'Onto their side if they vomit, with head, neck and trunk in line. No normal breathing: chest compressions.',
      },
    },
    {
      picture: 'fractures-avoid',
      text: { fr: 'Ne redressez pas un membre déformé.', en: 'Do not straighten a deformed limb.' },
      detail: { fr: 'Ne remettez pas une articulation en place.', en: 'Do not push a joint back.' },
    },
  ],
};

export const drowning: EmergencyCard = {
  title: { fr: 'Noyade', en: 'Drowning' },
  linkedGuideId: 'drowning',
  opensCpr: true,
  steps: [
    {
      picture: 'drowning-call',
      text: {
        fr: 'Alertez les maîtres-nageurs, le 18 ou le 112.',
        en: 'Alert the lifeguards, 18 or 112.',
      },
      detail: { fr: 'En mer : le 196.', en: 'At sea: 196.' },
    },
    {
      picture: 'drowning-reach',
      text: { fr: 'Restez hors de l’eau si possible.', en: 'Stay out of the water if you can.' },
      detail: {
        fr: 'Sortez vite la victime avec une perche, une bouée ou une corde. S’il faut entrer dans l’eau : avec un objet flottant, jamais seul, jamais tête la première.',
        en: 'Get them out fast with a pole, a buoy or a rope. If you must go in: take a float, never alone, never head first.',
      },
    },
    {
      picture: 'drowning-compress',
      text: {
        fr: 'Ni réponse ni respiration normale : massage cardiaque.',
        en: 'No response, no normal breathing: chest compressions.',
      },
      detail: {
        fr: 'Donnez aussi les insufflations. N’essayez pas de vider l’eau.',
        en: 'Give the breaths too. Do not try to drain the water.',
      },
    },
    {
      picture: 'drowning-side',
      text: {
        fr: 'Ne répond pas mais respire normalement : sur le côté.',
        en: 'Unresponsive but breathing normally: on their side.',
      },
      detail: {
        fr: 'Blessure, comme après un plongeon : sur le dos, menton levé. Sur le côté si elle vomit.',
        en: 'If injured, as after a dive: on their back, chin lifted. Onto their side if they vomit.',
      },
    },
    {
      picture: 'drowning-warm',
      text: {
        fr: 'Elle répond : ôtez ses vêtements mouillés, séchez-la sans frotter, couvrez-la.',
        en: 'Responding: take off wet clothes, pat them dry and cover them.',
      },
      detail: {
        fr: 'Demandez un avis médical, même si tout semble aller bien.',
        en: 'Get medical advice even if they seem fine.',
      },
    },
  ],
};

export const poisoning: EmergencyCard = {
  title: { fr: 'Intoxication', en: 'Poisoning' },
  linkedGuideId: 'alert',
  opensCpr: false,
  steps: [
    {
      picture: 'alert-poison',
      text: {
        fr: 'Produit avalé : appelez le centre antipoison sans attendre.',
        en: 'Poison swallowed: call the poison centre at once.',
      },
      detail: {
        fr: 'Même sans symptôme. Ne répond pas ou ne respire pas : le 15.',
        en: 'Even with no symptoms. Unresponsive or not breathing: call 15.',
      },
      tool: 'poisonCentre',
    },
    {
      picture: 'emergency-poison-avoid',
      text: {
        fr: 'Ne faites ni vomir ni boire.',
        en: 'Do not make them vomit, and give no drink.',
      },
      detail: { fr: 'Pas de lait non plus.', en: 'No milk either.' },
    },
    {
      picture: 'emergency-poison-packaging',
      text: { fr: 'Gardez l’emballage.', en: 'Keep the packaging.' },
      detail: {
        fr: 'Restez auprès de la victime. Ni réponse ni respiration normale : massage cardiaque.',
        en: 'Stay with them. No response, no normal breathing: chest compressions.',
      },
    },
    {
      picture: 'protect-gas',
      text: {
        fr: 'Dans un local, plusieurs personnes ont mal à la tête et vomissent : tous dehors.',
        en: 'Several people indoors with headache and vomiting: everyone out.',
      },
      detail: {
        fr: 'C’est peut-être du monoxyde de carbone. Appelez le 18.',
        en: 'It may be carbon monoxide. Call 18.',
      },
    },
  ],
};
