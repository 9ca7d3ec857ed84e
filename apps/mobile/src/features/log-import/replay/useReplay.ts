import { skipToken, useQuery } from '@tanstack/react-query';
import type { FileStore } from '../../../platform/file-store';
import { useDependencies } from '../../../platform/useDependencies';
import type { LogImport } from '../log-import.schema';
import { decodeSamples } from '../samples-file';
import { createReplay, type Replay } from './replay.rules';

/** `missing`: the record came from a cloud backup, which has no samples files. */
export type NoReplayReason = 'encrypted' | 'empty' | 'missing' | 'unreadable';

type ReplayState =
  | { status: 'loading' }
  | { status: 'ready'; replay: Replay }
  | { status: 'unavailable'; reason: NoReplayReason; retryLoading: () => void };

async function loadReplay(files: FileStore, samplesPath: string): Promise<Replay | null> {
  if (!files.exists(samplesPath)) return null;
  return createReplay(decodeSamples(await files.readBytes(samplesPath)));
}

export function useReplay({ format, samplesPath }: LogImport): ReplayState {
  const { files } = useDependencies();
  const query = useQuery({
    queryKey: ['replay', samplesPath],
    queryFn: samplesPath === null ? skipToken : () => loadReplay(files, samplesPath),
    // A samples file never changes, and is too large to compare or to keep after the screen closes.
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    structuralSharing: false,
  });
  if (query.data) return { status: 'ready', replay: query.data };

  const unavailable = { status: 'unavailable', retryLoading: () => void query.refetch() } as const;
  if (samplesPath === null)
    return { ...unavailable, reason: format === 'encrypted' ? 'encrypted' : 'empty' };
  if (query.isPending) return { status: 'loading' };
  return { ...unavailable, reason: query.isError ? 'unreadable' : 'missing' };
}
