import { MoodleSite } from './moodle/moodle-site';
import { campusUrl } from './settings';

/** Shorter than a function's limit of 60 s, so that a slow sync still saves what it fetched. */
const CAMPUS_DEADLINE_MS = 45_000;

/** Call it once per invocation: the deadline starts now. */
export function createCampusSite(): MoodleSite {
  return new MoodleSite(campusUrl.value(), { deadline: AbortSignal.timeout(CAMPUS_DEADLINE_MS) });
}
