import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VideoPlayback } from '../../hooks/useVideoPlayback';
import { formatDuration } from '../../localization/format';
import { commonStyles } from '../../styles/commonStyles';
import { mediaColors } from '../../styles/palette';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export function VideoControls({ playback }: { playback: VideoPlayback }): ReactNode {
  const { t } = useTranslation();
  const { isPaused, isMuted, positionSeconds, durationSeconds, updatePlayback } = playback;
  // Holds the slider's value during a drag, so that progress events do not move the thumb.
  const [dragStartSeconds, setDragStartSeconds] = useState<number | null>(null);

  function seekTo(seconds: number): void {
    setDragStartSeconds(null);
    updatePlayback({ positionSeconds: seconds, seekRequest: { positionSeconds: seconds } });
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        color="onMedia"
        label={t(isPaused ? 'media.play' : 'media.pause')}
        onPress={() => updatePlayback({ isPaused: !isPaused })}
      />
      <Slider
        accessibilityLabel={t('media.position')}
        value={dragStartSeconds ?? positionSeconds}
        maximumValue={durationSeconds || 1}
        tapToSeek
        minimumTrackTintColor={mediaColors.onMedia}
        maximumTrackTintColor={mediaColors.mediaTrack}
        thumbTintColor={mediaColors.onMedia}
        onSlidingStart={() => setDragStartSeconds(positionSeconds)}
        onSlidingComplete={seekTo}
        style={styles.slider}
      />
      <AppText
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.time}
      >
        {`${formatDuration(positionSeconds)} / ${formatDuration(durationSeconds)}`}
      </AppText>
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        color="onMedia"
        label={t(isMuted ? 'media.unmute' : 'media.mute')}
        onPress={() => updatePlayback({ isMuted: !isMuted })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...commonStyles.tightRow, marginHorizontal: -spacing.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  time: { marginLeft: spacing.sm, fontVariant: ['tabular-nums'] },
});
