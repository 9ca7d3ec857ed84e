import type { WeatherRoutes } from '../../navigation/weather.routes';
import type { ScreenTable } from '../../navigation/screen-table';

export const weatherScreens: ScreenTable<WeatherRoutes> = {};
