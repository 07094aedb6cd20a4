import type { Guide } from '@/src/guides/guide';

export const heatCold: Guide = {
  id: 'heat-cold',
  category: 'environment',
  title: { fr: 'Coup de chaleur, hypothermie', en: 'Heatstroke and hypothermia' },
  summary: {
    fr: 'Refroidir vite, réchauffer en douceur',
    en: 'Cool them fast, or warm them gently',
  },
  keywords: {
    fr: [
      'coup de chaleur',
      'canicule',
      'insolation',
      'trop chaud',
      'soleil',
      'déshydratation',
      'hyperthermie',
      'crampes',
      'froid',
      'frissons',
      'grelotte',
      'gelé',
      'gelure',
      'neige',
    ],
    en: [
      'heat stroke',
      'heatwave',
      'sunstroke',
      'heat exhaustion',
      'too hot',
      'overheating',
      'dehydrated',
      'cramps',
      'too cold',
      'shivering',
      'freezing',
      'frostbite',
      'snow',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, fiche 02PR05 ; Premiers Secours en Équipe, juillet 2026, fiches 05FT06, 08AC05, 08AC06, 08PR06, 08PR07, 08PR08 et 08FT03',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, sheet 02PR05; reference for teams (Premiers Secours en Équipe), July 2026, sheets 05FT06, 08AC05, 08AC06, 08PR06, 08PR07, 08PR08 and 08FT03',
  },
  badge: { fr: 'Quatre saisons', en: 'All-Weather Friend' },
  steps: [
    {
      text: {
        fr: 'Chaleur : mettez la personne au repos, dans un endroit frais et aéré.',
        en: 'Heat: have the person rest somewhere cool and airy.',
      },
      detail: {
        fr: 'Mal de tête, vertiges, nausées ou crampes doivent vous alerter. Si elle est confuse, titube ou s’effondre, c’est un coup de chaleur, même si elle transpire.',
        en: 'Headache, dizziness, nausea and cramps are warnings. If they are confused, stagger or collapse, it is heatstroke, even if they are sweating.',
      },
      imageAsset: 'heat-cold-shade',
      imageDescription: {
        fr: 'Sous un grand soleil, le sauveteur aide une personne rouge et en sueur à s’asseoir à l’ombre d’un arbre.',
        en: 'Under a blazing sun, the rescuer helps a flushed, sweating person to sit in the shade of a tree.',
      },
    },
    {
      text: {
        fr: 'Chaleur : déshabillez-la, aspergez-la aussitôt d’eau froide et éventez-la.',
        en: 'Heat: undress them, spray them with cold water at once and fan them.',
      },
      detail: {
        fr: 'Des linges mouillés conviennent aussi. Placez de la glace, dans un tissu, au cou, aux aisselles et à l’aine.',
        en: 'Wet cloths work too. Put ice, wrapped in cloth, at the neck, armpits and groin.',
      },
      imageAsset: 'heat-cold-cool',
      imageDescription: {
        fr: 'Devant un ventilateur, le sauveteur asperge d’eau une personne allongée en short, des poches de froid emballées au cou, aux aisselles et à l’aine.',
        en: 'In front of a fan, the rescuer sprays water on a person lying in shorts, with wrapped cold packs at the neck, armpits and groin.',
      },
      productIds: ['cold-pack'],
    },
    {
      text: {
        fr: 'Chaleur : appelez le 15 sans cesser de la refroidir.',
        en: 'Heat: call 15 while you keep cooling them.',
      },
      detail: {
        fr: 'Indiquez sa température si vous la connaissez. Si les secours approuvent un bain froid, tenez sa tête hors de l’eau et ne la quittez jamais.',
        en: 'Give their temperature if you know it. If the dispatcher agrees to a cold bath, hold their head clear of the water and never leave them.',
      },
      imageAsset: 'heat-cold-call',
      imageDescription: {
        fr: 'À l’ombre d’un arbre, le sauveteur appelle le 15 tout en posant un linge ruisselant sur la personne allongée.',
        en: 'In the shade of a tree, the rescuer calls 15 while laying a dripping cloth on the person lying down.',
      },
    },
    {
      text: {
        fr: 'Chaleur : faites-la boire seulement si elle est bien éveillée et peut avaler.',
        en: 'Heat: give a drink only if they are fully awake and can swallow.',
      },
      detail: {
        fr: 'Donnez de l’eau fraîche, par petites gorgées. Si elle ne répond plus et ne respire pas normalement, commencez le massage cardiaque.',
        en: 'Offer cool water in small sips. If they stop responding and aren’t breathing normally, start chest compressions.',
      },
      imageAsset: 'heat-cold-sips',
      imageDescription: {
        fr: 'Assise à l’ombre, bien éveillée, un linge mouillé sur la nuque, la personne boit un verre d’eau près du sauveteur.',
        en: 'Sitting wide awake in the shade with a wet cloth on their neck, the person sips a glass of water beside the rescuer.',
      },
      links: [{ to: 'cpr' }, { to: 'guide', guideId: 'unconscious' }],
    },
    {
      text: {
        fr: 'Froid : abritez la personne, ôtez doucement ses vêtements mouillés et séchez-la.',
        en: 'Cold: get the person into shelter, gently remove wet clothes and dry them.',
      },
      detail: {
        fr: 'L’hypothermie commence quand le corps passe sous 35 °C. Au début, la personne est éveillée et frissonne.',
        en: 'Hypothermia begins when the body drops below 35 °C. At first, the person is awake and shivering.',
      },
      imageAsset: 'heat-cold-shelter',
      imageDescription: {
        fr: 'Sous un abri, alors qu’il neige dehors, le sauveteur retire la veste trempée d’une personne assise qui grelotte, une serviette sur les épaules.',
        en: 'Under a shelter, with snow falling outside, the rescuer takes a soaked jacket away from a seated, shivering person wrapped in a towel.',
      },
    },
    {
      text: {
        fr: 'Froid : isolez-la du sol, enveloppez-la chaudement, puis appelez le 15.',
        en: 'Cold: insulate them from the ground, wrap them up warmly, then call 15.',
      },
      detail: {
        fr: 'Couvrez aussi sa tête, ses mains et ses pieds. Restez auprès d’elle et surveillez sa respiration.',
        en: 'Cover their head, hands and feet too. Stay with them and watch their breathing.',
      },
      imageAsset: 'heat-cold-wrap',
      imageDescription: {
        fr: 'Le sauveteur appelle le 15 près de la personne allongée sur un tapis, coiffée d’un bonnet et enveloppée jusqu’aux pieds dans une couverture de survie.',
        en: 'The rescuer calls 15 beside the person lying on a mat, wearing a woolly hat and wrapped to the feet in a foil blanket.',
      },
      productIds: ['foil-blanket'],
    },
    {
      text: {
        fr: 'Froid : si elle ne frissonne plus ou devient confuse, gardez-la allongée, sans secousse.',
        en: 'Cold: if shivering stops or they become confused, keep them lying and avoid jolts.',
      },
      detail: {
        fr: 'C’est grave : placez doucement des bouillottes, dans un tissu, au cou, aux aisselles et à l’aine. Sans réponse ni respiration normale, commencez le massage cardiaque.',
        en: 'This is serious: gently put warm bottles, wrapped in cloth, at the neck, armpits and groin. With no response and no normal breathing, start chest compressions.',
      },
      imageAsset: 'heat-cold-warm-bottles',
      imageDescription: {
        fr: 'Vue de dessus : une personne en bonnet est allongée dans une couverture entrouverte, des bouillottes emballées au cou, aux aisselles et à l’aine.',
        en: 'Seen from above, a person in a woolly hat lies in a half-open blanket, with wrapped hot-water bottles at the neck, armpits and groin.',
      },
      links: [{ to: 'cpr' }],
    },
    {
      text: {
        fr: 'Ne donnez jamais d’alcool et ne frottez pas une peau gelée.',
        en: 'Do not give alcohol or rub frostbitten skin.',
      },
      detail: {
        fr: 'Ne posez ni glace ni bouillotte sur la peau nue, et ne faites pas boire une personne somnolente. Un comprimé contre la fièvre ne remplace pas le refroidissement.',
        en: 'Never put ice or heat on bare skin, or give a drink to someone drowsy. A fever tablet is no substitute for cooling.',
      },
      imageAsset: 'heat-cold-avoid',
      imageDescription: {
        fr: 'Geste barré : une main frotte des doigts gelés avec de la neige. À côté, une bouteille d’alcool est barrée aussi.',
        en: 'Struck through: a hand rubs frostbitten fingers with snow. A bottle of spirits beside them is struck through too.',
      },
    },
  ],
  keySteps: [
    {
      imageAsset: 'heat-cold-shade',
      caption: { fr: 'Mettre au frais', en: 'Move somewhere cool' },
    },
    {
      imageAsset: 'heat-cold-cool',
      caption: { fr: 'Déshabiller et asperger', en: 'Undress and spray' },
    },
    {
      imageAsset: 'heat-cold-sips',
      caption: { fr: 'Faire boire si bien éveillée', en: 'Offer sips if safe' },
    },
  ],
  quiz: [
    {
      id: 'heat-cold-confused-runner',
      prompt: {
        fr: 'En pleine canicule, un coureur en sueur titube et tient des propos confus. Vous le mettez à l’ombre. Et ensuite ?',
        en: 'In a heatwave, a sweating runner is staggering and confused. You get him into the shade. What next?',
      },
      choices: [
        { fr: 'Je le refroidis et j’appelle le 15', en: 'Cool him with water and call 15' },
        { fr: 'J’attends, puisqu’il transpire', en: 'Wait, since he is sweating' },
        { fr: 'Je lui donne du paracétamol', en: 'Give him some paracetamol' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'La confusion signale un coup de chaleur, même s’il transpire. Aucun comprimé ne remplace le refroidissement.',
        en: 'Confusion points to heatstroke, even if he is sweating. No tablet replaces cooling.',
      },
    },
    {
      id: 'heat-cold-ice',
      prompt: {
        fr: 'Vous avez de la glace pour refroidir une victime de coup de chaleur. Comment l’utilisez-vous ?',
        en: 'You have some ice to cool a person with heatstroke. How do you use it?',
      },
      choices: [
        {
          fr: 'À même la peau, sur le front et les tempes',
          en: 'On bare skin, across the forehead',
        },
        {
          fr: 'Emballée, au cou, aux aisselles et à l’aine',
          en: 'Wrapped, at the neck, armpits and groin',
        },
        { fr: 'Emballée, aux poignets et aux chevilles', en: 'Wrapped, at the wrists and ankles' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Le cou, les aisselles et l’aine sont les zones à refroidir. Le tissu protège la peau de la glace.',
        en: 'The neck, armpits and groin are the places to cool. The cloth protects the skin from the ice.',
      },
    },
    {
      id: 'heat-cold-drowsy',
      prompt: {
        fr: 'Accablée par la chaleur, votre voisine est très somnolente. Que lui donnez-vous à boire ?',
        en: 'Overcome by the heat, your neighbour is very drowsy. What do you give her to drink?',
      },
      choices: [
        { fr: 'Un grand verre d’eau', en: 'A big glass of water' },
        { fr: 'Une boisson sucrée', en: 'A sugary drink' },
        { fr: 'Rien du tout', en: 'Nothing' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Seule une personne bien éveillée et capable d’avaler peut boire. Refroidissez-la et appelez le 15.',
        en: 'Only someone fully awake and able to swallow may drink. Cool her down and call 15.',
      },
    },
    {
      id: 'heat-cold-soaked-walker',
      prompt: {
        fr: 'Un randonneur trempé grelotte. Vous l’avez mis à l’abri. Que faites-vous ?',
        en: 'A soaked walker is shivering. You have got him into shelter. What do you do?',
      },
      choices: [
        {
          fr: 'J’ôte ses habits mouillés et le couvre',
          en: 'Remove his wet clothes and wrap him up',
        },
        { fr: 'Je lui sers un verre d’alcool fort', en: 'Give him a warming glass of brandy' },
        {
          fr: 'Je le couvre par-dessus ses habits mouillés',
          en: 'Wrap him up with his wet clothes still on',
        },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Des vêtements mouillés continuent de le refroidir, et l’alcool ne réchauffe pas. Séchez-le, couvrez-le et appelez le 15.',
        en: 'Wet clothes keep chilling him, and alcohol doesn’t warm the body. Dry him, wrap him up and call 15.',
      },
    },
    {
      id: 'heat-cold-shivering-stops',
      prompt: {
        fr: 'Une skieuse transie cesse de frissonner et devient confuse. Qu’en concluez-vous ?',
        en: 'A badly chilled skier stops shivering and becomes confused. What does that tell you?',
      },
      choices: [
        { fr: 'Elle commence à se réchauffer', en: 'She is starting to warm up' },
        { fr: 'Son hypothermie s’aggrave', en: 'She is getting worse' },
        { fr: 'Elle a juste sommeil', en: 'She is just sleepy' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'L’arrêt des frissons est un signe de gravité. Gardez-la allongée et appelez le 15 : une secousse peut arrêter son cœur.',
        en: 'When shivering stops, hypothermia is serious. Keep her lying and call 15: a jolt can stop her heart.',
      },
    },
    {
      id: 'heat-cold-frostbite',
      prompt: {
        fr: 'Vous attendez les secours à l’abri. Votre ami a les doigts gelés. Qu’en faites-vous ?',
        en: 'You are waiting for help in a shelter. Your friend’s fingers are frostbitten. What do you do with them?',
      },
      choices: [
        { fr: 'Je les frotte avec de la neige', en: 'Rub them hard with snow' },
        { fr: 'Je les colle contre le radiateur', en: 'Press them on the heater' },
        { fr: 'Je les couvre sans frotter', en: 'Wrap them up gently' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Une peau gelée est fragile : ne la frottez pas et ne la mettez pas au contact d’une source de chaleur.',
        en: 'Frostbitten skin is fragile: don’t rub it or put it against anything hot.',
      },
    },
  ],
};
