import { CampusError } from '@hoverbook/core/campus-error';
import { findLessonMedia } from '@hoverbook/core/course';
import { z } from 'zod';
import type { MoodleClient } from '../moodle/moodle.client';
import { getUnlockedLesson, type StudentContext } from './student-context';
import type { StoredLesson } from './student-store';

/** The modules that the app shows itself. The campus website records the views of the others. */
const VIEWED_MODULE_NAMES = ['page', 'book', 'resource', 'url', 'h5pactivity'];

const successSchema = z.object({ status: z.literal([true, 1]) });

/** A view satisfies automatic completion. Manual completion needs its own request. */
export async function reportCompletion(moodle: MoodleClient, lesson: StoredLesson): Promise<void> {
  const { moduleName, instanceId, lastChapterId } = lesson.source;
  if (VIEWED_MODULE_NAMES.includes(moduleName)) {
    // Only a view of its last chapter completes a book.
    const chapterArgs = moduleName === 'book' ? { chapterid: lastChapterId ?? 0 } : {};
    const args = { [`${moduleName}id`]: instanceId, ...chapterArgs };
    await moodle.callFunction(`mod_${moduleName}_view_${moduleName}`, args, successSchema);
  }
  if (lesson.completion === 'manual') {
    await moodle.callFunction(
      'core_completion_update_activity_completion_status_manually',
      { cmid: lesson.id, completed: 1 },
      successSchema,
    );
  }
}

export async function completeStudentLesson(
  context: StudentContext,
  lessonId: string,
): Promise<void> {
  await reportCompletion(context.moodle, await getUnlockedLesson(context, lessonId));
}

export async function createLessonMediaUrl(
  context: StudentContext,
  lessonId: string,
  mediaId: string,
): Promise<string> {
  const { content } = await getUnlockedLesson(context, lessonId);
  const media = findLessonMedia(content, mediaId);
  if (!media) throw new CampusError('not-available', `Lesson ${lessonId} has no media ${mediaId}`);
  return context.moodle.createMediaUrl(media.sourceUrl);
}
