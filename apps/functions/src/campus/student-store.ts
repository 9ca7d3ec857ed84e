import {
  type Certificate,
  type Course,
  lessonSchema,
  type SyncState,
} from '@hoverbook/core/course';
import { z } from 'zod';

/** `source` identifies the lesson in Moodle, so that a request from the app needs only its id. */
export const storedLessonSchema = lessonSchema.extend({
  source: z.object({
    moduleName: z.string(),
    instanceId: z.int(),
    lastChapterId: z.int().nullable(),
  }),
});

export type StoredLesson = z.infer<typeof storedLessonSchema>;
export type CourseSummary = Pick<Course, 'id' | 'title' | 'progressPct' | 'campusUrl'>;

export interface CourseDocuments {
  course: Omit<Course, 'revision'>;
  lessons: StoredLesson[];
  certificates: Certificate[];
}

/** The server-written documents of one student. */
export interface StudentStore {
  listCourses(): Promise<Course[]>;
  findLesson(lessonId: string): Promise<StoredLesson | undefined>;
  findCertificate(certificateId: string): Promise<Certificate | undefined>;
  /** Replaces the course atomically. A certificate that was issued or downloaded always stays. */
  saveCourse(documents: CourseDocuments): Promise<void>;
  /** Sets `hasSyncError` and keeps the stored content of the course. */
  saveFailedCourse(summary: CourseSummary): Promise<void>;
  removeCourse(courseId: string): Promise<void>;
  markCertificateDownloaded(certificateId: string): Promise<void>;
  saveSyncState(syncState: SyncState): Promise<void>;
}
