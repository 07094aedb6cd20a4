import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useOpenSituation } from '@/components/emergency/useOpenSituation';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { Picture } from '@/components/pictures/Picture';
import { AppText, Button, Notice, useAnnouncement, useSingleTap } from '@/components/ui';
import { TRIAGE, type TriageAnswer, type TriageQuestion } from '@/src/emergency/triage';
import { useI18n } from '@/src/i18n/I18nProvider';

export function TriageScreen(): ReactElement {
  const { t } = useI18n();
  const open = useOpenSituation();
  const { height } = useWindowDimensions();
  const [reached, setReached] = useState<TriageQuestion[]>([]);
  const question = reached.at(-1) ?? 'bleeding';
  const { picture, answers } = TRIAGE[question];
  const prompt = t(`emergency.${question}Question`);
  useAnnouncement(prompt);

  const answer = useSingleTap(({ opens, next }: TriageAnswer) => {
    if (next) setReached([...reached, next]);
    if (opens) open(opens, next !== undefined);
  });

  return (
    <EmergencyPage title={t('emergency.dontKnow')} contentKey={question}>
      {reached.length === 0 && <Notice icon="shield-checkmark" text={t('emergency.safetyFirst')} />}
      <AppText role="heading" variant="instruction" color="white">
        {prompt}
      </AppText>
      {answers.map((each) => (
        <Button
          key={each.label}
          look="secondary"
          label={t(`emergency.${each.label}`)}
          onPress={() => answer(each)}
        />
      ))}
      <Picture id={picture} maxHeight={height * 0.3} />
      {reached.length > 0 && (
        <Button
          look="night"
          label={t('emergency.previousQuestion')}
          onPress={() => setReached(reached.slice(0, -1))}
        />
      )}
    </EmergencyPage>
  );
}
