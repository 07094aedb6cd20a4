import type { ReactElement } from 'react';
import { Chip } from '@/components/ui';
import { useCpr } from '@/src/cpr/CprProvider';
import { useI18n } from '@/src/i18n/I18nProvider';

export function VoiceSwitch(): ReactElement {
  const { t } = useI18n();
  const { session, send } = useCpr();
  const on = session.voiceOn;
  return (
    <Chip
      role="switch"
      checked={on}
      icon={on ? 'volume-high' : 'volume-mute'}
      label={t('cpr.voice')}
      onPress={() => send({ type: 'toggledVoice' })}
    />
  );
}
