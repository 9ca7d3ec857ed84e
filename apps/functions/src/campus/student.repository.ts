import {
  type Certificate,
  certificateSchema,
  type Course,
  courseSchema,
  type SyncState,
} from '@hoverbook/core/course';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { calculateHash } from '../hash';
import {
  type CourseDocuments,
  type CourseSummary,
  type StoredLesson,
  storedLessonSchema,
  type StudentStore,
} from './student-store';

const lessonHashesSchema = z.record(z.string(), z.string()).default({});

export class StudentRepository implements StudentStore {
  private readonly user: DocumentReference;
  private readonly courses: CollectionReference;
  private readonly lessons: CollectionReference;
  private readonly certificates: CollectionReference;

  constructor(
    private readonly firestore: Firestore,
    userId: string,
  ) {
    this.user = firestore.collection('users').doc(userId);
    this.courses = this.user.collection('courses');
    this.lessons = this.user.collection('lessons');
    this.certificates = this.user.collection('certificates');
  }

  async listCourses(): Promise<Course[]> {
    const snapshot = await this.courses.get();
    return snapshot.docs.map((document) => courseSchema.parse(document.data()));
  }

  async findLesson(lessonId: string): Promise<StoredLesson | undefined> {
    const snapshot = await this.lessons.doc(lessonId).get();
    return storedLessonSchema.optional().parse(snapshot.data());
  }

  async findCertificate(certificateId: string): Promise<Certificate | undefined> {
    const snapshot = await this.certificates.doc(certificateId).get();
    return certificateSchema.optional().parse(snapshot.data());
  }

  saveCourse(documents: CourseDocuments): Promise<void> {
    return this.replaceCourse(documents.course.id, documents);
  }

  removeCourse(courseId: string): Promise<void> {
    return this.replaceCourse(courseId, {});
  }

  async saveFailedCourse(summary: CourseSummary): Promise<void> {
    const document = this.courses.doc(summary.id);
    await this.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(document);
      const storedFields = snapshot.data() ?? { nextLive: null, modules: [], revision: '' };
      transaction.set(document, { ...storedFields, ...summary, hasSyncError: true });
    });
  }

  async markCertificateDownloaded(certificateId: string): Promise<void> {
    await this.certificates.doc(certificateId).update({ wasDownloaded: true });
  }

  async saveSyncState(syncState: SyncState): Promise<void> {
    await this.user.set({ campusSync: syncState }, { merge: true });
  }

  /** The course document holds a hash per lesson, so an unchanged lesson is not read or written. */
  private async replaceCourse(
    courseId: string,
    { course, lessons = [], certificates = [] }: Partial<CourseDocuments>,
  ): Promise<void> {
    const courseDocument = this.courses.doc(courseId);
    const hashByLessonId = Object.fromEntries(
      lessons.map((lesson) => [lesson.id, calculateHash(lesson)]),
    );

    await this.firestore.runTransaction(async (transaction) => {
      const [storedCourse, storedCertificates] = await Promise.all([
        transaction.get(courseDocument),
        transaction.get(this.certificates.where('courseId', '==', courseId)),
      ]);

      const storedHashByLessonId = lessonHashesSchema.parse(storedCourse.get('hashByLessonId'));
      for (const lesson of lessons) {
        const hasChanged = storedHashByLessonId[lesson.id] !== hashByLessonId[lesson.id];
        if (hasChanged) transaction.set(this.lessons.doc(lesson.id), lesson);
      }
      for (const lessonId of Object.keys(storedHashByLessonId)) {
        if (!(lessonId in hashByLessonId)) transaction.delete(this.lessons.doc(lessonId));
      }

      for (const certificate of certificates) {
        transaction.set(this.certificates.doc(certificate.id), certificate, { merge: true });
      }
      for (const document of storedCertificates.docs) {
        const isListed = certificates.some(({ id }) => id === document.id);
        const isEarned =
          document.get('issuedAt') !== null || document.get('wasDownloaded') === true;
        if (!isListed && !isEarned) transaction.delete(document.ref);
      }

      const revision = calculateHash(hashByLessonId);
      if (course) transaction.set(courseDocument, { ...course, revision, hashByLessonId });
      else transaction.delete(courseDocument);
    });
  }
}
