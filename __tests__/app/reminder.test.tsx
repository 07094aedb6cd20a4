import { act, screen } from '@testing-library/react-native';
import { withProfile } from '@/src/progress/progress';
import { launch, openTab, relaunch, tap, usedPhone, wait } from '../support/app';
import { answerQuestions, openGuide, readToTheEnd } from '../support/learning';
import { setAppState } from '../support/phone';
import { afterBurnsQuiz } from '../support/progress';

const OFFER = /Would you like a reminder/;

const remindedPhone = () => usedPhone(withProfile(afterBurnsQuiz(6), { reminderMonths: 3 }));

async function chooseThreeMonths(allowed = true) {
  const phone = usedPhone(afterBurnsQuiz(6));
  phone.notifications.allowed = allowed;
  await launch(phone);
  await openTab('Profile');
  await tap('3 months', 'radio');
  return phone;
}

test('3 months schedules a notification for 3 months after the last activity', async () => {
  const phone = await chooseThreeMonths();
  expect(phone.notifications.scheduled.date).toEqual(new Date('2027-04-04T10:00:00+02:00'));
});

test('Profile shows the date of the next reminder', async () => {
  await chooseThreeMonths();
  expect(screen.getByText('Next reminder on 4 April 2027.')).toBeOnTheScreen();
});

test('Off cancels it', async () => {
  const phone = await chooseThreeMonths();
  await tap('Off', 'radio');
  expect(phone.notifications.scheduled).toBe(null);
});

test('a reset cancels it', async () => {
  const phone = await chooseThreeMonths();
  await tap('Reset my progress');
  await tap('Erase my progress');
  expect(phone.notifications.scheduled).toBe(null);
});

test('new activity moves it', async () => {
  const phone = await launch(remindedPhone());
  await openGuide('stroke');
  await readToTheEnd();
  expect(phone.notifications.scheduled.date.toDateString()).toBe('Wed Apr 07 2027');
});

test('a launch schedules it again', async () => {
  const phone = await launch(remindedPhone());
  expect(phone.notifications.scheduled.title).toBe('A minute to review?');
});

test('a launch does not ask for permission', async () => {
  const phone = await launch(remindedPhone());
  expect(phone.notifications.timesAsked).toBe(0);
});

test('a launch that cannot read the progress leaves it scheduled', async () => {
  const phone = await launch(remindedPhone());
  phone.storage.health = 'failing';
  await relaunch(phone);
  expect(phone.notifications.scheduled.date.toDateString()).toBe('Sun Apr 04 2027');
});

test('a date already past shows as due', async () => {
  jest.setSystemTime(new Date('2027-06-01T12:00:00+02:00'));
  await chooseThreeMonths();
  expect(screen.getByText('Review due since 4 April 2027.')).toBeOnTheScreen();
});

test('a date already past notifies the next day', async () => {
  jest.setSystemTime(new Date('2027-06-01T12:00:00+02:00'));
  const phone = await chooseThreeMonths();
  expect(phone.notifications.scheduled.date.toDateString()).toBe('Wed Jun 02 2027');
});

test('a refused permission shows as blocked', async () => {
  await chooseThreeMonths(false);
  expect(screen.getByText('Notifications blocked')).toBeOnTheScreen();
});

test('a blocked reminder leads to Settings', async () => {
  const phone = await chooseThreeMonths(false);
  await tap('Open Settings');
  expect(phone.links.opened).toEqual(['settings']);
});

test('allowing notifications in Settings clears the notice on return', async () => {
  const phone = await chooseThreeMonths(false);
  phone.notifications.allowed = true;
  await setAppState('active');
  await wait(100);
  expect(screen.queryByText('Notifications blocked')).not.toBeOnTheScreen();
});

test('allowing notifications in Settings schedules the reminder on return', async () => {
  const phone = await chooseThreeMonths(false);
  phone.notifications.allowed = true;
  await setAppState('active');
  await wait(100);
  expect(phone.notifications.scheduled.date.toDateString()).toBe('Sun Apr 04 2027');
});

test('it is offered after the first passed quiz', async () => {
  await launch(usedPhone(afterBurnsQuiz(3)));
  await tap('Retry the quiz');
  await answerQuestions('burns', 5);
  expect(screen.getByText(OFFER)).toBeOnTheScreen();
});

test('it is not offered after the second passed quiz', async () => {
  await launch(usedPhone(afterBurnsQuiz(3)));
  await tap('Retry the quiz');
  await answerQuestions('burns', 5);
  await tap('Retry');
  await answerQuestions('burns', 6);
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('it is not offered after a failed quiz', async () => {
  await launch(usedPhone(afterBurnsQuiz(3)));
  await tap('Retry the quiz');
  await answerQuestions('burns', 4);
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('tapping the notification opens the reviews', async () => {
  const phone = await launch(remindedPhone());
  await act(async () => phone.notifications.tap());
  expect(screen.getByRole('heading', { name: 'Reviews' })).toBeOnTheScreen();
});

test('tapping the notification opens the reviews from a cold start', async () => {
  const phone = remindedPhone();
  phone.notifications.tap();
  await launch(phone);
  expect(screen.getByRole('heading', { name: 'Reviews' })).toBeOnTheScreen();
});
