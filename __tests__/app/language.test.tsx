import { screen } from '@testing-library/react-native';
import { launch, openTab, relaunch, tap } from '../support/app';
import { setPhoneLanguage } from '../support/phone';

test.each([
  ['fr', 'Urgence'],
  ['en', 'Emergency'],
  ['de', 'Emergency'],
])('a phone set to %s shows "%s"', async (language, name) => {
  setPhoneLanguage(language);
  await launch();
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a language chosen in Profile outlasts a relaunch', async () => {
  const phone = await launch();
  await openTab('Profile');
  await tap('Français', 'radio');
  await relaunch(phone);
  expect(screen.getByText('Niveau 1 · Novice')).toBeOnTheScreen();
});
