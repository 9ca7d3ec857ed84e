/** A flight's report, or the report or draft with an id. */
export type AgroReportTarget =
  { flightId: string; reportId?: undefined } | { reportId: string; flightId?: undefined };

export type AgroRoutes = {
  AgroReports: undefined;
  AgroReport: AgroReportTarget;
  AgroReportForm: { reportId: string };
};
