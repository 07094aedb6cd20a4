import * as v from 'valibot';
import { CHATELET } from '@/dev/standIns/location';
import type { Fix } from '@/src/services/location';

/** `device` leaves the matter to the phone, or in the preview to its stand-in. */
export const CHOICES = {
  network: ['device', 'offline', 'slow'],
  permission: ['device', 'denied', 'switchedOff'],
  position: [
    'device',
    'chatelet',
    'nextStreet',
    'twoKm',
    'fiveKm',
    'nothingNear',
    'reunion',
    'approximate',
    'old',
    'noFix',
  ],
} as const;

export const ConditionsSchema = v.object({
  network: v.optional(v.picklist(CHOICES.network), 'device'),
  permission: v.optional(v.picklist(CHOICES.permission), 'device'),
  position: v.optional(v.picklist(CHOICES.position), 'device'),
});

export type Conditions = v.InferOutput<typeof ConditionsSchema>;

/** The places are named by how they stand to the devices of `dev/feeds/defibrillators.csv`. */
export function fixFor(position: Conditions['position'], now: number): Fix | null {
  const sharp = { accuracy: 8, takenAt: now };
  return {
    device: null,
    chatelet: { ...sharp, ...CHATELET },
    nextStreet: { ...sharp, lat: 48.8566, lon: 2.3493 },
    twoKm: { ...sharp, lat: 45.5, lon: 2.5 },
    fiveKm: { ...sharp, lat: 44.5, lon: 3.5 },
    nothingNear: { ...sharp, lat: 44.9, lon: 6.3 },
    reunion: { ...sharp, lat: -20.8823, lon: 55.4504 },
    approximate: { ...sharp, ...CHATELET, accuracy: 2000 },
    old: { ...sharp, ...CHATELET, takenAt: now - 4 * 60_000 },
    noFix: null,
  }[position];
}
