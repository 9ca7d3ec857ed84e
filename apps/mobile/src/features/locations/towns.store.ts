import type { TownRow } from '@hoverbook/core/reference-asset';
import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AssetLoader } from '../../platform/asset-loader';
import { useDependencies } from '../../platform/useDependencies';
import { TownIndex } from './town-index';

export function createTownsQuery(assets: AssetLoader): FetchQueryOptions<TownIndex> {
  return {
    queryKey: ['towns'],
    async queryFn() {
      // The reference data build validates the rows.
      const rows: TownRow[] = JSON.parse(await assets.readText('reference-data/towns.bin'));
      return new TownIndex(rows);
    },
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

export function useTownIndex(): UseQueryResult<TownIndex> {
  return useQuery(createTownsQuery(useDependencies().assets));
}
