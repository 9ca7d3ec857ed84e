export type ZonesRoutes = {
  Zones: undefined;
};
