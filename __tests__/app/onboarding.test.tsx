import { screen } from '@testing-library/react-native';
import { createStandIns } from '@/dev/standIns';
import { launch, openTab, relaunch, tap } from '../support/app';

const FIRST_PAGE = 'You are the first link in the rescue chain';

test('a fresh install opens on the introduction', async () => {
  await launch(createStandIns());
  expect(screen.getByText(FIRST_PAGE)).toBeOnTheScreen();
});

test('Skip leads to Home, at level 1 with no XP', async () => {
  await launch(createStandIns());
  await tap('Skip');
  expect(screen.getByText('Level 1 · Novice')).toBeOnTheScreen();
  expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
});

test('Done, on the fourth page, leads to Home', async () => {
  await launch(createStandIns());
  await tap('Next');
  await tap('Next');
  await tap('Next');
  await tap('Done');
  expect(screen.getByText('Level 1 · Novice')).toBeOnTheScreen();
});

test('only the page in view is offered to a screen reader', async () => {
  await launch(createStandIns());
  await tap('Next');
  expect(screen.getByText('Six questions to make it stick')).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_PAGE)).not.toBeOnTheScreen();
});

test('a relaunch does not show the introduction again', async () => {
  const phone = await launch(createStandIns());
  await tap('Skip');
  await relaunch(phone);
  expect(screen.queryByText(FIRST_PAGE)).not.toBeOnTheScreen();
});

test('Profile replays the introduction', async () => {
  await launch();
  await openTab('Profile');
  await tap('Replay the introduction');
  expect(screen.getByText(FIRST_PAGE)).toBeOnTheScreen();
});
