import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { RereadRow } from '@/components/guides/RereadRow';
import { LevelCard } from '@/components/progress/LevelCard';
import { RewardList } from '@/components/progress/RewardList';
import { StorageNotice } from '@/components/progress/StorageNotice';
import { Outcome } from '@/components/quiz/Outcome';
import { QuestionsPage } from '@/components/quiz/QuestionsPage';
import { ResultPage } from '@/components/quiz/ResultPage';
import { ReminderOffer } from '@/components/training/ReminderOffer';
import { TrainerRow } from '@/components/training/TrainerRow';
import { GUIDES } from '@/src/guides/guides';
import { quizQuestions, scoreOf, type Answer } from '@/src/guides/quiz';
import { useAttempt } from '@/src/guides/useAttempt';
import { useI18n } from '@/src/i18n/I18nProvider';
import { recordQuiz } from '@/src/progress/learning';
import { PASS_SCORE, PERFECT_SCORE } from '@/src/progress/progress';

function gradeOf(score: number): 'perfect' | 'passed' | 'failed' {
  if (score === PERFECT_SCORE) return 'perfect';
  return score >= PASS_SCORE ? 'passed' : 'failed';
}

export function QuizScreen({ route }: ScreenProps<'Quiz'>): ReactElement {
  const { t, localize } = useI18n();
  const guide = GUIDES[route.params.guideId];
  const title = localize(guide.title);
  const { dealt, ending, finish, retry } = useAttempt(
    () => quizQuestions(guide, Math.random),
    (progress, answers: Answer[]) => recordQuiz(progress, guide.id, answers, new Date()),
  );
  if (!ending) return <QuestionsPage title={title} questions={dealt} onFinish={finish} />;

  const score = scoreOf(ending.result);
  const grade = gradeOf(score);
  return (
    <ResultPage title={title} worthRetrying={grade !== 'perfect'} onRetry={retry}>
      <Outcome
        figure={`${score}/${PERFECT_SCORE}`}
        passed={grade !== 'failed'}
        title={t(`quiz.${grade}Title`)}
        text={t(`quiz.${grade}Text`)}
      />
      <RewardList rewards={ending.rewards} />
      <StorageNotice />
      {grade !== 'failed' && <ReminderOffer />}
      <LevelCard />
      {grade !== 'perfect' && <RereadRow guideId={guide.id} />}
      {guide.category === 'cardiac' && <TrainerRow />}
    </ResultPage>
  );
}
