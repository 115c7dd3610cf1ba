import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Waits out the fetches under way, whose replies may predate a change.
 * Cancelling them instead would starve a query during a burst of changes.
 */
export async function runningFetches(
  client: QueryClient,
  queryKey: QueryKey
): Promise<void> {
  const running = client
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(running.map(query => query.promise));
}

export async function refetchAfterChange(
  client: QueryClient,
  queryKey: QueryKey
): Promise<void> {
  await runningFetches(client, queryKey);
  await client.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
