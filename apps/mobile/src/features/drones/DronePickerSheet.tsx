import { Button, OptionsSheet } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDrones } from './drones.store';
import { droneStrings } from './drones.strings';
import { useDroneSummary } from './useDroneSummary';

interface DronePickerSheetProps {
  isOpen: boolean;
  /** An archived drone is listed only while it is selected. */
  selectedDroneId: string | null;
  onSelect: (droneId: string) => void;
  onClose: () => void;
}

export function DronePickerSheet({
  isOpen,
  selectedDroneId,
  onSelect,
  onClose,
}: DronePickerSheetProps): ReactNode {
  const t = useStrings(droneStrings);
  const navigation = useAppNavigation();
  const summarizeDrone = useDroneSummary();
  const drones = useDrones().filter((drone) => !drone.archived || drone.id === selectedDroneId);

  function openDroneForm(): void {
    onClose();
    navigation.navigate('DroneForm');
  }

  return (
    <OptionsSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(drones.length > 0 ? 'chooseDrone' : 'emptyTitle')}
      subtitle={drones.length > 0 ? undefined : t('emptyMessage')}
      options={drones.map((drone) => ({
        value: drone.id,
        label: drone.name,
        description: summarizeDrone(drone),
        icon: 'quadcopter',
      }))}
      value={selectedDroneId}
      onChange={onSelect}
      footer={<Button label={t('addDrone')} icon="plus" variant="tint" onPress={openDroneForm} />}
    />
  );
}
