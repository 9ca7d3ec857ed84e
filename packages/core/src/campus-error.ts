import { z } from 'zod';

export const campusFailureSchema = z.enum([
  /** Also an unknown, suspended or locked account: the campus does not distinguish them. */
  'wrong-password',
  'offline',
  'too-many-attempts',
  'campus-unavailable',
  /** The student must confirm the account or change the password on the campus website. */
  'account-needs-action',
  'session-expired',
  /** The item is locked, was removed or does not support the operation. */
  'not-available',
  /** The live class is not open, is full or waits for its teacher. */
  'class-not-open',
]);

export type CampusFailure = z.infer<typeof campusFailureSchema>;

/** The rejection of every `AuthService` and `CampusService` method. `message` holds no secret. */
export class CampusError extends Error {
  override readonly name = 'CampusError';

  constructor(
    readonly failure: CampusFailure,
    message: string = `Campus operation failed with "${failure}"`,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getCampusFailure(error: unknown): CampusFailure {
  return error instanceof CampusError ? error.failure : 'campus-unavailable';
}
