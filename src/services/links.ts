import { openSettings, openURL } from 'expo-linking';

export interface Links {
  /** Rejects when nothing on the device can open the address. */
  open(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

export const phoneLinks: Links = { open: openURL, openSettings };
