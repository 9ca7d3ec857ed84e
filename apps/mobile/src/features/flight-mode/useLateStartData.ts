import { useEffect } from 'react';
import { useSaveAction } from '../../components/useSaveAction';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase, useStoredValue } from '../../storage/useDatabase';
import type { Flight } from '../flights/flight.schema';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import { isWithinStartDelay } from './flight-mode.rules';
import { unconfirmedSiteStartAtValue } from './flight-mode.schema';
import { confirmSite, fillMissingSnapshots, type SiteData } from './flight-mode.service';

/** Starting waits for nothing, so the GPS fix, forecast and zones are added as they arrive. */
export function useLateStartData(
  flight: Flight,
  { forecast, heightM, zoneSnapshot }: SiteData,
): void {
  const database = useDatabase();
  const { getNowMs } = useDependencies();
  const save = useSaveAction();
  const { coordinates, name, source } = useCurrentLocation();
  const [unconfirmedSiteStartAt] = useStoredValue(unconfirmedSiteStartAtValue);
  const hasLateFix = unconfirmedSiteStartAt === flight.startAt && source === 'gps';

  useEffect(() => {
    if (flight.endAt !== null) return;
    // The snapshots wait for the next render, because this one has the data of the previous site.
    if (hasLateFix && isWithinStartDelay(flight.startAt, getNowMs())) {
      void save(() => confirmSite(database, flight, { ...coordinates, name }));
    } else {
      void save(() => fillMissingSnapshots(database, flight, { forecast, heightM, zoneSnapshot }));
    }
  }, [
    database,
    getNowMs,
    save,
    flight,
    hasLateFix,
    coordinates,
    name,
    forecast,
    heightM,
    zoneSnapshot,
  ]);
}
