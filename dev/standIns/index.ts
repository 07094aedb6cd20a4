import { samplePhotoSource } from '@/dev/shop/sampleSeller';
import type { Services } from '@/src/services/services';
import { createCatalogStandIn, type CatalogStandIn } from './catalog';
import { createLinksStandIn, type LinksStandIn } from './links';
import { createLocationStandIn, type LocationStandIn } from './location';
import { MapViewStandIn } from './mapView';
import { createNetworkStandIn, type NetworkStandIn } from './network';
import { createNotificationsStandIn, type NotificationsStandIn } from './notifications';
import { createSoundStandIn, type SoundStandIn } from './sound';
import { createSpeechStandIn, type SpeechStandIn } from './speech';
import { createStorageStandIn, type StorageStandIn } from './storage';
import { WebViewStandIn } from './webView';

/** A phone in memory, with the controls that tests and the preview need. */
export interface StandIns extends Services {
  catalog: CatalogStandIn;
  links: LinksStandIn;
  location: LocationStandIn;
  network: NetworkStandIn;
  notifications: NotificationsStandIn;
  sound: SoundStandIn;
  speech: SpeechStandIn;
  storage: StorageStandIn;
}

export function createStandIns(): StandIns {
  return {
    catalog: createCatalogStandIn(),
    links: createLinksStandIn(),
    location: createLocationStandIn(),
    network: createNetworkStandIn(),
    notifications: createNotificationsStandIn(),
    photoSource: samplePhotoSource,
    sound: createSoundStandIn(),
    speech: createSpeechStandIn(),
    storage: createStorageStandIn(),
    MapView: MapViewStandIn,
    WebView: WebViewStandIn,
  };
}
