export type TrafficRoutes = {
  Traffic: undefined;
};
