import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Picture } from '@/components/pictures/Picture';
import {
  AppText,
  ButtonPair,
  Card,
  Pager,
  radii,
  spacing,
  StepBar,
  useAnnouncement,
} from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

const TOPICS: ('learn' | 'quiz' | 'emergency' | 'shop')[] = ['learn', 'quiz', 'emergency', 'shop'];

export function Onboarding({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useI18n();
  const { height } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const current = TOPICS[index];
  const isLast = index === TOPICS.length - 1;
  useAnnouncement(current && t(`onboarding.${current}Title`));

  return (
    <Page
      title={t('common.appName')}
      exit="none"
      scrolls={false}
      footer={
        <ButtonPair
          lesser={{ label: t('onboarding.skip'), onPress: onDone }}
          main={
            isLast
              ? { label: t('onboarding.done'), onPress: onDone }
              : { label: t('common.next'), onPress: () => setIndex(index + 1) }
          }
        />
      }
    >
      <StepBar index={index} total={TOPICS.length} style={styles.bar} />
      <Pager
        pages={TOPICS}
        index={index}
        onSwipe={setIndex}
        renderPage={(topic) => (
          <View style={styles.page}>
            <Card style={[styles.frame, { maxWidth: height / 2 }]}>
              <Picture id={`onboarding-${topic}`} />
            </Card>
            <AppText role="heading" variant="instruction" centered>
              {t(`onboarding.${topic}Title`)}
            </AppText>
            <AppText color="textSecondary" centered>
              {t(`onboarding.${topic}Text`)}
            </AppText>
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  frame: {
    width: '100%',
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.sheet,
  },
});
