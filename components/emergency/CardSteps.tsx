import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, Card, colors, radii, spacing, useLargeText } from '@/components/ui';
import type { EmergencyCard } from '@/src/emergency/cards/card';
import { useI18n } from '@/src/i18n/I18nProvider';
import { CoolingTimer } from './CoolingTimer';
import { FullGuideButton } from './FullGuideButton';
import { PoisonCentreButton } from './PoisonCentreButton';
import { ToCprButton } from './ToCprButton';
import { TourniquetTime } from './TourniquetTime';

const TOOLS = {
  tourniquet: <TourniquetTime />,
  tourniquetGuide: <FullGuideButton guideId="tourniquet" label="emergency.howToTourniquet" />,
  cooling: <CoolingTimer />,
  poisonCentre: <PoisonCentreButton />,
};

export function CardSteps({ card }: { card: EmergencyCard }): ReactElement {
  const { localize } = useI18n();
  const stacked = useLargeText();
  return (
    <>
      {card.steps.map(({ picture, text, detail, tool }, index) => (
        <Card key={picture} style={styles.step}>
          <View style={stacked ? styles.stack : styles.row}>
            <Picture id={picture} style={!stacked && styles.picture} />
            <View style={!stacked && styles.text}>
              <View style={styles.number}>
                <AppText variant="control" color="white">
                  {index + 1}
                </AppText>
              </View>
              <AppText variant={stacked ? 'title' : 'button'}>{localize(text)}</AppText>
            </View>
          </View>
          <AppText>{localize(detail)}</AppText>
          {tool && TOOLS[tool]}
        </Card>
      ))}
      {!card.opensCpr && <ToCprButton age={card.age} />}
      <FullGuideButton guideId={card.linkedGuideId} age={card.age} />
    </>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { flexDirection: 'column-reverse', gap: spacing.sm },
  picture: { width: '46%' },
  number: {
    width: 24,
    height: 24,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.night,
  },
  text: { flex: 1 },
});
