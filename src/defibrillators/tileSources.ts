import { MutationObserver, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Catalog } from '@/src/services/catalog';
import { useServices } from '@/src/services/ServicesContext';
import type { Storage } from '@/src/services/storage';

/** The three places where a tile can be. */
export interface TileSources {
  catalog: Catalog;
  storage: Storage;
  memory: QueryClient;
}

/** A tile's key in memory is this, then its id. */
export const TILE_QUERY = 'aedTile';

export function useTileSources(): TileSources {
  const { catalog, storage } = useServices();
  const memory = useQueryClient();
  return useMemo(() => ({ catalog, storage, memory }), [catalog, memory, storage]);
}

/** Makes a change to storage once the earlier ones have ended: mutations of one scope queue up. */
export function inTurn({ memory }: TileSources, change: () => Promise<void>): Promise<void> {
  return new MutationObserver(memory, { scope: { id: 'aedStorage' }, mutationFn: change }).mutate();
}
