import {
  ASSUMED_CLASS_DURATION_MS,
  type CampusContent,
  type Course,
  type Lesson,
  type LiveClass,
} from '@hoverbook/core/course';

const VIEWED_CONTENT_KINDS = ['article', 'file', 'link'];
const SUBMITTED_STATUSES = ['submitted', 'graded', 'passed'];

export function isLessonLocked(lesson: Lesson): boolean {
  return lesson.lockReason !== null;
}

export function listLessons(content: CampusContent, lessonIds: string[]): Lesson[] {
  const lessonById = new Map(content.lessons.map((lesson) => [lesson.id, lesson]));
  return lessonIds.flatMap((lessonId) => lessonById.get(lessonId) ?? []);
}

export function listCourseLessons(content: CampusContent, courseId: string): Lesson[] {
  const modules = content.courses.find(({ id }) => id === courseId)?.modules ?? [];
  return listLessons(
    content,
    modules.flatMap((module) => module.lessonIds),
  );
}

function canOpenLesson(lesson: Lesson): boolean {
  return !isLessonLocked(lesson) && lesson.content.kind !== 'note';
}

function isSubmitted({ content }: Lesson): boolean {
  return 'status' in content && SUBMITTED_STATUSES.includes(content.status);
}

/** A submitted lesson awaits grading, so it is not pending even if it is not yet `done`. */
export function isLessonPending(lesson: Lesson): boolean {
  return canOpenLesson(lesson) && !lesson.done && !isSubmitted(lesson);
}

export function findFirstPendingLesson(courseLessons: Lesson[]): Lesson | undefined {
  return courseLessons.find((lesson) => lesson.completion !== 'none' && isLessonPending(lesson));
}

export function findNextLesson(content: CampusContent, lesson: Lesson): Lesson | undefined {
  const lessons = listCourseLessons(content, lesson.courseId);
  return lessons.slice(lessons.findIndex(({ id }) => id === lesson.id) + 1).find(canOpenLesson);
}

/** The campus completes any other lesson itself, from a submission or a grade. */
export function canCompleteLesson({ done, completion, content }: Lesson): boolean {
  if (done || completion === 'none') return false;
  return completion === 'manual' || VIEWED_CONTENT_KINDS.includes(content.kind);
}

/** Returns the pending lessons that have a due date, the earliest first. */
export function listDueLessons(lessons: Lesson[]): Lesson[] {
  return lessons
    .filter((lesson) => lesson.dueAt !== null && isLessonPending(lesson))
    .sort((first, second) => Date.parse(first.dueAt ?? '') - Date.parse(second.dueAt ?? ''));
}

/** Saved content can be old, so a class that has ended since the sync is skipped. */
export function findNextLiveClass(courses: Course[], nowMs: number): LiveClass | undefined {
  const getEndMs = ({ startAt, endAt }: LiveClass): number =>
    endAt === null ? Date.parse(startAt) + ASSUMED_CLASS_DURATION_MS : Date.parse(endAt);
  return courses
    .flatMap((course) => course.nextLive ?? [])
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .find((liveClass) => getEndMs(liveClass) > nowMs);
}
