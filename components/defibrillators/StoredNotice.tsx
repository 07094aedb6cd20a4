import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

/** Dates a result that comes from a stored copy. */
export function StoredNotice({
  storedAt,
  updating,
}: {
  storedAt?: string;
  updating: boolean;
}): ReactElement | null {
  const { t, formatDate } = useI18n();
  if (!storedAt) return null;
  return (
    <Notice
      tone="neutral"
      icon={updating ? 'sync' : 'cloud-offline-outline'}
      text={t(updating ? 'finder.dataFromUpdating' : 'finder.dataFrom', {
        date: formatDate(new Date(storedAt)),
      })}
    />
  );
}
