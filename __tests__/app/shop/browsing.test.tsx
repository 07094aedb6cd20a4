import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { search, tap } from '../../support/app';
import { setPhoneLanguage, setScreen } from '../../support/phone';
import { openShop, shownProducts } from '../../support/shop';

test('searching "zzz" shows "No match" and four suggestions', async () => {
  await openShop();
  await search('zzz');
  expect(screen.getByText('No match')).toBeOnTheScreen();
  expect(shownProducts()).toEqual([
    'Trousse de secours Maison',
    'Trousse Voiture',
    'Trousse Randonnée',
    'Mallette',
  ]);
});

test('the grid narrows as one types', async () => {
  await openShop();
  await search('defib');
  expect(shownProducts()).toEqual(['Défibrillateur Cœur']);
});

test('a screen reader hears how many products are left', async () => {
  await openShop();
  await search('trousse');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3\u00A0products');
});

test('a category chip leaves only its products', async () => {
  await openShop();
  await tap('Dressings', 'radio');
  expect(shownProducts()).toEqual(['Pansement d’urgence']);
});

test('a search in the wrong category leads to its match in another', async () => {
  await openShop();
  await tap('Dressings', 'radio');
  await search('garrot');
  await tap('1 match in another category');
  expect(shownProducts()).toEqual(['Garrot']);
});

test.each([
  ['en', '€1,190.00'],
  ['fr', '1 190,00 €'],
])('in "%s", a price reads %s', async (language, price) => {
  setPhoneLanguage(language);
  await openShop();
  expect(screen.getByText(price)).toBeOnTheScreen();
});

test.each([
  ['a phone', 2, { width: 320 }],
  ['a tablet', 4, { width: 820 }],
  ['a phone with large text', 1, { fontScale: 2 }],
])('on %s, the grid is %i wide', async (_, columns, size) => {
  setScreen(size);
  await openShop();
  expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(columns);
});
