import { LANGUAGES, type Language } from '@/src/i18n/language';
import { matchesEvery, searchableText, searchWords } from '@/src/search/words';
import type { Guide } from './guide';

/**
 * Returns a search over `guides`. Titles and everyday words match in either language. Only when
 * none does are the steps searched, since common words appear in most guides.
 */
export function createGuideSearch(guides: Guide[], language: Language): (query: string) => Guide[] {
  const entries = guides.map((guide) => {
    const names = LANGUAGES.flatMap((each) => [guide.title[each], ...guide.keywords[each]]);
    const steps = guide.steps.flatMap(({ text, detail }) => [text[language], detail[language]]);
    return {
      guide,
      names: searchableText([...names, guide.summary[language]]),
      steps: searchableText(steps),
    };
  });

  return (query) => {
    const words = searchWords(query);
    const byName = entries.filter(({ names }) => matchesEvery(words, names));
    const found =
      byName.length > 0
        ? byName
        : entries.filter(({ names, steps }) => matchesEvery(words, names + steps));
    return found.map(({ guide }) => guide);
  };
}
