import { z } from 'zod';

export const webUrlSchema = z.string().regex(/^https?:\/\/\S+$/);

/** Safe as a Firestore document id and as a file name. */
export const campusIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const mediaSchema = z.object({
  /** Derived from `sourceUrl`, so it can key a cached copy. */
  id: campusIdSchema,
  /** Holds no credential, so a campus file cannot be loaded from it. */
  sourceUrl: webUrlSchema,
});

const textSpanSchema = z.object({
  /** Plain text. A line break is `\n`. */
  text: z.string(),
  isBold: z.boolean().optional(),
  isItalic: z.boolean().optional(),
  isCode: z.boolean().optional(),
  linkUrl: z
    .string()
    .regex(/^(https?:\/\/|mailto:)/)
    .optional(),
});

const spansSchema = z.array(textSpanSchema);
const tableCellSchema = z.object({ isHeader: z.boolean(), spans: spansSchema });

/** Blocks form a flat list. Rows and cells are objects because Firestore has no nested arrays. */
export const lessonBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heading'), level: z.literal([1, 2]), spans: spansSchema }),
  z.object({ type: z.literal('paragraph'), spans: spansSchema }),
  z.object({ type: z.literal('quote'), spans: spansSchema }),
  z.object({
    type: z.literal('list-item'),
    /** 0 in a top-level list. */
    depth: z.int(),
    /** `null` in a bulleted list. */
    ordinal: z.int().nullable(),
    spans: spansSchema,
  }),
  z.object({ type: z.literal('code'), text: z.string() }),
  z.object({ type: z.literal('image'), media: mediaSchema, altText: z.string() }),
  z.object({
    type: z.literal('table'),
    rows: z.array(z.object({ cells: z.array(tableCellSchema) })),
  }),
  z.object({ type: z.literal('divider') }),
  /** A frame or player that only the lesson's page on the campus can show. */
  z.object({ type: z.literal('embed') }),
]);

export type Media = z.infer<typeof mediaSchema>;
export type TextSpan = z.infer<typeof textSpanSchema>;
export type LessonBlock = z.infer<typeof lessonBlockSchema>;
