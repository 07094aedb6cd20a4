import { useState, type ReactElement } from 'react';
import { PositionStatus } from '@/components/location/PositionStatus';
import { AppText, Button, Sheet } from '@/components/ui';
import type { Place } from '@/src/defibrillators/keptAreas';
import { keepArea, removeArea } from '@/src/defibrillators/offlineAreas';
import { useI18n } from '@/src/i18n/I18nProvider';
import { usePosition } from '@/src/location/usePosition';
import { ChangeButton } from './ChangeButton';

interface Props {
  place: Place;
  kept: boolean;
  onClose: () => void;
}

export function AreaSheet({ place, kept, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const [placing, setPlacing] = useState(!kept);
  return (
    <Sheet title={t(`finder.${place}`)} onClose={onClose}>
      {placing ? (
        <KeepHere place={place} onDone={onClose} />
      ) : (
        <>
          <Button label={t('finder.moveArea')} onPress={() => setPlacing(true)} />
          <ChangeButton
            look="secondary"
            label={t('finder.removeArea')}
            failure={t('finder.storageFailed')}
            change={(sources) => removeArea(sources, place)}
            onDone={onClose}
          />
        </>
      )}
    </Sheet>
  );
}

/** Apart from the sheet, so that removing an area doesn't ask for the position. */
function KeepHere({ place, onDone }: { place: Place; onDone: () => void }): ReactElement {
  const { t } = useI18n();
  const { position, retry } = usePosition();
  return (
    <>
      <AppText>{t('finder.keepText')}</AppText>
      <PositionStatus position={position} onRetry={retry} />
      {position.status === 'found' && (
        <ChangeButton
          label={t('finder.keepArea')}
          busyLabel={t('finder.downloading')}
          failure={t('finder.keepFailed')}
          change={(sources) => keepArea(sources, place, position.fix)}
          onDone={onDone}
        />
      )}
    </>
  );
}
