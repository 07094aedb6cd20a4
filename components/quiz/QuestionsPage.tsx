import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { AppText, Button, Section, StepBar, tick, useAnnouncement } from '@/components/ui';
import type { Answer, AskedQuestion, Choice } from '@/src/guides/quiz';
import { useI18n } from '@/src/i18n/I18nProvider';
import { ChoiceButton, type ChoiceLook } from './ChoiceButton';
import { Verdict } from './Verdict';

interface Props {
  title: string;
  questions: AskedQuestion[];
  onFinish: (answers: Answer[]) => void;
}

function lookOf(choice: Choice, chosen: Choice | undefined): ChoiceLook {
  if (chosen && choice.correct) return 'right';
  return choice === chosen ? 'wrong' : 'plain';
}

/** Asks the questions one at a time. Nothing leaves it before the last one is answered. */
export function QuestionsPage({ title, questions, onFinish }: Props): ReactElement | null {
  const { t, localize } = useI18n();
  const [index, setIndex] = useState(0);
  const [chosenSoFar, setChosenSoFar] = useState<Choice[]>([]);
  const question = questions[index];
  const chosen = chosenSoFar[index];
  const place = t('quiz.questionOf', { question: index + 1, total: questions.length });
  useAnnouncement(question && `${place}. ${localize(question.prompt)}`);
  if (!question) return null;

  function choose(choice: Choice): void {
    if (!chosen) tick();
    setChosenSoFar((earlier) => (earlier.length > index ? earlier : [...earlier, choice]));
  }

  function finish(): void {
    onFinish(
      questions.map(({ id }, asked) => ({
        questionId: id,
        correct: chosenSoFar[asked]?.correct === true,
      })),
    );
  }

  const next =
    index < questions.length - 1
      ? { label: t('common.next'), onPress: () => setIndex(index + 1) }
      : { label: t('quiz.seeResult'), onPress: finish };

  return (
    <Page
      title={title}
      exit="close"
      contentKey={question.id}
      revealsEnd={chosen !== undefined}
      footer={<Button disabled={!chosen} {...next} />}
    >
      <StepBar index={index} total={questions.length} />
      <Section title={place}>
        <AppText variant="title">{localize(question.prompt)}</AppText>
      </Section>
      {question.choices.map((choice) => (
        <ChoiceButton
          key={choice.text.fr}
          label={localize(choice.text)}
          look={lookOf(choice, chosen)}
          chosen={choice === chosen}
          onPress={() => choose(choice)}
        />
      ))}
      {chosen && <Verdict correct={chosen.correct} explanation={localize(question.explanation)} />}
    </Page>
  );
}
