import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, Card, Meter, Section, spacing, Touchable, useLargeText } from '@/components/ui';
import { ALL_GUIDES, GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';
import { progressOf } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';

const FIRST_GUIDE = GUIDES['cpr-adult'];

/** The last guide opened, at the step where the reader left. Before any, a guide to start with. */
export function ContinueCard(): ReactElement {
  const navigation = useNavigation();
  const { t, localize } = useI18n();
  const { progress } = useProgress();
  const largeText = useLargeText();
  const lastGuide = ALL_GUIDES.find(({ id }) => id === progress.profile.lastGuideId);
  const { id, title, summary, steps } = lastGuide ?? FIRST_GUIDE;
  const step = Math.min(progressOf(progress, id).lastStep, steps.length - 1);

  return (
    <Section title={t(lastGuide ? 'home.continue' : 'home.startHere')}>
      <Touchable onPress={() => navigation.navigate('Guide', { guideId: id, step })}>
        <Card style={styles.card}>
          {!largeText && (
            <Picture decorative id={(steps[step] ?? steps[0]).imageAsset} style={styles.picture} />
          )}
          <View style={styles.texts}>
            <AppText variant="strong">{localize(title)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {lastGuide
                ? t('guides.stepOf', { step: step + 1, total: steps.length })
                : localize(summary)}
            </AppText>
            {lastGuide && <Meter share={(step + 1) / steps.length} />}
          </View>
        </Card>
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  picture: { width: 104 },
  texts: { flex: 1, gap: spacing.xs },
});
