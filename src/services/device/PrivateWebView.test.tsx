import { render } from '@testing-library/react-native';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../../types/services';
import { PrivateWebView } from './PrivateWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation();

function renderWebView(overrides: Partial<WebViewProps> = {}) {
  const { unmount } = render(
    <PrivateWebView
      url="https://news.example"
      shouldLoadUrl={() => true}
      onPageChange={jest.fn()}
      onProgress={jest.fn()}
      onError={jest.fn()}
      {...overrides}
    />,
  );
  const [nativeProps] = (WebView as unknown as jest.Mock).mock.lastCall;
  return { nativeProps, unmount };
}

it.each([
  ['https://news.example/next', true],
  ['http://news.example/next', true],
  ['intent://scan/#Intent;end', false],
  ['mailto:editor@news.example', false],
  ['file:///files/sync-envelope.json', false],
  ['wallflower://r/science', false],
])('decides a navigation to %s as %s', (url, expectedDecision) => {
  const { nativeProps } = renderWebView();

  expect(nativeProps.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(
    expectedDecision,
  );
});

it.each([true, undefined])('applies shouldLoadUrl when isTopFrame is %s', (isTopFrame) => {
  const { nativeProps } = renderWebView({ shouldLoadUrl: () => false });
  const request = { url: 'https://forum.example/', isTopFrame };

  expect(nativeProps.onShouldStartLoadWithRequest(request)).toBe(false);
});

it('exempts the initial URL from shouldLoadUrl', () => {
  const { nativeProps } = renderWebView({ shouldLoadUrl: () => false });
  const request = { url: 'https://news.example/', isTopFrame: true };

  expect(nativeProps.onShouldStartLoadWithRequest(request)).toBe(true);
});

it.each([
  ['https://video.example/embed', true],
  ['about:srcdoc', true],
  ['tel:123', false],
])('decides a subframe at %s as %s by its scheme alone', (url, expectedDecision) => {
  const { nativeProps } = renderWebView({ shouldLoadUrl: () => false });

  expect(nativeProps.onShouldStartLoadWithRequest({ url, isTopFrame: false })).toBe(
    expectedDecision,
  );
});

it('loads a blank page for an initial URL with another scheme', () => {
  const { nativeProps } = renderWebView({ url: 'file:///files/sync-envelope.json' });

  expect(nativeProps.source).toEqual({ uri: 'about:blank' });
});

it('clears cookies when it unmounts', () => {
  const { unmount } = renderWebView();
  clearCookies.mockClear();

  unmount();

  expect(clearCookies).toHaveBeenCalledTimes(1);
});
