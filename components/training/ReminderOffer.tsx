import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Card, IconLine } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { withProfile } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import { ReminderSetting } from './ReminderSetting';

/** Shows the first time that it is rendered, and never again. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useI18n();
  const { progress, update } = useProgress();
  const [offeredBefore] = useState(progress.profile.reminderOffered);
  const markOffered = useEffectEvent(() =>
    update((current) => withProfile(current, { reminderOffered: true })),
  );
  useEffect(() => {
    markOffered();
  }, []);

  if (offeredBefore) return null;
  return (
    <Card>
      <IconLine icon="notifications" variant="strong" text={t('reminder.offer')} />
      <ReminderSetting />
    </Card>
  );
}
