import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, spacing, useShortScreen } from '@/components/ui';
import type { Gesture } from '@/src/cpr/gestures';
import { useI18n } from '@/src/i18n/I18nProvider';

export function GestureRow({ gesture, cue }: { gesture: Gesture; cue?: string }): ReactElement {
  const { t } = useI18n();
  const short = useShortScreen();
  return (
    <View style={styles.row}>
      <Picture id={gesture.picture} style={styles.picture} />
      <View style={styles.texts}>
        {cue ? (
          <AppText variant={short ? 'bar' : 'title'} color="white">
            {cue}
          </AppText>
        ) : null}
        <AppText variant="control" color="white">
          {t(gesture.text)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  picture: { alignSelf: 'flex-start', width: '38%' },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
