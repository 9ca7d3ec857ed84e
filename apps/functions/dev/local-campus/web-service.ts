import { findSampleLesson, type SampleCampus } from '../sample-campus/sample-campus';
import type { SampleAccount } from '../sample-campus/sample-account';
import { SAMPLE_CAMPUS_URL } from '../sample-campus/sample-course';
import type { CampusRequest } from './campus-listener';
import { createSections, toEpochS } from './course-contents';
import { createH5pPackage } from './h5p-package';
import { encodeEntities, renderLessonHtml } from './lesson-html';

export const FILE_ACCESS_KEY = 'local-file-access-key';
const FILES_URL = `${SAMPLE_CAMPUS_URL}/webservice/pluginfile.php/1`;

export interface LocalStudent {
  account: SampleAccount;
  campus: SampleCampus;
}

export function createException(errorcode: string): object {
  return { exception: 'moodle_exception', errorcode, message: errorcode };
}

function createH5pActivity(lessonId: string): object {
  const filesize = createH5pPackage(findSampleLesson(lessonId)?.video).length;
  const fileurl = `${FILES_URL}/mod_h5pactivity/package/0/${lessonId}.h5p`;
  const id = Number(lessonId);
  return { id, coursemodule: id, context: id, enabletracking: 1, package: [{ fileurl, filesize }] };
}

/** Implements the Moodle functions that the server calls, with the fields that it reads. */
export function callWebService(
  { account, campus }: LocalStudent,
  fields: CampusRequest['fields'],
  nowMs: number,
): unknown {
  const { courses, lessons, certificates } = campus.getContent();
  const courseId = fields.courseid ?? fields['courseids[0]'] ?? fields['events[courseids][0]'];
  const course = courses.find(({ id }) => id === courseId);
  const courseLessons = lessons.filter((lesson) => lesson.courseId === courseId);
  // A function named mod_NAME_* takes the instance id as NAMEid.
  const lessonId = fields.cmid ?? fields[`${fields.wsfunction?.split('_')[1]}id`] ?? '';
  const lesson = lessons.find(({ id }) => id === lessonId);
  const status = lesson && 'status' in lesson.content ? lesson.content.status : null;

  switch (fields.wsfunction) {
    case 'core_webservice_get_site_info':
      return {
        userid: account.campusUserId,
        username: account.username,
        fullname: account.displayName,
        siteurl: SAMPLE_CAMPUS_URL,
        userprivateaccesskey: FILE_ACCESS_KEY,
      };
    case 'core_enrol_get_users_courses':
      return courses.map(({ id, title, progressPct }) => ({
        id: Number(id),
        fullname: encodeEntities(title),
        progress: progressPct,
      }));
    case 'core_course_get_contents':
      return course
        ? createSections(course, lessons)
        : createException('errorcoursecontextnotvalid');
    case 'mod_page_get_pages_by_courses':
      return {
        pages: courseLessons.flatMap(({ id, content }) =>
          content.kind === 'article'
            ? { coursemodule: Number(id), content: renderLessonHtml(content.blocks) }
            : [],
        ),
      };
    case 'mod_assign_get_submission_status':
      return {
        lastattempt: {
          submission: { status },
          gradingstatus: status === 'graded' ? status : 'notgraded',
        },
      };
    case 'mod_quiz_get_user_best_grade':
      return { hasgrade: status !== 'to-do' };
    case 'core_calendar_get_calendar_events': {
      if (!course?.nextLive) return { events: [] };
      const { title, startAt } = course.nextLive;
      const id = Number(course.nextLive.lessonId);
      const event = { id, instance: id, modulename: 'bigbluebuttonbn', eventtype: 'meeting_start' };
      return { events: [{ ...event, name: title, timestart: toEpochS(startAt), timeduration: 0 }] };
    }
    case 'mod_bigbluebuttonbn_meeting_info': {
      const endAt = courses.find(({ id }) => id === lesson?.courseId)?.nextLive?.endAt;
      return { closingtime: endAt ? toEpochS(endAt) : 0 };
    }
    case 'mod_bigbluebuttonbn_can_join':
      return { can_join: campus.isClassOpen(lessonId, nowMs) };
    case 'mod_bigbluebuttonbn_get_join_url':
      return { join_url: `${SAMPLE_CAMPUS_URL}/meeting/${lessonId}` };
    case 'mod_page_view_page':
    case 'mod_resource_view_resource':
    case 'mod_url_view_url':
    case 'mod_h5pactivity_view_h5pactivity':
      if (lesson?.completion === 'automatic') campus.completeLesson(lessonId);
      return { status: true };
    case 'core_completion_update_activity_completion_status_manually':
      if (lesson?.completion !== 'manual') return createException('cannotmanualctrack');
      campus.completeLesson(lessonId);
      return { status: true };
    case 'mod_h5pactivity_get_h5pactivities_by_courses': {
      const videos = courseLessons.filter(({ content }) => content.kind === 'interactive-video');
      return { h5pactivities: videos.map(({ id }) => createH5pActivity(id)) };
    }
    case 'core_h5p_get_trusted_h5p_file':
      return { files: [{ fileurl: `${FILES_URL}/core_h5p/export/video-1.h5p`, filesize: 0 }] };
    case 'core_xapi_statement_post':
      return JSON.parse(fields.requestjson ?? '[]').map(() => true);
    case 'tool_mobile_get_content': {
      const issuedAt = certificates.find(({ id }) => id === fields['args[0][value]'])?.issuedAt;
      return { templates: [{ html: issuedAt ? `{{ ${toEpochS(issuedAt)} * 1000 }}` : '' }] };
    }
    default:
      return createException('invalidrecord');
  }
}
