import { describeWithCorpus } from '../../mobile/test/corpus';
import { downloadCertificatePdf } from '../src/campus/certificate.service';
import { completeStudentLesson, createLessonMediaUrl } from '../src/campus/lesson.service';
import { fetchLiveClassUrl } from '../src/campus/live-class.service';
import { syncCourses } from '../src/campus/sync.service';
import { parseInteractiveVideo } from '../src/campus/video/h5p-video.rules';
import { fetchLessonVideo, submitLessonVideoResult } from '../src/campus/video/video.service';
import { createRecordedResponder, readRecordedJson, RECORDED_URL } from './recorded-campus';
import { setUpTestCampus } from './test-campus';

jest.mock('firebase-functions/logger');

const MEDIA_PATH = `/tokenpluginfile.php/${'a'.repeat(32)}`;

describeWithCorpus('actions with responses recorded from Moodle 4.5', () => {
  const campus = setUpTestCampus(createRecordedResponder);

  beforeEach(async () => {
    await syncCourses(campus.context);
    campus.requests = [];
  });

  it.each([
    ['1', [{ wsfunction: 'mod_page_view_page', pageid: '1' }]],
    ['3', [{ wsfunction: 'mod_book_view_book', bookid: '1', chapterid: '3' }]],
    ['5', [{ wsfunction: 'mod_resource_view_resource', resourceid: '2' }]],
    ['6', [{ wsfunction: 'mod_url_view_url' }, { cmid: '6', completed: '1' }]],
    ['9', [{ wsfunction: 'mod_h5pactivity_view_h5pactivity', h5pactivityid: '2' }]],
  ])('completes lesson %s', async (lessonId, calls) => {
    await completeStudentLesson(campus.context, lessonId);

    expect(campus.requests.map(({ fields }) => fields)).toMatchObject(calls);
  });

  it('creates the URL of a lesson image with the file access key', async () => {
    const { media } = campus.store.lessonById['1'].content.blocks.at(-1);

    expect(await createLessonMediaUrl(campus.context, '1', media.id)).toBe(
      `${campus.server.baseUrl}${MEDIA_PATH}/21/mod_page/content/0/height%20limit.png`,
    );
  });

  it.each([
    ['BigBlueButton', '14', 'https://bbb.example.com/bigbluebutton/api/join?meetingID='],
    ['Zoom', '23', 'https://zoom.example.com/j/123456789?pwd=abc&uname='],
  ])('returns the link of an open %s class', async (_name, lessonId, urlPrefix) => {
    expect(await fetchLiveClassUrl(campus.context, lessonId)).toContain(urlPrefix);
  });

  it.each([
    ['BigBlueButton', '13'],
    ['Zoom', '22'],
  ])('requests no link for a %s class that is not open', async (_name, lessonId) => {
    await expect(fetchLiveClassUrl(campus.context, lessonId)).rejects.toMatchObject({
      failure: 'class-not-open',
    });
    expect(campus.requests).toHaveLength(1);
  });

  it.each([
    ['customcert', '15'],
    ['coursecertificate', '17'],
  ])('downloads a %s PDF', async (_name, certificateId) => {
    expect(await downloadCertificatePdf(campus.context, certificateId)).toHaveLength(68_026);
  });

  it.each([
    ['file-customcert-error-invalid-token', 'session-expired'],
    ['file-customcert-error-restricted', 'not-available'],
  ])('reports the download response %s as %s', async (name, failure) => {
    campus.override = () => ({ json: readRecordedJson(name) });

    await expect(downloadCertificatePdf(campus.context, '15')).rejects.toMatchObject({ failure });
  });

  it('streams the video of an H5P package', async () => {
    const { url } = await fetchLessonVideo(campus.context, '8');

    expect(url).toBe(
      `${campus.server.baseUrl}${MEDIA_PATH}/1/core_h5p/content/1/videos/files-677f00aa11bb2.mp4`,
    );
  });

  it('reads the questions of an H5P package in playback order', async () => {
    const { questions } = await fetchLessonVideo(campus.context, '8');

    const summaries = questions.map(({ positionS, selection, options }) => [
      positionS,
      selection,
      options
        .filter(({ isCorrect }) => isCorrect)
        .map(({ text }) => text)
        .sort(),
    ]);
    expect(summaries).toEqual([
      [5, 'single', ['120 m']],
      [10.52, 'single', ['False']],
      [15, 'single', ['The remote pilot']],
      [15, 'single', ['Descend & land']],
      [20, 'multiple', ['Battery', 'Propellers']],
    ]);
  });

  it('marks a YouTube video as campus-only', async () => {
    expect(await fetchLessonVideo(campus.context, '9')).toEqual({
      status: 'campus-only',
      reason: 'external-player',
    });
  });

  it('marks an editor export with other question types as campus-only', () => {
    expect(parseInteractiveVideo(readRecordedJson('h5p-content-editor-export'))).toEqual({
      status: 'campus-only',
      reason: 'unsupported-content',
    });
  });

  it('posts the statements that Moodle accepted', async () => {
    campus.overrideFunction('mod_h5pactivity_view_h5pactivity', readRecordedJson('view-h5p'));
    const { questions } = await fetchLessonVideo(campus.context, '8');
    const selections = [['1'], ['1'], ['0'], ['0'], ['0']];
    const answers = questions.map(({ id }, index) => ({
      questionId: id,
      optionIds: selections[index],
    }));
    const { form } = readRecordedJson('index').find(({ name }) => name === 'xapi-success');
    const [parent, firstAnswer] = JSON.parse(
      form.requestjson.replaceAll(RECORDED_URL, campus.server.baseUrl),
    );
    delete firstAnswer.result.duration;

    await submitLessonVideoResult(campus.context, '8', { answers, watchedDurationS: 42 });

    const statements = JSON.parse(campus.listCalls('core_xapi_statement_post')[0].requestjson);
    expect(statements.slice(0, 2)).toMatchObject([
      { ...parent, result: { score: { raw: 5, max: 6 }, completion: true, duration: 'PT42S' } },
      firstAnswer,
    ]);
  });
});
