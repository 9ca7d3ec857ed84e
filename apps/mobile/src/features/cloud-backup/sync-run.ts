import type { RemoteBackup } from '@hoverbook/core/cloud-backup';
import type { AppDependencies } from '../../platform/app-dependencies';
import type { Database } from '../../storage/database';
import { type SyncState, syncStateValue } from './cloud-backup.schema';

export type BackupDependencies = Pick<
  AppDependencies,
  'cloudBackup' | 'mediaStore' | 'files' | 'getNowMs' | 'createId'
>;

/** One pass of the sync, bound to the activation of the backup in which it started. */
export class SyncRun {
  readonly remote: RemoteBackup;
  private readonly activationId: string | undefined;

  constructor(
    readonly database: Database,
    readonly dependencies: BackupDependencies,
    private readonly signal?: AbortSignal,
  ) {
    this.activationId = database.getValue(syncStateValue).get()?.activationId;
    this.remote = dependencies.cloudBackup.openBackup(this.getState().userId);
  }

  /** Throws if the run was cancelled, or if backup was turned off after it started. */
  getState(): SyncState {
    const state = this.database.getValue(syncStateValue).get();
    if (this.signal?.aborted || !state || state.activationId !== this.activationId) {
      throw new Error(`The sync for activationId ${this.activationId} is no longer active`);
    }
    return state;
  }

  updateState(changes: Partial<SyncState>): void {
    this.database.getValue(syncStateValue).set({ ...this.getState(), ...changes });
  }

  /** Wraps every await, so that no late response is stored after a sign-out or a data deletion. */
  async awaitWhileActive<T>(operation: Promise<T>): Promise<T> {
    try {
      return await operation;
    } finally {
      this.getState();
    }
  }
}
