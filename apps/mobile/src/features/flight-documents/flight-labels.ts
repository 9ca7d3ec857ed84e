import type { Language } from '../../i18n/language';
import { createTranslator } from '../../i18n/strings';
import type { OperationType } from '../flights/flight.schema';
import { flightStrings } from '../flights/flights.strings';
import type { BriefingWarning } from '../flights/snapshot.schema';
import { logbookExportStrings } from './logbook-export.strings';

interface FlightLabels {
  unknownDrone: string;
  unknownLocation: string;
  getOperationLabel: (operationType: OperationType) => string;
  getWarningLabel: (warning: BriefingWarning) => string;
  getBatteryLabel: (count: number) => string;
}

function memoizeLabel<Key>(createLabel: (key: Key) => string): (key: Key) => string {
  const labelByKey = new Map<Key, string>();
  return (key) => {
    const label = labelByKey.get(key) ?? createLabel(key);
    labelByKey.set(key, label);
    return label;
  };
}

/** Translates each distinct label once, because a logbook repeats them in thousands of rows. */
export function createFlightLabels(language: Language): FlightLabels {
  const t = createTranslator(logbookExportStrings, language);
  const tFlight = createTranslator(flightStrings, language);
  return {
    unknownDrone: tFlight('unknownDrone'),
    unknownLocation: tFlight('unknownLocation'),
    getOperationLabel: memoizeLabel((operationType) => tFlight(`operation.${operationType}`)),
    getWarningLabel: memoizeLabel((warning) => tFlight(`warning.${warning}`)),
    getBatteryLabel: memoizeLabel((count) => t('batteryCount', { count })),
  };
}
