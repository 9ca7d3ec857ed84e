import { createPlainVideo } from '@hoverbook/core/lesson-video';
import { createStore } from 'zustand/vanilla';
import { WIND_VIDEO } from '../../../../../functions/dev/sample-campus/wind-video';
import { INITIAL_VIDEO_STATE } from '../../../platform/video-player';
import { INITIAL_PROGRESS, VideoAttempt } from './video-attempt';

const [FIRST_QUESTION, REQUIRED_QUESTION] = WIND_VIDEO.questions;

function startAttempt({ savedProgress = INITIAL_PROGRESS, status = 'ready', ...videoFields } = {}) {
  const store = createStore(() => ({ ...INITIAL_VIDEO_STATE, status, durationS: 30 }));
  const player = {
    store,
    play: () => store.setState({ isPlaying: true }),
    pause: () => store.setState({ isPlaying: false }),
    seekTo: (positionS) => store.setState({ positionS, hasEnded: false }),
    release: jest.fn(),
  };
  const options = { savedProgress, saveProgress: jest.fn(), submitResult: jest.fn(async () => {}) };
  const video = { ...createPlainVideo('url'), questions: [FIRST_QUESTION], ...videoFields };
  const attempt = new VideoAttempt(video, player, options);
  return {
    ...options,
    attempt,
    playerStore: store,
    playToPosition: (positionS) => store.setState({ positionS, isPlaying: true }),
    playToEnd: async () => store.setState({ positionS: 30, hasEnded: true, isPlaying: false }),
    getOpenQuestionId: () => attempt.store.getState().openQuestion?.question.id,
    answerQuestion(optionId) {
      attempt.toggleOption(optionId);
      attempt.checkAnswer();
      attempt.continuePlayback();
    },
  };
}

describe('playback', () => {
  it('pauses at a question', () => {
    const video = startAttempt();

    video.playToPosition(8.2);

    expect([video.getOpenQuestionId(), video.playerStore.getState().isPlaying]).toEqual([
      'wind-gradient',
      false,
    ]);
  });

  it('pauses again when the system resumes it during a question', () => {
    const video = startAttempt();
    video.playToPosition(8);

    video.attempt.player.play();

    expect(video.playerStore.getState().isPlaying).toBe(false);
  });

  it('resumes when the question is answered', () => {
    const video = startAttempt();
    video.playToPosition(8);

    video.answerQuestion('1');

    expect(video.playerStore.getState().isPlaying).toBe(true);
  });

  it('stays paused between the questions of one set', () => {
    const video = startAttempt({
      questions: [FIRST_QUESTION, { ...FIRST_QUESTION, id: 'second' }],
    });
    video.playToPosition(8);

    video.answerQuestion('0');

    expect([video.getOpenQuestionId(), video.playerStore.getState().isPlaying]).toEqual([
      'second',
      false,
    ]);
  });

  it('seeks to the authored position after a wrong answer', () => {
    const video = startAttempt({ questions: [REQUIRED_QUESTION] });
    video.playToPosition(18);

    video.answerQuestion('0');

    expect(video.playerStore.getState().positionS).toBe(10);
  });

  it('pauses again at a question that still requires a correct answer', () => {
    const video = startAttempt({ questions: [REQUIRED_QUESTION] });
    video.playToPosition(18);
    video.answerQuestion('0');

    video.playToPosition(18);

    expect(video.getOpenQuestionId()).toBe('building-wake');
  });

  it('defers the result until a question after the end of the video is answered', async () => {
    const video = startAttempt({ questions: [{ ...FIRST_QUESTION, positionS: 31 }] });
    await video.playToEnd();
    expect(video.submitResult).not.toHaveBeenCalled();

    video.answerQuestion('0');

    expect(video.submitResult.mock.calls).toEqual([
      [{ answers: [{ questionId: 'wind-gradient', optionIds: ['0'] }], watchedDurationS: 30 }],
    ]);
  });
});

describe('seeking', () => {
  it.each([
    ['none', 25, 8],
    ['none', -5, 0],
    ['forward', 6, 4],
    ['forward', 1, 1],
    ['both', 1, 4],
  ])(
    'with restriction "%s" from 4 s to %i s ends at %i s',
    (seekRestriction, targetS, expectedS) => {
      const video = startAttempt({ seekRestriction });
      video.playToPosition(4);

      video.attempt.seekTo(targetS);

      expect(video.playerStore.getState().positionS).toBe(expectedS);
    },
  );
});

describe('progress', () => {
  const savedProgress = { positionS: 12, optionIdsByQuestionId: { 'wind-gradient': ['0'] } };

  it('is restored once the source has loaded', () => {
    const video = startAttempt({ savedProgress, status: 'loading' });

    video.playerStore.setState({ status: 'ready' });

    expect(video.playerStore.getState().positionS).toBe(12);
  });

  it('is not overwritten if the source never loads', () => {
    const video = startAttempt({ savedProgress, status: 'error' });

    video.attempt.release();

    expect(video.saveProgress).not.toHaveBeenCalled();
  });

  it('is cleared when the result is accepted', async () => {
    const video = startAttempt({ savedProgress });

    await video.playToEnd();
    video.attempt.release();

    expect(video.saveProgress).toHaveBeenLastCalledWith(INITIAL_PROGRESS);
  });

  it('is kept, with no automatic retry, when the result is rejected', async () => {
    const video = startAttempt({ savedProgress });
    video.submitResult.mockRejectedValue(new Error('Offline'));

    await video.playToEnd();
    await video.playToEnd();

    expect(video.submitResult).toHaveBeenCalledTimes(1);
    expect(video.saveProgress).toHaveBeenLastCalledWith({ ...savedProgress, positionS: 30 });
  });
});
