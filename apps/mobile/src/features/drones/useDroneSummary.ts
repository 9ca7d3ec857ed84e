import { preventLineBreaks } from '@hoverbook/core/text';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useTotalsByDrone } from '../flights/flights.store';
import type { Drone } from './drone.schema';
import { droneStrings } from './drones.strings';

/** Returns a function that describes a drone in one line: "249 g · 31 h 10 min flown". */
export function useDroneSummary(): (drone: Drone) => string {
  const t = useStrings(droneStrings);
  const formatter = useFormatter();
  const totalsByDroneId = useTotalsByDrone();
  return (drone) => {
    const totals = totalsByDroneId.get(drone.id);
    const flightTime = totals
      ? t('flown', { duration: preventLineBreaks(formatter.formatDuration(totals.durationMin)) })
      : t('notFlown');
    return `${formatter.formatWeight(drone.weightG)} · ${flightTime}`;
  };
}
