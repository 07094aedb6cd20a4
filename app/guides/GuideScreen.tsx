import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { ReadAloudChip } from '@/components/guides/ReadAloudChip';
import { Reference } from '@/components/guides/Reference';
import { StepCard } from '@/components/guides/StepCard';
import { Page } from '@/components/layout/Page';
import { RewardList } from '@/components/progress/RewardList';
import { StepProducts } from '@/components/shop/StepProducts';
import { TrainerRow } from '@/components/training/TrainerRow';
import { ButtonPair, Chip, Pager, spacing, StepBar, useAnnouncement, Wrap } from '@/components/ui';
import { GUIDES } from '@/src/guides/guides';
import { useReading } from '@/src/guides/useReading';
import { useI18n } from '@/src/i18n/I18nProvider';

export function GuideScreen({ navigation, route }: ScreenProps<'Guide'>): ReactElement {
  const { guideId } = route.params;
  const guide = GUIDES[guideId];
  const { t, localize } = useI18n();
  const { index, turnTo, rewards } = useReading(guide, route.params.step ?? 0);
  const total = guide.steps.length;
  const { text, detail } = guide.steps[index] ?? guide.steps[0];
  useAnnouncement(`${t('guides.stepOf', { step: index + 1, total })}. ${localize(text)}`);

  const next = { label: t('common.next'), onPress: () => turnTo(index + 1) };
  const quiz = {
    label: t('guides.takeQuiz'),
    onPress: () => navigation.replace('Quiz', { guideId }),
  };
  return (
    <Page
      title={localize(guide.title)}
      scrolls={false}
      footer={
        <>
          <Wrap>
            <ReadAloudChip text={`${localize(text)} ${localize(detail)}`} />
            <Chip
              icon="list"
              label={t('guides.allSteps')}
              onPress={() => navigation.navigate('AllSteps', { guideId })}
            />
          </Wrap>
          <ButtonPair
            lesser={{
              label: t('common.previous'),
              disabled: index === 0,
              onPress: () => turnTo(index - 1),
            }}
            main={index < total - 1 ? next : quiz}
          />
        </>
      }
    >
      <StepBar index={index} total={total} style={styles.bar} />
      <Pager
        pages={guide.steps}
        index={index}
        onSwipe={turnTo}
        renderPage={(step, page) => (
          <View style={styles.page}>
            {page === total - 1 && rewards && <RewardList rewards={rewards} />}
            <StepCard
              guide={guide}
              step={step}
              onOpenGuide={(other) => navigation.push('Guide', { guideId: other })}
            >
              {step.productIds && <StepProducts productIds={step.productIds} />}
            </StepCard>
            {page === total - 1 && guide.category === 'cardiac' && <TrainerRow />}
            {page === total - 1 && <Reference guide={guide} />}
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  page: { gap: spacing.md },
});
