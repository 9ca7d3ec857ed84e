import type { Certificate, Course, SyncState } from '@hoverbook/core/course';
import {
  type CourseDocuments,
  type CourseSummary,
  type StoredLesson,
  storedLessonSchema,
  type StudentStore,
} from '../src/campus/student-store';

export class MemoryStudentStore implements StudentStore {
  readonly courseById: Record<string, Course> = {};
  readonly lessonById: Record<string, StoredLesson> = {};
  readonly certificateById: Record<string, Certificate> = {};
  readonly downloadedCertificateIds: string[] = [];
  syncState: SyncState | undefined;

  async listCourses() {
    return Object.values(this.courseById);
  }

  async findLesson(lessonId: string) {
    return this.lessonById[lessonId];
  }

  async findCertificate(certificateId: string) {
    return this.certificateById[certificateId];
  }

  async saveCourse({ course, lessons, certificates }: CourseDocuments) {
    this.courseById[course.id] = { ...course, revision: '' };
    for (const lesson of lessons) this.lessonById[lesson.id] = storedLessonSchema.parse(lesson);
    for (const certificate of certificates) this.certificateById[certificate.id] = certificate;
  }

  async saveFailedCourse(summary: CourseSummary) {
    this.courseById[summary.id] = {
      ...this.courseById[summary.id],
      ...summary,
      hasSyncError: true,
    };
  }

  async removeCourse(courseId: string) {
    delete this.courseById[courseId];
  }

  async markCertificateDownloaded(certificateId: string) {
    this.downloadedCertificateIds.push(certificateId);
  }

  async saveSyncState(syncState: SyncState) {
    this.syncState = syncState;
  }
}
