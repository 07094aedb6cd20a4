import { act } from '@testing-library/react-native';
import { northOfChatelet, tilesOf } from './aeds';
import { launch, relaunch, tap, usedPhone, wait } from './app';

/** A phone at Châtelet, whose catalog holds `devices`. */
export function phoneNear(...devices) {
  const phone = usedPhone();
  phone.catalog.tiles = tilesOf(devices);
  return phone;
}

export async function openFinder(phone) {
  await launch(phone);
  await tap(/Find a defibrillator/);
  return phone;
}

export async function relaunchIntoFinder(phone) {
  await relaunch(phone);
  await tap(/Find a defibrillator/);
}

export function fixAt(metresNorth, fields = {}) {
  return { ...northOfChatelet(metresNorth), accuracy: 8, takenAt: Date.now(), ...fields };
}

export async function walkTo(phone, metresNorth) {
  await act(async () => phone.location.moveTo(fixAt(metresNorth)));
  await wait(20);
}

export function tileRequests(phone) {
  return phone.catalog.requests.filter((request) => request !== 'products');
}
