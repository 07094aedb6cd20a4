import type { Guide } from '@/src/guides/guide';

export const chokingBaby: Guide = {
  id: 'choking-baby',
  category: 'choking',
  title: { fr: 'Étouffement : bébé', en: 'Choking: baby' },
  summary: {
    fr: 'Claques dans le dos, puis pouces sur le sternum',
    en: 'Back blows, then chest thrusts with two thumbs',
  },
  keywords: {
    fr: [
      'bébé',
      'nourrisson',
      'avalé de travers',
      's’étouffe',
      'fausse route',
      'petit objet',
      'jouet avalé',
      'biberon',
      'devient bleu',
      'Mofenson',
      'obstruction',
    ],
    en: [
      'baby',
      'infant',
      'choking',
      'went down the wrong way',
      'swallowed a toy',
      'small object',
      'feeding',
      'turning blue',
      'back blows',
      'chest thrusts',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02PR02, 02FT03 et 02FT05',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02PR02, 02FT03 and 02FT05',
  },
  badge: { fr: 'Petit souffle', en: 'Little Breath' },
  steps: [
    {
      text: {
        fr: 'Agissez aussitôt si le bébé ne peut plus crier, tousser ni respirer.',
        en: 'Act at once if the baby can’t cry, cough or breathe.',
      },
      detail: {
        fr: 'Cela arrive souvent pendant un repas ou un jeu. S’il tousse bien, laissez-le tousser, surveillez-le et appelez le 15.',
        en: 'It often happens while feeding or playing. If they are coughing well, let them cough, watch them and call 15.',
      },
      imageAsset: 'choking-baby-recognise',
      imageDescription: {
        fr: 'Assis parmi des cubes et des perles, un bébé a les yeux écarquillés, la bouche ouverte et les lèvres bleutées ; il n’émet aucun son.',
        en: 'A baby sits among blocks and beads with wide eyes, an open mouth and bluish lips, making no sound.',
      },
    },
    {
      text: {
        fr: 'Couchez-le à plat ventre sur votre avant-bras, tête plus basse que la poitrine.',
        en: 'Lay them face down along your forearm, head lower than the chest.',
      },
      detail: {
        fr: 'Ses jambes passent de chaque côté de votre bras. Tenez sa tête par la mâchoire, sans appuyer sur la gorge.',
        en: 'Their legs go on either side of your arm. Hold the head by the jaw, keeping your fingers off the throat.',
      },
      imageAsset: 'choking-baby-face-down',
      imageDescription: {
        fr: 'Un bébé à plat ventre, à cheval sur l’avant-bras incliné du sauveteur, tête en bas, avec un gros plan sur les doigts qui tiennent sa mâchoire.',
        en: 'A baby lies face down astride the rescuer’s sloping forearm, head low, with a close-up of the fingers holding the jaw.',
      },
    },
    {
      text: {
        fr: 'Donnez 1 à 5 claques dans le dos, entre les omoplates.',
        en: 'Give 1 to 5 back blows between the shoulder blades.',
      },
      detail: {
        fr: 'Frappez avec le talon de la main. Arrêtez dès que l’objet sort ou que le bébé crie, tousse bien ou respire.',
        en: 'Strike with the heel of your hand. Stop as soon as the object comes out or the baby cries, coughs well or breathes.',
      },
      imageAsset: 'choking-baby-back-blows',
      imageDescription: {
        fr: 'Le talon de la main du sauveteur frappe entre les omoplates d’un bébé couché à plat ventre sur son avant-bras, tête en bas.',
        en: 'The heel of the rescuer’s hand strikes between the shoulder blades of a baby lying face down along their forearm, head low.',
      },
    },
    {
      text: {
        fr: 'Si cela ne suffit pas, retournez-le sur le dos, sur vos deux cuisses.',
        en: 'If that doesn’t work, turn them face up onto your thighs.',
      },
      detail: {
        fr: 'Soutenez sa tête pendant le mouvement. Gardez-la plus basse que le reste du corps.',
        en: 'Support the head as you turn them. Keep it lower than the rest of the body.',
      },
      imageAsset: 'choking-baby-turn-over',
      imageDescription: {
        fr: 'Assis, le sauveteur retourne un bébé sur le dos le long de ses deux cuisses, une main sous la tête, qui reste plus basse que le corps.',
        en: 'The seated rescuer turns a baby face up along both thighs, one hand under the head, which stays lower than the body.',
      },
    },
    {
      text: {
        fr: 'Faites 1 à 5 compressions profondes de la poitrine, deux pouces superposés.',
        en: 'Give 1 to 5 deep chest thrusts with two stacked thumbs.',
      },
      detail: {
        fr: 'Entourez le thorax de vos mains, pouces sur la moitié basse du sternum. Enfoncez de plus d’un tiers de l’épaisseur du thorax et relâchez bien à chaque fois.',
        en: 'Put your hands around the chest, thumbs on the lower half of the breastbone. Push down more than a third of the chest’s depth, releasing fully each time.',
      },
      imageAsset: 'choking-baby-chest-thrusts',
      imageDescription: {
        fr: 'Gros plan sur un bébé couché sur le dos, tête en bas, sur les cuisses du sauveteur, qui entoure son thorax et appuie des deux pouces superposés sur le sternum.',
        en: 'Close-up of a baby lying face up, head low, on the thighs of the rescuer, who encircles the chest and presses two stacked thumbs on the breastbone.',
      },
    },
    {
      text: {
        fr: 'Alternez claques et compressions tant que l’air ne passe pas.',
        en: 'Alternate back blows and chest thrusts until the blockage clears.',
      },
      detail: {
        fr: 'Arrêtez dès que l’objet sort ou que le bébé crie, tousse bien ou respire. S’il ne réagit plus, commencez le massage cardiaque et appelez sur haut-parleur.',
        en: 'Stop as soon as the object comes out or the baby cries, coughs well or breathes. If they stop responding, start chest compressions and call on speaker.',
      },
      imageAsset: 'choking-baby-alternate',
      imageDescription: {
        fr: 'Deux flèches en cercle relient deux vignettes : un bébé à plat ventre recevant une claque dans le dos, puis sur le dos, deux pouces sur le sternum.',
        en: 'Two circling arrows link two small scenes: a baby face down getting a back blow, then face up with two thumbs on the breastbone.',
      },
      links: [{ to: 'cpr', age: 'baby' }],
    },
    {
      text: {
        fr: 'Appelez le 15 ou le 112, même si l’objet est sorti.',
        en: 'Call 15 or 112, even if the object has come out.',
      },
      detail: {
        fr: 'S’il y a un témoin, demandez-lui d’appeler dès le début. Surveillez la respiration du bébé sans le quitter.',
        en: 'If anyone else is there, have them call from the start. Stay with the baby and watch their breathing.',
      },
      imageAsset: 'choking-baby-call',
      imageDescription: {
        fr: 'Le sauveteur téléphone en tenant contre lui un bébé qui pleure, à côté des numéros 15 et 112.',
        en: 'The rescuer makes a call while holding a crying baby close, beside the numbers 15 and 112.',
      },
    },
    {
      text: {
        fr: 'Ne comprimez jamais le ventre d’un bébé.',
        en: 'Never give a baby abdominal thrusts.',
      },
      detail: {
        fr: 'Ne le secouez pas et ne le suspendez pas par les pieds. Ne le faites pas boire et ne fouillez pas sa bouche à l’aveugle.',
        en: 'Do not shake them or hang them by the feet. Do not give a drink or feel blindly inside the mouth.',
      },
      imageAsset: 'choking-baby-avoid',
      imageDescription: {
        fr: 'Geste barré : un poing appuie sur le ventre d’un bébé.',
        en: 'Struck through: a fist presses on a baby’s tummy.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'choking-baby-face-down',
      caption: { fr: 'Coucher sur l’avant-bras', en: 'Lay along your forearm' },
    },
    {
      imageAsset: 'choking-baby-back-blows',
      caption: { fr: 'Claques dans le dos', en: 'Give back blows' },
    },
    {
      imageAsset: 'choking-baby-turn-over',
      caption: { fr: 'Allonger sur les cuisses', en: 'Lay on your thighs' },
    },
    {
      imageAsset: 'choking-baby-chest-thrusts',
      caption: { fr: 'Comprimer avec les pouces', en: 'Thrust with both thumbs' },
    },
  ],
  quiz: [
    {
      id: 'choking-baby-coughing',
      prompt: {
        fr: 'Pendant son repas, un bébé avale de travers. Il tousse fort et reprend son souffle. Que faites-vous ?',
        en: 'A baby’s food goes down the wrong way. They are coughing hard and can draw breath. What do you do?',
      },
      choices: [
        {
          fr: 'Je lui donne tout de suite des claques dans le dos',
          en: 'Turn them over and give them back blows',
        },
        {
          fr: 'Je le laisse tousser, je surveille et j’appelle',
          en: 'Let them cough, watch them and call',
        },
        {
          fr: 'Je lui fais boire un peu d’eau au biberon',
          en: 'Give them a little water to drink',
        },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'S’il tousse bien, l’air passe et la toux peut chasser l’aliment. Surveillez-le, appelez, et agissez si la toux devient inefficace.',
        en: 'A strong cough means air is getting through, and it may clear the food. Watch, call, and act if the cough stops working.',
      },
    },
    {
      id: 'choking-baby-position',
      prompt: {
        fr: 'Un bébé de 7 mois s’étouffe et n’émet plus aucun son. Comment l’installez-vous pour les claques dans le dos ?',
        en: 'A 7-month-old is choking and can’t make a sound. How do you hold them for back blows?',
      },
      choices: [
        { fr: 'À plat ventre sur mon avant-bras', en: 'Face down along my forearm' },
        { fr: 'Suspendu par les pieds', en: 'Hanging by their feet' },
        { fr: 'Bien droit contre mon épaule', en: 'Upright on my shoulder' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Sur votre avant-bras, le bébé est soutenu et sa tête est plus basse que sa poitrine, ce qui aide l’objet à sortir.',
        en: 'On your forearm the baby is supported with the head lower than the chest, which helps the object to come out.',
      },
    },
    {
      id: 'choking-baby-head',
      prompt: {
        fr: 'Le bébé est à plat ventre sur votre avant-bras. Par où tenez-vous sa tête ?',
        en: 'The baby is face down along your forearm. Where do you hold their head?',
      },
      choices: [
        { fr: 'Par le devant du cou', en: 'By the throat' },
        { fr: 'Par le haut du crâne', en: 'By the crown' },
        { fr: 'Par la mâchoire', en: 'By the jaw' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'La mâchoire permet de soutenir la tête sans gêner le passage de l’air. Vos doigts ne doivent pas appuyer sur la gorge.',
        en: 'Holding the jaw supports the head without squeezing the airway. Your fingers must stay off the throat.',
      },
    },
    {
      id: 'choking-baby-after-blows',
      prompt: {
        fr: 'Après 5 claques dans le dos, le bébé, conscient, s’étouffe toujours. Que faites-vous ?',
        en: 'After 5 back blows, the baby is conscious but still choking. What do you do?',
      },
      choices: [
        { fr: 'Des compressions du ventre', en: 'Give up to 5 abdominal thrusts' },
        { fr: 'Des compressions de la poitrine', en: 'Give up to 5 chest thrusts' },
        { fr: 'Une recherche du doigt dans sa gorge', en: 'Feel inside the throat' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Retournez-le sur vos cuisses et faites 1 à 5 compressions de la poitrine, pouces superposés. On ne comprime jamais le ventre d’un bébé et on ne fouille pas sa bouche à l’aveugle.',
        en: 'Turn the baby onto your thighs and give 1 to 5 chest thrusts with stacked thumbs. Never give a baby abdominal thrusts or feel blindly inside the mouth.',
      },
    },
    {
      id: 'choking-baby-unresponsive',
      prompt: {
        fr: 'Malgré vos gestes, le bébé devient tout mou et ne réagit plus. Les secours sont en ligne. Que faites-vous ?',
        en: 'Despite your efforts, the baby goes limp and stops responding. The dispatcher is on the line. What do you do?',
      },
      choices: [
        { fr: 'Je commence le massage cardiaque', en: 'Start chest compressions' },
        { fr: 'Je continue les claques dans le dos', en: 'Carry on with the back blows' },
        { fr: 'Je le secoue pour le faire revenir à lui', en: 'Shake them to bring them round' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Un bébé qui s’étouffe et ne réagit plus doit être réanimé sans attendre. Ne le secouez jamais.',
        en: 'A choking baby who stops responding needs resuscitation straight away. Never shake a baby.',
      },
    },
    {
      id: 'choking-baby-cleared',
      prompt: {
        fr: 'À la troisième claque, une perle sort et le bébé se met à pleurer. Que faites-vous ?',
        en: 'On the third back blow a bead comes out and the baby starts crying. What do you do?',
      },
      choices: [
        { fr: 'Je termine la série de claques', en: 'Finish the set of back blows' },
        { fr: 'Je le console et je le couche', en: 'Settle them down for a nap' },
        { fr: 'J’arrête et j’appelle les secours', en: 'Stop and call for medical help' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'S’il pleure, l’air passe : arrêtez. Appelez dans tous les cas, car un fragment inhalé ou une lésion restent possibles.',
        en: 'Crying means air is getting through, so stop. Always call, as there could still be an inhaled fragment or an injury.',
      },
    },
  ],
};
