import {
  arrow,
  camera,
  casualty,
  circle,
  colours,
  halo,
  place,
  rescuer,
  shape,
  shift,
  sideFigure,
  sittingOnFloor,
  sittingOnHeels,
  standing,
  tick,
  type Drawing,
  type Person,
  type Point,
  type Scenes,
  type SidePose,
} from '../kit';

const CLOUD = [circle([30, 0], 8), circle([39, -7], 8), circle([47, 1], 9), circle([38, 7], 7)];

function coughing(person: Person, pose: SidePose, puffScale: number): Drawing {
  const figure = sideFigure(person, { ...pose, face: 'crying' });
  return [
    figure.all,
    place({ at: shift(figure.at.mouth, 2, 1), rotate: 15, scale: puffScale }, [
      shape(CLOUD, colours.white),
      arrow([3, 0], [40, 0], { colour: colours.blue, width: 3 }),
    ]),
  ];
}

/** Watches, hands off. */
const watching = (person: Person, pose: SidePose): Drawing =>
  sideFigure(person, { ...pose, face: 'speaking', headTilt: 6 }).all;

const letThemCough = (on: Point, zoom: number, people: Drawing): Drawing => [
  halo([200, 160]),
  camera({ on, zoom }, people),
  tick([215, 40], 24),
];

function adult(): Drawing {
  const [henri, omar] = [casualty('henri'), rescuer('omar')];
  return letThemCough([200, 112], 1.6, [
    coughing(henri, { ...standing(henri, { at: [118, 280] }), lean: 22, headTilt: -8 }, 1.15),
    watching(omar, standing(omar, { at: [282, 280], facing: 'left' })),
  ]);
}

function child(): Drawing {
  const [leo, marc] = [casualty('leo'), rescuer('marc')];
  return letThemCough([204, 186], 1.5, [
    coughing(leo, { ...standing(leo, { at: [128, 276] }), lean: 20, headTilt: -8 }, 1.1),
    watching(marc, sittingOnHeels(marc, { at: [290, 276], facing: 'left' })),
  ]);
}

function baby(): Drawing {
  const maya = casualty('maya');
  return letThemCough(
    [222, 246],
    3.2,
    coughing(maya, { ...sittingOnFloor(maya, { at: [192, 280] }), lean: 12 }, 0.8),
  );
}

export const scenes: Scenes = {
  'emergency-cough-adult': adult,
  'emergency-cough-child': child,
  'emergency-cough-baby': baby,
};
