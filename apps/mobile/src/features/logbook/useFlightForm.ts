import { zodResolver } from '@hookform/resolvers/zod';
import { toLocalDate } from '@hoverbook/core/time';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useSaveAction } from '../../components/useSaveAction';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { getDeviceTimeZone } from '../../platform/device-time-zone';
import { useDependencies } from '../../platform/useDependencies';
import { pickChangedFields } from '../../storage/changed-fields';
import { useCollection, useRecord } from '../../storage/useDatabase';
import { useActiveDrone } from '../drones/drones.store';
import { createFlightContent } from '../flights/flight.rules';
import { type Flight, flightCollection } from '../flights/flight.schema';
import type { NamedLocation } from '../locations/location.schema';
import {
  applyFlightEdit,
  applyLocation,
  createFlightFormSchema,
  createPastFlightValues,
  type FlightFormValues,
  toFlightFields,
  toFlightFormValues,
} from './flight-form.rules';
import { logbookStrings } from './logbook.strings';

interface FlightForm {
  flight: Flight | undefined;
  control: Control<FlightFormValues>;
  values: FlightFormValues;
  changedValues: Partial<FlightFormValues>;
  errors: FieldErrors<FlightFormValues>;
  changeValues: (changes: Partial<FlightFormValues>) => void;
  changeLocation: (location: NamedLocation) => void;
  changeTakeOff: (startMs: number) => void;
  submitForm: () => void;
}

/** Edits a flight, or adds a past flight if `flightId` is undefined. */
export function useFlightForm(flightId: string | undefined): FlightForm {
  const t = useStrings(logbookStrings);
  const formatter = useFormatter();
  const { createId, getNowMs } = useDependencies();
  const flights = useCollection(flightCollection);
  const activeDrone = useActiveDrone();
  const save = useSaveAction();
  const storedFlight = useRecord(flightCollection, flightId);
  const [initialFlight] = useState(storedFlight);
  // If a sync deletes the flight while the form is open, saving restores it under the same id.
  const flight = storedFlight ?? initialFlight;
  const isNew = flight === undefined;
  const [newFlightId] = useState(createId);
  const [defaultValues] = useState(() =>
    isNew
      ? createPastFlightValues(activeDrone?.id ?? '', getDeviceTimeZone(), getNowMs())
      : toFlightFormValues(flight),
  );
  const schema = createFlightFormSchema(formatter, defaultValues, {
    nowMs: getNowMs(),
    isLocationRequired: isNew,
  });
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { errors, isDirty, isSubmitted } = form.formState;
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  const leaveScreen = useDiscardGuard(isDirty);

  function changeValues(changes: Partial<FlightFormValues>): void {
    form.setValues(changes, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  /** Landing moves with take-off, except when only the time of a recorded flight is corrected. */
  function changeTakeOff(startMs: number): void {
    const isSameDay =
      toLocalDate(startMs, values.timeZone) === toLocalDate(values.startMs, values.timeZone);
    const shiftMs = isSameDay && !isNew ? 0 : startMs - values.startMs;
    changeValues({ startMs, endMs: values.endMs + shiftMs });
  }

  function writeFlight(validValues: FlightFormValues): Flight {
    return isNew
      ? flights.save({ id: newFlightId, ...createFlightContent(toFlightFields(validValues)) })
      : flights.save(applyFlightEdit(flight, pickChangedFields(defaultValues, validValues)));
  }

  async function saveFlight(validValues: FlightFormValues): Promise<void> {
    const isSaved = await save(() => writeFlight(validValues), { successMessage: t('saved') });
    if (isSaved) leaveScreen();
  }

  return {
    flight,
    control: form.control,
    values,
    changedValues: pickChangedFields(defaultValues, values),
    errors,
    changeValues,
    changeLocation: (location) =>
      changeValues(applyLocation(values, location, { keepsWallClock: isNew })),
    changeTakeOff,
    submitForm: () => void form.handleSubmit(saveFlight)(),
  };
}
