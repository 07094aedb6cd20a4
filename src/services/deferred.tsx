import type { ReactElement } from 'react';
import type * as CatalogModule from './catalog';
import type * as MapModule from './mapView';
import type * as WebModule from './webView';

// Firebase, the map and the web view all do work when they are imported. Each is required on
// first use instead, so that none of it stands between a launch and the first screen.

export function createDeferredCatalog(
  settings: CatalogModule.CatalogSettings,
): CatalogModule.Catalog {
  let catalog: CatalogModule.Catalog | undefined;
  function load(): CatalogModule.Catalog {
    const { createFirestoreCatalog }: typeof CatalogModule = require('./catalog');
    return (catalog ??= createFirestoreCatalog(settings));
  }
  return {
    readTile: (tileId) => load().readTile(tileId),
    readProducts: () => load().readProducts(),
  };
}

export function DeferredMapView(props: MapModule.MapViewProps): ReactElement {
  const { PhoneMapView }: typeof MapModule = require('./mapView');
  return <PhoneMapView {...props} />;
}

export function DeferredWebView(props: WebModule.WebViewProps): ReactElement {
  const { PhoneWebView }: typeof WebModule = require('./webView');
  return <PhoneWebView {...props} />;
}
