import type { WeatherRoutes } from '../../navigation/weather.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { WeatherScreen } from './WeatherScreen';

export const weatherScreens: ScreenTable<WeatherRoutes> = { Weather: { component: WeatherScreen } };
