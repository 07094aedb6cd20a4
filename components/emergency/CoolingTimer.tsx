import type { ReactElement } from 'react';
import { AppText, Button, Meter, useAnnouncement } from '@/components/ui';
import { coolingShare, coolingStage } from '@/src/emergency/timers';
import { useTimer } from '@/src/emergency/useTimer';
import { useI18n } from '@/src/i18n/I18nProvider';
import { formatDuration } from '@/src/time/formatDuration';
import { TimerPanel } from './TimerPanel';

export function CoolingTimer(): ReactElement {
  const { t } = useI18n();
  const { running, start, clear } = useTimer('cooling');
  const advice = running ? t(`emergency.${coolingStage(running.elapsedMs)}`) : undefined;
  useAnnouncement(advice);
  if (!running) return <Button icon="timer" label={t('emergency.startCooling')} onPress={start} />;
  return (
    <TimerPanel onClear={clear}>
      <AppText variant="display">{formatDuration(running.elapsedMs)}</AppText>
      <Meter share={coolingShare(running.elapsedMs)} />
      <AppText variant="strong">{advice}</AppText>
    </TimerPanel>
  );
}
