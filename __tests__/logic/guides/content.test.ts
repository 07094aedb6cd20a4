import { CARDS } from '@/src/emergency/cards';
import { GUIDE_IDS } from '@/src/guides/guide';
import { ALL_GUIDES, GUIDES } from '@/src/guides/guides';
import { LANGUAGES } from '@/src/i18n/language';
import { LEVELS } from '@/src/progress/levels';

const steps = ALL_GUIDES.flatMap((guide) => guide.steps);
const questions = ALL_GUIDES.flatMap((guide) => guide.quiz);
const wordCount = (text) => text.split(' ').filter((word) => /[\p{L}\d]/u.test(word)).length;
const sentenceCount = (text) => text.split(/[.!?] (?=\p{Lu})/u).length;
const outside = (count, min, max) => count < min || count > max;

test('there are 22 guides, each under its own id', () => {
  expect(ALL_GUIDES.map(({ id }) => id)).toEqual(GUIDE_IDS);
  expect(new Set(GUIDE_IDS).size).toBe(22);
});

test('a guide has 5 to 9 steps', () => {
  expect(ALL_GUIDES.filter((guide) => outside(guide.steps.length, 5, 9))).toEqual([]);
});

test('a guide has six questions', () => {
  expect(ALL_GUIDES.filter(({ quiz }) => quiz.length !== 6)).toEqual([]);
});

test('the 132 questions have distinct ids', () => {
  expect(new Set(questions.map(({ id }) => id)).size).toBe(132);
});

test('a question has 2 to 4 choices, one of them right', () => {
  expect(
    questions.filter(
      ({ choices, correctIndex }) => outside(choices.length, 2, 4) || !choices[correctIndex],
    ),
  ).toEqual([]);
});

test('a guide has 3 or 4 key steps', () => {
  expect(ALL_GUIDES.filter(({ keySteps }) => outside(keySteps.length, 3, 4))).toEqual([]);
});

test.each(ALL_GUIDES)('the key steps of $id follow the guide’s order', (guide) => {
  const keyPictures = guide.keySteps.map(({ imageAsset }) => imageAsset);
  const pictures = guide.steps.map(({ imageAsset }) => imageAsset);
  expect(pictures.filter((picture) => keyPictures.includes(picture))).toEqual(keyPictures);
});

test.each(ALL_GUIDES)('$id ends on what not to do', (guide) => {
  expect(guide.steps.at(-1).text.fr).toMatch(/^(Ne |N’)/);
});

test('an emergency card has 3 to 5 steps', () => {
  expect(Object.values(CARDS).filter((card) => outside(card.steps.length, 3, 5))).toEqual([]);
});

test('the choking baby’s guide does not lead to the adult’s abdominal thrusts', () => {
  const links = GUIDES['choking-baby'].steps.flatMap((step) => step.links ?? []);
  expect(links).not.toContainEqual({ to: 'guide', guideId: 'choking' });
});

describe.each(LANGUAGES)('in %s', (language) => {
  const badges = ALL_GUIDES.map(({ badge }) => badge[language]);
  const levels = LEVELS.map(({ name }) => name[language]);

  test('a step is at most 14 words', () => {
    expect(steps.map(({ text }) => text[language]).filter((text) => wordCount(text) > 14)).toEqual(
      [],
    );
  });

  test('at most two sentences stand under a step', () => {
    expect(
      steps.map(({ detail }) => detail[language]).filter((text) => sentenceCount(text) > 2),
    ).toEqual([]);
  });

  test('the right choice is the longest in at most 40% of the questions', () => {
    const guessable = questions.filter(({ choices, correctIndex }) =>
      choices.every((choice) => choice[language].length <= choices[correctIndex][language].length),
    );
    expect(guessable.length / questions.length).toBeLessThanOrEqual(0.4);
  });

  test('each guide names the 2026 edition of its reference', () => {
    expect(ALL_GUIDES.filter(({ reference }) => !reference[language].includes('2026'))).toEqual([]);
  });

  test('the 22 badges and ten levels have distinct names', () => {
    expect(new Set([...badges, ...levels].map((name) => name.toLowerCase())).size).toBe(32);
  });

  test('no badge or level passes for a qualification', () => {
    expect([...badges, ...levels].join()).not.toMatch(
      /secouriste|sauveteur|PSC|PSE|SST|diplôm|certifi|first.aider|responder|lifeguard|medic/i,
    );
  });
});
