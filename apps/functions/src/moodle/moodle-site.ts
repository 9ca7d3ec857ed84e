import { CampusError } from '@hoverbook/core/campus-error';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_RESPONSE_BYTES = 16_000_000;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const FILE_SCRIPT_PATTERN = /^(?:\/webservice)?\/pluginfile\.php(\/.+)$/;

interface RequestLimits {
  timeoutMs?: number;
  /** Aborts every pending and later request. */
  deadline?: AbortSignal;
}

/** The configured campus. It is the only destination of a request that carries a secret. */
export class MoodleSite {
  /** Has no trailing slash. */
  readonly baseUrl: string;

  constructor(
    campusUrl: string,
    private readonly limits: RequestLimits = {},
  ) {
    const { protocol, hostname, origin, pathname } = new URL(campusUrl);
    if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
      throw new RangeError(`campusUrl (${campusUrl}) does not use HTTPS`);
    }
    this.baseUrl = origin + pathname.replace(/\/+$/, '');
  }

  /** Returns the part of `url` after `pluginfile.php`, or `null` if it is not a campus file. */
  getFilePath(url: string): string | null {
    const { origin, pathname } = new URL(url);
    const location = origin + pathname;
    if (!location.startsWith(`${this.baseUrl}/`)) return null;
    return FILE_SCRIPT_PATTERN.exec(location.slice(this.baseUrl.length))?.[1] ?? null;
  }

  /** Follows no redirect. A rejection holds nothing of the request but its path. */
  async sendRequest<T>(path: string, config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
    try {
      return await axios.request<T>({
        ...config,
        url: this.baseUrl + path,
        timeout: this.limits.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: this.limits.deadline,
        maxContentLength: MAX_RESPONSE_BYTES,
        maxRedirects: 0,
      });
    } catch (error) {
      const cause = isAxiosError(error) ? (error.response?.status ?? error.code) : 'unknown';
      throw new CampusError('campus-unavailable', `Request to ${path} failed (${cause})`);
    }
  }

  /** Encodes nested `fields` as PHP does, such as `args[0][name]`. */
  async postForm(path: string, fields: object): Promise<unknown> {
    const response = await this.sendRequest(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      formSerializer: { indexes: true },
      data: fields,
    });
    return response.data;
  }
}
