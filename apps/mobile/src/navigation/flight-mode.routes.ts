export type FlightModeRoutes = {
  FlightClosing: { flightId: string };
};
