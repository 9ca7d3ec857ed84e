import { createStore, type StoreApi } from 'zustand/vanilla';

const PLAYBACK_RATES = [1, 2, 4, 8, 16, 32];
const DEFAULT_PLAYBACK_RATE = 4;

interface PlaybackState {
  timeS: number;
  isPlaying: boolean;
  rate: number;
  /** Pauses, so that playback does not move the cursor away from the finger. */
  seekTo: (timeS: number) => void;
  /** Restarts from the beginning if playback has ended. */
  togglePlayback: () => void;
  selectNextRate: () => void;
  advancePlayback: (elapsedS: number) => void;
}

/** The one cursor of a replay. Only the components that draw it subscribe. */
export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(durationS: number): PlaybackStore {
  return createStore<PlaybackState>((setState) => ({
    timeS: 0,
    isPlaying: false,
    rate: DEFAULT_PLAYBACK_RATE,
    seekTo: (timeS) =>
      setState({ timeS: Math.min(Math.max(timeS, 0), durationS), isPlaying: false }),
    togglePlayback: () =>
      setState(({ isPlaying, timeS }) => ({
        isPlaying: !isPlaying,
        timeS: timeS >= durationS ? 0 : timeS,
      })),
    selectNextRate: () =>
      setState(({ rate }) => ({ rate: PLAYBACK_RATES.find((nextRate) => nextRate > rate) ?? 1 })),
    advancePlayback: (elapsedS) =>
      setState((state) => {
        if (!state.isPlaying) return state;
        const timeS = Math.min(state.timeS + elapsedS * state.rate, durationS);
        return { timeS, isPlaying: timeS < durationS };
      }),
  }));
}
