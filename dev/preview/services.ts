import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEmulatorCatalog } from '@/dev/emulatorCatalog';
import { createStandIns } from '@/dev/standIns';
import type { Services } from '@/src/services/services';
import { createPhoneSound } from '@/src/services/sound';
import { phoneSpeech } from '@/src/services/speech';
import { imitateTextSize } from './textSize';

imitateTextSize(Number(new URLSearchParams(location.search).get('text') ?? 1));

/** The real services where a browser has them, and stand-ins for the rest. */
export const services: Services = {
  ...createStandIns(),
  catalog: createEmulatorCatalog(location.hostname),
  sound: createPhoneSound(),
  speech: phoneSpeech,
  storage: AsyncStorage,
};
