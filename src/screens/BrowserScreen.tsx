import { useFocusEffect } from '@react-navigation/native';
import { Suspense, useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { BrowserToolbar } from '../components/browser/BrowserToolbar';
import { AppText } from '../components/ui/AppText';
import { HeaderBar } from '../components/ui/HeaderBar';
import { Icon } from '../components/ui/Icon';
import { IconButton } from '../components/ui/IconButton';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { useServices } from '../contexts/ServicesContext';
import { useOpenLink } from '../hooks/useOpenLink';
import type { ScreenProps } from '../navigation/routes';
import { isRedditHost, parseRedditUrl } from '../services/forum/parseRedditUrl';
import { commonStyles } from '../styles/commonStyles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../styles/tokens';
import type { WebViewHandle } from '../types/services';
import { getDomain } from '../utils/url';

export function BrowserScreen({ route, navigation }: ScreenProps<'Browser'>): ReactNode {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const openLink = useOpenLink();
  const webViewRef = useRef<WebViewHandle>(null);
  /** Null after a failed load, which unmounts the web view. */
  const [sourceUrl, setSourceUrl] = useState<string | null>(route.params.url);
  const [page, setPage] = useState({ url: route.params.url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const canGoBack = page.canGoBack && sourceUrl !== null;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) webViewRef.current?.goBack();
        return canGoBack;
      });
      return () => subscription.remove();
    }, [canGoBack]),
  );

  /** A Reddit link opens natively, unless the reader chose to open Reddit in the browser. */
  function shouldLoadUrl(url: string): boolean {
    if (isRedditHost(getDomain(route.params.url)) || !parseRedditUrl(url)) return true;
    openLink(url);
    return false;
  }

  return (
    <Screen>
      <HeaderBar>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <View style={styles.address}>
          <Icon
            name={page.url.startsWith('https:') ? 'lock' : 'lock-open-alert-outline'}
            size={14}
          />
          <AppText
            role="heading"
            variant="control"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={commonStyles.shrink}
          >
            {getDomain(page.url)}
          </AppText>
        </View>
      </HeaderBar>
      <View style={commonStyles.fill}>
        {sourceUrl === null ? (
          <StatusMessage
            icon="web-off"
            title={t('browser.failedTitle')}
            message={t('browser.failedMessage')}
            buttons={[{ label: t('common.retry'), onPress: () => setSourceUrl(page.url) }]}
          />
        ) : (
          <Suspense>
            <WebView
              ref={webViewRef}
              url={sourceUrl}
              shouldLoadUrl={shouldLoadUrl}
              onPageChange={setPage}
              onProgress={setProgress}
              onError={() => setSourceUrl(null)}
            />
            <View style={styles.progress}>
              {progress < 1 && <ProgressBar fraction={progress} />}
            </View>
          </Suspense>
        )}
      </View>
      <BrowserToolbar
        page={{ url: page.url, canGoBack }}
        onGoBack={() => webViewRef.current?.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: {
    ...commonStyles.tightRow,
    flex: 1,
    justifyContent: 'center',
    marginRight: MIN_TOUCH_SIZE,
  },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
