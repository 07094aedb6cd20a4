import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, colors, Icon, radii, spacing, Touchable } from '@/components/ui';
import { useCue } from '@/src/cpr/BeatProvider';
import { useCpr } from '@/src/cpr/CprProvider';
import { useI18n } from '@/src/i18n/I18nProvider';
import { SmallCounter } from './SmallCounter';

/** Keeps a running beat in view on the other emergency screens, and leads back to it. */
export function BeatStrip(): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const { t } = useI18n();
  const { session } = useCpr();
  const cue = useCue();
  if (session.status !== 'running' || route.name === 'Cpr') return null;
  return (
    <Touchable
      aria-label={t('cpr.backToCpr')}
      onPress={() => navigation.navigate('Cpr', {}, { pop: true })}
      style={styles.strip}
    >
      <SmallCounter />
      <AppText variant="bar" color="white" style={styles.cue}>
        {t(session.aedPresent ? 'cpr.backToCpr' : `cpr.${cue}`)}
      </AppText>
      <Icon name="chevron-forward" color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.nightRaised,
  },
  cue: { flex: 1 },
});
