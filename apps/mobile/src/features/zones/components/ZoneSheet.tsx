import { preventLineBreaks } from '@hoverbook/core/text';
import { Callout, MapSheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { SheetListSkeleton } from '../../../components/SheetListSkeleton';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { LocationNotice } from '../../locations/LocationNotice';
import type { CurrentLocation } from '../../locations/useCurrentLocation';
import type { Restriction } from '../zone-query.rules';
import { getReportTitle } from '../zone.presenter';
import { useRetryZones, useZoneReport } from '../zones.store';
import { zoneStrings } from '../zones.strings';
import { OfficialMapButton } from './OfficialMapButton';
import { ZoneDetailSheet } from './ZoneDetailSheet';
import { ZoneReportView } from './ZoneReportView';

interface ZoneSheetProps {
  location: Pick<CurrentLocation, 'coordinates' | 'name' | 'source'>;
  onHeightChange: (height: number) => void;
}

/** Lists the restrictions around `location`. */
export function ZoneSheet({ location, onHeightChange }: ZoneSheetProps): ReactNode {
  const t = useStrings(zoneStrings);
  const tCommon = useStrings(commonStrings);
  const formatter = useFormatter();
  const { data: report, isPending, isError } = useZoneReport(location.coordinates);
  const retry = useRetryZones();
  const [selectedRestriction, setSelectedRestriction] = useState<Restriction | null>(null);
  const statusTitle = t(isError ? 'notChecked' : 'checking');
  const coordinatesText = formatter.formatCoordinates(location.coordinates);
  // Far from any town, the name is the coordinates.
  const subtitle =
    location.name === coordinatesText
      ? coordinatesText
      : `${location.name} · ${preventLineBreaks(coordinatesText)}`;

  return (
    <>
      <MapSheet
        title={report ? getReportTitle(report, formatter) : statusTitle}
        subtitle={subtitle}
        onHeightChange={onHeightChange}
        // A new pin opens the sheet at its first row; a GPS update leaves it where it is.
        resetKey={location.source === 'gps' ? 'gps' : coordinatesText}
      >
        <LocationNotice />
        {isPending && <SheetListSkeleton rowCount={5} />}
        {isError && (
          <Callout
            tone="danger"
            message={t('loadFailed')}
            action={{ label: tCommon('tryAgain'), onPress: retry }}
          />
        )}
        {isError && <OfficialMapButton map={null} />}
        {report && <ZoneReportView report={report} onSelect={setSelectedRestriction} />}
      </MapSheet>
      {selectedRestriction && (
        <ZoneDetailSheet
          restriction={selectedRestriction}
          onClose={() => setSelectedRestriction(null)}
        />
      )}
    </>
  );
}
