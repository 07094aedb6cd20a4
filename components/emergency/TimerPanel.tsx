import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, colors, radii, spacing, Wrap } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

/** A running timer. Clearing it takes two taps in two places, so that a stray one loses nothing. */
export function TimerPanel({
  onClear,
  children,
}: {
  onClear: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useI18n();
  const [confirming, setConfirming] = useState(false);
  return (
    <View style={styles.panel}>
      {children}
      <Wrap>
        <Chip
          label={t(confirming ? 'emergency.keepTimer' : 'emergency.clearTimer')}
          onPress={() => setConfirming(!confirming)}
        />
        {confirming && (
          <Chip icon="trash-outline" label={t('emergency.confirmClear')} onPress={onClear} />
        )}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryTint,
  },
});
