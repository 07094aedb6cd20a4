export const colours = {
  foil: '#D9B44A',
  ink: '#1E293B',
  page: '#EFF6FF',
  shadow: '#DBEAFE',
  white: '#FFFFFF',
  red: '#DC2626',
  paleRed: '#FECACA',
  green: '#16A34A',
  blue: '#2F6FED',
  navy: '#27428F',
  yellow: '#FBBF24',
  orange: '#F97316',
  teal: '#2BB5A0',
  water: '#7DD3FC',
  wood: '#D2A26B',
  paleGrey: '#E2E8F0',
  grey: '#94A3B8',
  slate: '#64748B',
  charcoal: '#3B4A60',
} as const;

export const skins = { light: '#F8D5BA', tan: '#E5B088', brown: '#C08457', dark: '#96603F' };

export const hairColours = {
  black: '#262630',
  brown: '#5B3A26',
  auburn: '#9A4A26',
  blond: '#D9A853',
  grey: '#D5DAE1',
};

/** Blends two #RRGGBB colours: a share of 0 gives the first, 1 the second. */
export function mix(first: string, second: string, share: number): string {
  const channels = [1, 3, 5].map((start) => {
    const read = (colour: string): number => parseInt(colour.slice(start, start + 2), 16);
    return Math.round(read(first) * (1 - share) + read(second) * share);
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Cloth or an object, in shadow. */
export const shade = (colour: string, depth = 0.16): string => mix(colour, colours.ink, depth);

/** Skin in shadow, which stays warm. */
export const skinShade = (skin: string, depth = 0.16): string => mix(skin, '#6B2A14', depth);
