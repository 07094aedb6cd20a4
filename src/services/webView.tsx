import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

export interface WebPage {
  url: string;
  canGoBack: boolean;
}

export interface WebViewHandle {
  goBack(): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** The first page. */
  url: string;
  onNavigate: (page: WebPage) => void;
  /** From 0 to 1, for each page. */
  onProgress: (share: number) => void;
  /** A link was not followed, as it isn't `https:`. The page stays. */
  onRefuse: () => void;
  onFail: () => void;
}

const HTTPS = /^https:\/\//i;
/** Card forms build their fields in frames that start empty. */
const EMPTY_FRAME = /^about:(blank|srcdoc)$/;

/** `geolocationEnabled` is Android's alone. On iOS, a page could ask the user for the position. */
const REMOVE_GEOLOCATION = 'delete Navigator.prototype.geolocation; true;';

/**
 * Shows `https:` pages of any host, since a card payment passes through the bank's.
 * It must never be given `onMessage`, which is what opens a bridge from the page into the app.
 */
export function PhoneWebView({
  ref,
  url,
  onNavigate,
  onProgress,
  onRefuse,
  onFail,
}: WebViewProps): ReactElement {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => view.current?.goBack() }));

  // Only iOS says which frame is asking.
  function mayLoad({ url, isTopFrame = true }: { url: string; isTopFrame?: boolean }): boolean {
    if (HTTPS.test(url)) return true;
    if (!isTopFrame) return EMPTY_FRAME.test(url);
    onRefuse();
    return false;
  }

  // Android loads without asking when a form is posted, or when the answer is slow to come.
  function checkArrival({ url, canGoBack }: WebViewNavigation): void {
    if (HTTPS.test(url)) onNavigate({ url, canGoBack });
    else if (!EMPTY_FRAME.test(url)) onFail();
  }

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      // What this list leaves out is not blocked but handed to other apps, so `mayLoad` decides.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      // Otherwise Android opens a new window in a view that is neither shown nor checked.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      geolocationEnabled={false}
      injectedJavaScriptBeforeContentLoaded={REMOVE_GEOLOCATION}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      mediaCapturePermissionGrantType="deny"
      onNavigationStateChange={checkArrival}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoadEnd={() => onProgress(1)}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
    />
  );
}
