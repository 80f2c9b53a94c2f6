import { lazy } from 'react';

/** Evaluates react-native-webview on first render. Requires a Suspense boundary. */
export const LazyWebView = lazy(async () => {
  const { PrivateWebView } = await import('./PrivateWebView');
  return { default: PrivateWebView };
});
