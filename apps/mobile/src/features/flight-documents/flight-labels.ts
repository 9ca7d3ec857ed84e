import { memoizeByArgument } from '@hoverbook/core/memoize';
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

/** Translates each distinct label once, because a logbook repeats them in thousands of rows. */
export function createFlightLabels(language: Language): FlightLabels {
  const t = createTranslator(logbookExportStrings, language);
  const tFlight = createTranslator(flightStrings, language);
  return {
    unknownDrone: tFlight('unknownDrone'),
    unknownLocation: tFlight('unknownLocation'),
    getOperationLabel: memoizeByArgument((operationType) => tFlight(`operation.${operationType}`)),
    getWarningLabel: memoizeByArgument((warning) => tFlight(`warning.${warning}`)),
    getBatteryLabel: memoizeByArgument((count) => t('batteryCount', { count })),
  };
}
