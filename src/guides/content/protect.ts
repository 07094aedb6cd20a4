import type { Guide } from '@/src/guides/guide';

export const protect: Guide = {
  id: 'protect',
  category: 'basics',
  title: { fr: 'Protéger', en: 'Making the scene safe' },
  summary: {
    fr: 'Écarter le danger avant de porter secours',
    en: 'Deal with the danger before you help',
  },
  keywords: {
    fr: [
      'danger',
      'sécurité',
      'accident de la route',
      'voiture',
      'autoroute',
      'électrocution',
      'incendie',
      'feu',
      'fumée',
      'fuite de gaz',
      'monoxyde de carbone',
      'attentat',
      'suraccident',
    ],
    en: [
      'danger',
      'safety',
      'car crash',
      'road accident',
      'motorway',
      'electric shock',
      'fire',
      'smoke',
      'gas leak',
      'carbon monoxide',
      'terrorism',
      'hazard',
    ],
  },
  reference: {
    fr: 'Références techniques nationales, Premiers Secours Citoyen, juillet 2026, « Protection », page 10 ; Premiers Secours en Équipe, juillet 2026, fiche 02PR02',
    en: 'French national first-aid reference for the public (Premiers Secours Citoyen), July 2026, “Protection”, page 10; reference for teams (Premiers Secours en Équipe), July 2026, sheet 02PR02',
  },
  badge: { fr: 'Œil de lynx', en: 'Eagle Eye' },
  steps: [
    {
      text: {
        fr: 'Repérez les dangers avant d’approcher : votre sécurité passe d’abord.',
        en: 'Look for danger before you approach: your own safety comes first.',
      },
      detail: {
        fr: 'Pensez à la circulation, au courant, au feu, à la fumée et au gaz. En cas d’attaque, fuyez ou, à défaut, barricadez-vous, puis appelez une fois à l’abri.',
        en: 'Think of traffic, electricity, fire, smoke and gas. In an attack, run or, failing that, barricade yourself in, then call once you are safe.',
      },
      imageAsset: 'protect-look',
      imageDescription: {
        fr: 'Le sauveteur s’arrête à distance et observe une victime au sol, près d’un câble qui fait des étincelles.',
        en: 'The rescuer stops at a distance and looks at a casualty on the ground, next to a sparking cable.',
      },
    },
    {
      text: {
        fr: 'Supprimez le danger si vous pouvez le faire sans risque.',
        en: 'Remove the danger if you can do so without risk.',
      },
      detail: {
        fr: 'Coupez le courant avant de toucher une personne électrisée. Si le danger demeure, comme un câble tombé, délimitez une large zone et empêchez quiconque d’approcher.',
        en: 'Switch the power off before touching anyone who has had an electric shock. If the danger remains, as with a fallen cable, cordon off a wide area and keep everyone out.',
      },
      imageAsset: 'protect-remove-danger',
      imageDescription: {
        fr: 'Le sauveteur abaisse le disjoncteur d’un tableau électrique, montré en gros plan, sans toucher la victime étendue près d’une perceuse.',
        en: 'The rescuer switches off the breaker on a fuse box, shown in close-up, without touching the casualty lying next to a drill.',
      },
    },
    {
      text: {
        fr: 'Sur la route, garez-vous après l’accident, feux de détresse allumés.',
        en: 'On the road, put your hazard lights on and park past the crash.',
      },
      detail: {
        fr: 'Enfilez le gilet avant de sortir et signalez l’accident à 150 ou 200 m dans les deux sens (autoroute ou voie rapide : pas de triangle, restez derrière la glissière). Véhicules accidentés : contact coupé, frein serré.',
        en: 'Put a hi-vis vest on before getting out and warn traffic 150 to 200 m away both ways (motorway or expressway: no triangle, stay behind the barrier). Crashed vehicles: ignition off, handbrake on.',
      },
      imageAsset: 'protect-road',
      imageDescription: {
        fr: 'Le sauveteur, en gilet réfléchissant, se tient sur le bas-côté. Sa voiture est garée après l’accident, feux de détresse allumés, et un triangle est posé 150 à 200 m avant.',
        en: 'The rescuer stands on the verge in a reflective vest. Their car is parked past the crash with its hazard lights on, and a triangle stands 150 to 200 m before it.',
      },
      productIds: ['safety-vest'],
    },
    {
      text: {
        fr: 'En cas d’incendie, baissez-vous et fermez les portes derrière vous.',
        en: 'In a fire, keep low and shut the doors behind you.',
      },
      detail: {
        fr: 'Ne prenez ni l’ascenseur ni un escalier enfumé. Si des vêtements brûlent, mettez la personne au sol et arrosez ou étouffez les flammes.',
        en: 'Do not use the lift or smoky stairs. If someone’s clothes are alight, get them on the ground and douse or smother the flames.',
      },
      imageAsset: 'protect-fire',
      imageDescription: {
        fr: 'Accroupi sous une couche de fumée, le sauveteur ferme la porte d’une pièce en feu.',
        en: 'Crouching under a layer of smoke, the rescuer shuts the door of a burning room.',
      },
    },
    {
      text: {
        fr: 'En cas de fuite de gaz, restez dehors et téléphonez de loin.',
        en: 'If there is a gas leak, stay outside and phone from well away.',
      },
      detail: {
        fr: 'Sur place, ni interrupteur, ni sonnette, ni lampe, ni téléphone. Maux de tête et vomissements à plusieurs dans un local : pensez au monoxyde de carbone, sortez tous et appelez le 18.',
        en: 'Use no switch, doorbell, torch or phone there. Several people indoors with headaches and vomiting may mean carbon monoxide: get everyone out and call 18.',
      },
      imageAsset: 'protect-gas',
      imageDescription: {
        fr: 'Une personne s’éloigne d’une maison d’où sort du gaz ; de loin, le sauveteur appelle le 18.',
        en: 'A person walks away from a house that leaks gas; from a distance, the rescuer calls 18.',
      },
    },
    {
      text: {
        fr: 'En dernier recours, dégagez une victime incapable de fuir un danger immédiat.',
        en: 'As a last resort, move a casualty who can’t escape an immediate danger.',
      },
      detail: {
        fr: 'Seulement si ce danger est réel et incontrôlable, et la victime visible, facile à atteindre et non coincée. Toute technique convient.',
        en: 'Only if the danger is real and can’t be controlled, and they are in sight, easy to reach and not trapped. Any method will do.',
      },
      imageAsset: 'protect-drag',
      imageDescription: {
        fr: 'Le sauveteur recule en tirant par les poignets une victime allongée, pour l’éloigner des flammes.',
        en: 'The rescuer walks backwards, dragging a casualty by the wrists away from flames.',
      },
    },
    {
      text: {
        fr: 'Une fois en sécurité, appelez le 18 ou le 112.',
        en: 'Once you are safe, call 18 or 112.',
      },
      detail: {
        fr: 'Dites quel est le danger, où vous êtes et combien il y a de victimes. Sur l’autoroute, attendez derrière la glissière.',
        en: 'Say what the danger is, where you are and how many casualties there are. On a motorway, wait behind the barrier.',
      },
      imageAsset: 'protect-call',
      imageDescription: {
        fr: 'En gilet réfléchissant derrière la glissière, loin d’une voiture qui fume, le sauveteur téléphone sous les nombres 18 et 112.',
        en: 'In a reflective vest behind the crash barrier, far from a smoking car, the rescuer makes a call under the numbers 18 and 112.',
      },
      links: [{ to: 'guide', guideId: 'alert' }],
    },
    {
      text: {
        fr: 'Ne vous précipitez pas vers une victime sans avoir écarté le danger.',
        en: 'Do not rush to a casualty before dealing with the danger.',
      },
      detail: {
        fr: 'Un vêtement ou du bois humide ne vous isole pas du courant. Ne fumez pas près d’une voiture accidentée et n’en sortez personne, sauf danger immédiat.',
        en: 'Clothing or damp wood won’t insulate you from a current. Do not smoke near a crashed car, or pull anyone out of it unless they are in immediate danger.',
      },
      imageAsset: 'protect-avoid',
      imageDescription: {
        fr: 'Geste barré : le sauveteur saisit le bras d’une victime qui touche encore un câble sous tension.',
        en: 'Struck through: the rescuer grabs the arm of a casualty who is still touching a live cable.',
      },
    },
  ],
  keySteps: [
    { imageAsset: 'protect-look', caption: { fr: 'Repérer les dangers', en: 'Look for danger' } },
    {
      imageAsset: 'protect-remove-danger',
      caption: { fr: 'Supprimer le danger', en: 'Remove the danger' },
    },
    { imageAsset: 'protect-call', caption: { fr: 'Appeler les secours', en: 'Call for help' } },
  ],
  quiz: [
    {
      id: 'protect-electricity',
      prompt: {
        fr: 'Un bricoleur s’effondre, tenant encore sa perceuse branchée. Que faites-vous d’abord ?',
        en: 'A man collapses with a plugged-in drill still in his hand. What do you do first?',
      },
      choices: [
        { fr: 'Je le tire par ses vêtements', en: 'Pull him away by his clothes' },
        { fr: 'Je coupe le courant', en: 'Switch off the power' },
        { fr: 'Je lui retire l’outil des mains', en: 'Take the drill from him' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Tant que le courant passe, le toucher peut vous électriser aussi. Ses vêtements ne vous isolent pas.',
        en: 'While the power is on, touching him could give you a shock too. His clothes won’t insulate you.',
      },
    },
    {
      id: 'protect-parking',
      prompt: {
        fr: 'Au volant, vous arrivez sur un accident et allumez vos feux de détresse. Où vous garez-vous ?',
        en: 'Driving in France, you come across a crash and put your hazard lights on. Where do you park?',
      },
      choices: [
        { fr: 'Après les véhicules accidentés', en: 'Past the crashed vehicles' },
        { fr: 'Juste avant les véhicules accidentés', en: 'Just before the crashed vehicles' },
        { fr: 'À hauteur de l’accident', en: 'Alongside the crash' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'On ralentit et on se gare après l’accident, pour ne pas en provoquer un second. Enfilez votre gilet avant de sortir.',
        en: 'Slow down and park past the crash, so as not to cause a second one. Put your vest on before you get out.',
      },
    },
    {
      id: 'protect-crashed-car',
      prompt: {
        fr: 'Une conductrice blessée est consciente dans sa voiture. La zone est balisée, sans feu ni autre danger. Que faites-vous ?',
        en: 'An injured driver is conscious in her car. Traffic has been warned and there is no fire or other danger. What do you do?',
      },
      choices: [
        { fr: 'Je la sors vite de la voiture', en: 'Pull her out of the car quickly' },
        { fr: 'Je l’aide à marcher un peu', en: 'Help her to walk around a little' },
        { fr: 'Je la laisse en place et j’alerte', en: 'Leave her in place and call for help' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Déplacer une victime est un dernier recours, face à un danger réel, immédiat et incontrôlable. Ici, coupez le contact, serrez le frein et appelez.',
        en: 'Moving a casualty is a last resort, for a real, immediate danger that can’t be controlled. Here, turn off the ignition, put the handbrake on and call.',
      },
    },
    {
      id: 'protect-gas',
      prompt: {
        fr: 'Une forte odeur de gaz vient de chez votre voisin. Que faites-vous ?',
        en: 'There is a strong smell of gas coming from your neighbour’s flat. What do you do?',
      },
      choices: [
        { fr: 'Je sonne pour le prévenir', en: 'Ring the bell to warn him' },
        { fr: 'Je m’éloigne pour téléphoner', en: 'Move well away, then phone' },
        { fr: 'J’entre avec une lampe de poche', en: 'Go in and look with a torch' },
      ],
      correctIndex: 1,
      explanation: {
        fr: 'Une sonnette, un interrupteur, une lampe ou un téléphone peuvent enflammer le gaz. Restez dehors et appelez de loin.',
        en: 'A doorbell, switch, torch or phone could ignite the gas. Stay outside and call from well away.',
      },
    },
    {
      id: 'protect-headaches',
      prompt: {
        fr: 'Dans une pièce chauffée par un poêle, trois personnes ont mal à la tête et vomissent. Que faites-vous ?',
        en: 'In a room heated by a stove, three people have headaches and are vomiting. What do you do?',
      },
      choices: [
        { fr: 'Je les fais sortir et j’appelle le 18', en: 'Get everyone outside and call 18' },
        { fr: 'Je les allonge au chaud sur place', en: 'Lay them down in the warm room' },
        { fr: 'Je leur donne de l’eau et j’attends', en: 'Give them water and wait' },
      ],
      correctIndex: 0,
      explanation: {
        fr: 'Ces signes chez plusieurs personnes font penser au monoxyde de carbone, un gaz toxique. Tout le monde doit sortir, vous aussi.',
        en: 'These signs in several people at once suggest carbon monoxide, a poisonous gas. Everyone must get out, including you.',
      },
    },
    {
      id: 'protect-fire',
      prompt: {
        fr: 'Un feu prend dans votre cuisine et la fumée se répand. Que faites-vous en sortant ?',
        en: 'A fire breaks out in your kitchen and smoke is spreading. What do you do on your way out?',
      },
      choices: [
        { fr: 'J’ouvre les portes pour aérer', en: 'Open the doors to let air in' },
        { fr: 'Je prends vite l’ascenseur', en: 'Take the lift to save time' },
        { fr: 'Je ferme chaque porte', en: 'Shut each door behind me' },
      ],
      correctIndex: 2,
      explanation: {
        fr: 'Une porte fermée ralentit le feu et la fumée. Baissez-vous et ne prenez ni l’ascenseur ni un escalier enfumé.',
        en: 'A shut door slows fire and smoke. Keep low, and don’t use the lift or smoky stairs.',
      },
    },
  ],
};
