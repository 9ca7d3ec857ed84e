import type { CampusContent } from '@hoverbook/core/course';
import { HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import { SampleCampus } from '../../../functions/dev/sample-campus/sample-campus';
import { campusContentValue, videoProgressValue } from '../../src/features/campus/campus.schema';
import { loadSessionSample } from './auth.sample';
import type { SampleContext } from './sample-context';

type CampusSampleContext = Pick<SampleContext, 'database' | 'nowMs'>;

function saveContent(
  { database, nowMs }: CampusSampleContext,
  changes: Partial<CampusContent> = {},
): void {
  loadSessionSample({ database });
  const syncedAt = toIsoInstant(nowMs - 2 * HOUR_MS);
  database
    .getValue(campusContentValue)
    .set({ syncedAt, ...new SampleCampus(nowMs).getContent(), ...changes });
}

export function loadCampusSample(context: CampusSampleContext): void {
  saveContent(context);
}

export function loadEmptyCampusSample(context: CampusSampleContext): void {
  saveContent(context, { courses: [], lessons: [], certificates: [] });
}

/** Courses with long titles whose content never loaded. */
export function loadBrokenCampusSample(context: CampusSampleContext): void {
  const courses = new SampleCampus(context.nowMs).getContent().courses.map((course) => {
    const title = `${course.title}: theory, practical training and exam preparation, spring group`;
    const nextLive = course.nextLive && { ...course.nextLive, title };
    return { ...course, title, nextLive, progressPct: null, modules: [], hasSyncError: true };
  });
  saveContent(context, { courses, lessons: [] });
}

function saveVideoProgress(
  context: CampusSampleContext,
  positionS: number,
  optionIdsByQuestionId: Record<string, string[]>,
): void {
  saveContent(context);
  context.database.getValue(videoProgressValue).set({ 210: { positionS, optionIdsByQuestionId } });
}

export function loadSecondQuestionSample(context: CampusSampleContext): void {
  saveVideoProgress(context, 18, { 'wind-gradient': ['0'] });
}

export function loadLastQuestionSample(context: CampusSampleContext): void {
  saveVideoProgress(context, 27, { 'wind-gradient': ['0'], 'building-wake': ['1'] });
}
