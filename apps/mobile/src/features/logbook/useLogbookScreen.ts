import { useDeferredValue, useMemo, useState } from 'react';
import { useToday } from '../../platform/useToday';
import { useDrones } from '../drones/drones.store';
import { calculateTotalsByDrone, type FlightTotals, sumDurationMin } from '../flights/flight.rules';
import { useCompletedFlights } from '../flights/flights.store';
import { usePilotProfile } from '../settings/settings.store';
import {
  calculateMonthlyMinutes,
  EMPTY_FILTER,
  filterFlights,
  groupByMonth,
  type LogbookFilter,
  type LogbookItem,
  toLogbookItems,
} from './logbook.rules';

/** Totals of the flights that match the filter. */
export interface LogbookTotals extends FlightTotals {
  /** Most flight time first. */
  drones: { droneId: string; durationMin: number }[];
  monthlyMinutes: number[];
  /** 0 while the filter hides flights. */
  priorFlightMin: number;
}

interface LogbookViewModel {
  status: 'empty' | 'ready';
  items: LogbookItem[];
  totals: LogbookTotals;
  filter: LogbookFilter;
  isSearchOpen: boolean;
  changeFilter: (changes: Partial<LogbookFilter>) => void;
  toggleSearch: () => void;
}

export function useLogbookScreen(): LogbookViewModel {
  const allFlights = useCompletedFlights();
  const drones = useDrones();
  const { priorFlightMin } = usePilotProfile();
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const deferredFilter = useDeferredValue(filter);

  const content = useMemo(() => {
    const flights = filterFlights(allFlights, drones, deferredFilter);
    const flightsByMonthIndex = groupByMonth(flights);
    const totals: LogbookTotals = {
      flightCount: flights.length,
      durationMin: sumDurationMin(flights),
      drones: [...calculateTotalsByDrone(flights)]
        .map(([droneId, { durationMin }]) => ({ droneId, durationMin }))
        .sort((first, second) => second.durationMin - first.durationMin),
      monthlyMinutes: calculateMonthlyMinutes(
        flightsByMonthIndex,
        deferredFilter.dateRange.toDate ?? today,
      ),
      priorFlightMin: flights.length === allFlights.length ? priorFlightMin : 0,
    };
    return { items: toLogbookItems(flightsByMonthIndex), totals };
  }, [allFlights, drones, deferredFilter, priorFlightMin, today]);

  function changeFilter(changes: Partial<LogbookFilter>): void {
    setFilter((previous) => ({ ...previous, ...changes }));
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    changeFilter({ query: '' });
  }

  return {
    ...content,
    status: allFlights.length === 0 ? 'empty' : 'ready',
    filter,
    isSearchOpen,
    changeFilter,
    toggleSearch,
  };
}
