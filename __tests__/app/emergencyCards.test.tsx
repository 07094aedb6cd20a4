import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { CARDS } from '@/src/emergency/cards';
import { launch, press, tap, wait } from '../support/app';
import { openEmergency, openTile } from '../support/emergency';
import { storedProgress } from '../support/learning';

const OTHER = /Unwell, allergy/;

async function openChoking() {
  await openTile('Choking');
  await wait(500);
}

async function answerTriage(...answers) {
  await openTile(OTHER);
  await tap('I don’t know');
  for (const answer of answers) {
    await wait(1000);
    await tap(answer);
  }
}

test('emergency mode keeps the screen awake', async () => {
  await openEmergency();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('Home lets the screen sleep', async () => {
  await launch();
  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('the tile that describes gasping leads to compressions', async () => {
  await openTile(/gasping/);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('Choking gives no instruction until an age is chosen', async () => {
  await openChoking();
  expect(screen.queryByText(/blows|thrusts/)).not.toBeOnTheScreen();
});

test('a choking baby’s card has chest thrusts and no abdominal ones', async () => {
  await openChoking();
  await tap('Baby');
  expect(screen.getByText(/chest thrusts/)).toBeOnTheScreen();
  expect(screen.queryByText(/abdominal|navel/)).not.toBeOnTheScreen();
});

test.each(['Baby', 'Child', 'Adult'])(
  'Choking reaches the assistant in one tap, keeping %s',
  async (age) => {
    await openChoking();
    await tap(age);
    await tap('Chest compressions');
    expect(screen.getByRole('radio', { name: age })).toBeChecked();
  },
);

test('Unconscious reaches the assistant in one tap, keeping the age', async () => {
  await openTile('Unconscious');
  await tap('Child', 'radio');
  await tap('Chest compressions');
  expect(screen.getByText(/With one hand/)).toBeOnTheScreen();
});

test('an unconscious baby’s head is not tilted back', async () => {
  await openTile('Unconscious');
  await tap('Baby', 'radio');
  expect(screen.getByText(/head in line with the body/)).toBeOnTheScreen();
  expect(screen.queryByText(/tilted back/)).not.toBeOnTheScreen();
});

test('a card is read aloud from its first step to its last', async () => {
  const phone = await openTile('Burn');
  await tap('Read aloud', 'switch');
  expect(phone.speech.spoken).toEqual([expect.stringMatching(/^Make it safe.*blisters intact\.$/)]);
});

test('a call stops a card being read aloud', async () => {
  const phone = await openTile('Burn');
  await tap('Read aloud', 'switch');
  await tap('Call 15');
  expect(phone.speech.speaking).toBe(false);
});

test('a guide reached from a card shows no XP or quiz', async () => {
  await openTile('Bleeding');
  await tap('See the full guide');
  expect(screen.getByRole('heading', { name: 'Severe bleeding' })).toBeOnTheScreen();
  expect(screen.queryByText(/XP|quiz/)).not.toBeOnTheScreen();
});

test('a guide reached from a card fetches no product', async () => {
  const phone = await openTile('Bleeding');
  await tap('See the full guide');
  expect(phone.catalog.requests).toEqual([]);
});

test('a guide reached from a card earns no XP', async () => {
  const phone = await openTile('Bleeding');
  await tap('See the full guide');
  expect(storedProgress(phone).profile.xp).toBe(0);
});

test.each([
  'anaphylaxis',
  'stroke',
  'chest-pain',
  'asthma',
  'seizure',
  'drowning',
  'injury',
  'poisoning',
])('Other opens the %s card, with a picture for each step', async (cardId) => {
  const { title, steps } = CARDS[cardId];
  await openTile(OTHER);
  await tap(title.en);
  expect(screen.getByText(steps[0].text.en)).toBeOnTheScreen();
  expect(screen.getAllByRole('img')).toHaveLength(steps.length);
});

test('Other ends on the general card', async () => {
  await openTile(OTHER);
  expect(screen.getByText('Stay until help arrives.')).toBeOnTheScreen();
});

test.each([
  [['Yes'], 'Bleeding'],
  [['No', 'Yes'], 'Who is choking?'],
  [['No', 'No', 'Yes'], 'In every case'],
  [['No', 'No', 'Yes, and they are burned'], 'Burn'],
  [['No', 'No', 'No', 'Yes'], 'Unconscious'],
  [['No', 'No', 'No', 'No, gasping, or not sure'], 'Chest compressions'],
])('"I don’t know", answered %j, opens %s', async (answers, heading) => {
  await answerTriage(...answers);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('after the bleeding card, the questions go on with choking', async () => {
  await answerTriage('Yes', 'Next question');
  expect(screen.getByText(/Are they choking/)).toBeOnTheScreen();
});

test('a double tap on No skips no question', async () => {
  await answerTriage('No');
  await tap('No');
  expect(screen.getByText(/Are they choking/)).toBeOnTheScreen();
});

test('a wrong answer can be taken back', async () => {
  await answerTriage('No', 'Previous question');
  expect(screen.getByText('Are they bleeding heavily?')).toBeOnTheScreen();
});

test('a double tap on Choking chooses no age', async () => {
  await openTile('Choking');
  await tap('Baby');
  expect(screen.getByText('Who is choking?')).toBeOnTheScreen();
});

test('the age chosen on a card holds through its full guide', async () => {
  await openTile('Unconscious');
  await tap('Baby', 'radio');
  await tap('See the full guide');
  await press(screen.getAllByText('Start chest compressions')[0]);
  expect(screen.getByRole('radio', { name: 'Baby' })).toBeChecked();
});
