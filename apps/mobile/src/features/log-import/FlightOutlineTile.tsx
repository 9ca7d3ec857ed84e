import type { ReactNode } from 'react';
import { OutlineTile } from './components/OutlineTile';
import { useFlightLogFigures } from './log-import.store';

interface FlightOutlineTileProps {
  flightId: string;
  /** Shown for a flight without a track. */
  fallback: ReactNode;
}

export function FlightOutlineTile({ flightId, fallback }: FlightOutlineTileProps): ReactNode {
  const outline = useFlightLogFigures(flightId)?.outline ?? [];
  return outline.length > 0 ? <OutlineTile outline={outline} /> : fallback;
}
