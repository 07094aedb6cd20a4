import * as fc from 'fast-check';
import { matchesEvery, searchableText, searchWords } from '@/src/search/words';

const finds = (typed, text) => matchesEvery(searchWords(typed), searchableText([text]));

test.each([
  ['case', 'GARROT', 'Garrot'],
  ['a missing accent', 'defibrillateur', 'Défibrillateur'],
  ['an extra accent', 'électrode', 'Electrode'],
  ['an accent stored apart from its letter', 'brûlure', 'bru\u0302lure'],
  ['œ in the text', 'coeur', 'CŒUR'],
  ['œ in what is typed', 'œil', 'oeil'],
  ['a straight apostrophe', "d'urgence", 'Pansement d’urgence'],
  ['a modifier apostrophe', 'dʼurgence', "Pansement d'urgence"],
  ['extra spaces', '  trousse \u00A0 secours ', 'Trousse de secours'],
  ['a plural in what is typed', 'pansements', 'Pansement'],
  ['a plural in the text', 'kit', 'Kits'],
  ['word order', 'secours trousse', 'Trousse de secours'],
  ['punctuation', '(tire tique', 'Tire-tique'],
])('search ignores %s', (_, typed, text) => {
  expect(finds(typed, text)).toBe(true);
});

test('every typed word must be found', () => {
  expect(finds('trousse bateau', 'Trousse de secours')).toBe(false);
});

test('the middle of a word is not a match', () => {
  expect(finds('tique', 'Défibrillateur automatique')).toBe(false);
});

test('a word in another alphabet does not match everything', () => {
  expect(finds('аптечка', 'Trousse de secours')).toBe(false);
});

test('punctuation alone is no word', () => {
  expect(searchWords('( [*\\')).toEqual([]);
});

test('a text is found at each keystroke of typing it', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'sSeÉœt7 ’-('), maxLength: 20 });
  fc.assert(
    fc.property(texts, fc.nat(20), (text, typed) => finds(text.slice(0, typed), text)),
    { seed: 1, numRuns: 1000 },
  );
});
