import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { AppText, Pill, RowGroup, Section, spacing } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { XP } from '@/src/progress/learning';
import { LEVELS } from '@/src/progress/levels';
import { useProgress } from '@/src/progress/ProgressProvider';
import { xpLeftToEarn } from '@/src/progress/rewards';

const XP_SOURCES = ['guides', 'quizzes', 'reviews'] as const;

export function LevelsScreen(): ReactElement {
  const { t, localize } = useI18n();
  const { progress } = useProgress();
  const left = xpLeftToEarn(progress);
  return (
    <Page title={t('progress.levels')}>
      <RowGroup>
        {LEVELS.map(({ number, name, minXp }) => {
          const reached = progress.profile.xp >= minXp;
          return (
            <Line key={number} title={t('progress.level', { number, name: localize(name) })}>
              {reached ? (
                <Pill tone="good" icon="checkmark" label={t('progress.reached')} />
              ) : (
                <Pill label={t('progress.xp', { xp: minXp })} />
              )}
            </Line>
          );
        })}
      </RowGroup>
      <Section title={t('progress.leftToEarn')}>
        <RowGroup>
          {XP_SOURCES.map((source) => (
            <Line key={source} title={t(`progress.${source}`)}>
              <Pill tone="primary" label={t('progress.xp', { xp: left[source] })} />
            </Line>
          ))}
        </RowGroup>
        <AppText variant="caption" color="textSecondary">
          {t('progress.howToEarn', XP)}
        </AppText>
      </Section>
    </Page>
  );
}

function Line({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <AppText variant="strong">{title}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
