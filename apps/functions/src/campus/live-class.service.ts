import { CampusError } from '@hoverbook/core/campus-error';
import { ASSUMED_CLASS_DURATION_MS, type LiveClass } from '@hoverbook/core/course';
import { SECOND_MS } from '@hoverbook/core/time';
import { z } from 'zod';
import { convertHtmlToBlocks, convertHtmlToText } from '../moodle/html-blocks';
import { flagSchema, type MoodleClient } from '../moodle/moodle.client';
import { resolveUrl } from '../moodle/web-url';
import { convertTimestamp, type MoodleModule } from './course-contents.schema';
import { getUnlockedLesson, recoverFromFailure, type StudentContext } from './student-context';

const HOUR_S = 3600;
const SEARCH_BEFORE_S = 12 * HOUR_S;
const SEARCH_AFTER_S = 180 * 24 * HOUR_S;
const ASSUMED_DURATION_S = ASSUMED_CLASS_DURATION_MS / SECOND_MS;

const eventSchema = z.object({
  id: z.int(),
  name: z.string(),
  description: z.string().nullish(),
  eventtype: z.string(),
  modulename: z.string().nullish(),
  instance: z.int().nullish(),
  timestart: z.int(),
  timeduration: z.int(),
});

type CalendarEvent = z.infer<typeof eventSchema>;
type JoinTarget = Pick<LiveClass, 'title' | 'joinUrl' | 'lessonId'>;

function findWebLink(html: string): string | null {
  const candidates = convertHtmlToBlocks(html)
    .flatMap((block) => ('spans' in block ? block.spans : []))
    .map((span) => resolveUrl(span.linkUrl ?? /https?:\/\/\S+/.exec(span.text)?.[0]));
  return candidates.find((url) => url !== null) ?? null;
}

async function fetchLocationLink(moodle: MoodleClient, eventId: number): Promise<string | null> {
  const { event } = await moodle.callFunction(
    'core_calendar_get_calendar_event_by_id',
    { eventid: eventId },
    z.object({ event: z.object({ location: z.string().nullish() }) }),
  );
  return findWebLink(event.location ?? '');
}

/** A live class is a BigBlueButton or Zoom module, or a course event that has a link. */
async function findJoinTarget(
  moodle: MoodleClient,
  event: CalendarEvent,
  modules: MoodleModule[],
): Promise<JoinTarget | null> {
  if (event.modulename === 'bigbluebuttonbn' || event.modulename === 'zoom') {
    const module = modules.find(
      ({ modname, instance }) => modname === event.modulename && instance === event.instance,
    );
    if (!module?.uservisible || !module.url) return null;
    return {
      title: convertHtmlToText(module.name),
      joinUrl: module.url,
      lessonId: String(module.id),
    };
  }
  if (event.modulename || event.eventtype !== 'course') return null;
  const joinUrl =
    findWebLink(event.description ?? '') ?? (await fetchLocationLink(moodle, event.id));
  return joinUrl ? { title: convertHtmlToText(event.name), joinUrl, lessonId: null } : null;
}

/** A BigBlueButton event has no duration, and its closing time needs the meeting server. */
async function fetchEndS(moodle: MoodleClient, event: CalendarEvent): Promise<number | null> {
  if (event.timeduration > 0) return event.timestart + event.timeduration;
  if (event.modulename !== 'bigbluebuttonbn') return null;
  const { closingtime } = await moodle.callFunction(
    'mod_bigbluebuttonbn_meeting_info',
    { bigbluebuttonbnid: event.instance, groupid: 0 },
    z.object({ closingtime: z.int().nullish() }),
  );
  return closingtime || null;
}

/** Returns the class in progress, or else the next one. */
export async function fetchNextLiveClass(
  { moodle, nowMs }: StudentContext,
  courseId: string,
  modules: MoodleModule[],
): Promise<LiveClass | null> {
  const nowS = Math.floor(nowMs / SECOND_MS);
  const { events } = await moodle.callFunction(
    'core_calendar_get_calendar_events',
    {
      events: { courseids: [courseId] },
      options: {
        userevents: 0,
        siteevents: 0,
        timestart: nowS - SEARCH_BEFORE_S,
        timeend: nowS + SEARCH_AFTER_S,
      },
    },
    z.object({ events: z.array(eventSchema) }),
  );

  for (const event of events.toSorted((first, second) => first.timestart - second.timestart)) {
    const target = await findJoinTarget(moodle, event, modules);
    if (!target) continue;
    const endS = await recoverFromFailure(
      `End time of event ${event.id}`,
      fetchEndS(moodle, event),
      () => null,
    );
    if ((endS ?? event.timestart + ASSUMED_DURATION_S) <= nowS) continue;
    const endAt = endS === null ? null : convertTimestamp(endS);
    return { ...target, startAt: convertTimestamp(event.timestart), endAt };
  }
  return null;
}

async function fetchBigBlueButtonUrl(
  moodle: MoodleClient,
  cmid: string,
): Promise<string | undefined> {
  // Requesting the URL creates the meeting without checking its opening time.
  const access = await moodle.callFunction(
    'mod_bigbluebuttonbn_can_join',
    { cmid },
    z.object({ can_join: flagSchema }),
  );
  if (!access.can_join) return undefined;
  const meeting = await moodle.callFunction(
    'mod_bigbluebuttonbn_get_join_url',
    { cmid },
    z.object({ join_url: z.string().optional() }),
  );
  return meeting.join_url;
}

async function fetchZoomUrl(moodle: MoodleClient, cmid: string): Promise<string | undefined> {
  // The plugin's `zoomid` argument is the course module id, not the instance id.
  const args = { zoomid: cmid };
  const state = await moodle.callFunction(
    'mod_zoom_get_state',
    args,
    z.object({ available: flagSchema }),
  );
  if (!state.available) return undefined;
  const meeting = await moodle.callFunction(
    'mod_zoom_grade_item_update',
    args,
    z.object({ joinurl: z.string() }),
  );
  return meeting.joinurl.replaceAll('&amp;', '&');
}

export async function fetchLiveClassUrl(
  context: StudentContext,
  lessonId: string,
): Promise<string> {
  const { content, source } = await getUnlockedLesson(context, lessonId);
  if (content.kind !== 'live-class') {
    throw new CampusError('not-available', `Lesson ${lessonId} is not a live class`);
  }
  const fetchUrl = source.moduleName === 'zoom' ? fetchZoomUrl : fetchBigBlueButtonUrl;
  const joinUrl = resolveUrl(await fetchUrl(context.moodle, lessonId));
  if (!joinUrl) throw new CampusError('class-not-open');
  return joinUrl;
}
