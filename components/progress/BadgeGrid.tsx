import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GUIDE_ICONS } from '@/components/guides/guideIcons';
import { AppText, Card, COLUMN_WIDTH, Section, spacing, Touchable } from '@/components/ui';
import { ALL_GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';
import { hasBadge, progressOf } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import { Medal } from './Medal';

const SLOT_WIDTH = 96;

export function BadgeGrid(): ReactElement {
  const navigation = useNavigation();
  const { t, localize } = useI18n();
  const { progress } = useProgress();
  const columns = Math.floor(Math.min(useWindowDimensions().width, COLUMN_WIDTH) / SLOT_WIDTH);
  const earned = ALL_GUIDES.filter(({ id }) => hasBadge(progressOf(progress, id)));

  return (
    <Section title={t('progress.badges', { earned: earned.length, total: ALL_GUIDES.length })}>
      <Card style={styles.grid}>
        {ALL_GUIDES.map((guide) => {
          const locked = !earned.includes(guide);
          const names = { badge: localize(guide.badge), guide: localize(guide.title) };
          return (
            <Touchable
              key={guide.id}
              aria-label={t(locked ? 'progress.badgeLocked' : 'progress.badgeEarned', names)}
              onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
              style={[styles.slot, { width: `${Math.floor(100 / columns)}%` }]}
            >
              <Medal icon={GUIDE_ICONS[guide.id]} locked={locked} />
              <AppText variant="tab" color={locked ? 'textSecondary' : 'text'} centered>
                {names.badge}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  slot: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
});
