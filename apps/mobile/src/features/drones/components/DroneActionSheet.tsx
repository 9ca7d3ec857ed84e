import { ActionSheet, type SheetAction, useConfirm } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDatabase } from '../../../storage/useDatabase';
import { activeDroneIdValue, type Drone, droneCollection } from '../drone.schema';
import { findArchiveReason } from '../drones.service';
import { droneStrings } from '../drones.strings';

interface DroneActionSheetProps {
  drone: Drone;
  isActive: boolean;
  onClose: () => void;
}

export function DroneActionSheet({ drone, isActive, onClose }: DroneActionSheetProps): ReactNode {
  const t = useStrings(droneStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const database = useDatabase();
  const save = useSaveAction();
  const confirm = useConfirm();
  const drones = database.getCollection(droneCollection);

  async function deleteOrArchiveDrone(): Promise<void> {
    const archiveReason = findArchiveReason(database, drone.id);
    const isConfirmed = await confirm({
      title: t(archiveReason ? 'archiveTitle' : 'deleteTitle', { name: drone.name }),
      message: t(archiveReason ? `archiveReason.${archiveReason}` : 'deleteMessage'),
      confirmLabel: archiveReason ? t('archive') : tCommon('delete'),
      isDestructive: !archiveReason,
    });
    if (!isConfirmed) return;
    if (archiveReason) {
      await save(() => drones.update(drone.id, { archived: true }), {
        successMessage: t('archivedToast'),
      });
    } else {
      await save(() => drones.remove(drone.id), { successMessage: t('deleted') });
    }
  }

  const editAction: SheetAction = {
    label: tCommon('edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('DroneForm', { droneId: drone.id }),
  };
  const restoreAction: SheetAction = {
    label: t('restore'),
    icon: 'archive-arrow-up-outline',
    onPress: () =>
      save(() => drones.update(drone.id, { archived: false }), { successMessage: t('restored') }),
  };
  const activateAction: SheetAction = {
    label: t('makeActive'),
    icon: 'check-circle-outline',
    onPress: () => save(() => database.getValue(activeDroneIdValue).set(drone.id)),
  };
  const deleteAction: SheetAction = {
    label: tCommon('delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deleteOrArchiveDrone,
  };

  function listActions(): SheetAction[] {
    if (drone.archived) return [restoreAction, editAction];
    return isActive ? [editAction, deleteAction] : [activateAction, editAction, deleteAction];
  }

  return <ActionSheet isOpen onClose={onClose} title={drone.name} actions={listActions()} />;
}
