import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '@/components/layout/Page';
import { AppText, colors, Icon, Notice, radii, spacing, Touchable } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { PRACTICE_MS } from '@/src/trainer/rate';
import { usePractice } from '@/src/trainer/usePractice';
import { Gauge } from './Gauge';

/** Light, blue and square, where the real assistant is dark, red and round. */
export function PracticePage({
  onFinish,
}: {
  onFinish: (tapTimes: number[]) => void;
}): ReactElement {
  const { t } = useI18n();
  const { phase, elapsedMs, rate, tap } = usePractice(onFinish);
  return (
    <Page title={t('trainer.title')}>
      <Notice tone="primary" icon="school" text={t('trainer.onlyPractice')} />
      <Gauge rate={rate} />
      <Touchable aria-label={t('trainer.pad')} onPress={tap} style={styles.pad}>
        <Icon name="hand-left" size={48} color="white" />
        <AppText variant="display" color="white">
          {t('trainer.seconds', { seconds: Math.ceil((PRACTICE_MS - elapsedMs) / 1000) })}
        </AppText>
        <AppText variant="bar" color="white" centered>
          {t(`trainer.${phase}`)}
        </AppText>
      </Touchable>
    </Page>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
});
