import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayback } from '../../hooks/useVideoPlayback';
import type { MediaItem } from '../../types/post';

interface VideoPlayerProps {
  item: MediaItem;
  playback: VideoPlayback;
  onTap: () => void;
  onLoad: () => void;
  onError: () => void;
}

/** The only user of react-native-video. Falls back to the file without audio when `url` fails. */
export function VideoPlayer({
  item,
  playback,
  onTap,
  onLoad,
  onError,
}: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const videoRef = useRef<VideoRef>(null);
  const [source, setSource] = useState({ uri: item.url });
  const { isPlaying, isMuted, seekRequest, updatePlayback } = playback;

  useEffect(() => {
    if (seekRequest) videoRef.current?.seek(seekRequest.positionSeconds);
  }, [seekRequest]);

  function handleError(): void {
    if (item.fallbackUrl && source.uri !== item.fallbackUrl) setSource({ uri: item.fallbackUrl });
    else onError();
  }

  return (
    <>
      <Video
        ref={videoRef}
        testID="viewer-video"
        source={source}
        paused={!isPlaying}
        muted={isMuted}
        repeat
        resizeMode="contain"
        // Muted playback must not interrupt the audio of other apps.
        disableFocus={isMuted}
        mixWithOthers={isMuted ? 'mix' : 'inherit'}
        ignoreSilentSwitch="ignore"
        onLoad={({ duration }) => {
          updatePlayback({ durationSeconds: duration });
          onLoad();
        }}
        onProgress={({ currentTime }) => updatePlayback({ positionSeconds: currentTime })}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label={t('media.toggleOverlay')}
        onPress={onTap}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
