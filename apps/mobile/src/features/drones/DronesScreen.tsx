import { Button, EmptyState, ListCard, ListRow, SectionHeader, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/Screen';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { DroneActionSheet } from './components/DroneActionSheet';
import { DroneCard } from './components/DroneCard';
import { type Drone, droneCollection } from './drone.schema';
import { useActiveDrone, useDrones } from './drones.store';
import { droneStrings } from './drones.strings';
import { useDroneSummary } from './useDroneSummary';

export function DronesScreen({ navigation }: ScreenProps<'Drones'>): ReactNode {
  const t = useStrings(droneStrings);
  const drones = useDrones();
  const activeDrone = useActiveDrone();
  const summarizeDrone = useDroneSummary();
  const [selectedDrone, setSelectedDrone] = useState<Drone | null>(null);
  const archivedDrones = drones.filter((drone) => drone.archived);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('addDrone')}
          icon="plus"
          onPress={() => navigation.navigate('DroneForm')}
        />
      }
    >
      <UnreadableRecordsNotice collections={[droneCollection]} />
      {drones.length === 0 && (
        <EmptyState icon="quadcopter" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {drones
        .filter((drone) => !drone.archived)
        .map((drone) => (
          <DroneCard
            key={drone.id}
            drone={drone}
            summary={summarizeDrone(drone)}
            isActive={drone.id === activeDrone?.id}
            onPress={() => setSelectedDrone(drone)}
          />
        ))}
      {archivedDrones.length > 0 && (
        <>
          <SectionHeader title={t('archived')} size="small" />
          <ListCard>
            {archivedDrones.map((drone) => (
              <ListRow
                key={drone.id}
                icon="archive-outline"
                title={drone.name}
                subtitle={summarizeDrone(drone)}
                onPress={() => setSelectedDrone(drone)}
              />
            ))}
          </ListCard>
          <Text variant="caption" color="tertiary">
            {t('archivedNote')}
          </Text>
        </>
      )}
      {selectedDrone && (
        <DroneActionSheet
          drone={selectedDrone}
          isActive={selectedDrone.id === activeDrone?.id}
          onClose={() => setSelectedDrone(null)}
        />
      )}
    </Screen>
  );
}
