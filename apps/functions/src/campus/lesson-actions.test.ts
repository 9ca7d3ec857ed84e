import { setUpTestCampus } from '../../test/test-campus';
import { WIND_VIDEO } from '../../dev/sample-campus/wind-video';
import { downloadCertificatePdf } from './certificate.service';
import { completeStudentLesson, createLessonMediaUrl } from './lesson.service';
import { fetchLiveClassUrl } from './live-class.service';
import { syncCourses } from './sync.service';
import { fetchLessonVideo, submitLessonVideoResult } from './video/video.service';

const campus = setUpTestCampus();

const ANSWERS = [
  { questionId: 'wind-gradient', optionIds: ['1'] },
  { questionId: 'building-wake', optionIds: ['1'] },
  { questionId: 'windy-day-plan', optionIds: ['0', '2'] },
];

function submitAnswers(lessonId, answers) {
  return submitLessonVideoResult(campus.context, lessonId, { answers, watchedDurationS: 30 });
}

async function isDoneAfterSync(lessonId) {
  await syncCourses(campus.context);
  return campus.store.lessonById[lessonId].done;
}

beforeEach(async () => {
  await syncCourses(campus.context);
  campus.requests = [];
});

it.each([
  ['completing a locked lesson', (context) => completeStudentLesson(context, '309')],
  ['completing an unknown lesson', (context) => completeStudentLesson(context, '999')],
  [
    'media that the lesson does not list',
    (context) => createLessonMediaUrl(context, '203', 'other'),
  ],
  ['joining a lesson that is not a class', (context) => fetchLiveClassUrl(context, '203')],
  ['a locked certificate', (context) => downloadCertificatePdf(context, '217')],
  ['the certificate of an article', (context) => downloadCertificatePdf(context, '203')],
])('refuses %s without a request to the campus', async (_name, runAction) => {
  await expect(runAction(campus.context)).rejects.toMatchObject({ failure: 'not-available' });
  expect(campus.requests).toEqual([]);
});

describe('completeStudentLesson', () => {
  it.each([
    ['manual', '211'],
    ['automatic', '303'],
  ])('completes a lesson with %s completion', async (_name, lessonId) => {
    await completeStudentLesson(campus.context, lessonId);

    expect(await isDoneAfterSync(lessonId)).toBe(true);
  });
});

describe('fetchLiveClassUrl', () => {
  it.each([
    ['waits for its teacher', { warnings: [{ warningcode: 'waitformoderator' }] }],
    ['has a link that is not a web URL', { join_url: 'javascript:alert(1)' }],
  ])('reports a class that %s as not open', async (_name, response) => {
    campus.overrideFunction('mod_bigbluebuttonbn_get_join_url', response);

    await expect(fetchLiveClassUrl(campus.context, '214')).rejects.toMatchObject({
      failure: 'class-not-open',
    });
  });
});

describe('downloadCertificatePdf', () => {
  it('marks the certificate as downloaded', async () => {
    await downloadCertificatePdf(campus.context, '216');

    expect(campus.store.downloadedCertificateIds).toEqual(['216']);
  });

  it('rejects a body that is not a PDF', async () => {
    campus.override = () => ({ bytes: Buffer.from('<html>'), contentType: 'text/html' });

    await expect(downloadCertificatePdf(campus.context, '216')).rejects.toMatchObject({
      failure: 'campus-unavailable',
    });
  });
});

describe('fetchLessonVideo', () => {
  it('returns the questions and captions of an interactive video', async () => {
    const { questions, captions } = WIND_VIDEO;

    expect(await fetchLessonVideo(campus.context, '210')).toMatchObject({ questions, captions });
  });

  it('returns a plain video with no questions', async () => {
    expect(await fetchLessonVideo(campus.context, '305')).toMatchObject({
      url: `${campus.server.baseUrl}/tokenpluginfile.php/local-file-access-key/1/course/files/wind-and-turbulence.mp4`,
      questions: [],
    });
  });
});

describe('submitLessonVideoResult', () => {
  it('calculates the score from the answers', async () => {
    await submitAnswers('210', ANSWERS);

    const [parent] = JSON.parse(campus.listCalls('core_xapi_statement_post')[0].requestjson);
    expect(parent.result.score).toEqual({ min: 0, raw: 3, max: 4, scaled: 0.75 });
  });

  it.each([
    ['an interactive video', '210', ANSWERS],
    ['a plain video', '305', []],
  ])('completes %s', async (_name, lessonId, answers) => {
    await submitAnswers(lessonId, answers);

    expect(await isDoneAfterSync(lessonId)).toBe(true);
  });

  it.each([
    ['an unanswered question', '210', ANSWERS.slice(1)],
    ['a video that plays only on the campus', '212', []],
  ])('posts no grade for %s', async (_name, lessonId, answers) => {
    await expect(submitAnswers(lessonId, answers)).rejects.toMatchObject({
      failure: 'not-available',
    });
    expect(campus.listCalls('core_xapi_statement_post')).toEqual([]);
  });

  it('reports a refused attempt and does not retry it', async () => {
    campus.overrideFunction('core_xapi_statement_post', [false, true]);

    await expect(submitAnswers('210', ANSWERS)).rejects.toMatchObject({
      failure: 'campus-unavailable',
    });
    expect(campus.listCalls('core_xapi_statement_post')).toHaveLength(1);
  });
});
