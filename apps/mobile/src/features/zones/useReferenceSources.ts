import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import type { ReferenceSource } from './zone-index';
import { loadZoneIndex } from './zones.repository';
import { LOAD_STATUS_BY_QUERY_STATUS, type LoadStatus } from './zones.store';

interface ReferenceSources {
  status: LoadStatus;
  sources: ReferenceSource[];
  retry: () => void;
}

/** Returns every source of the reference data build, including those that were unavailable. */
export function useReferenceSources(): ReferenceSources {
  const { assets } = useDependencies();
  const {
    data: sources = [],
    status,
    refetch,
  } = useQuery({
    queryKey: ['referenceSources'],
    queryFn: async () => (await loadZoneIndex(assets)).sources,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return { status: LOAD_STATUS_BY_QUERY_STATUS[status], sources, retry: () => void refetch() };
}
