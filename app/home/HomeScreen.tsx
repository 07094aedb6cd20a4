import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ContinueCard } from '@/components/home/ContinueCard';
import { EmergencyHero } from '@/components/home/EmergencyHero';
import { LevelCard } from '@/components/progress/LevelCard';
import { StorageNotice } from '@/components/progress/StorageNotice';
import { RevisitRow } from '@/components/training/RevisitRow';
import { Frame, Row, RowGroup, Section } from '@/components/ui';
import { useNow } from '@/src/hooks/useNow';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useProgress } from '@/src/progress/ProgressProvider';
import { toRevisit } from '@/src/progress/reviews';

const REVISITS_SHOWN = 3;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { progress } = useProgress();
  const revisits = toRevisit(progress, new Date(useNow()));
  return (
    <Frame title={t('common.appName')}>
      <EmergencyHero />
      <StorageNotice />
      <RowGroup>
        <Row
          icon="flash"
          tone="good"
          title={t('common.findAed')}
          onPress={() => navigation.navigate('Finder', { from: 'home' })}
        />
      </RowGroup>
      <LevelCard />
      <ContinueCard />
      {revisits.length > 0 && (
        <Section title={t('review.toReview')}>
          <RowGroup>
            {revisits.slice(0, REVISITS_SHOWN).map((revisit) => (
              <RevisitRow key={`${revisit.kind} ${revisit.guideId}`} revisit={revisit} />
            ))}
            {revisits.length > REVISITS_SHOWN && (
              <Row
                icon="list"
                title={t('home.seeAll')}
                onPress={() => navigation.navigate('ToReview')}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </Frame>
  );
}
