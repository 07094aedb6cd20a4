import type { ReactElement } from 'react';
import { AppText, Button } from '@/components/ui';
import { useTimer } from '@/src/emergency/useTimer';
import { useI18n } from '@/src/i18n/I18nProvider';
import { formatDuration } from '@/src/time/formatDuration';
import { TimerPanel } from './TimerPanel';

export function TourniquetTime(): ReactElement {
  const { t, formatTime } = useI18n();
  const { running, start, clear } = useTimer('tourniquet');
  if (!running) return <Button icon="time" label={t('emergency.noteTourniquet')} onPress={start} />;
  return (
    <TimerPanel onClear={clear}>
      <AppText variant="instruction">
        {t('emergency.tourniquetAt', { time: formatTime(new Date(running.startedAt)) })}
      </AppText>
      <AppText variant="strong">
        {t('emergency.ago', { duration: formatDuration(running.elapsedMs) })}
      </AppText>
    </TimerPanel>
  );
}
