import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useSaveAction } from '../../components/useSaveAction';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { DronesRoutes } from '../../navigation/drones.routes';
import { useDependencies } from '../../platform/useDependencies';
import { pickChangedFields } from '../../storage/changed-fields';
import { useDatabase } from '../../storage/useDatabase';
import {
  createDroneFormSchema,
  type DroneFields,
  type DroneFormValues,
  toDroneFormValues,
} from './drone-form.rules';
import { findPresetByModel, getShortModelName, toDroneLimits } from './drone-preset.rules';
import type { DronePreset } from './drone-presets';
import { type Drone, droneCollection } from './drone.schema';
import { addDrone } from './drones.service';
import { droneStrings } from './drones.strings';

interface DroneForm {
  control: Control<DroneFormValues, unknown, DroneFields>;
  appliedPreset: DronePreset | undefined;
  applyPreset: (preset: DronePreset) => void;
  submitForm: () => void;
}

export function useDroneForm(
  drone: Drone | undefined,
  { model = '', serialNumber }: DronesRoutes['DroneForm'] = {},
): DroneForm {
  const t = useStrings(droneStrings);
  const formatter = useFormatter();
  const database = useDatabase();
  const { createId, getNowMs } = useDependencies();
  const save = useSaveAction();
  const [newDroneId] = useState(createId);
  const [initialDrone] = useState(drone);
  const [appliedPreset, setAppliedPreset] = useState(() => findPresetByModel(model));
  const [defaultValues] = useState(() => {
    const limits = appliedPreset && toDroneLimits(appliedPreset);
    return toDroneFormValues(drone ?? { name: model, model, serialNumber, ...limits }, formatter);
  });
  const form = useForm({ defaultValues, resolver: zodResolver(createDroneFormSchema(formatter)) });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function applyPreset(preset: DronePreset): void {
    const values = form.getValues();
    const suggestedName = appliedPreset && getShortModelName(appliedPreset);
    const hasCustomName = values.name !== '' && values.name !== suggestedName;
    const fields = {
      ...toDroneLimits(preset),
      name: hasCustomName ? values.name : getShortModelName(preset),
      serialNumber: values.serialNumber,
    };
    form.reset(toDroneFormValues(fields, formatter), { keepDefaultValues: true });
    setAppliedPreset(preset);
  }

  async function saveDrone(fields: DroneFields): Promise<void> {
    const drones = database.getCollection(droneCollection);
    const isSaved = await save(
      () =>
        initialDrone
          ? drones.update(initialDrone.id, pickChangedFields(initialDrone, fields))
          : addDrone(database, newDroneId, fields, getNowMs()),
      { successMessage: t('saved') },
    );
    if (isSaved) leaveScreen();
  }

  return {
    control: form.control,
    appliedPreset,
    applyPreset,
    submitForm: () => void form.handleSubmit(saveDrone)(),
  };
}
