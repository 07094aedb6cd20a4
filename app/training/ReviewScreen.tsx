import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { RereadRow } from '@/components/guides/RereadRow';
import { LevelCard } from '@/components/progress/LevelCard';
import { RewardList } from '@/components/progress/RewardList';
import { StorageNotice } from '@/components/progress/StorageNotice';
import { Outcome } from '@/components/quiz/Outcome';
import { QuestionsPage } from '@/components/quiz/QuestionsPage';
import { ResultPage } from '@/components/quiz/ResultPage';
import { OrderPage } from '@/components/training/OrderPage';
import { GUIDES } from '@/src/guides/guides';
import { mixedKeySteps, reviewQuestions, scoreOf } from '@/src/guides/quiz';
import { useAttempt } from '@/src/guides/useAttempt';
import { useI18n } from '@/src/i18n/I18nProvider';
import { progressOf } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import { passesReview, recordReview, reviewDueAt, type ReviewResult } from '@/src/progress/reviews';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t, localize, formatDate } = useI18n();
  const guide = GUIDES[route.params.guideId];
  const title = localize(guide.title);
  const guideProgress = progressOf(useProgress().progress, guide.id);
  const [orderCorrect, setOrderCorrect] = useState<boolean>();
  const { dealt, ending, finish, retry } = useAttempt(
    () => ({
      steps: mixedKeySteps(guide, Math.random),
      questions: reviewQuestions(guide, guideProgress.missedQuestionIds, Math.random),
    }),
    (progress, result: ReviewResult) => recordReview(progress, guide.id, result, new Date()),
  );

  if (orderCorrect === undefined)
    return <OrderPage guide={guide} mixedSteps={dealt.steps} onFinish={setOrderCorrect} />;
  if (!ending)
    return (
      <QuestionsPage
        title={title}
        questions={dealt.questions}
        onFinish={(answers) => finish({ orderCorrect, answers })}
      />
    );

  function startOver(): void {
    setOrderCorrect(undefined);
    retry();
  }

  const { answers } = ending.result;
  const passed = passesReview(ending.result);
  const nextDate = reviewDueAt(guideProgress);
  return (
    <ResultPage title={title} worthRetrying={!passed} onRetry={startOver}>
      <Outcome
        figure={`${scoreOf(answers) + Number(orderCorrect)}/${answers.length + 1}`}
        passed={passed}
        title={t(passed ? 'review.passed' : 'review.failed')}
        text={
          passed && nextDate
            ? t('review.nextOn', { date: formatDate(nextDate) })
            : t('review.failedHint')
        }
      />
      <RewardList rewards={ending.rewards} />
      <StorageNotice />
      <LevelCard />
      {!passed && <RereadRow guideId={guide.id} />}
    </ResultPage>
  );
}
