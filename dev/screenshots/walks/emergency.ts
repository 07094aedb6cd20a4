import { CARDS } from '@/src/emergency/cards';
import type { Walk } from '../visitor';

export const emergencyWalk: Walk = async ({ open, tap, shoot, t, localize }) => {
  async function openTile(signs: string): Promise<void> {
    await open();
    await tap(t('common.emergency'));
    await tap(signs);
  }

  await open();
  await tap(t('common.emergency'));
  await shoot('emergency');
  await tap(t('calling.moreNumbers'));
  await shoot('emergency-numbers');
  await tap(t('calling.whereAmI'));
  await shoot('emergency-position');

  await openTile(t('emergency.chokingSigns'));
  await shoot('emergency-choking-age');
  await tap(t('emergency.babyBuild'));
  await shoot('emergency-choking');
  await tap(t('emergency.fullGuide'));
  await shoot('emergency-guide');

  await openTile(t('emergency.bleedingSigns'));
  await tap(t('emergency.noteTourniquet'));
  await shoot('emergency-bleeding');

  await openTile(t('emergency.burnSigns'));
  await tap(t('emergency.startCooling'));
  await shoot('emergency-burn');

  await openTile(t('emergency.unconsciousSigns'));
  await shoot('emergency-unconscious');

  await openTile(t('emergency.otherSigns'));
  await shoot('emergency-other');
  await tap(localize(CARDS.poisoning.title));
  await shoot('emergency-poisoning');
  await tap(t('common.back'));
  await tap(t('emergency.dontKnow'));
  await shoot('emergency-triage');
};
