import type { Guide } from '@/src/guides/guide';

export const fractures: Guide = {
  id: 'fractures',
  category: 'injury',
  title: { fr: 'Fracture, choc à la tête', en: 'Fractures and head injury' },
  summary: {
    fr: 'Membre, tête, cou ou dos : ne rien bouger',
    en: 'Limb, head, neck or back: keep it still',
  },
  keywords: {
    fr: [
      'chute',
      'tombé',
      'os cassé',
      'bras cassé',
      'jambe cassée',
      'entorse',
      'cheville tordue',
      'luxation',
      'épaule déboîtée',
      'traumatisme crânien',
      'bosse',
      'commotion',
      'coup du lapin',
      'colonne vertébrale',
      'casque',
    ],
    en: [
      'fall',
      'fell',
      'broken bone',
      'broken arm',
      'broken leg',
      'sprain',
      'twisted ankle',
      'dislocated',
      'bump on the head',
      'concussion',
      'whiplash',
      'neck injury',
      'spine',
      'helmet',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR08 ; Premiers Secours en Équipe, juillet 2026, fiches 07AC09, 07PR07 et 07FT05',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR08; reference for teams (Premiers Secours en Équipe), July 2026, sheets 07AC09, 07PR07 and 07FT05',
  },
  badge: { fr: 'Point d’appui', en: 'Rock Steady' },
  steps: [
    {
      text: {
        fr: 'Après un choc, cherchez douleur vive, gonflement ou déformation, sans déplacer la personne.',
        en: 'Without moving the person, look for sharp pain, swelling or a misshapen limb.',
      },
      detail: {
        fr: 'Un membre qui bouge peut être cassé. Un saignement abondant ou un arrêt cardiaque passe avant tout le reste.',
        en: 'A limb that moves can still be broken. Heavy bleeding or cardiac arrest comes before anything else.',
      },
      imageAsset: 'fractures-signs',
      imageDescription: {
        fr: 'Près d’un escabeau renversé, le sauveteur regarde sans la toucher la jambe gonflée d’une personne étendue au sol.',
        en: 'Beside a toppled stepladder, the rescuer looks at the swollen leg of a person on the ground without touching it.',
      },
      links: [{ to: 'guide', guideId: 'bleeding' }, { to: 'cpr' }],
    },
    {
      text: {
        fr: 'Demandez-lui fermement de ne pas bouger la partie blessée.',
        en: 'Tell them firmly to keep the injured part still.',
      },
      detail: {
        fr: 'Si elle a mal au cou ou au dos, la moelle épinière peut être menacée. Dites-lui de rester immobile, sans bouger la tête.',
        en: 'Neck or back pain means the spinal cord may be at risk. Tell them to stay still and not move their head.',
      },
      imageAsset: 'fractures-keep-still',
      imageDescription: {
        fr: 'Paume levée, le sauveteur fait signe de ne pas bouger à une personne allongée qui a mal au cou. À côté, une tête qui bouge est barrée.',
        en: 'With a raised palm, the rescuer signals to keep still to a person lying with a painful neck. Beside them, a moving head is struck through.',
      },
    },
    {
      text: {
        fr: 'Protégez-la du froid ou du soleil, et appelez le 15 ou le 112.',
        en: 'Shelter them from cold or sun, and call 15 or 112.',
      },
      detail: {
        fr: 'Décrivez l’accident et l’endroit douloureux. Appelez aussitôt pour un enfant tombé de plus haut que sa taille.',
        en: 'Say what happened and where it hurts. Call at once for a child who fell from more than their own height.',
      },
      imageAsset: 'fractures-call',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15 près de la personne restée au pied de l’escabeau, sous une couverture de survie.',
        en: 'The rescuer calls 15 beside the person, who is still at the foot of the stepladder, under a foil blanket.',
      },
      productIds: ['foil-blanket'],
    },
    {
      text: {
        fr: 'Si elle ne répond plus mais respire normalement, gardez-la sur le dos.',
        en: 'If they stop responding but breathe normally, keep them on their back.',
      },
      detail: {
        fr: 'Maintenez son menton levé ; si elle vomit, tournez-la sur le côté, tête, cou et tronc alignés. Sans respiration normale, commencez le massage cardiaque.',
        en: 'Keep the chin lifted; if they vomit, roll them onto their side with head, neck and body in line. If breathing isn’t normal, start chest compressions.',
      },
      imageAsset: 'fractures-airway',
      imageDescription: {
        fr: 'Près de l’escabeau renversé, une main sur le front, le sauveteur maintient levé le menton d’une personne sur le dos, les yeux fermés.',
        en: 'By the toppled stepladder, with a hand on the forehead, the rescuer holds up the chin of a person lying on their back with eyes closed.',
      },
      links: [{ to: 'guide', guideId: 'unconscious' }, { to: 'cpr' }],
    },
    {
      text: {
        fr: 'Surveillez-la : après un choc, des signes graves peuvent apparaître des heures plus tard.',
        en: 'Keep watching them: serious signs can appear hours after a blow.',
      },
      detail: {
        fr: 'Méfiez-vous d’un coup à la tête, à la poitrine ou au ventre. Perte de connaissance, vomissement, somnolence, agitation, mal de ventre ou mal de tête qui dure : appelez le 15.',
        en: 'Be wary of any blow to the head, chest or belly. Call 15 for a blackout, vomiting, drowsiness, agitation, belly pain or a lasting headache.',
      },
      imageAsset: 'fractures-watch',
      imageDescription: {
        fr: 'Sous une horloge, le sauveteur parle à un enfant allongé qui a une bosse au front.',
        en: 'Under a clock, the rescuer talks to a child lying down with a bump on the forehead.',
      },
    },
    {
      text: {
        fr: 'Soulagez un membre avec du froid dans un linge, 20 minutes au plus.',
        en: 'Ease an injured limb with a cloth-wrapped cold pack, for 20 minutes at most.',
      },
      detail: {
        fr: 'Seulement si la peau est intacte et la personne consciente. Elle peut tenir elle-même un bras blessé contre sa poitrine.',
        en: 'Only do this if the skin is unbroken and they are conscious. They can hold an injured arm against their chest themselves.',
      },
      imageAsset: 'fractures-cold',
      imageDescription: {
        fr: 'Une personne tient une poche de froid enveloppée d’un linge sur son avant-bras, 20 minutes au plus.',
        en: 'A person holds a cloth-wrapped cold pack on their forearm for 20 minutes at most.',
      },
      productIds: ['cold-pack'],
    },
    {
      text: {
        fr: 'Ne redressez pas un membre et ne remettez pas une articulation en place.',
        en: 'Do not straighten a limb or push a joint back into place.',
      },
      detail: {
        fr: 'Ne faites ni asseoir ni marcher la personne, ne fabriquez pas d’attelle, ne touchez pas un os visible. Laissez un casque en place et demandez conseil aux secours, en signalant aussitôt une respiration anormale.',
        en: 'Don’t sit them up, make them walk, make a splint or touch visible bone. Leave a helmet on and ask the dispatcher, saying at once if breathing isn’t normal.',
      },
      imageAsset: 'fractures-avoid',
      imageDescription: {
        fr: 'Geste barré : deux mains tirent sur une jambe déformée pour la redresser.',
        en: 'Struck through: two hands pull on a misshapen leg to straighten it.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'fractures-signs',
      caption: { fr: 'Repérer la blessure', en: 'Spot the injury' },
    },
    {
      imageAsset: 'fractures-keep-still',
      caption: { fr: 'Dire de rester immobile', en: 'Tell them to keep still' },
    },
    {
      imageAsset: 'fractures-call',
      caption: { fr: 'Couvrir et appeler', en: 'Cover them and call' },
    },
    {
      imageAsset: 'fractures-watch',
      caption: { fr: 'Guetter une aggravation', en: 'Watch for any worsening' },
    },
  ],
  quiz: [
    {
      id: 'fractures-misshapen-leg',
      prompt: {
        fr: 'Après un tacle, la jambe d’un joueur est déformée. Que faites-vous en attendant les secours ?',
        en: 'After a tackle, a player’s leg is bent out of shape. What do you do while waiting for help?',
      },
      choices: [
        { fr: 'Je la laisse comme elle est', en: 'Leave it just as it is' },
        { fr: 'Je la redresse tout doucement', en: 'Straighten it very gently' },
        { fr: 'Je le fais marcher jusqu’au banc', en: 'Help him hobble to the bench' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Tout mouvement peut aggraver la blessure. Demandez-lui de ne pas bouger et protégez-le du froid.',
        en: 'Any movement can make the injury worse. Tell him to keep still and shelter him from the cold.',
      },
    },
    {
      id: 'fractures-neck-pain',
      prompt: {
        fr: 'Tombée d’une échelle, votre voisine a mal au cou. Que lui demandez-vous ?',
        en: 'Your neighbour has fallen off a ladder and her neck hurts. What do you ask her to do?',
      },
      choices: [
        { fr: 'De s’asseoir très lentement', en: 'Sit up very slowly' },
        { fr: 'De rester sans bouger la tête', en: 'Keep her head completely still' },
        { fr: 'De tourner la tête pour voir', en: 'Turn her head to test it' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Une douleur au cou peut signaler un risque pour la moelle épinière. Ne la déplacez pas et appelez.',
        en: 'Neck pain can mean the spinal cord is at risk. Don’t move her, and call for help.',
      },
    },
    {
      id: 'fractures-late-signs',
      prompt: {
        fr: 'Votre fils s’est cogné la tête, sans s’évanouir. Deux heures après, il vomit et somnole. Que faites-vous ?',
        en: 'Your son hit his head but didn’t black out. Two hours later he vomits and is drowsy. What do you do?',
      },
      choices: [
        { fr: 'Je le couche jusqu’à demain', en: 'Put him to bed until morning' },
        { fr: 'Je mets juste du froid', en: 'Just cool the bump' },
        { fr: 'J’appelle aussitôt le 15', en: 'Call 15 straight away' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Après un coup à la tête, des signes graves peuvent apparaître tard, même sans perte de connaissance.',
        en: 'After a blow to the head, serious signs can come late, even when there was no blackout.',
      },
    },
    {
      id: 'fractures-still-moves',
      prompt: {
        fr: 'La cheville d’une amie est gonflée et très douloureuse, mais elle bouge. Peut-elle être cassée ?',
        en: 'A friend’s ankle is swollen and very painful, but she can move it. Could it be broken?',
      },
      choices: [
        { fr: 'Oui, elle doit la garder immobile', en: 'Yes, so she needs to keep it still' },
        { fr: 'Oui, qu’elle marche pour voir', en: 'Yes, so she should walk to check' },
        { fr: 'Non, puisqu’elle peut la bouger', en: 'No, because she can move it' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Un membre cassé peut parfois bouger. Marcher pour le tester risque d’aggraver la blessure.',
        en: 'A broken limb can sometimes still move. Walking to test it may make the injury worse.',
      },
    },
    {
      id: 'fractures-cold-pack',
      prompt: {
        fr: 'Un collègue s’est tordu le poignet, sans plaie. Comment appliquez-vous une poche de froid ?',
        en: 'A colleague has twisted his wrist, and the skin is unbroken. How do you apply a cold pack?',
      },
      choices: [
        { fr: 'À même la peau, 20 minutes au plus', en: 'On bare skin, 20 minutes at most' },
        { fr: 'Dans un linge, 20 minutes au plus', en: 'In a cloth, 20 minutes at most' },
        { fr: 'Dans un linge, 45 minutes au moins', en: 'In a cloth, 45 minutes at least' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le froid soulage, mais il peut abîmer la peau : toujours dans un linge, et pas plus de 20 minutes.',
        en: 'Cold eases pain but can harm the skin: always use a cloth, and stop within 20 minutes.',
      },
    },
    {
      id: 'fractures-unresponsive',
      prompt: {
        fr: 'Après une chute, un homme ne répond pas mais respire normalement. Selon la référence française de 2026, comment l’installer ?',
        en: 'After a fall, a man is unresponsive but breathing normally. Under the 2026 French reference, how do you position him?',
      },
      choices: [
        { fr: 'Sur le côté, bouche ouverte', en: 'On his side, with his mouth open' },
        { fr: 'Assis, la tête droite', en: 'Sitting, head upright' },
        { fr: 'Sur le dos, menton levé', en: 'On his back, chin lifted' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Un blessé reste sur le dos, menton levé pour laisser passer l’air. Ne le tournez que s’il vomit ou si les secours le demandent.',
        en: 'An injured person stays on their back, chin lifted to let air through. Only roll him if he vomits or the dispatcher says so.',
      },
    },
  ],
};
