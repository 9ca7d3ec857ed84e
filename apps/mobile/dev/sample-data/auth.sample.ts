import { SAMPLE_ACCOUNT } from '../../../functions/dev/sample-campus/sample-account';
import { sessionValue } from '../../src/features/auth/session.schema';
import { createSampleSession } from '../fakeAuth';
import type { SampleContext } from './sample-context';

export function loadSessionSample({ database }: Pick<SampleContext, 'database'>): void {
  database.getValue(sessionValue).set({ ...createSampleSession(SAMPLE_ACCOUNT), isExpired: false });
}
