export type MoreRoutes = {
  PilotProfile: undefined;
  Units: undefined;
  DataSources: undefined;
  Privacy: undefined;
  DeleteLocalData: undefined;
};
