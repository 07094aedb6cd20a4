import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnAppState } from '@/src/hooks/useOnAppState';
import { useOnline } from '@/src/hooks/useOnline';
import { refreshOldAreas } from './offlineAreas';
import { useTileSources } from './tileSources';

/**
 * Refreshes old kept areas at launch, on coming back to the app and when the network returns.
 * After a failure the old copy serves until the next of these.
 */
export function useKeptAreasRefresh(): void {
  const sources = useTileSources();
  const online = useOnline();
  const { mutate: refresh } = useMutation({
    scope: { id: 'aedRefresh' },
    mutationFn: () => refreshOldAreas(sources, Date.now()),
  });
  useEffect(() => {
    if (online) refresh();
  }, [online, refresh]);
  useOnAppState('active', () => refresh());
}
