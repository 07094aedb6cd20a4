import type { EmergencyCard } from './card';

export const anaphylaxis: EmergencyCard = {
  title: { fr: 'Allergie grave', en: 'Severe allergy' },
  linkedGuideId: 'anaphylaxis',
  opensCpr: false,
  steps: [
    {
      picture: 'anaphylaxis-cap',
      text: {
        fr: 'Prenez tout de suite son stylo d’adrénaline.',
        en: 'Get their adrenaline pen straight away.',
      },
      detail: {
        fr: 'Écartez ce qui cause la réaction, puis retirez le ou les capuchons du stylo. Pas de stylo : appelez le 15.',
        en: 'End contact with the trigger, then take off the pen’s cap or caps. No pen: call 15.',
      },
    },
    {
      picture: 'anaphylaxis-inject',
      text: {
        fr: 'Injectez sur l’extérieur de la cuisse, jusqu’au déclic.',
        en: 'Inject into the outer thigh, until it clicks.',
      },
      detail: {
        fr: 'Côté aiguille contre la cuisse, sans y mettre les doigts. Maintenez le temps écrit sur le stylo ; dans le doute, 10 secondes.',
        en: 'Needle end to the thigh, fingers away from it. Hold as long as the label says; if unsure, 10 seconds.',
      },
    },
    {
      picture: 'anaphylaxis-call',
      text: {
        fr: 'Appelez le 15 ou le 112, même si cela va mieux.',
        en: 'Call 15 or 112, even if they improve.',
      },
      detail: { fr: 'Notez l’heure de l’injection.', en: 'Note the time of the injection.' },
    },
    {
      picture: 'anaphylaxis-position',
      text: {
        fr: 'Gardez la victime allongée, ou assise si elle respire mal.',
        en: 'Keep them lying, or sitting if breathless.',
      },
      detail: {
        fr: 'Ne la laissez ni se lever ni marcher. Ni réponse ni respiration normale : massage cardiaque.',
        en: 'Do not let them stand or walk. No response, no normal breathing: chest compressions.',
      },
    },
    {
      picture: 'anaphylaxis-second-pen',
      text: {
        fr: 'Pas mieux après 5 minutes, ou rechute : second stylo.',
        en: 'No better after 5 minutes, or a relapse: second pen.',
      },
      detail: {
        fr: 'Avec l’avis des secours si possible.',
        en: 'With the dispatcher’s advice if you can.',
      },
    },
  ],
};

export const stroke: EmergencyCard = {
  title: { fr: 'Attaque cérébrale (AVC)', en: 'Stroke' },
  linkedGuideId: 'stroke',
  opensCpr: false,
  steps: [
    {
      picture: 'stroke-signs',
      text: {
        fr: 'Visage déformé, bras faible ou parole troublée : appelez le 15.',
        en: 'Drooping face, weak arm or odd speech: call 15.',
      },
      detail: {
        fr: 'De même pour une perte soudaine de la vue ou de l’équilibre, ou un mal de tête violent. Un seul signe suffit, même s’il a disparu.',
        en: 'Also for sudden loss of sight or balance, or a violent headache. One sign is enough, even if it has gone.',
      },
    },
    {
      picture: 'stroke-lay-down',
      text: { fr: 'Allongez la victime.', en: 'Lay them down.' },
      detail: { fr: 'Sur le côté si elle vomit.', en: 'On their side if they vomit.' },
    },
    {
      picture: 'stroke-time',
      text: { fr: 'Notez l’heure du début des signes.', en: 'Note when the signs began.' },
      detail: {
        fr: 'Surveillez ses réactions et sa respiration. Ni réponse ni respiration normale : massage cardiaque.',
        en: 'Watch their response and breathing. No response, no normal breathing: chest compressions.',
      },
    },
    {
      picture: 'stroke-avoid',
      text: { fr: 'Ni boisson, ni nourriture, ni médicament.', en: 'No food, drink or medicine.' },
      detail: {
        fr: 'Pas d’aspirine. Ne la conduisez pas à l’hôpital.',
        en: 'No aspirin. Do not drive them to hospital.',
      },
    },
  ],
};

