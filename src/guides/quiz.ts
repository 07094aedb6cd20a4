import type { Localized } from '@/src/i18n/language';
import type { Guide, KeyStep, QuizQuestion } from './guide';

const REVIEW_QUESTIONS = 3;

type Random = () => number;

export interface Answer {
  questionId: string;
  correct: boolean;
}

export interface Choice {
  text: Localized;
  correct: boolean;
}

/** A question as one attempt asks it, with its choices shuffled. */
export type AskedQuestion = Omit<QuizQuestion, 'choices' | 'correctIndex'> & { choices: Choice[] };

function shuffled<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

function ask({ choices, correctIndex, ...question }: QuizQuestion, random: Random): AskedQuestion {
  const marked = choices.map((text, index) => ({ text, correct: index === correctIndex }));
  return { ...question, choices: shuffled(marked, random) };
}

export function quizQuestions(guide: Guide, random: Random): AskedQuestion[] {
  return guide.quiz.map((question) => ask(question, random));
}

export function reviewQuestions(
  guide: Guide,
  missedIds: string[],
  random: Random,
): AskedQuestion[] {
  const questions = shuffled(quizQuestions(guide, random), random);
  const missed = questions.filter(({ id }) => missedIds.includes(id));
  const others = questions.filter(({ id }) => !missedIds.includes(id));
  return [...missed, ...others].slice(0, REVIEW_QUESTIONS);
}

/** The key steps in any order but the right one. */
export function mixedKeySteps({ keySteps }: Guide, random: Random): KeyStep[] {
  const mixed = shuffled(keySteps, random);
  return inSameOrder(mixed, keySteps) ? mixed.reverse() : mixed;
}

export function inSameOrder(steps: KeyStep[], expected: KeyStep[]): boolean {
  return expected.every((step, index) => step === steps[index]);
}

export function scoreOf(answers: Answer[]): number {
  return answers.filter(({ correct }) => correct).length;
}
