import { type AxiosError, type AxiosInstance, create, HttpStatusCode } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

const RETRY_COUNT = 2;

function isTransientError({ response }: AxiosError): boolean {
  return (
    response === undefined ||
    response.status === HttpStatusCode.TooManyRequests ||
    response.status >= HttpStatusCode.InternalServerError
  );
}

/**
 * `timeoutMs` bounds all attempts of a request together, so a `Retry-After` beyond it rejects
 * immediately.
 */
export function createForecastHttpClient(baseUrl: string, timeoutMs: number): AxiosInstance {
  const httpClient = create({ baseURL: baseUrl, timeout: timeoutMs });
  axiosRetry(httpClient, {
    retries: RETRY_COUNT,
    retryCondition: isTransientError,
    retryDelay: exponentialDelay,
  });
  return httpClient;
}
