import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { AgeSegments } from '@/components/emergency/AgeSegments';
import { CardSteps } from '@/components/emergency/CardSteps';
import { ReadCardAloud } from '@/components/emergency/ReadCardAloud';
import { ToCprButton } from '@/components/emergency/ToCprButton';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { Button } from '@/components/ui';
import { CARDS } from '@/src/emergency/cards';
import { useI18n } from '@/src/i18n/I18nProvider';

export function CardScreen({ navigation, route }: ScreenProps<'EmergencyCard'>): ReactElement {
  const { t, localize } = useI18n();
  const card = CARDS[route.params.cardId];
  return (
    <EmergencyPage
      title={localize(card.title)}
      headerEnd={<ReadCardAloud card={card} />}
      actions={
        <>
          {card.opensCpr && <ToCprButton age={card.age} />}
          {route.params.resumesTriage && (
            <Button
              look="night"
              label={t('emergency.nextQuestion')}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      {card.linkedGuideId === 'unconscious' && card.age && (
        <AgeSegments
          age={card.age}
          onChange={(age) => navigation.setParams({ cardId: `unconscious-${age}` })}
        />
      )}
      <CardSteps card={card} />
    </EmergencyPage>
  );
}
