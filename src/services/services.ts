import type { ComponentType } from 'react';
import type { Catalog } from './catalog';
import type { Links } from './links';
import type { Location } from './location';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Sound } from './sound';
import type { Speech } from './speech';
import type { Storage } from './storage';
import type { WebViewProps } from './webView';

/** All that the app asks of the phone. Each entry point hands `<App>` its own set. */
export interface Services {
  catalog: Catalog;
  links: Links;
  location: Location;
  network: Network;
  notifications: Notifications;
  /** What to show for the address of a seller's photo: that address, or a bundled picture. */
  photoSource: (url: string) => string | number;
  sound: Sound;
  speech: Speech;
  storage: Storage;
  /** Null where the phone can show no map. */
  MapView: ComponentType<MapViewProps> | null;
  WebView: ComponentType<WebViewProps>;
}
