import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useNow } from '@/src/hooks/useNow';
import { useOnline } from '@/src/hooks/useOnline';
import { useServices } from '@/src/services/ServicesContext';
import { fetchCopy, isFresh, type CatalogCopy } from './catalogCopy';
import { readStoredCopy, storeCopy } from './storedCopy';

const COPY_QUERY = ['shop', 'copy'];
const FETCH_QUERY = ['shop', 'fetch'];

export type CatalogProblem = 'offline' | 'unreachable';

interface CatalogState {
  copy: CatalogCopy | null;
  loading: boolean;
  /** Why the copy is missing, or may be out of date. */
  problem: CatalogProblem | null;
  /** Fetches now, however recent the copy is. Never rejects. */
  refresh: () => Promise<unknown>;
}

/** Unlike `isError`, this holds during the next try, so the banner doesn't blink. */
function lastFetchFailed(query: { errorUpdatedAt: number; dataUpdatedAt: number }): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}

/** Gives the stored copy at once, and fetches a new one behind it when it is a day old. */
export function useCatalogCopy(): CatalogState {
  const { catalog, storage } = useServices();
  const online = useOnline();
  const focused = useIsFocused();
  const now = useNow();

  const { data: copy = null, isPending: readingStorage } = useQuery({
    queryKey: COPY_QUERY,
    queryFn: () => readStoredCopy(storage),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const due = !readingStorage && (copy === null || !isFresh(copy, now));
  const fetching = useQuery({
    queryKey: FETCH_QUERY,
    queryFn: async ({ client }) => {
      const fetched = await fetchCopy(catalog, new Date());
      client.setQueryData(COPY_QUERY, fetched);
      void storeCopy(storage, fetched);
      return fetched.fetchedAt;
    },
    // Each time this turns true, a fetch that failed is tried again.
    enabled: ({ state }) => online && focused && (due || lastFetchFailed(state)),
  });

  const failure = lastFetchFailed(fetching) ? 'unreachable' : null;
  return {
    copy,
    loading: readingStorage || fetching.isFetching,
    problem: online ? failure : 'offline',
    refresh: () => fetching.refetch({ cancelRefetch: false }),
  };
}
