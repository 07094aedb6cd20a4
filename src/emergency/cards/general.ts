import type { EmergencyCard } from './card';

export const general: EmergencyCard = {
  title: { fr: 'Dans tous les cas', en: 'In every case' },
  linkedGuideId: 'fainting',
  opensCpr: false,
  steps: [
    {
      picture: 'protect-look',
      text: {
        fr: 'Mettez-vous en sécurité, puis appelez le 15 ou le 112.',
        en: 'Keep yourself safe, then call 15 or 112.',
      },
      detail: {
        fr: 'Le 114 par SMS si vous ne pouvez pas entendre ou parler.',
        en: 'Text 114 if you cannot hear or speak.',
      },
    },
    {
      picture: 'stroke-signs',
      text: {
        fr: 'Un signe grave : appelez, même s’il passe. Notez l’heure.',
        en: 'A serious sign: call, even if it passes. Note the time.',
      },
      detail: {
        fr: 'Douleur dans la poitrine, visage déformé, bras faible, parole troublée, respiration difficile.',
        en: 'Chest pain, drooping face, weak arm, odd speech, trouble breathing.',
      },
    },
    {
      picture: 'fainting-rest',
      text: {
        fr: 'Allongez la victime, ou asseyez-la si elle respire mal.',
        en: 'Lay them down, or sit them up if breathless.',
      },
      detail: {
        fr: 'Si elle est blessée, ne la déplacez pas.',
        en: 'If they are injured, do not move them.',
      },
    },
    {
      picture: 'anaphylaxis-inject',
      text: {
        fr: 'Allergie grave : son stylo d’adrénaline, sur l’extérieur de la cuisse.',
        en: 'Severe allergy: their adrenaline pen, in the outer thigh.',
      },
      detail: {
        fr: 'Convulsions : rien dans la bouche, ne bloquez pas ses mouvements. Poison : ne faites ni vomir ni boire.',
        en: 'Seizure: nothing in the mouth, no restraint. Poison: no vomiting, no drink.',
      },
    },
    {
      picture: 'cpr-adult-compress',
      text: {
        fr: 'Ni réponse ni respiration normale : massage cardiaque.',
        en: 'No response, no normal breathing: chest compressions.',
      },
      detail: { fr: 'Restez jusqu’à l’arrivée des secours.', en: 'Stay until help arrives.' },
    },
  ],
};
