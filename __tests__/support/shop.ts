import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { launch, openTab, usedPhone, wait } from './app';
import { PRODUCTS } from './products';

export function phoneWithShop(products = PRODUCTS) {
  const phone = usedPhone();
  phone.catalog.products = products;
  return phone;
}

export async function openShop(phone = phoneWithShop()) {
  await launch(phone);
  await openTab(/^(Shop|Boutique)$/);
  return phone;
}

/** A tile is named by its product, then its price. */
export function shownProducts() {
  return screen
    .queryAllByRole('button', { name: /€/ })
    .map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

export async function pullToRefresh() {
  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await wait(100);
}

export async function setOnline(phone, online) {
  await act(async () => phone.network.setOnline(online));
  await wait(100);
}
