import { screen } from '@testing-library/react-native';
import { aed } from '../../support/aeds';
import { launch, openTab, tap, wait } from '../../support/app';
import {
  fixAt,
  openFinder,
  phoneNear,
  relaunchIntoFinder,
  tileRequests,
} from '../../support/finder';

const KEEP = /Keep this area offline/;

/** Home kept on 1 January, exactly as version 1.0 stores it. Every later version must read this. */
const STORED_HOME = {
  'maillon.aed.areas':
    '[{"place":"home","centre":{"lat":48.8625,"lon":2.3375},"tileIds":["488_23"]}]',
  'maillon.aed.index': '[{"id":"488_23","fetchedAt":"2027-01-01T10:00:00.000Z","bytes":410}]',
  'maillon.aed.tile.488_23':
    '{"fetchedAt":"2027-01-01T10:00:00.000Z","updatedAt":"2026-12-28T03:00:00.000Z","split":false,"items":[{"id":"1","lat":48.8593,"lon":2.347,"name":"Hotel","address":"","access":"","hours":null,"indoor":true}]}',
};

function phoneWithHomeKept() {
  const phone = phoneNear(aed('Hotel', 100));
  for (const [key, value] of Object.entries(STORED_HOME)) phone.storage.items.set(key, value);
  return phone;
}

async function openAreas(phone) {
  await launch(phone);
  await openTab('Profile');
  await tap(/Offline defibrillators/);
  return phone;
}

async function keepWork() {
  await tap(/^Work/);
  await tap(KEEP);
}

async function eraseAll() {
  await tap('Erase this data');
  await tap('Erase all');
}

const finderKeys = (phone) =>
  [...phone.storage.items.keys()].filter((key) => key.startsWith('maillon.aed.'));

test('opened from Home, the finder offers to keep the area', async () => {
  await openFinder(phoneNear(aed('Hotel', 100)));
  await tap(KEEP);
  expect(screen.getByRole('heading', { name: 'Offline areas' })).toBeOnTheScreen();
});

test('in an emergency, the finder makes no such offer', async () => {
  await launch(phoneNear(aed('Hotel', 100)));
  await tap(/^Emergency/);
  await tap('Find a defibrillator');
  expect(screen.getByText('Walk there')).toBeOnTheScreen();
  expect(screen.queryByText(KEEP)).not.toBeOnTheScreen();
});

test('a kept area serves offline where the user never searched', async () => {
  const phone = await openAreas(phoneNear(aed('Library', 2900)));
  await keepWork();
  phone.catalog.health = 'failing';
  phone.location.moveTo(fixAt(2700));
  await relaunchIntoFinder(phone);
  expect(screen.getByText('200 m in a straight line')).toBeOnTheScreen();
});

test('what version 1.0 stored serves offline', async () => {
  const phone = phoneWithHomeKept();
  phone.catalog.health = 'failing';
  await openFinder(phone);
  expect(screen.getByText('100 m in a straight line')).toBeOnTheScreen();
});

test('keeping work leaves home kept', async () => {
  await openAreas(phoneWithHomeKept());
  await keepWork();
  expect(screen.getAllByText('Available offline')).toHaveLength(2);
});

test('an area stores the middle of its cell, not the position', async () => {
  const phone = await openAreas(phoneNear());
  await keepWork();
  const [{ centre }] = JSON.parse(phone.storage.items.get('maillon.aed.areas'));
  expect(centre).toEqual({ lat: expect.closeTo(48.8625, 6), lon: expect.closeTo(2.3375, 6) });
});

test('a download that fails says so', async () => {
  const phone = await openAreas(phoneNear());
  phone.catalog.health = 'failing';
  await keepWork();
  expect(screen.getByText(/The area couldn’t be saved/)).toBeOnTheScreen();
});

test('a download that fails keeps nothing', async () => {
  const phone = await openAreas(phoneNear());
  phone.catalog.health = 'failing';
  await keepWork();
  expect(finderKeys(phone)).toEqual([]);
});

test('a recent area is not downloaded again at launch', async () => {
  const phone = await launch(phoneWithHomeKept());
  expect(tileRequests(phone)).toEqual([]);
});

test('an area over two weeks old is refreshed at launch', async () => {
  jest.setSystemTime(new Date('2027-01-16T14:30'));
  await openAreas(phoneWithHomeKept());
  expect(screen.getByText('Data from 16 January 2027')).toBeOnTheScreen();
});

test('a refresh that fails keeps the old copy', async () => {
  jest.setSystemTime(new Date('2027-01-16T14:30'));
  const phone = phoneWithHomeKept();
  phone.catalog.health = 'failing';
  await openAreas(phone);
  expect(screen.getByText('Data from 1 January 2027')).toBeOnTheScreen();
});

test('an area that has lost a tile is not shown as available', async () => {
  const phone = phoneWithHomeKept();
  phone.storage.items.delete('maillon.aed.tile.488_23');
  phone.catalog.health = 'failing';
  await openAreas(phone);
  expect(screen.getByText('Incomplete area')).toBeOnTheScreen();
});

test('an area can be given up', async () => {
  await openAreas(phoneWithHomeKept());
  await tap('Available offline');
  await tap('Stop keeping this area');
  expect(screen.queryByText('Available offline')).not.toBeOnTheScreen();
});

test('erasing removes every area and tile', async () => {
  const phone = await openAreas(phoneWithHomeKept());
  await eraseAll();
  expect(screen.getByText('Nothing is stored')).toBeOnTheScreen();
  expect(finderKeys(phone)).toEqual([]);
});

test('a refresh under way does not bring back what was erased', async () => {
  jest.setSystemTime(new Date('2027-01-16T14:30'));
  const phone = phoneWithHomeKept();
  phone.catalog.readTile = () => new Promise((resolve) => setTimeout(resolve, 5000));
  await openAreas(phone);
  await eraseAll();
  await wait(5000);
  expect(finderKeys(phone)).toEqual([]);
});
