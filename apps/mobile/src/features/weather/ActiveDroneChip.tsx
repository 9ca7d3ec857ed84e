import { Chip } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { ActiveDroneSheet } from '../drones/ActiveDroneSheet';
import type { Drone } from '../drones/drone.schema';
import { weatherStrings } from './weather.strings';

/** Names the drone that the verdict is for, and lets the pilot select another. */
export function ActiveDroneChip({
  drone,
  hasMenu,
}: {
  drone: Drone;
  hasMenu?: boolean;
}): ReactNode {
  const t = useStrings(weatherStrings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        icon="quadcopter"
        label={drone.name}
        aria-label={t('changeDrone', { name: drone.name })}
        hasMenu={hasMenu}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActiveDroneSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
