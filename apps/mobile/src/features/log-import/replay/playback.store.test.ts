import { createPlaybackStore } from './playback.store';

function startPlayback() {
  const { getState } = createPlaybackStore(100);
  getState().togglePlayback();
  return getState;
}

it('advances at the selected rate', () => {
  const getState = startPlayback();

  getState().selectNextRate();
  getState().advancePlayback(2);

  expect(getState()).toMatchObject({ rate: 8, timeS: 16 });
});

it('stops at the end', () => {
  const getState = startPlayback();

  getState().advancePlayback(60);

  expect(getState()).toMatchObject({ timeS: 100, isPlaying: false });
});

it('restarts from the beginning after the end', () => {
  const getState = startPlayback();
  getState().advancePlayback(60);

  getState().togglePlayback();

  expect(getState()).toMatchObject({ timeS: 0, isPlaying: true });
});

it('pauses and clamps the time on a seek', () => {
  const getState = startPlayback();

  getState().seekTo(-5);

  expect(getState()).toMatchObject({ timeS: 0, isPlaying: false });
});
