import {
  type PlayableVideo,
  scoreAnswer,
  type VideoQuestion,
  type VideoResult,
} from '@hoverbook/core/lesson-video';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VideoPlayer } from '../../../platform/video-player';
import type { VideoProgress } from '../campus.schema';

const SAVE_INTERVAL_S = 5;
const PLAYBACK_RATES = [1, 1.25, 1.5, 2];

export const INITIAL_PROGRESS: VideoProgress = { positionS: 0, optionIdsByQuestionId: {} };

export interface OpenQuestion {
  question: VideoQuestion;
  selectedOptionIds: string[];
  /** `null` until the student checks the answer. */
  isCorrect: boolean | null;
}

interface AttemptState extends Pick<VideoProgress, 'optionIdsByQuestionId'> {
  openQuestion: OpenQuestion | null;
  /** `null` until the video has ended with every question answered. */
  submission: 'sending' | 'sent' | 'failed' | null;
  playbackRate: number;
}

interface AttemptOptions {
  savedProgress: VideoProgress;
  saveProgress: (progress: VideoProgress) => void;
  submitResult: (result: VideoResult) => Promise<void>;
}

/** One viewing of a video. It stops `player` at each question and reports the result once. */
export class VideoAttempt {
  readonly store: StoreApi<AttemptState>;
  private readonly unsubscribe: () => void;
  private hasResumed = false;
  private savedPositionS: number;
  private furthestPositionS: number;

  constructor(
    readonly video: PlayableVideo,
    readonly player: VideoPlayer,
    private readonly options: AttemptOptions,
  ) {
    const { positionS, optionIdsByQuestionId } = options.savedProgress;
    this.savedPositionS = positionS;
    this.furthestPositionS = positionS;
    this.store = createStore<AttemptState>(() => ({
      optionIdsByQuestionId,
      openQuestion: null,
      submission: null,
      playbackRate: 1,
    }));
    this.unsubscribe = player.store.subscribe(() => this.handlePlayerChange());
    this.handlePlayerChange();
  }

  togglePlayback(): void {
    if (this.store.getState().openQuestion) return;
    const { isPlaying, hasEnded } = this.player.store.getState();
    if (isPlaying) return this.player.pause();
    if (hasEnded) this.player.seekTo(0);
    this.player.play();
  }

  selectNextPlaybackRate(): void {
    const playbackRate =
      PLAYBACK_RATES.find((rate) => rate > this.store.getState().playbackRate) ?? 1;
    this.player.setPlaybackRate(playbackRate);
    this.store.setState({ playbackRate });
  }

  /** Applies the author's restriction, and never passes an unanswered question. */
  seekTo(targetS: number): void {
    const { seekRestriction } = this.video;
    if (seekRestriction === 'both' || !this.hasResumed) return;
    this.store.setState({ openQuestion: null });
    this.seekWithinBounds(
      seekRestriction === 'forward' ? Math.min(targetS, this.furthestPositionS) : targetS,
    );
  }

  toggleOption(optionId: string): void {
    const { openQuestion } = this.store.getState();
    if (openQuestion?.isCorrect !== null) return;
    const { question, selectedOptionIds: previousIds } = openQuestion;
    const toggledIds = previousIds.includes(optionId)
      ? previousIds.filter((id) => id !== optionId)
      : [...previousIds, optionId];
    const selectedOptionIds = question.selection === 'single' ? [optionId] : toggledIds;
    this.store.setState({ openQuestion: { ...openQuestion, selectedOptionIds } });
  }

  checkAnswer(): void {
    const { openQuestion, optionIdsByQuestionId } = this.store.getState();
    if (!openQuestion) return;
    const { question, selectedOptionIds } = openQuestion;
    const { isCorrect } = scoreAnswer(question, selectedOptionIds);
    this.store.setState({ openQuestion: { ...openQuestion, isCorrect } });
    if (question.requiresCorrectAnswer && !isCorrect) return;
    this.store.setState({
      optionIdsByQuestionId: { ...optionIdsByQuestionId, [question.id]: selectedOptionIds },
    });
    this.saveProgress();
  }

  /** Closes the checked question. If it still needs a correct answer, playback stops at it again. */
  continuePlayback(): void {
    const { openQuestion } = this.store.getState();
    if (!openQuestion) return;
    const { question, isCorrect } = openQuestion;
    const { seekToS } = isCorrect ? question.correctOutcome : question.wrongOutcome;
    this.store.setState({ openQuestion: null });
    if (seekToS !== null) this.seekWithinBounds(seekToS);
    this.handlePlayerChange();
    if (!this.store.getState().openQuestion && !this.player.store.getState().hasEnded)
      this.player.play();
  }

  async submitResult(): Promise<void> {
    const { optionIdsByQuestionId, submission } = this.store.getState();
    if (submission === 'sending' || submission === 'sent') return;
    const answers = Object.entries(optionIdsByQuestionId).map(([questionId, optionIds]) => ({
      questionId,
      optionIds,
    }));
    this.store.setState({ submission: 'sending' });
    try {
      await this.options.submitResult({ answers, watchedDurationS: this.furthestPositionS });
    } catch {
      this.store.setState({ submission: 'failed' });
      return;
    }
    this.store.setState({ submission: 'sent' });
    this.options.saveProgress(INITIAL_PROGRESS);
  }

  /** Starts a new attempt with no answers. */
  restart(): void {
    this.player.seekTo(0);
    this.store.setState({ optionIdsByQuestionId: {}, submission: null });
    this.player.play();
  }

  release(): void {
    this.unsubscribe();
    if (this.hasResumed) this.saveProgress();
    this.player.release();
  }

  private findUnansweredQuestion(): VideoQuestion | undefined {
    const { optionIdsByQuestionId } = this.store.getState();
    return this.video.questions.find(({ id }) => !(id in optionIdsByQuestionId));
  }

  private seekWithinBounds(targetS: number): void {
    const durationS = this.player.store.getState().durationS ?? Infinity;
    const questionS = this.findUnansweredQuestion()?.positionS ?? Infinity;
    this.player.seekTo(Math.max(0, Math.min(targetS, questionS, durationS)));
  }

  private saveProgress(): void {
    const { optionIdsByQuestionId, submission } = this.store.getState();
    if (submission === 'sent') return;
    this.savedPositionS = this.player.store.getState().positionS;
    this.options.saveProgress({ positionS: this.savedPositionS, optionIdsByQuestionId });
  }

  private handlePlayerChange(): void {
    const { status, positionS, hasEnded, isPlaying } = this.player.store.getState();
    if (!this.hasResumed) {
      // A player ignores a seek until its source has loaded.
      if (status !== 'ready') return;
      this.hasResumed = true;
      return this.seekWithinBounds(this.savedPositionS);
    }

    this.furthestPositionS = Math.max(this.furthestPositionS, positionS);
    if (Math.abs(positionS - this.savedPositionS) >= SAVE_INTERVAL_S) this.saveProgress();

    const question = this.findUnansweredQuestion();
    const hasReachedQuestion = question && (hasEnded || positionS >= question.positionS);
    if (hasReachedQuestion && !this.store.getState().openQuestion) {
      this.store.setState({ openQuestion: { question, selectedOptionIds: [], isCorrect: null } });
    }

    const { openQuestion, submission } = this.store.getState();
    if (openQuestion && isPlaying) this.player.pause();
    if (!openQuestion && hasEnded && submission === null) void this.submitResult();
  }
}
