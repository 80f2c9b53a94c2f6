import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VideoPlayback } from '../../hooks/useVideoPlayback';
import { commonStyles } from '../../styles/commonStyles';
import { mediaColors } from '../../styles/palette';
import { StatusMessage } from '../ui/StatusMessage';
import { ZoomableImage, type ZoomableImageProps } from './ZoomableImage';

interface MediaPageProps extends Omit<ZoomableImageProps, 'onLoad' | 'onError'> {
  playback: VideoPlayback;
}

const VideoPlayer = lazy(async () => ({ default: (await import('./VideoPlayer')).VideoPlayer }));

/** One image or video of the viewer, with its loading and error states. */
export function MediaPage({ playback, ...imageProps }: MediaPageProps): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { item, onTap } = imageProps;
  const loadHandlers = { onLoad: () => setStatus('loaded'), onError: () => setStatus('failed') };

  if (status === 'failed') {
    return (
      <View style={[styles.page, commonStyles.centred]}>
        <StatusMessage
          icon="image-broken-variant"
          title={t('media.failedTitle')}
          message={t('media.failedMessage')}
          placement="inline"
          buttons={[
            { label: t('common.retry'), onPress: () => setStatus('loading') },
            {
              label: t('browser.openInBrowser'),
              onPress: () => pushScreen('Browser', { url: item.fallbackUrl ?? item.url }),
            },
          ]}
        />
      </View>
    );
  }

  return (
    <View style={styles.page}>
      {item.type === 'video' ? (
        <Suspense>
          <VideoPlayer item={item} playback={playback} onTap={onTap} {...loadHandlers} />
        </Suspense>
      ) : (
        <ZoomableImage {...imageProps} {...loadHandlers} />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={mediaColors.onMedia}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
