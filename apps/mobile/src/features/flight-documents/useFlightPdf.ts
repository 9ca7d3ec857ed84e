import { toLocalDate } from '@hoverbook/core/time';
import { useFileExport } from '../../export/useFileExport';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase, useRecord } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { useFlightPhotos } from '../flights/flights.store';
import { usePilotProfile } from '../settings/settings.store';
import { buildFlightDocument } from './flight-report.document';
import { loadFlightReport } from './flight-report.service';
import { flightReportStrings } from './flight-report.strings';

export function useFlightPdf(flightId: string): { isBusy: boolean; sharePdf: () => void } {
  const t = useStrings(flightReportStrings);
  const formatter = useFormatter();
  const database = useDatabase();
  const dependencies = useDependencies();
  const fileExport = useFileExport();
  const flight = useRecord(flightCollection, flightId);
  const photos = useFlightPhotos(flightId);
  const pilot = usePilotProfile();

  function sharePdf(): void {
    if (!flight) return;
    const localDate = toLocalDate(flight.startAt, flight.timeZone);
    fileExport.sharePdf([t('documentTitle'), localDate, flight.placeName], async () => {
      const report = await loadFlightReport(database, dependencies, { flight, pilot, photos });
      return buildFlightDocument(report, formatter);
    });
  }

  return { isBusy: fileExport.busyFormat !== null, sharePdf };
}
