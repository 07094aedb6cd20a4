import type { ReactElement } from 'react';
import { FindAedButton } from '@/components/emergency/FindAedButton';
import { SituationTile } from '@/components/emergency/SituationTile';
import { useOpenSituation } from '@/components/emergency/useOpenSituation';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { TwoColumns } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

const TILES = [
  { situation: 'cardiacArrest', icon: 'heart' },
  { situation: 'choking', icon: 'restaurant' },
  { situation: 'bleeding', icon: 'water' },
  { situation: 'unconscious', icon: 'bed' },
  { situation: 'burn', icon: 'flame' },
  { situation: 'other', icon: 'help-circle' },
] as const;

export function EmergencyScreen(): ReactElement {
  const { t } = useI18n();
  const open = useOpenSituation();
  return (
    <EmergencyPage
      title={t('emergency.title')}
      exit="close"
      everyNumber
      actions={<FindAedButton look="good" />}
    >
      <TwoColumns>
        {TILES.map(({ situation, icon }) => (
          <SituationTile
            key={situation}
            icon={icon}
            title={t(`emergency.${situation}`)}
            signs={t(`emergency.${situation}Signs`)}
            urgent={situation === 'cardiacArrest'}
            onPress={() => open(situation)}
          />
        ))}
      </TwoColumns>
    </EmergencyPage>
  );
}
