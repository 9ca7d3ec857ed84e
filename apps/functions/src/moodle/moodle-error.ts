import { CampusError, type CampusFailure } from '@hoverbook/core/campus-error';
import { z } from 'zod';

const FAILURE_BY_ERROR_CODE = new Map<string, CampusFailure>([
  ['invalidlogin', 'wrong-password'],
  ['usernotconfirmed', 'account-needs-action'],
  ['passwordisexpired', 'account-needs-action'],
  ['restoredaccountresetpassword', 'account-needs-action'],
  ['cannotcreatetoken', 'account-needs-action'],
  ['forcepasswordchangenotice', 'account-needs-action'],
  ['sitepolicynotagreed', 'account-needs-action'],
  ['usernotfullysetup', 'account-needs-action'],
  ['invalidtoken', 'session-expired'],
  ['accessexception', 'session-expired'],
  ['errorcoursecontextnotvalid', 'not-available'],
  ['requireloginerror', 'not-available'],
]);

const errorCodeSchema = z.union([
  z.object({ errorcode: z.string() }).transform(({ errorcode }) => errorcode),
  z.object({ exception: z.string() }).transform(({ exception }) => exception),
]);

/** Moodle reports an error with status 200, so only the body identifies it. */
export function findErrorCode(body: unknown): string | undefined {
  return errorCodeSchema.safeParse(body).data;
}

export function createMoodleError(operation: string, errorCode: string): CampusError {
  const failure = FAILURE_BY_ERROR_CODE.get(errorCode) ?? 'campus-unavailable';
  return new CampusError(failure, `${operation} returned errorcode "${errorCode}"`);
}

/** Throws a `CampusError` if `body` is an error or does not match `schema`. */
export function parseMoodleResponse<T>(operation: string, body: unknown, schema: z.ZodType<T>): T {
  const errorCode = findErrorCode(body);
  if (errorCode !== undefined) throw createMoodleError(operation, errorCode);
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const issues = z.prettifyError(result.error);
  throw new CampusError('campus-unavailable', `${operation} returned an invalid body: ${issues}`);
}
