import { createVideoPlayer as createNativePlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { INITIAL_VIDEO_STATE, VIDEO_POSITION_INTERVAL_S, type VideoPlayer } from './video-player';

export function createVideoPlayer(uri: string): VideoPlayer {
  const store = createStore(() => INITIAL_VIDEO_STATE);
  const player = createNativePlayer({ uri });
  let isReleased = false;
  let playbackRate = 1;

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      // `idle` follows the end of playback on Android, and says nothing about the source.
      if (status === 'readyToPlay') {
        store.setState({ status: 'ready', durationS: player.duration || null });
      } else if (status !== 'idle') {
        store.setState({ status });
      }
    }),
    player.addListener('sourceLoad', ({ duration }) =>
      store.setState({ durationS: duration || null }),
    ),
    player.addListener('playingChange', ({ isPlaying }) => {
      applyPlaybackRate();
      store.setState({ isPlaying });
    }),
    player.addListener('timeUpdate', ({ currentTime }) =>
      store.setState({ positionS: currentTime }),
    ),
    player.addListener('playToEnd', () => store.setState({ hasEnded: true, isPlaying: false })),
  ];
  player.timeUpdateEventInterval = VIDEO_POSITION_INTERVAL_S;

  /** Waits for playback, because setting the native rate starts a paused player on iOS. */
  function applyPlaybackRate(): void {
    if (player.playing && player.playbackRate !== playbackRate) player.playbackRate = playbackRate;
  }

  function View(): ReactElement {
    return (
      <VideoView
        player={isReleased ? null : player}
        style={styles.video}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
      />
    );
  }

  return {
    store,
    View,
    play() {
      if (!isReleased) player.play();
    },
    pause() {
      if (!isReleased) player.pause();
    },
    seekTo(positionS) {
      if (isReleased) return;
      player.currentTime = positionS;
      store.setState({ positionS, hasEnded: false });
    },
    setPlaybackRate(rate) {
      playbackRate = rate;
      if (!isReleased) applyPlaybackRate();
    },
    release() {
      if (isReleased) return;
      isReleased = true;
      for (const subscription of subscriptions) subscription.remove();
      player.timeUpdateEventInterval = 0;
      player.pause();
      player.release();
    },
  };
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
