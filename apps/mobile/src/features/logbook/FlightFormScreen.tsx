import { MINUTE_MS } from '@hoverbook/core/time';
import { Button, Field, ListCard, SelectField, Stepper } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { DateTimeField } from '../../components/DateTimeField';
import { FormTextField } from '../../components/FormFields';
import { Screen } from '../../components/Screen';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useNow } from '../../platform/useNow';
import { useRecord } from '../../storage/useDatabase';
import { droneCollection } from '../drones/drone.schema';
import { DronePickerSheet } from '../drones/DronePickerSheet';
import { MAX_BATTERY_COUNT } from '../flights/flight.rules';
import { flightStrings } from '../flights/flights.strings';
import { OperationTypeChips } from '../flights/OperationTypeChips';
import { LocationField } from '../locations/LocationField';
import { SnapshotWarning } from './components/SnapshotWarning';
import { toFlightFields } from './flight-form.rules';
import { logbookStrings } from './logbook.strings';
import { useFlightForm } from './useFlightForm';

export function FlightFormScreen({ route }: ScreenProps<'FlightForm'>): ReactNode {
  const t = useStrings(logbookStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const form = useFlightForm(route.params?.flightId);
  const { flight, control, values, errors, changeValues, changeLocation, changeTakeOff } = form;
  const drone = useRecord(droneCollection, values.droneId);
  const [isDroneSheetOpen, setIsDroneSheetOpen] = useState(false);
  const { startMs, endMs, timeZone } = values;
  const durationHint =
    endMs > startMs
      ? t('durationHint', {
          duration: formatter.formatDuration(toFlightFields(values).durationMin),
        })
      : undefined;

  return (
    <Screen
      title={t(flight ? 'editFlight' : 'addPastFlight')}
      footer={
        <>
          {flight && <SnapshotWarning flight={flight} changes={form.changedValues} />}
          <Button label={t('saveFlight')} onPress={form.submitForm} />
        </>
      }
    >
      <SelectField
        label={t('drone')}
        icon="quadcopter"
        value={drone?.name ?? null}
        placeholder={t('chooseDrone')}
        error={errors.droneId?.message}
        onPress={() => setIsDroneSheetOpen(true)}
      />
      <LocationField
        label={t('location')}
        value={values.location}
        error={errors.location?.message}
        onChange={changeLocation}
      />
      <FormTextField control={control} name="placeName" label={t('siteName')} />
      <DateTimeField
        label={tFlight('takeOff')}
        mode="datetime"
        value={startMs}
        timeZone={timeZone}
        maxMs={nowMs}
        hint={t('siteTime', { offset: formatter.formatUtcOffset(startMs, timeZone) })}
        onChange={changeTakeOff}
      />
      <DateTimeField
        label={tFlight('landing')}
        mode="datetime"
        value={endMs}
        timeZone={timeZone}
        maxMs={nowMs}
        hint={durationHint}
        error={errors.endMs?.message}
        onChange={(epochMs) => changeValues({ endMs: epochMs })}
      />
      <Field label={tFlight('operationType')}>
        <OperationTypeChips
          value={values.operationType}
          onChange={(operationType) => changeValues({ operationType })}
        />
      </Field>
      <ListCard>
        <Stepper
          label={tFlight('batteries')}
          value={values.batteries}
          min={0}
          max={MAX_BATTERY_COUNT}
          onChange={(batteries) => changeValues({ batteries })}
        />
      </ListCard>
      <FormTextField control={control} name="remarks" label={tFlight('remarks')} multiline />
      <DronePickerSheet
        isOpen={isDroneSheetOpen}
        selectedDroneId={values.droneId}
        onSelect={(droneId) => changeValues({ droneId })}
        onClose={() => setIsDroneSheetOpen(false)}
      />
    </Screen>
  );
}
