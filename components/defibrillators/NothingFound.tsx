import type { ReactElement } from 'react';
import { Button, StateMessage, useAnnouncement } from '@/components/ui';
import type { Found, SearchResult } from '@/src/defibrillators/search';
import { useI18n } from '@/src/i18n/I18nProvider';
import { StoredNotice } from './StoredNotice';

interface Props {
  result: Exclude<SearchResult, Found>;
  updating: boolean;
  onRetry: () => void;
}

export function NothingFound({ result, updating, onRetry }: Props): ReactElement {
  const { t } = useI18n();
  const waiting = result.status === 'unreadable' && updating;
  const title = t(`finder.${result.status}Title`);
  useAnnouncement(waiting ? undefined : title);

  if (waiting) return <StateMessage icon="spinner" title={t('finder.searching')} />;
  if (result.status === 'unreadable') {
    return (
      <StateMessage icon="cloud-offline-outline" title={title} text={t('finder.unreadableText')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateMessage>
    );
  }
  return (
    <>
      <StateMessage icon="flash-off-outline" title={title} text={t('finder.noneText')} />
      <StoredNotice storedAt={result.storedAt} updating={updating} />
    </>
  );
}
