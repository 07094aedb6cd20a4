import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, Card, Chip, radii, spacing, useShortScreen, Wrap } from '@/components/ui';
import type { Age } from '@/src/cpr/age';
import type { Guide, GuideId, Step } from '@/src/guides/guide';
import { GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';

/** Leaves the instruction in view under the picture, on any screen. */
const PICTURE_SHARE_OF_HEIGHT = 0.32;

interface Props {
  guide: Guide;
  step: Step;
  /** The casualty's, where emergency mode knows it. */
  age?: Age;
  onOpenGuide: (guideId: GuideId) => void;
  children?: ReactNode;
}

export function StepCard({ guide, step, age, onOpenGuide, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { t, localize } = useI18n();
  const { height } = useWindowDimensions();
  const short = useShortScreen();
  const place = { step: guide.steps.indexOf(step) + 1, total: guide.steps.length };
  const isLast = place.step === place.total;

  return (
    <Card style={styles.card}>
      <Picture
        id={step.imageAsset}
        maxHeight={height * PICTURE_SHARE_OF_HEIGHT}
        style={styles.picture}
      />
      <AppText variant="section" color={isLast ? 'review' : 'textSecondary'}>
        {t(isLast ? 'guides.lastStepOf' : 'guides.stepOf', place)}
      </AppText>
      <AppText role="heading" variant={short ? 'title' : 'instruction'}>
        {localize(step.text)}
      </AppText>
      <AppText color="textSecondary">{localize(step.detail)}</AppText>
      <Wrap>
        {step.links?.map((link, index) =>
          link.to === 'cpr' ? (
            <Chip
              key={index}
              icon="heart"
              label={t('guides.openCpr')}
              onPress={() => navigation.navigate('Cpr', { age: age ?? link.age }, { pop: true })}
            />
          ) : (
            <Chip
              key={index}
              icon="book-outline"
              label={localize(GUIDES[link.guideId].title)}
              onPress={() => onOpenGuide(link.guideId)}
            />
          ),
        )}
        {children}
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.sheet },
  picture: { marginBottom: spacing.sm },
});
