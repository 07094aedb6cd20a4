import { I18n } from 'i18n-js';
import type { Language, Localized } from './language';
import * as strings from './strings';
import { typeset } from './typeset';

type Strings = typeof strings;

export type TextKey = {
  [Group in keyof Strings]: `${Group}.${string & keyof Strings[Group]['fr']}`;
}[keyof Strings];

export interface Translator {
  language: Language;
  /** For `Intl`. */
  locale: string;
  /** An interface string, with each `%{name}` filled from `values`. `count` picks the plural. */
  t: (key: TextKey, values?: Record<string, string | number>) => string;
  localize: (text: Localized) => string;
  formatDate: (date: Date) => string;
  formatTime: (date: Date) => string;
}

const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };

export function createTranslator(language: Language): Translator {
  const groups = Object.entries(strings).map(([name, group]) => [name, group[language]]);
  const i18n = new I18n({ [language]: Object.fromEntries(groups) }, { locale: language });
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  const locale = LOCALES[language];
  return {
    language,
    locale,
    t: (key, values) => typeset(i18n.t(key, values)),
    localize: (text) => typeset(text[language]),
    formatDate: (date) =>
      date.toLocaleDateString(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatTime: (date) => date.toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' }),
  };
}
