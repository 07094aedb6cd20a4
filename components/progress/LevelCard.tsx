import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Meter, spacing, Touchable } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { levelAfter, levelAt } from '@/src/progress/levels';
import { useProgress } from '@/src/progress/ProgressProvider';

export function LevelCard(): ReactElement {
  const navigation = useNavigation();
  const { t, localize } = useI18n();
  const { xp } = useProgress().progress.profile;
  const level = levelAt(xp);
  const next = levelAfter(xp);
  return (
    <Touchable onPress={() => navigation.navigate('Levels')}>
      <Card>
        <View style={styles.line}>
          <AppText variant="heading">
            {t('progress.level', { number: level.number, name: localize(level.name) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {next ? t('progress.xpOutOf', { xp, next: next.minXp }) : t('progress.xp', { xp })}
          </AppText>
        </View>
        <Meter share={next ? (xp - level.minXp) / (next.minXp - level.minXp) : 1} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
