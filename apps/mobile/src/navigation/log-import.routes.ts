export type LogImportRoutes = {
  LogImport: { flightId?: string } | undefined;
  Replay: { logImportId: string };
};
