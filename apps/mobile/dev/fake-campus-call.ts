import { CampusError, type CampusFailure } from '@hoverbook/core/campus-error';
import { FakeModeError, type FakeModes } from './fake-modes';

const DENIED_FAILURE_BY_FAKE = { auth: 'account-needs-action', campus: 'session-expired' } as const;

/** Applies the mode of `fakeName`, and rejects as the real adapter does. */
export async function simulateCampusCall(
  modes: FakeModes,
  fakeName: 'auth' | 'campus',
): Promise<void> {
  try {
    await modes.simulateCall(fakeName);
  } catch (error) {
    if (!(error instanceof FakeModeError)) throw error;
    const failureByMode: Record<FakeModeError['mode'], CampusFailure> = {
      offline: 'offline',
      failing: 'campus-unavailable',
      denied: DENIED_FAILURE_BY_FAKE[fakeName],
    };
    throw new CampusError(failureByMode[error.mode]);
  }
}
