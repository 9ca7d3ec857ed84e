export type ChecklistsRoutes = {
  Checklists: undefined;
};
