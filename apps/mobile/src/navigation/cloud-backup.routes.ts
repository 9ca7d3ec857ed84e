export type CloudBackupRoutes = {
  CloudBackup: undefined;
};
