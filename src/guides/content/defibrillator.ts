import type { Guide } from '@/src/guides/guide';

export const defibrillator: Guide = {
  id: 'defibrillator',
  category: 'cardiac',
  title: { fr: 'Utiliser un défibrillateur', en: 'Using a defibrillator' },
  summary: { fr: 'Allumez-le : sa voix vous guide', en: 'Switch it on: its voice guides you' },
  keywords: {
    fr: [
      'DAE',
      'DSA',
      'DEA',
      'défibrillateur',
      'défibrillation',
      'électrodes',
      'patchs',
      'choc électrique',
      'arrêt cardiaque',
      'pacemaker',
    ],
    en: [
      'AED',
      'defib',
      'defibrillator',
      'pads',
      'electrodes',
      'shock',
      'cardiac arrest',
      'restart the heart',
      'pacemaker',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiches 02FT09 et 02PR03 ; Premiers Secours en Équipe, juillet 2026, fiche 05FT16',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheets 02FT09 and 02PR03; reference for teams (Premiers Secours en Équipe), July 2026, sheet 05FT16',
  },
  badge: { fr: 'Étincelle de vie', en: 'Spark of Life' },
  steps: [
    {
      text: {
        fr: 'Allumez le défibrillateur et suivez sa voix.',
        en: 'Switch the defibrillator on and follow its voice.',
      },
      detail: {
        fr: 'Tout le monde peut l’utiliser sur une victime de tout âge qui ne réagit pas et ne respire pas normalement. À deux, l’un continue de masser.',
        en: 'Anyone can use it, on a casualty of any age who is unresponsive and not breathing normally. If there are two of you, one keeps giving compressions.',
      },
      imageAsset: 'defibrillator-switch-on',
      imageDescription: {
        fr: 'Un doigt appuie sur le bouton de marche d’un défibrillateur, qui se met à parler, pendant qu’un témoin masse la victime.',
        en: 'A finger presses the power button of a defibrillator, which starts to speak, while a bystander gives the casualty compressions.',
      },
      productIds: ['aed'],
    },
    {
      text: {
        fr: 'Dénudez la poitrine et séchez-la si elle est mouillée.',
        en: 'Bare the chest and dry it if it is wet.',
      },
      detail: {
        fr: 'Là où iront les électrodes, ôtez tout patch de médicament et rasez vite les poils très denses. Sol mouillé ou métallique : déplacez la victime si possible.',
        en: 'Where the pads will go, peel off any medicine patch and quickly shave very thick hair. On a wet or metal floor, move the casualty if you can.',
      },
      imageAsset: 'defibrillator-bare-chest',
      imageDescription: {
        fr: 'Le sauveteur essuie avec un linge la poitrine mouillée d’une victime dont la chemise est grande ouverte.',
        en: 'The rescuer uses a cloth to wipe the wet chest of a casualty whose shirt is wide open.',
      },
    },
    {
      text: {
        fr: 'Collez une électrode sous sa clavicule droite, l’autre sur son flanc gauche.',
        en: 'Stick one pad under their right collarbone, the other on their left side.',
      },
      detail: {
        fr: 'Suivez leur dessin : à gauche, 5 à 10 cm sous l’aisselle, en évitant le sein. Boîtier sous la peau (bosse, cicatrice) : collez à environ 8 cm de lui.',
        en: 'Follow their pictures: the left one goes 5 to 10 cm below the armpit, clear of the breast. Keep about 8 cm away from an implanted device (a lump or scar).',
      },
      imageAsset: 'defibrillator-pads',
      imageDescription: {
        fr: 'Buste d’une femme vu de face, avec une électrode sous sa clavicule droite et l’autre sur son flanc gauche, sous l’aisselle.',
        en: 'A woman’s chest seen from the front, with one pad under her right collarbone and the other on her left side, below the armpit.',
      },
    },
    {
      text: {
        fr: 'Enfant ou bébé : utilisez les électrodes enfant ou le mode enfant.',
        en: 'For a child or baby, use child pads or child mode.',
      },
      detail: {
        fr: 'Placez les électrodes comme sur leur dessin. Sans électrodes ni mode enfant, collez celles pour adulte : une au milieu de la poitrine, l’autre au milieu du dos.',
        en: 'Place the pads as their pictures show. If you have neither, use adult pads: one in the middle of the chest, one in the middle of the back.',
      },
      imageAsset: 'defibrillator-pads-child',
      imageDescription: {
        fr: 'Un enfant vu de face puis de dos, avec une électrode au milieu de la poitrine et l’autre au milieu du dos.',
        en: 'A child seen from the front and from behind, with one pad in the middle of the chest and the other in the middle of the back.',
      },
    },
    {
      text: {
        fr: 'Écartez tout le monde pendant l’analyse et le choc.',
        en: 'Keep everyone clear during the analysis and the shock.',
      },
      detail: {
        fr: 'Branchez les électrodes si besoin, puis ne touchez plus la victime. Si un choc est utile, l’appareil le délivre seul ou vous dit d’appuyer sur le bouton.',
        en: 'Plug the pads in if needed, then keep your hands off the casualty. If a shock is needed, the device gives it by itself or tells you to press the button.',
      },
      imageAsset: 'defibrillator-stand-clear',
      imageDescription: {
        fr: 'Mains levées, le sauveteur et un témoin restent hors d’une zone rouge tracée autour de la victime, reliée au défibrillateur surmonté d’un éclair.',
        en: 'With hands raised, the rescuer and a bystander stay outside a red zone round the casualty, who is connected to a defibrillator under a lightning bolt.',
      },
    },
    {
      text: {
        fr: 'Reprenez aussitôt le massage, qu’il y ait eu un choc ou non.',
        en: 'Restart compressions at once, whether or not there was a shock.',
      },
      detail: {
        fr: 'N’attendez pas que l’appareil le dise : sa prochaine analyse aura lieu environ 2 minutes plus tard. « Choc non recommandé » ne veut pas dire que tout va bien.',
        en: 'Don’t wait for the device to tell you: its next analysis is about 2 minutes away. “No shock advised” does not mean all is well.',
      },
      imageAsset: 'defibrillator-resume',
      imageDescription: {
        fr: 'Bras tendus, le sauveteur masse une victime qui porte toujours les deux électrodes reliées au défibrillateur.',
        en: 'With straight arms, the rescuer gives compressions to a casualty who still has both pads on, connected to the defibrillator.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Ne décollez pas les électrodes et n’éteignez pas l’appareil.',
        en: 'Do not take the pads off or switch the device off.',
      },
      detail: {
        fr: 'Laissez tout en place jusqu’à l’arrivée des secours, même si la victime respire de nouveau. N’utilisez pas l’appareil près d’un gaz inflammable.',
        en: 'Leave everything in place until the crew arrives, even if the casualty starts breathing again. Do not use the device near flammable gas.',
      },
      imageAsset: 'defibrillator-avoid',
      imageDescription: {
        fr: 'Les deux électrodes restent collées sur la victime. Geste barré : une main décolle une électrode.',
        en: 'Both pads stay on the casualty. Struck through: a hand peels a pad off.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'defibrillator-bare-chest',
      caption: { fr: 'Dénuder la poitrine', en: 'Bare the chest' },
    },
    {
      imageAsset: 'defibrillator-pads',
      caption: { fr: 'Coller les électrodes', en: 'Stick the pads on' },
    },
    {
      imageAsset: 'defibrillator-stand-clear',
      caption: { fr: 'S’écarter pour l’analyse', en: 'Stand clear for the analysis' },
    },
  ],
  quiz: [
    {
      id: 'defibrillator-untrained',
      prompt: {
        fr: 'Un collègue est en arrêt cardiaque. Le défibrillateur est là, mais personne n’est formé. Que faites-vous ?',
        en: 'A colleague is in cardiac arrest. The defibrillator is here, but nobody is trained. What do you do?',
      },
      choices: [
        { fr: 'J’attends un médecin pour l’allumer', en: 'Wait for a doctor to switch it on' },
        { fr: 'Je l’allume et j’obéis à sa voix', en: 'Switch it on and do as it says' },
        {
          fr: 'Je m’en passe, pour éviter un choc inutile',
          en: 'Leave it, to avoid a needless shock',
        },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Tout le monde peut utiliser un défibrillateur. Il vous guide et ne choque que si c’est utile.',
        en: 'Anyone can use a defibrillator. It guides you, and only shocks when a shock is needed.',
      },
    },
    {
      id: 'defibrillator-pad-position',
      prompt: {
        fr: 'Une femme est en arrêt cardiaque, poitrine nue et sèche. Où collez-vous les électrodes ?',
        en: 'A woman is in cardiac arrest, her chest bare and dry. Where do you stick the pads?',
      },
      choices: [
        {
          fr: 'Sous sa clavicule droite et sur son flanc gauche',
          en: 'Under her right collarbone and on her left side',
        },
        {
          fr: 'Côte à côte sur son sein gauche, près du cœur',
          en: 'Side by side on her left breast, near the heart',
        },
        {
          fr: 'Sous sa clavicule gauche et sur son ventre',
          en: 'Under her left collarbone and on her belly',
        },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Ainsi placées, les électrodes encadrent le cœur. Celle de gauche se colle 5 à 10 cm sous l’aisselle, en évitant le sein.',
        en: 'Placed like this, the pads have the heart between them. The left one goes 5 to 10 cm below the armpit, clear of the breast.',
      },
    },
    {
      id: 'defibrillator-child-pads',
      prompt: {
        fr: 'Un enfant de 3 ans est en arrêt cardiaque. L’appareil n’a ni mode enfant ni électrodes enfant. Que faites-vous de celles pour adulte ?',
        en: 'A 3-year-old is in cardiac arrest. The device has no child mode or child pads. What do you do with the adult pads?',
      },
      choices: [
        { fr: 'Je les découpe à sa taille', en: 'Cut them down to the child’s size' },
        {
          fr: 'Je les laisse de côté et je me contente de masser',
          en: 'Put them aside and rely on compressions alone',
        },
        {
          fr: 'J’en colle une devant, l’autre dans le dos',
          en: 'Stick one on the chest, one on the back',
        },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Faute de matériel pour enfant, on utilise les électrodes pour adulte : une au milieu de la poitrine, l’autre au milieu du dos. Elles encadrent ainsi le cœur.',
        en: 'With no child equipment, use the adult pads: one in the middle of the chest, one in the middle of the back. That puts the heart between them.',
      },
    },
    {
      id: 'defibrillator-analysis',
      prompt: {
        fr: 'L’appareil annonce : « Analyse en cours ». Que faites-vous ?',
        en: 'The device says “Analysing heart rhythm”. What do you do?',
      },
      choices: [
        { fr: 'Je continue de masser la victime', en: 'Carry on with the compressions' },
        {
          fr: 'Je veille à ce que personne ne touche la victime',
          en: 'Make sure nobody touches the casualty',
        },
        {
          fr: 'Je tiens la victime par les épaules pour le choc',
          en: 'Hold the casualty down for the shock',
        },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Personne ne touche la victime pendant l’analyse ni pendant le choc. L’appareil doit pouvoir examiner le cœur sans être perturbé.',
        en: 'Nobody touches the casualty during the analysis or the shock. The device needs to read the heart undisturbed.',
      },
    },
    {
      id: 'defibrillator-no-shock',
      prompt: {
        fr: 'L’appareil annonce : « Choc non recommandé ». La victime ne respire toujours pas. Que faites-vous ?',
        en: 'The device says “No shock advised”. The casualty is still not breathing. What do you do?',
      },
      choices: [
        { fr: 'Je reprends le massage', en: 'Restart compressions' },
        { fr: 'J’attends l’analyse suivante', en: 'Wait for the next analysis' },
        { fr: 'Je la tourne sur le côté', en: 'Roll them onto their side' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Ce message ne veut pas dire que le cœur est reparti. Avec ou sans choc, reprenez aussitôt le massage.',
        en: 'That message doesn’t mean the heart has restarted. Shock or no shock, go straight back to compressions.',
      },
    },
    {
      id: 'defibrillator-recovery',
      prompt: {
        fr: 'Après un choc et du massage, la victime respire normalement. Que faites-vous du défibrillateur ?',
        en: 'After a shock and more compressions, the casualty is breathing normally. What do you do with the defibrillator?',
      },
      choices: [
        {
          fr: 'Je l’éteins et je décolle les deux électrodes',
          en: 'Switch it off and peel the pads away',
        },
        { fr: 'Je l’éteins, électrodes en place', en: 'Switch it off, pads in place' },
        { fr: 'Je le laisse allumé, électrodes en place', en: 'Leave it running, pads in place' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Le cœur peut s’arrêter de nouveau. L’appareil reste allumé et relié à la victime jusqu’à l’arrivée des secours.',
        en: 'The heart could stop again. The device stays on and attached until the crew arrives.',
      },
    },
  ],
};
