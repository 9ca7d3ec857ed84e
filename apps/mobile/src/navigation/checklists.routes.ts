export type ChecklistsRoutes = {
  Checklists: undefined;
  /** `flightId` is `null` for a pre-flight run, which is attached at take-off. */
  ChecklistRun: { templateId: string; flightId: string | null };
  ChecklistRecord: { runId: string };
  ChecklistEditor: { templateId: string };
};
