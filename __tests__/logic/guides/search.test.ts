import { ALL_GUIDES } from '@/src/guides/guides';
import { createGuideSearch } from '@/src/guides/search';

const idsFound = (query) => createGuideSearch(ALL_GUIDES, 'fr')(query).map(({ id }) => id);

test.each([
  ['avalé de travers', 'choking'],
  ['dans les pommes', 'fainting'],
  ['abeille', 'anaphylaxis'],
  ['abeille', 'wounds'],
  ['bebe', 'cpr-baby'],
  ['BÉBÉ', 'choking-baby'],
  ['heart attack', 'chest-pain'],
  ["crise d'asthme", 'asthma'],
  ['dentifrice', 'burns'],
])('« %s » finds %s', (query, id) => {
  expect(idsFound(query)).toContain(id);
});

test('a word in a title does not bring every guide that mentions it', () => {
  expect(idsFound('noyade')).toEqual(['drowning']);
});

test.each(['', '  ', '('])('%j leaves all 22 guides', (query) => {
  expect(idsFound(query)).toHaveLength(22);
});
