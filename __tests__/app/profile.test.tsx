import { screen } from '@testing-library/react-native';
import { launch, openTab, tap, usedPhone } from '../support/app';
import { afterBurnsQuiz } from '../support/progress';

beforeEach(async () => {
  await launch(usedPhone(afterBurnsQuiz(6)));
  await openTab('Profile');
});

test('there are 22 badge slots', () => {
  expect(screen.getAllByLabelText(/Open the guide/)).toHaveLength(22);
});

test('a locked badge opens its guide', async () => {
  await tap(/locked. Open the guide Drowning/);
  expect(screen.getByRole('heading', { name: 'Drowning' })).toBeOnTheScreen();
});

test('the ten levels are listed', async () => {
  await tap('The ten levels');
  expect(screen.getAllByText(/^Level \d+ ·/)).toHaveLength(10);
});

test('what is left to earn leaves out a quiz already perfect', async () => {
  await tap('The ten levels');
  expect(screen.getByText('630 XP')).toBeOnTheScreen();
});

test('About gives the version', async () => {
  await tap('About');
  expect(screen.getByText(/^Maillon, version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('Privacy names who hosts the catalog', async () => {
  await tap('Privacy');
  expect(screen.getByText(/hosted by Google/)).toBeOnTheScreen();
});
