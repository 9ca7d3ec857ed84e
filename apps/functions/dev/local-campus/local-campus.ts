import { readFileSync } from 'node:fs';
import { findSampleAccount } from '../sample-campus/sample-account';
import { findSampleLesson, SampleCampus } from '../sample-campus/sample-campus';
import {
  findSampleFileName,
  MIME_TYPE_BY_SAMPLE_FILE,
  SAMPLE_CAMPUS_URL,
} from '../sample-campus/sample-course';
import { getSampleFilePath } from '../sample-campus/sample-file-path';
import type { CampusRequest, CampusResponse } from './campus-listener';
import { createH5pPackage } from './h5p-package';
import { callWebService, createException, FILE_ACCESS_KEY, type LocalStudent } from './web-service';

export const LOCAL_TOKEN_PREFIX = 'local-rest-token';

const WEBSITE_PAGE: CampusResponse = {
  contentType: 'text/html',
  bytes: Buffer.from('<h1>Local campus</h1><p>A real campus shows its own page here.</p>'),
};

function readFile(path: string): CampusResponse {
  const packageLessonId = /\/(\d+)\.h5p$/.exec(path)?.[1];
  if (packageLessonId) {
    return {
      bytes: createH5pPackage(findSampleLesson(packageLessonId)?.video),
      contentType: 'application/zip',
    };
  }
  const fileName = path.startsWith('/mod/customcert/')
    ? 'certificate.pdf'
    : findSampleFileName(path);
  if (!fileName) return { status: 404 };
  return {
    bytes: readFileSync(getSampleFilePath(fileName)),
    contentType: MIME_TYPE_BY_SAMPLE_FILE[fileName],
  };
}

/** Serves the sample courses in Moodle's protocol. Progress lasts as long as the instance. */
export class LocalCampus {
  private readonly studentByToken = new Map<string, LocalStudent>();
  private readonly validTokens = new Set<string>();

  constructor(private readonly getNowMs: () => number) {}

  /** Invalidates every token until its student logs in again. */
  expireTokens(): void {
    this.validTokens.clear();
  }

  createResponse({ baseUrl, path, fields }: CampusRequest): CampusResponse {
    if (path === '/login/token.php') return { json: this.issueToken(fields) };
    if (path.startsWith(`/tokenpluginfile.php/${FILE_ACCESS_KEY}/`)) return readFile(path);
    const isFileRequest = path.includes('pluginfile.php');
    if (!isFileRequest && path !== '/webservice/rest/server.php') return WEBSITE_PAGE;

    const token = fields.wstoken ?? fields.token ?? '';
    const student = this.studentByToken.get(token);
    if (!student || !this.validTokens.has(token)) return { json: createException('invalidtoken') };
    if (isFileRequest) return readFile(path);

    const body = JSON.stringify(callWebService(student, fields, this.getNowMs()));
    return { json: JSON.parse(body.replaceAll(SAMPLE_CAMPUS_URL, baseUrl)) };
  }

  private issueToken({ username = '', password = '' }: CampusRequest['fields']): object {
    const account = findSampleAccount(username, password);
    if (!account) return { error: 'Invalid login', errorcode: 'invalidlogin' };
    const token = `${LOCAL_TOKEN_PREFIX}-${account.campusUserId}`;
    if (!this.studentByToken.has(token)) {
      this.studentByToken.set(token, { account, campus: new SampleCampus(this.getNowMs()) });
    }
    this.validTokens.add(token);
    return { token };
  }
}
