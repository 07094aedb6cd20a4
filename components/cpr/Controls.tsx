import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, targets, useSingleTap } from '@/components/ui';
import { useCpr } from '@/src/cpr/CprProvider';
import { useI18n } from '@/src/i18n/I18nProvider';

const AED_HERE = {
  label: 'cpr.aedHere',
  look: 'good',
  icon: undefined,
  type: 'aedArrived',
} as const;
const PAUSE = { label: 'cpr.pause', look: 'secondary', icon: 'pause', type: 'paused' } as const;
const RESUME = { label: 'cpr.resume', look: 'primary', icon: 'play', type: 'started' } as const;

export function Controls(): ReactElement {
  const { t } = useI18n();
  const { session, send } = useCpr();
  // Each button takes another's place, and a shaking hand taps twice.
  const sendOnce = useSingleTap(send);

  if (session.status === 'idle') {
    return (
      <Button icon="play" label={t('cpr.start')} onPress={() => sendOnce({ type: 'started' })} />
    );
  }
  const whileRunning = session.aedPresent ? PAUSE : AED_HERE;
  const { label, look, icon, type } = session.status === 'paused' ? RESUME : whileRunning;
  return (
    <View style={[styles.row, session.aedPresent && styles.large]}>
      <Button look="night" label={t('cpr.stop')} onPress={() => sendOnce({ type: 'stopped' })} />
      <Button
        look={look}
        icon={icon}
        label={t(label)}
        onPress={() => sendOnce({ type })}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  large: { minHeight: targets.callBar },
  main: { flex: 1 },
});
