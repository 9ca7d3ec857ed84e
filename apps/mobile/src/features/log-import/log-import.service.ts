import type { FileStore } from '../../platform/file-store';
import type { Database } from '../../storage/database';
import { flightCollection } from '../flights/flight.schema';
import { linkLogToFlight } from './flight-link.rules';
import type { PlannedImport } from './import-plan.rules';
import { sortLogsByStart } from './log-figures.rules';
import { type LogImport, logImportCollection } from './log-import.schema';

/** A file without a record only takes up space, so a failed removal is not an error. */
async function removeUnusedFile(files: FileStore, path: string | null | undefined): Promise<void> {
  if (path) await files.remove(path).catch(() => undefined);
}

/**
 * Writes the samples, then the flight, then the log. After an interruption the flight can exist
 * without its log; importing the file again then suggests that flight instead of creating another.
 */
export async function saveImport(
  database: Database,
  files: FileStore,
  plan: PlannedImport,
): Promise<void> {
  const { log } = plan;
  const logs = database.getCollection(logImportCollection);
  const flights = database.getCollection(flightCollection);
  if (log.samplesPath) await files.write(log.samplesPath, plan.candidate.samplesBytes);

  const replacedPath = logs.get(log.id)?.samplesPath;
  try {
    flights.save(linkLogToFlight(flights.get(log.flightId) ?? plan.flight, logs.list(), log));
    logs.save(log);
  } catch (error) {
    await removeUnusedFile(files, log.samplesPath);
    throw error;
  }
  if (replacedPath !== log.samplesPath) await removeUnusedFile(files, replacedPath);
}

/** Removes `log` and its samples. The flight stays in the logbook with its times. */
export async function removeLog(
  database: Database,
  files: FileStore,
  log: LogImport,
): Promise<void> {
  const logs = database.getCollection(logImportCollection);
  const flights = database.getCollection(flightCollection);
  if (flights.get(log.flightId)?.logImportId === log.id) {
    const otherLogs = logs
      .list()
      .filter(({ id, flightId }) => flightId === log.flightId && id !== log.id);
    flights.update(log.flightId, { logImportId: sortLogsByStart(otherLogs)[0]?.id ?? null });
  }
  logs.remove(log.id);
  await removeUnusedFile(files, log.samplesPath);
}
