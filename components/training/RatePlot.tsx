import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, radii, spacing } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { GOOD_RATE, PRACTICE_MS, type Sample } from '@/src/trainer/rate';
import { percent, placeOnScale } from './rateScale';

const SECONDS_MARKED = [0, 10, 20, 30];
const DOT = 5;
const RATE_AXIS_WIDTH = 30;

export function RatePlot({ samples }: { samples: Sample[] }): ReactElement {
  const { t } = useI18n();
  return (
    <View accessible role="img" aria-label={t('trainer.plot', GOOD_RATE)} style={styles.plot}>
      <View style={styles.area}>
        <View style={styles.band} />
        {[GOOD_RATE.min, GOOD_RATE.max].map((rate) => (
          <AppText
            key={rate}
            variant="tab"
            color="textSecondary"
            style={[styles.rate, { bottom: percent(placeOnScale(rate)) }]}
          >
            {rate}
          </AppText>
        ))}
        {samples.map(({ atMs, rate }) => (
          <View
            key={atMs}
            style={[
              styles.dot,
              { left: percent(atMs / PRACTICE_MS), bottom: percent(placeOnScale(rate)) },
            ]}
          />
        ))}
      </View>
      <View style={styles.timeAxis}>
        {SECONDS_MARKED.map((seconds) => (
          <AppText key={seconds} variant="tab" color="textSecondary">
            {t('trainer.seconds', { seconds })}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: spacing.xs, marginLeft: RATE_AXIS_WIDTH },
  area: { height: 150, borderRadius: radii.xs, backgroundColor: colors.muted },
  band: {
    position: 'absolute',
    width: '100%',
    top: percent(1 - placeOnScale(GOOD_RATE.max)),
    bottom: percent(placeOnScale(GOOD_RATE.min)),
    backgroundColor: colors.goodBand,
  },
  rate: { position: 'absolute', left: -RATE_AXIS_WIDTH, marginBottom: -spacing.sm },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
