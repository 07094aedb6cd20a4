import type { ReactElement } from 'react';

export type WebViewProps = object;

export function PhoneWebView(_props: WebViewProps): ReactElement {
  return <></>;
}
