import { METRES_PER_FOOT, METRES_PER_MILE } from '@hoverbook/core/units';
import dayjs, { extend } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';
import { unparse } from 'papaparse';
import type { RawSample } from '../../src/features/log-import/parsers/log-sample';
import { getSampleClockMs, getVelocityMs, type SimulatedFlight } from './flight-simulator';

extend(utcPlugin);

type CsvRecord = Record<string, string | number>;
type RowEncoder = (flight: SimulatedFlight, sample: RawSample) => CsvRecord;

export function formatSampleClock(
  flight: SimulatedFlight,
  sample: RawSample,
  pattern: string,
): string {
  return dayjs.utc(getSampleClockMs(flight, sample)).format(pattern);
}

const formatFeet = (metres: number): string => (metres / METRES_PER_FOOT).toFixed(4);
const formatMph = (speedMs: number): string => ((speedMs * 3600) / METRES_PER_MILE).toFixed(4);
const formatFlightTime = (flight: SimulatedFlight, { t }: RawSample): string =>
  (flight.flightTimeOffsetS + t).toFixed(1);

function encodeOsdPosition({ lat, lon, headingDeg }: RawSample): CsvRecord {
  return {
    'OSD.latitude': lat.toFixed(7),
    'OSD.longitude': lon.toFixed(7),
    'OSD.yaw': headingDeg.toFixed(1),
  };
}

function encodeMetricOsd(flight: SimulatedFlight, sample: RawSample, hasUnits: boolean): CsvRecord {
  const velocityMs = getVelocityMs(sample);
  const getTitle = (name: string, unit: string): string => (hasUnits ? `${name} [${unit}]` : name);
  return {
    ...encodeOsdPosition(sample),
    [getTitle('OSD.flyTime', 's')]: formatFlightTime(flight, sample),
    [getTitle('OSD.height', 'm')]: sample.altM.toFixed(1),
    [getTitle('OSD.xSpeed', 'm/s')]: velocityMs.north.toFixed(2),
    [getTitle('OSD.ySpeed', 'm/s')]: velocityMs.east.toFixed(2),
  };
}

function encodeConverterRow(
  flight: SimulatedFlight,
  sample: RawSample,
  hasUnits: boolean,
): CsvRecord {
  return {
    'CUSTOM.updateTime': formatSampleClock(flight, sample, 'YYYY/MM/DD HH:mm:ss.SSS'),
    ...encodeMetricOsd(flight, sample, hasUnits),
    'OSD.battery': 249,
    'SMART_BATTERY.battery': sample.batteryPct,
    [hasUnits ? 'DETAILS.aircraftSnBytes' : 'DETAILS.aircraftSn']: flight.serial,
  };
}

function encodeTimeAndPosition(
  flight: SimulatedFlight,
  sample: RawSample,
  clockPattern: string,
): CsvRecord {
  return {
    'time(millisecond)': Math.round((flight.flightTimeOffsetS + sample.t) * 1000),
    'datetime(utc)': formatSampleClock(flight, sample, clockPattern),
    latitude: sample.lat.toFixed(7),
    longitude: sample.lon.toFixed(7),
    'speed(mph)': formatMph(sample.speedMs),
  };
}

const ROW_ENCODERS = {
  airdata: (flight, sample) => ({
    ...encodeTimeAndPosition(flight, sample, 'YYYY-MM-DD HH:mm:ss'),
    'height_above_takeoff(feet)': formatFeet(sample.altM),
    ' compass_heading(degrees)': ((sample.headingDeg + 360) % 360).toFixed(1),
    battery_percent: sample.batteryPct,
    'altitude(feet)': formatFeet(sample.altM + 650),
    message: '',
  }),
  phantomHelp: (flight, sample) => ({
    'CUSTOM.date [local]': formatSampleClock(flight, sample, 'M/D/YYYY'),
    'CUSTOM.updateTime [local]': formatSampleClock(flight, sample, 'h:mm:ss.SSS A'),
    'OSD.flyTime': `${Math.floor(sample.t / 60)}m ${(sample.t % 60).toFixed(1)}s`,
    'OSD.flyTime [s]': formatFlightTime(flight, sample),
    ...encodeOsdPosition(sample),
    'OSD.height [ft]': formatFeet(sample.altM),
    'OSD.hSpeed [MPH]': formatMph(sample.speedMs),
    'BATTERY.chargeLevel': sample.batteryPct,
    'DETAILS.aircraftSerial': flight.serial,
  }),
  litchi: (flight, sample) => ({
    ...encodeTimeAndPosition(flight, sample, 'YYYY-MM-DD HH:mm:ss.SSS'),
    'datetime(local)': formatSampleClock(flight, sample, 'YYYY-MM-DD HH:mm:ss.SSS'),
    'altitude(feet)': formatFeet(sample.altM),
    powerlevel: 0,
    remainPowerPercent: sample.batteryPct,
    Dronetype: flight.productType,
    FlyControllerSerialNumber: sample.t === 0 ? flight.serial : '',
  }),
  djiLogParser: (flight, sample) => ({
    'CUSTOM.dateTime': new Date(
      sample.t === 0 ? 0 : getSampleClockMs(flight, sample),
    ).toISOString(),
    ...encodeMetricOsd(flight, sample, false),
    'BATTERY.chargeLevel': sample.batteryPct,
    'DETAILS.aircraftName': flight.aircraftName,
    'DETAILS.aircraftSerial': flight.serial,
  }),
  txtLogToCsv: (flight, sample) => encodeConverterRow(flight, sample, true),
  djiParseTxt: (flight, sample) => encodeConverterRow(flight, sample, false),
} satisfies Record<string, RowEncoder>;

export function encodeCsvLog(
  flight: SimulatedFlight,
  dialect: keyof typeof ROW_ENCODERS = 'airdata',
): string {
  const records = flight.samples.map((sample): CsvRecord => ROW_ENCODERS[dialect](flight, sample));
  return `${dialect === 'phantomHelp' ? 'sep=,\n' : ''}${unparse(records, { newline: '\n' })}\n`;
}
