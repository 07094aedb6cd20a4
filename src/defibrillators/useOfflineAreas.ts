import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readAreas, type KeptArea } from './keptAreas';
import { listStoredTiles, type CacheEntry } from './tileCache';
import { useTileSources, type TileSources } from './tileSources';

const QUERY_KEY = ['offlineAreas'];

export function useOfflineAreas(): UseQueryResult<{ areas: KeptArea[]; stored: CacheEntry[] }> {
  const { storage } = useTileSources();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      areas: await readAreas(storage),
      stored: await listStoredTiles(storage),
    }),
  });
}

/** Runs an action of `offlineAreas.ts`, and has `useOfflineAreas` show what came of it. */
export function useAreaChange(
  change: (sources: TileSources) => Promise<void>,
): UseMutationResult<void, Error, void> {
  const sources = useTileSources();
  return useMutation({
    mutationFn: () => change(sources),
    onSettled: () => sources.memory.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
