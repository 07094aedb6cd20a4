import type { Guide } from '@/src/guides/guide';

export const alert: Guide = {
  id: 'alert',
  category: 'basics',
  title: { fr: 'Alerter les secours', en: 'Calling for help' },
  summary: { fr: 'Quel numéro appeler, et quoi dire', en: 'Which number to call, and what to say' },
  keywords: {
    fr: [
      'numéro d’urgence',
      'appeler',
      'SAMU',
      'pompiers',
      'ambulance',
      'police',
      '15',
      '18',
      '112',
      '114',
      'sourd',
      'centre antipoison',
      'intoxication',
      'produit avalé',
      'suicide',
    ],
    en: [
      'emergency number',
      'phone',
      'ambulance',
      'fire brigade',
      'police',
      'SAMU',
      '15',
      '18',
      '112',
      '114',
      'deaf',
      'poison centre',
      'poisoning',
      'swallowed a chemical',
      'suicide',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, « Alerte », pages 11 et 12 ; autres numéros : Service-Public, Urgence 114, 3114.fr et centres-antipoison.net',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, “Alerte”, pages 11 and 12; other numbers: Service-Public, Urgence 114, 3114.fr and centres-antipoison.net',
  },
  badge: { fr: 'Voix claire', en: 'Clear Voice' },
  steps: [
    {
      text: {
        fr: 'Appelez le 15, le 18 ou le 112 : c’est gratuit.',
        en: 'Call 15, 18 or 112: they are free, day and night.',
      },
      detail: {
        fr: 'Jour et nuit, le 15 répond aux urgences médicales, le 18 (pompiers) aux accidents et aux incendies. Le 112 sert pour toute urgence, en France et dans toute l’Union européenne.',
        en: '15 is for medical emergencies, and 18 (the fire brigade) for accidents and fires. 112 is for any emergency, in France and across the European Union.',
      },
      imageAsset: 'alert-call',
      imageDescription: {
        fr: 'Gros plan sur une main qui tient un téléphone affichant les numéros 15, 18 et 112.',
        en: 'Close-up of a hand holding a phone that shows the numbers 15, 18 and 112.',
      },
    },
    {
      text: {
        fr: 'Si vous ne pouvez pas entendre ou parler, écrivez au 114.',
        en: 'If you can’t hear or speak, text 114.',
      },
      detail: {
        fr: 'Par texto ou avec l’application Urgence 114, donnez l’adresse exacte, votre nom et la situation. Il sert aussi aux victimes de violences familiales qui ne peuvent pas parler.',
        en: 'By text or in the Urgence 114 app, give the exact address, who you are and what is happening. It is also for victims of domestic violence who can’t speak aloud.',
      },
      imageAsset: 'alert-text',
      imageDescription: {
        fr: 'Deux pouces écrivent sur un téléphone qui affiche le nombre 114 au-dessus de bulles de messages.',
        en: 'Two thumbs type on a phone that shows the number 114 above message bubbles.',
      },
    },
    {
      text: {
        fr: 'Dites ce qui se passe et où vous êtes, le plus précisément possible.',
        en: 'Say what has happened and exactly where you are.',
      },
      detail: {
        fr: 'Donnez aussi votre numéro de téléphone et le nombre de victimes. Sur l’autoroute, les bornes orange indiquent d’elles-mêmes leur position.',
        en: 'Also give your phone number and the number of casualties. On a motorway, the orange call boxes send their own location.',
      },
      imageAsset: 'alert-explain',
      imageDescription: {
        fr: 'Près d’une victime assise, le sauveteur téléphone en regardant le numéro d’une maison, avec un repère de carte dans une bulle.',
        en: 'Next to a seated casualty, the rescuer makes a call while looking at a house number, with a map pin in a speech bubble.',
      },
    },
    {
      text: {
        fr: 'Répondez aux questions et suivez les consignes des secours.',
        en: 'Answer the dispatcher’s questions and follow their instructions.',
      },
      detail: {
        fr: 'Le haut-parleur vous laisse les mains libres. Si un témoin appelle pour vous, dites-lui quoi dire, puis vérifiez qu’il l’a bien fait.',
        en: 'Using the speaker leaves your hands free. If a bystander calls for you, tell them what to say, then check that the call was made.',
      },
      imageAsset: 'alert-listen',
      imageDescription: {
        fr: 'À genoux, une main sur l’épaule d’une victime assise, le sauveteur écoute un téléphone sur haut-parleur, dont la bulle montre une personne portant un micro-casque.',
        en: 'Kneeling with a hand on a seated casualty’s shoulder, the rescuer listens to a phone on speaker, whose bubble shows a dispatcher in a headset.',
      },
    },
    {
      text: {
        fr: 'Envoyez quelqu’un accueillir les secours et restez auprès de la victime.',
        en: 'Send someone to meet the crew, and stay with the casualty.',
      },
      detail: {
        fr: 'Parlez-lui, protégez-la du froid, de la chaleur et des intempéries. Rappelez si son état s’aggrave.',
        en: 'Talk to them and shelter them from cold, heat and bad weather. Call back if they get worse.',
      },
      imageAsset: 'alert-meet',
      imageDescription: {
        fr: 'Devant la porte d’un immeuble, un témoin fait de grands signes à une ambulance qui approche.',
        en: 'Outside the door of a building, a bystander waves to an approaching ambulance.',
      },
    },
    {
      text: {
        fr: 'Produit toxique avalé : appelez un centre antipoison sans attendre les symptômes.',
        en: 'If poison is swallowed, call a poison centre without waiting for symptoms.',
      },
      detail: {
        fr: 'Composez le 01 45 42 59 59, ou le 15 si la personne ne réagit pas ou ne respire pas. Gardez l’emballage, ne la faites ni vomir ni boire, pas même du lait.',
        en: 'Dial 01 45 42 59 59, or 15 if the person is unresponsive or not breathing. Keep the packaging, and don’t make them vomit or give any drink, even milk.',
      },
      imageAsset: 'alert-poison',
      imageDescription: {
        fr: 'Face à un enfant assis, le sauveteur appelle le 01 45 42 59 59 en lisant l’étiquette d’un flacon de produit ménager.',
        en: 'Facing a seated child, the rescuer calls 01 45 42 59 59 while reading the label on a bottle of household cleaner.',
      },
    },
    {
      text: {
        fr: 'Pour une urgence en mer vue de la côte, appelez le 196.',
        en: 'For an emergency at sea seen from the shore, call 196.',
      },
      detail: {
        fr: 'Autres numéros : le 17 pour la police, le 191 pour un avion en détresse, le 3114 pour la prévention du suicide. À terre, si une vie est en danger, appelez le 15 ou le 112.',
        en: 'Other numbers: 17 for the police, 191 for an aircraft in distress, 3114 for suicide prevention. On land, if a life is at risk, call 15 or 112.',
      },
      imageAsset: 'alert-other-numbers',
      imageDescription: {
        fr: 'Depuis le rivage, le sauveteur téléphone sous le nombre 196 en montrant un voilier chaviré.',
        en: 'From the shore, the rescuer makes a call under the number 196 and points to a capsized sailing boat.',
      },
    },
    {
      text: {
        fr: 'Ne raccrochez pas avant qu’on vous le dise.',
        en: 'Do not hang up until you are told to.',
      },
      detail: {
        fr: 'Les secours peuvent avoir d’autres questions ou des gestes à vous indiquer. N’appelez pas le 114 comme un numéro ordinaire : écrivez-lui.',
        en: 'The dispatcher may have more questions or instructions for you. Do not ring 114 like an ordinary number: write to it.',
      },
      imageAsset: 'alert-avoid',
      imageDescription: {
        fr: 'Geste barré : un doigt appuie sur le bouton rouge qui met fin à un appel au 112.',
        en: 'Struck through: a finger presses the red button that ends a call to 112.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'alert-call', caption: { fr: 'Composer le numéro', en: 'Dial the number' } },
    {
      imageAsset: 'alert-explain',
      caption: { fr: 'Décrire la situation', en: 'Describe what has happened' },
    },
    { imageAsset: 'alert-meet', caption: { fr: 'Accueillir les secours', en: 'Meet the crew' } },
  ],
  quiz: [
    {
      id: 'alert-medical',
      prompt: {
        fr: 'Chez vous, votre père se sent soudain très mal. Quel numéro appelez-vous ?',
        en: 'At home, your father suddenly feels very ill. Which number do you call?',
      },
      choices: [
        { fr: 'Le 17', en: '17' },
        { fr: 'Le 15', en: '15' },
        { fr: 'Le 196', en: '196' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le 15 répond aux urgences médicales, gratuitement, jour et nuit. Le 17 est celui de la police, le 196 celui des urgences en mer.',
        en: '15 takes medical emergencies, free of charge, day and night. 17 is the police, and 196 is for emergencies at sea.',
      },
    },
    {
      id: 'alert-deaf',
      prompt: {
        fr: 'Une personne sourde est seule face à une urgence. Comment peut-elle alerter ?',
        en: 'A deaf person is alone in an emergency. How can they get help?',
      },
      choices: [
        { fr: 'En envoyant un texto au 114', en: 'By sending a text to 114' },
        { fr: 'En passant un appel vocal au 114', en: 'By making a voice call to 114' },
        { fr: 'En écrivant au 3114', en: 'By writing to 3114' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Le 114 se contacte par texto ou avec l’application Urgence 114. Ce n’est pas une ligne vocale ordinaire.',
        en: 'You reach 114 by text or through the Urgence 114 app. It is not an ordinary voice line.',
      },
    },
    {
      id: 'alert-message',
      prompt: {
        fr: 'Vous appelez pour un cycliste renversé. Quelle information est indispensable ?',
        en: 'You are calling about a cyclist who has been knocked over. Which piece of information is essential?',
      },
      choices: [
        { fr: 'Le nom du responsable', en: 'Who was to blame for it' },
        { fr: 'L’assurance du cycliste', en: 'Who insures the cyclist' },
        { fr: 'Le lieu exact de l’accident', en: 'Exactly where it happened' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Sans lieu précis, les secours perdent du temps à vous chercher. Dites aussi ce qui s’est passé, le nombre de victimes et votre numéro.',
        en: 'Without an exact location, the crew loses time looking for you. Also give what happened, the number of casualties and your phone number.',
      },
    },
    {
      id: 'alert-hang-up',
      prompt: {
        fr: 'Vous avez donné l’adresse et décrit la situation. Quand raccrochez-vous ?',
        en: 'You have given the address and described what happened. When do you hang up?',
      },
      choices: [
        { fr: 'Aussitôt, pour libérer la ligne', en: 'At once, to free up the line' },
        { fr: 'Quand on me le demande', en: 'When I am told that I can' },
        { fr: 'Dès que j’entends la sirène', en: 'As soon as I hear the siren' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Les secours peuvent encore avoir des questions ou des gestes à vous indiquer. Ce sont eux qui mettent fin à l’appel.',
        en: 'The dispatcher may still have questions or instructions for you. They decide when the call ends.',
      },
    },
    {
      id: 'alert-delegate',
      prompt: {
        fr: 'Vous vous occupez d’une victime et avez envoyé un passant appeler les secours. Il revient. Que faites-vous ?',
        en: 'You are looking after a casualty and sent a passer-by to call for help. He comes back. What do you do?',
      },
      choices: [
        { fr: 'Je vérifie qu’il a bien appelé', en: 'Check that he made the call' },
        { fr: 'Je suppose que c’est fait', en: 'Assume that help is coming' },
        { fr: 'Je lui dis qu’il peut partir', en: 'Tell him that he can go' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Si l’appel n’a pas abouti, personne ne viendra. Vérifiez toujours, puis envoyez-le accueillir les secours.',
        en: 'If the call didn’t go through, nobody is coming. Always check, then send him to meet the crew.',
      },
    },
    {
      id: 'alert-poison',
      prompt: {
        fr: 'Un enfant a avalé du produit ménager. Il semble aller bien. Que faites-vous ?',
        en: 'A child has swallowed some household cleaner but seems fine. What do you do?',
      },
      choices: [
        { fr: 'Je lui fais boire un grand verre de lait', en: 'Give them a glass of milk' },
        { fr: 'Je le fais vomir le plus vite possible', en: 'Make them sick straight away' },
        { fr: 'J’appelle un centre antipoison', en: 'Call a poison centre' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Appelez sans attendre les symptômes et gardez l’emballage. Faire vomir ou faire boire, même du lait, peut aggraver son état.',
        en: 'Call without waiting for symptoms, and keep the packaging. Vomiting or any drink, even milk, can make things worse.',
      },
    },
  ],
};
