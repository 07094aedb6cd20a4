import { screen } from '@testing-library/react-native';
import { launch, openTab, tap } from '../../support/app';
import { product } from '../../support/products';
import { openShop, phoneWithShop } from '../../support/shop';

async function openDefibrillatorGuide(phone) {
  await launch(phone);
  await openTab('Guides');
  await tap(/Using a defibrillator/);
}

test('a step’s chip opens the product that it uses', async () => {
  await openDefibrillatorGuide(phoneWithShop());
  await tap('Recommended: defibrillator');
  expect(screen.getByRole('heading', { name: 'Défibrillateur Cœur' })).toBeOnTheScreen();
});

test('a step has no chip when the seller has no such product', async () => {
  await openDefibrillatorGuide(phoneWithShop([product('Ciseaux')]));
  expect(screen.queryByText(/Recommended/)).not.toBeOnTheScreen();
});

test('a guide does not wait for the catalog', async () => {
  const phone = phoneWithShop();
  phone.catalog.health = 'hanging';
  await openDefibrillatorGuide(phone);
  expect(screen.getByText('Switch the defibrillator on and follow its voice.')).toBeOnTheScreen();
});

test('a guide opened in emergency mode recommends nothing', async () => {
  await openShop();
  await tap('Emergency');
  await tap(/^Bleeding/);
  await tap('See the full guide');
  expect(screen.queryByText(/Recommended/)).not.toBeOnTheScreen();
});
