import { renderAsync, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { PhoneWebView } from '@/src/services/webView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const app = {
  onNavigate: jest.fn(),
  onProgress: jest.fn(),
  onRefuse: jest.fn(),
  onFail: jest.fn(),
};

/** What the library's view is given. */
let view;

beforeEach(async () => {
  await renderAsync(<PhoneWebView url="https://seller.example/" {...app} />);
  view = screen.root.props;
});

test('an https page of another host loads, as a bank’s must', () => {
  expect(view.onShouldStartLoadWithRequest({ url: 'https://bank.example/3ds' })).toBe(true);
});

test.each([
  'http://seller.example/',
  'http://seller.example/?to=https://bank.example/',
  'file:///page.html',
  'data:text/html,page',
  'intent://pay',
  'maillon://urgence',
  'about:blank',
])('%s does not load', (url) => {
  expect(view.onShouldStartLoadWithRequest({ url })).toBe(false);
});

test('the app hears of a refused link', () => {
  view.onShouldStartLoadWithRequest({ url: 'mailto:help@seller.example', isTopFrame: true });
  expect(app.onRefuse).toHaveBeenCalledTimes(1);
});

test.each([
  ['about:blank', true],
  ['about:srcdoc', true],
  ['http://seller.example/', false],
])('inside a frame, whether %s loads is %s', (url, loads) => {
  expect(view.onShouldStartLoadWithRequest({ url, isTopFrame: false })).toBe(loads);
});

test('an http page that loaded without asking counts as a failure', () => {
  view.onNavigationStateChange({ url: 'http://seller.example/', canGoBack: true });
  expect(app.onFail).toHaveBeenCalledTimes(1);
});

test('no address goes unchecked to another app or a new window', () => {
  expect(view).toMatchObject({ originWhitelist: ['*'], setSupportMultipleWindows: false });
});

test('the page has no bridge into the app', () => {
  expect(view.onMessage).toBeUndefined();
});

test('the page can’t ask for the position', () => {
  const Navigator = { prototype: { geolocation: {} } };
  runInNewContext(view.injectedJavaScriptBeforeContentLoaded, { Navigator });
  expect(Navigator.prototype).toEqual({});
  expect(view.geolocationEnabled).toBe(false);
});
