import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { deleteFlight } from './flight-deletion.service';

export function useDeleteFlight(): (flightId: string) => Promise<void> {
  const database = useDatabase();
  const { files } = useDependencies();
  return (flightId) => deleteFlight(database, files, flightId);
}
