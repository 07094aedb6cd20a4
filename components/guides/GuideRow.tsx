import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pill, Row, Wrap } from '@/components/ui';
import type { Guide } from '@/src/guides/guide';
import { useI18n } from '@/src/i18n/I18nProvider';
import { hasBadge, isHighlighted, progressOf } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import { GUIDE_ICONS } from './guideIcons';

export function GuideRow({ guide }: { guide: Guide }): ReactElement {
  const navigation = useNavigation();
  const { t, localize } = useI18n();
  const done = progressOf(useProgress().progress, guide.id);
  const hasMarks = done.completedAt !== null || done.attempts > 0;
  return (
    <Row
      icon={GUIDE_ICONS[guide.id]}
      tone={isHighlighted(done) ? 'review' : 'primary'}
      title={localize(guide.title)}
      subtitle={localize(guide.summary)}
      onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
    >
      {hasMarks && (
        <Wrap>
          {done.completedAt !== null && (
            <Pill tone="good" icon="checkmark" label={t('guides.completed')} />
          )}
          {hasBadge(done) && <Pill tone="primary" icon="ribbon" label={t('guides.badge')} />}
          {isHighlighted(done) && (
            <Pill tone="review" icon="refresh" label={t('review.toReview')} />
          )}
        </Wrap>
      )}
    </Row>
  );
}
