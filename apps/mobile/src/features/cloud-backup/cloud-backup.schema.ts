import { pullCursorSchema } from '@hoverbook/core/cloud-backup';
import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';

/** The only account that this logbook can be backed up to. It persists after a sign-out. */
export const logbookLinkValue = defineStoredValue({
  key: 'logbookLink',
  area: 'records',
  schema: z.object({ userId: z.string(), generation: z.int() }).nullable(),
  defaultValue: null,
});

const pullStateSchema = z.object({
  cursor: pullCursorSchema.nullable(),
  /** After an app update raises this, the collection is pulled again from the start. */
  schemaVersion: z.int(),
  /** Documents that this release could not store. */
  skippedIds: z.array(z.string()),
  /** Local records that were unreadable, and that no document up to `cursor` repairs. */
  unreadableIds: z.array(z.string()).default([]),
});

const syncStateSchema = z.object({
  /** Changes whenever backup is turned on, which invalidates a sync that is still running. */
  activationId: z.string(),
  userId: z.string(),
  generation: z.int(),
  pullStateByCollection: z.record(z.string(), pullStateSchema),
  lastBackupAt: isoInstantSchema.nullable(),
});

export type PullState = z.infer<typeof pullStateSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;

/** `null` while backup is off. Signing out clears the area, which turns backup off. */
export const syncStateValue = defineStoredValue({
  key: 'cloudBackupSync',
  area: 'account',
  schema: syncStateSchema.nullable(),
  defaultValue: null,
});

/** Explains why backup is off, unless the student turned it off. */
export const backupOffReasonValue = defineStoredValue({
  key: 'cloudBackupOffReason',
  area: 'account',
  schema: z.enum(['deletedElsewhere', 'deletionIncomplete']).nullable(),
  defaultValue: null,
});

/** A tombstone has no content, so the URL that a deleted photo must release is kept here. */
export const uploadedPhotoUrlsValue = defineStoredValue({
  key: 'uploadedPhotoUrls',
  area: 'records',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
});
