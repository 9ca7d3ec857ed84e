import {
  type CampusContent,
  certificateSchema,
  type Course,
  courseSchema,
  type Lesson,
  lessonSchema,
  syncStateSchema,
} from '@hoverbook/core/course';
import {
  collection,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  type Query,
  query,
  where,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

async function readDocuments<T>(source: Query, schema: z.ZodType<T>): Promise<T[]> {
  const snapshot = await getDocs(source);
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

/**
 * Reads in the reverse of the server's write order (sync state, courses, lessons), so that content
 * is never older than the sync time and the revision that describe it.
 */
export async function readCampusDocuments(
  firestore: Firestore,
  userId: string,
  savedContent: CampusContent | null,
): Promise<CampusContent | null> {
  const user = doc(firestore, 'users', userId);
  const userSnapshot = await getDoc(user);
  const syncState = syncStateSchema.optional().parse(userSnapshot.get('campusSync'));
  if (!syncState) return null;

  const [unorderedCourses, certificates] = await Promise.all([
    readDocuments(collection(user, 'courses'), courseSchema),
    readDocuments(collection(user, 'certificates'), certificateSchema),
  ]);
  const courses = syncState.courseIds.flatMap((courseId) =>
    unorderedCourses.filter((course) => course.id === courseId),
  );

  async function readLessons(course: Course): Promise<Lesson[]> {
    const savedCourse = savedContent?.courses.find(({ id }) => id === course.id);
    if (savedContent && savedCourse?.revision === course.revision) {
      return savedContent.lessons.filter((lesson) => lesson.courseId === course.id);
    }
    const courseLessons = query(collection(user, 'lessons'), where('courseId', '==', course.id));
    return readDocuments(courseLessons, lessonSchema);
  }

  const lessons = (await Promise.all(courses.map(readLessons))).flat();
  return { syncedAt: syncState.syncedAt, courses, lessons, certificates };
}
