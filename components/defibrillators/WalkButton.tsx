import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Notice, useAnnouncement } from '@/components/ui';
import { walkingUrl } from '@/src/defibrillators/directions';
import type { Point } from '@/src/defibrillators/grid';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useServices } from '@/src/services/ServicesContext';

export function WalkButton({ to, look }: { to: Point; look?: 'secondary' }): ReactElement {
  const { t } = useI18n();
  const { links } = useServices();
  const url = walkingUrl(to, Platform.OS);
  const [refusedUrl, setRefusedUrl] = useState<string>();
  const refusal =
    refusedUrl === url ? t('finder.noMapsApp', { coordinates: `${to.lat}, ${to.lon}` }) : undefined;
  useAnnouncement(refusal);
  return (
    <>
      <Button
        look={look}
        icon="walk"
        label={t('finder.walk')}
        onPress={() => links.open(url).catch(() => setRefusedUrl(url))}
      />
      {refusal && <Notice icon="map-outline" text={refusal} />}
    </>
  );
}
