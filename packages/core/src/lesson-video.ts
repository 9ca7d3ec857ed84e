import { z } from 'zod';

const answerOptionSchema = z.object({
  id: z.string(),
  text: z.string(),
  isCorrect: z.boolean(),
  /** Shown when the student selected this option. */
  feedback: z.string().nullable(),
});

const answerOutcomeSchema = z.object({
  message: z.string().nullable(),
  /** The position from which playback continues, if the author set one. */
  seekToS: z.number().nullable(),
});

const videoQuestionSchema = z.object({
  id: z.string(),
  /** The questions of a single-choice set share one position. */
  positionS: z.number(),
  text: z.string(),
  selection: z.enum(['single', 'multiple']),
  /** In display order: already shuffled where the content requires it. */
  options: z.array(answerOptionSchema),
  /** If set, the question is worth one point, awarded from this percentage of its raw score. */
  singlePointPassPct: z.number().nullable(),
  /** Playback does not pass the question until it is answered correctly. */
  requiresCorrectAnswer: z.boolean(),
  correctOutcome: answerOutcomeSchema,
  wrongOutcome: answerOutcomeSchema,
});

const videoCaptionSchema = z.object({ fromS: z.number(), toS: z.number(), text: z.string() });

export const lessonVideoSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('playable'),
    /** Can hold the student's file access key: never store or log it. */
    url: z.string(),
    /** Ordered by position. Empty for a plain video. */
    questions: z.array(videoQuestionSchema),
    /** Text that the author shows over the video while `fromS <= position < toS`. */
    captions: z.array(videoCaptionSchema),
    /** The directions in which the author forbids seeking. */
    seekRestriction: z.enum(['none', 'forward', 'both']),
  }),
  z.object({
    status: z.literal('campus-only'),
    reason: z.enum(['external-player', 'unsupported-content']),
  }),
]);

export const videoResultSchema = z.object({
  answers: z
    .array(
      z.object({
        questionId: z.string().max(128),
        optionIds: z.array(z.string().max(16)).max(100),
      }),
    )
    .max(500),
  watchedDurationS: z.number().min(0).max(86_400),
});

export type VideoQuestion = z.infer<typeof videoQuestionSchema>;
export type LessonVideo = z.infer<typeof lessonVideoSchema>;
export type PlayableVideo = Extract<LessonVideo, { status: 'playable' }>;
export type VideoResult = z.infer<typeof videoResultSchema>;

export function createPlainVideo(url: string): PlayableVideo {
  return { status: 'playable', url, questions: [], captions: [], seekRestriction: 'none' };
}

interface AnswerScore {
  score: number;
  maxScore: number;
  isCorrect: boolean;
}

function createScore(score: number, maxScore: number): AnswerScore {
  return { score, maxScore, isCorrect: score === maxScore };
}

/** Scores as H5P does: +1 per correct and -1 per wrong selection, with a minimum of 0. */
export function scoreAnswer(question: VideoQuestion, optionIds: readonly string[]): AnswerScore {
  const selectedOptions = question.options.filter((option) => optionIds.includes(option.id));
  const correctOptionCount = question.options.filter((option) => option.isCorrect).length;
  if (correctOptionCount === 0) return createScore(selectedOptions.length === 0 ? 1 : 0, 1);

  const correctSelectionCount = selectedOptions.filter((option) => option.isCorrect).length;
  const wrongSelectionCount = selectedOptions.length - correctSelectionCount;
  const rawScore = Math.max(0, correctSelectionCount - wrongSelectionCount);
  if (question.selection === 'single') {
    return createScore(selectedOptions.length === 1 ? rawScore : 0, 1);
  }
  if (question.singlePointPassPct === null) return createScore(rawScore, correctOptionCount);

  const hasPassed = (100 * rawScore) / correctOptionCount >= question.singlePointPassPct;
  return createScore(hasPassed ? 1 : 0, 1);
}
