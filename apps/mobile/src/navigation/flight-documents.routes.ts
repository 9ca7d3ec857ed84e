export type FlightDocumentsRoutes = {
  LogbookExport: undefined;
  FlightStory: { flightId: string };
};
