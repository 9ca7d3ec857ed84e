import type { Coordinates } from '@hoverbook/core/geodesy';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useFormatter } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useCollection, useRecords } from '../../storage/useDatabase';
import { findPlaceName } from './place-name.rules';
import { savedSiteCollection } from './saved-site.schema';
import { createTownsQuery, useTownIndex } from './towns.store';

/** Returns the formatted coordinates until the towns have loaded, and '' for `null`. */
export function usePlaceName(point: Coordinates | null): string {
  const formatter = useFormatter();
  const sites = useRecords(savedSiteCollection);
  const towns = useTownIndex().data;
  const { lat, lon } = point ?? {};

  return useMemo(() => {
    if (lat === undefined || lon === undefined) return '';
    return findPlaceName({ lat, lon }, { sites, towns, formatter });
  }, [lat, lon, sites, towns, formatter]);
}

/** The returned function waits for the towns, and names by coordinates if they fail to load. */
export function usePlaceNameFinder(): (point: Coordinates) => Promise<string> {
  const formatter = useFormatter();
  const siteCollection = useCollection(savedSiteCollection);
  const queryClient = useQueryClient();
  const { assets } = useDependencies();

  return useCallback(
    async (point) => {
      const towns = await queryClient.fetchQuery(createTownsQuery(assets)).catch(() => undefined);
      return findPlaceName(point, { sites: siteCollection.list(), towns, formatter });
    },
    [assets, formatter, queryClient, siteCollection],
  );
}
