import {
  Button,
  CheckboxRow,
  Divider,
  EmptyState,
  ListCard,
  ListRow,
  SectionHeader,
  Sheet,
  spacing,
  Text,
} from '@hoverbook/ui';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useDroneById } from '../../drones/drones.store';
import type { Flight } from '../../flights/flight.schema';
import { useCompletedFlights } from '../../flights/flights.store';
import { flightStrings } from '../../flights/flights.strings';
import { agroFormStrings } from '../agro-form.strings';
import { describeFlight } from '../agro-report.presenter';
import { useJobFlights } from '../agro-report.store';
import { agroStrings } from '../agro.strings';
import {
  createFlightSnapshot,
  LINKABLE_FLIGHT_DAY_COUNT,
  listLinkableFlights,
} from '../report-flights.rules';
import type { AgroForm } from '../useAgroForm';
import { JobFlightRow } from './JobFlightRow';

function LinkableFlightList({ form }: { form: AgroForm }): ReactNode {
  const t = useStrings(agroFormStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const droneById = useDroneById();
  const completedFlights = useCompletedFlights();
  const snapshots = useWatch({ control: form.control, name: 'flightSnapshots' });
  // Fixed while the sheet is open, so that no row moves when it is toggled.
  const [flights] = useState(() =>
    listLinkableFlights(completedFlights, snapshots).filter(
      ({ id }) => id !== form.getValues('flightId'),
    ),
  );
  const hint = t('linkFlightsHint', { dayCount: LINKABLE_FLIGHT_DAY_COUNT });

  function setLinked(flight: Flight, isLinked: boolean): void {
    const otherSnapshots = snapshots.filter((snapshot) => snapshot.id !== flight.id);
    const snapshot = createFlightSnapshot(flight, droneById.get(flight.droneId));
    form.setValue('flightSnapshots', isLinked ? [...otherSnapshots, snapshot] : otherSnapshots);
  }

  if (flights.length === 0) {
    return <EmptyState icon="quadcopter" title={t('noLinkableFlights')} message={hint} />;
  }
  return (
    <FlashList
      data={flights}
      extraData={snapshots}
      keyExtractor={(flight) => flight.id}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Text variant="caption" color="secondary" style={styles.hint}>
          {hint}
        </Text>
      }
      renderItem={({ item: flight }) => (
        <CheckboxRow
          label={flight.placeName || tFlight('unknownLocation')}
          description={describeFlight(flight, formatter)}
          value={snapshots.some((snapshot) => snapshot.id === flight.id)}
          onChange={(isLinked) => setLinked(flight, isLinked)}
        />
      )}
    />
  );
}

export function LinkedFlightsField({ form }: { form: AgroForm }): ReactNode {
  const t = useStrings(agroStrings);
  const tForm = useStrings(agroFormStrings);
  const tCommon = useStrings(commonStrings);
  const flights = useJobFlights(useWatch({ control: form.control, name: 'flightSnapshots' }));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SectionHeader title={t('flights')} size="small" />
      <ListCard>
        {flights.map((flight) => (
          <JobFlightRow key={flight.id} flight={flight} />
        ))}
        <ListRow
          icon="link-variant-plus"
          tone="brand"
          title={tForm('linkFlights')}
          titleColor="brand"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={tForm('linkFlightsTitle')}
        body="fixed"
        footer={<Button label={tCommon('done')} onPress={closeSheet} />}
      >
        <LinkableFlightList form={form} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.sm } });
