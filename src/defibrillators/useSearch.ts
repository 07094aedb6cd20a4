import { useEffect, useState } from 'react';
import { useOnline } from '@/src/hooks/useOnline';
import type { Point } from './grid';
import { searchAeds, type SearchResult } from './search';
import { localReader, networkReader } from './tileReaders';
import { useTileSources } from './tileSources';

interface SearchState {
  result: SearchResult;
  /** True while the network may still bring a better result. */
  updating: boolean;
}

/** Searches the phone's own tiles for an answer at once, and the catalog for a fresh one. */
export function useSearch({ lat, lon }: Point): SearchState & { retry: () => void } {
  const sources = useTileSources();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<SearchState>({
    result: { status: 'unreadable' },
    updating: true,
  });

  // `online` only starts a new search. The catalog is tried either way, as the phone can be wrong.
  useEffect(() => {
    let current = true;
    async function search(): Promise<void> {
      const local = searchAeds({ lat, lon }, localReader(sources));
      const fresh = searchAeds({ lat, lon }, networkReader(sources));
      const first = await Promise.race([local, fresh]);
      if (current) setState({ result: first, updating: true });
      const last = await fresh;
      if (current) setState({ result: last, updating: false });
    }
    void search();
    return () => {
      current = false;
    };
  }, [attempt, lat, lon, online, sources]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
}
