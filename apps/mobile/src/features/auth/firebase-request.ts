import {
  CALLABLE_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@hoverbook/core/callables';
import { CampusError, type CampusFailure, campusFailureSchema } from '@hoverbook/core/campus-error';
import { applyTimeout } from '@hoverbook/core/timeout';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';
import type { NetworkStatus } from '../../platform/network-status';

/** Longer than the functions' own limit of 60 s, so that their result is not abandoned. */
const REQUEST_TIMEOUT_MS = 70_000;

const FAILURE_BY_ERROR_CODE: Record<string, CampusFailure> = {
  'auth/invalid-user-token': 'session-expired',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-needs-action',
  'auth/user-token-expired': 'session-expired',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ failure: campusFailureSchema }).optional(),
});

function toCampusError(error: unknown, network: NetworkStatus): CampusError {
  if (error instanceof CampusError) return error;
  const { code = 'unknown', details } = firebaseErrorSchema.safeParse(error).data ?? {};
  // A dropped connection has the same codes as a server fault.
  const defaultFailure = network.isOnline() ? 'campus-unavailable' : 'offline';
  const failure = details?.failure ?? FAILURE_BY_ERROR_CODE[code] ?? defaultFailure;
  const message = `Request failed with "${failure}" (code "${code}")`;
  return new CampusError(failure, message, { cause: error });
}

/** Runs `sendRequest` with a timeout, and converts every rejection to a `CampusError`. */
export async function runCampusRequest<T>(
  network: NetworkStatus,
  sendRequest: () => Promise<T>,
): Promise<T> {
  if (!network.isOnline()) throw new CampusError('offline');
  try {
    return await applyTimeout(sendRequest(), REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw toCampusError(error, network);
  }
}

export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const { httpsCallable } = await import('firebase/functions');
  const { data } = await httpsCallable(functions, name)(input);
  return CALLABLE_SCHEMAS[name].response.parse(data);
}
