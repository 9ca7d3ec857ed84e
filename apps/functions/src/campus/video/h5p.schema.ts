import { z } from 'zod';
import { convertHtmlToText } from '../../moodle/html-blocks';

const textSchema = z.string().transform(convertHtmlToText);
const optionalTextSchema = z
  .string()
  .optional()
  .transform((html) => convertHtmlToText(html ?? '') || null);

const outcomeSchema = z
  .object({ message: optionalTextSchema, seekTo: z.number().optional() })
  .prefault({});

/** A question that shows an image or a video cannot be answered from its text alone. */
const noMediaSchema = z
  .object({ type: z.object({ library: z.never().optional() }).optional() })
  .optional();

const interactionSchema = z.object({
  duration: z.object({ from: z.number(), to: z.number() }),
  action: z.object({
    /** Without the version in "H5P.MultiChoice 1.16". */
    library: z.string().transform((library) => library.replace(/ .*/, '')),
    params: z.unknown(),
    subContentId: z.string().optional(),
  }),
  adaptivity: z
    .object({
      requireCompletion: z.boolean().default(false),
      correct: outcomeSchema,
      wrong: outcomeSchema,
    })
    .prefault({}),
});

const summaryTaskSchema = z.object({
  params: z.object({
    summaries: z.array(z.object({ summary: z.array(z.string()).default([]) })).default([]),
  }),
});

export const contentSchema = z.object({
  interactiveVideo: z.object({
    video: z.object({
      files: z.array(z.object({ path: z.string(), mime: z.string().optional() })),
    }),
    assets: z.object({ interactions: z.array(interactionSchema).default([]) }).prefault({}),
    summary: z.object({ task: summaryTaskSchema.optional() }).optional(),
  }),
  override: z
    .object({
      preventSkippingMode: z.enum(['none', 'forward', 'both']).optional(),
      /** Older content has this flag instead of the mode. */
      preventSkipping: z.boolean().optional(),
    })
    .default({}),
});

export const multiChoiceSchema = z.object({
  media: noMediaSchema,
  question: textSchema,
  answers: z
    .array(
      z.object({
        text: textSchema,
        correct: z.boolean().default(false),
        tipsAndFeedback: z.object({ chosenFeedback: optionalTextSchema }).prefault({}),
      }),
    )
    .min(1),
  behaviour: z
    .object({
      type: z.enum(['auto', 'single', 'multi']).default('auto'),
      singlePoint: z.boolean().default(false),
      passPercentage: z.number().default(100),
      randomAnswers: z.boolean().default(false),
    })
    .prefault({}),
});

export const trueFalseSchema = z.object({
  media: noMediaSchema,
  question: textSchema,
  correct: z.enum(['true', 'false']),
  l10n: z
    .object({ trueText: textSchema.default('True'), falseText: textSchema.default('False') })
    .prefault({}),
  behaviour: z
    .object({ feedbackOnCorrect: optionalTextSchema, feedbackOnWrong: optionalTextSchema })
    .prefault({}),
});

export const singleChoiceSetSchema = z.object({
  // The editor saves an unused entry with no question.
  choices: z.array(
    z.object({
      subContentId: z.string().optional(),
      question: optionalTextSchema,
      answers: z.array(textSchema).default([]),
    }),
  ),
});

export const captionSchema = z.object({ text: optionalTextSchema });

export type Interaction = z.infer<typeof interactionSchema>;
