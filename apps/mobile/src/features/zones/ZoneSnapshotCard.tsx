import { Button, Card, List, SectionHeader, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ZoneSnapshot } from '../flights/snapshot.schema';
import { RestrictionRow } from './components/RestrictionRow';
import { describeZoneCoverage, getZoneTypeLabel } from './zone-labels';
import { summarizeZones } from './zone-summary';
import { zoneStrings } from './zones.strings';

const COLLAPSED_ROW_COUNT = 3;

export function ZoneSnapshotCard({ snapshot }: { snapshot: ZoneSnapshot | null }): ReactNode {
  const t = useStrings(zoneStrings);
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const restrictions = snapshot?.restrictions ?? [];
  const visibleRestrictions = isExpanded
    ? restrictions
    : restrictions.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionHeader size="small" title={t('snapshotTitle')} />
      <Card gap="sm">
        {restrictions.length === 0 ? (
          <Text color="secondary">{summarizeZones(snapshot, formatter).text}</Text>
        ) : (
          <List>
            {visibleRestrictions.map((restriction, index) => (
              <RestrictionRow
                key={index}
                restriction={restriction}
                description={getZoneTypeLabel(restriction.type, formatter.language)}
              />
            ))}
          </List>
        )}
        {visibleRestrictions.length < restrictions.length && (
          <Button
            variant="neutral"
            label={t('showAll', { count: restrictions.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {snapshot && (
          <Text variant="caption" color="tertiary">
            {describeZoneCoverage(snapshot, formatter)}
          </Text>
        )}
      </Card>
    </>
  );
}
