export const LANGUAGES = ['fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One text in every language, side by side. */
export type Localized = Record<Language, string>;

export const LANGUAGE_NAMES: Localized = { fr: 'Français', en: 'English' };
