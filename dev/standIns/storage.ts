import type { Storage } from '@/src/services/storage';

export interface StorageStandIn extends Storage {
  items: Map<string, string>;
  health: 'working' | 'failing' | 'hanging';
}

export function createStorageStandIn(): StorageStandIn {
  async function answer<Result>(work: () => Result): Promise<Result> {
    if (storage.health === 'failing') throw new Error('Storage is failing');
    if (storage.health === 'hanging') return new Promise(() => undefined);
    return work();
  }
  const storage: StorageStandIn = {
    items: new Map(),
    health: 'working',
    getItem: (key) => answer(() => storage.items.get(key) ?? null),
    setItem: (key, value) => answer(() => void storage.items.set(key, value)),
    removeItem: (key) => answer(() => void storage.items.delete(key)),
    getAllKeys: () => answer(() => [...storage.items.keys()]),
  };
  return storage;
}
