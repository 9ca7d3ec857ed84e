import { EventEmitter } from 'node:events';
import { createVideoPlayer as createNativePlayer } from 'expo-video';
import { createVideoPlayer } from './video-player.adapter';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function createPlayers() {
  const events = new EventEmitter();
  const nativePlayer = {
    duration: 30,
    currentTime: 0,
    playing: false,
    playbackRate: 1,
    timeUpdateEventInterval: 0,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  jest.mocked(createNativePlayer).mockReturnValue(nativePlayer);
  return { events, nativePlayer, player: createVideoPlayer('https://campus.example/a.mp4') };
}

it('turns position events on', () => {
  expect(createPlayers().nativePlayer.timeUpdateEventInterval).toBe(0.25);
});

it.each([
  ['statusChange', { status: 'readyToPlay' }, { status: 'ready', durationS: 30 }],
  ['statusChange', { status: 'error' }, { status: 'error' }],
  ['playingChange', { isPlaying: true }, { isPlaying: true }],
  ['timeUpdate', { currentTime: 8 }, { positionS: 8 }],
  ['playToEnd', undefined, { hasEnded: true }],
])('maps %s with %j to the state', (eventName, payload, expectedState) => {
  const { events, player } = createPlayers();

  events.emit(eventName, payload);

  expect(player.store.getState()).toMatchObject(expectedState);
});

it('leaves the ended state on a seek', () => {
  const { events, player } = createPlayers();
  events.emit('playToEnd');

  player.seekTo(5);

  expect(player.store.getState()).toMatchObject({ hasEnded: false, positionS: 5 });
});

describe('a new playback rate', () => {
  it('applies at once during playback', () => {
    const { nativePlayer, player } = createPlayers();
    nativePlayer.playing = true;

    player.setPlaybackRate(2);

    expect(nativePlayer.playbackRate).toBe(2);
  });

  it('does not reach a paused native player', () => {
    const { nativePlayer, player } = createPlayers();

    player.setPlaybackRate(2);

    expect(nativePlayer.playbackRate).toBe(1);
  });

  it('applies when playback resumes', () => {
    const { events, nativePlayer, player } = createPlayers();
    player.setPlaybackRate(2);

    nativePlayer.playing = true;
    events.emit('playingChange', { isPlaying: true });

    expect(nativePlayer.playbackRate).toBe(2);
  });
});

it('ignores calls after release', () => {
  const { nativePlayer, player } = createPlayers();
  player.release();

  player.play();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});
