import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { CardSteps } from '@/components/emergency/CardSteps';
import { ReadCardAloud } from '@/components/emergency/ReadCardAloud';
import { GUIDE_ICONS } from '@/components/guides/guideIcons';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import {
  AppText,
  Button,
  colors,
  Icon,
  radii,
  spacing,
  targets,
  Touchable,
  TwoColumns,
} from '@/components/ui';
import { CARDS, type CardId } from '@/src/emergency/cards';
import { useI18n } from '@/src/i18n/I18nProvider';

const SHORT_CARDS: CardId[] = [
  'anaphylaxis',
  'stroke',
  'chest-pain',
  'asthma',
  'seizure',
  'drowning',
  'injury',
  'poisoning',
];

export function OtherEmergencyScreen({ navigation }: ScreenProps<'OtherEmergency'>): ReactElement {
  const { t, localize } = useI18n();
  return (
    <EmergencyPage title={t('emergency.other')} headerEnd={<ReadCardAloud card={CARDS.general} />}>
      <Button
        icon="help-circle"
        label={t('emergency.dontKnow')}
        onPress={() => navigation.navigate('Triage')}
      />
      <TwoColumns>
        {SHORT_CARDS.map((cardId) => (
          <Touchable
            key={cardId}
            onPress={() => navigation.navigate('EmergencyCard', { cardId })}
            style={styles.shortCard}
          >
            <Icon
              name={cardId === 'poisoning' ? 'flask' : GUIDE_ICONS[CARDS[cardId].linkedGuideId]}
              color="emergencyDeep"
            />
            <AppText variant="control" style={styles.title}>
              {localize(CARDS[cardId].title)}
            </AppText>
          </Touchable>
        ))}
      </TwoColumns>
      <AppText role="heading" variant="title" color="white">
        {localize(CARDS.general.title)}
      </AppText>
      <CardSteps card={CARDS.general} />
    </EmergencyPage>
  );
}

const styles = StyleSheet.create({
  shortCard: {
    flexGrow: 1,
    minHeight: targets.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
});
