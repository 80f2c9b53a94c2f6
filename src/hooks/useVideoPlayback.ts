import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector } from './storeHooks';

interface PlaybackState {
  isPaused: boolean;
  isMuted: boolean;
  positionSeconds: number;
  durationSeconds: number;
  /** A new object for each seek that the reader asks for. */
  seekRequest: { positionSeconds: number } | null;
}

export interface VideoPlayback extends PlaybackState {
  /** False while the video is paused, covered by another screen or in the background. */
  isPlaying: boolean;
  updatePlayback: (changes: Partial<PlaybackState>) => void;
}

export function useVideoPlayback(): VideoPlayback {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.session.isForeground);
  const [state, setState] = useState<PlaybackState>({
    isPaused: false,
    isMuted: false,
    positionSeconds: 0,
    durationSeconds: 0,
    seekRequest: null,
  });

  return {
    ...state,
    isPlaying: !state.isPaused && isFocused && isForeground,
    updatePlayback: (changes) => setState((previous) => ({ ...previous, ...changes })),
  };
}
