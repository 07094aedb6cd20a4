export { PhoneWebView as SampleShopView } from '@/src/services/webView';
