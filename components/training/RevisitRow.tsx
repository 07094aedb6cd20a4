import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GUIDE_ICONS } from '@/components/guides/guideIcons';
import { Pill, Row } from '@/components/ui';
import { GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';
import { PERFECT_SCORE, progressOf } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import type { Revisit } from '@/src/progress/reviews';

export function RevisitRow({ revisit: { guideId, kind } }: { revisit: Revisit }): ReactElement {
  const navigation = useNavigation();
  const { t, localize } = useI18n();
  const { lastScore } = progressOf(useProgress().progress, guideId);
  const isRetry = kind === 'retry';
  return (
    <Row
      icon={GUIDE_ICONS[guideId]}
      title={localize(GUIDES[guideId].title)}
      subtitle={t(isRetry ? 'review.retryQuiz' : 'review.quickReview')}
      status={
        isRetry ? (
          <Pill tone="review" label={`${lastScore}/${PERFECT_SCORE}`} />
        ) : (
          <Pill tone="primary" label={t('review.oneMinute')} />
        )
      }
      onPress={() => navigation.navigate(isRetry ? 'Quiz' : 'Review', { guideId })}
    />
  );
}
