import { Callout, CheckboxRow, ListCard, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DateTimeField } from '../../../components/DateTimeField';
import { useStrings } from '../../../i18n/useLocale';
import { flightStrings } from '../../flights/flights.strings';
import { getLatestLandingMs, type LandedFlight, wasClockSetBack } from '../closing-form.rules';
import { closingStrings } from '../closing.strings';
import type { ClosingForm } from '../useClosingForm';

export function LandingTimeFields({
  flight,
  form,
}: {
  flight: LandedFlight;
  form: ClosingForm;
}): ReactNode {
  const t = useStrings(closingStrings);
  const tFlight = useStrings(flightStrings);
  const landing = useController({ control: form.control, name: 'endMs' });
  const confirmation = useController({ control: form.control, name: 'isLandingConfirmed' });
  const reason = wasClockSetBack(flight) ? 'clockChange' : 'longFlight';

  function changeLandingTime(endMs: number): void {
    landing.field.onChange(endMs);
    confirmation.field.onChange(true);
    void form.trigger('endMs');
  }

  return (
    <>
      <Callout
        icon="clock-alert-outline"
        title={t(`${reason}Title`)}
        message={t(`${reason}Message`)}
      />
      <DateTimeField
        label={tFlight('landing')}
        mode="datetime"
        value={landing.field.value}
        onChange={changeLandingTime}
        timeZone={flight.timeZone}
        minMs={Date.parse(flight.startAt)}
        maxMs={getLatestLandingMs(flight)}
        error={landing.fieldState.error?.message}
      />
      <Stack gap="xs">
        <ListCard>
          <CheckboxRow
            label={t('confirmLanding')}
            value={confirmation.field.value}
            onChange={confirmation.field.onChange}
          />
        </ListCard>
        {confirmation.fieldState.error && (
          <Text role="alert" variant="caption" color="danger">
            {confirmation.fieldState.error.message}
          </Text>
        )}
      </Stack>
    </>
  );
}
