import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

export interface VideoState {
  /** `loading` also covers buffering during playback. */
  status: 'loading' | 'ready' | 'error';
  isPlaying: boolean;
  /** `true` from the end of playback until the next seek. */
  hasEnded: boolean;
  positionS: number;
  durationS: number | null;
}

export const INITIAL_VIDEO_STATE: VideoState = {
  status: 'loading',
  isPlaying: false,
  hasEnded: false,
  positionS: 0,
  durationS: null,
};

export const VIDEO_POSITION_INTERVAL_S = 0.25;

export interface VideoPlayer {
  /** `positionS` changes on every seek, and every `VIDEO_POSITION_INTERVAL_S` while playing. */
  store: StoreApi<VideoState>;
  /** The picture without controls. It fills its parent. Mount it in one place at a time. */
  View: ComponentType;
  play: () => void;
  pause: () => void;
  seekTo: (positionS: number) => void;
  setPlaybackRate: (rate: number) => void;
  /** Frees the decoder. Later calls on the player do nothing. */
  release: () => void;
}
