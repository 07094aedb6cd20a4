import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { tap, wait } from '../../support/app';
import { openShop, setOnline } from '../../support/shop';

async function openProduct(name = /Maison/) {
  const phone = await openShop();
  await tap(name);
  return phone;
}

async function reachBank() {
  const phone = await openProduct();
  await tap('Order');
  await tap('Payer par carte');
  return phone;
}

test('a product shows its description, price and certified label', async () => {
  await openProduct();
  expect(screen.getByText('Pour toute la famille.')).toBeOnTheScreen();
  expect(screen.getByText('€12.90')).toBeOnTheScreen();
  expect(screen.getByText('Certified')).toBeOnTheScreen();
});

test('a product that is not certified has no label', async () => {
  await openProduct(/Garrot/);
  expect(screen.queryByText('Certified')).not.toBeOnTheScreen();
});

test('a product says whose sale it is, and on which site', async () => {
  await openProduct();
  expect(screen.getByText(/are the seller’s, on seller\.example\./)).toBeOnTheScreen();
});

test('offline, Order is disabled and says why', async () => {
  await setOnline(await openProduct(), false);
  expect(screen.getByRole('button', { name: 'Order' })).toBeDisabled();
  expect(screen.getByText('You can’t order while offline.')).toBeOnTheScreen();
});

test('Order comes back with the network', async () => {
  const phone = await openProduct();
  await setOnline(phone, false);
  await setOnline(phone, true);
  expect(screen.getByRole('button', { name: 'Order' })).toBeEnabled();
});

test('Order opens the seller’s page in the app, with its host in view', async () => {
  await openProduct();
  await tap('Order');
  expect(screen.getByText('seller.example')).toBeOnTheScreen();
});

test('progress shows until the page has loaded', async () => {
  await openProduct();
  await tap('Order');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  await wait(1000);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('the host in view follows a payment to the bank', async () => {
  await reachBank();
  expect(screen.getByText('paiement.banque.example')).toBeOnTheScreen();
});

test('a moment offline does not interrupt a payment', async () => {
  await setOnline(await reachBank(), false);
  expect(screen.getByText('Votre banque')).toBeOnTheScreen();
});

test('Previous page goes back within the site', async () => {
  await reachBank();
  await tap('Previous page');
  expect(screen.getByText('seller.example')).toBeOnTheScreen();
});

test('the phone’s back button goes back within the site', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await reachBank();
  const [, onBackPress] = listen.mock.lastCall;
  await act(async () => onBackPress());
  expect(screen.getByText('seller.example')).toBeOnTheScreen();
});

test('Close returns to the product from any page', async () => {
  await reachBank();
  await tap('Close');
  expect(screen.getByRole('button', { name: 'Order' })).toBeOnTheScreen();
});

test('emergency mode is one tap from the seller’s page', async () => {
  await reachBank();
  await tap('Emergency');
  expect(screen.getByText('Cardiac arrest')).toBeOnTheScreen();
});

test('a refused link says why it did nothing', async () => {
  await reachBank();
  await tap('Un lien non sécurisé');
  expect(screen.getByText(/isn’t a secure web page/)).toBeOnTheScreen();
});

test('the note on a refused link does not follow to the next page', async () => {
  await reachBank();
  await tap('Un lien non sécurisé');
  await tap('Confirmer le paiement');
  expect(screen.queryByText(/isn’t a secure web page/)).not.toBeOnTheScreen();
});

test('a page that fails says so', async () => {
  await reachBank();
  await tap('Une panne');
  expect(screen.getByText('The page didn’t load')).toBeOnTheScreen();
});

test('Retry starts from the product’s page, not the bank’s', async () => {
  await reachBank();
  await tap('Une panne');
  await tap('Retry');
  expect(screen.getByText('seller.example')).toBeOnTheScreen();
});
