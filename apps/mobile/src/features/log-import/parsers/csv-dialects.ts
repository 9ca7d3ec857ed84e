import type { LogStart } from './parsed-log';

export const NUMBER_FIELDS = [
  'time',
  'lat',
  'lon',
  'height',
  'speed',
  'northSpeed',
  'eastSpeed',
  'battery',
  'fallbackBattery',
  'heading',
] as const;
export const TEXT_FIELDS = ['date', 'clock', 'aircraftName', 'serial', 'productType'] as const;

export type CsvField = (typeof NUMBER_FIELDS)[number] | (typeof TEXT_FIELDS)[number];

export interface CsvDialect {
  /** Columns that together identify the dialect. */
  identifiers: readonly string[];
  /** Column names, best first. A name without a unit suffix matches the column in any unit. */
  columns: Partial<Record<CsvField, readonly string[]>>;
  clockZone: LogStart['zone'];
  isMonthFirst?: boolean;
}

/** `OSD.battery` is omitted on purpose: it is not the charge. */
const OSD_COLUMNS: CsvDialect['columns'] = {
  time: ['OSD.flyTime [s]', 'OSD.flyTime'],
  clock: ['CUSTOM.updateTime'],
  lat: ['OSD.latitude'],
  lon: ['OSD.longitude'],
  height: ['OSD.height'],
  northSpeed: ['OSD.xSpeed'],
  eastSpeed: ['OSD.ySpeed'],
  heading: ['OSD.yaw'],
  battery: ['BATTERY.chargeLevel', 'SMART_BATTERY.battery'],
  fallbackBattery: ['CENTER_BATTERY.relativeCapacity'],
  aircraftName: ['DETAILS.aircraftName'],
  serial: ['DETAILS.aircraftSerial'],
};

const AIRDATA_COLUMNS: CsvDialect['columns'] = {
  time: ['time(millisecond)'],
  clock: ['datetime(utc)'],
  lat: ['latitude'],
  lon: ['longitude'],
  height: ['height_above_takeoff'],
  speed: ['speed'],
  heading: ['compass_heading'],
  battery: ['battery_percent'],
};

/** The first dialect whose identifiers are all present applies. */
export const CSV_DIALECTS: Record<string, CsvDialect> = {
  airdata: { identifiers: ['height_above_takeoff'], columns: AIRDATA_COLUMNS, clockZone: 'utc' },
  phantomHelp: {
    identifiers: ['CUSTOM.updateTime [local]'],
    columns: { ...OSD_COLUMNS, date: ['CUSTOM.date'], speed: ['OSD.hSpeed'] },
    // The columns marked [local] can hold UTC, and the file has no offset.
    clockZone: 'assumed_utc',
    isMonthFirst: true,
  },
  litchi: {
    identifiers: ['datetime(local)', 'remainPowerPercent'],
    columns: {
      ...AIRDATA_COLUMNS,
      // Only in this dialect is `altitude` relative to take-off.
      height: ['ascent', 'altitude'],
      heading: ['yaw'],
      battery: ['remainPowerPercent'],
      aircraftName: ['Planename'],
      serial: ['FlyControllerSerialNumber'],
      productType: ['Dronetype'],
    },
    clockZone: 'utc',
  },
  djiLogParser: {
    identifiers: ['CUSTOM.dateTime'],
    columns: { ...OSD_COLUMNS, clock: ['CUSTOM.dateTime'] },
    clockZone: 'utc',
  },
  txtLogToCsv: {
    identifiers: ['CUSTOM.updateTime', 'OSD.height [m]'],
    columns: { ...OSD_COLUMNS, serial: ['DETAILS.aircraftSnBytes'] },
    clockZone: 'utc',
  },
  djiParseTxt: {
    identifiers: ['CUSTOM.updateTime', 'OSD.height'],
    columns: { ...OSD_COLUMNS, serial: ['DETAILS.aircraftSn'] },
    clockZone: 'utc',
  },
};

export const MISSION_PLAN_IDENTIFIERS = ['curvesize', 'actiontype1'];
