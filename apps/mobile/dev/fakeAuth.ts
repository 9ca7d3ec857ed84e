import type { AuthService, CampusSession } from '@hoverbook/core/auth';
import { CampusError } from '@hoverbook/core/campus-error';
import { MINUTE_MS } from '@hoverbook/core/time';
import {
  findSampleAccount,
  type SampleAccount,
} from '../../functions/dev/sample-campus/sample-account';
import { SAMPLE_CAMPUS_URL } from '../../functions/dev/sample-campus/sample-course';
import { TOKEN_REF } from '../src/features/auth/session.schema';
import type { SecureStore } from '../src/platform/secure-store';
import { simulateCampusCall } from './fake-campus-call';
import type { FakeEnvironment } from './fake-modes';

const MAX_FAILURES_PER_MINUTE = 5;

export function createSampleSession(account: SampleAccount): CampusSession {
  const { campusUserId, username, displayName } = account;
  return { userId: `campus-${campusUserId}`, username, displayName, tokenRef: TOKEN_REF };
}

export function createFakeAuth(
  { modes, getNowMs }: FakeEnvironment,
  secureStore: SecureStore,
): AuthService {
  let failureTimesMs: number[] = [];

  return {
    isConfigured: true,
    campusUrl: SAMPLE_CAMPUS_URL,
    passwordRecoveryUrl: `${SAMPLE_CAMPUS_URL}/login/forgot_password.php`,

    async signIn({ username, password }) {
      await simulateCampusCall(modes, 'auth');
      failureTimesMs = failureTimesMs.filter((timeMs) => getNowMs() - timeMs < MINUTE_MS);
      if (failureTimesMs.length >= MAX_FAILURES_PER_MINUTE) {
        throw new CampusError('too-many-attempts');
      }

      const account = findSampleAccount(username, password);
      if (!account) {
        failureTimesMs.push(getNowMs());
        throw new CampusError('wrong-password');
      }
      const session = createSampleSession(account);
      await secureStore.setItem(TOKEN_REF, session.userId);
      return session;
    },

    signOut: () => secureStore.removeItem(TOKEN_REF),
  };
}
