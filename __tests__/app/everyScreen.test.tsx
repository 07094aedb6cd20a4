import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { createStandIns } from '@/dev/standIns';
import { aed, tilesOf } from '../support/aeds';
import { launch, openTab, tap, usedPhone, wait } from '../support/app';
import { answerQuestions } from '../support/learning';
import { PRODUCTS } from '../support/products';
import { afterBurnsQuiz } from '../support/progress';

const tab = (name) => () => openTab(name);

/** From Home: the names of the buttons to tap, or anything else to do on the way. */
const WAYS = {
  Home: [],
  Guides: [tab('Guides')],
  Guide: ['Cardiac arrest: adult'],
  'All steps': ['Cardiac arrest: adult', 'All steps'],
  Quiz: ['Retry the quiz'],
  'Quiz result': ['Retry the quiz', () => answerQuestions('burns', 6)],
  Review: ['Review'],
  Trainer: [tab('Guides'), 'Practise the rhythm'],
  'Trainer result': [
    tab('Guides'),
    'Practise the rhythm',
    'Tap for each compression',
    () => wait(30_000),
  ],
  Shop: [tab('Shop')],
  Product: [tab('Shop'), /^Garrot/],
  'Seller’s page': [tab('Shop'), /^Garrot/, /^Order/],
  Profile: [tab('Profile')],
  Levels: [tab('Profile'), 'The ten levels'],
  Reviews: [tab('Profile'), 'Reviews'],
  'Offline areas': [tab('Profile'), 'Offline defibrillators'],
  Introduction: [tab('Profile'), 'Replay the introduction'],
  Privacy: [tab('Profile'), 'Privacy'],
  About: [tab('Profile'), 'About'],
  'Reset sheet': [tab('Profile'), 'Reset my progress'],
  Finder: ['Find a defibrillator'],
  'Device card': ['Find a defibrillator', /Gymnase/],
  'Emergency grid': ['Emergency'],
  'Call sheet': ['Emergency', 'Other numbers'],
  'Where am I': ['Emergency', 'Other numbers', 'Where am I?'],
  'Choking ages': ['Emergency', 'Choking'],
  Card: ['Emergency', 'Burn', 'Start the timer'],
  'Guide in an emergency': ['Emergency', 'Burn', 'See the full guide'],
  Other: ['Emergency', /Unwell/],
  Triage: ['Emergency', /Unwell/, 'I don’t know'],
  'CPR before Start': ['Emergency', 'Cardiac arrest'],
  'CPR running': ['Emergency', 'Cardiac arrest', 'Start'],
  'CPR with a defibrillator': [
    'Emergency',
    'Cardiac arrest',
    'Start',
    () => wait(1000),
    'The defibrillator is here',
  ],
};

async function follow(way) {
  jest.setSystemTime(new Date('2027-02-01T12:00:00+01:00'));
  const phone = usedPhone(afterBurnsQuiz(5));
  phone.catalog.products = PRODUCTS;
  phone.catalog.tiles = tilesOf([aed('Mairie', 100), aed('Gymnase', 200)]);
  await launch(phone);
  for (const step of way) await (typeof step === 'function' ? step() : tap(step));
}

function controls() {
  const takesInput = ({ type, props }) =>
    typeof type === 'string' && (props.onClick || props.onChangeText) && props.accessible !== false;
  return screen.UNSAFE_root.findAll(takesInput).filter(
    (control) => !isHiddenFromAccessibility(control),
  );
}

function describeControl(control) {
  const {
    role,
    accessibilityRole,
    accessibilityLabel,
    accessibilityState,
    'aria-label': ariaLabel,
  } = control.props;
  const [text] = within(control).queryAllByText(/[\p{L}\d]/u);
  return {
    role: role ?? accessibilityRole,
    name: accessibilityLabel ?? ariaLabel ?? text?.props.children,
    checked: accessibilityState?.checked,
  };
}

function isIncomplete({ role, name, checked }) {
  return (
    !role || !name || (['radio', 'switch', 'checkbox'].includes(role) && checked === undefined)
  );
}

describe.each(Object.entries(WAYS))('%s', (_, way) => {
  beforeEach(() => follow(way));

  test('gives every control a role, a name and its state', () => {
    expect(controls().length).toBeGreaterThan(0);
    expect(controls().map(describeControl).filter(isIncomplete)).toEqual([]);
  });

  test('shows the way to help', () => {
    expect(
      screen.queryAllByRole('button', { name: /^(Emergency|Call 15)$/ }).length,
    ).toBeGreaterThan(0);
  });
});

test('the app says once, on its first page, that it replaces no course', async () => {
  await launch(createStandIns());
  expect(
    screen.getByText(/does not replace a course or the dispatcher’s instructions/),
  ).toBeOnTheScreen();
});
