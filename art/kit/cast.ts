import type { builds } from './builds';
import type { HairStyle } from './hair';
import { colours, hairColours, skins } from './palette';

export interface Person {
  build: keyof typeof builds;
  skin: string;
  hair: HairStyle;
  hairColour: string;
  top: string;
  bottom: string;
  sleeves: 'short' | 'long';
  /** A woman keeps her bra and an infant its nappy. */
  bareChest?: boolean;
  shorts?: boolean;
  barefoot?: boolean;
  /** The colour of the gloves, when some are worn. */
  gloves?: string;
}

const { light, tan, brown, dark } = skins;

const cast = {
  marc: { build: 'man', skin: light, hair: 'short', hairColour: hairColours.brown },
  karim: { build: 'man', skin: tan, hair: 'short', hairColour: hairColours.black },
  omar: { build: 'man', skin: dark, hair: 'curly', hairColour: hairColours.black },
  claire: { build: 'woman', skin: light, hair: 'bob', hairColour: hairColours.auburn },
  awa: { build: 'woman', skin: brown, hair: 'bun', hairColour: hairColours.black },
  lina: { build: 'woman', skin: tan, hair: 'ponytail', hairColour: hairColours.brown },
  sofia: { build: 'pregnant', skin: tan, hair: 'bob', hairColour: hairColours.black },
  henri: { build: 'elderly', skin: light, hair: 'balding', hairColour: hairColours.grey },
  odette: { build: 'woman', skin: light, hair: 'bun', hairColour: hairColours.grey },
  leo: { build: 'child', skin: brown, hair: 'curly', hairColour: hairColours.black },
  emma: { build: 'child', skin: light, hair: 'bob', hairColour: hairColours.blond },
  noah: { build: 'infant', skin: light, hair: 'wisp', hairColour: hairColours.auburn },
  maya: { build: 'infant', skin: brown, hair: 'wisp', hairColour: hairColours.black },
} satisfies Record<string, Pick<Person, 'build' | 'skin' | 'hair' | 'hairColour'>>;

export type Name = keyof typeof cast;

type Role = (name: Name, changes?: Partial<Person>) => Person;

function role(top: string, bottom: string): Role {
  return (name, changes = {}) => {
    const babyClothes = { bottom: changes.bareChest ? colours.white : top, barefoot: true };
    const clothes = cast[name].build === 'infant' ? babyClothes : { bottom };
    return { ...cast[name], top, sleeves: 'short', ...clothes, ...changes };
  };
}

export const rescuer = role(colours.blue, colours.navy);
export const casualty = role(colours.yellow, colours.slate);
export const bystander = role(colours.teal, '#4B5B73');
