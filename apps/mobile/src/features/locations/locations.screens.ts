import type { LocationsRoutes } from '../../navigation/locations.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { LocationPickerScreen } from './LocationPickerScreen';

export const locationsScreens: ScreenTable<LocationsRoutes> = {
  LocationPicker: { component: LocationPickerScreen },
};
