export type LocationsRoutes = {
  LocationPicker: undefined;
};
