import { useMemo } from 'react';
import { useRecords, useStoredValue } from '../../storage/useDatabase';
import { activeDroneIdValue, type Drone, droneCollection } from './drone.schema';

/** Returns every drone, archived ones included, oldest first. */
export function useDrones(): readonly Drone[] {
  const drones = useRecords(droneCollection);
  return useMemo(
    () =>
      [...drones].sort(
        (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
    [drones],
  );
}

export function useDroneById(): ReadonlyMap<string, Drone> {
  const drones = useRecords(droneCollection);
  return useMemo(() => new Map(drones.map((drone) => [drone.id, drone])), [drones]);
}

/** Returns the selected drone, or the oldest unarchived one if it was archived or deleted. */
export function useActiveDrone(): Drone | null {
  const [activeDroneId] = useStoredValue(activeDroneIdValue);
  const unarchivedDrones = useDrones().filter((drone) => !drone.archived);
  return (
    unarchivedDrones.find((drone) => drone.id === activeDroneId) ?? unarchivedDrones[0] ?? null
  );
}
