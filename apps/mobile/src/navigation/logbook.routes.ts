export type LogbookRoutes = {
  FlightDetail: { flightId: string };
  FlightForm: { flightId?: string } | undefined;
};
