import { type Certificate, type Course, LESSON_TYPE_BY_CONTENT_KIND } from '@hoverbook/core/course';
import { fetchIssuedAt } from './certificate.service';
import { sectionsSchema } from './course-contents.schema';
import {
  createCourseOutline,
  createLessonHeader,
  getModuleDueAt,
  type OutlineItem,
} from './course-outline.rules';
import { CAMPUS_PAGE, LessonLoader } from './lesson-loader';
import { fetchNextLiveClass } from './live-class.service';
import { recoverFromFailure, type StudentContext } from './student-context';
import type { CourseDocuments, CourseSummary, StoredLesson } from './student-store';

/** Rejects if the outline fails to load. Any other part that fails keeps its stored value. */
export async function loadCourse(
  context: StudentContext,
  summary: CourseSummary,
  storedCourse: Course | undefined,
): Promise<CourseDocuments> {
  const { moodle, store } = context;
  const lessonLoader = new LessonLoader(moodle, summary.id);
  let hasSyncError = false;

  function loadPart<T>(
    partName: string,
    part: Promise<T>,
    readStoredPart: () => Promise<T> | T,
  ): Promise<T> {
    return recoverFromFailure(`Sync of ${partName} in course ${summary.id}`, part, () => {
      hasSyncError = true;
      return readStoredPart();
    });
  }

  async function loadLesson(item: OutlineItem): Promise<StoredLesson> {
    const header = createLessonHeader(summary, item);
    const { content, dueAt } = await loadPart(
      `lesson ${header.id}`,
      lessonLoader.loadDetails(item.module),
      async () => {
        const storedLesson = await store.findLesson(header.id);
        // A lesson that was stored while locked has no content to keep.
        if (storedLesson?.lockReason === null) return storedLesson;
        return { content: CAMPUS_PAGE, dueAt: getModuleDueAt(item.module) };
      },
    );
    return { ...header, type: LESSON_TYPE_BY_CONTENT_KIND[content.kind], dueAt, content };
  }

  async function loadCertificate(lesson: StoredLesson): Promise<Certificate> {
    const { id, courseId, title, campusUrl } = lesson;
    const issuedAt = await loadPart(
      `certificate ${id}`,
      fetchIssuedAt(moodle, lesson),
      async () => (await store.findCertificate(id))?.issuedAt ?? null,
    );
    return { id, courseId, courseTitle: summary.title, title, issuedAt, pdfUrl: campusUrl };
  }

  const { modules, items } = createCourseOutline(
    await moodle.callFunction('core_course_get_contents', { courseid: summary.id }, sectionsSchema),
  );
  const moodleModules = items.map((item) => item.module);
  const [nextLive, lessons] = await Promise.all([
    loadPart(
      'the calendar',
      fetchNextLiveClass(context, summary.id, moodleModules),
      () => storedCourse?.nextLive ?? null,
    ),
    Promise.all(items.map(loadLesson)),
  ]);
  const certificates = await Promise.all(
    lessons
      .filter((lesson) => lesson.content.kind === 'certificate' && lesson.lockReason === null)
      .map(loadCertificate),
  );
  return { course: { ...summary, nextLive, modules, hasSyncError }, lessons, certificates };
}
