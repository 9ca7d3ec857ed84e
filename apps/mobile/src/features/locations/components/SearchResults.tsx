import type { Coordinates } from '@hoverbook/core/geodesy';
import { normalizeSearchText, splitSearchTerms } from '@hoverbook/core/text';
import { Callout, EmptyState, ListCard, SkeletonList } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useRecords } from '../../../storage/useDatabase';
import { parseCoordinateText } from '../coordinate-text.rules';
import { getCountryName } from '../country-names';
import { locationStrings } from '../locations.strings';
import { savedSiteCollection } from '../saved-site.schema';
import { useTownIndex } from '../towns.store';
import { usePlaceName } from '../usePlaceName';
import { PlaceRow } from './PlaceRow';

const MAX_TOWN_COUNT = 20;

interface SearchResultsProps {
  query: string;
  origin: Coordinates;
  onSelect: (point: Coordinates, name?: string) => void;
  onOpenMap: () => void;
}

export function SearchResults({
  query,
  origin,
  onSelect,
  onOpenMap,
}: SearchResultsProps): ReactNode {
  const t = useStrings(locationStrings);
  const tCommon = useStrings(commonStrings);
  const { formatCoordinates, language } = useFormatter();
  const townsQuery = useTownIndex();

  const parseResult = parseCoordinateText(query);
  const point = parseResult.status === 'valid' ? parseResult.coordinates : null;
  const pointName = usePlaceName(point);
  const isNameQuery = parseResult.status === 'not-coordinates';
  const terms = splitSearchTerms(query);
  const sites = useRecords(savedSiteCollection).filter((site) =>
    terms.every((term) => normalizeSearchText(site.name).includes(term)),
  );
  const towns = isNameQuery ? (townsQuery.data?.search(query, MAX_TOWN_COUNT) ?? []) : [];
  const hasResults = point !== null || sites.length > 0 || towns.length > 0;

  return (
    <>
      {hasResults && (
        <ListCard>
          {point && (
            <PlaceRow
              kind="coordinates"
              place={{ ...point, name: formatCoordinates(point) }}
              origin={origin}
              description={pointName === formatCoordinates(point) ? undefined : pointName}
              onPress={() => onSelect(point)}
            />
          )}
          {sites.map((site) => (
            <PlaceRow
              key={site.id}
              kind="site"
              place={site}
              origin={origin}
              onPress={() => onSelect(site)}
            />
          ))}
          {towns.map((town, index) => (
            <PlaceRow
              key={index}
              kind="town"
              place={town}
              origin={origin}
              description={getCountryName(town.countryCode, language)}
              onPress={() => onSelect(town, town.name)}
            />
          ))}
        </ListCard>
      )}
      {parseResult.status === 'invalid' && !hasResults && (
        <Callout tone="brand" icon="information" message={t(`problem.${parseResult.problem}`)} />
      )}
      {isNameQuery && townsQuery.isPending && <SkeletonList />}
      {isNameQuery && townsQuery.isError && (
        <Callout
          message={t('townsFailed')}
          action={{ label: tCommon('tryAgain'), onPress: () => townsQuery.refetch() }}
        />
      )}
      {isNameQuery && townsQuery.isSuccess && !hasResults && (
        <EmptyState
          icon="map-search"
          title={t('noResultsTitle')}
          message={t('noResultsMessage')}
          action={{ label: t('chooseOnMap'), onPress: onOpenMap }}
        />
      )}
    </>
  );
}
