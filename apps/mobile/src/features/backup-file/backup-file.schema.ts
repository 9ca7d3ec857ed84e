import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';
import { settingsSchema } from '../settings/settings.schema';

export const BACKUP_FORMAT = 'hoverbook-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: isoInstantSchema,
  settings: settingsSchema,
  activeDroneId: z.string().nullable(),
  /** Each entry is a JSON array of records. */
  recordEntries: z.array(z.object({ collectionName: z.string(), entryName: z.string() })),
  filePaths: z.array(z.string()),
  /** The stored text of records that the exporting release could not read. */
  unreadableRecords: z.array(z.object({ collectionName: z.string(), storedText: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function toFileEntryName(filePath: string): string {
  return `files/${filePath}`;
}

export const lastBackupFileValue = defineStoredValue({
  key: 'lastBackupFile',
  area: 'records',
  schema: z.object({ createdAt: isoInstantSchema, logbookChecksum: z.int() }).nullable(),
  defaultValue: null,
});
