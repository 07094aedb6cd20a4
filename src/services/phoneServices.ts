import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { environment } from '@/src/environment';
import { createDeferredCatalog, DeferredMapView, DeferredWebView } from './deferred';
import { phoneLinks } from './links';
import { phoneLocation } from './location';
import { phoneNetwork } from './network';
import { phoneNotifications } from './notifications';
import type { Services } from './services';
import { createPhoneSound } from './sound';
import { phoneSpeech } from './speech';

// Google's map crashes an Android build that has no key.
const canShowMap = Platform.OS === 'ios' || Boolean(environment.androidMapsKey);

export const phoneServices: Services = {
  catalog: createDeferredCatalog({ firebase: environment.firebase }),
  links: phoneLinks,
  location: phoneLocation,
  network: phoneNetwork,
  notifications: phoneNotifications,
  photoSource: (url) => url,
  sound: createPhoneSound(),
  speech: phoneSpeech,
  storage: AsyncStorage,
  MapView: canShowMap ? DeferredMapView : null,
  WebView: DeferredWebView,
};
