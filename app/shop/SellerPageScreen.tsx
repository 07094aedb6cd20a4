import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { Page } from '@/components/layout/Page';
import { Browser } from '@/components/shop/Browser';
import { Button, StateMessage, useAnnouncement } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

/** Retry starts again from the product's page, so that a payment is never sent twice. */
export function SellerPageScreen({ route }: ScreenProps<'SellerPage'>): ReactElement {
  const { t } = useI18n();
  const [failed, setFailed] = useState(false);
  useAnnouncement(failed ? t('shop.pageFailedTitle') : undefined);
  return (
    // Android draws the keyboard over the app, and so over a card form. iOS's web view makes room.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.screen}
    >
      <Page title={t('shop.sellerSite')} exit="close" scrolls={failed}>
        {failed ? (
          <StateMessage
            icon="cloud-offline"
            title={t('shop.pageFailedTitle')}
            text={t('shop.pageFailedText')}
          >
            <Button label={t('common.retry')} onPress={() => setFailed(false)} />
          </StateMessage>
        ) : (
          <Browser url={route.params.url} onFail={() => setFailed(true)} />
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
