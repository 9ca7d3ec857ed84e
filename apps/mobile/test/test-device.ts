import type { RemoteBackup } from '@hoverbook/core/cloud-backup';
import type { MediaStore } from '@hoverbook/core/media-store';
import { createMemoryBackup } from '../dev/fakeCloudBackup';
import { createMemoryFileStore } from '../dev/memory-file-store';
import { sessionValue, TOKEN_REF } from '../src/features/auth/session.schema';
import { turnBackupOn } from '../src/features/cloud-backup/cloud-backup.service';
import { syncLogbook } from '../src/features/cloud-backup/sync.service';
import { flightCollection } from '../src/features/flights/flight.schema';
import { TEST_NOW } from './builders';
import { createMemoryStorage, createTestDatabase } from './memory-storage';

/** A phone without a user interface. It serves as the `dependencies` of the backup services. */
export class TestDevice {
  readonly storage = createMemoryStorage();
  readonly files = createMemoryFileStore();
  readonly cloudBackup = { openBackup: () => this.remote };
  readonly getNowMs = () => this.nowMs;
  readonly createId = () => `activation-${(this.createdIdCount += 1)}`;
  nowMs = Date.parse(TEST_NOW);
  mediaStore?: MediaStore;
  database = createTestDatabase({ storage: this.storage, getNowMs: this.getNowMs });
  private createdIdCount = 0;

  constructor(public remote: RemoteBackup = createMemoryBackup()) {}

  get flights() {
    return this.database.getCollection(flightCollection);
  }

  restart(): void {
    this.storage.records.remainingWriteCount = Number.POSITIVE_INFINITY;
    this.storage.account.remainingWriteCount = Number.POSITIVE_INFINITY;
    this.database = createTestDatabase(this);
  }

  signIn(userId: string): void {
    this.database.getValue(sessionValue).set({
      userId,
      username: userId,
      displayName: 'Demo student',
      tokenRef: TOKEN_REF,
      isExpired: false,
    });
  }

  async turnBackupOn(userId = 'campus-1'): Promise<void> {
    this.signIn(userId);
    await turnBackupOn(this.database, this, userId);
  }

  syncLogbook() {
    return syncLogbook(this.database, this);
  }
}

export async function createSyncedDevice(remote: RemoteBackup): Promise<TestDevice> {
  const device = new TestDevice(remote);
  await device.turnBackupOn();
  await device.syncLogbook();
  return device;
}
