import { hostOf } from '@/src/shop/hostOf';

test('a user name in an address is not taken for its host', () => {
  expect(hostOf('https://bank.example@seller.example/pay')).toBe('seller.example');
});

test('an address that leads nowhere is shown whole', () => {
  expect(hostOf('https://seller.example:port/')).toBe('https://seller.example:port/');
});
