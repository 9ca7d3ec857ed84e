import { toLocalDate } from '@hoverbook/core/time';
import { buildCsvRows, type CsvRow } from '../../export/csv';
import { exportStrings } from '../../export/export.strings';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { flightStrings } from '../flights/flights.strings';
import { weatherCreditStrings } from '../weather/weather-credit.strings';
import { createFlightLabels } from './flight-labels';
import { logbookExportStrings } from './logbook-export.strings';
import type { LogbookExportInput } from './logbook.document';

const COORDINATE_DECIMALS = 6;

function roundValue(value: number | null | undefined, decimalCount: number): number | null {
  return typeof value === 'number' ? Number(value.toFixed(decimalCount)) : null;
}

/**
 * Returns the header and one row for each flight, oldest first, always in metric units. A last row
 * states `unreadableFlightCount` if it is above 0.
 */
export function buildLogbookCsvRows(
  { period, droneById, pilot, unreadableFlightCount }: LogbookExportInput,
  { language, formatTime, formatUtcOffset }: Formatter,
): CsvRow[] {
  const t = createTranslator(logbookExportStrings, language);
  const tExport = createTranslator(exportStrings, language);
  const tFlight = createTranslator(flightStrings, language);
  const weatherCredit = createTranslator(weatherCreditStrings, language)('provider');
  const { getOperationLabel, getWarningLabel } = createFlightLabels(language);

  const rows = buildCsvRows(period.flights, [
    [tExport('date'), ({ startAt, timeZone }) => toLocalDate(startAt, timeZone)],
    [tFlight('takeOff'), ({ startAt, timeZone }) => formatTime(startAt, timeZone)],
    [tFlight('landing'), ({ endAt, timeZone }) => endAt && formatTime(endAt, timeZone)],
    [tExport('utcOffset'), ({ startAt, timeZone }) => formatUtcOffset(startAt, timeZone)],
    [`${tFlight('duration')} (min)`, (flight) => flight.durationMin],
    [tExport('drone'), ({ droneId }) => droneById.get(droneId)?.name ?? null],
    [tExport('model'), ({ droneId }) => droneById.get(droneId)?.model ?? null],
    [tExport('serialNumber'), ({ droneId }) => droneById.get(droneId)?.serialNumber ?? null],
    [tExport('location'), (flight) => flight.placeName],
    [tExport('latitude'), ({ lat }) => roundValue(lat, COORDINATE_DECIMALS)],
    [tExport('longitude'), ({ lon }) => roundValue(lon, COORDINATE_DECIMALS)],
    [tFlight('operationType'), (flight) => getOperationLabel(flight.operationType)],
    [tFlight('batteries'), (flight) => flight.batteries],
    [tFlight('remarks'), (flight) => flight.remarks],
    [t('warnings'), (flight) => flight.acknowledgedWarnings.map(getWarningLabel).join(' ')],
    [`${t('windHeight')} (m)`, (flight) => roundValue(flight.weatherSnapshot?.heightM, 0)],
    [`${t('wind')} (km/h)`, (flight) => roundValue(flight.weatherSnapshot?.windKmh, 1)],
    [`${t('gust')} (km/h)`, (flight) => roundValue(flight.weatherSnapshot?.gustKmh, 1)],
    [`${t('temperature')} (°C)`, (flight) => roundValue(flight.weatherSnapshot?.tempC, 1)],
    [t('weatherSource'), (flight) => (flight.weatherSnapshot ? weatherCredit : null)],
    [tExport('pilot'), () => pilot.name],
    [tExport('operatorNumber'), () => pilot.operatorNumber],
    [`${tFlight('takeOff')} (UTC)`, (flight) => flight.startAt],
    [`${tFlight('landing')} (UTC)`, (flight) => flight.endAt],
    [t('flightId'), (flight) => flight.id],
  ]);
  if (unreadableFlightCount === 0) return rows;

  const [titles = []] = rows;
  const notice = t('unreadableFlights', { count: unreadableFlightCount });
  return [...rows, titles.map((_title, columnIndex) => (columnIndex === 0 ? notice : null))];
}
