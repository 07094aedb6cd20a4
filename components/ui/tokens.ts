export const colors = {
  page: '#F4F8FF',
  pageCircle: '#E6EDFE',
  card: '#FFFFFF',
  hairline: '#E2E8F0',
  track: '#CBD5E1',
  muted: '#F1F5F9',
  scrim: '#0F172A99',

  text: '#0F172A',
  textSecondary: '#475569',
  icon: '#64748B',
  white: '#FFFFFF',

  primary: '#1D4ED8',
  primaryTint: '#EFF6FF',
  primaryDark: '#1E3A8A',

  /** Red means an emergency, a wrong answer or a destructive action, and nothing else. */
  emergency: '#DC2626',
  emergencyDeep: '#B91C1C',
  /** The red under an emergency instruction: white on it passes 7:1. */
  emergencyDark: '#A61B1B',
  emergencyTint: '#FEF2F2',

  good: '#166534',
  goodTint: '#F0FDF4',
  goodBand: '#86EFAC',
  review: '#92400E',
  reviewTint: '#FFFBEB',
  gold: '#FBBF24',

  night: '#0F172A',
  nightRaised: '#1E293B',
  nightControl: '#334155',
  nightTextSecondary: '#CBD5E1',
} as const;

export type ColorName = keyof typeof colors;

/** A text colour and the tint that it sits on, for pills, icon tiles and notices. */
export const tones = {
  primary: { ink: 'primary', fill: 'primaryTint' },
  good: { ink: 'good', fill: 'goodTint' },
  review: { ink: 'review', fill: 'reviewTint' },
  emergency: { ink: 'emergencyDeep', fill: 'emergencyTint' },
  neutral: { ink: 'textSecondary', fill: 'muted' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;

export const buttonLooks = {
  primary: { ink: 'white', fill: 'primary', border: 'primary' },
  secondary: { ink: 'text', fill: 'card', border: 'hairline' },
  emergency: { ink: 'white', fill: 'emergency', border: 'emergency' },
  good: { ink: 'white', fill: 'good', border: 'good' },
  night: { ink: 'white', fill: 'nightControl', border: 'nightControl' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName; border: ColorName }>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxxl: 40 } as const;

export const radii = { xs: 8, sm: 12, md: 14, lg: 18, card: 24, sheet: 28, pill: 999 } as const;

export const targets = { smallest: 44, button: 56, callBar: 64 } as const;

export const durations = { quick: 120, slow: 220 } as const;

/** On a tablet, a screen's content keeps to a column of this width. */
export const COLUMN_WIDTH = 720;

export const fonts = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' };

/**
 * `maxScale` is how far a style follows the phone's text size. Reading text doubles. Text that is
 * already large, or that sits in a bar which must stay on screen, grows less.
 */
export const typography = {
  counter: { fontFamily: fonts.bold, fontSize: 88, lineHeight: 100, maxScale: 1 },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, maxScale: 1.2 },
  hero: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, maxScale: 1 },
  instruction: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 31, maxScale: 1.4 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, maxScale: 1.6 },
  bar: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, maxScale: 1 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, maxScale: 1.6 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, maxScale: 2 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18, maxScale: 1.25 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, maxScale: 1.25 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14, maxScale: 1.2 },
  section: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
    maxScale: 2,
  },
} as const;
