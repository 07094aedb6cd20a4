import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { createEmulatorCatalog } from '@/dev/emulatorCatalog';
import { createStandIns } from '@/dev/standIns';
import { ConditionsSchema } from '@/dev/switches/conditions';
import { createSwitchboard } from '@/dev/switches/switchboard';
import type { Services } from '@/src/services/services';
import { createPhoneSound } from '@/src/services/sound';
import { phoneSpeech } from '@/src/services/speech';
import { imitateTextSize } from './textSize';

/** Such as `?text=2&network=offline&position=fiveKm`. */
const query = Object.fromEntries(new URLSearchParams(location.search));

imitateTextSize(Number(query.text ?? 1));

/** The real services where a browser has them, and stand-ins for the rest. */
const services: Services = {
  ...createStandIns(),
  catalog: createEmulatorCatalog(location.hostname),
  links: {
    open: async (url) => console.info(`Opening ${url}`),
    openSettings: async () => console.info('Opening the settings'),
  },
  sound: createPhoneSound(),
  speech: phoneSpeech,
  storage: AsyncStorage,
};

export const board = createSwitchboard(
  services,
  v.parse(ConditionsSchema, { position: 'chatelet', ...query }),
);

/** A browser driven by a script is taking screenshots. */
export const showsSwitches = !navigator.webdriver;
