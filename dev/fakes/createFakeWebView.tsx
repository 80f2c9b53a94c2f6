import type { AxiosAdapter } from 'axios';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { ARTICLE_TIMEOUT_MS, MAX_ARTICLE_BYTES } from '../../src/constants/limits';
import { extractArticleText } from '../../src/services/articles/extractArticleText';
import { sendRequest } from '../../src/services/http/sendRequest';
import type { WebViewProps } from '../../src/types/services';

/** Creates a web view that shows the text of the page that `httpAdapter` returns. */
export function createFakeWebView(httpAdapter: AxiosAdapter): ComponentType<WebViewProps> {
  return function FakeWebView({ url, onProgress, onError }) {
    const [html, setHtml] = useState('');

    const loadPage = useEffectEvent((pageUrl: string) => {
      onProgress(0.3);
      sendRequest<string>(httpAdapter, {
        url: pageUrl,
        responseType: 'text',
        timeout: ARTICLE_TIMEOUT_MS,
        maxResponseBytes: MAX_ARTICLE_BYTES,
      }).then((response) => {
        setHtml(response.data);
        onProgress(1);
      }, onError);
    });
    useEffect(() => loadPage(url), [url]);

    return (
      <ScrollView
        aria-label={`Web page ${url}`}
        style={styles.page}
        contentContainerStyle={styles.content}
      >
        <Text style={styles.title}>{/<h1[^>]*>([^<]*)/.exec(html)?.[1]}</Text>
        <Text style={styles.text}>{extractArticleText(html)}</Text>
      </ScrollView>
    );
  };
}

const styles = StyleSheet.create({
  page: { backgroundColor: '#FBF9F4' },
  content: { gap: 16, padding: 20 },
  title: {
    fontFamily: 'Georgia',
    fontSize: 28,
    lineHeight: 32,
    fontWeight: '700',
    color: '#1C1B19',
  },
  text: { fontFamily: 'Georgia', fontSize: 17, lineHeight: 26, color: '#33312D' },
});
