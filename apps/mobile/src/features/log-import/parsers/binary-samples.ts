import { RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import { SECOND_MS } from '@hoverbook/core/time';
import { readInt64, readRecoverAircraft } from './binary-details';
import type { RecordConsumer } from './binary-framing';
import {
  createElapsedTimeConverter,
  isValidCharge,
  type LogSample,
  validateSample,
} from './log-sample';
import { isPlausibleClock, type LogAircraft } from './parsed-log';

export const RECORD_TYPES = {
  osd: 1,
  clock: 5,
  centreBattery: 7,
  smartBattery: 8,
  recover: 13,
  batteryGroup: 22,
} as const;

/** Records grew between app versions, so extra bytes are ignored. */
const MIN_DATA_SIZE_BY_TYPE: Record<number, number> = {
  [RECORD_TYPES.osd]: 44,
  [RECORD_TYPES.clock]: 18,
  [RECORD_TYPES.centreBattery]: 1,
  [RECORD_TYPES.smartBattery]: 27,
  [RECORD_TYPES.recover]: 85,
  [RECORD_TYPES.batteryGroup]: 22,
};

const CHARGE_PRIORITIES = { batteryGroup: 1, centreBattery: 2, smartBattery: 3 };
const DYNAMIC_BATTERY_SUBTYPE = 2;
const MAX_BATTERY_VOLTAGE_MV = 100_000;

/** Apps from 2017 omit the subtype byte; the voltage range rules out that layout. */
function hasTotalCharge(batteryGroupData: DataView): boolean {
  const voltageMv = batteryGroupData.getInt32(2, true);
  return (
    batteryGroupData.getUint8(0) === DYNAMIC_BATTERY_SUBTYPE &&
    batteryGroupData.getUint8(1) === 0 &&
    voltageMv >= 1 &&
    voltageMv <= MAX_BATTERY_VOLTAGE_MV
  );
}

/** Builds one sample per OSD record, with the latest charge from the best source so far. */
export class SampleCollector implements RecordConsumer {
  recoveredAircraft: LogAircraft | null = null;
  /** The start time according to the first valid clock record. */
  clockStartMs: number | null = null;

  private readonly samples: LogSample[] = [];
  /** By sample index: seconds since `clockStartMs` in the clock record after that sample. */
  private readonly clockTimesS: number[] = [];
  private readonly convertFlightTime = createElapsedTimeConverter();
  private batteryPct = Number.NaN;
  private chargePriority = 0;

  constructor(private readonly version: number) {}

  acceptsRecord(type: number, dataSize: number): boolean {
    const minDataSize = MIN_DATA_SIZE_BY_TYPE[type];
    return minDataSize !== undefined && dataSize >= minDataSize;
  }

  consumeRecord(type: number, data: DataView, dataSize: number): void {
    switch (type) {
      case RECORD_TYPES.osd:
        this.addSample(data);
        break;
      case RECORD_TYPES.clock:
        this.updateClock(readInt64(data, 10) * (this.version <= 2 ? SECOND_MS : 1));
        break;
      case RECORD_TYPES.smartBattery:
        this.updateCharge(data.getUint8(26), CHARGE_PRIORITIES.smartBattery);
        break;
      case RECORD_TYPES.centreBattery:
        this.updateCharge(data.getUint8(0), CHARGE_PRIORITIES.centreBattery);
        break;
      case RECORD_TYPES.batteryGroup:
        if (hasTotalCharge(data)) {
          this.updateCharge(data.getUint8(21), CHARGE_PRIORITIES.batteryGroup);
        }
        break;
      case RECORD_TYPES.recover:
        this.recoveredAircraft ??= readRecoverAircraft(data, dataSize);
    }
  }

  /** The clock drifts by seconds, so it sets `t` only if the flight time never advances. */
  getSamples(): LogSample[] {
    if (this.samples.at(-1)?.t !== 0) return this.samples;
    let t = 0;
    return this.samples.map((sample, index) => {
      t = Math.max(t, this.clockTimesS[index] ?? 0);
      return { ...sample, t };
    });
  }

  private addSample(data: DataView): void {
    const northSpeed = data.getInt16(18, true);
    const eastSpeed = data.getInt16(20, true);
    this.samples.push(
      validateSample({
        t: this.convertFlightTime(data.getUint16(42, true) / 10),
        lat: data.getFloat64(8, true) / RADIANS_PER_DEGREE,
        lon: data.getFloat64(0, true) / RADIANS_PER_DEGREE,
        altM: data.getInt16(16, true) / 10,
        speedMs: Math.sqrt(northSpeed * northSpeed + eastSpeed * eastSpeed) / 10,
        batteryPct: this.batteryPct,
        headingDeg: data.getInt16(28, true) / 10,
      }),
    );
  }

  private updateClock(clockMs: number): void {
    const sampleIndex = this.samples.length - 1;
    const sample = this.samples[sampleIndex];
    if (!sample || !isPlausibleClock(clockMs)) return;
    this.clockStartMs ??= clockMs - Math.round(sample.t * SECOND_MS);
    this.clockTimesS[sampleIndex] ??= (clockMs - this.clockStartMs) / SECOND_MS;
  }

  private updateCharge(batteryPct: number, priority: number): void {
    if (priority < this.chargePriority || !isValidCharge(batteryPct)) return;
    this.batteryPct = batteryPct;
    this.chargePriority = priority;
  }
}
