import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, spacing, useShortScreen } from '@/components/ui';
import type { Gesture } from '@/src/cpr/gestures';
import { useI18n } from '@/src/i18n/I18nProvider';

export function GestureRow({ gesture }: { gesture: Gesture }): ReactElement {
  const { t } = useI18n();
  const short = useShortScreen();
  return (
    <View style={styles.row}>
      <Picture id={gesture.picture} style={styles.picture} />
      <AppText variant={short ? 'control' : 'button'} color="white" style={styles.text}>
        {t(gesture.text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: '44%' },
  text: { flex: 1 },
});
