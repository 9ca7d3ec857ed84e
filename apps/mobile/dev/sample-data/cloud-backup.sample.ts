import {
  backupOffReasonValue,
  logbookLinkValue,
} from '../../src/features/cloud-backup/cloud-backup.schema';
import type { SampleContext } from './sample-context';

export function loadOtherAccountLinkSample({ database }: SampleContext): void {
  database.getValue(logbookLinkValue).set({ userId: 'campus-other', generation: 0 });
}

export function loadDeletedBackupSample({ database }: SampleContext): void {
  database.getValue(backupOffReasonValue).set('deletedElsewhere');
}
