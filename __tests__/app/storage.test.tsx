import { screen } from '@testing-library/react-native';
import { createStandIns } from '@/dev/standIns';
import { PROGRESS_KEY } from '@/src/progress/storedProgress';
import { launch, openTab, tap, usedPhone, wait } from '../support/app';
import { openGuide, readToTheEnd, storedProgress } from '../support/learning';
import { afterBurnsQuiz } from '../support/progress';

function phoneStoring(text) {
  const phone = createStandIns();
  phone.storage.items.set(PROGRESS_KEY, text);
  return phone;
}

async function askToReset() {
  await openTab('Profile');
  await tap('Reset my progress');
}

describe.each([
  { kind: 'damaged', text: '{"version":1,"prof', message: /cannot be read/ },
  { kind: 'newer', text: '{"version":2}', message: /newer version/ },
])('a $kind record', ({ text, message }) => {
  test('is reported', async () => {
    await launch(phoneStoring(text));
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('does not stop a guide from earning XP', async () => {
    await launch(phoneStoring(text));
    await openGuide('burns');
    await readToTheEnd();
    expect(screen.getByText('+20 XP')).toBeOnTheScreen();
  });

  test('is not overwritten by new progress', async () => {
    const phone = await launch(phoneStoring(text));
    await openGuide('burns');
    await readToTheEnd();
    expect(phone.storage.items.get(PROGRESS_KEY)).toBe(text);
  });
});

describe('storage that failed at launch and then recovers', () => {
  async function launchThenRecover() {
    const phone = usedPhone(afterBurnsQuiz(6));
    phone.storage.health = 'failing';
    await launch(phone);
    phone.storage.health = 'working';
    return phone;
  }

  test('is not overwritten with defaults', async () => {
    const phone = await launchThenRecover();
    await openGuide('stroke');
    expect(storedProgress(phone).profile.xp).toBe(30);
  });

  test('keeps on Retry what was earned meanwhile', async () => {
    const phone = await launchThenRecover();
    await tap('Cardiac arrest: adult');
    await readToTheEnd();
    await tap('Back');
    await tap('Retry');
    expect(storedProgress(phone).profile.xp).toBe(50);
  });

  test('gives the progress back on Retry', async () => {
    await launchThenRecover();
    await tap('Retry');
    expect(screen.getByText('30 / 100 XP')).toBeOnTheScreen();
  });
});

test('storage that never answers is given up on', async () => {
  const phone = usedPhone();
  phone.storage.health = 'hanging';
  await launch(phone);
  await wait(10_000);
  expect(screen.getByText(/storage is not answering/)).toBeOnTheScreen();
});

test('a failed save is made good by Retry', async () => {
  const phone = await launch();
  phone.storage.health = 'failing';
  await tap('Cardiac arrest: adult');
  await readToTheEnd();
  await tap('Back');
  phone.storage.health = 'working';
  await tap('Retry');
  expect(storedProgress(phone).profile.xp).toBe(20);
});

test('a confirmed reset clears all but the introduction having been seen', async () => {
  const phone = await launch(usedPhone(afterBurnsQuiz(6)));
  await askToReset();
  await tap('Erase my progress');
  expect(storedProgress(phone).guides).toEqual({});
  expect(storedProgress(phone).profile).toMatchObject({ xp: 0, onboardingDone: true });
});

test('a cancelled reset keeps everything', async () => {
  const phone = await launch(usedPhone(afterBurnsQuiz(6)));
  await askToReset();
  await tap('Cancel');
  expect(storedProgress(phone).profile.xp).toBe(30);
});

test('a confirmed reset replaces a damaged record', async () => {
  const phone = await launch(phoneStoring('oops'));
  await askToReset();
  await tap('Erase my progress');
  expect(storedProgress(phone).version).toBe(1);
});
