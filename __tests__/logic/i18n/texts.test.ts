import { CARDS } from '@/src/emergency/cards';
import { ALL_GUIDES } from '@/src/guides/guides';
import * as strings from '@/src/i18n/strings';
import { createTranslator } from '@/src/i18n/translator';
import { typeset } from '@/src/i18n/typeset';
import { PICTURE_DESCRIPTIONS } from '@/src/pictures/descriptions';
import { LEVELS } from '@/src/progress/levels';

function textsIn(value) {
  if (typeof value?.fr === 'string') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

const interfaceTexts = Object.values(strings).flatMap(({ fr, en }) =>
  Object.keys(fr).map((key) => ({ fr: fr[key].other ?? fr[key], en: en[key].other ?? en[key] })),
);
const texts = [...interfaceTexts, ...textsIn([ALL_GUIDES, CARDS, LEVELS, PICTURE_DESCRIPTIONS])];
const frenchAsShown = texts.map(createTranslator('fr').localize);
const placeholders = (text) => String(text.match(/%\{\w+\}/g)?.toSorted());

test('every text exists in both languages', () => {
  expect(texts.filter(({ fr, en }) => !fr || !en)).toEqual([]);
});

test('no sentence is left untranslated', () => {
  expect(texts.filter(({ fr, en }) => fr === en && /(\p{L}+ ){3}/u.test(fr))).toEqual([]);
});

test('both languages fill in the same values', () => {
  expect(texts.filter(({ fr, en }) => placeholders(fr) !== placeholders(en))).toEqual([]);
});

test.each([
  ['a straight apostrophe or quote', /['"]/],
  ['? ! ; or : without a non-breaking space before', /[^\u00A0][?!;]|[^\u00A0\d]:/],
  ['a guillemet without a non-breaking space inside', /«[^\u00A0]|[^\u00A0]»/],
  ['a breakable space between a number and its unit', /\d (cm|km|m|s|min|minutes?|secondes?|°C)\b/],
  ['the familiar « tu »', /(^| )(tu|toi) /i],
])('French never shows %s', (_, fault) => {
  expect(frenchAsShown.filter((text) => fault.test(text))).toEqual([]);
});

test('typesetting leaves ordinary spaces breakable', () => {
  expect(typeset('Appuyez fort : 5 cm')).toBe('Appuyez fort\u00A0: 5\u00A0cm');
});
