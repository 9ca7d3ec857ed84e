import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID } from '../dev/emulator-settings';

export const OWNER_ID = 'campus-1';

export type Caller =
  'the owner' | 'the owner without the student claim' | 'another student' | 'a signed-out user';

/** Registers the hooks of a rules test file. Every test starts with an empty database. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId: EMULATOR_PROJECT_ID });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    getFirestore(caller: Caller) {
      if (caller === 'a signed-out user') return environment.unauthenticatedContext().firestore();
      const userId = caller === 'another student' ? 'campus-2' : OWNER_ID;
      const claims = caller === 'the owner without the student claim' ? {} : { student: true };
      return environment.authenticatedContext(userId, claims).firestore();
    },

    /** Writes as the server does, with no rules. */
    seedDocument: (path: string, data: object) =>
      environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data)),
  };
}
