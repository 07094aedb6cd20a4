import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { Picture } from '@/components/pictures/Picture';
import {
  AppText,
  colors,
  radii,
  spacing,
  Touchable,
  useShortScreen,
  useUnlessStray,
} from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

const YOUNGEST_FIRST = ['baby', 'child', 'adult'] as const;

/** No age is chosen beforehand: an adult's abdominal thrusts would injure a baby. */
export function ChokingAgeScreen({ navigation }: ScreenProps<'ChokingAge'>): ReactElement {
  const { t } = useI18n();
  const unlessStray = useUnlessStray();
  const short = useShortScreen();
  return (
    <EmergencyPage title={t('emergency.whoIsChoking')}>
      {YOUNGEST_FIRST.map((age) => (
        <Touchable
          key={age}
          onPress={unlessStray(() =>
            navigation.navigate('EmergencyCard', { cardId: `choking-${age}` }),
          )}
          style={styles.choice}
        >
          <Picture
            decorative
            id={`emergency-age-${age}`}
            style={{ width: short ? '48%' : '58%' }}
          />
          <View style={styles.texts}>
            <AppText variant="hero">{t(`cpr.${age}`)}</AppText>
            <AppText variant="control" color="textSecondary">
              {t(`emergency.${age}Build`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </EmergencyPage>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
});
