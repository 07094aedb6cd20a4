import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, StateMessage, useAnnouncement } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { Position } from '@/src/location/usePosition';
import { useServices } from '@/src/services/ServicesContext';
import { PositionDoubts } from './PositionDoubts';

/** Why there is no position, and the way out; or why the one found can't be trusted. */
export function PositionStatus({
  position,
  onRetry,
}: {
  position: Position;
  onRetry: () => void;
}): ReactElement {
  const { t } = useI18n();
  const { links } = useServices();
  const title = position.status === 'found' ? '' : t(`finder.${position.status}Title`);
  useAnnouncement(title);

  const retry = <Button label={t('common.retry')} onPress={onRetry} />;
  const settingsOrRetry = (
    <>
      <Button label={t('common.openSettings')} onPress={() => void links.openSettings()} />
      <Button look="secondary" label={t('common.retry')} onPress={onRetry} />
    </>
  );

  switch (position.status) {
    case 'found':
      return <PositionDoubts {...position} />;
    case 'locating':
      return <StateMessage icon="spinner" title={title} />;
    case 'denied':
      return (
        <StateMessage icon="lock-closed-outline" title={title} text={t('finder.deniedText')}>
          {settingsOrRetry}
        </StateMessage>
      );
    case 'switchedOff':
      // On Android, the app's page in Settings doesn't lead to the phone's location switch.
      return Platform.OS === 'android' ? (
        <StateMessage
          icon="location-outline"
          title={title}
          text={t('finder.switchedOffTextAndroid')}
        >
          {retry}
        </StateMessage>
      ) : (
        <StateMessage icon="location-outline" title={title} text={t('finder.switchedOffTextIos')}>
          {settingsOrRetry}
        </StateMessage>
      );
    case 'noFix':
      return (
        <StateMessage icon="locate-outline" title={title} text={t('finder.noFixText')}>
          {retry}
        </StateMessage>
      );
  }
}
