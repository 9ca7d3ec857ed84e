export type MoreRoutes = {
  PilotProfile: undefined;
};
