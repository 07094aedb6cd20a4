import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, Icon, IconButton, spacing } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { WebPage } from '@/src/services/webView';
import { hostOf } from '@/src/shop/hostOf';

interface Props {
  page: WebPage;
  /** From 0 to 1. */
  progress: number;
  onBack: () => void;
}

export function AddressBar({ page, progress, onBack }: Props): ReactElement {
  const { t } = useI18n();
  const percent = Math.round(100 * progress);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label={t('shop.previousPage')}
        disabled={!page.canGoBack}
        onPress={onBack}
      />
      <View style={styles.address}>
        <Icon name="lock-closed" size={14} />
        {/* The end of a host is what says who owns it, so a long one loses its start. */}
        <AppText variant="control" numberOfLines={1} ellipsizeMode="head" style={styles.host}>
          {hostOf(page.url)}
        </AppText>
      </View>
      {percent < 100 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('shop.pageLoading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
  host: { flexShrink: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 3,
    minWidth: spacing.xl,
    backgroundColor: colors.primary,
  },
});
