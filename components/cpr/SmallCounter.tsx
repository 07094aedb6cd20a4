import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, radii, spacing, targets } from '@/components/ui';
import { useBeat } from '@/src/cpr/BeatProvider';
import { useI18n } from '@/src/i18n/I18nProvider';
import { Pulse } from './Pulse';

/** The count where something else needs the screen. */
export function SmallCounter(): ReactElement {
  const { t } = useI18n();
  const { phase, count } = useBeat();
  const breathing = phase === 'breathing';
  return (
    <View accessible role="img" aria-label={t('cpr.counter')}>
      <Pulse count={count} style={[styles.disc, breathing && styles.breathing]}>
        <AppText variant="bar" color="white">
          {breathing ? t('cpr.blow') : count}
        </AppText>
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: targets.smallest,
    height: targets.smallest,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.emergencyDark,
  },
  breathing: { backgroundColor: colors.primaryDark },
});
