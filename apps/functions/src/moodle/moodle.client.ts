import type { Credentials } from '@hoverbook/core/auth';
import { CampusError } from '@hoverbook/core/campus-error';
import createLimit from 'p-limit';
import { z } from 'zod';
import { createMoodleError, findErrorCode, parseMoodleResponse } from './moodle-error';
import type { MoodleSite } from './moodle-site';

const MAX_CONCURRENT_REQUESTS = 6;
const SITE_INFO_FUNCTION = 'core_webservice_get_site_info';

/** Moodle sends a flag as a boolean or as 0 or 1. */
export const flagSchema = z.union([z.boolean(), z.number()]).transform(Boolean);

const siteInfoSchema = z.object({
  userid: z.int(),
  username: z.string(),
  fullname: z.string(),
  siteurl: z.string(),
  userprivateaccesskey: z.string(),
});

type SiteInfo = z.infer<typeof siteInfoSchema>;

interface DownloadOptions {
  query?: Record<string, number>;
  range?: { offset: number; byteCount: number };
}

/** Never retry it: a failed login counts towards the campus's account lockout. */
export async function requestToken(site: MoodleSite, credentials: Credentials): Promise<string> {
  const body = await site.postForm('/login/token.php', {
    ...credentials,
    service: 'moodle_mobile_app',
  });
  return parseMoodleResponse('Login', body, z.object({ token: z.string() })).token;
}

/** The campus's web services and files, as one student. */
export class MoodleClient {
  private readonly limitConcurrency = createLimit(MAX_CONCURRENT_REQUESTS);

  constructor(
    readonly site: MoodleSite,
    private readonly token: string,
  ) {}

  /** Pass a boolean argument as 1 or 0. */
  async callFunction<T>(name: string, args: object, schema: z.ZodType<T>): Promise<T> {
    const body = await this.limitConcurrency(() =>
      this.site.postForm('/webservice/rest/server.php', {
        ...args,
        wstoken: this.token,
        wsfunction: name,
        moodlewsrestformat: 'json',
        moodlewssettingfilter: 1,
      }),
    );
    if (findErrorCode(body) === 'accessexception' && name !== SITE_INFO_FUNCTION) {
      // An expired token gives the same code, and then site info fails too.
      await this.fetchSiteInfo();
      throw new CampusError('not-available', `${name} is not in the mobile service`);
    }
    return parseMoodleResponse(name, body, schema);
  }

  fetchSiteInfo(): Promise<SiteInfo> {
    return this.callFunction(SITE_INFO_FUNCTION, {}, siteInfoSchema);
  }

  /** Rejects, without a request, if `fileUrl` is not a file of the campus. */
  async downloadFile(fileUrl: string, options?: DownloadOptions): Promise<Buffer> {
    const filePath = this.site.getFilePath(fileUrl);
    if (filePath === null) throw new CampusError('not-available', 'fileUrl is not a campus file');
    return this.downloadPath(`/webservice/pluginfile.php${filePath}`, options);
  }

  async downloadPath(path: string, { query, range }: DownloadOptions = {}): Promise<Buffer> {
    const response = await this.limitConcurrency(() =>
      this.site.sendRequest<Buffer>(path, {
        params: { ...query, token: this.token },
        headers: range && { Range: `bytes=${range.offset}-${range.offset + range.byteCount - 1}` },
        responseType: 'arraybuffer',
      }),
    );
    if (String(response.headers['content-type']).startsWith('application/json')) {
      const errorCode = findErrorCode(JSON.parse(response.data.toString()));
      throw createMoodleError(`Download of ${path}`, errorCode ?? 'unknown');
    }
    const isRangeIgnored = range && response.status === 200;
    return isRangeIgnored
      ? response.data.subarray(range.offset, range.offset + range.byteCount)
      : response.data;
  }

  /** Returns a URL that the phone can load. It holds the file access key, not the REST token. */
  async createMediaUrl(sourceUrl: string): Promise<string> {
    const filePath = this.site.getFilePath(sourceUrl);
    if (filePath === null) return sourceUrl;
    const { userprivateaccesskey } = await this.fetchSiteInfo();
    return `${this.site.baseUrl}/tokenpluginfile.php/${userprivateaccesskey}${filePath}`;
  }
}
