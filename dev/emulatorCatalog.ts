import { createFirestoreCatalog, type Catalog } from '@/src/services/catalog';

const PORT = Number(process.env.EXPO_PUBLIC_EMULATOR_PORT ?? 8080);

export function createEmulatorCatalog(host: string): Catalog {
  return createFirestoreCatalog({
    firebase: { projectId: 'demo-maillon' },
    emulator: { host, port: PORT },
  });
}
