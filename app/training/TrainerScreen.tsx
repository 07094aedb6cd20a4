import { useState, type ReactElement } from 'react';
import { Outcome } from '@/components/quiz/Outcome';
import { ResultPage } from '@/components/quiz/ResultPage';
import { PracticePage } from '@/components/training/PracticePage';
import { RatePlot } from '@/components/training/RatePlot';
import { Card, Notice } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { recordPractice } from '@/src/progress/learning';
import { useProgress } from '@/src/progress/ProgressProvider';
import { rateOverTime, shareAtGoodRate, type Sample } from '@/src/trainer/rate';

const GOOD_SHARE = 0.8;

export function TrainerScreen(): ReactElement {
  const { t } = useI18n();
  const { progress, update } = useProgress();
  const [samples, setSamples] = useState<Sample[]>();

  function finish(tapTimes: number[]): void {
    const measured = rateOverTime(tapTimes);
    update((current) => recordPractice(current, shareAtGoodRate(measured), new Date()));
    setSamples(measured);
  }

  if (!samples) return <PracticePage onFinish={finish} />;

  const share = shareAtGoodRate(samples);
  const percent = (value: number): string =>
    t('trainer.percent', { percent: Math.round(100 * value) });
  return (
    <ResultPage
      title={t('trainer.title')}
      worthRetrying={share < GOOD_SHARE}
      onRetry={() => setSamples(undefined)}
    >
      <Outcome
        figure={percent(share)}
        passed={share >= GOOD_SHARE}
        title={t('trainer.inBand')}
        text={t('trainer.best', { best: percent(progress.profile.bestRhythmShare ?? share) })}
      />
      <Card>
        <RatePlot samples={samples} />
      </Card>
      <Notice tone="primary" icon="school" text={t('trainer.limits')} />
    </ResultPage>
  );
}
