import type { Formatter } from '../../i18n/formatter';
import type { AgroReportTarget } from '../../navigation/agro.routes';
import type { Database } from '../../storage/database';
import { flightCollection } from '../flights/flight.schema';
import { settingsValue } from '../settings/settings.schema';
import {
  createDraftFromReport,
  createNewDraft,
  isDraftOfFlight,
  toConditionValues,
} from './agro-draft.rules';
import { type AgroDraft, agroDraftsValue } from './agro-draft.schema';
import { agroReportCollection } from './agro-report.schema';
import { readFlightSnapshot } from './agro-report.service';
import { getForecastConditions } from './spray-conditions.rules';
import { createReportHistory } from './suggestion.rules';

export interface OpenedDraft {
  draft: AgroDraft;
  /** True if the draft was read from storage. */
  isRestored: boolean;
}

interface DraftEnvironment {
  database: Database;
  formatter: Formatter;
  createId: () => string;
}

function createDraft(
  { database, formatter, createId }: DraftEnvironment,
  { reportId, flightId }: AgroReportTarget,
): AgroDraft | undefined {
  const units = database.getValue(settingsValue).get();
  const reports = database.getCollection(agroReportCollection);
  if (reportId !== undefined) {
    const report = reports.get(reportId);
    return report && createDraftFromReport(report, units, formatter);
  }

  const flight = readFlightSnapshot(database, flightId);
  if (!flight) return undefined;
  const weather = database.getCollection(flightCollection).get(flightId)?.weatherSnapshot ?? null;
  return createNewDraft({
    reportId: createId(),
    flight,
    conditionValues: toConditionValues(getForecastConditions(weather), units, formatter),
    applicatorLicence: createReportHistory(reports.list()).applicatorLicence,
  });
}

/** Returns the stored draft of `target` or a new one, or `null` if `target` does not exist. */
export function openDraft(
  environment: DraftEnvironment,
  target: AgroReportTarget,
): OpenedDraft | null {
  const storedDraft = environment.database
    .getValue(agroDraftsValue)
    .get()
    .find((draft) => draft.reportId === target.reportId || isDraftOfFlight(draft, target.flightId));
  const draft = storedDraft ?? createDraft(environment, target);
  return draft ? { draft, isRestored: storedDraft !== undefined } : null;
}
