import { buildDrone } from '../../../../test/builders';
import type { Drone } from '../../drones/drone.schema';
import { UNBOUNDED_DATE_RANGE } from '../../flights/date-range.rules';
import type { Flight } from '../../flights/flight.schema';
import { EMPTY_PILOT_PROFILE, type PilotProfile } from '../../settings/pilot-profile.schema';
import { selectLogbookPeriod } from '../logbook-period.rules';
import type { LogbookExportInput } from '../logbook.document';

interface LogbookOptions {
  flights: readonly Flight[];
  drones?: readonly Drone[];
  pilot?: Partial<PilotProfile>;
}

export function buildLogbookInput({
  flights,
  drones = [buildDrone()],
  pilot,
}: LogbookOptions): LogbookExportInput {
  return {
    period: selectLogbookPeriod(flights, UNBOUNDED_DATE_RANGE, pilot?.priorFlightMin ?? 0),
    droneById: new Map(drones.map((drone) => [drone.id, drone])),
    pilot: { ...EMPTY_PILOT_PROFILE, ...pilot },
    unreadableFlightCount: 0,
  };
}
