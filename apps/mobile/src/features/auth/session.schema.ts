import { campusSessionSchema } from '@hoverbook/core/auth';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';

/** The secure-store key of the credential. */
export const TOKEN_REF = 'campus-credential';
/** Files under this directory are deleted at sign-out. */
export const ACCOUNT_DIRECTORY = 'account';
/** Queries whose key starts with this segment are removed at sign-out. */
export const ACCOUNT_QUERY_KEY = 'account';

const sessionSchema = campusSessionSchema.extend({
  /** The student must sign in again. Saved content stays readable. */
  isExpired: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;

export const sessionValue = defineStoredValue({
  key: 'session',
  area: 'account',
  schema: sessionSchema.nullable(),
  defaultValue: null,
});
