import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import type { Flight } from '../../flights/flight.schema';
import { type FlightFormValues, selectValidSnapshots } from '../flight-form.rules';
import { logbookStrings } from '../logbook.strings';

interface SnapshotWarningProps {
  flight: Flight;
  changes: Partial<FlightFormValues>;
}

/** Names the take-off data that saving `changes` removes. Renders nothing if all of it is kept. */
export function SnapshotWarning({ flight, changes }: SnapshotWarningProps): ReactNode {
  const t = useStrings(logbookStrings);
  const { weatherSnapshot, zoneSnapshot } = selectValidSnapshots(flight, changes);
  const warnings = [
    flight.weatherSnapshot?.verdict !== weatherSnapshot?.verdict &&
      t(weatherSnapshot ? 'verdictRemoved' : 'weatherRemoved'),
    flight.zoneSnapshot !== zoneSnapshot && t('zonesRemoved'),
  ].filter(Boolean);
  return warnings.length > 0 && <Callout message={warnings.join(' ')} />;
}
