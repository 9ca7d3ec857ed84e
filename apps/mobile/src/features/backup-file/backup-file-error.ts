export type BackupFileProblem = 'foreign' | 'damaged' | 'newer' | 'tooLarge' | 'flightInProgress';

/** A problem that is detected before anything on the device changes. */
export class BackupFileError extends Error {
  constructor(
    readonly problem: BackupFileProblem,
    message: string,
  ) {
    super(message);
  }
}
