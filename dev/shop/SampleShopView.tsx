import type { ReactElement } from 'react';
import { WebViewStandIn } from '@/dev/standIns/webView';
import { PhoneWebView, type WebViewProps } from '@/src/services/webView';
import { SAMPLE_SITE } from './sampleSeller';

/** The sample pages for a sample product, and the real web view for a real feed's. */
export function SampleShopView(props: WebViewProps): ReactElement {
  const WebView = props.url.startsWith(SAMPLE_SITE) ? WebViewStandIn : PhoneWebView;
  return <WebView {...props} />;
}
