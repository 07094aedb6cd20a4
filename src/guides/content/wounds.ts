import type { Guide } from '@/src/guides/guide';

export const wounds: Guide = {
  id: 'wounds',
  category: 'injury',
  title: { fr: 'Plaies, morsures, piqûres', en: 'Wounds, bites and stings' },
  summary: {
    fr: 'Reconnaître une plaie grave, soigner les autres',
    en: 'Spot a serious wound and treat a minor one',
  },
  keywords: {
    fr: [
      'coupure',
      'coupé',
      'écorchure',
      'égratignure',
      'blessure',
      'couteau',
      'doigt sectionné',
      'mordu',
      'chien',
      'serpent',
      'vipère',
      'abeille',
      'guêpe',
      'tique',
      'méduse',
    ],
    en: [
      'cut',
      'graze',
      'scratch',
      'knife',
      'stabbed',
      'severed finger',
      'bitten',
      'dog bite',
      'snake',
      'adder',
      'bee sting',
      'wasp',
      'tick',
      'jellyfish',
      'plaster',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR06 ; Premiers Secours en Équipe, juillet 2026, fiche 08PR11',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR06; reference for teams (Premiers Secours en Équipe), July 2026, sheet 08PR11',
  },
  badge: { fr: 'Doigts de fée', en: 'Gentle Touch' },
  steps: [
    {
      text: {
        fr: 'Considérez comme grave toute morsure et toute plaie profonde, perforante, déchirée ou écrasée.',
        en: 'Treat any bite and any deep, punctured, torn or crushed wound as serious.',
      },
      detail: {
        fr: 'Une plaie est grave aussi sur la poitrine, le ventre, l’œil ou près d’un orifice. De même si elle saigne beaucoup ou s’il y en a plusieurs.',
        en: 'A wound to the chest, belly or eye, or near a body opening, is serious too. So is heavy bleeding, or more than one wound.',
      },
      imageAsset: 'wounds-serious',
      imageDescription: {
        fr: 'Sur une personne vue de face, trois cercles rouges désignent l’œil, la poitrine et le ventre.',
        en: 'On a person seen from the front, three red circles mark the eye, the chest and the belly.',
      },
    },
    {
      text: {
        fr: 'Plaie grave : arrêtez le saignement et laissez en place tout objet planté.',
        en: 'Serious wound: stop the bleeding and leave any embedded object in place.',
      },
      detail: {
        fr: 'Si elle saigne beaucoup, appuyez fort, mais jamais sur l’objet. Sur un bras ou une jambe, posez un garrot si appuyer est impossible ou ne suffit pas.',
        en: 'If it bleeds heavily, press hard, but never on the object. On an arm or leg, use a tourniquet if pressure is impossible or fails.',
      },
      imageAsset: 'wounds-press',
      imageDescription: {
        fr: 'Gros plan sur une main gantée qui appuie fort un linge sur une jambe qui saigne sous le genou, sans objet planté.',
        en: 'Close-up of a gloved hand pressing a cloth hard onto a bleeding lower leg with nothing embedded in it.',
      },
      links: [
        { to: 'guide', guideId: 'bleeding' },
        { to: 'guide', guideId: 'tourniquet' },
      ],
    },
    {
      text: {
        fr: 'Plaie grave : allongez la personne, ou asseyez-la si la poitrine est touchée.',
        en: 'Serious wound: lay the person down, or sit them up for a chest wound.',
      },
      detail: {
        fr: 'Poitrine : laissez la plaie à l’air libre. Ventre : genoux pliés ; œil : yeux fermés et tête immobile.',
        en: 'Leave a chest wound uncovered. Belly wound: knees bent; eye wound: eyes shut and head still.',
      },
      imageAsset: 'wounds-position',
      imageDescription: {
        fr: 'En haut, une personne assise a une plaie découverte à la poitrine. En bas, une autre, blessée au ventre, est allongée genoux pliés.',
        en: 'At the top, a person sits with an uncovered chest wound. Below, another with a belly wound lies with knees bent.',
      },
    },
    {
      text: {
        fr: 'Appelez le 15 ou le 112 pour toute plaie grave, puis surveillez.',
        en: 'Call 15 or 112 for any serious wound, then keep watch.',
      },
      detail: {
        fr: 'Doigt ou membre sectionné : pansement compressif sur la plaie, même sans saignement. Mettez la partie coupée dans un linge propre humide, puis dans un sac étanche plongé dans l’eau glacée, jamais à même la glace.',
        en: 'Severed finger or limb: put a pressure dressing on the stump, even if it isn’t bleeding. Put the part in a clean, damp cloth, then a watertight bag in iced water, never directly on ice.',
      },
      imageAsset: 'wounds-call',
      imageDescription: {
        fr: 'Le sauveteur, ganté, appelle le 15 près d’une personne blessée au ventre, allongée genoux pliés.',
        en: 'The gloved rescuer calls 15 beside a person with a belly wound, lying with knees bent.',
      },
    },
    {
      text: {
        fr: 'Morsure : rincez à l’eau et appelez, comme pour toute plaie grave.',
        en: 'Bite: rinse with water and call, as for any serious wound.',
      },
      detail: {
        fr: 'Serpent : allongez la personne au calme, membre immobile, bagues retirées. Rincez sans frotter et couvrez, sans garrot ni incision.',
        en: 'For a snake bite, keep them lying and calm, limb still and rings off. Rinse without rubbing, then cover: no tourniquet, no cutting.',
      },
      imageAsset: 'wounds-bite',
      imageDescription: {
        fr: 'Le sauveteur verse une bouteille d’eau sur un avant-bras marqué de traces de dents, tandis qu’un chien s’éloigne. Un téléphone appelle le 15.',
        en: 'The rescuer pours a bottle of water over tooth marks on a forearm as a dog walks away. A phone is calling 15.',
      },
    },
    {
      text: {
        fr: 'Petite plaie : lavez-vous les mains, rincez-la à l’eau, puis posez un pansement.',
        en: 'Small cut or graze: wash your hands, rinse it with water, then cover it.',
      },
      detail: {
        fr: 'Savonnez si elle est sale et séchez autour. Consultez si le vaccin contre le tétanos n’est pas à jour, ou si fièvre, pus ou gonflement apparaissent.',
        en: 'Use soap if it is dirty, and dry around it. See a doctor if their tetanus jab is out of date, or if fever, oozing or swelling follows.',
      },
      imageAsset: 'wounds-rinse',
      imageDescription: {
        fr: 'Le sauveteur rince à l’eau le genou écorché d’un enfant assis, un savon et un pansement prêts à côté.',
        en: 'The rescuer rinses a seated child’s grazed knee with water, with soap and a plaster ready nearby.',
      },
      productIds: ['plasters', 'sterile-dressing'],
    },
    {
      text: {
        fr: 'Piqûre : retirez vite le dard sans le presser, ou la tique au tire-tique.',
        en: 'Remove a sting quickly without squeezing it, or a tick with a tick remover.',
      },
      detail: {
        fr: 'Piqûre dans la bouche ou la gorge, gêne pour respirer, malaise ou allergie connue : appelez aussitôt le 15. Après un dard, ôtez les bagues et refroidissez ; après une tique, consultez en cas de rougeur ou d’éruption.',
        en: 'Call 15 at once for a sting in the mouth or throat, trouble breathing, collapse or a known allergy. After a sting, remove rings and cool it; after a tick, see a doctor if redness or a rash appears.',
      },
      imageAsset: 'wounds-tick',
      imageDescription: {
        fr: 'Gros plan : une main glisse la fourche d’un tire-tique sous une tique, au ras de la peau.',
        en: 'Close-up: a hand slides the fork of a tick remover under a tick, flat against the skin.',
      },
      productIds: ['tick-remover', 'cold-pack'],
      links: [{ to: 'guide', guideId: 'anaphylaxis' }],
    },
    {
      text: {
        fr: 'Ne retirez jamais un objet planté dans une plaie.',
        en: 'Do not pull out an object embedded in a wound.',
      },
      detail: {
        fr: 'Ne versez pas d’alcool et n’aspirez pas le venin, même avec une pompe. Pas d’urine sur une piqûre de méduse : rincez à l’eau de mer.',
        en: 'Don’t pour on alcohol or suck out venom, even with a pump. No urine on a jellyfish sting: rinse it with sea water.',
      },
      imageAsset: 'wounds-avoid',
      imageDescription: {
        fr: 'Geste barré : une main tire sur un gros clou planté dans une jambe.',
        en: 'Struck through: a hand pulls at a large nail embedded in a leg.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'wounds-serious',
      caption: { fr: 'Repérer la plaie grave', en: 'Spot the serious wound' },
    },
    {
      imageAsset: 'wounds-press',
      caption: { fr: 'Arrêter le saignement', en: 'Stop the bleeding' },
    },
    {
      imageAsset: 'wounds-position',
      caption: { fr: 'Installer la personne', en: 'Position the person' },
    },
  ],
  quiz: [
    {
      id: 'wounds-embedded-glass',
      prompt: {
        fr: 'Un éclat de verre est planté dans la cuisse d’un ami. La plaie saigne peu. Que faites-vous ?',
        en: 'A shard of glass is embedded in a friend’s thigh. There is little bleeding. What do you do?',
      },
      choices: [
        { fr: 'Je le retire doucement et j’appelle', en: 'Ease it out gently and call' },
        { fr: 'Je le laisse en place et j’appelle', en: 'Leave it in place and call' },
        { fr: 'J’appuie dessus et j’appelle', en: 'Press on it and call' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Retirer l’objet ou appuyer dessus peut aggraver la blessure et le saignement.',
        en: 'Pulling the object out or pressing on it can worsen both the injury and the bleeding.',
      },
    },
    {
      id: 'wounds-chest',
      prompt: {
        fr: 'Un homme conscient a une plaie à la poitrine, qui saigne peu. Comment l’installez-vous ?',
        en: 'A conscious man has a chest wound that isn’t bleeding much. How do you position him?',
      },
      choices: [
        { fr: 'Assis, plaie à l’air libre', en: 'Sitting, wound uncovered' },
        { fr: 'Assis, plaie fermée par un plastique', en: 'Sitting, wound sealed with plastic' },
        { fr: 'Allongé, plaie à l’air libre', en: 'Lying flat, wound uncovered' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Assis, il respire mieux. Une plaie de la poitrine reste découverte : ne la fermez jamais hermétiquement.',
        en: 'He breathes more easily sitting up. A chest wound stays uncovered: never seal it airtight.',
      },
    },
    {
      id: 'wounds-belly',
      prompt: {
        fr: 'Une femme s’est entaillé le ventre avec un outil. Dans quelle position attend-elle les secours ?',
        en: 'A woman has gashed her belly with a tool. In which position should she wait for help?',
      },
      choices: [
        { fr: 'Assise sur une chaise', en: 'Sitting on a chair' },
        { fr: 'Allongée, jambes tendues', en: 'Lying with legs straight' },
        { fr: 'Allongée, les genoux pliés', en: 'Lying with her knees bent' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Plier les genoux détend le ventre. Une plaie à cet endroit est toujours grave.',
        en: 'Bending the knees relaxes the belly. A wound there is always serious.',
      },
    },
    {
      id: 'wounds-graze',
      prompt: {
        fr: 'Votre fille s’écorche le genou. Vous vous êtes lavé les mains. Avec quoi nettoyez-vous la plaie ?',
        en: 'Your daughter grazes her knee. You have washed your hands. What do you clean it with?',
      },
      choices: [
        { fr: 'De l’eau du robinet', en: 'Plain tap water' },
        { fr: 'Un coton imbibé d’alcool', en: 'A splash of alcohol' },
        { fr: 'Un mouchoir et de la salive', en: 'A tissue and some saliva' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'L’eau suffit, avec du savon si la plaie est sale. Séchez autour, puis posez un pansement.',
        en: 'Water is enough, with soap if the graze is dirty. Dry around it, then put on a dressing.',
      },
    },
    {
      id: 'wounds-dog-bite',
      prompt: {
        fr: 'Un chien a planté ses crocs dans le mollet d’un coureur. La plaie est petite. Vous la rincez. Et ensuite ?',
        en: 'A dog has sunk its teeth into a runner’s calf. The wound is small. You rinse it. What next?',
      },
      choices: [
        { fr: 'Je pose un pansement, sans plus', en: 'Put on a plaster, nothing more' },
        { fr: 'J’appelle le 15 ou le 112', en: 'Call 15 or 112 right away' },
        { fr: 'Je la laisse sécher', en: 'Leave it to air' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Une morsure pénètre sous la peau : même petite, c’est une plaie grave.',
        en: 'A bite goes in beneath the skin, so even a small one counts as a serious wound.',
      },
    },
    {
      id: 'wounds-snake-bite',
      prompt: {
        fr: 'En randonnée, une vipère mord votre amie à la cheville. Que faites-vous, en plus d’appeler ?',
        en: 'On a walk, an adder bites your friend’s ankle. What do you do, besides calling for help?',
      },
      choices: [
        { fr: 'J’aspire le venin à la pompe', en: 'Draw the venom out with a pump' },
        { fr: 'Je la fais redescendre à pied', en: 'Walk her back down to the car' },
        { fr: 'Je l’allonge, la jambe immobile', en: 'Lay her down with her leg still' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Elle doit rester calme et allongée, sans bouger la jambe. Aspirer le venin ne sert à rien.',
        en: 'She needs to lie calmly without moving the leg. Sucking out venom doesn’t help.',
      },
    },
  ],
};
