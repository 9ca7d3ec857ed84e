import { Card, type ForegroundColor, Icon, type IconName, Row, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { ZoneCoverage } from '../zone-coverage.rules';
import { createCoverageSentences } from '../zone-labels';
import { QUERY_RADIUS_M } from '../zone-query.rules';
import { zoneStrings } from '../zones.strings';
import { OfficialMapButton } from './OfficialMapButton';

interface CoverageLineProps {
  icon: IconName;
  iconColor: ForegroundColor;
  text: string;
}

function CoverageLine({ icon, iconColor, text }: CoverageLineProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant="callout" weight="regular" color="secondary" fill>
        {text}
      </Text>
    </Row>
  );
}

/** Says what the list covers, and links to the official map of each country within the radius. */
export function CoverageCard({ coverage }: { coverage: ZoneCoverage }): ReactNode {
  const t = useStrings(zoneStrings);
  const formatter = useFormatter();
  const { countries, hasPositionsOnly, isNearBorder } = coverage;
  const { checked, unchecked, dataDate } = createCoverageSentences(coverage, formatter);
  const officialMaps = countries.flatMap((country) => country.officialMap ?? []);
  const hasEveryOfficialMap = countries.length > 0 && officialMaps.length === countries.length;

  const caveats = countries.flatMap((country) =>
    country.caveats.map((caveat) => caveat[formatter.language]),
  );
  if (hasPositionsOnly)
    caveats.push(t('positionsOnlyNote', { radius: formatter.formatDistance(QUERY_RADIUS_M) }));
  if (isNearBorder) caveats.push(t('borderNote'));

  return (
    <>
      <Card>
        <Text role="heading" variant="rowTitle">
          {t('coverageTitle')}
        </Text>
        {checked && <CoverageLine icon="check" iconColor="secondary" text={checked} />}
        <CoverageLine icon="close" iconColor="danger" text={unchecked} />
        {caveats.map((caveat) => (
          <CoverageLine key={caveat} icon="alert-outline" iconColor="warning" text={caveat} />
        ))}
        {dataDate && (
          <CoverageLine
            icon="calendar-blank-outline"
            iconColor="secondary"
            text={`${dataDate} ${t('accuracyNote')}`}
          />
        )}
      </Card>
      {officialMaps.map((map) => (
        <OfficialMapButton key={map.url} map={map} />
      ))}
      {!hasEveryOfficialMap && <OfficialMapButton map={null} />}
    </>
  );
}
