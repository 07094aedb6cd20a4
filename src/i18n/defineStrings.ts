import type { Language } from './language';

type Plural = { one: string; other: string };

/** Makes a key that is missing from a language, or extra in one, a type error. */
export function defineStrings<Key extends string>(
  strings: { fr: Record<Key, string | Plural> } & Record<
    Language,
    Record<NoInfer<Key>, string | Plural>
  >,
): Record<Language, Record<Key, string | Plural>> {
  return strings;
}
