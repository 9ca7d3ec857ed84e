import {
  CALLABLE_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@hoverbook/core/callables';
import { type CampusFailure, getCampusFailure } from '@hoverbook/core/campus-error';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';
import { logFailure } from './log-failure';

const ERROR_CODE_BY_FAILURE: Record<CampusFailure, FunctionsErrorCode> = {
  'wrong-password': 'unauthenticated',
  offline: 'unavailable',
  'too-many-attempts': 'resource-exhausted',
  'campus-unavailable': 'unavailable',
  'account-needs-action': 'failed-precondition',
  'session-expired': 'unauthenticated',
  'not-available': 'not-found',
  'class-not-open': 'failed-precondition',
};

/** Validates the input of `handleRequest`. A failure reaches the caller only as its type. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (
    input: CallableInput<Name>,
    request: CallableRequest<unknown>,
  ) => Promise<CallableOutput<Name>>,
): HttpsFunction {
  return onCall<unknown>(async (request) => {
    const input = CALLABLE_SCHEMAS[name].request.safeParse(request.data);
    if (!input.success) throw new HttpsError('invalid-argument', z.prettifyError(input.error));
    try {
      return await handleRequest(input.data, request);
    } catch (error) {
      const failure = getCampusFailure(error);
      if (failure === 'campus-unavailable') logFailure(name, error);
      throw new HttpsError(ERROR_CODE_BY_FAILURE[failure], failure, { failure });
    }
  });
}
