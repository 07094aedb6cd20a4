import { useState, type ReactElement } from 'react';
import { Pill, Row } from '@/components/ui';
import { areaFetchedAt, type KeptArea, type Place } from '@/src/defibrillators/keptAreas';
import type { CacheEntry } from '@/src/defibrillators/tileCache';
import { useI18n } from '@/src/i18n/I18nProvider';
import { AreaSheet } from './AreaSheet';

const ICONS = { home: 'home', work: 'briefcase' } as const;

interface Props {
  place: Place;
  area: KeptArea | undefined;
  stored: CacheEntry[];
}

export function AreaRow({ place, area, stored }: Props): ReactElement {
  const { t, formatDate } = useI18n();
  const [open, setOpen] = useState(false);
  const fetchedAt = area && areaFetchedAt(area, stored);
  const subtitle = fetchedAt
    ? t('finder.dataFrom', { date: formatDate(new Date(fetchedAt)) })
    : t(area ? 'finder.incompleteHint' : 'finder.notKeptHint');
  return (
    <>
      <Row
        icon={ICONS[place]}
        title={t(`finder.${place}`)}
        subtitle={subtitle}
        onPress={() => setOpen(true)}
      >
        {fetchedAt && <Pill tone="good" icon="checkmark-circle" label={t('finder.keptStatus')} />}
        {area && !fetchedAt && (
          <Pill tone="review" icon="warning" label={t('finder.incompleteStatus')} />
        )}
      </Row>
      {open && <AreaSheet place={place} kept={area !== undefined} onClose={() => setOpen(false)} />}
    </>
  );
}
