import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, targets, useSingleTap } from '@/components/ui';
import { useCpr } from '@/src/cpr/CprProvider';
import { useI18n } from '@/src/i18n/I18nProvider';

export function Controls(): ReactElement {
  const { t } = useI18n();
  const { session, send } = useCpr();
  // Stop takes Start's place, and a shaking hand taps twice.
  const sendOnce = useSingleTap(send);

  if (session.status === 'idle') {
    return (
      <Button
        look="secondary"
        icon="play"
        label={t('cpr.start')}
        onPress={() => sendOnce({ type: 'started' })}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        look="night"
        label={t('cpr.stop')}
        onPress={() => sendOnce({ type: 'stopped' })}
        style={styles.stop}
      />
      {session.status === 'paused' && (
        <Button
          look="good"
          icon="play"
          label={t('cpr.resume')}
          onPress={() => sendOnce({ type: 'started' })}
          style={styles.large}
        />
      )}
      {session.status !== 'paused' && session.aedPresent && (
        <Button
          look="secondary"
          icon="pause"
          label={t('cpr.pause')}
          onPress={() => sendOnce({ type: 'paused' })}
          style={styles.large}
        />
      )}
      {session.status !== 'paused' && !session.aedPresent && (
        <Button
          look="good"
          label={t('cpr.aedHere')}
          onPress={() => sendOnce({ type: 'aedArrived' })}
          style={styles.wide}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stop: { paddingHorizontal: spacing.lg },
  wide: { flex: 1 },
  large: { flex: 1, minHeight: targets.callBar },
});
