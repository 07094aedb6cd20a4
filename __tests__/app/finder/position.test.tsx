import { screen } from '@testing-library/react-native';
import { aed } from '../../support/aeds';
import { tap, wait } from '../../support/app';
import { fixAt, openFinder, phoneNear, walkTo } from '../../support/finder';
import { setAppState } from '../../support/phone';

const ANSWER = '100 m in a straight line';

function openFinderWith({ access = 'granted', fix = fixAt(0) }) {
  const phone = phoneNear(aed('Hotel', 100));
  phone.location.access = access;
  phone.location.moveTo(fix);
  jest.spyOn(phone.location, 'requestAccess');
  return openFinder(phone);
}

test('with the permission denied, the finder says so', async () => {
  await openFinderWith({ access: 'denied' });
  expect(screen.getByText('Location isn’t allowed')).toBeOnTheScreen();
});

test('with the permission denied, the finder leads to Settings', async () => {
  const phone = await openFinderWith({ access: 'denied' });
  await tap('Open Settings');
  expect(phone.links.opened).toEqual(['settings']);
});

test('with the permission denied, calling still works', async () => {
  const phone = await openFinderWith({ access: 'denied' });
  await tap(/Call 15/);
  expect(phone.links.opened).toEqual(['tel:15']);
});

test.each(['denied', 'switchedOff'])(
  'after %s, coming back from Settings tries again',
  async (access) => {
    const phone = await openFinderWith({ access });
    phone.location.access = 'granted';
    await setAppState('active');
    await wait(20);
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  },
);

test('closing the permission prompt does not bring it up again', async () => {
  const phone = await openFinderWith({ access: 'denied' });
  await setAppState('active');
  expect(phone.location.requestAccess).toHaveBeenCalledTimes(1);
});

test('location switched off has its own explanation', async () => {
  await openFinderWith({ access: 'switchedOff' });
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
});

test('after 12 s without a fix, the finder says what helps', async () => {
  await openFinderWith({ fix: null });
  await wait(12_000);
  expect(screen.getByText(/outdoors or near a window/)).toBeOnTheScreen();
});

test('a fix that comes late is still used', async () => {
  const phone = await openFinderWith({ fix: null });
  await wait(20_000);
  await walkTo(phone, 0);
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('a location service that fails counts as no fix', async () => {
  const phone = phoneNear();
  phone.location.requestAccess = () => Promise.reject(new Error('No provider'));
  await openFinder(phone);
  expect(screen.getByText('No position yet')).toBeOnTheScreen();
});

test('an old position says when it is from', async () => {
  await openFinderWith({ fix: fixAt(0, { takenAt: Date.now() - 5 * 60_000 }) });
  expect(screen.getByText('Last known position, from 14:25.')).toBeOnTheScreen();
});

test('a position grows old when the phone stops reporting', async () => {
  await openFinderWith({});
  await wait(75_000);
  expect(screen.getByText('Last known position, from 14:30.')).toBeOnTheScreen();
});

test('an approximate position says how far off it may be', async () => {
  await openFinderWith({ fix: fixAt(0, { accuracy: 2000 }) });
  expect(screen.getByText('Approximate position, to within 2 km.')).toBeOnTheScreen();
});

test('leaving the finder stops following the user', async () => {
  const phone = phoneNear();
  const stop = jest.fn();
  phone.location.watch = async () => stop;
  await openFinder(phone);
  await tap('Back');
  expect(stop).toHaveBeenCalledTimes(1);
});
