import { randomInt } from 'node:crypto';
import type { VideoQuestion } from '@hoverbook/core/lesson-video';
import {
  type Interaction,
  multiChoiceSchema,
  singleChoiceSetSchema,
  trueFalseSchema,
} from './h5p.schema';

type QuestionFields = Pick<VideoQuestion, 'text' | 'options'> &
  Partial<Pick<VideoQuestion, 'id' | 'selection' | 'singlePointPassPct'>>;

function shuffleItems<T>(items: T[]): T[] {
  const shuffledItems: T[] = [];
  for (const item of items) shuffledItems.splice(randomInt(shuffledItems.length + 1), 0, item);
  return shuffledItems;
}

function parseMultiChoice(params: unknown): QuestionFields[] {
  const { question, answers, behaviour } = multiChoiceSchema.parse(params);
  const options = answers.map((answer, index) => ({
    id: String(index),
    text: answer.text,
    isCorrect: answer.correct,
    feedback: answer.tipsAndFeedback.chosenFeedback,
  }));
  const correctCount = options.filter((option) => option.isCorrect).length;
  const isSingle = behaviour.type === 'auto' ? correctCount === 1 : behaviour.type === 'single';
  return [
    {
      text: question,
      options: behaviour.randomAnswers ? shuffleItems(options) : options,
      // With no correct option the answer is an empty selection, which needs check boxes.
      selection: isSingle && correctCount > 0 ? 'single' : 'multiple',
      singlePointPassPct: behaviour.singlePoint ? behaviour.passPercentage : null,
    },
  ];
}

function parseTrueFalse(params: unknown): QuestionFields[] {
  const { question, correct, l10n, behaviour } = trueFalseSchema.parse(params);
  const correctIndex = correct === 'true' ? 0 : 1;
  const options = [l10n.trueText, l10n.falseText].map((text, index) => ({
    id: String(index),
    text,
    isCorrect: index === correctIndex,
    feedback: index === correctIndex ? behaviour.feedbackOnCorrect : behaviour.feedbackOnWrong,
  }));
  return [{ text: question, options }];
}

/** The first answer of each choice is the correct one. */
function parseSingleChoiceSet(params: unknown): QuestionFields[] {
  return singleChoiceSetSchema
    .parse(params)
    .choices.flatMap(({ subContentId, question, answers }) => {
      if (question === null || answers.length === 0) return [];
      const options = answers.map((text, index) => ({
        id: String(index),
        text,
        isCorrect: index === 0,
        feedback: null,
      }));
      return { id: subContentId, text: question, options: shuffleItems(options) };
    });
}

const PARSER_BY_LIBRARY = new Map([
  ['H5P.MultiChoice', parseMultiChoice],
  ['H5P.TrueFalse', parseTrueFalse],
  ['H5P.SingleChoiceSet', parseSingleChoiceSet],
]);

export function isQuestionLibrary(library: string): boolean {
  return PARSER_BY_LIBRARY.has(library);
}

/** An option's id is its index in the authored order, which xAPI results refer to. */
export function parseQuestions(
  { action, duration, adaptivity }: Interaction,
  interactionIndex: number,
): VideoQuestion[] {
  const questions = PARSER_BY_LIBRARY.get(action.library)?.(action.params) ?? [];
  const interactionId = action.subContentId ?? `interaction-${interactionIndex}`;

  return questions.map((fields, index) => {
    // A seek before the last question of a set would leave the set unfinished.
    const isLast = index === questions.length - 1;
    const createOutcome = ({
      message,
      seekTo,
    }: typeof adaptivity.wrong): VideoQuestion['wrongOutcome'] =>
      isLast ? { message, seekToS: seekTo ?? null } : { message: null, seekToS: null };
    return {
      selection: 'single',
      singlePointPassPct: null,
      ...fields,
      id: fields.id ?? (index === 0 ? interactionId : `${interactionId}-${index}`),
      positionS: duration.from,
      requiresCorrectAnswer: adaptivity.requireCompletion,
      correctOutcome: createOutcome(adaptivity.correct),
      wrongOutcome: createOutcome(adaptivity.wrong),
    };
  });
}
