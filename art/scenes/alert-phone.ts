import {
  band,
  box,
  capsule,
  CENTRE,
  circle,
  colours,
  fill,
  forbidden,
  forearm,
  halo,
  label,
  line,
  mix,
  place,
  rescuer,
  shape,
  skinShade,
  text,
  type Drawing,
  type Placement,
  type Scenes,
} from '../kit';

const { blue, charcoal, green, grey, paleGrey, red, white } = colours;
const awa = rescuer('awa');

/** 150 by 268, with its screen drawn around [0, 0]. */
const largePhone = (screen: Drawing): Drawing => [
  shape(box([0, 0], 150, 268, 22), charcoal),
  fill(box([0, 0], 138, 256, 17), white),
  band('M-14,-118 H14', charcoal, 6),
  screen,
];

/** A round button with a receiver, which lies face down unless it is turned. */
const callButton = (placement: Placement, colour: string): Drawing =>
  place(placement, [
    fill(circle([0, 0], 24), colour),
    band('M-12,1 Q0,-7 12,1', white, 5.5),
    band('M-13,3.5 l4,-1.5 M13,3.5 l-4,-1.5', white, 7),
  ]);

/** The part of a right hand that shows in front of `largePhone`: the thumb and its ball. */
const typingThumb: Drawing = [
  shape(
    'M76,14 C104,24 118,60 120,100 Q122,130 150,176 H84 C70,150 56,138 58,112 Q44,100 26,84 C14,70 30,56 44,66 L76,86Z',
    awa.skin,
  ),
  line('M76,86 Q88,92 94,104', skinShade(awa.skin, 0.5)),
  place({ at: [35, 76], rotate: 40 }, fill(box([0, 0], 15, 13, 5), mix(awa.skin, white, 0.4))),
];

function call(): Drawing {
  const fingers = [-6, 24, 54, 84].map((y) => capsule([-86, y + 6], 13, [-68, y], 12));
  return [
    halo(),
    place({ at: [200, 146] }, [
      shape('M-60,100 Q-30,150 30,160 H128 Q104,124 106,80 L60,20Z', awa.skin),
      largePhone([
        ['15', '18', '112'].map((number, row) => [
          fill(box([0, row * 52 - 80], 100, 45, 22), red),
          text([0, row * 52 - 80], number, 34, white),
        ]),
        callButton({ at: [0, 88], rotate: -135, scale: 1.15 }, green),
      ]),
      fingers.map((finger) => shape(finger, awa.skin)),
      shape(
        'M50,160 C50,130 52,92 72,66 Q72,40 62,14 C56,-6 80,-12 88,6 Q108,44 110,84 Q110,126 132,160Z',
        awa.skin,
      ),
    ]),
  ];
}

function textMessage(): Drawing {
  const keys = [58, 80, 102].flatMap((y) =>
    [-54, -36, -18, 0, 18, 36, 54].map((x) => box([x, y], 14, 18, 3)),
  );
  return [
    halo(),
    place({ at: [200, 146] }, [
      largePhone([
        label([0, -82], '114', { size: 30 }),
        fill(box([12, -28], 98, 36, 10), blue),
        fill('M46,-12 L62,-3 L60,-22Z', blue),
        band('M-24,-34 H48 M-24,-22 H24', white, 4),
        fill(box([-20, 16], 82, 28, 10), paleGrey),
        band('M-48,16 H6', grey, 4),
        fill(box([0, 82], 132, 80, 10), paleGrey),
        keys.map((key) => fill(key, white)),
      ]),
      typingThumb,
      place({ at: [0, 14], mirror: true }, typingThumb),
    ]),
  ];
}

const avoid = (): Drawing => [
  halo(),
  place(
    { at: CENTRE },
    largePhone([
      text([0, -80], '112', 44),
      text([0, -42], '00:42', 20, green),
      callButton({ at: [4, 50], scale: 1.6 }, red),
    ]),
  ),
  forearm(awa, { from: [-20, 350], to: [190, 224], hand: 'point', scale: 4.2 }),
  forbidden([194, 210], 78),
];

export const scenes: Scenes = {
  'alert-call': call,
  'alert-text': textMessage,
  'alert-avoid': avoid,
};
