import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { SamplePage } from '@/dev/shop/SamplePage';
import type { WebViewProps } from '@/src/services/webView';

const LOAD_MS = 1000;

/** Browses the sample seller's pages, with a history and a loading time, and no network. */
export function WebViewStandIn({
  ref,
  url: firstUrl,
  onNavigate,
  onProgress,
  ...pageProps
}: WebViewProps): ReactElement {
  const [followed, setFollowed] = useState<string[]>([]);
  const url = followed.at(-1) ?? firstUrl;
  useImperativeHandle(ref, () => ({ goBack: () => setFollowed(followed.slice(0, -1)) }));

  const report = useEffectEvent((share: number) => {
    onNavigate({ url, canGoBack: followed.length > 0 });
    onProgress(share);
  });
  useEffect(() => {
    report(0.4);
    const timer = setTimeout(() => report(1), LOAD_MS);
    return () => clearTimeout(timer);
  }, [url]);

  return (
    <SamplePage url={url} onFollow={(next) => setFollowed([...followed, next])} {...pageProps} />
  );
}
