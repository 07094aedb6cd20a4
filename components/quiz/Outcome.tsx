import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, spacing, useAnnouncement } from '@/components/ui';

interface Props {
  figure: string;
  passed: boolean;
  title: string;
  text: string;
}

/** The head of a result: a quiz's, a review's or a practice's. */
export function Outcome({ figure, passed, title, text }: Props): ReactElement {
  useAnnouncement(`${figure}. ${title}`);
  return (
    <Card style={styles.card}>
      <AppText variant="display" color={passed ? 'good' : 'review'} centered>
        {figure}
      </AppText>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color="textSecondary" centered>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
});
