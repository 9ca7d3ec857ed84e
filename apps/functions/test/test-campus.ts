import { type LoopbackServer, startLoopbackServer } from '../../mobile/test/loopback-server';
import {
  type CampusRequest,
  type CampusResponder,
  createCampusListener,
} from '../dev/local-campus/campus-listener';
import { LocalCampus } from '../dev/local-campus/local-campus';
import { SAMPLE_ACCOUNT } from '../dev/sample-campus/sample-account';
import type { StudentContext } from '../src/campus/student-context';
import { MoodleSite } from '../src/moodle/moodle-site';
import { MoodleClient, requestToken } from '../src/moodle/moodle.client';
import { MemoryStudentStore } from './memory-student-store';

export const NOW_MS = Date.parse('2027-01-09T16:26:00Z');
export const CREDENTIALS = { username: SAMPLE_ACCOUNT.username, password: SAMPLE_ACCOUNT.password };

type Override = (request: CampusRequest) => ReturnType<CampusResponder> | undefined;

/** A campus on a loopback port, with a logged-in student. */
class TestCampus {
  server: LoopbackServer;
  store: MemoryStudentStore;
  context: StudentContext;
  requests: CampusRequest[];
  /** Replaces the response to each request for which it returns one. */
  override: Override | undefined;

  async start(createResponse: CampusResponder) {
    this.override = undefined;
    this.requests = [];
    this.server = await startLoopbackServer(
      createCampusListener((request) => {
        this.requests.push(request);
        return this.override?.(request) ?? createResponse(request);
      }),
    );
    const site = new MoodleSite(this.server.baseUrl);
    const moodle = new MoodleClient(site, await requestToken(site, CREDENTIALS));
    const { userid } = await moodle.fetchSiteInfo();
    this.store = new MemoryStudentStore();
    this.context = { moodle, store: this.store, campusUserId: userid, nowMs: NOW_MS };
    this.requests = [];
  }

  overrideFunction(name: string, json: unknown) {
    const previousOverride = this.override;
    this.override = (request) =>
      request.fields.wsfunction === name ? { json } : previousOverride?.(request);
  }

  listCalls(name: string) {
    return this.requests
      .map(({ fields }) => fields)
      .filter(({ wsfunction }) => wsfunction === name);
  }
}

function createLocalResponder(): CampusResponder {
  const localCampus = new LocalCampus(() => NOW_MS);
  return (request) => localCampus.createResponse(request);
}

/** Starts a new campus for every test. */
export function setUpTestCampus(createResponder = createLocalResponder) {
  const campus = new TestCampus();
  beforeEach(() => campus.start(createResponder()));
  afterEach(() => campus.server.close());
  return campus;
}
