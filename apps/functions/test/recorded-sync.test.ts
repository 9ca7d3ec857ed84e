import { syncCourses } from '../src/campus/sync.service';
import { requestToken } from '../src/moodle/moodle.client';
import { createRecordedResponder, readRecordedJson } from './recorded-campus';
import { describeWithCorpus } from '../../mobile/test/corpus';
import { CREDENTIALS, setUpTestCampus } from './test-campus';

jest.mock('firebase-functions/logger');

describeWithCorpus('sync with responses recorded from Moodle 4.5', () => {
  const campus = setUpTestCampus(createRecordedResponder);

  async function syncCoursesAt(instant = '2027-01-09T16:26:00Z') {
    await syncCourses({ ...campus.context, nowMs: Date.parse(instant) });
    return campus.store;
  }

  it.each([
    ['token-error-wrong-password', 'wrong-password'],
    ['token-error-unknown-user', 'wrong-password'],
    ['token-error-suspended', 'wrong-password'],
    ['token-error-locked-out', 'wrong-password'],
    ['token-error-unconfirmed', 'account-needs-action'],
    ['token-error-maintenance', 'campus-unavailable'],
    ['token-error-unknown-service', 'campus-unavailable'],
    ['token-error-web-services-disabled', 'campus-unavailable'],
  ])('reports the login response %s as %s', async (name, failure) => {
    campus.override = () => ({ json: readRecordedJson(name) });

    await expect(requestToken(campus.context.moodle.site, CREDENTIALS)).rejects.toMatchObject({
      failure,
    });
  });

  it.each([
    ['error-invalid-token', 'session-expired'],
    ['error-expired-token-first-call', 'session-expired'],
    ['error-maintenance', 'campus-unavailable'],
    ['error-without-errorcode', 'campus-unavailable'],
  ])('reports the response %s as %s', async (name, failure) => {
    campus.override = () => ({ json: readRecordedJson(name) });

    await expect(syncCoursesAt()).rejects.toMatchObject({ failure });
  });

  it('loads every part of a course and decodes its title', async () => {
    const { courseById } = await syncCoursesAt();

    expect(courseById['2']).toMatchObject({
      title: 'Drone Pilot A1/A3 & A2',
      progressPct: 0,
      hasSyncError: false,
    });
  });

  it('keeps the progress of an untracked course unknown', async () => {
    expect((await syncCoursesAt()).courseById['3'].progressPct).toBeNull();
  });

  it('nests a subsection in its module', async () => {
    const { courseById, lessonById } = await syncCoursesAt();

    expect(courseById['2'].modules.map(({ title }) => title)).toEqual([
      'Theory',
      'Practice',
      'Live classes & certificates',
    ]);
    expect(courseById['2'].modules[0].lessonIds.at(-1)).toBe('21');
    expect(lessonById['21'].subsectionTitle).toBe('Extra reading');
  });

  it.each([
    ['2', { kind: 'note', blocks: [{ spans: [{ text: 'Read these first.' }] }] }],
    ['4', { kind: 'file', fileName: 'guía de vuelo.pdf', mimeType: 'application/pdf' }],
    ['5', { kind: 'video' }],
    ['6', { kind: 'link', url: 'https://example.com/zones?a=1&b=2' }],
    ['7', { kind: 'campus-page' }],
    ['8', { kind: 'interactive-video' }],
    ['10', { kind: 'assignment', status: 'to-do' }],
    ['12', { kind: 'quiz', status: 'to-do' }],
  ])('converts the content of module %s', async (lessonId, content) => {
    expect((await syncCoursesAt()).lessonById[lessonId].content).toMatchObject(content);
  });

  it.each([
    ['page', '1', ['heading', 'paragraph', 'list-item', 'image']],
    ['book', '3', ['heading', 'paragraph', 'heading', 'paragraph', 'heading', 'paragraph']],
  ])('converts a %s to blocks', async (_name, lessonId, blockTypes) => {
    const { content } = (await syncCoursesAt()).lessonById[lessonId];

    expect(content.blocks.map(({ type }) => type)).toEqual(blockTypes);
  });

  it('gives the reason of a lock as plain text', async () => {
    expect((await syncCoursesAt()).lessonById['16'].lockReason).toBe(
      'Not available unless: The activity Mock exam is marked complete',
    );
  });

  it.each([
    ['an assignment', '10', '2027-01-14T16:00:00.000Z'],
    ['an assignment with a personal extension', '11', '2027-01-12T16:00:00.000Z'],
    ['a quiz', '12', '2027-01-19T16:00:00.000Z'],
  ])('reads the due date of %s', async (_name, lessonId, dueAt) => {
    expect((await syncCoursesAt()).lessonById[lessonId].dueAt).toBe(dueAt);
  });

  it('reads a submitted assignment', async () => {
    campus.overrideFunction(
      'mod_assign_get_submission_status',
      readRecordedJson('assignment-status-submitted'),
    );

    expect((await syncCoursesAt()).lessonById['10'].content.status).toBe('submitted');
  });

  it('reads completion', async () => {
    campus.overrideFunction('core_course_get_contents', readRecordedJson('course-contents-after'));

    const { lessonById } = await syncCoursesAt();

    expect([lessonById['1'].done, lessonById['12'].done]).toEqual([true, false]);
  });

  it.each([
    [
      '2027-01-09T16:26:00Z',
      { title: 'Live class: questions', lessonId: '14', endAt: '2027-01-09T18:00:00.000Z' },
    ],
    [
      '2027-01-09T18:00:00Z',
      { title: 'Live class: airspace', startAt: '2027-01-11T16:00:00.000Z' },
    ],
    ['2027-01-12T12:00:00Z', { title: 'Live class: SORA', lessonId: '22' }],
    [
      '2027-01-13T12:00:00Z',
      { lessonId: null, joinUrl: 'https://meet.example.com/j/123?pwd=abc&lang=es' },
    ],
  ])('finds the next live class at %s', async (instant, liveClass) => {
    expect((await syncCoursesAt(instant)).courseById['2'].nextLive).toMatchObject(liveClass);
  });

  it('has no next live class after the last one', async () => {
    expect((await syncCoursesAt('2027-01-14T00:00:00Z')).courseById['2'].nextLive).toBeNull();
  });

  it('takes the link of a course event from its location', async () => {
    const event = readRecordedJson('calendar-events').events.find(({ id }) => id === 9);
    campus.overrideFunction('core_calendar_get_calendar_events', {
      events: [{ ...event, description: '' }],
    });

    expect((await syncCoursesAt()).courseById['2'].nextLive.joinUrl).toBe(
      'https://meet.example.com/j/123?pwd=abc&lang=es',
    );
  });

  it('lists a class while its meeting server is down', async () => {
    campus.overrideFunction(
      'mod_bigbluebuttonbn_meeting_info',
      readRecordedJson('bbb-error-server-unavailable'),
    );

    expect((await syncCoursesAt()).courseById['2'].nextLive).toMatchObject({
      lessonId: '14',
      endAt: null,
    });
  });

  it('lists only the unlocked certificates', async () => {
    expect(Object.values((await syncCoursesAt()).certificateById)).toMatchObject([
      { title: 'Attendance certificate', issuedAt: null },
      { title: 'Theory diploma', issuedAt: null },
    ]);
  });

  it('reads the issue time of a certificate', async () => {
    campus.overrideFunction('tool_mobile_get_content', readRecordedJson('customcert-issued'));

    expect((await syncCoursesAt()).certificateById['15'].issuedAt).toBe('2027-01-09T16:26:15.000Z');
  });

  it('joins no class, issues no certificate and reports no view', async () => {
    await syncCoursesAt();

    expect(JSON.stringify(campus.requests)).not.toMatch(
      /get_join_url|grade_item_update|mobile_certificate_view|customcert\/mobile|mod_\w+_view_|launch_attempt/,
    );
  });
});
