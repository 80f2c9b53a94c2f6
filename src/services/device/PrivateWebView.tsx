import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Networking, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../../types/services';
import { parseWebUrl } from '../../utils/url';

/** The library passes URLs outside this list to other apps, so `shouldStartLoad` filters. */
const ALL_ORIGINS = ['*'];
const SUBFRAME_URL_PATTERN = /^(https?|about|blob|data):/i;
/** The rate of iOS scroll views. */
const DECELERATION_RATE = 0.998;

/** A web view that opens only http and https URLs and keeps no cookies after it unmounts. */
export function PrivateWebView({
  ref,
  url,
  shouldLoadUrl,
  onPageChange,
  onProgress,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }), []);

  // On Android, `incognito` clears cookies only when a web view is created.
  useEffect(() => () => Networking.clearCookies(() => undefined), []);

  const initialUrl = parseWebUrl(url)?.href ?? 'about:blank';

  function shouldStartLoad(request: { url: string; isTopFrame?: boolean }): boolean {
    // Android omits `isTopFrame`.
    if (request.isTopFrame === false) return SUBFRAME_URL_PATTERN.test(request.url);
    const webUrl = parseWebUrl(request.url);
    if (!webUrl) return false;
    // Only iOS asks about the initial URL, so it is exempt to make both platforms behave alike.
    return webUrl.href === initialUrl || shouldLoadUrl(request.url);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      originWhitelist={ALL_ORIGINS}
      // Loads target="_blank" links in this view on Android, as iOS does by default.
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      decelerationRate={DECELERATION_RATE}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onNavigationStateChange={(page) => onPageChange({ url: page.url, canGoBack: page.canGoBack })}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // Replaces the library's untranslated error text. The caller shows the error.
      renderError={() => <View />}
    />
  );
}
