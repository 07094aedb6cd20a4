import { screen, within } from '@testing-library/react-native';
import { launch, tap, usedPhone, wait } from './app';

export async function openEmergency(phone = usedPhone()) {
  await launch(phone);
  await tap('Emergency');
  return phone;
}

export async function openTile(name, phone = usedPhone()) {
  await openEmergency(phone);
  await tap(name);
  return phone;
}

/** Returns during the second compression. */
export async function startCpr(phone = usedPhone()) {
  await openTile('Cardiac arrest', phone);
  await tap('Start');
  await wait(500);
  return phone;
}

export function counter() {
  return within(screen.getByRole('img', { name: 'Compression counter' }));
}
