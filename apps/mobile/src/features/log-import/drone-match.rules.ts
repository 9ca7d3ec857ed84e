import { normalizeSearchText } from '@hoverbook/core/text';
import type { Drone } from '../drones/drone.schema';
import { normalizeSerial } from './parsers/aircraft-identity';
import type { LogAircraft } from './parsers/parsed-log';

/** Flight records truncate a serial number to a field of 10 or 16 characters. */
const SERIAL_FIELD_LENGTHS = [10, 16];

function isTruncatedSerial(prefix: string, serial: string): boolean {
  return SERIAL_FIELD_LENGTHS.includes(prefix.length) && serial.startsWith(prefix);
}

/** Both serial numbers are normalized. An unknown one matches nothing. */
export function areSerialsEqual(first: string | null, second: string | null): boolean {
  if (first === null || second === null) return false;
  return first === second || isTruncatedSerial(first, second) || isTruncatedSerial(second, first);
}

/** An unknown serial number conflicts with nothing. */
export function areSerialsConflicting(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && !areSerialsEqual(first, second);
}

export function getFullModelName(aircraft: LogAircraft): string | null {
  return aircraft.model === null ? aircraft.name : `DJI ${aircraft.model}`;
}

/** Several can match: drones of one production batch share a truncated serial number. */
export function filterDronesBySerial(drones: readonly Drone[], serial: string | null): Drone[] {
  return drones.filter((drone) => areSerialsEqual(normalizeSerial(drone.serialNumber), serial));
}

function normalizeModel(model: string): string {
  return normalizeSearchText(model).replace(/^dji|\s/g, '');
}

/** Returns the only drone in service of the aircraft's model, unless its serial number differs. */
export function findDroneByModel(
  drones: readonly Drone[],
  aircraft: LogAircraft,
): Drone | undefined {
  const model = getFullModelName(aircraft);
  if (model === null) return undefined;
  const matches = drones.filter(
    (drone) =>
      !drone.archived &&
      normalizeModel(drone.model) === normalizeModel(model) &&
      !areSerialsConflicting(normalizeSerial(drone.serialNumber), aircraft.serial),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
