import { z } from 'zod';
import { credentialsSchema, studentSchema } from './auth';
import { campusIdSchema, webUrlSchema } from './lesson-block';
import { lessonVideoSchema, videoResultSchema } from './lesson-video';

export const FUNCTIONS_REGION = 'europe-west1';

/** The callable protocol sends `null` for a function that returns nothing. */
const emptyResponseSchema = z.null().transform((): void => undefined);
const lessonRequestSchema = z.object({ lessonId: campusIdSchema });

const schemas = {
  signIn: {
    request: credentialsSchema,
    response: z.object({ customToken: z.string(), student: studentSchema }),
  },
  syncContent: { request: z.null(), response: emptyResponseSchema },
  completeLesson: { request: lessonRequestSchema, response: emptyResponseSchema },
  fetchVideo: { request: lessonRequestSchema, response: lessonVideoSchema },
  submitVideoResult: {
    request: lessonRequestSchema.extend({ result: videoResultSchema }),
    response: emptyResponseSchema,
  },
  fetchMediaUrl: {
    request: lessonRequestSchema.extend({ mediaId: campusIdSchema }),
    response: webUrlSchema,
  },
  fetchJoinUrl: { request: lessonRequestSchema, response: webUrlSchema },
  downloadCertificate: {
    request: z.object({ certificateId: campusIdSchema }),
    response: z.object({ pdfBase64: z.string() }),
  },
};

export type CallableName = keyof typeof schemas;
export type CallableInput<Name extends CallableName> = z.infer<(typeof schemas)[Name]['request']>;
export type CallableOutput<Name extends CallableName> = z.infer<(typeof schemas)[Name]['response']>;

/** The contract of each callable function. A failure carries `{ failure }` in its `details`. */
export const CALLABLE_SCHEMAS = schemas as {
  [Name in CallableName]: {
    request: z.ZodType<CallableInput<Name>>;
    response: z.ZodType<CallableOutput<Name>>;
  };
};
