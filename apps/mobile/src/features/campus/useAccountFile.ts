import { type CampusFailure, getCampusFailure } from '@hoverbook/core/campus-error';
import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { ACCOUNT_QUERY_KEY } from '../auth/session.schema';
import { runWithSession } from '../auth/session.service';

interface AccountFile {
  uri: string | undefined;
  failure: CampusFailure | null;
  retry: () => void;
}

/** Downloads the file on first use and keeps it at `path` until sign-out. */
export function useAccountFile(path: string, download: () => Promise<Uint8Array>): AccountFile {
  const database = useDatabase();
  const { files } = useDependencies();
  const { data, error, refetch } = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'file', path],
    staleTime: Infinity,
    initialData: () => (files.exists(path) ? files.getUri(path) : undefined),
    async queryFn() {
      await files.write(path, await runWithSession(database, download));
      return files.getUri(path);
    },
  });
  return { uri: data, failure: error && getCampusFailure(error), retry: () => void refetch() };
}
