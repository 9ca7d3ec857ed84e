import { CampusError } from '@hoverbook/core/campus-error';
import { createPlainVideo, type LessonVideo, type VideoResult } from '@hoverbook/core/lesson-video';
import { z } from 'zod';
import { flagSchema, type MoodleClient } from '../../moodle/moodle.client';
import { resolveUrl } from '../../moodle/web-url';
import { reportCompletion } from '../lesson.service';
import { getUnlockedLesson, type StudentContext } from '../student-context';
import type { StoredLesson } from '../student-store';
import { readInteractiveVideoContent } from './h5p-package';
import { parseInteractiveVideo } from './h5p-video.rules';
import { createAttemptStatements } from './xapi.rules';

const EXPORT_URL_PATTERN = /^(.+\/core_h5p)\/export\/.*?(\d+)\.h5p(\?.*)?$/;

const packageFileSchema = z.object({ fileurl: z.string(), filesize: z.int() });
const activitySchema = z.object({
  coursemodule: z.int(),
  context: z.int(),
  enabletracking: flagSchema,
  package: z.array(packageFileSchema),
});

interface H5pActivity {
  contextId: number;
  isTracked: boolean;
  packageUrl: string;
  video: LessonVideo;
}

async function fetchH5pActivity(moodle: MoodleClient, lesson: StoredLesson): Promise<H5pActivity> {
  const { h5pactivities } = await moodle.callFunction(
    'mod_h5pactivity_get_h5pactivities_by_courses',
    { courseids: [lesson.courseId] },
    z.object({ h5pactivities: z.array(activitySchema) }),
  );
  const activity = h5pactivities.find(({ coursemodule }) => String(coursemodule) === lesson.id);
  const packageFile = activity?.package[0];
  if (!packageFile)
    throw new CampusError('not-available', `Lesson ${lesson.id} has no H5P package`);
  return {
    contextId: activity.context,
    isTracked: activity.enabletracking,
    packageUrl: packageFile.fileurl,
    video: parseInteractiveVideo(await readInteractiveVideoContent(moodle, packageFile)),
  };
}

/**
 * Deploys the package and returns the URL of a file in it. Moodle does not document this layout:
 * the export `…/core_h5p/export/{slug}-{id}.h5p` is unpacked at `…/core_h5p/content/{id}/`.
 */
async function fetchPackagedFileUrl(
  moodle: MoodleClient,
  packageUrl: string,
  path: string,
): Promise<string> {
  const { files } = await moodle.callFunction(
    'core_h5p_get_trusted_h5p_file',
    { url: packageUrl },
    z.object({ files: z.array(packageFileSchema) }),
  );
  const [, componentUrl, contentId] = EXPORT_URL_PATTERN.exec(files[0]?.fileurl ?? '') ?? [];
  if (!contentId)
    throw new CampusError('campus-unavailable', `Package ${packageUrl} has no export file`);
  return `${componentUrl}/content/${contentId}/${path}`;
}

export async function fetchLessonVideo(
  context: StudentContext,
  lessonId: string,
): Promise<LessonVideo> {
  const { moodle } = context;
  const lesson = await getUnlockedLesson(context, lessonId);
  if (lesson.content.kind === 'video') {
    return createPlainVideo(await moodle.createMediaUrl(lesson.content.media.sourceUrl));
  }

  const { packageUrl, video } = await fetchH5pActivity(moodle, lesson);
  if (video.status !== 'playable') return video;
  const sourceUrl =
    resolveUrl(video.url) ?? (await fetchPackagedFileUrl(moodle, packageUrl, video.url));
  return { ...video, url: await moodle.createMediaUrl(sourceUrl) };
}

async function createStatements(
  { moodle, campusUserId }: StudentContext,
  lesson: StoredLesson,
  result: VideoResult,
): Promise<object[]> {
  if (lesson.content.kind === 'video') return [];
  const { contextId, isTracked, video } = await fetchH5pActivity(moodle, lesson);
  if (video.status !== 'playable') {
    throw new CampusError('not-available', `Lesson ${lesson.id} plays only on the campus`);
  }
  if (!isTracked || video.questions.length === 0) return [];
  const { siteurl } = await moodle.fetchSiteInfo();
  return createAttemptStatements({
    siteUrl: siteurl,
    campusUserId,
    contextId,
    title: lesson.title,
    questions: video.questions,
    result,
  });
}

/** Grades the answers against the campus's own copy of the questions. */
export async function submitLessonVideoResult(
  context: StudentContext,
  lessonId: string,
  result: VideoResult,
): Promise<void> {
  const lesson = await getUnlockedLesson(context, lessonId);
  const statements = await createStatements(context, lesson, result);
  await reportCompletion(context.moodle, lesson);
  if (statements.length === 0) return;

  // The only step that is not idempotent comes last, so that no later failure causes a retry.
  const [isAttemptAccepted] = await context.moodle.callFunction(
    'core_xapi_statement_post',
    { component: 'mod_h5pactivity', requestjson: JSON.stringify(statements) },
    z.array(flagSchema),
  );
  if (!isAttemptAccepted) {
    throw new CampusError(
      'campus-unavailable',
      `The campus refused the attempt at lesson ${lessonId}`,
    );
  }
}
