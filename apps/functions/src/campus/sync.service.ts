import { CampusError } from '@hoverbook/core/campus-error';
import type { Course } from '@hoverbook/core/course';
import { toIsoInstant } from '@hoverbook/core/time';
import { z } from 'zod';
import { convertHtmlToText } from '../moodle/html-blocks';
import { loadCourse } from './course-loader';
import { recoverFromFailure, type StudentContext } from './student-context';
import type { CourseSummary } from './student-store';

const enrolledCoursesSchema = z.array(
  z.object({ id: z.int(), fullname: z.string(), progress: z.number().nullish() }),
);

async function fetchCourseSummaries({
  moodle,
  campusUserId,
}: StudentContext): Promise<CourseSummary[]> {
  const courses = await moodle.callFunction(
    'core_enrol_get_users_courses',
    { userid: campusUserId, returnusercount: 0 },
    enrolledCoursesSchema,
  );
  return courses.map(({ id, fullname, progress }) => ({
    id: String(id),
    title: convertHtmlToText(fullname),
    // Rounded down, so that only a finished course shows 100 %.
    progressPct: typeof progress === 'number' ? Math.min(100, Math.floor(progress)) : null,
    campusUrl: `${moodle.site.baseUrl}/course/view.php?id=${id}`,
  }));
}

/** Returns whether the course was synced. */
function syncCourse(
  context: StudentContext,
  summary: CourseSummary,
  storedCourse: Course | undefined,
): Promise<boolean> {
  async function replaceCourse(): Promise<boolean> {
    await context.store.saveCourse(await loadCourse(context, summary, storedCourse));
    return true;
  }

  return recoverFromFailure(`Sync of course ${summary.id}`, replaceCourse(), async () => {
    await context.store.saveFailedCourse(summary);
    return false;
  });
}

/** Copies the student's courses into the store. A course that fails keeps its stored content. */
export async function syncCourses(context: StudentContext): Promise<void> {
  const { store, nowMs } = context;
  const [summaries, storedCourses] = await Promise.all([
    fetchCourseSummaries(context),
    store.listCourses(),
  ]);
  if (summaries.length === 0 && storedCourses.length > 0) {
    // Moodle lists no course, with no error, for a student who must change the password.
    throw new CampusError('account-needs-action', 'The campus lists none of the stored courses');
  }

  const results = await Promise.all(
    summaries.map((summary) =>
      syncCourse(
        context,
        summary,
        storedCourses.find(({ id }) => id === summary.id),
      ),
    ),
  );
  if (summaries.length > 0 && !results.includes(true)) {
    throw new CampusError('campus-unavailable', `All ${summaries.length} courses failed to sync`);
  }

  const courseIds = summaries.map(({ id }) => id);
  const removedCourses = storedCourses.filter(({ id }) => !courseIds.includes(id));
  await Promise.all(removedCourses.map(({ id }) => store.removeCourse(id)));
  await store.saveSyncState({ syncedAt: toIsoInstant(nowMs), courseIds });
}
