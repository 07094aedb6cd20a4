import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/components/ui';
import { useServices } from '@/src/services/ServicesContext';
import type { WebPage, WebViewHandle } from '@/src/services/webView';
import { AddressBar } from './AddressBar';
import { RefusedLink } from './RefusedLink';

/** A web page under a bar that says whose it is. */
export function Browser({ url, onFail }: { url: string; onFail: () => void }): ReactElement {
  const { WebView } = useServices();
  const { bottom } = useSafeAreaInsets();
  const view = useRef<WebViewHandle>(null);
  const [page, setPage] = useState<WebPage>({ url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [refused, setRefused] = useState(false);

  function showPage(next: WebPage): void {
    if (next.url !== page.url) setRefused(false);
    setPage(next);
  }

  // Android's back button goes through the pages before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!page.canGoBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        view.current?.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [page.canGoBack]),
  );

  return (
    <>
      <AddressBar page={page} progress={progress} onBack={() => view.current?.goBack()} />
      {refused && <RefusedLink onDismiss={() => setRefused(false)} />}
      <View style={[styles.page, { paddingBottom: bottom }]}>
        <WebView
          ref={view}
          url={url}
          onNavigate={showPage}
          onProgress={setProgress}
          onRefuse={() => setRefused(true)}
          onFail={onFail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
});
