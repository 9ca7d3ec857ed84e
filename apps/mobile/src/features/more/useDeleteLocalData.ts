import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { useSignOut } from '../auth/useSession';

export function useDeleteLocalData(): () => Promise<void> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files } = useDependencies();
  const signOut = useSignOut();

  return async () => {
    // Signing out stops the cloud backup, which would otherwise write records back.
    await signOut();
    database.clearArea('records');
    database.clearArea('caches');
    await files.removeAll();
    void queryClient.resetQueries();
  };
}
