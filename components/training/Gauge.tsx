import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, colors, radii, spacing, useAnnouncement } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { GOOD_RATE, paceFor } from '@/src/trainer/rate';
import { percent, placeOnScale } from './rateScale';

export function Gauge({ rate }: { rate: number | null }): ReactElement {
  const { t } = useI18n();
  const pace = rate === null ? undefined : paceFor(rate);
  const advice = pace && t(`trainer.${pace}`);
  useAnnouncement(advice);
  return (
    <Card style={styles.card}>
      <AppText variant="bar" color={pace === 'good' ? 'good' : 'text'} centered>
        {advice ?? t('trainer.aim')}
      </AppText>
      <View style={styles.scale}>
        <View style={styles.band} />
        {rate !== null && <View style={[styles.needle, { left: percent(placeOnScale(rate)) }]} />}
      </View>
      <AppText variant="control" color="textSecondary" centered>
        {rate === null ? t('trainer.band', GOOD_RATE) : t('trainer.rate', { rate })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  scale: {
    height: 12,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  band: {
    position: 'absolute',
    height: 12,
    left: percent(placeOnScale(GOOD_RATE.min)),
    right: percent(1 - placeOnScale(GOOD_RATE.max)),
    backgroundColor: colors.goodBand,
  },
  needle: {
    width: 8,
    height: 24,
    marginLeft: -4,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
