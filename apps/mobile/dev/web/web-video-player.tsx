import { type ReactNode, useEffect, useState } from 'react';
import type { VideoPlayer } from '../../src/platform/video-player';
import { createVideoPlayer } from '../../src/platform/video-player.adapter';

/** In a browser each view has its own video element, so a new view must restore the position. */
export function createWebVideoPlayer(uri: string): VideoPlayer {
  const player = createVideoPlayer(uri);

  function View(): ReactNode {
    const [{ positionS, isPlaying }] = useState(player.store.getState);
    useEffect(() => {
      if (positionS > 0) player.seekTo(positionS);
      if (isPlaying) player.play();
    }, [positionS, isPlaying]);
    return <player.View />;
  }

  return { ...player, View };
}
