import { SECOND_MS } from '@hoverbook/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsAppActive } from '../../../platform/useIsAppActive';
import { createPlaybackStore, type PlaybackStore } from './playback.store';

const FRAME_INTERVAL_MS = 40;

/** Creates the cursor of a replay, and advances it while it plays on a visible screen. */
export function usePlayback(durationS: number): PlaybackStore {
  const [playback] = useState(() => createPlaybackStore(durationS));
  const isPlaying = useStore(playback, (state) => state.isPlaying);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isPlaying || !isFocused || !isAppActive) return undefined;
    let previousMs = performance.now();
    const timer = setInterval(() => {
      const currentMs = performance.now();
      playback.getState().advancePlayback((currentMs - previousMs) / SECOND_MS);
      previousMs = currentMs;
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playback, isPlaying, isFocused, isAppActive]);

  return playback;
}
