import type { CampusService } from '@hoverbook/core/campus';
import type { Database } from '../../storage/database';
import { runWithSession } from '../auth/session.service';
import { campusContentValue } from './campus.schema';

/** A failure keeps the saved content. */
export async function refreshContent(database: Database, campus: CampusService): Promise<void> {
  const savedContent = database.getValue(campusContentValue);

  async function downloadContent(): Promise<void> {
    const content = await runWithSession(database, () => campus.readContent(savedContent.get()));
    if (content) savedContent.set(content);
  }

  try {
    await runWithSession(database, () => campus.syncContent());
  } catch (error) {
    // While the campus is down, a new phone can still get the server's earlier copy.
    if (savedContent.get() === null) await downloadContent();
    throw error;
  }
  await downloadContent();
}

/** Shows a completion that the campus accepted, until the next sync confirms it. */
export function markLessonDone(database: Database, lessonId: string): void {
  const savedContent = database.getValue(campusContentValue);
  const content = savedContent.get();
  const lesson = content?.lessons.find(({ id }) => id === lessonId);
  if (!content || !lesson) return;
  savedContent.set({
    ...content,
    lessons: content.lessons.map((item) => (item === lesson ? { ...item, done: true } : item)),
    // The edited copy matches no revision of the server, so the next sync replaces it.
    courses: content.courses.map((course) =>
      course.id === lesson.courseId ? { ...course, revision: 'edited' } : course,
    ),
  });
}
