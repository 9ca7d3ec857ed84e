import type { ForecastSource } from '@hoverbook/core/forecast';
import { SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import { z } from 'zod';
import { createForecastHttpClient } from './forecast-http.client';

const DEFAULT_BASE_URL = 'https://services.swpc.noaa.gov';
const FORECAST_PATH = '/products/noaa-planetary-k-index-forecast.json';
/** Short, because the weather forecast is shown only after this request settles. */
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

const responseSchema = z
  .array(
    z.object({
      /** UTC, although it has no suffix. */
      time_tag: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/),
      kp: z.number().min(0).max(9).nullable(),
    }),
  )
  .min(1);

export function createNoaaKpClient(baseUrl?: string | null): Pick<ForecastSource, 'fetchKpBins'> {
  const httpClient = createForecastHttpClient(baseUrl || DEFAULT_BASE_URL, REQUEST_TIMEOUT_MS);
  return {
    async fetchKpBins() {
      const response = await httpClient.get<unknown>(FORECAST_PATH);
      return responseSchema
        .parse(response.data)
        .flatMap(({ time_tag: timeTag, kp }) =>
          kp === null ? [] : [{ time: toIsoInstant(`${timeTag}Z`), kp }],
        );
    },
  };
}
