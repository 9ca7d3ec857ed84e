export type AgroRoutes = {
  AgroReport: { flightId: string };
};
