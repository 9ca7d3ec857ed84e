import { inspect } from 'node:util';
import { warn } from 'firebase-functions/logger';
import { LOCAL_TOKEN_PREFIX } from '../../dev/local-campus/local-campus';
import { createException, FILE_ACCESS_KEY } from '../../dev/local-campus/web-service';
import { SampleCampus } from '../../dev/sample-campus/sample-campus';
import { NOW_MS, setUpTestCampus } from '../../test/test-campus';
import { syncCourses } from './sync.service';

jest.mock('firebase-functions/logger');

const campus = setUpTestCampus();

function failCourse(courseId) {
  campus.override = ({ fields }) => (fields.courseid === courseId ? { status: 500 } : undefined);
}

describe('syncCourses', () => {
  it('stores the same lessons as the in-process fake serves', async () => {
    const omitUrls = (value) =>
      JSON.parse(
        JSON.stringify(value, (key, field) =>
          ['campusUrl', 'media', 'source'].includes(key) ? undefined : field,
        ),
      );

    await syncCourses(campus.context);

    expect(omitUrls(Object.values(campus.store.lessonById))).toEqual(
      omitUrls(new SampleCampus(NOW_MS).getContent().lessons),
    );
  });

  it('records the sync time and the order of the courses', async () => {
    await syncCourses(campus.context);

    expect(campus.store.syncState).toEqual({
      syncedAt: '2027-01-09T16:26:00.000Z',
      courseIds: ['2', '3'],
    });
  });

  it('stores neither the token nor the file access key', async () => {
    await syncCourses(campus.context);

    expect(JSON.stringify(campus.store)).not.toMatch(
      new RegExp(`${LOCAL_TOKEN_PREFIX}|${FILE_ACCESS_KEY}`),
    );
  });

  it('does not round an unfinished course up to 100 %', async () => {
    campus.overrideFunction('core_enrol_get_users_courses', [
      { id: 2, fullname: 'A2', progress: 99.6 },
    ]);

    await syncCourses(campus.context);

    expect(campus.store.courseById['2'].progressPct).toBe(99);
  });

  it('lists a locked module with its reason', async () => {
    const section = {
      id: 1,
      name: 'Exam',
      uservisible: false,
      availabilityinfo: 'From <b>1 March</b>',
      modules: [],
    };
    campus.overrideFunction('core_course_get_contents', [section]);

    await syncCourses(campus.context);

    expect(campus.store.courseById['2'].modules).toEqual([
      { id: '1', title: 'Exam', lockReason: 'From 1 March', lessonIds: [] },
    ]);
  });

  it('stores a page above the document size limit as a campus-page', async () => {
    campus.overrideFunction('mod_page_get_pages_by_courses', {
      pages: [{ coursemodule: 202, content: 'a'.repeat(900_000) }],
    });

    await syncCourses(campus.context);

    expect(campus.store.lessonById['202'].content).toEqual({ kind: 'campus-page' });
  });

  it('removes a course whose enrolment ended', async () => {
    await syncCourses(campus.context);
    campus.overrideFunction('core_enrol_get_users_courses', [{ id: 3, fullname: 'Spraying' }]);

    await syncCourses(campus.context);

    expect(Object.keys(campus.store.courseById)).toEqual(['3']);
  });

  it('accepts a new student with no courses', async () => {
    campus.overrideFunction('core_enrol_get_users_courses', []);

    await syncCourses(campus.context);

    expect(campus.store.syncState.courseIds).toEqual([]);
  });

  it('syncs the other courses when one fails', async () => {
    failCourse('2');

    await syncCourses(campus.context);

    expect(Object.values(campus.store.courseById)).toMatchObject([
      { title: 'Open category A2', hasSyncError: true },
      { title: 'Agricultural spraying', hasSyncError: false },
    ]);
  });

  it('does not show an assignment of unknown status as to-do', async () => {
    campus.overrideFunction('mod_assign_get_submission_status', createException('nopermissions'));

    await syncCourses(campus.context);

    expect(campus.store.lessonById['302'].content).toEqual({ kind: 'campus-page' });
  });

  it('logs a failure without the token', async () => {
    failCourse('2');

    await syncCourses(campus.context);

    expect(warn).toHaveBeenLastCalledWith(expect.stringContaining('Sync of course 2 failed'));
    expect(inspect(warn.mock.calls, { depth: null })).not.toContain(LOCAL_TOKEN_PREFIX);
  });
});

describe('syncCourses after an earlier sync', () => {
  let storeSnapshot;

  beforeEach(async () => {
    await syncCourses(campus.context);
    storeSnapshot = JSON.parse(JSON.stringify(campus.store));
  });

  it.each([
    [
      'maintenance',
      'core_enrol_get_users_courses',
      createException('sitemaintenance'),
      'campus-unavailable',
    ],
    ['a malformed course list', 'core_enrol_get_users_courses', '<html>', 'campus-unavailable'],
    ['a required password change', 'core_enrol_get_users_courses', [], 'account-needs-action'],
    [
      'a token that expires midway',
      'mod_page_get_pages_by_courses',
      createException('invalidtoken'),
      'session-expired',
    ],
  ])('changes nothing on %s', async (_name, functionName, response, failure) => {
    campus.overrideFunction(functionName, response);

    await expect(syncCourses(campus.context)).rejects.toMatchObject({ failure });
    expect(campus.store).toEqual(storeSnapshot);
  });

  it('keeps the sync time when every course fails', async () => {
    campus.overrideFunction('core_course_get_contents', createException('dmlreadexception'));

    await expect(syncCourses({ ...campus.context, nowMs: NOW_MS + 1 })).rejects.toMatchObject({
      failure: 'campus-unavailable',
    });
    expect(campus.store.syncState).toEqual(storeSnapshot.syncState);
  });

  it.each([
    'mod_page_get_pages_by_courses',
    'mod_assign_get_submission_status',
    'core_calendar_get_calendar_events',
    'tool_mobile_get_content',
  ])('keeps the stored content when %s fails', async (functionName) => {
    campus.overrideFunction(functionName, createException('dmlreadexception'));

    await syncCourses(campus.context);

    const { lessonById, certificateById, courseById } = storeSnapshot;
    expect(campus.store).toMatchObject({
      lessonById,
      certificateById,
      courseById: { 2: { ...courseById['2'], hasSyncError: true } },
    });
  });
});
