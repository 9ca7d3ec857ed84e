import type { ReactNode } from 'react';
import { useSaveAction } from '../../components/useSaveAction';
import { useDatabase } from '../../storage/useDatabase';
import { activeDroneIdValue } from './drone.schema';
import { DronePickerSheet } from './DronePickerSheet';
import { useActiveDrone } from './drones.store';

interface ActiveDroneSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ActiveDroneSheet(props: ActiveDroneSheetProps): ReactNode {
  const database = useDatabase();
  const save = useSaveAction();
  const activeDrone = useActiveDrone();
  return (
    <DronePickerSheet
      {...props}
      selectedDroneId={activeDrone?.id ?? null}
      onSelect={(droneId) => save(() => database.getValue(activeDroneIdValue).set(droneId))}
    />
  );
}
