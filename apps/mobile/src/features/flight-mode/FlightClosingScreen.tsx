import { Button, ListCard, Stepper } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../components/FormFields';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useDatabase';
import { PostFlightChecklistRow } from '../checklists/PostFlightChecklistRow';
import { MAX_BATTERY_COUNT } from '../flights/flight.rules';
import { flightCollection } from '../flights/flight.schema';
import { FlightPhotosField } from '../flights/FlightPhotosField';
import { flightStrings } from '../flights/flights.strings';
import { hasLanded, type LandedFlight, needsLandingConfirmation } from './closing-form.rules';
import { closingStrings } from './closing.strings';
import { ClosingSummary } from './components/ClosingSummary';
import { DiscardFlightButton } from './components/DiscardFlightButton';
import { LandingTimeFields } from './components/LandingTimeFields';
import { SiteCorrectionField } from './components/SiteCorrectionField';
import { useClosingForm } from './useClosingForm';

function FlightClosingForm({ flight }: { flight: LandedFlight }): ReactNode {
  const t = useStrings(closingStrings);
  const tFlight = useStrings(flightStrings);
  const navigation = useAppNavigation();
  const { form, isSiteUnconfirmed, submitForm } = useClosingForm(flight);
  const { control, formState } = form;

  return (
    <Screen
      title={t('title')}
      actions={
        <DiscardFlightButton flight={flight} variant="plain" onConfirm={navigation.goBack} />
      }
      footer={
        <Button label={t('saveFlight')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <ClosingSummary flight={flight} form={form} />
      {needsLandingConfirmation(flight) && <LandingTimeFields flight={flight} form={form} />}
      {isSiteUnconfirmed && <SiteCorrectionField flight={flight} form={form} />}
      <FormTextField control={control} name="placeName" label={t('placeName')} />
      <FormTextField
        control={control}
        name="remarks"
        label={tFlight('remarks')}
        placeholder={t('remarksPlaceholder')}
        multiline
      />
      <ListCard>
        <Controller
          control={control}
          name="batteries"
          render={({ field: { value, onChange } }) => (
            <Stepper
              label={tFlight('batteries')}
              value={value}
              onChange={onChange}
              min={0}
              max={MAX_BATTERY_COUNT}
            />
          )}
        />
      </ListCard>
      <ListCard>
        <PostFlightChecklistRow flightId={flight.id} />
      </ListCard>
      <FlightPhotosField flightId={flight.id} />
    </Screen>
  );
}

export function FlightClosingScreen({ route }: ScreenProps<'FlightClosing'>): ReactNode {
  const t = useStrings(closingStrings);
  const flight = useRecord(flightCollection, route.params.flightId);
  if (!flight || !hasLanded(flight)) return <MissingRecordScreen title={t('title')} />;
  return <FlightClosingForm flight={flight} />;
}
