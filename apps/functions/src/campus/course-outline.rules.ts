import type { CourseModule, Lesson } from '@hoverbook/core/course';
import { convertHtmlToText } from '../moodle/html-blocks';
import { resolveUrl } from '../moodle/web-url';
import { convertTimestamp, type MoodleModule, type MoodleSection } from './course-contents.schema';
import type { CourseSummary, StoredLesson } from './student-store';

export const COMPLETION_STATE = { complete: 1, passed: 2, failed: 3 };
const COMPLETION_BY_TRACKING_CODE: Lesson['completion'][] = ['none', 'manual', 'automatic'];
const DUE_DATE_IDS = ['duedate', 'timeclose', 'deadline'];

export interface OutlineItem {
  module: MoodleModule;
  subsectionTitle: string | null;
}

interface CourseOutline {
  modules: CourseModule[];
  items: OutlineItem[];
}

function getLockReason({
  uservisible,
  availabilityinfo,
}: MoodleModule | MoodleSection): string | null {
  return uservisible ? null : convertHtmlToText(availabilityinfo ?? '');
}

function isSubsection(section: MoodleSection): boolean {
  return section.component === 'mod_subsection';
}

/** A subsection arrives as a top-level section, and a `subsection` module marks its position. */
function listSectionItems(section: MoodleSection, sections: MoodleSection[]): OutlineItem[] {
  return section.modules.flatMap((module): OutlineItem[] => {
    if (module.modname !== 'subsection' || !module.uservisible)
      return [{ module, subsectionTitle: null }];
    const subsection = sections.find(
      (candidate) => isSubsection(candidate) && candidate.itemid === module.instance,
    );
    const subsectionTitle = convertHtmlToText(module.name);
    return (
      subsection?.modules.map((nestedModule) => ({ module: nestedModule, subsectionTitle })) ?? []
    );
  });
}

/** A Moodle section becomes a module of the course, and a Moodle module becomes a lesson. */
export function createCourseOutline(sections: MoodleSection[]): CourseOutline {
  const listedSections = sections
    .filter((section) => !isSubsection(section))
    .map((section) => ({ section, items: listSectionItems(section, sections) }))
    .filter(({ section, items }) => items.length > 0 || !section.uservisible);
  return {
    modules: listedSections.map(({ section, items }) => ({
      id: String(section.id),
      title: convertHtmlToText(section.name),
      lockReason: getLockReason(section),
      lessonIds: items.map(({ module }) => String(module.id)),
    })),
    items: listedSections.flatMap(({ items }) => items),
  };
}

/** Returns the chapters in reading order. Each is an `index.html` file in `/{chapterId}/`. */
export function listBookChapters(module: MoodleModule): { id: number; url: string }[] {
  return module.contents.flatMap(({ filename, filepath, fileurl }) => {
    const chapterId = /^\/(\d+)\/$/.exec(filepath ?? '')?.[1];
    return filename === 'index.html' && chapterId && fileurl
      ? [{ id: Number(chapterId), url: fileurl }]
      : [];
  });
}

function isModuleDone({ completiondata }: MoodleModule): boolean {
  if (!completiondata) return false;
  const { state, isoverallcomplete } = completiondata;
  return (
    isoverallcomplete ?? (state === COMPLETION_STATE.complete || state === COMPLETION_STATE.passed)
  );
}

export function getModuleDueAt(module: MoodleModule): string | null {
  const dueDate = module.dates.find(({ dataid }) => DUE_DATE_IDS.includes(dataid ?? ''));
  return dueDate?.timestamp ? convertTimestamp(dueDate.timestamp) : null;
}

export function createLessonHeader(
  course: CourseSummary,
  { module, subsectionTitle }: OutlineItem,
): Omit<StoredLesson, 'type' | 'content' | 'dueAt'> {
  return {
    id: String(module.id),
    courseId: course.id,
    title: convertHtmlToText(module.name),
    done: isModuleDone(module),
    completion: COMPLETION_BY_TRACKING_CODE[module.completion] ?? 'none',
    lockReason: getLockReason(module),
    subsectionTitle,
    campusUrl: resolveUrl(module.url ?? undefined) ?? course.campusUrl,
    source: {
      moduleName: module.modname,
      instanceId: module.instance,
      lastChapterId: listBookChapters(module).at(-1)?.id ?? null,
    },
  };
}
