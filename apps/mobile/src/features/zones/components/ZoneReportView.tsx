import { preventLineBreaks } from '@hoverbook/core/text';
import { Callout, Icon, List, ListRow } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { toRecordedRestriction, type ZoneReport } from '../zone-check.service';
import { isOverheadZone, OPEN_CATEGORY_CEILING_M, type Restriction } from '../zone-query.rules';
import { describeZone, getReportWarning } from '../zone.presenter';
import { zoneStrings } from '../zones.strings';
import { CoverageCard } from './CoverageCard';
import { RestrictionRow } from './RestrictionRow';
import { ZoneIcon } from './ZoneIcon';

interface ZoneReportViewProps {
  report: ZoneReport;
  onSelect: (restriction: Restriction) => void;
}

export function ZoneReportView({ report, onSelect }: ZoneReportViewProps): ReactNode {
  const t = useStrings(zoneStrings);
  const formatter = useFormatter();
  const [isOverheadExpanded, setIsOverheadExpanded] = useState(false);
  const lowRestrictions = report.restrictions.filter(({ zone }) => !isOverheadZone(zone));
  const overheadRestrictions = report.restrictions.filter(({ zone }) => isOverheadZone(zone));
  const warning = getReportWarning(report, formatter);

  const renderRow = (restriction: Restriction): ReactNode => (
    <RestrictionRow
      key={restriction.zone.id}
      restriction={toRecordedRestriction(restriction)}
      description={describeZone(restriction.zone, formatter)}
      onPress={() => onSelect(restriction)}
    />
  );

  return (
    <>
      {warning && <Callout message={warning} />}
      {report.restrictions.length > 0 && (
        <List>
          {lowRestrictions.map(renderRow)}
          {overheadRestrictions.length > 0 && (
            <ListRow
              title={t('overheadCount', {
                count: overheadRestrictions.length,
                height: preventLineBreaks(formatter.height.format(OPEN_CATEGORY_CEILING_M)),
              })}
              titleColor="secondary"
              leading={<ZoneIcon layerId="overhead" />}
              trailing={
                <Icon name={isOverheadExpanded ? 'chevron-up' : 'chevron-down'} color="tertiary" />
              }
              aria-expanded={isOverheadExpanded}
              onPress={() => setIsOverheadExpanded(!isOverheadExpanded)}
            />
          )}
          {isOverheadExpanded && overheadRestrictions.map(renderRow)}
        </List>
      )}
      <CoverageCard coverage={report.coverage} />
    </>
  );
}
