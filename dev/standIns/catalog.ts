import type { Catalog } from '@/src/services/catalog';

export interface CatalogStandIn extends Catalog {
  tiles: Map<string, unknown>;
  products: unknown[];
  health: 'working' | 'failing' | 'hanging';
  /** Each read: a tile's id, or `products`. */
  requests: string[];
}

export function createCatalogStandIn(): CatalogStandIn {
  async function answer<Result>(request: string, result: Result): Promise<Result> {
    catalog.requests.push(request);
    if (catalog.health === 'failing') throw new Error('The catalog is unreachable');
    return catalog.health === 'hanging' ? new Promise(() => undefined) : result;
  }
  const catalog: CatalogStandIn = {
    tiles: new Map(),
    products: [],
    health: 'working',
    requests: [],
    readTile: (tileId) => answer(tileId, catalog.tiles.get(tileId)),
    readProducts: () => answer('products', catalog.products),
  };
  return catalog;
}