export const chestPain: EmergencyCard = {
  title: { fr: 'Douleur à la poitrine', en: 'Chest pain' },
  linkedGuideId: 'chest-pain',
  opensCpr: true,
  steps: [
    {
      picture: 'chest-pain-rest',
      text: { fr: 'Faites cesser tout effort.', en: 'Have them stop all activity.' },
      detail: {
        fr: 'Victime allongée, ou assise si elle respire mal.',
        en: 'Have them lie down, or sit if breathless.',
      },
    },
    {
      picture: 'chest-pain-call',
      text: { fr: 'Appelez aussitôt le 15 ou le 112.', en: 'Call 15 or 112 at once.' },
      detail: { fr: 'Dites quand la douleur a commencé.', en: 'Say when the pain began.' },
    },
    {
      picture: 'chest-pain-defibrillator',
      text: { fr: 'Faites repérer un défibrillateur.', en: 'Have someone locate a defibrillator.' },
      detail: {
        fr: 'Restez auprès de la victime. Massage cardiaque seulement si elle ne répond plus et ne respire pas normalement.',
        en: 'Stay with them. Chest compressions only if they stop responding and are not breathing normally.',
      },
    },
    {
      picture: 'chest-pain-avoid',
      text: {
        fr: 'Pas d’aspirine, sauf si le médecin du 15 le demande.',
        en: 'No aspirin, unless the emergency doctor says so.',
      },
      detail: { fr: 'Ne la laissez ni marcher ni conduire.', en: 'Do not let them walk or drive.' },
    },
  ],
};

export const asthma: EmergencyCard = {
  title: { fr: 'Asthme', en: 'Asthma' },
  linkedGuideId: 'asthma',
  opensCpr: false,
  steps: [
    {
      picture: 'asthma-sit',
      text: {
        fr: 'Asseyez la victime, loin de ce qui déclenche la crise.',
        en: 'Sit them up, away from the trigger.',
      },
      detail: {
        fr: 'Desserrez ses vêtements, calmez-la.',
        en: 'Loosen their clothes and calm them.',
      },
    },
    {
      picture: 'asthma-inhale',
      text: {
        fr: 'Aidez-la à prendre son inhalateur de secours.',
        en: 'Help them take their quick-relief inhaler.',
      },
      detail: {
        fr: 'Comme prescrit, ou comme le 15 vous le dit.',
        en: 'As prescribed, or as the dispatcher says.',
      },
    },
    {
      picture: 'asthma-call',
      text: {
        fr: 'Appelez le 15 et surveillez sa respiration.',
        en: 'Call 15 and watch their breathing.',
      },
      detail: {
        fr: 'Sans aucun délai si elle ne peut pas finir une phrase, n’a pas d’inhalateur ou n’est pas soulagée.',
        en: 'Without any delay if they cannot finish a sentence, have no inhaler or get no relief.',
      },
    },
    {
      picture: 'asthma-avoid',
      text: { fr: 'Ne la forcez pas à s’allonger.', en: 'Do not make them lie down.' },
      detail: {
        fr: 'Ne la laissez pas seule. Ni réponse ni respiration normale : massage cardiaque.',
        en: 'Do not leave them alone. No response, no normal breathing: chest compressions.',
      },
    },
  ],
};

export const seizure: EmergencyCard = {
  title: { fr: 'Convulsions', en: 'Seizure' },
  linkedGuideId: 'seizure',
  opensCpr: true,
  steps: [
    {
      picture: 'seizure-cushion',
      text: {
        fr: 'Écartez les objets et protégez sa tête.',
        en: 'Clear objects away and cushion their head.',
      },
      detail: {
        fr: 'Victime au sol. Chronométrez la crise.',
        en: 'Keep them on the floor. Time the seizure.',
      },
    },
    {
      picture: 'seizure-avoid',
      text: { fr: 'Ne mettez rien dans sa bouche.', en: 'Put nothing in their mouth.' },
      detail: { fr: 'Ne bloquez pas ses mouvements.', en: 'Do not hold them down.' },
    },
    {
      picture: 'seizure-breathing',
      text: {
        fr: 'Dès la fin des secousses, vérifiez sa respiration.',
        en: 'As soon as the jerks end, check their breathing.',
      },
      detail: {
        fr: 'Sur le dos, rien sous la tête, menton levé, 10 secondes au plus. Ni réponse ni respiration normale : massage cardiaque.',
        en: 'On their back, nothing under the head, chin lifted, 10 seconds at most. No response, no normal breathing: chest compressions.',
      },
    },
    {
      picture: 'seizure-side',
      text: {
        fr: 'Ne répond pas mais respire normalement : sur le côté.',
        en: 'Unresponsive but breathing normally: on their side.',
      },
      detail: {
        fr: 'Blessure dans la chute : sur le dos, menton levé. Sur le côté si elle vomit.',
        en: 'If injured in the fall: on their back, chin lifted. Onto their side if they vomit.',
      },
    },
    {
      picture: 'seizure-call',
      text: { fr: 'Appelez le 15.', en: 'Call 15.' },
      detail: {
        fr: 'Sans attendre la fin si la crise dépasse 5 minutes.',
        en: 'Do not wait for the end if it lasts over 5 minutes.',
      },
    },
  ],
};
