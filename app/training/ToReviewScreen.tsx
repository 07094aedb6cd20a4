import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { GUIDE_ICONS } from '@/components/guides/guideIcons';
import { ContinueCard } from '@/components/home/ContinueCard';
import { Page } from '@/components/layout/Page';
import { RevisitRow } from '@/components/training/RevisitRow';
import { TrainerRow } from '@/components/training/TrainerRow';
import { Row, RowGroup, Section, StateMessage } from '@/components/ui';
import { GUIDES } from '@/src/guides/guides';
import { useNow } from '@/src/hooks/useNow';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useProgress } from '@/src/progress/ProgressProvider';
import { reviewSchedule, toRevisit } from '@/src/progress/reviews';

export function ToReviewScreen({ navigation }: ScreenProps<'ToReview'>): ReactElement {
  const { t, localize, formatDate } = useI18n();
  const { progress } = useProgress();
  const now = new Date(useNow());
  const revisits = toRevisit(progress, now);
  const upcoming = reviewSchedule(progress).filter(({ dueAt }) => dueAt > now);

  return (
    <Page title={t('review.title')}>
      {revisits.length > 0 ? (
        <Section title={t('review.toReview')}>
          <RowGroup>
            {revisits.map((revisit) => (
              <RevisitRow key={`${revisit.kind} ${revisit.guideId}`} revisit={revisit} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <>
          <StateMessage
            icon="checkmark-done"
            title={t('review.nothingDue')}
            text={t('review.nothingDueHint')}
          />
          <ContinueCard />
        </>
      )}
      <TrainerRow />
      {upcoming.length > 0 && (
        <Section title={t('review.upcoming')}>
          <RowGroup>
            {upcoming.map(({ guideId, dueAt }) => (
              <Row
                key={guideId}
                icon={GUIDE_ICONS[guideId]}
                tone="neutral"
                title={localize(GUIDES[guideId].title)}
                subtitle={formatDate(dueAt)}
                onPress={() => navigation.navigate('Review', { guideId })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}
