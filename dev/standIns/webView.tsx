import type { ReactElement } from 'react';
import type { WebViewProps } from '@/src/services/webView';

export function WebViewStandIn(_props: WebViewProps): ReactElement {
  return <></>;
}
