import { SampleCampus } from '../../../../functions/dev/sample-campus/sample-campus';
import {
  canCompleteLesson,
  findFirstPendingLesson,
  findNextLesson,
  findNextLiveClass,
  listDueLessons,
} from './course.rules';

const content = new SampleCampus(Date.parse('2027-02-16T08:41:00Z')).getContent();
const getLesson = (lessonId) => content.lessons.find(({ id }) => id === lessonId);

describe('findFirstPendingLesson', () => {
  it('skips done, untracked, locked and submitted lessons', () => {
    const lessons = [
      getLesson('202'),
      getLesson('212'),
      getLesson('309'),
      { ...getLesson('302'), done: false },
      getLesson('303'),
    ];

    expect(findFirstPendingLesson(lessons).id).toBe('303');
  });
});

describe('findNextLesson', () => {
  it('returns undefined when only a locked lesson follows', () => {
    expect(findNextLesson(content, getLesson('308'))).toBeUndefined();
  });
});

describe('listDueLessons', () => {
  it('orders the pending activities by due date', () => {
    expect(listDueLessons(content.lessons).map(({ id }) => id)).toEqual(['306', '215', '307']);
  });
});

describe('canCompleteLesson', () => {
  it.each([
    ['allows an unfinished article', '303', true],
    ['rejects a finished article', '202', false],
    ['rejects an assignment', '215', false],
  ])('%s', (_name, lessonId, expected) => {
    expect(canCompleteLesson(getLesson(lessonId))).toBe(expected);
  });
});

describe('findNextLiveClass', () => {
  it.each([
    ['2027-02-16T10:29:00Z', 'Reading aeronautical charts'],
    ['2027-02-16T10:30:00Z', 'Planning a spraying day'],
    ['2027-03-01T00:00:00Z', undefined],
  ])('at %s finds %s', (instant, title) => {
    expect(findNextLiveClass(content.courses, Date.parse(instant))?.title).toBe(title);
  });
});
