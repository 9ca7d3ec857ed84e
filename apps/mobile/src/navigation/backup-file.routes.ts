export type BackupFileRoutes = {
  BackupFile: undefined;
};
