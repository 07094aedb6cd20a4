import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, IconButton, spacing, useAnnouncement } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

/** Says why a link did nothing. It stays small, to leave the page its room. */
export function RefusedLink({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useI18n();
  useAnnouncement(t('shop.linkRefused'));
  return (
    <View style={styles.strip}>
      <AppText variant="control" color="review" style={styles.text}>
        {t('shop.linkRefused')}
      </AppText>
      <IconButton icon="close" color="review" label={t('shop.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.reviewTint },
  text: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
});
