import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, radii, spacing, useLargeText, useShortScreen } from '@/components/ui';
import { useBeat } from '@/src/cpr/BeatProvider';
import { RHYTHMS, type Rhythm } from '@/src/cpr/rhythm';
import { useI18n } from '@/src/i18n/I18nProvider';
import { Pulse } from './Pulse';

/** Its name for screen readers never changes, so that they don't talk over the beat. */
export function Counter({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { t } = useI18n();
  const { phase, count, cycle } = useBeat();
  const largeText = useLargeText();
  const size = useShortScreen() ? 144 : 184;
  const breathing = phase === 'breathing';
  const { compressions, breathsMs } = RHYTHMS[rhythm];
  return (
    <View accessible role="img" aria-label={t('cpr.counter')} style={styles.ring}>
      <Pulse
        count={count}
        style={[styles.disc, { width: size, height: size }, breathing && styles.breathing]}
      >
        {breathing ? (
          <AppText variant="hero" color="white" centered style={styles.blow}>
            {t('cpr.blow')}
          </AppText>
        ) : (
          <AppText variant="counter" color="white">
            {count}
          </AppText>
        )}
        <AppText
          variant={largeText ? 'tab' : 'control'}
          color="white"
          centered
          style={styles.caption}
        >
          {breathsMs > 0 && !breathing
            ? t('cpr.outOf', { total: compressions, cycle })
            : t('cpr.cycle', { cycle })}
        </AppText>
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.nightRaised,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.emergencyDark,
  },
  breathing: { backgroundColor: colors.primaryDark },
  blow: { marginVertical: spacing.lg },
  caption: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
