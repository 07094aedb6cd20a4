import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/services/ServicesContext';
import { isFromThisEmergency, timerKey, type TimerName } from './timers';

interface Timer {
  running: { startedAt: number; elapsedMs: number } | null;
  start: () => void;
  clear: () => void;
}

/** A start time held in memory, so that it works with storage down, and stored for a restart. */
export function useTimer(name: TimerName): Timer {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const now = useNow(1000);
  const key = timerKey(name);
  const { data } = useQuery({
    queryKey: [key],
    queryFn: () => storage.getItem(key),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  function save(value: string | null): void {
    void queryClient
      .cancelQueries({ queryKey: [key] })
      .then(() => queryClient.setQueryData([key], value));
    const write = value === null ? storage.removeItem(key) : storage.setItem(key, value);
    write.catch(() => undefined);
  }

  const startedAt = data ? Date.parse(data) : null;
  return {
    running:
      startedAt !== null && isFromThisEmergency(name, startedAt, now)
        ? { startedAt, elapsedMs: Math.max(0, now - startedAt) }
        : null,
    start: () => save(new Date().toISOString()),
    clear: () => save(null),
  };
}
