import {
  Button,
  Callout,
  Card,
  EmptyState,
  IconButton,
  Row,
  SectionHeader,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabase, useRecord } from '../../storage/useDatabase';
import { FlightAgroSection } from '../agro/FlightAgroSection';
import { FlightChecklistsSection } from '../checklists/FlightChecklistsSection';
import { useFlightPdf } from '../flight-documents/useFlightPdf';
import { flightCollection } from '../flights/flight.schema';
import { FlightPhotosSection } from '../flights/FlightPhotosSection';
import { flightStrings } from '../flights/flights.strings';
import { FlightLogsSection } from '../log-import/FlightLogsSection';
import { useFlightLogs } from '../log-import/log-import.store';
import { countUnreadableAttachments } from '../record-catalog/flight-attachments';
import { FlightAssessmentSection } from '../risk/FlightAssessmentSection';
import { WeatherSnapshotCard } from '../weather/WeatherSnapshotCard';
import { ZoneSnapshotCard } from '../zones/ZoneSnapshotCard';
import { DeleteFlightButton } from './components/DeleteFlightButton';
import { FlightFactsCard } from './components/FlightFactsCard';
import { FlightHeading } from './components/FlightHeading';
import { logbookStrings } from './logbook.strings';

export function FlightDetailScreen({ navigation, route }: ScreenProps<'FlightDetail'>): ReactNode {
  const { flightId } = route.params;
  const t = useStrings(logbookStrings);
  const tFlight = useStrings(flightStrings);
  const flight = useRecord(flightCollection, flightId);
  const flightPdf = useFlightPdf(flightId);
  const hasLogs = useFlightLogs(flightId).length > 0;
  const unreadableCount = countUnreadableAttachments(useDatabase(), flightId);
  if (!flight) return <MissingRecordScreen title={t('flight')} />;

  if (flight.status === 'in_progress') {
    const openFlightTab = (): void => navigation.popTo('Tabs', { screen: 'Flight' });
    return (
      <Screen title={t('flight')}>
        <EmptyState
          icon="quadcopter"
          title={t('runningTitle')}
          message={t('runningMessage')}
          action={{ label: t('openFlightTab'), onPress: openFlightTab }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('flight')}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('editFlight')}
          onPress={() => navigation.navigate('FlightForm', { flightId })}
        />
      }
      footer={
        <Row align="stretch">
          <Button
            fill
            label={t('shareStory')}
            variant="tint"
            onPress={() => navigation.navigate('FlightStory', { flightId })}
          />
          <Button
            fill
            label={t('pdfReport')}
            isLoading={flightPdf.isBusy}
            onPress={flightPdf.sharePdf}
          />
        </Row>
      }
    >
      <FlightHeading flight={flight} />
      <FlightFactsCard flight={flight} />
      {flight.acknowledgedWarnings.map((warning) => (
        <Callout key={warning} message={tFlight(`warning.${warning}`)} />
      ))}
      {unreadableCount > 0 && (
        <Callout message={tFlight('unreadableAttachments', { count: unreadableCount })} />
      )}
      {hasLogs && <FlightLogsSection flightId={flightId} />}
      {flight.remarks !== '' && (
        <>
          <SectionHeader title={tFlight('remarks')} size="small" />
          <Card>
            <Text selectable>{flight.remarks}</Text>
          </Card>
        </>
      )}
      <FlightAgroSection flightId={flightId} />
      <WeatherSnapshotCard flight={flight} />
      <ZoneSnapshotCard snapshot={flight.zoneSnapshot} />
      <FlightPhotosSection flightId={flightId} />
      {!hasLogs && <FlightLogsSection flightId={flightId} />}
      <FlightChecklistsSection flightId={flightId} />
      <FlightAssessmentSection flightId={flightId} />
      <DeleteFlightButton flightId={flightId} />
    </Screen>
  );
}
