import { SampleCampus } from '../../dev/sample-campus/sample-campus';
import { setUpAdminEnvironment } from '../../test/admin-environment';
import { StudentRepository } from './student.repository';

const { firestore } = setUpAdminEnvironment();
const repository = new StudentRepository(firestore, 'campus-1');

const content = new SampleCampus(Date.parse('2027-01-09T12:00:00Z')).getContent();
const [course] = content.courses;
const source = { moduleName: 'page', instanceId: 1, lastChapterId: null };
const lesson = { ...content.lessons[1], source };
const certificate = { ...content.certificates[0], issuedAt: null };

function saveCourse(changes = {}) {
  return repository.saveCourse({
    course,
    lessons: [lesson],
    certificates: [certificate],
    ...changes,
  });
}

beforeEach(() => saveCourse());

describe('StudentRepository', () => {
  it('keeps the revision while no lesson changes', async () => {
    const [{ revision }] = await repository.listCourses();

    await saveCourse({ course: { ...course, progressPct: 90 } });

    expect(await repository.listCourses()).toMatchObject([{ revision, progressPct: 90 }]);
  });

  it('saves a changed lesson under a new revision', async () => {
    const [{ revision }] = await repository.listCourses();

    await saveCourse({ lessons: [{ ...lesson, title: 'Changed' }] });

    expect(await repository.findLesson(lesson.id)).toEqual({ ...lesson, title: 'Changed' });
    expect(await repository.listCourses()).not.toMatchObject([{ revision }]);
  });

  it('deletes a lesson that left the course', async () => {
    await saveCourse({ lessons: [] });

    expect(await repository.findLesson(lesson.id)).toBeUndefined();
  });

  it('keeps the content of a failed course', async () => {
    const { id, title, progressPct, campusUrl, modules } = course;

    await repository.saveFailedCourse({ id, title, progressPct, campusUrl });

    expect(await repository.listCourses()).toMatchObject([{ modules, hasSyncError: true }]);
    expect(await repository.findLesson(lesson.id)).toEqual(lesson);
  });

  it('lists a course that has never synced', async () => {
    await repository.saveFailedCourse({
      id: '9',
      title: 'New',
      progressPct: null,
      campusUrl: course.campusUrl,
    });

    expect((await repository.listCourses())[1]).toMatchObject({
      title: 'New',
      modules: [],
      hasSyncError: true,
    });
  });

  it('removes a course with its lessons and its unissued certificate', async () => {
    await repository.removeCourse(course.id);

    expect(await repository.listCourses()).toEqual([]);
    expect(await repository.findLesson(lesson.id)).toBeUndefined();
    expect(await repository.findCertificate(certificate.id)).toBeUndefined();
  });

  it('keeps an issued certificate of a removed course', async () => {
    await saveCourse({ certificates: content.certificates });

    await repository.removeCourse(course.id);

    expect(await repository.findCertificate(certificate.id)).toEqual(content.certificates[0]);
  });

  it('keeps a downloaded certificate through later syncs and a removal', async () => {
    await repository.markCertificateDownloaded(certificate.id);
    await saveCourse();

    await repository.removeCourse(course.id);

    expect(await repository.findCertificate(certificate.id)).toEqual(certificate);
  });
});
