import {
  type CampusContent,
  type Certificate,
  type Course,
  type Lesson,
  LESSON_TYPE_BY_CONTENT_KIND,
  type LiveClass,
} from '@hoverbook/core/course';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoInstant } from '@hoverbook/core/time';
import { OPEN_CATEGORY_COURSE } from './open-category-course';
import { SAMPLE_CAMPUS_URL, type SampleCourse, type SampleLesson } from './sample-course';
import { SPRAYING_COURSE } from './spraying-course';

const SAMPLE_COURSES = [OPEN_CATEGORY_COURSE, SPRAYING_COURSE];
const CLASS_START_STEP_MS = 15 * MINUTE_MS;
const CLASS_DURATION_MS = 90 * MINUTE_MS;
const CLASS_OPENING_LEAD_MS = 30 * MINUTE_MS;
const DUE_TIME_OF_DAY_UTC_MS = 17 * HOUR_MS;

function listSampleLessons(course: SampleCourse): SampleLesson[] {
  return course.modules.flatMap((module) => module.lessons);
}

export function findSampleLesson(lessonId: string | undefined): SampleLesson | undefined {
  return SAMPLE_COURSES.flatMap(listSampleLessons).find(({ id }) => id === lessonId);
}

function getLessonUrl(lessonId: string): string {
  return `${SAMPLE_CAMPUS_URL}/mod/view.php?id=${lessonId}`;
}

/** One student's progress in the sample courses. Every date is relative to `referenceMs`. */
export class SampleCampus {
  private readonly completedLessonIds = new Set<string>();
  private readonly issuedAtByCertificateId = new Map<string, string>();

  constructor(private readonly referenceMs: number) {}

  completeLesson(lessonId: string): void {
    if (findSampleLesson(lessonId)?.completion !== 'none') this.completedLessonIds.add(lessonId);
  }

  issueCertificate(certificateId: string, nowMs: number): void {
    if (!this.issuedAtByCertificateId.has(certificateId)) {
      this.issuedAtByCertificateId.set(certificateId, toIsoInstant(nowMs));
    }
  }

  isClassOpen(lessonId: string, nowMs: number): boolean {
    const lesson = findSampleLesson(lessonId);
    const liveClass = lesson && this.createLiveClass(lesson);
    return !!liveClass && nowMs >= Date.parse(liveClass.startAt) - CLASS_OPENING_LEAD_MS;
  }

  getContent(): Omit<CampusContent, 'syncedAt'> {
    return {
      courses: SAMPLE_COURSES.map((course) => this.createCourse(course)),
      lessons: SAMPLE_COURSES.flatMap((course) =>
        listSampleLessons(course).map((lesson) => this.createLesson(course, lesson)),
      ),
      certificates: SAMPLE_COURSES.flatMap((course) => this.listCertificates(course)),
    };
  }

  private isDone(lesson: SampleLesson): boolean {
    return lesson.done === true || this.completedLessonIds.has(lesson.id);
  }

  private getLockReason(lesson: SampleLesson): string | null {
    const requiredLesson = findSampleLesson(lesson.requiredLessonId);
    if (!requiredLesson || this.isDone(requiredLesson)) return null;
    return `Not available unless: The activity ${requiredLesson.title} is marked complete`;
  }

  private createLesson(course: SampleCourse, lesson: SampleLesson): Lesson {
    const dueTodayMs = Math.floor(this.referenceMs / DAY_MS) * DAY_MS + DUE_TIME_OF_DAY_UTC_MS;
    const { dueInDays } = lesson;
    return {
      id: lesson.id,
      courseId: course.id,
      title: lesson.title,
      type: LESSON_TYPE_BY_CONTENT_KIND[lesson.content.kind],
      done: this.isDone(lesson),
      dueAt: dueInDays === undefined ? null : toIsoInstant(dueTodayMs + dueInDays * DAY_MS),
      completion: lesson.completion ?? 'automatic',
      lockReason: this.getLockReason(lesson),
      subsectionTitle: lesson.subsectionTitle ?? null,
      campusUrl: getLessonUrl(lesson.id),
      content: lesson.content,
    };
  }

  private createLiveClass({ id, title, startsInMin }: SampleLesson): LiveClass | null {
    if (startsInMin === undefined) return null;
    const earliestStartMs = this.referenceMs + startsInMin * MINUTE_MS;
    const startMs = Math.ceil(earliestStartMs / CLASS_START_STEP_MS) * CLASS_START_STEP_MS;
    return {
      title,
      startAt: toIsoInstant(startMs),
      endAt: toIsoInstant(startMs + CLASS_DURATION_MS),
      joinUrl: getLessonUrl(id),
      lessonId: id,
    };
  }

  private createCourse(course: SampleCourse): Course {
    const lessons = listSampleLessons(course);
    const trackedCount = lessons.filter((lesson) => lesson.completion !== 'none').length;
    const doneIds = lessons.filter((lesson) => this.isDone(lesson)).map(({ id }) => id);
    return {
      id: course.id,
      title: course.title,
      progressPct: Math.floor((100 * doneIds.length) / trackedCount),
      nextLive: lessons.map((lesson) => this.createLiveClass(lesson)).find(Boolean) ?? null,
      modules: course.modules.map((module) => ({
        id: module.id,
        title: module.title,
        lockReason: null,
        lessonIds: module.lessons.map(({ id }) => id),
      })),
      campusUrl: `${SAMPLE_CAMPUS_URL}/course/view.php?id=${course.id}`,
      hasSyncError: false,
      revision: doneIds.join('-'),
    };
  }

  private listCertificates(course: SampleCourse): Certificate[] {
    return listSampleLessons(course)
      .filter((lesson) => lesson.content.kind === 'certificate' && !this.getLockReason(lesson))
      .map(({ id, title, issuedDaysAgo }) => ({
        id,
        courseId: course.id,
        courseTitle: course.title,
        title,
        issuedAt:
          issuedDaysAgo === undefined
            ? (this.issuedAtByCertificateId.get(id) ?? null)
            : toIsoInstant(this.referenceMs - issuedDaysAgo * DAY_MS),
        pdfUrl: getLessonUrl(id),
      }));
  }
}
