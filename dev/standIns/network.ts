import type { Network } from '@/src/services/network';

export interface NetworkStandIn extends Network {
  isOnline(): boolean;
  setOnline(online: boolean): void;
}

export function createNetworkStandIn(): NetworkStandIn {
  let online = true;
  const listeners = new Set<(online: boolean) => void>();
  return {
    isOnline: () => online,
    setOnline(next) {
      online = next;
      listeners.forEach((listener) => listener(online));
    },
    watch(listener) {
      listeners.add(listener);
      listener(online);
      return () => listeners.delete(listener);
    },
  };
}
