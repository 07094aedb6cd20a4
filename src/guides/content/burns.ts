import type { Guide } from '@/src/guides/guide';

export const burns: Guide = {
  id: 'burns',
  category: 'injury',
  title: { fr: 'Brûlures', en: 'Burns and scalds' },
  summary: {
    fr: 'Refroidir à l’eau et juger de la gravité',
    en: 'Cool with water and judge how serious it is',
  },
  keywords: {
    fr: [
      'brûlé',
      'ébouillanté',
      'eau bouillante',
      'huile chaude',
      'feu',
      'flamme',
      'four',
      'cloque',
      'coup de soleil',
      'produit chimique',
      'acide',
      'produit dans l’œil',
      'électricité',
      'électrocuté',
    ],
    en: [
      'burnt',
      'burned',
      'scalded',
      'boiling water',
      'hot oil',
      'fire',
      'oven',
      'blister',
      'sunburn',
      'chemical',
      'acid',
      'splash in the eye',
      'electric shock',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR07 ; Premiers Secours en Équipe, juillet 2026, fiche 07PR01',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR07; reference for teams (Premiers Secours en Équipe), July 2026, sheet 07PR01',
  },
  badge: { fr: 'Eau vive', en: 'Soothing Stream' },
  steps: [
    {
      text: {
        fr: 'Refroidissez aussitôt la brûlure sous l’eau tempérée, au moins 10 minutes.',
        en: 'Cool the burn at once under running water for at least 10 minutes.',
      },
      detail: {
        fr: 'Électricité : ne touchez pas la victime avant que le courant soit coupé ; produit chimique : protégez-vous. Laissez l’eau couler doucement, idéalement 20 minutes.',
        en: 'With electricity, don’t touch them until the power is off; with chemicals, protect yourself. Use a gentle flow of cool to lukewarm water, ideally for 20 minutes.',
      },
      imageAsset: 'burns-cool',
      imageDescription: {
        fr: 'La victime tient son avant-bras rougi sous un robinet qui coule doucement, près de la mention 10–20 min.',
        en: 'The casualty holds a reddened forearm under a gently running tap, beside the label 10–20 min.',
      },
    },
    {
      text: {
        fr: 'Sous l’eau, retirez bijoux et vêtements proches, sauf s’ils collent à la peau.',
        en: 'While cooling, remove nearby jewellery and clothing, unless stuck to the skin.',
      },
      detail: {
        fr: 'Pensez aux bagues, aux bracelets et à la montre. Laissez en place tout ce qui colle.',
        en: 'Remember rings, bracelets and watches. Leave anything that sticks where it is.',
      },
      imageAsset: 'burns-jewellery',
      imageDescription: {
        fr: 'Gros plan : le sauveteur ôte la montre du poignet de la victime, tandis que l’eau coule sur l’avant-bras rougi.',
        en: 'Close-up: the rescuer takes a watch off the casualty’s wrist while water runs over the reddened forearm.',
      },
    },
    {
      text: {
        fr: 'Examinez les cloques : au-delà de la moitié de sa paume au total, c’est grave.',
        en: 'Check for blisters: more than half their palm in total is serious.',
      },
      detail: {
        fr: 'Grave aussi : peau blanche ou noircie, même indolore, ou rougeur étendue chez l’enfant. De même sur le visage, le cou, une main, une articulation, près d’un orifice ou autour d’un membre.',
        en: 'So is white or blackened skin, even if painless, or widespread redness in a child. So is a burn on the face, neck, hand or a joint, near a body opening or right round a limb.',
      },
      imageAsset: 'burns-size',
      imageDescription: {
        fr: 'Les cloques d’un avant-bras sont comparées à la paume ouverte de la victime, dont une moitié est colorée en rouge.',
        en: 'Blisters on a forearm are compared with the casualty’s open palm, half of which is shaded red.',
      },
    },
    {
      text: {
        fr: 'Si c’est grave, ou dans le doute, appelez le 15 tout en refroidissant.',
        en: 'If it is serious, or you are unsure, call 15 while still cooling.',
      },
      detail: {
        fr: 'Électricité, produit chimique, fumée inhalée : appelez toujours. Arrosez le temps indiqué par les secours, puis allongez la personne (assise si elle respire mal), au chaud, brûlure visible.',
        en: 'Always call for electricity, chemicals or inhaled smoke. Cool for as long as told, then keep them lying (sitting if breathless) and warm, with the burn visible.',
      },
      imageAsset: 'burns-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15 tout en arrosant à la douchette la jambe couverte de cloques de la victime assise.',
        en: 'The rescuer calls 15 while holding a shower head over the seated casualty’s blistered leg.',
      },
    },
    {
      text: {
        fr: 'Produit chimique : protégez-vous, rincez tout le corps à grande eau et appelez.',
        en: 'Chemical splash: protect yourself, rinse their whole body with plenty of water, and call.',
      },
      detail: {
        fr: 'Ôtez les vêtements imbibés sous l’eau ; rincez un œil atteint, lentille ôtée, sans mouiller l’autre. Produit avalé : ne faites ni vomir ni boire.',
        en: 'Remove soaked clothes under the water; rinse an affected eye, contact lens out, keeping the other eye dry. If it was swallowed, give no drink and don’t make them vomit.',
      },
      imageAsset: 'burns-chemical',
      imageDescription: {
        fr: 'Le sauveteur, ganté, retire le tee-shirt taché de la victime debout sous une douche. En médaillon, un bidon renversé.',
        en: 'The gloved rescuer removes a stained T-shirt from the casualty standing under a shower. An inset shows an overturned container.',
      },
      productIds: ['gloves'],
    },
    {
      text: {
        fr: 'Brûlure légère : une fois la douleur calmée, couvrez d’un pansement stérile.',
        en: 'Minor burn: once cooling has stopped the pain, cover with a sterile dressing.',
      },
      detail: {
        fr: 'Un film alimentaire convient aussi. Consultez toujours pour un enfant ; pour un adulte, si le vaccin contre le tétanos n’est pas à jour ou si fièvre, pus ou gonflement apparaissent.',
        en: 'Cling film works too. A child always needs a doctor; so does an adult if their tetanus jab is out of date or if fever, oozing or swelling follows.',
      },
      imageAsset: 'burns-cover',
      imageDescription: {
        fr: 'Gros plan sur une main qui pose un pansement stérile sur une petite rougeur de l’avant-bras.',
        en: 'Close-up of a hand laying a sterile dressing over a small red patch on a forearm.',
      },
      productIds: ['sterile-dressing'],
    },
    {
      text: {
        fr: 'N’appliquez ni glace, ni beurre, ni huile, ni dentifrice.',
        en: 'Do not apply ice, butter, oil or toothpaste.',
      },
      detail: {
        fr: 'Ne percez pas les cloques et n’arrachez pas un tissu collé. Ne mettez aucun produit sur une brûlure grave.',
        en: 'Don’t burst blisters or pull off stuck cloth. Put no product of any kind on a serious burn.',
      },
      imageAsset: 'burns-avoid',
      imageDescription: {
        fr: 'Au-dessus d’un avant-bras portant des cloques, des glaçons, du beurre, un tube de dentifrice et une aiguille sont barrés.',
        en: 'Above a blistered forearm, ice cubes, butter, a tube of toothpaste and a needle are struck through.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'burns-cool',
      caption: { fr: 'Mettre sous l’eau', en: 'Put under running water' },
    },
    {
      imageAsset: 'burns-size',
      caption: { fr: 'Juger de la gravité', en: 'Judge how serious it is' },
    },
    {
      imageAsset: 'burns-cover',
      caption: { fr: 'Couvrir la brûlure légère', en: 'Cover the minor burn' },
    },
  ],
  quiz: [
    {
      id: 'burns-first-action',
      prompt: {
        fr: 'Un ami se renverse du thé bouillant sur l’avant-bras. Que mettez-vous dessus ?',
        en: 'A friend spills boiling tea on his forearm. What do you put on it?',
      },
      choices: [
        { fr: 'Un sachet de glaçons', en: 'A bag of ice cubes' },
        { fr: 'De l’eau courante tempérée', en: 'Gently running tap water' },
        { fr: 'Une couche de dentifrice', en: 'A layer of toothpaste' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'L’eau tempérée refroidit la brûlure sans l’agresser. La glace et les remèdes maison sont à proscrire.',
        en: 'Cool to lukewarm water takes the heat out without doing more harm. Never use ice or home remedies.',
      },
    },
    {
      id: 'burns-how-long',
      prompt: {
        fr: 'Vous venez de vous brûler le bras contre le four. Combien de temps le laissez-vous sous l’eau ?',
        en: 'You have just burnt your arm on the oven. How long do you keep it under the tap?',
      },
      choices: [
        { fr: 'Au moins 10 minutes', en: 'At least 10 minutes' },
        { fr: 'Une minute tout au plus', en: 'One minute at the most' },
        { fr: 'Entre 3 et 5 minutes', en: 'Between 3 and 5 minutes' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Un bref rinçage ne refroidit pas assez. Comptez au moins 10 minutes, et idéalement 20.',
        en: 'A quick rinse doesn’t cool it enough. Allow at least 10 minutes, and ideally 20.',
      },
    },
    {
      id: 'burns-stuck-clothing',
      prompt: {
        fr: 'Vous arrosez un bras brûlé. La manche colle à la peau. Qu’en faites-vous ?',
        en: 'You are cooling a burnt arm. The sleeve is stuck to the skin. What do you do with it?',
      },
      choices: [
        { fr: 'Je la retire d’un coup sec', en: 'Pull it off in one quick go' },
        { fr: 'Je l’enduis d’huile', en: 'Loosen it with oil' },
        { fr: 'Je la laisse en place', en: 'Leave it where it is' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Tirer sur un tissu collé abîmerait la peau. Continuez d’arroser et ne retirez que ce qui ne colle pas.',
        en: 'Pulling at stuck cloth would damage the skin. Keep cooling, and only remove what isn’t stuck.',
      },
    },
    {
      id: 'burns-painless',
      prompt: {
        fr: 'Après un retour de flamme, la peau de votre voisin est blanche et indolore. Vous l’arrosez. Et ensuite ?',
        en: 'After a flare-up, your neighbour’s burnt skin is white and painless. You start cooling it. What else?',
      },
      choices: [
        { fr: 'J’appelle le 15 sans attendre', en: 'Call 15 without waiting' },
        { fr: 'J’applique une crème', en: 'Apply a burn cream' },
        { fr: 'Je pose un simple pansement', en: 'Just put on a dressing' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Une peau blanche ou noircie signale une brûlure grave, même sans douleur. N’y mettez aucun produit.',
        en: 'White or blackened skin means a serious burn, even without pain. Put no product on it.',
      },
    },
    {
      id: 'burns-small-blister',
      prompt: {
        fr: 'Votre brûlure à l’avant-bras est refroidie. Il reste une toute petite cloque. Qu’en faites-vous ?',
        en: 'You have cooled a burn on your forearm. One tiny blister remains. What do you do with it?',
      },
      choices: [
        { fr: 'Je la perce avec une aiguille', en: 'Burst it with a clean needle' },
        { fr: 'Je la couvre d’un pansement', en: 'Cover it with a dressing' },
        { fr: 'Je l’enduis de beurre', en: 'Spread butter on it' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Une cloque ne se perce pas. Protégez-la avec un pansement stérile ou un film alimentaire.',
        en: 'A blister must stay intact. Protect it with a sterile dressing or cling film.',
      },
    },
    {
      id: 'burns-chemical-splash',
      prompt: {
        fr: 'Une collègue reçoit de l’acide sur la peau. Vous vous protégez. Que faites-vous ?',
        en: 'Acid splashes onto a colleague’s skin. You protect yourself. What do you do?',
      },
      choices: [
        { fr: 'Je neutralise au bicarbonate', en: 'Neutralise it with baking soda' },
        { fr: 'Je tamponne avec du lait', en: 'Dab it with some cold milk' },
        { fr: 'Je rince à grande eau', en: 'Flood it with water' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Rincer aussitôt et abondamment emporte le produit. Appelez aussi : une brûlure chimique est toujours grave.',
        en: 'Rinsing at once with plenty of water carries the chemical away. Call too: a chemical burn is always serious.',
      },
    },
  ],
};
