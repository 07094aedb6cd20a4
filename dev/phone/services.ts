import Constants from 'expo-constants';
import { createEmulatorCatalog } from '@/dev/emulatorCatalog';
import { SampleShopView } from '@/dev/shop/SampleShopView';
import { phoneServices } from '@/src/services/phoneServices';
import type { Services } from '@/src/services/services';

/** The emulator runs on the machine that serves the bundle. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const services: Services = {
  ...phoneServices,
  catalog: createEmulatorCatalog(host),
  WebView: SampleShopView,
};
