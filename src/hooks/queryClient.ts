import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

// The journal is on the device, so there is no connection to wait for and no point in retrying.
const LOCAL = { networkMode: 'always', retry: false } as const;

const pendingNotifications: (() => void)[] = [];

function flushNotifications(): void {
  for (const notify of pendingNotifications.splice(0)) notify();
}

/** Runs all pending notifications in one task, so React renders them in one commit. */
function scheduleNotification(notify: () => void): void {
  pendingNotifications.push(notify);
  setTimeout(flushNotifications, 0);
}

/** Nothing but a write changes the journal, so reads are refreshed after each one and never else. */
export function createQueryClient(): QueryClient {
  notifyManager.setScheduler(scheduleNotification);

  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { ...LOCAL, staleTime: Infinity, throwOnError: true },
      mutations: { ...LOCAL, gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: async () => {
        // What no screen shows is dropped, so that nothing stale or deleted lingers in memory.
        client.removeQueries({ type: 'inactive' });
        // A first read still under way would otherwise stand in for its own refresh.
        await client.cancelQueries();
        await client.invalidateQueries();
      },
    }),
  });
  return client;
}
