import { act, screen } from '@testing-library/react-native';
import { aed, tilesOf } from '../../support/aeds';
import { tap, wait } from '../../support/app';
import { fixAt, openFinder, phoneNear, relaunchIntoFinder } from '../../support/finder';

const ANSWER = '100 m in a straight line';
const UNREADABLE = 'The list couldn’t be loaded';

async function phoneThatSearchedLastWeek() {
  const phone = await openFinder(phoneNear(aed('Hotel', 100)));
  await tap('Back');
  jest.setSystemTime(new Date('2027-01-14T14:30'));
  phone.location.moveTo(fixAt(0));
  return phone;
}

function openFinderOffline() {
  const phone = phoneNear(aed('Hotel', 100));
  phone.catalog.health = 'failing';
  phone.network.setOnline(false);
  return openFinder(phone);
}

test('offline with no copy, the finder says so', async () => {
  await openFinderOffline();
  expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
});

test('offline with no copy, the finder keeps the call buttons', async () => {
  await openFinderOffline();
  expect(screen.getByRole('button', { name: /Call 15/ })).toBeOnTheScreen();
});

test('Retry searches again', async () => {
  const phone = await openFinderOffline();
  phone.catalog.health = 'working';
  await tap('Retry');
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('the search starts again when the network returns', async () => {
  const phone = await openFinderOffline();
  phone.catalog.health = 'working';
  await act(async () => phone.network.setOnline(true));
  await wait(20);
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('offline, the stored copy shows with its date', async () => {
  const phone = await phoneThatSearchedLastWeek();
  phone.catalog.health = 'failing';
  await relaunchIntoFinder(phone);
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('Data from 7 January 2027')).toBeOnTheScreen();
});

test('the stored copy shows at once while the network is slow', async () => {
  const phone = await phoneThatSearchedLastWeek();
  phone.catalog.health = 'hanging';
  await relaunchIntoFinder(phone);
  expect(screen.getByText('Data from 7 January 2027, updating…')).toBeOnTheScreen();
});

test('a fresh copy replaces the stored one', async () => {
  const phone = await phoneThatSearchedLastWeek();
  phone.catalog.tiles = tilesOf([aed('Library', 300)]);
  await relaunchIntoFinder(phone);
  expect(screen.getByText('300 m in a straight line')).toBeOnTheScreen();
  expect(screen.queryByText(/Data from/)).not.toBeOnTheScreen();
});

test('offline at the edge of what is stored, the list says that it is partial', async () => {
  const phone = await phoneThatSearchedLastWeek();
  phone.catalog.health = 'failing';
  phone.location.moveTo(fixAt(2500));
  await relaunchIntoFinder(phone);
  expect(screen.getByText(/^Partial list/)).toBeOnTheScreen();
});

test('the network gets 8 s for the whole search, not for each radius', async () => {
  const phone = phoneNear();
  phone.catalog.readTile = () => new Promise((resolve) => setTimeout(resolve, 5000));
  await openFinder(phone);
  await wait(7000);
  expect(screen.getByText('Searching nearby…')).toBeOnTheScreen();
  await wait(1000);
  expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
});

test.each(['failing', 'hanging'])('a %s storage does not hold the answer back', async (health) => {
  const phone = await openFinderOffline();
  phone.storage.health = health;
  phone.catalog.health = 'working';
  await tap('Retry');
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});
