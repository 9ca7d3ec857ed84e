import type { Course, Lesson, LessonContent } from '@hoverbook/core/course';
import { SECOND_MS } from '@hoverbook/core/time';
import { COMPLETION_STATE } from '../../src/campus/course-outline.rules';
import { encodeEntities, renderLessonHtml } from './lesson-html';

const MODULE_NAME_BY_CONTENT_KIND: Record<LessonContent['kind'], string> = {
  article: 'page',
  note: 'label',
  file: 'resource',
  link: 'url',
  video: 'resource',
  'interactive-video': 'h5pactivity',
  assignment: 'assign',
  quiz: 'quiz',
  'live-class': 'bigbluebuttonbn',
  certificate: 'customcert',
  'campus-page': 'scorm',
};
const TRACKING_CODE_BY_COMPLETION = { none: 0, manual: 1, automatic: 2 };

export function toEpochS(instant: string): number {
  return Math.floor(Date.parse(instant) / SECOND_MS);
}

function getCompletionState({ content, done }: Lesson): number {
  const status = 'status' in content ? content.status : null;
  return status === 'passed' || status === 'failed' ? COMPLETION_STATE[status] : Number(done);
}

function listFiles(content: LessonContent): object[] {
  switch (content.kind) {
    case 'link':
      return [{ filename: 'link', fileurl: content.url }];
    case 'video':
      return [{ filename: 'video.mp4', fileurl: content.media.sourceUrl, mimetype: 'video/mp4' }];
    case 'file': {
      const { fileName, media, mimeType, byteCount } = content;
      return [
        { filename: fileName, fileurl: media.sourceUrl, mimetype: mimeType, filesize: byteCount },
      ];
    }
    default:
      return [];
  }
}

/** The lesson's id serves as the module's instance id too. */
function createModule(lesson: Lesson): object {
  const { content, dueAt } = lesson;
  return {
    id: Number(lesson.id),
    instance: Number(lesson.id),
    modname: MODULE_NAME_BY_CONTENT_KIND[content.kind],
    name: encodeEntities(lesson.title),
    url: lesson.campusUrl,
    description: content.kind === 'note' ? renderLessonHtml(content.blocks) : undefined,
    uservisible: lesson.lockReason === null,
    availabilityinfo: lesson.lockReason,
    completion: TRACKING_CODE_BY_COMPLETION[lesson.completion],
    completiondata: { state: getCompletionState(lesson), isoverallcomplete: lesson.done },
    dates: dueAt ? [{ dataid: 'duedate', timestamp: toEpochS(dueAt) }] : [],
    contents: listFiles(content),
  };
}

/** Returns the response of `core_course_get_contents`. A sample module ends with its subsection. */
export function createSections(course: Course, allLessons: Lesson[]): object[] {
  return course.modules.flatMap(({ id, title, lessonIds }) => {
    const lessons = allLessons.filter((lesson) => lessonIds.includes(lesson.id));
    const modules = lessons.filter((lesson) => !lesson.subsectionTitle).map(createModule);
    const section = { id: Number(id), name: encodeEntities(title), modules };
    const nestedLessons = lessons.filter((lesson) => lesson.subsectionTitle);
    const name = nestedLessons[0]?.subsectionTitle;
    if (!name) return [section];

    const subsectionId = 1000 + section.id;
    const marker = { id: subsectionId, instance: subsectionId, modname: 'subsection', name };
    return [
      { ...section, modules: [...modules, marker] },
      {
        id: subsectionId,
        name,
        component: 'mod_subsection',
        itemid: subsectionId,
        modules: nestedLessons.map(createModule),
      },
    ];
  });
}
