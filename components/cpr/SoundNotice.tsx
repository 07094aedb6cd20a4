import type { ReactElement } from 'react';
import { Chip, Notice } from '@/components/ui';
import { useSoundFailed } from '@/src/cpr/BeatProvider';
import { useCpr } from '@/src/cpr/CprProvider';
import { useI18n } from '@/src/i18n/I18nProvider';

export function SoundNotice(): ReactElement | null {
  const { t } = useI18n();
  const { send } = useCpr();
  if (!useSoundFailed()) return null;
  return (
    <Notice icon="volume-mute" text={t('cpr.soundFailed')}>
      <Chip
        icon="refresh"
        label={t('cpr.restartSound')}
        onPress={() => send({ type: 'started' })}
      />
    </Notice>
  );
}
