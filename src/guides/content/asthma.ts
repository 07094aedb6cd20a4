import type { Guide } from '@/src/guides/guide';

export const asthma: Guide = {
  id: 'asthma',
  category: 'illness',
  title: { fr: 'Crise d’asthme', en: 'Asthma attack' },
  summary: {
    fr: 'Asseoir, aider avec l’inhalateur, appeler',
    en: 'Sit them up, help with the inhaler, call',
  },
  keywords: {
    fr: [
      'asthmatique',
      'mal à respirer',
      'respiration sifflante',
      'essoufflé',
      'manque d’air',
      'souffle court',
      'Ventoline',
      'inhalateur',
      'spray',
      'chambre d’inhalation',
      'bronches',
    ],
    en: [
      'asthmatic',
      'can’t breathe',
      'trouble breathing',
      'wheezing',
      'breathless',
      'short of breath',
      'Ventolin',
      'inhaler',
      'puffer',
      'reliever',
      'spacer',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR05 ; Premiers Secours en Équipe, juillet 2026, fiches 05PR08, 06AC05, 06PR05 et 06FT02',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR05; reference for teams (Premiers Secours en Équipe), July 2026, sheets 05PR08, 06AC05, 06PR05 and 06FT02',
  },
  badge: { fr: 'Bouffée d’air', en: 'Fresh Air' },
  steps: [
    {
      text: {
        fr: 'Repérez la crise : la personne respire mal et siffle en expirant.',
        en: 'Spot the attack: the person struggles for breath and wheezes when breathing out.',
      },
      detail: {
        fr: 'Si elle ne peut pas finir une phrase, refuse de s’allonger ou s’affole, c’est grave. Appelez alors le 15 immédiatement.',
        en: 'If they can’t finish a sentence, won’t lie down or are very agitated, it is severe. In that case, call 15 immediately.',
      },
      imageAsset: 'asthma-signs',
      imageDescription: {
        fr: 'Penchée en avant, une main sur la poitrine, une personne expire avec peine un mince filet d’air ondulé.',
        en: 'Leaning forward with a hand on their chest, a person strains to breathe out a thin, wavy stream of air.',
      },
    },
    {
      text: {
        fr: 'Éloignez-la de ce qui déclenche la crise, puis asseyez-la.',
        en: 'Get them away from the trigger, then sit them up.',
      },
      detail: {
        fr: 'Pensez à la fumée et à la poussière. Desserrez ses vêtements et rassurez-la.',
        en: 'Think of smoke and dust. Loosen their clothes and reassure them.',
      },
      imageAsset: 'asthma-sit',
      imageDescription: {
        fr: 'Une personne s’éloigne d’un nuage de fumée, puis s’assoit bien droite sur un banc, la main du sauveteur sur son épaule.',
        en: 'A person walks away from a cloud of smoke, then sits upright on a bench with the rescuer’s hand on their shoulder.',
      },
    },
    {
      text: {
        fr: 'Proposez-lui son inhalateur de secours et secouez-le.',
        en: 'Offer them their own quick-relief inhaler, and shake it.',
      },
      detail: {
        fr: 'C’est celui prescrit pour les crises, pas son traitement de fond. Si elle a une chambre d’inhalation, fixez-la dessus.',
        en: 'This is the one prescribed for attacks, not their daily preventer. If they have a spacer, fit it on.',
      },
      imageAsset: 'asthma-shake',
      imageDescription: {
        fr: 'Gros plan : une main secoue un inhalateur de haut en bas, à côté d’une chambre d’inhalation.',
        en: 'Close-up: a hand shakes an inhaler up and down, next to a spacer.',
      },
    },
    {
      text: {
        fr: 'Faites-la expirer à fond, puis presser l’inhalateur en inspirant lentement et profondément.',
        en: 'Have them breathe out fully, then press the inhaler while inhaling slowly and deeply.',
      },
      detail: {
        fr: 'Elle inspire lèvres serrées sur l’embout, puis retient son souffle 10 secondes. Pour le nombre de bouffées, suivez l’ordonnance ou l’avis du 15.',
        en: 'They inhale with lips round the mouthpiece, then hold their breath for 10 seconds. For the number of puffs, follow the prescription or the dispatcher.',
      },
      imageAsset: 'asthma-inhale',
      imageDescription: {
        fr: 'De profil, une personne presse l’inhalateur, lèvres autour de l’embout ; une flèche descend vers ses poumons, près de la mention 10 s.',
        en: 'In profile, a person presses the inhaler with their lips round the mouthpiece; an arrow runs down to their lungs, beside the label 10 s.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15 pour obtenir un avis médical.',
        en: 'Call 15 for medical advice.',
      },
      detail: {
        fr: 'C’est urgent si l’inhalateur manque ou ne soulage pas, ou si la crise reprend. De même pour une première crise, une somnolence ou des lèvres bleues.',
        en: 'It is urgent if there is no inhaler, it doesn’t help or the attack returns. The same goes for a first attack, drowsiness or blue lips.',
      },
      imageAsset: 'asthma-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15, debout près de la personne assise sur un banc, son inhalateur à la main.',
        en: 'The rescuer calls 15, standing by the person who sits on a bench holding their inhaler.',
      },
    },
    {
      text: {
        fr: 'Restez auprès d’elle et surveillez sa respiration.',
        en: 'Stay with them and watch their breathing.',
      },
      detail: {
        fr: 'Rappelez si son état s’aggrave. Si elle ne répond plus et ne respire pas normalement, commencez le massage cardiaque.',
        en: 'Call back if they get worse. If they stop responding and aren’t breathing normally, start chest compressions.',
      },
      imageAsset: 'asthma-watch',
      imageDescription: {
        fr: 'À genoux face à la personne assise sur un banc, le sauveteur regarde sa poitrine monter et descendre.',
        en: 'Kneeling in front of the person on the bench, the rescuer watches their chest rise and fall.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Ne la forcez pas à s’allonger et ne la laissez pas seule.',
        en: 'Do not force them to lie down or leave them alone.',
      },
      detail: {
        fr: 'Ne la faites pas respirer dans un sac. Ne minimisez pas la crise : l’asthme peut tuer.',
        en: 'Don’t have them breathe into a bag. Never play an attack down: asthma can kill.',
      },
      imageAsset: 'asthma-avoid',
      imageDescription: {
        fr: 'Geste barré : le sauveteur pousse une personne essoufflée à s’allonger ; à côté, un sac en papier est barré aussi.',
        en: 'Struck through: the rescuer pushes a breathless person to lie back; a paper bag beside them is struck through too.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'asthma-signs', caption: { fr: 'Reconnaître la crise', en: 'Spot the attack' } },
    {
      imageAsset: 'asthma-sit',
      caption: { fr: 'Éloigner et asseoir', en: 'Move away and sit up' },
    },
    {
      imageAsset: 'asthma-shake',
      caption: { fr: 'Secouer l’inhalateur', en: 'Shake the inhaler' },
    },
    {
      imageAsset: 'asthma-inhale',
      caption: { fr: 'Faire inhaler la bouffée', en: 'Have them inhale a puff' },
    },
  ],
  quiz: [
    {
      id: 'asthma-position',
      prompt: {
        fr: 'Un ami fait une crise d’asthme. Comment l’installez-vous ?',
        en: 'A friend is having an asthma attack. How do you position him?',
      },
      choices: [
        { fr: 'Allongé, jambes surélevées', en: 'Lying with his legs raised' },
        { fr: 'Assis, col desserré', en: 'Sitting, collar loosened' },
        { fr: 'Couché sur le côté gauche', en: 'Lying down on his left side' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Il respire mieux assis. Ne le forcez jamais à s’allonger.',
        en: 'He breathes more easily sitting up. Never force him to lie down.',
      },
    },
    {
      id: 'asthma-smoke',
      prompt: {
        fr: 'Dans la fumée d’un barbecue, votre sœur asthmatique se met à respirer en sifflant. Que faites-vous d’abord ?',
        en: 'In the smoke from a barbecue, your asthmatic sister starts wheezing. What do you do first?',
      },
      choices: [
        { fr: 'Je l’éloigne de la fumée', en: 'Get her out of the smoke' },
        { fr: 'Je la fais respirer dans un sac', en: 'Have her breathe into a paper bag' },
        { fr: 'Je l’allonge sur place', en: 'Lay her down there' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'La fumée entretient la crise. Éloignez-la, asseyez-la, puis aidez-la avec son inhalateur.',
        en: 'The smoke keeps the attack going. Get her away, sit her up, then help with her inhaler.',
      },
    },
    {
      id: 'asthma-which-inhaler',
      prompt: {
        fr: 'En pleine crise, un collègue réclame son médicament. Lequel prenez-vous dans son sac ?',
        en: 'During an attack, a colleague asks for his medicine. Which do you take from his bag?',
      },
      choices: [
        { fr: 'Son traitement de fond', en: 'His daily preventer' },
        { fr: 'Son sirop contre la toux', en: 'His cough mixture' },
        { fr: 'Son inhalateur de secours', en: 'His quick-relief inhaler' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'L’inhalateur de secours est celui prescrit pour soulager vite une crise. Ne le confondez pas avec le traitement de fond.',
        en: 'The quick-relief inhaler is the one prescribed to ease an attack fast. Don’t confuse it with the daily preventer.',
      },
    },
    {
      id: 'asthma-technique',
      prompt: {
        fr: 'Vous guidez une personne qui utilise son inhalateur. Quand doit-elle le presser ?',
        en: 'You are talking someone through using their inhaler. When should they press it?',
      },
      choices: [
        { fr: 'En inspirant lentement et à fond', en: 'During a slow, deep breath in' },
        { fr: 'En soufflant dans l’embout', en: 'While blowing into it' },
        { fr: 'En haletant rapidement', en: 'While panting quickly' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Une inspiration lente et profonde porte le médicament aux poumons. Elle retient ensuite son souffle 10 secondes.',
        en: 'A slow, deep breath carries the medicine to the lungs. They then hold their breath for 10 seconds.',
      },
    },
    {
      id: 'asthma-cannot-speak',
      prompt: {
        fr: 'Une adolescente en crise d’asthme n’arrive plus à finir ses phrases. Qu’en concluez-vous ?',
        en: 'A teenager having an asthma attack can no longer finish her sentences. What does that tell you?',
      },
      choices: [
        { fr: 'C’est du stress : je la laisse seule', en: 'It is stress: leave her alone' },
        { fr: 'C’est grave : j’appelle le 15', en: 'It is severe: call 15 now' },
        { fr: 'C’est banal : j’attends', en: 'It is normal: just wait' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Ne plus pouvoir finir une phrase signale une crise grave. Appelez sans délai et restez avec elle.',
        en: 'Being unable to finish a sentence marks a severe attack. Call without delay and stay with her.',
      },
    },
    {
      id: 'asthma-no-relief',
      prompt: {
        fr: 'Votre voisin a pris les bouffées prescrites, mais ne respire pas mieux. Que faites-vous ?',
        en: 'Your neighbour has taken his prescribed puffs but is breathing no better. What do you do?',
      },
      choices: [
        { fr: 'J’attends encore une heure', en: 'Give it another hour' },
        { fr: 'Je l’envoie se coucher', en: 'Send him to lie down' },
        { fr: 'J’appelle vite le 15', en: 'Call 15 at once' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Une crise que l’inhalateur ne soulage pas est une urgence : l’asthme peut tuer.',
        en: 'An attack that the inhaler doesn’t relieve is an emergency: asthma can kill.',
      },
    },
  ],
};
