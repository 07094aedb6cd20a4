import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { Verdict } from '@/components/quiz/Verdict';
import { AppText, Button, tick, Wrap } from '@/components/ui';
import type { Guide, KeyStep } from '@/src/guides/guide';
import { inSameOrder } from '@/src/guides/quiz';
import { useI18n } from '@/src/i18n/I18nProvider';
import { KeyStepTile } from './KeyStepTile';

interface Props {
  guide: Guide;
  mixedSteps: KeyStep[];
  onFinish: (orderCorrect: boolean) => void;
}

/** The learner taps the key pictures in order. A second tap takes one back. */
export function OrderPage({ guide, mixedSteps, onFinish }: Props): ReactElement {
  const { t, localize } = useI18n();
  const [picked, setPicked] = useState<KeyStep[]>([]);
  const complete = picked.length === mixedSteps.length;
  const correct = inSameOrder(picked, guide.keySteps);
  const rightOrder = guide.keySteps
    .map(({ caption }, index) => `${index + 1}. ${localize(caption)}`)
    .join('\n');

  function toggle(step: KeyStep): void {
    if (complete) return;
    tick();
    setPicked(picked.includes(step) ? picked.filter((other) => other !== step) : [...picked, step]);
  }

  return (
    <Page
      title={localize(guide.title)}
      exit="close"
      revealsEnd={complete}
      footer={
        <Button disabled={!complete} label={t('common.next')} onPress={() => onFinish(correct)} />
      }
    >
      <AppText variant="title">{t('review.putInOrder')}</AppText>
      <Wrap>
        {mixedSteps.map((step) => (
          <KeyStepTile
            key={step.imageAsset}
            step={step}
            rank={picked.indexOf(step) + 1}
            onPress={() => toggle(step)}
          />
        ))}
      </Wrap>
      {complete && (
        <Verdict correct={correct} explanation={`${t('review.rightOrder')}\n${rightOrder}`} />
      )}
    </Page>
  );
}
