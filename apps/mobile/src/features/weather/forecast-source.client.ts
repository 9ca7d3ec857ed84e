import type { ForecastSource } from '@hoverbook/core/forecast';
import { createNoaaKpClient } from './noaa-kp.client';
import { createOpenMeteoClient, type OpenMeteoOptions } from './open-meteo.client';

interface ForecastSourceOptions extends OpenMeteoOptions {
  kpBaseUrl?: string | null;
}

/** Reads weather from Open-Meteo and Kp from NOAA SWPC. An empty option selects its default. */
export function createForecastSource(options: ForecastSourceOptions = {}): ForecastSource {
  return { ...createOpenMeteoClient(options), ...createNoaaKpClient(options.kpBaseUrl) };
}
