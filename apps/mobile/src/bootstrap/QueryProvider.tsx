import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useIsAppActive } from '../platform/useIsAppActive';
import { useIsOnline } from '../platform/useIsOnline';

/** An offline request fails instead of pausing, and each client has its own retry policy. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  // Children unsubscribe after this cleanup, and each then starts a garbage-collection timer.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
