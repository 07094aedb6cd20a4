import Constants from 'expo-constants';
import { createEmulatorCatalog } from '@/dev/emulatorCatalog';
import { samplePhotoSource } from '@/dev/shop/sampleSeller';
import { SampleShopView } from '@/dev/shop/SampleShopView';
import { createSwitchboard } from '@/dev/switches/switchboard';
import { phoneServices } from '@/src/services/phoneServices';
import type { Services } from '@/src/services/services';

/** The emulator runs on the machine that serves the bundle. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const services: Services = {
  ...phoneServices,
  catalog: createEmulatorCatalog(host),
  photoSource: samplePhotoSource,
  WebView: SampleShopView,
};

export const board = createSwitchboard(services, {
  network: 'device',
  permission: 'device',
  position: 'device',
});

export const showsSwitches = true;
