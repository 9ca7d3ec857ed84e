import { verdictStrings } from '../../components/verdict.strings';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { Flight } from '../flights/flight.schema';
import type { WeatherSnapshot } from '../flights/snapshot.schema';
import {
  formatMeasurement,
  formatPercentage,
  joinMeasurement,
  type Measurement,
} from './measurement.presenter';
import { measurementStrings } from './measurement.strings';
import { weatherCreditStrings } from './weather-credit.strings';
import { REFERENCE_HEIGHT_M } from './wind.rules';

interface SnapshotRow extends Measurement {
  label: string;
  /** The value with its unit. */
  text: string;
}

interface WeatherSnapshotDescription {
  title: string;
  verdictLabel: string;
  rows: SnapshotRow[];
  sourceNote: string;
  /** For print: it spells out the addresses of the provider and the licence. */
  credit: string;
}

function createRow(label: string, measurement: Measurement): SnapshotRow {
  return { label, ...measurement, text: joinMeasurement(measurement) };
}

function listRows(snapshot: WeatherSnapshot, formatter: Formatter): SnapshotRow[] {
  const t = createTranslator(measurementStrings, formatter.language);
  const createWindRow = (
    factor: 'wind' | 'gust',
    heightM: number,
    speedKmh: number | null,
  ): SnapshotRow =>
    createRow(
      t('atHeight', { label: t(factor), height: formatter.height.format(heightM) }),
      formatMeasurement(factor, speedKmh, formatter),
    );
  const groundWindRows =
    snapshot.heightM === REFERENCE_HEIGHT_M
      ? []
      : [createWindRow('wind', REFERENCE_HEIGHT_M, snapshot.wind10mKmh)];
  const direction = formatter.formatCompassPoint(snapshot.windDirectionDeg);

  return [
    createWindRow('wind', snapshot.heightM, snapshot.windKmh),
    createWindRow('gust', snapshot.heightM, snapshot.gustKmh),
    ...groundWindRows,
    createRow(t('windDirection'), { value: direction, unit: '' }),
    createRow(t('temperature'), formatMeasurement('temperature', snapshot.tempC, formatter)),
    createRow(t('humidity'), formatPercentage(snapshot.humidityPct, formatter)),
    createRow(t('rain'), formatMeasurement('rain', snapshot.precipMm, formatter)),
    createRow(t('visibility'), formatMeasurement('visibility', snapshot.visKm, formatter)),
    createRow(t('cloud'), formatMeasurement('cloud', snapshot.cloudPct, formatter)),
    createRow(t('kp'), formatMeasurement('kp', snapshot.kp, formatter)),
  ];
}

export function describeWeatherSnapshot(
  snapshot: WeatherSnapshot,
  { startAt, timeZone }: Pick<Flight, 'startAt' | 'timeZone'>,
  formatter: Formatter,
): WeatherSnapshotDescription {
  const t = createTranslator(measurementStrings, formatter.language);
  const tCredit = createTranslator(weatherCreditStrings, formatter.language);
  const notes = [
    t('snapshotSource', { time: formatter.formatDateTime(snapshot.fetchedAt, timeZone) }),
  ];
  if (snapshot.verdict === 'unknown' && snapshot.fetchedAt > startAt) {
    notes.push(t('snapshotAfterTakeOff'));
  }
  return {
    title: t('snapshotTitle'),
    verdictLabel: createTranslator(verdictStrings, formatter.language)(snapshot.verdict),
    rows: listRows(snapshot, formatter),
    sourceNote: notes.join(' '),
    credit: `${tCredit('printedCredit')} ${tCredit('modification')}`,
  };
}
