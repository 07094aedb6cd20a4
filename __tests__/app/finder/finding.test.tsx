import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aed, OFFICE_HOURS, SUNDAYS_ONLY } from '../../support/aeds';
import { press, tap } from '../../support/app';
import { startCpr } from '../../support/emergency';
import { openFinder, phoneNear, tileRequests, walkTo } from '../../support/finder';

const markers = () => screen.getAllByTestId('marker', { includeHiddenElements: true });
const listRow = (name) => screen.getAllByRole('button', { name }).at(-1);
const cityCentre = (fields) =>
  Array.from({ length: 300 }, (_, index) => aed(`Shop ${index + 1}`, index * 3, fields));

test('5 km from the nearest device, the finder reports the wider radius and lists it', async () => {
  await openFinder(phoneNear(aed('Town hall', 5000)));
  expect(screen.getByText('Radius widened to 10 km')).toBeOnTheScreen();
  expect(listRow('Town hall')).toHaveTextContent(/5 km/);
});

test('Walk there opens maps in walking mode, with no origin', async () => {
  const phone = await openFinder(phoneNear(aed('Town hall', 5000)));
  await tap('Walk there');
  expect(phone.links.opened).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=48.903366,2.347&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=48.903366,2.347&travelmode=walking',
    }),
  ]);
});

test('with no maps app, Walk there gives the coordinates', async () => {
  const phone = await openFinder(phoneNear(aed('Town hall', 5000)));
  phone.links.refuses = true;
  await tap('Walk there');
  expect(screen.getByText(/Coordinates: 48.903366, 2.347/)).toBeOnTheScreen();
});

test('with nothing within 10 km, the finder says so', async () => {
  await openFinder(phoneNear());
  expect(screen.getByText('No defibrillator listed nearby')).toBeOnTheScreen();
});

test('a closed device is not the answer', async () => {
  await openFinder(phoneNear(aed('Chapel', 50, { hours: SUNDAYS_ONLY }), aed('Hotel', 200)));
  expect(screen.getByText('200 m in a straight line')).toBeOnTheScreen();
});

test('a closed device is still listed', async () => {
  await openFinder(phoneNear(aed('Chapel', 50, { hours: SUNDAYS_ONLY }), aed('Hotel', 200)));
  expect(listRow('Chapel')).toHaveTextContent(/Probably closed/);
});

test('an answer without hours comes with a surer device', async () => {
  await openFinder(phoneNear(aed('Gallery', 50, { hours: null }), aed('Hotel', 200)));
  expect(screen.getByText('If the door is locked')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Walk there' })).toHaveLength(2);
});

test('when every device is closed, the finder says so', async () => {
  await openFinder(phoneNear(aed('Chapel', 50, { hours: SUNDAYS_ONLY })));
  expect(screen.getByText(/All of them are probably closed/)).toBeOnTheScreen();
});

test('among 300 devices, the list and the map start with ten', async () => {
  await openFinder(phoneNear(...cityCentre()));
  expect(screen.queryByText('Shop 11')).not.toBeOnTheScreen();
  // The user has a marker too.
  expect(markers()).toHaveLength(11);
});

test('Show more lists the next ten', async () => {
  await openFinder(phoneNear(...cityCentre()));
  await tap('Show more');
  expect(screen.getByText('Shop 20')).toBeOnTheScreen();
});

test('an answer beyond the first ten is on the map too', async () => {
  await openFinder(phoneNear(...cityCentre({ hours: SUNDAYS_ONLY }), aed('Hotel', 950)));
  expect(markers()[0]).toHaveTextContent('301');
});

test('a pin opens its Device card', async () => {
  await openFinder(phoneNear(aed('Hotel', 200)));
  await press(markers()[0]);
  expect(screen.getByRole('heading', { name: 'Hotel' })).toBeOnTheScreen();
});

test('a phone without a map still gets the answer', async () => {
  await openFinder({ ...phoneNear(aed('Hotel', 200)), MapView: null });
  expect(screen.getByText('200 m in a straight line')).toBeOnTheScreen();
});

test('the Device card gives the distance, the access and the hours', async () => {
  const details = {
    address: '4 Rue Haute, Paris',
    access: 'Face à l’ascenseur',
    floor: 2,
    restricted: true,
    hours: OFFICE_HOURS,
  };
  await openFinder(phoneNear(aed('Hotel', 50), aed('Library', 300, details)));
  await press(listRow('Library'));
  expect(screen.getByText('300 m in a straight line')).toBeOnTheScreen();
  expect(screen.getByText('4 Rue Haute, Paris')).toBeOnTheScreen();
  expect(screen.getByText('Indoors · Floor 2 · Restricted access')).toBeOnTheScreen();
  expect(screen.getByText('Face à l’ascenseur')).toBeOnTheScreen();
  expect(screen.getByText(/Mon – Fri: 09:00–18:00/)).toBeOnTheScreen();
});

test('the answer follows the user', async () => {
  const phone = await openFinder(phoneNear(aed('Hotel', -50), aed('Library', 300)));
  await walkTo(phone, 220);
  expect(screen.getByText('80 m in a straight line')).toBeOnTheScreen();
  expect(listRow('Library')).toHaveTextContent(/^1/);
});

test('an open Device card keeps its device when the list no longer holds it', async () => {
  const phone = await openFinder(phoneNear(aed('Hotel', 100), aed('Library', 1500)));
  await press(listRow('Hotel'));
  await walkTo(phone, 1400);
  expect(screen.getByRole('heading', { name: 'Hotel' })).toBeOnTheScreen();
  expect(screen.getByText('1.3 km in a straight line')).toBeOnTheScreen();
});

test('the catalog is asked for a tile id and nothing else, once however the user walks', async () => {
  const phone = await openFinder(phoneNear(aed('Hotel', 100)));
  await walkTo(phone, 60);
  expect(tileRequests(phone)).toEqual(['488_23']);
});

test('the source is credited with its date', async () => {
  await openFinder(phoneNear(aed('Hotel', 100)));
  expect(screen.getByText(/Géo’DAE.*Licence Ouverte 2.0, as of 4 January 2027/)).toBeOnTheScreen();
});

test('a running beat goes on in the finder', async () => {
  const phone = await startCpr(phoneNear(aed('Hotel', 100)));
  await tap('Find a defibrillator');
  expect(phone.sound.playing).toBe('30-to-2');
});

test('the finder tells a lone rescuer to stay', async () => {
  await startCpr(phoneNear(aed('Hotel', 100)));
  await tap('Find a defibrillator');
  expect(screen.getByText(/Keep compressing, don’t leave/)).toBeOnTheScreen();
});
