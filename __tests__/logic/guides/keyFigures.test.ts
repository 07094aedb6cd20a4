import { CARDS } from '@/src/emergency/cards';
import { GUIDES } from '@/src/guides/guides';
import { LANGUAGES } from '@/src/i18n/language';
import { cpr } from '@/src/i18n/strings';

const ofSteps = ({ steps }) => steps.flatMap(({ text, detail }) => [text, detail]);
const card = (id) => ofSteps(CARDS[id]);
const assistant = (key) => [{ fr: cpr.fr[key], en: cpr.en[key] }];

/** What a guide teaches: its steps and its quiz's right answers. Wrong ones are false on purpose. */
function guide(id) {
  const answers = GUIDES[id].quiz.flatMap(({ choices, correctIndex, explanation }) => [
    choices[correctIndex],
    explanation,
  ]);
  return [...ofSteps(GUIDES[id]), ...answers];
}

const DEPTH = /(?:environ|about) (\d+) cm/gi;
const COMPRESSIONS = /(?<!(?:à|to) )\b(\d+) compressions/gi;
const RATE = /(\d{2,3}) (?:à|to) (\d{3})/gi;
const CENTIMETRES = /(\d+) (?:à|to) (\d+) cm (?:au-dessus|above|sous|below)/gi;
const BLOWS_OR_THRUSTS = /(\d+) (?:à|to) (\d+)/gi;
const SECONDS_AT_MOST = /(\d+) (?:secondes au plus|seconds at most)/gi;

const FIGURES = [
  ['an adult’s depth', '5', DEPTH, [guide('cpr-adult'), assistant('adultHands')]],
  ['a child’s depth', '5', DEPTH, [guide('cpr-child'), assistant('childHands')]],
  ['a baby’s depth', '4', DEPTH, [guide('cpr-baby'), assistant('babyHands')]],
  ['an adult’s compressions', '30', COMPRESSIONS, [guide('cpr-adult')]],
  ['a child’s or baby’s compressions', '15', COMPRESSIONS, [guide('cpr-child'), guide('cpr-baby')]],
  ['the rate', '100-120', RATE, [guide('cpr-adult'), guide('cpr-child'), guide('cpr-baby')]],
  [
    'the left pad’s distance from the armpit',
    '5-10',
    CENTIMETRES,
    [guide('defibrillator'), assistant('adultPads')],
  ],
  [
    'a tourniquet’s distance from the wound',
    '5-7',
    CENTIMETRES,
    [guide('tourniquet'), guide('bleeding'), card('bleeding')],
  ],
  [
    'the count of blows or thrusts',
    '1-5',
    BLOWS_OR_THRUSTS,
    [
      guide('choking'),
      guide('choking-baby'),
      card('choking-adult'),
      card('choking-child'),
      card('choking-baby'),
    ],
  ],
  [
    'the breathing check',
    '10',
    SECONDS_AT_MOST,
    [guide('unconscious'), guide('seizure'), card('unconscious-adult')],
  ],
  [
    'the shortest cooling',
    '10',
    /(?:au moins|at least) (\d+) minutes/gi,
    [guide('burns'), card('burn')],
  ],
  [
    'the wait before a second pen',
    '5',
    /(\d+) minutes/gi,
    [guide('anaphylaxis'), card('anaphylaxis')],
  ],
];

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(FIGURES)('%s is %s wherever it is given', (_, expected, pattern, sources) => {
    for (const texts of sources) {
      const matches = texts.flatMap((text) => [...text[language].matchAll(pattern)]);
      expect(new Set(matches.map((match) => match.slice(1).join('-')))).toEqual(
        new Set([expected]),
      );
    }
  });
});
