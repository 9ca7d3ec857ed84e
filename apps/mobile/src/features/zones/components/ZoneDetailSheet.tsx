import { preventLineBreaks } from '@hoverbook/core/text';
import { Badge, Callout, DetailRow, List, ListRow, Sheet, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useReferenceSources } from '../useReferenceSources';
import { getZoneCitation, getZoneName, getZoneTypeLabel } from '../zone-labels';
import { zoneLabelStrings } from '../zone-labels.strings';
import type { Restriction } from '../zone-query.rules';
import { describeLimit } from '../zone.presenter';
import { zoneStrings } from '../zones.strings';

interface ZoneDetailSheetProps {
  restriction: Restriction;
  onClose: () => void;
}

export function ZoneDetailSheet({ restriction, onClose }: ZoneDetailSheetProps): ReactNode {
  const t = useStrings(zoneStrings);
  const tLabels = useStrings(zoneLabelStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { language, formatDistance, formatLocalDate } = formatter;
  const { zone, distanceM } = restriction;
  const source = useReferenceSources().sources.find(({ id }) => id === zone.sourceId);
  const hasLimits = zone.floor !== null || zone.ceiling !== null;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={getZoneName(zone, language)}
      subtitle={[getZoneTypeLabel(zone.kind, language), zone.code].filter(Boolean).join(' · ')}
      headerAccessory={distanceM === 0 && <Badge tone="danger" label={t('inside')} />}
    >
      <Callout title={t('whatToDo')} message={tLabels(`guidance.${zone.guidance}`)} />
      <List>
        {distanceM > 0 && (
          <DetailRow
            label={t(zone.geometry === null ? 'distanceToPosition' : 'distanceToBoundary')}
            value={formatDistance(distanceM)}
          />
        )}
        {hasLimits && <DetailRow label={t('floor')} value={describeLimit(zone.floor, formatter)} />}
        {hasLimits && (
          <DetailRow label={t('ceiling')} value={describeLimit(zone.ceiling, formatter)} />
        )}
        {zone.period && (
          <DetailRow
            label={t('period')}
            value={`${formatLocalDate(zone.period.startDate)} – ${formatLocalDate(zone.period.endDate)}`}
          />
        )}
        <ListRow
          icon="scale-balance"
          tone="brand"
          title={getZoneCitation(zone.ruleRef, language)}
          subtitle={t('readRule')}
          onPress={() => navigation.navigate('GlossaryTerm', { termId: zone.ruleRef })}
        />
      </List>
      {source && (
        <Text variant="caption" color="tertiary">
          {t('sourceNote', {
            attribution: source.attribution,
            date: preventLineBreaks(formatLocalDate(source.dataDate)),
          })}
        </Text>
      )}
    </Sheet>
  );
}
