import { act, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { press, tap, usedPhone } from '../support/app';
import { openEmergency, openTile } from '../support/emergency';

const sheet = () => within(screen.UNSAFE_getByType(Modal));
const smsText = (phone) => decodeURIComponent(phone.links.opened[0].split('body=')[1]);

async function openWhereAmI(phone = usedPhone()) {
  await openEmergency(phone);
  await tap('Other numbers');
  await tap('Where am I?');
  return phone;
}

test.each(['15', '18', '17', '112'])(
  'one tap on the grid opens the dialer with %s',
  async (number) => {
    const phone = await openEmergency();
    await tap(new RegExp(`^Call ${number}`));
    expect(phone.links.opened).toEqual([`tel:${number}`]);
  },
);

test('114 opens a text message in the form that the platform reads', async () => {
  const phone = await openEmergency();
  await tap('114 SMS');
  expect(phone.links.opened[0]).toMatch(
    Platform.OS === 'ios' ? /^sms:114&body=/ : /^sms:114\?body=/,
  );
});

test('the text to 114 has the headings that the service needs', async () => {
  const phone = await openEmergency();
  await tap('114 SMS');
  expect(smsText(phone)).toMatch(/exact address.*who I am.*what is happening/s);
});

test('the text to 114 holds no position, even once it is known', async () => {
  const phone = await openWhereAmI();
  await press(sheet().getByRole('button', { name: '114 SMS' }));
  expect(smsText(phone)).not.toContain('48.8');
});

test('the position and its time go into the text when the user taps to add it', async () => {
  const phone = await openWhereAmI();
  await tap('Text 114 with my position');
  expect(smsText(phone)).toContain('14:30: 48.85840, 2.34700');
});

test.each([
  ['Call 15', '15'],
  ['114 SMS', '114'],
])('with no dialer, "%s" shows the number in large type', async (button, number) => {
  const phone = await openEmergency();
  phone.links.refuses = true;
  await tap(button);
  expect(sheet().getByText(number)).toHaveStyle({ fontSize: 88 });
});

test.each([
  ['Medical emergency', /^tel:15$/],
  ['Rescue, accident, fire', /^tel:18$/],
  ['Police or gendarmerie', /^tel:17$/],
  [/^Any emergency/, /^tel:112$/],
  ['If you cannot hear or speak', /^sms:114/],
])('in the call sheet, "%s" opens %s', async (use, url) => {
  const phone = await openEmergency();
  await tap('Other numbers');
  await tap(use);
  expect(phone.links.opened).toEqual([expect.stringMatching(url)]);
});

test('the call sheet says what to tell the dispatcher', async () => {
  await openEmergency();
  await tap('Other numbers');
  expect(screen.getByText('Where, as exactly as you can')).toBeOnTheScreen();
});

test('Android’s back button closes the sheet', async () => {
  await openEmergency();
  await tap('Other numbers');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Emergency numbers')).not.toBeOnTheScreen();
});

test('"Where am I?" gives coordinates and accuracy with no network', async () => {
  const phone = usedPhone();
  phone.network.setOnline(false);
  phone.location.moveTo({ lat: -20.8789, lon: -1.5, accuracy: 12, takenAt: Date.now() });
  await openWhereAmI(phone);
  expect(screen.getByText('20.87890° south')).toBeOnTheScreen();
  expect(screen.getByText('1.50000° west')).toBeOnTheScreen();
  expect(screen.getByText('Accuracy: 12 m')).toBeOnTheScreen();
});

test('a refused location permission does not block the call', async () => {
  const phone = usedPhone();
  phone.location.access = 'denied';
  await openWhereAmI(phone);
  await press(sheet().getByRole('button', { name: 'Call 15' }));
  expect(phone.links.opened).toEqual(['tel:15']);
});

test('the poisoning card dials the poison centre', async () => {
  const phone = await openTile(/Unwell, allergy/);
  await tap('Poisoning');
  await tap('Call 01 45 42 59 59');
  expect(phone.links.opened).toEqual(['tel:0145425959']);
});
