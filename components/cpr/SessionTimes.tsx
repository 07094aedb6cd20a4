import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import { useNow } from '@/src/hooks/useNow';
import { useI18n } from '@/src/i18n/I18nProvider';
import { formatDuration } from '@/src/time/formatDuration';

/** What the crew asks on arrival. Pauses count: a rescuer on the phone is still compressing. */
export function SessionTimes({
  startedAt,
  stoppedAt,
}: {
  startedAt: number;
  stoppedAt: number | null;
}): ReactElement {
  const { t, formatTime } = useI18n();
  const now = useNow(1000);
  const time = formatTime(new Date(startedAt));
  const duration = formatDuration((stoppedAt ?? now) - startedAt);
  return (
    <AppText variant={stoppedAt === null ? 'control' : 'bar'} color="white" centered>
      {t('cpr.began', { time, duration })}
    </AppText>
  );
}
