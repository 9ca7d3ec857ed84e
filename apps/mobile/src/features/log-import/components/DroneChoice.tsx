import { List, ListRow } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DronePickerSheet } from '../../drones/DronePickerSheet';
import { useDroneById } from '../../drones/drones.store';
import { getFullModelName } from '../drone-match.rules';
import { importStrings } from '../import-screen.strings';
import type { PlanEditorProps } from './plan-editor';

export function DroneChoice({ plan, onChoose }: PlanEditorProps): ReactNode {
  const t = useStrings(importStrings);
  const navigation = useAppNavigation();
  const droneById = useDroneById();
  const [isOpen, setIsOpen] = useState(false);
  const { aircraft } = plan.candidate;
  const drone = droneById.get(plan.flight.droneId);
  const model = getFullModelName(aircraft);

  /** A log has no weather limits, so the drone is created only through its form. */
  function openDroneForm(): void {
    navigation.navigate('DroneForm', { model: model ?? '', serialNumber: aircraft.serial ?? '' });
  }

  return (
    <>
      <List>
        {!drone && (
          <ListRow
            icon="plus"
            tone="warning"
            title={model === null ? t('createUnknownDrone') : t('createDrone', { model })}
            subtitle={t('unmatchedDrone')}
            onPress={openDroneForm}
          />
        )}
        {droneById.size > 0 && (
          <ListRow
            icon="quadcopter"
            title={drone?.name ?? t('chooseDrone')}
            subtitle={drone && t('drone')}
            onPress={() => setIsOpen(true)}
          />
        )}
      </List>
      {isOpen && (
        <DronePickerSheet
          isOpen
          selectedDroneId={drone?.id ?? null}
          onSelect={(droneId) => onChoose({ droneId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
