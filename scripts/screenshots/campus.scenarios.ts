import type { Page } from 'playwright-core';
import type { Scenario } from './scenario';

const CAMPUS_TAB: Scenario['route'] = { name: 'Campus' };
const SIGNED_IN = { sampleData: ['loadCampusSample'], route: CAMPUS_TAB };
const COURSE = {
  ...SIGNED_IN,
  route: { name: 'Course', params: { courseId: '2' } },
} satisfies Partial<Scenario>;
/** A pending sync keeps the seeded content on screen. */
const PENDING_SYNC: Scenario['modes'] = { campus: 'slow' };

function createLessonScenario(
  name: string,
  lessonId: string,
  fields: Partial<Scenario> = {},
): Scenario {
  return { ...SIGNED_IN, name, route: { name: 'Lesson', params: { lessonId } }, ...fields };
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function answerLastQuestion(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Keep clear' }).click();
  await page.getByRole('checkbox', { name: 'Land close' }).click();
  await pressButton(page, 'Check answer');
}

export const scenarios: Scenario[] = [
  { ...SIGNED_IN, name: 'courses' },
  { ...COURSE, name: 'course' },
  { ...COURSE, name: 'course-end', steps: (_page, preview) => preview.scrollTo(5000) },
  createLessonScenario('article', '203'),
  createLessonScenario('article-table', '211'),
  createLessonScenario('activity', '215'),
  createLessonScenario('video', '210'),
  createLessonScenario('video-question', '210', {
    sampleData: ['loadSecondQuestionSample'],
    async steps(page) {
      await page.getByRole('radio', { name: 'On the sheltered side' }).click();
      await pressButton(page, 'Check answer');
    },
  }),
  createLessonScenario('video-wrong-answer', '210', {
    sampleData: ['loadLastQuestionSample'],
    steps: answerLastQuestion,
  }),
  createLessonScenario('video-result', '210', {
    sampleData: ['loadLastQuestionSample'],
    async steps(page) {
      await answerLastQuestion(page);
      await pressButton(page, 'Continue video');
      await page.getByText('Watch again').waitFor();
    },
  }),
  createLessonScenario('video-full-screen', '210', {
    sampleData: ['loadSecondQuestionSample'],
    isLandscape: true,
    async steps(page, preview) {
      await page.getByText('Question 2 of 3').waitFor({ state: 'attached' });
      await preview.navigate({ name: 'VideoFullScreen' });
    },
  }),
  createLessonScenario('video-on-campus', '212'),
  createLessonScenario('video-offline', '210', { modes: { network: 'offline' } }),
  createLessonScenario('article-offline', '203', { modes: { network: 'offline' } }),
  { name: 'sign-in', route: CAMPUS_TAB },
  {
    name: 'sign-in-wrong-password',
    route: CAMPUS_TAB,
    async steps(page) {
      await page.getByLabel('Username', { exact: true }).fill('demo');
      await page.getByLabel('Password', { exact: true }).fill('wrong');
      await pressButton(page, 'Sign in');
    },
  },
  { ...SIGNED_IN, name: 'offline', modes: { network: 'offline' } },
  { ...SIGNED_IN, name: 'session-expired', modes: { campus: 'denied' } },
  { ...SIGNED_IN, name: 'account', steps: (page) => pressButton(page, 'Account') },
  { name: 'loading', sampleData: ['loadSessionSample'], route: CAMPUS_TAB, modes: PENDING_SYNC },
  {
    name: 'unavailable',
    sampleData: ['loadSessionSample'],
    route: CAMPUS_TAB,
    modes: { campus: 'failing' },
  },
  {
    name: 'no-courses',
    sampleData: ['loadEmptyCampusSample'],
    route: CAMPUS_TAB,
    modes: PENDING_SYNC,
  },
  {
    name: 'long-names',
    sampleData: ['loadBrokenCampusSample'],
    route: CAMPUS_TAB,
    modes: PENDING_SYNC,
  },
  { ...COURSE, name: 'broken-course', sampleData: ['loadBrokenCampusSample'], modes: PENDING_SYNC },
  { ...SIGNED_IN, name: 'certificates', route: { name: 'Certificates' } },
  {
    name: 'no-certificates',
    sampleData: ['loadEmptyCampusSample'],
    route: { name: 'Certificates' },
    modes: PENDING_SYNC,
  },
  {
    ...SIGNED_IN,
    name: 'certificate-pdf',
    route: { name: 'Certificate', params: { certificateId: '216' } },
    // Chromium's PDF viewer has no load event.
    steps: (page) => page.waitForTimeout(3000),
  },
];
