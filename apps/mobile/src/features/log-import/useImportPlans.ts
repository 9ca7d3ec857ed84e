import { useMemo, useState } from 'react';
import { useDependencies } from '../../platform/useDependencies';
import { useRecords } from '../../storage/useDatabase';
import { useActiveDrone, useDrones } from '../drones/drones.store';
import { flightCollection } from '../flights/flight.schema';
import { type ImportChoice, planImports, type PlannedImport } from './import-plan.rules';
import type { LogCandidate } from './log-candidate.rules';
import { logImportCollection } from './log-import.schema';

/** Plans again whenever the logbook changes, such as after the pilot adds the log's drone. */
export function useImportPlans(
  candidates: readonly LogCandidate[],
  choiceByLogId: Readonly<Record<string, ImportChoice>>,
  defaultFlightId: string | undefined,
): readonly PlannedImport[] {
  const { files, getNowMs } = useDependencies();
  const logs = useRecords(logImportCollection);
  const flights = useRecords(flightCollection);
  const drones = useDrones();
  const defaultDroneId = useActiveDrone()?.id;
  const [defaultStartMs] = useState(getNowMs);

  return useMemo(
    () =>
      planImports(candidates, choiceByLogId, {
        logs,
        flights,
        drones,
        defaultDroneId,
        defaultFlightId,
        defaultStartMs,
        hasSamplesFile: (path) => files.exists(path),
      }),
    [
      candidates,
      choiceByLogId,
      logs,
      flights,
      drones,
      defaultDroneId,
      defaultFlightId,
      defaultStartMs,
      files,
    ],
  );
}
