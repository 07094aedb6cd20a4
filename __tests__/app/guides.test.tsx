import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ALL_GUIDES, GUIDES } from '@/src/guides/guides';
import { launch, openTab, relaunch, search, tap, usedPhone } from '../support/app';
import { openGuide, readToTheEnd, storedProgress } from '../support/learning';

const cpr = GUIDES['cpr-adult'];

async function launchOnCprGuide() {
  const phone = await launch();
  await openGuide('cpr-adult');
  return phone;
}

test('reaching the last step earns 20 XP', async () => {
  const phone = await launchOnCprGuide();
  await readToTheEnd();
  expect(storedProgress(phone).profile.xp).toBe(20);
});

test('the last step offers the quiz', async () => {
  await launchOnCprGuide();
  await readToTheEnd();
  expect(screen.getByRole('button', { name: 'Take the quiz' })).toBeOnTheScreen();
});

test('a guide left midway earns nothing', async () => {
  const phone = await launchOnCprGuide();
  await tap('Next');
  expect(storedProgress(phone).profile.xp).toBe(0);
});

test('a completed guide is ticked in the list', async () => {
  await launchOnCprGuide();
  await readToTheEnd();
  await tap('Back');
  const row = screen.getByRole('button', { name: 'Cardiac arrest: adult' });
  expect(within(row).getByText('Completed')).toBeOnTheScreen();
});

test('reading a guide again adds nothing', async () => {
  const phone = await launchOnCprGuide();
  await readToTheEnd();
  await tap('Back');
  await openGuide('cpr-adult');
  await readToTheEnd();
  expect(storedProgress(phone).profile.xp).toBe(20);
});

test('Continue returns to the step where the reader left, after a relaunch too', async () => {
  const phone = await launchOnCprGuide();
  await tap('Next');
  await tap('Next');
  await relaunch(phone);
  await tap('Cardiac arrest: adult');
  expect(screen.getByRole('heading', { name: cpr.steps[2].text.en })).toBeOnTheScreen();
});

test.each(ALL_GUIDES)('in airplane mode, $id opens with every picture', async ({ id, steps }) => {
  const phone = usedPhone();
  phone.network.setOnline(false);
  phone.catalog.health = 'failing';
  await launch(phone);
  await openGuide(id);
  for (const step of steps) {
    expect(screen.getByRole('img', { name: step.imageDescription.en })).toBeOnTheScreen();
    if (step !== steps.at(-1)) await tap('Next');
  }
});

test('nothing is spoken until read aloud is switched on', async () => {
  const phone = await launchOnCprGuide();
  await tap('Next');
  expect(phone.speech.spoken).toEqual([]);
});

test('read aloud speaks each step as the reader reaches it', async () => {
  const phone = await launchOnCprGuide();
  await tap('Read aloud', 'switch');
  await tap('Next');
  expect(phone.speech.spoken).toEqual([
    expect.stringContaining(cpr.steps[0].text.en),
    expect.stringContaining(cpr.steps[1].text.en),
  ]);
});

test('read aloud falls silent when emergency mode opens', async () => {
  const phone = await launchOnCprGuide();
  await tap('Read aloud', 'switch');
  await tap('Emergency');
  expect(phone.speech.speaking).toBe(false);
});

test('a page change is announced to screen readers', async () => {
  await launchOnCprGuide();
  await tap('Next');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 2\sof/),
  );
});

test('All steps shows the whole guide on one page', async () => {
  await launchOnCprGuide();
  await tap('All steps');
  expect(screen.getAllByRole('img')).toHaveLength(cpr.steps.length);
});

test('a step that says to compress opens the assistant at its age', async () => {
  await launch();
  await openGuide('cpr-baby');
  while (!screen.queryByText('Start chest compressions')) await tap('Next');
  await tap('Start chest compressions');
  expect(screen.getByRole('radio', { name: 'Baby' })).toBeChecked();
});

test('a step that points to another guide opens it', async () => {
  await launch();
  await openGuide('choking');
  await tap('Choking: baby');
  expect(screen.getByRole('heading', { name: 'Choking: baby' })).toBeOnTheScreen();
});

test('the search field narrows the list', async () => {
  await launch();
  await openTab('Guides');
  await search('heart attack');
  expect(screen.getByText('Chest pain')).toBeOnTheScreen();
  expect(screen.queryByText('Drowning')).not.toBeOnTheScreen();
});

test('a search that finds nothing offers the whole list back', async () => {
  await launch();
  await openTab('Guides');
  await search('zzz');
  await tap('Show all guides');
  expect(screen.getByText('Drowning')).toBeOnTheScreen();
});
