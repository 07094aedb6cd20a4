import type { ReactElement } from 'react';
import { Chip, Notice } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useProgress } from '@/src/progress/ProgressProvider';

export function StorageNotice(): ReactElement | null {
  const { t } = useI18n();
  const { status, saveFailed, retry } = useProgress();
  const problem = saveFailed ? 'saveFailed' : status;
  if (problem === 'loading' || problem === 'read') return null;
  const mayPass = problem === 'saveFailed' || problem === 'storageDown';
  return (
    <Notice icon="alert-circle" text={t(`progress.${problem}`)}>
      {mayPass && <Chip icon="refresh" label={t('common.retry')} onPress={retry} />}
    </Notice>
  );
}
