import { campusContentSchema } from '@hoverbook/core/course';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';
import { ACCOUNT_DIRECTORY } from '../auth/session.schema';

export const campusContentValue = defineStoredValue({
  key: 'campusContent',
  area: 'account',
  schema: campusContentSchema.nullable(),
  defaultValue: null,
});

const videoProgressSchema = z.object({
  positionS: z.number(),
  optionIdsByQuestionId: z.record(z.string(), z.array(z.string())),
});

export type VideoProgress = z.infer<typeof videoProgressSchema>;

/** The unfinished attempt at each video, by lesson id. */
export const videoProgressValue = defineStoredValue({
  key: 'videoProgress',
  area: 'account',
  schema: z.record(z.string(), videoProgressSchema),
  defaultValue: {},
});

export function getCertificatePath(certificateId: string): string {
  return `${ACCOUNT_DIRECTORY}/certificates/${certificateId}.pdf`;
}

/** Keeps the extension of the source, from which viewers derive the file type. */
export function getMediaPath({ id, sourceUrl }: { id: string; sourceUrl: string }): string {
  const extension = /(\.[a-z0-9]{1,5})(\?|$)/i.exec(sourceUrl)?.[1] ?? '';
  return `${ACCOUNT_DIRECTORY}/media/${id}${extension}`;
}
