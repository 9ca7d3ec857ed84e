import { z } from 'zod';
import {
  campusIdSchema,
  lessonBlockSchema,
  type Media,
  mediaSchema,
  webUrlSchema,
} from './lesson-block';
import { HOUR_MS, isoInstantSchema } from './time';

/** How long a live class with no end time counts as running. */
export const ASSUMED_CLASS_DURATION_MS = 2 * HOUR_MS;

/** `null` while unlocked. An empty string means locked with no stated reason. */
const lockReasonSchema = z.string().nullable();

const activityStatusSchema = z.enum(['to-do', 'draft', 'submitted', 'graded', 'passed', 'failed']);

const lessonContentSchema = z.discriminatedUnion('kind', [
  /** A page or a book. */
  z.object({ kind: z.literal('article'), blocks: z.array(lessonBlockSchema) }),
  /** Text that the campus shows between the lessons of a module. */
  z.object({ kind: z.literal('note'), blocks: z.array(lessonBlockSchema) }),
  z.object({
    kind: z.literal('file'),
    media: mediaSchema,
    fileName: z.string(),
    mimeType: z.string(),
    byteCount: z.int(),
  }),
  z.object({ kind: z.literal('link'), url: webUrlSchema }),
  z.object({ kind: z.literal('video'), media: mediaSchema }),
  z.object({ kind: z.literal('interactive-video') }),
  z.object({ kind: z.literal('assignment'), status: activityStatusSchema }),
  z.object({ kind: z.literal('quiz'), status: activityStatusSchema }),
  z.object({ kind: z.literal('live-class') }),
  /** While unlocked, a `Certificate` has the same id. */
  z.object({ kind: z.literal('certificate') }),
  /** Content that only the campus website can show. */
  z.object({ kind: z.literal('campus-page') }),
]);

export const lessonSchema = z.object({
  id: campusIdSchema,
  courseId: campusIdSchema,
  title: z.string(),
  type: z.enum(['text', 'video', 'activity']),
  done: z.boolean(),
  /** Includes a personal extension. */
  dueAt: isoInstantSchema.nullable(),
  /** `none`: the campus does not track the lesson, so it never becomes `done`. */
  completion: z.enum(['none', 'manual', 'automatic']),
  lockReason: lockReasonSchema,
  subsectionTitle: z.string().nullable(),
  campusUrl: webUrlSchema,
  content: lessonContentSchema,
});

const liveClassSchema = z.object({
  title: z.string(),
  startAt: isoInstantSchema,
  endAt: isoInstantSchema.nullable(),
  /** The class's page on the campus, or the meeting link itself if `lessonId` is `null`. */
  joinUrl: webUrlSchema,
  lessonId: campusIdSchema.nullable(),
});

const courseModuleSchema = z.object({
  id: campusIdSchema,
  title: z.string(),
  lockReason: lockReasonSchema,
  lessonIds: z.array(campusIdSchema),
});

export const courseSchema = z.object({
  id: campusIdSchema,
  title: z.string(),
  /** `null` if the campus does not track progress in this course. */
  progressPct: z.int().min(0).max(100).nullable(),
  nextLive: liveClassSchema.nullable(),
  modules: z.array(courseModuleSchema),
  campusUrl: webUrlSchema,
  /** Part of the last sync failed. That part keeps its earlier content, if it had any. */
  hasSyncError: z.boolean(),
  /** Changes whenever a lesson of the course changes. */
  revision: z.string(),
});

export const certificateSchema = z.object({
  id: campusIdSchema,
  courseId: campusIdSchema,
  courseTitle: z.string(),
  title: z.string(),
  /** `null` until the first download issues it, or if the campus reports no date. */
  issuedAt: isoInstantSchema.nullable(),
  /** The certificate's page on the campus, which asks for a browser sign-in. */
  pdfUrl: webUrlSchema,
});

/** The `campusSync` field of a user document. `courseIds` is in the campus's order. */
export const syncStateSchema = z.object({
  syncedAt: isoInstantSchema,
  courseIds: z.array(campusIdSchema),
});

export const campusContentSchema = z.object({
  syncedAt: isoInstantSchema,
  courses: z.array(courseSchema),
  /** In no defined order: `Course.modules` orders them. */
  lessons: z.array(lessonSchema),
  certificates: z.array(certificateSchema),
});

export type ActivityStatus = z.infer<typeof activityStatusSchema>;
export type LessonContent = z.infer<typeof lessonContentSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type LiveClass = z.infer<typeof liveClassSchema>;
export type CourseModule = z.infer<typeof courseModuleSchema>;
export type Course = z.infer<typeof courseSchema>;
export type Certificate = z.infer<typeof certificateSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
export type CampusContent = z.infer<typeof campusContentSchema>;

export const LESSON_TYPE_BY_CONTENT_KIND: Record<LessonContent['kind'], Lesson['type']> = {
  article: 'text',
  note: 'text',
  file: 'text',
  link: 'text',
  video: 'video',
  'interactive-video': 'video',
  assignment: 'activity',
  quiz: 'activity',
  'live-class': 'activity',
  certificate: 'activity',
  'campus-page': 'activity',
};

function listLessonMedia(content: LessonContent): Media[] {
  if ('media' in content) return [content.media];
  if (!('blocks' in content)) return [];
  return content.blocks.flatMap((block) => (block.type === 'image' ? [block.media] : []));
}

export function findLessonMedia(content: LessonContent, mediaId: string): Media | undefined {
  return listLessonMedia(content).find(({ id }) => id === mediaId);
}
